import { HOUR_MS } from '../../clock';
import type { Feature } from '../../feature';
import { deleteUnusedMedia, exportMedia, purgeMedia } from './retentionService';
import { mediaRoutes } from './routes';

export const mediaFeature: Feature = {
  routes: mediaRoutes,
  jobs: [
    {
      name: 'deleteUnusedMedia',
      schedule: '40 3 * * *',
      run: deleteUnusedMedia,
    },
  ],
  userData: [
    {
      name: 'media',
      tables: ['media'],
      exportRecords: exportMedia,
      purge: purgeMedia,
    },
  ],
  start(_context, httpServer) {
    // Node's default of five minutes would end a large upload on a slow connection.
    httpServer.requestTimeout = HOUR_MS;
  },
};
