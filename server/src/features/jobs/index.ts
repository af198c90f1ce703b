import type { Feature } from '../../feature';

export const jobsFeature: Feature = { routes: [] };
