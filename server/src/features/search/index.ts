import type { Feature } from '../../feature';
import { searchRoutes } from './routes';

export { createSearchIndexStage } from './importStage';

export const searchFeature: Feature = { routes: searchRoutes };
