import type { ScreenRegistry } from '../../navigation/screenRegistry';
import { NameLanguageScreen } from './NameLanguageScreen';
import { PlaceScreen } from './PlaceScreen';
import { SavedPlacesScreen } from './SavedPlacesScreen';
import { ShowLocalScreen } from './ShowLocalScreen';

export type PlaceParamList = {
  Place: { placeId: string };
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
