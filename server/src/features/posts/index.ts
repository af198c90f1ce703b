import type { Feature } from '../../feature';
import { exportComments } from './commentService';
import { feedRoutes } from './feedRoutes';
import { deleteOldRankings } from './hotService';
import { postPageRoute } from './pageRoutes';
import { exportLikes, exportVotes } from './reactionService';
import { postRoutes } from './routes';
import { deleteExpiredPulses, exportPosts } from './service';

export const postsFeature: Feature = {
  routes: [...postRoutes, ...feedRoutes, postPageRoute],
  jobs: [
    {
      name: 'deleteExpiredPulses',
      schedule: '25 * * * *',
      run: deleteExpiredPulses,
    },
    {
      name: 'deleteOldRankings',
      schedule: '35 * * * *',
      run: deleteOldRankings,
    },
  ],
  userData: [
    { name: 'posts', tables: ['posts'], exportRecords: exportPosts },
    { name: 'comments', tables: ['comments'], exportRecords: exportComments },
    { name: 'likes', tables: ['postLikes'], exportRecords: exportLikes },
    { name: 'pollVotes', tables: ['pollVotes'], exportRecords: exportVotes },
  ],
};
