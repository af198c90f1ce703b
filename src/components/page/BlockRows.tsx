import {
  formatWebUrl,
  getContactUrl,
  parseWebUrl,
} from '@okolo/map-core/pages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PageBlock } from '../../api/pages';
import { useSystemActions } from '../../hooks/useSystemActions';
import { defineStyles, spacing } from '../../styles';
import { AppText, Card, IconButton, ListRow } from '../common';
import { CONTACT_ICONS } from './blockKinds';

interface BlockRowsProps<Kind> {
  block: Extract<PageBlock, { kind: Kind }>;
  onLinkPress?(): void;
}

export function ServiceRows({
  block,
}: BlockRowsProps<'services'>): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.services}>
      {block.services.map(({ title, description, priceLabel }, index) => (
        <View key={index} style={[styles.service, index > 0 && styles.divider]}>
          <View style={styles.serviceHeader}>
            <AppText variant="bodyStrong" style={styles.serviceTitle}>
              {title}
            </AppText>
            {priceLabel ? (
              <AppText variant="bodyStrong" color="primary" isNumeric>
                {priceLabel}
              </AppText>
            ) : null}
          </View>
          {description ? (
            <AppText variant="caption" color="onSurfaceVariant">
              {description}
            </AppText>
          ) : null}
        </View>
      ))}
    </Card>
  );
}

export function ContactRows({
  block,
  onLinkPress,
}: BlockRowsProps<'contacts'>): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { copyText, openUrl } = useSystemActions();
  return (
    <View>
      {block.contacts.map((contact, index) => {
        const { kind, value, visibility } = contact;
        const url = getContactUrl(contact);
        const kindLabel = t(`contacts.kinds.${kind}`);
        return (
          <ListRow
            key={index}
            icon={CONTACT_ICONS[kind]}
            accent="green"
            title={formatWebUrl(value)}
            subtitle={
              visibility === 'everyone'
                ? kindLabel
                : `${kindLabel} · ${t(`audiences.${visibility}`)}`
            }
            hasDivider={index < block.contacts.length - 1}
            onPress={() => {
              onLinkPress?.();
              return url ? openUrl(url) : copyText(value);
            }}
            trailing={
              <IconButton
                icon="copy-outline"
                color="onSurfaceVariant"
                label={`${t('common:copy')}: ${value}`}
                onPress={() => copyText(value)}
              />
            }
          />
        );
      })}
    </View>
  );
}

export function LinkRows({
  block,
  onLinkPress,
}: BlockRowsProps<'links'>): ReactElement {
  const { openUrl } = useSystemActions();
  return (
    <View>
      {block.links.map(({ title, url }, index) => (
        <ListRow
          key={index}
          icon="link-outline"
          accent="purple"
          title={title || formatWebUrl(url)}
          subtitle={title && formatWebUrl(url)}
          trailingIcon="open-outline"
          hasDivider={index < block.links.length - 1}
          onPress={() => {
            onLinkPress?.();
            openUrl(parseWebUrl(url) ?? '');
          }}
        />
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  services: { gap: 0, paddingVertical: spacing.xs },
  service: { gap: 2, paddingVertical: spacing.md },
  serviceHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  serviceTitle: { flexShrink: 1 },
  divider: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
  },
}));
