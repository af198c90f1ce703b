import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import {
  ThemedMap,
  type CameraTarget,
  type MapPin,
  type ThemedMapHandle,
} from '../../../components/map';
import { useUserLocation } from '../../../hooks/useUserLocation';
import { useCameraTarget } from '../hooks/useCameraTarget';
import {
  clearSelection,
  getBottomInset,
  selectPin,
  setCameraGoal,
  setSelection,
  setViewport,
  useMapStore,
  type Selection,
} from '../mapStore';

const POINT_PIN_ID = 'selected-point';
const WORLD_TARGET: CameraTarget = { center: { lat: 35, lng: 25 }, zoom: 1.5 };

function getSelectedPin(selection: Selection): MapPin {
  return selection.kind === 'pin'
    ? selection.pin
    : {
        id: POINT_PIN_ID,
        location: selection.location,
        icon: 'ionicons/location',
        color: 'coral',
      };
}

export function MapCanvas(): ReactElement {
  const mapRef = useRef<ThemedMapHandle>(null);
  const content = useMapStore(state => state.content);
  const selection = useMapStore(state => state.selection);
  const top = useMapStore(state => state.headerHeight);
  const bottom = useMapStore(getBottomInset);
  const fix = useUserLocation();
  const target = useCameraTarget();

  useEffect(() => {
    if (target) {
      mapRef.current?.moveCamera(target);
    }
  }, [target]);

  // The selection stays on the map when the viewport's pins no longer include it.
  const selectedPin = useMemo(
    () => selection && getSelectedPin(selection),
    [selection],
  );
  const pins = useMemo(
    () =>
      selectedPin && !content.pins.some(({ id }) => id === selectedPin.id)
        ? [...content.pins, selectedPin]
        : content.pins,
    [content.pins, selectedPin],
  );
  const userMarker = useMemo(
    () =>
      fix && { kind: 'puck' as const, location: fix, accuracyM: fix.accuracyM },
    [fix],
  );

  return (
    <ThemedMap
      ref={mapRef}
      initialCamera={target ?? WORLD_TARGET}
      padding={{ top, bottom }}
      pins={pins}
      selectedPinId={selectedPin?.id}
      polygons={content.polygons}
      rasterOverlay={content.rasterOverlay}
      userMarker={userMarker}
      onViewportChange={setViewport}
      onGesture={() => setCameraGoal('free')}
      onPress={clearSelection}
      onLongPress={location => setSelection({ kind: 'point', location })}
      onPinPress={(pin, inseparablePins) => {
        // The marker of a selected point belongs to no layer, so it has no pin card.
        const layerPins = inseparablePins.filter(
          ({ id }) => id !== POINT_PIN_ID,
        );
        if (layerPins.length > 0 && pin.id !== selectedPin?.id) {
          selectPin(layerPins[0], layerPins);
        }
      }}
    />
  );
}
