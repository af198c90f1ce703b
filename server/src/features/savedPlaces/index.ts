import type { Feature } from '../../feature';
import { savedPlaceRoutes } from './routes';
import { listSavedPlaces } from './service';

export const savedPlacesFeature: Feature = {
  routes: savedPlaceRoutes,
  userData: [
    {
      name: 'savedPlaces',
      tables: ['savedPlaces'],
      exportRecords: listSavedPlaces,
    },
  ],
};
