import type { MapCamera } from '@okolo/map-core/style';
import { useImperativeHandle, useRef, type Ref } from 'react';
import type { MapViewHandle } from '../../platform/map';

/**
 * Implements a MapView's `ref` with `moveCamera`, which needs a loaded map. Returns the function to
 * call once the map has loaded; it jumps to the last camera that was requested until then.
 */
export function useMapViewHandle(
  ref: Ref<MapViewHandle>,
  moveCamera: MapViewHandle['moveCamera'],
): () => void {
  const isLoaded = useRef(false);
  const pendingCamera = useRef<MapCamera | null>(null);

  useImperativeHandle(ref, () => ({
    moveCamera(camera, animation) {
      if (isLoaded.current) {
        moveCamera(camera, animation);
      } else {
        pendingCamera.current = camera;
      }
    },
  }));

  return () => {
    isLoaded.current = true;
    if (pendingCamera.current) {
      moveCamera(pendingCamera.current, { durationMs: 0, easing: 'linear' });
      pendingCamera.current = null;
    }
  };
}
