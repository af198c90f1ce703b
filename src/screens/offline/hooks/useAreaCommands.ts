import { useTranslation } from 'react-i18next';
import { confirmAction, showToast } from '../../../components/common';
import type { NewArea } from '../../../offline/downloads/DownloadQueue';
import {
  useOfflineRuntime,
  type OfflineStorage,
} from '../../../offline/offlineRuntime';

/** Each command shows its own failure, and resolves to whether it took effect. */
interface AreaCommands {
  addArea(area: NewArea, totalBytes: number | null): Promise<boolean>;
  startDownload(areaId: string, totalBytes?: number): Promise<boolean>;
  pauseDownload(areaId: string): Promise<boolean>;
  cancelDownload(areaId: string, hasProgress: boolean): Promise<boolean>;
  renameArea(areaId: string, customName: string | null): Promise<boolean>;
  deleteArea(areaId: string, name: string): Promise<boolean>;
}

export function useAreaCommands(): AreaCommands {
  const { t } = useTranslation(['offline', 'common']);
  const { openStorage } = useOfflineRuntime();

  async function runCommand(
    command: (storage: OfflineStorage) => Promise<void>,
  ): Promise<boolean> {
    try {
      await command(await openStorage());
      return true;
    } catch {
      showToast(t('commandFailed'));
      return false;
    }
  }

  return {
    addArea: (area, totalBytes) =>
      runCommand(({ queue }) => queue.add(area, totalBytes)),
    startDownload: (areaId, totalBytes) =>
      runCommand(({ queue }) => queue.enqueue(areaId, totalBytes)),
    pauseDownload: areaId => runCommand(({ queue }) => queue.pause(areaId)),
    renameArea: (areaId, customName) =>
      runCommand(({ library }) =>
        library.updateArea(areaId, () => ({ customName })),
      ),
    async cancelDownload(areaId, hasProgress) {
      const isConfirmed =
        !hasProgress ||
        (await confirmAction({
          title: t('cancelDownload.title'),
          message: t('cancelDownload.message'),
          confirmLabel: t('cancelDownload.confirm'),
          cancelLabel: t('cancelDownload.keep'),
          isDestructive: true,
        }));
      return isConfirmed && runCommand(({ queue }) => queue.cancel(areaId));
    },
    async deleteArea(areaId, name) {
      const isConfirmed = await confirmAction({
        title: t('delete.title', { name }),
        message: t('delete.message'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      });
      return isConfirmed && runCommand(({ queue }) => queue.deleteArea(areaId));
    },
  };
}
