import type { Feature } from '../../feature';

export const savedPlacesFeature: Feature = { routes: [] };
