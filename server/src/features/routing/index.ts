import type { Feature } from '../../feature';

export const routingFeature: Feature = { routes: [] };
