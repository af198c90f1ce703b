// The Map tab's state. Each part of the screen subscribes to what it draws, so panning, which
// changes `viewport`, renders neither the header nor the sheets.
import type { LatLng } from '@okolo/map-core/geo';
import {
  DEFAULT_NEARBY_RADIUS_M,
  type PlaceFilter,
} from '@okolo/map-core/places';
import { create } from 'zustand';
import type { CameraTarget, MapPin, MapViewport } from '../../components/map';
import {
  createPersistedStore,
  deviceStorage,
} from '../../storage/persistedStore';
import type { LayerContent, MapLayerId } from './layers/types';

export interface SelectedPoint {
  location: LatLng;
  /** Without a title, the point is named by reverse geocoding. */
  title?: string;
  subtitle?: string | null;
}

export type Selection =
  | {
      kind: 'pin';
      pin: MapPin;
      /** The pins at the same spot, `pin` among them, which the preview card pages through. */
      siblings: MapPin[];
    }
  | ({ kind: 'point' } & SelectedPoint)
  /** Becomes a `pin` once the place has loaded. */
  | { kind: 'place'; placeId: string; location: LatLng };

interface MapState {
  layerId: MapLayerId;
  content: LayerContent;
  placeFilter: PlaceFilter | undefined;
  selection: Selection | null;
  viewport: MapViewport | null;
  /** The viewport that the list describes. It stays while the camera visits pins, so that the list keeps its rows. */
  listViewport: MapViewport | null;
  isListViewportFrozen: boolean;
  /** 0 is collapsed. */
  browseSheetIndex: number;
  /** `home` follows the user, or shows the chosen country without a location. `free` leaves the camera to the user. */
  cameraGoal: 'home' | 'free' | CameraTarget;
  /** Heights of the views that cover the map, in points. */
  headerHeight: number;
  browseSheetHeight: number;
  previewSheetHeight: number;
}

export const useMapStore = create<MapState>(() => ({
  layerId: 'places',
  content: { pins: [] },
  placeFilter: undefined,
  selection: null,
  viewport: null,
  listViewport: null,
  isListViewportFrozen: false,
  browseSheetIndex: 0,
  cameraGoal: 'home',
  headerHeight: 0,
  browseSheetHeight: 0,
  previewSheetHeight: 0,
}));

export const useMapPreferenceStore = createPersistedStore<{
  countryCode: string | null;
  radiusM: number;
}>(deviceStorage, 'mapPreferences', {
  countryCode: null,
  radiusM: DEFAULT_NEARBY_RADIUS_M,
});

/** The height of the sheet that is in front. */
export function getBottomInset({
  selection,
  browseSheetHeight,
  previewSheetHeight,
}: MapState): number {
  return (selection && previewSheetHeight) || browseSheetHeight;
}

export function setViewport(viewport: MapViewport): void {
  useMapStore.setState(({ isListViewportFrozen, listViewport }) => ({
    viewport,
    listViewport: isListViewportFrozen ? listViewport : viewport,
  }));
}

export function setCameraGoal(cameraGoal: MapState['cameraGoal']): void {
  useMapStore.setState({ cameraGoal, isListViewportFrozen: false });
}

export function selectLayer(layerId: MapLayerId): void {
  useMapStore.setState(({ viewport }) => ({
    layerId,
    selection: null,
    listViewport: viewport,
  }));
}

/** Opens the preview card and centres the map on its subject. */
export function setSelection(selection: Selection, zoom?: number): void {
  const center =
    selection.kind === 'pin' ? selection.pin.location : selection.location;
  useMapStore.setState({
    selection,
    cameraGoal: { center, zoom },
    isListViewportFrozen: selection.kind === 'pin',
  });
}

export function selectPin(pin: MapPin, siblings = [pin]): void {
  setSelection({ kind: 'pin', pin, siblings });
}

export function clearSelection(): void {
  useMapStore.setState({ selection: null });
}
