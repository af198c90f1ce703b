import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createMapAdapters } from '.';
import {
  BEACH,
  createCluster,
  createMapViewProps,
  SQUARE,
} from './test/mapViewProps';

// Neither library ships a Jest mock, and both need their native modules at import.
const mockMapLibreCamera = { jumpTo: jest.fn(), easeTo: jest.fn() };
const mockGoogleMap = {
  setCamera: jest.fn(),
  animateCamera: jest.fn(),
  getCamera: jest.fn(),
};

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'MapLibreMap',
  GeoJSONSource: 'GeoJSONSource',
  RasterSource: 'RasterSource',
  Layer: 'Layer',
  Images: 'Images',
  Camera: ({ ref, ...props }) => {
    require('react').useImperativeHandle(ref, () => mockMapLibreCamera);
    return require('react').createElement('Camera', props);
  },
}));

jest.mock('react-native-maps', () => ({
  __esModule: true,
  PROVIDER_GOOGLE: 'google',
  Marker: 'Marker',
  Polyline: 'Polyline',
  Polygon: 'Polygon',
  Circle: 'Circle',
  UrlTile: 'UrlTile',
  default: ({ ref, ...props }) => {
    require('react').useImperativeHandle(ref, () => mockGoogleMap);
    return require('react').createElement('GoogleMap', props);
  },
}));

const BEACH_CAMERA = { center: BEACH, zoom: 17, bearing: 90, pitch: 50 };

function renderMapView(hasGoogleApiKey, overrides) {
  const { MapView } = createMapAdapters(hasGoogleApiKey);
  const props = createMapViewProps(overrides);
  render(<MapView {...props} />);
  return {
    ...props,
    update: changes => screen.rerender(<MapView {...props} {...changes} />),
  };
}

const findAll = type => screen.UNSAFE_queryAllByType(type);
const getSource = id =>
  findAll('GeoJSONSource').find(source => source.props.id === id);
const emit = (type, handlerName, ...values) =>
  act(async () => findAll(type)[0].props[handlerName](...values));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test.each([
  [true, false, 'GoogleMap'],
  [true, true, 'MapLibreMap'],
  [false, false, 'MapLibreMap'],
])(
  'with a Google key %s and local tiles %s, mounts %s',
  (hasKey, isLocal, expectedType) => {
    renderMapView(hasKey, { tileSource: { isLocal } });

    expect(screen.toJSON().type).toBe(expectedType);
  },
);

