import {
  MAXIMUM_AREA_BBOX_COUNT,
  type ChunkDescriptor,
} from '@okolo/map-core/chunks';
import type { Bbox } from '@okolo/map-core/geo';
import { useQuery } from '@tanstack/react-query';
import { isConnectionError } from '../../../api/apiError';
import { createAreaManifestQuery } from '../../../api/offline';
import { useOfflineState } from '../../../offline/offlineRuntime';
import {
  estimateInstalledBytes,
  getRequiredSpaceBytes,
  planInstall,
  sumSizeBytes,
} from '../../../offline/storage/installPlan';
import type { DownloadFailureCode } from '../../../offline/storage/types';
import { useIsOffline } from '../../../offline/useIsOffline';
import { useFreeSpaceBytes } from './useFreeSpaceBytes';

export interface MeasuredArea {
  status: 'measured';
  chunks: ChunkDescriptor[];
  /** Both sizes leave out what is already installed. */
  downloadBytes: number;
  installedBytes: number;
  requiredBytes: number;
  freeBytes: number;
}

export type AreaEstimate =
  | MeasuredArea
  | { status: 'measuring' | 'offline' }
  | { status: 'refused'; reason: DownloadFailureCode }
  | { status: 'failed'; error: Error; retry(): void };

/** What downloading `bboxes` would take. Null `bboxes` means that the selection is still changing. */
export function useAreaEstimate(bboxes: Bbox[] | null): AreaEstimate {
  const isOffline = useIsOffline();
  const installedChunks = useOfflineState(state => state.library?.chunks);
  const freeBytes = useFreeSpaceBytes();
  const hasTooManyBoxes =
    bboxes !== null && bboxes.length > MAXIMUM_AREA_BBOX_COUNT;
  const { data, error, refetch } = useQuery({
    ...createAreaManifestQuery(bboxes ?? []),
    enabled: bboxes !== null && !hasTooManyBoxes && !isOffline,
  });

  const refusal = hasTooManyBoxes ? 'area_too_large' : data?.refusal;
  if (refusal) {
    return { status: 'refused', reason: refusal };
  }
  if (bboxes && data?.chunks && installedChunks && freeBytes !== undefined) {
    const plan = planInstall(installedChunks, bboxes, data.chunks);
    return {
      status: 'measured',
      chunks: data.chunks,
      downloadBytes: sumSizeBytes(plan.addedChunks),
      installedBytes: estimateInstalledBytes(plan.addedChunks),
      requiredBytes: getRequiredSpaceBytes(plan),
      freeBytes,
    };
  }
  if (bboxes && (isOffline || isConnectionError(error))) {
    return { status: 'offline' };
  }
  return error
    ? { status: 'failed', error, retry: refetch }
    : { status: 'measuring' };
}
