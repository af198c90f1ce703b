/**
 * Downloads the queued areas one after another, so that only one area's staged files need space.
 * Every command first stops the running transfer, then changes the library, then restarts the queue,
 * which therefore always plans against the current library.
 */
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { getRetryDelayMs } from '../retryDelay';
import { QUEUED_DOWNLOAD } from '../storage/catalog';
import type { AreaDownload, OfflineArea } from '../storage/types';
import {
  downloadArea,
  type DownloadDependencies,
  type TransferProgress,
} from './downloadArea';
import { DownloadFailure, TransferInterruption } from './errors';

/** An estimate from a shorter transfer would jump about. */
const MINIMUM_RATE_SAMPLE_MS = 1000;

export interface ActiveDownload extends TransferProgress {
  areaId: string;
  remainingS: number | null;
}

export type NewArea = Pick<
  OfflineArea,
  'id' | 'name' | 'customName' | 'bboxes'
>;

interface RunningTransfer {
  areaId: string;
  controller: AbortController;
  settled: Promise<void>;
}

export class DownloadQueue {
  readonly store = createStore<{ active: ActiveDownload | null }>(() => ({
    active: null,
  }));
  private readonly commandLock = new Mutex();
  private running: RunningTransfer | null = null;
  private isAllowed = false;
  private interruptionCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: DownloadDependencies) {}

  /** Whether the current connection may be used. Downloads wait while it is false. */
  setAllowed(isAllowed: boolean): void {
    if (isAllowed === this.isAllowed) {
      return;
    }
    this.isAllowed = isAllowed;
    this.interruptionCount = 0;
    if (!isAllowed && !this.store.getState().active?.isInstalling) {
      this.running?.controller.abort();
    }
    this.startNext();
  }

  add(area: NewArea, totalBytes: number | null = null): Promise<void> {
    const download = { ...QUEUED_DOWNLOAD, totalBytes };
    return this.runCommand(area.id, () =>
      this.dependencies.library.addArea({
        ...area,
        installedAtMs: null,
        download,
      }),
    );
  }

  /** Starts an update, resumes a paused download or retries a failed one. */
  enqueue(areaId: string, totalBytes: number | null = null): Promise<void> {
    return this.runCommand(areaId, () =>
      this.dependencies.library.updateArea(areaId, ({ download }) => ({
        download: {
          ...QUEUED_DOWNLOAD,
          totalBytes,
          ...download,
          status: 'queued',
          failureCode: null,
        },
      })),
    );
  }

  pause(areaId: string): Promise<void> {
    return this.runCommand(areaId, () =>
      this.updateDownload(areaId, { status: 'paused' }),
    );
  }

  /** Keeps the installed version of an area, and removes an area that has none. */
  cancel(areaId: string): Promise<void> {
    const { library } = this.dependencies;
    return this.runCommand(areaId, async () => {
      if (library.findArea(areaId)?.installedAtMs === null) {
        await library.deleteArea(areaId);
      } else {
        await library.updateArea(areaId, () => ({ download: null }));
        await library.cleanUp();
      }
    });
  }

  /** Stops any transfer, because it may rely on chunks that only the deleted area keeps installed. */
  deleteArea(areaId: string): Promise<void> {
    return this.runCommand(null, () =>
      this.dependencies.library.deleteArea(areaId),
    );
  }

  /** Stops the transfer of `areaId`, or of any area when it is null, before `command` runs. */
  private async runCommand(
    areaId: string | null,
    command: () => Promise<void>,
  ): Promise<void> {
    try {
      await this.commandLock.runExclusive(async () => {
        if (
          this.running &&
          (areaId === null || areaId === this.running.areaId)
        ) {
          this.running.controller.abort();
          await this.running.settled;
        }
        await command();
      });
    } finally {
      this.startNext();
    }
  }

  private updateDownload(
    areaId: string,
    changes: Partial<AreaDownload>,
  ): Promise<void> {
    return this.dependencies.library.updateArea(areaId, ({ download }) => ({
      download: download && { ...download, ...changes },
    }));
  }

  private startNext(): void {
    clearTimeout(this.retryTimer);
    const { areas } = this.dependencies.library.store.getState();
    const area = areas.find(({ download }) => download?.status === 'queued');
    if (
      !area ||
      !this.isAllowed ||
      this.running ||
      this.commandLock.isLocked()
    ) {
      return;
    }
    const controller = new AbortController();
    const finish = (isInterrupted: boolean): void => {
      this.running = null;
      this.store.setState({ active: null });
      if (isInterrupted) {
        this.retryTimer = setTimeout(
          () => this.startNext(),
          getRetryDelayMs(++this.interruptionCount),
        );
      } else {
        this.startNext();
      }
    };
    // When even the failure cannot be saved, the area is still queued and is retried with backoff.
    const settled = this.transferArea(area, controller.signal).then(
      finish,
      () => finish(true),
    );
    this.running = { areaId: area.id, controller, settled };
  }

  /** Resolves to true when the transfer was interrupted and should be retried. */
  private async transferArea(
    area: OfflineArea,
    signal: AbortSignal,
  ): Promise<boolean> {
    try {
      await downloadArea(this.dependencies, {
        area,
        signal,
        onProgress: this.createProgressListener(area.id),
      });
      this.interruptionCount = 0;
      return false;
    } catch (error) {
      if (signal.aborted || error instanceof TransferInterruption) {
        await this.saveProgress(area);
        return !signal.aborted;
      }
      const failureCode =
        error instanceof DownloadFailure ? error.code : 'install_failed';
      await this.dependencies.library.failDownload(area.id, failureCode);
      return false;
    }
  }

  private async saveProgress({ id, download }: OfflineArea): Promise<void> {
    const { active } = this.store.getState();
    if (active && active.downloadedBytes !== download?.downloadedBytes) {
      this.interruptionCount = 0;
      await this.updateDownload(id, {
        downloadedBytes: active.downloadedBytes,
        totalBytes: active.totalBytes,
      });
    }
  }

  private createProgressListener(
    areaId: string,
  ): (progress: TransferProgress) => void {
    const { getTimeMs } = this.dependencies;
    let start: { timeMs: number; bytes: number } | undefined;
    return progress => {
      start ??= { timeMs: getTimeMs(), bytes: progress.downloadedBytes };
      const elapsedMs = getTimeMs() - start.timeMs;
      const bytesPerS =
        ((progress.downloadedBytes - start.bytes) * 1000) / elapsedMs;
      const remainingS =
        elapsedMs >= MINIMUM_RATE_SAMPLE_MS && bytesPerS > 0
          ? (progress.totalBytes - progress.downloadedBytes) / bytesPerS
          : null;
      this.store.setState({ active: { ...progress, areaId, remainingS } });
    };
  }
}
