import type { Feature } from '../../feature';

export const listingsFeature: Feature = { routes: [] };
