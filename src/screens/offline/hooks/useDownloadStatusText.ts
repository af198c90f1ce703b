import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ActiveDownload } from '../../../offline/downloads/DownloadQueue';
import { useMissingPrerequisite } from '../../../offline/downloadSettings';
import { useOfflineState } from '../../../offline/offlineRuntime';
import type { AreaDownload } from '../../../offline/storage/types';
import { useGetFailureMessage } from './useGetFailureMessage';

/** Seconds are rounded up to this step, so that the estimate does not tick. */
const SECONDS_STEP = 5;

/** For example "1.9 MB of 3.1 MB · about 10 s left". */
export function useDownloadStatusText(
  download: AreaDownload,
  active: ActiveDownload | null,
): string {
  const { t } = useTranslation(['offline', 'common']);
  const { formatFileSize, formatDuration } = useFormatters();
  const getFailureMessage = useGetFailureMessage();
  const missingPrerequisite = useMissingPrerequisite();
  const isQueueBusy = useOfflineState(state => state.activeDownload !== null);

  function formatTimeLeft(remainingS: number): string {
    const roundedS =
      Math.max(1, Math.ceil(remainingS / SECONDS_STEP)) * SECONDS_STEP;
    const duration =
      roundedS < 60
        ? t('common:units.seconds', { value: roundedS })
        : formatDuration(remainingS);
    return t('progress.timeLeft', { duration });
  }

  function getStateText(): string | null {
    if (active) {
      return active.remainingS === null
        ? null
        : formatTimeLeft(active.remainingS);
    }
    if (download.status === 'paused') {
      return t('progress.paused');
    }
    return t(
      `progress.${missingPrerequisite ?? (isQueueBusy ? 'queued' : 'starting')}`,
    );
  }

  if (download.failureCode) {
    return getFailureMessage(download.failureCode);
  }
  if (active?.isInstalling) {
    return t('progress.installing');
  }
  const { downloadedBytes, totalBytes } = active ?? download;
  const amountText =
    totalBytes &&
    (downloadedBytes > 0
      ? t('progress.amount', {
          done: formatFileSize(downloadedBytes),
          total: formatFileSize(totalBytes),
        })
      : formatFileSize(totalBytes));
  return [amountText, getStateText()].filter(Boolean).join(' · ');
}
