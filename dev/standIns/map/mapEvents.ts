import {
  findPressTarget,
  normalizeBbox,
  toPosition,
  type MapCamera,
} from '@okolo/map-core/style';
import type {
  Map as MapLibreMap,
  MapMouseEvent,
  MapTouchEvent,
} from 'maplibre-gl';
import type { MapViewProps } from '../../../src/platform/map';

const LONG_PRESS_DURATION_MS = 500;
/** Half of MapLibre Native's default hitbox. */
const HITBOX_RADIUS = 22;

function getCamera(map: MapLibreMap): MapCamera {
  const { lat, lng } = map.getCenter().wrap();
  return {
    center: { lat, lng },
    zoom: map.getZoom(),
    bearing: map.getBearing(),
    pitch: map.getPitch(),
  };
}

function getLocation(
  event: MapMouseEvent | MapTouchEvent,
): MapCamera['center'] {
  const { lat, lng } = event.lngLat.wrap();
  return { lat, lng };
}

export function forwardMapEvents(
  map: MapLibreMap,
  getProps: () => MapViewProps,
): void {
  let longPressTimer: ReturnType<typeof setTimeout> | undefined;
  let isLongPress = false;
  const cancelLongPress = (): void => clearTimeout(longPressTimer);
  const startLongPress = (event: MapMouseEvent | MapTouchEvent): void => {
    cancelLongPress();
    isLongPress = false;
    longPressTimer = setTimeout(() => {
      isLongPress = true;
      getProps().onLongPress(getLocation(event));
    }, LONG_PRESS_DURATION_MS);
  };
  map.on('mousedown', startLongPress);
  map.on('touchstart', startLongPress);
  for (const eventName of [
    'mouseup',
    'touchend',
    'dragstart',
    'zoomstart',
    'rotatestart',
    'remove',
  ] as const) {
    map.on(eventName, cancelLongPress);
  }

  map.on('click', event => {
    if (isLongPress) {
      return;
    }
    const { x, y } = event.point;
    const features = map.queryRenderedFeatures([
      [x - HITBOX_RADIUS, y - HITBOX_RADIUS],
      [x + HITBOX_RADIUS, y + HITBOX_RADIUS],
    ]);
    const target = findPressTarget(features, getLocation(event));
    const { onPress, onPinPress, onRoutePress } = getProps();
    if (target) {
      (target.kind === 'pin' ? onPinPress : onRoutePress)(target.id);
    } else {
      onPress(getLocation(event));
    }
  });
  map.on('movestart', event => event.originalEvent && getProps().onGesture());
  map.on('moveend', () => {
    const [[west, south], [east, north]] = map.getBounds().toArray();
    getProps().onCameraIdle(
      getCamera(map),
      normalizeBbox([west, south, east, north]),
    );
  });
}

/** A canvas has no elements to query, so end-to-end tests read the map from its container's data attributes. */
export function publishMapState(
  map: MapLibreMap,
  getProps: () => MapViewProps,
): void {
  const { dataset } = map.getContainer();
  map.on('render', () => {
    dataset.isIdle = 'false';
  });
  map.on('idle', () => {
    dataset.camera = JSON.stringify(getCamera(map));
    dataset.pins = JSON.stringify(
      getProps().scene.clusters.map(({ pin, members, isSelected }) => ({
        title: pin.title ?? pin.label,
        count: members.length,
        isSelected,
        ...map.project(toPosition(pin.location)),
      })),
    );
    dataset.isIdle = 'true';
  });
}
