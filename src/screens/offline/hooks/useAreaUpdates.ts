import { useQueries } from '@tanstack/react-query';
import { createAreaManifestQuery } from '../../../api/offline';
import {
  planInstall,
  sumSizeBytes,
} from '../../../offline/storage/installPlan';
import type { MapLibraryState } from '../../../offline/storage/types';

/** `unknown` until the server has answered. An update that only removes data has a size of 0. */
export type AreaUpdate =
  | { status: 'unknown' | 'current' }
  | { status: 'available'; sizeBytes: number };

interface AreaUpdates {
  getUpdate(areaId: string): AreaUpdate;
  checkAgain(): Promise<unknown>;
}

export function useAreaUpdates({
  areas,
  chunks,
}: MapLibraryState): AreaUpdates {
  const idleAreas = areas.filter(
    area => area.installedAtMs !== null && !area.download,
  );
  const queries = useQueries({
    queries: idleAreas.map(area => ({
      ...createAreaManifestQuery(area.bboxes),
      // A manifest from before the install could offer an older version as an update.
      queryKey: ['offlineUpdate', area.id, area.installedAtMs],
    })),
  });

  function getUpdate(areaId: string): AreaUpdate {
    const index = idleAreas.findIndex(area => area.id === areaId);
    const manifestChunks = queries[index]?.data?.chunks;
    if (!manifestChunks) {
      return { status: 'unknown' };
    }
    const { addedChunks, removedChunks } = planInstall(
      chunks,
      idleAreas[index].bboxes,
      manifestChunks,
    );
    return addedChunks.length + removedChunks.length === 0
      ? { status: 'current' }
      : { status: 'available', sizeBytes: sumSizeBytes(addedChunks) };
  }

  return {
    getUpdate,
    checkAgain: () => Promise.all(queries.map(query => query.refetch())),
  };
}
