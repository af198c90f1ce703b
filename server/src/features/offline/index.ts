import type { Feature } from '../../feature';
import { rebuildPlacesChunkJob } from './buildService';
import { offlineRoutes } from './routes';
import { deleteExpiredChunks } from './service';

export const offlineFeature: Feature = {
  routes: offlineRoutes,
  jobs: [
    rebuildPlacesChunkJob,
    {
      name: 'deleteExpiredChunks',
      schedule: '40 3 * * *',
      run: deleteExpiredChunks,
    },
  ],
};
