import type { Feature } from '../../feature';

export const coursesFeature: Feature = { routes: [] };
