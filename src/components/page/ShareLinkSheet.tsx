import { formatWebUrl } from '@okolo/map-core/pages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSystemActions } from '../../hooks/useSystemActions';
import { spacing } from '../../styles';
import { AppText, Button, Card, Sheet } from '../common';
import { QrCode } from './QrCode';

interface ShareLinkSheetProps {
  title: string;
  url: string;
  /** Precedes the link in the shared text. */
  message?: string;
  onClose(): void;
}

/** A link as a QR code, with Copy and Share. Mount it to open it. */
export function ShareLinkSheet({
  title,
  url,
  message,
  onClose,
}: ShareLinkSheetProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { copyText, shareText } = useSystemActions();
  return (
    <Sheet
      isVisible
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('share.send')}
            icon="share-outline"
            onPress={() => shareText(message ? `${message}\n${url}` : url)}
          />
          <Button
            label={t('share.copy')}
            icon="copy-outline"
            variant="secondary"
            onPress={() => copyText(url)}
          />
        </>
      }
    >
      <Card variant="hero" style={styles.card}>
        <QrCode value={url} />
        <AppText
          variant="bodyStrong"
          color="onInverseSurface"
          isCentered
          selectable
        >
          {formatWebUrl(url)}
        </AppText>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingVertical: spacing.xxl },
});
