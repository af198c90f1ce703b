import type { Feature } from '../../feature';
import { personPageRoute } from './pageRoutes';
import { exportBlocks, exportFollows } from './relationService';
import { peopleRoutes } from './routes';

export const peopleFeature: Feature = {
  routes: [...peopleRoutes, personPageRoute],
  userData: [
    { name: 'follows', tables: ['follows'], exportRecords: exportFollows },
    { name: 'blocks', tables: ['blocks'], exportRecords: exportBlocks },
  ],
};
