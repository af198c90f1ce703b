import type { Feature } from '../../feature';

export const communitiesFeature: Feature = { routes: [] };
