import type { Feature } from '../../feature';
import { tileRoutes } from './routes';

export const tilesFeature: Feature = { routes: tileRoutes };
