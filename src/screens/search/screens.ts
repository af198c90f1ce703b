import type { LatLng } from '@okolo/map-core/geo';
import type { ScreenRegistry } from '../../navigation/screenRegistry';
import { LocationPickerScreen } from './LocationPickerScreen';
import { SearchScreen } from './SearchScreen';
import type { LocationPickerOptions } from './useLocationPicker';

export type SearchParamList = {
  /** With a `query`, the screen opens on its results. */
  Search: { center?: LatLng; query?: string } | undefined;
  /** Open it with `useLocationPicker`. */
  LocationPicker: LocationPickerOptions & { requestId: string };
};

export const searchScreens: ScreenRegistry<SearchParamList> = {
  Search: { component: SearchScreen, options: { animation: 'fade' } },
  LocationPicker: { component: LocationPickerScreen },
};
