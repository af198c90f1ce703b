import { createRef } from 'react';

export const SQUARE = { lat: 41.9, lng: 41.78 };
export const BEACH = { lat: 41.91, lng: 41.77 };

export function createCluster(overrides = {}) {
  const pin = {
    id: 'cafe',
    location: SQUARE,
    icon: 'maki/cafe',
    color: 'orange',
    title: 'Kani',
    subtitle: 'კანი',
    ...overrides,
  };
  return { pin, members: [pin], isSelected: false };
}

export function createMapViewProps({ scene, tileSource, ...overrides } = {}) {
  return {
    ref: createRef(),
    colorScheme: 'light',
    nameLanguage: 'en',
    tileSource: {
      tilesUrl: 'https://okolo.test/tiles/{z}/{x}/{y}.pbf',
      glyphsUrl: 'https://okolo.test/map/glyphs/{fontstack}/{range}.pbf',
      isLocal: false,
      revision: '1',
      ...tileSource,
    },
    scene: {
      clusters: [],
      routes: [],
      waypoints: [],
      polygons: [],
      userMarker: null,
      rasterOverlay: null,
      ...scene,
    },
    initialCamera: { center: SQUARE, zoom: 15, bearing: 0, pitch: 0 },
    padding: { top: 100, right: 0, bottom: 200, left: 0 },
    isInteractive: true,
    onCameraIdle: jest.fn(),
    onGesture: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onPinPress: jest.fn(),
    onRoutePress: jest.fn(),
    ...overrides,
  };
}
