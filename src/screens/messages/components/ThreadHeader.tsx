import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PersonSummary } from '../../../api/people';
import {
  AppText,
  IconButton,
  OptionSheet,
  Touchable,
} from '../../../components/common';
import { PersonAvatar, useConfirmBlock } from '../../../components/social';
import { useAppNavigation } from '../../../navigation/types';
import { defineStyles, spacing } from '../../../styles';

export function ThreadHeader({ peer }: { peer: PersonSummary }): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const confirmBlock = useConfirmBlock();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openProfile = (): void =>
    navigation.push('Person', { username: peer.username });

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('common:back')}
        onPress={navigation.goBack}
      />
      <Touchable
        label={peer.displayName}
        onPress={openProfile}
        style={styles.person}
      >
        <PersonAvatar person={peer} size={38} />
        <View style={styles.names}>
          <AppText variant="heading" numberOfLines={1}>
            {peer.displayName}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            @{peer.username}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:more')}
        onPress={() => setIsMenuOpen(true)}
      />
      <OptionSheet
        isVisible={isMenuOpen}
        title={peer.displayName}
        onClose={() => setIsMenuOpen(false)}
        options={[
          {
            icon: 'person-outline',
            label: t('thread.openProfile'),
            onSelect: openProfile,
          },
          {
            icon: 'ban-outline',
            label: t('thread.block'),
            isDestructive: true,
            onSelect: () => confirmBlock(peer, navigation.goBack),
          },
        ]}
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  person: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
  },
  names: { flex: 1 },
}));
