import type { Feature } from '../../feature';

export const staysFeature: Feature = { routes: [] };
