import type { Feature } from '../../feature';
import { placePageRoute } from './pageRoute';
import { placeRoutes } from './routes';

export const placesFeature: Feature = {
  routes: [...placeRoutes, placePageRoute],
};
