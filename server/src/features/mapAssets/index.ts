import type { Feature } from '../../feature';
import { mapAssetRoutes } from './routes';

export const mapAssetsFeature: Feature = { routes: mapAssetRoutes };