describe('MapLibre', () => {
  test('defers a camera move until the style has loaded', async () => {
    const { ref } = renderMapView(false);

    ref.current.moveCamera(BEACH_CAMERA, { durationMs: 300, easing: 'ease' });
    expect(mockMapLibreCamera.easeTo).not.toHaveBeenCalled();
    await emit('MapLibreMap', 'onDidFinishLoadingStyle');

    expect(mockMapLibreCamera.jumpTo).toHaveBeenCalledWith(
      expect.objectContaining({ center: [41.77, 41.91] }),
    );
  });

  test('animates with the padding, bearing and pitch', async () => {
    const { ref } = renderMapView(false);
    await emit('MapLibreMap', 'onDidFinishLoadingStyle');

    ref.current.moveCamera(BEACH_CAMERA, {
      durationMs: 1000,
      easing: 'linear',
    });

    expect(mockMapLibreCamera.easeTo).toHaveBeenCalledWith({
      center: [41.77, 41.91],
      zoom: 17,
      bearing: 90,
      pitch: 50,
      padding: { top: 100, right: 0, bottom: 200, left: 0 },
      duration: 1000,
      easing: 'linear',
    });
  });

  test.each([
    [{ userInteraction: true, animated: false }, 1],
    [{ userInteraction: true, animated: true }, 0],
    [{ userInteraction: false, animated: false }, 0],
  ])(
    'counts a camera change with %j as %i gestures',
    async (nativeEvent, expectedCount) => {
      const { onGesture } = renderMapView(false);

      await emit('MapLibreMap', 'onRegionWillChange', { nativeEvent });

      expect(onGesture).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('reports a pressed pin and keeps the press from the map', () => {
    const { onPinPress } = renderMapView(false, {
      scene: { clusters: [createCluster()] },
    });
    const { data, onPress } = getSource('pins').props;
    const event = {
      stopPropagation: jest.fn(),
      nativeEvent: { features: data.features, lngLat: [41.78, 41.9] },
    };

    onPress(event);

    expect(onPinPress).toHaveBeenCalledWith('cafe');
    expect(event.stopPropagation).toHaveBeenCalled();
  });

  test('sends no pin data again when only the user moves', () => {
    const { scene, update } = renderMapView(false, {
      scene: { clusters: [createCluster()] },
    });
    const pinData = getSource('pins').props.data;

    update({
      scene: { ...scene, userMarker: { kind: 'puck', location: BEACH } },
    });

    expect(getSource('pins').props.data).toBe(pinData);
    expect(
      getSource('user').props.data.features[0].geometry.coordinates,
    ).toEqual([41.77, 41.91]);
  });

  test('remounts at the current camera when the tile files change', () => {
    const { tileSource, update } = renderMapView(false);

    update({
      tileSource: { ...tileSource, revision: '2' },
      initialCamera: BEACH_CAMERA,
    });

    expect(findAll('Camera')[0].props.initialViewState.center).toEqual([
      41.77, 41.91,
    ]);
  });
});

describe('Google', () => {
  test('sets the camera without animation, one zoom level higher', async () => {
    const { ref } = renderMapView(true);
    await emit('GoogleMap', 'onMapReady');

    ref.current.moveCamera(BEACH_CAMERA, { durationMs: 0, easing: 'ease' });

    expect(mockGoogleMap.setCamera).toHaveBeenCalledWith({
      center: { latitude: 41.91, longitude: 41.77 },
      zoom: 18,
      heading: 90,
      pitch: 50,
    });
  });

  test('reports the camera at rest in our zoom levels', async () => {
    const { onCameraIdle } = renderMapView(true);
    mockGoogleMap.getCamera.mockResolvedValue({
      center: { latitude: 41.91, longitude: 41.77 },
      zoom: 18,
      heading: 90,
      pitch: 50,
    });

    await emit('GoogleMap', 'onRegionChangeComplete');

    expect(onCameraIdle.mock.calls[0][0]).toEqual(BEACH_CAMERA);
  });

  test("hides Google's place labels", () => {
    renderMapView(true);

    expect(findAll('GoogleMap')[0].props.customMapStyle).toContainEqual({
      featureType: 'poi',
      elementType: 'labels',
      stylers: [{ visibility: 'off' }],
    });
  });

  test('draws both names on a pin and reports its press', () => {
    const { onPinPress } = renderMapView(true, {
      scene: { clusters: [createCluster()] },
    });

    fireEvent.press(screen.getByText('კანი'));

    expect(screen.getByText('Kani')).toBeTruthy();
    expect(onPinPress).toHaveBeenCalledWith('cafe');
  });

  test('leaves out a label that would cover another pin', () => {
    const pinBelow = createCluster({
      id: 'bar',
      title: 'Zghva',
      subtitle: null,
      location: { ...SQUARE, lat: 41.8994 },
    });

    renderMapView(true, { scene: { clusters: [createCluster(), pinBelow] } });

    expect(screen.queryByText('Kani')).toBeNull();
    expect(screen.getByText('Zghva')).toBeTruthy();
  });

  test('stops tracking a marker view after it has rendered', () => {
    renderMapView(true, { scene: { clusters: [createCluster()] } });

    act(() => jest.advanceTimersByTime(600));

    expect(findAll('Marker')[0].props.tracksViewChanges).toBe(false);
  });

  test('does not report a marker press as a press on the map', async () => {
    const { onPress } = renderMapView(true);

    await emit('GoogleMap', 'onPress', {
      nativeEvent: {
        action: 'marker-press',
        coordinate: { latitude: 1, longitude: 2 },
      },
    });

    expect(onPress).not.toHaveBeenCalled();
  });

  test('draws the chosen route above its alternative, and reports a press on either', async () => {
    const routes = [
      { id: 'main', points: [SQUARE, BEACH] },
      { id: 'other', points: [SQUARE, BEACH], isAlternative: true },
    ];
    const { onRoutePress } = renderMapView(true, { scene: { routes } });

    findAll('Polyline')[3].props.onPress();

    expect(findAll('Polyline').map(line => line.props.zIndex)).toEqual([
      4, 5, 2, 3,
    ]);
    expect(onRoutePress).toHaveBeenCalledWith('other');
  });
});
