import { act, renderHook } from '@testing-library/react-native';
import { useMapCamera } from './useMapCamera';

const SQUARE = { lat: 41.9, lng: 41.78 };
const BEACH = { lat: 41.901, lng: 41.772 };
const PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

function renderCamera(overrides = {}) {
  const options = {
    initialTarget: { center: SQUARE, zoom: 15 },
    size: { width: 400, height: 800 },
    padding: PADDING,
    follow: null,
    onViewportChange: jest.fn(),
    ...overrides,
  };
  const { result, rerender } = renderHook(useMapCamera, {
    initialProps: options,
  });
  const moveCamera = jest.fn();
  result.current.mapViewRef.current = { moveCamera };
  return {
    result,
    moveCamera,
    options,
    update: changes => rerender({ ...options, ...changes }),
  };
}

test('reports the first viewport before the map has loaded', () => {
  const { options } = renderCamera();

  expect(options.onViewportChange).toHaveBeenCalledWith(
    expect.objectContaining({ center: SQUARE, zoom: 15 }),
  );
});

test('starts at a target that was requested before the layout', () => {
  const { result, update } = renderCamera({ size: null });

  act(() => result.current.moveCamera({ center: BEACH, zoom: 17 }));
  update({ size: { width: 400, height: 800 } });

  expect(result.current.camera).toEqual({
    center: BEACH,
    zoom: 17,
    bearing: 0,
    pitch: 0,
  });
});

test('frames the target again when the padding changes', () => {
  const { moveCamera, update } = renderCamera();

  update({ padding: { ...PADDING, bottom: 300 } });

  expect(moveCamera.mock.lastCall[0].center).toEqual(SQUARE);
});

test('leaves the camera alone after a gesture', () => {
  const { result, moveCamera, update } = renderCamera();

  act(() => result.current.releaseTarget());
  update({ padding: { ...PADDING, bottom: 300 } });

  expect(moveCamera).not.toHaveBeenCalled();
});

test('keeps the zoom of an interrupted move', () => {
  const { result, moveCamera } = renderCamera();
  act(() => result.current.moveCamera({ center: SQUARE, zoom: 17 }));
  act(() =>
    result.current.reportCamera(
      { center: SQUARE, zoom: 15.4, bearing: 0, pitch: 0 },
      [41, 41, 42, 42],
    ),
  );

  act(() => result.current.moveCamera({ center: BEACH }));

  expect(moveCamera.mock.lastCall[0].zoom).toBe(17);
});

test('jumps to a distant target', () => {
  const { result, moveCamera } = renderCamera();

  act(() => result.current.moveCamera({ center: { lat: 43.73, lng: 7.42 } }));

  expect(moveCamera.mock.lastCall[1].durationMs).toBe(0);
});

test('follows linearly, once per distinct camera', () => {
  const { moveCamera, update } = renderCamera();
  const follow = { center: BEACH, zoom: 17, bearing: 270, pitch: 50 };

  update({ follow });
  update({ follow: { ...follow } });

  expect(moveCamera.mock.calls).toEqual([
    [follow, { durationMs: 1000, easing: 'linear' }],
  ]);
});
