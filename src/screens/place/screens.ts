import type { VisitSource } from '../../api/businessStatistics';
import type { ScreenRegistry } from '../../navigation/screenRegistry';
import { NameLanguageScreen } from './NameLanguageScreen';
import { PlaceScreen } from './PlaceScreen';
import { SavedPlacesScreen } from './SavedPlacesScreen';
import { ShowLocalScreen } from './ShowLocalScreen';

export type PlaceParamList = {
  /** `source` is for the statistics of the place's business, and is `link` by default. */
  Place: { placeId: string; source?: VisitSource };
  ShowLocal: { placeId: string };
  SavedPlaces: undefined;
  NameLanguage: undefined;
};

export const placeScreens: ScreenRegistry<PlaceParamList> = {
  Place: { component: PlaceScreen, path: 'p/:placeId' },
  ShowLocal: { component: ShowLocalScreen },
  SavedPlaces: { component: SavedPlacesScreen, path: 'saved-places' },
  NameLanguage: {
    component: NameLanguageScreen,
    path: 'settings/name-language',
  },
};
