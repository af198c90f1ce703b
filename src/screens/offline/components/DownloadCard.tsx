import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Card,
  IconButton,
  ProgressBar,
} from '../../../components/common';
import { useOfflineState } from '../../../offline/offlineRuntime';
import type { AreaDownload, OfflineArea } from '../../../offline/storage/types';
import { defineStyles, spacing } from '../../../styles';
import { useAreaCommands } from '../hooks/useAreaCommands';
import { useAreaName } from '../hooks/useAreaName';
import { useDownloadStatusText } from '../hooks/useDownloadStatusText';
import { AreaTitle } from './AreaTitle';

const TOGGLES = {
  queued: { icon: 'pause', labelKey: 'actions.pause' },
  paused: { icon: 'play', labelKey: 'actions.resume' },
  failed: { icon: 'refresh', labelKey: 'actions.retry' },
} as const;

interface DownloadCardProps {
  area: OfflineArea;
  download: AreaDownload;
}

export function DownloadCard({
  area,
  download,
}: DownloadCardProps): ReactElement {
  const { t } = useTranslation('offline');
  const styles = useStyles();
  const name = useAreaName(area);
  const { startDownload, pauseDownload, cancelDownload } = useAreaCommands();
  const active = useOfflineState(({ activeDownload }) =>
    activeDownload?.areaId === area.id ? activeDownload : null,
  );
  const statusText = useDownloadStatusText(download, active);
  const { downloadedBytes, totalBytes } = active ?? download;
  const { status } = download;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.text}>
          <AreaTitle name={name} />
          <AppText
            role={status === 'failed' ? 'alert' : undefined}
            variant="caption"
            color={status === 'failed' ? 'error' : 'onSurfaceVariant'}
            isNumeric={status !== 'failed'}
          >
            {statusText}
          </AppText>
        </View>
        <IconButton
          icon={TOGGLES[status].icon}
          label={t(TOGGLES[status].labelKey, { name: name.primary })}
          style={styles.toggle}
          onPress={() =>
            status === 'queued'
              ? pauseDownload(area.id)
              : startDownload(area.id)
          }
        />
        <IconButton
          icon="close"
          color="onSurfaceVariant"
          label={t('actions.cancel', { name: name.primary })}
          style={styles.cancel}
          onPress={() => cancelDownload(area.id, downloadedBytes > 0)}
        />
      </View>
      {status !== 'failed' && (
        <ProgressBar
          progress={totalBytes ? downloadedBytes / totalBytes : 0}
          label={name.primary}
          color={active ? 'primary' : 'outlineStrong'}
        />
      )}
    </Card>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, marginRight: spacing.sm },
  toggle: { backgroundColor: colors.surface },
  cancel: { marginRight: -spacing.sm },
}));
