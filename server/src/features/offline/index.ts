import type { Feature } from '../../feature';

export const offlineFeature: Feature = { routes: [] };
