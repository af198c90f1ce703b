import type { Feature } from '../../feature';

export const businessesFeature: Feature = { routes: [] };
