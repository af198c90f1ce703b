import type { Feature } from '../../feature';

export const suggestionsFeature: Feature = { routes: [] };
