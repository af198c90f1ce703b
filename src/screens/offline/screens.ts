import type { Bbox, LatLng } from '@okolo/map-core/geo';
import type { ScreenRegistry } from '../../navigation/screenRegistry';
import { OfflineAreaPickerScreen } from './OfflineAreaPickerScreen';
import { OfflineMapsScreen } from './OfflineMapsScreen';

export type OfflineParamList = {
  OfflineMaps: undefined;
  /** A frame over the map around `center` or `bbox`, or a corridor along `route`. */
  OfflineAreaPicker:
    | {
        center?: LatLng;
        bbox?: Bbox;
        route?: { points: LatLng[]; name: string };
      }
    | undefined;
};

export const offlineScreens: ScreenRegistry<OfflineParamList> = {
  OfflineMaps: { component: OfflineMapsScreen, path: 'offline-maps' },
  OfflineAreaPicker: { component: OfflineAreaPickerScreen },
};
