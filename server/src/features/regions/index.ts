import type { Feature } from '../../feature';

export const regionsFeature: Feature = { routes: [] };
