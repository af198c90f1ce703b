import type { Feature } from '../../feature';

export const mapAssetsFeature: Feature = { routes: [] };
