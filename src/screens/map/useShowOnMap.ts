import type { Bbox, LatLng } from '@okolo/map-core/geo';
import { useCallback } from 'react';
import { useAppNavigation } from '../../navigation/types';
import type { MapLayerId } from './layers/types';
import {
  clearSelection,
  selectLayer,
  setCameraGoal,
  setSelection,
  type SelectedPoint,
} from './mapStore';

const POINT_ZOOM = 16.5;
const LAYER_ZOOM = 14;

export type MapSubject =
  | { kind: 'place'; placeId: string; location: LatLng }
  | ({ kind: 'point'; zoom?: number } & SelectedPoint)
  | { kind: 'area'; bbox: Bbox }
  | { kind: 'layer'; layerId: MapLayerId; location?: LatLng };

function applySubject(subject: MapSubject): void {
  switch (subject.kind) {
    case 'place':
      selectLayer('places');
      return setSelection(subject, POINT_ZOOM);
    case 'point':
      return setSelection(subject, subject.zoom ?? POINT_ZOOM);
    case 'area':
      clearSelection();
      return setCameraGoal({ bbox: subject.bbox });
    case 'layer':
      selectLayer(subject.layerId);
      return (
        subject.location &&
        setCameraGoal({ center: subject.location, zoom: LAYER_ZOOM })
      );
  }
}

/** Returns a function that closes the screens above the tabs and shows its argument on the Map tab. */
export function useShowOnMap(): (subject: MapSubject) => void {
  const navigation = useAppNavigation();
  return useCallback(
    subject => {
      applySubject(subject);
      navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
    },
    [navigation],
  );
}
