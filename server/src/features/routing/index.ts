import type { Feature } from '../../feature';
import { routingRoutes } from './routes';

export const routingFeature: Feature = { routes: routingRoutes };
