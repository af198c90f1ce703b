import type { Feature } from '../../feature';
import { suggestionRoutes } from './routes';
import { exportSuggestions } from './service';

export const suggestionsFeature: Feature = {
  routes: suggestionRoutes,
  userData: [
    {
      name: 'mapSuggestions',
      tables: ['placeSuggestions'],
      exportRecords: exportSuggestions,
    },
  ],
};
