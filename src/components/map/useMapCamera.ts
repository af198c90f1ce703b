import type { Bbox } from '@okolo/map-core/geo';
import {
  computeViewBbox,
  insetBbox,
  isDistantCamera,
  resolveCameraTarget,
  type CameraTarget,
  type MapCamera,
  type MapPadding,
  type MapSize,
} from '@okolo/map-core/style';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { CameraAnimation, MapViewHandle } from '../../platform/map';

const DEFAULT_CAMERA = { zoom: 15, bearing: 0, pitch: 0 };
const DEFAULT_DURATION_MS = 450;
/** The interval between location fixes, so that consecutive moves join into one. */
const FOLLOW_ANIMATION: CameraAnimation = {
  durationMs: 1000,
  easing: 'linear',
};

export interface MapViewport extends MapCamera {
  /** The whole view. */
  bbox: Bbox;
  /** The area inside the padding. Exact when the map is north up and not tilted. */
  paddedBbox: Bbox;
}

export interface ThemedMapHandle {
  /** Uses the padding of the next render, and waits for the map's layout. */
  moveCamera(target: CameraTarget, options?: { durationMs?: number }): void;
}

interface CameraRequest {
  target: CameraTarget;
  durationMs: number;
}

interface MapCameraOptions {
  initialTarget: CameraTarget;
  size: MapSize | null;
  padding: MapPadding;
  follow: MapCamera | null;
  onViewportChange?(viewport: MapViewport): void;
}

interface MapCameraControl extends ThemedMapHandle {
  mapViewRef: RefObject<MapViewHandle | null>;
  /** Where the camera last came to rest. Null until `size` is known. */
  camera: MapCamera | null;
  reportCamera(camera: MapCamera, bbox: Bbox): void;
  releaseTarget(): void;
}

/** The last target stays framed while the padding or the size changes, until the user moves the map. */
export function useMapCamera({
  initialTarget,
  size,
  padding,
  follow,
  onViewportChange,
}: MapCameraOptions): MapCameraControl {
  const mapViewRef = useRef<MapViewHandle>(null);
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [request, setRequest] = useState<CameraRequest | null>({
    target: initialTarget,
    durationMs: 0,
  });
  // An interrupted animation reports a camera halfway, which a partial target must not inherit.
  const destination = useRef<MapCamera | null>(null);

  function reportCamera(nextCamera: MapCamera, bbox: Bbox): void {
    setCamera(nextCamera);
    if (size) {
      onViewportChange?.({
        ...nextCamera,
        bbox,
        paddedBbox: insetBbox(bbox, size, padding),
      });
    }
  }

  const applyTarget = useEffectEvent(
    (target: CameraTarget, animation: CameraAnimation) => {
      if (!size) {
        return;
      }
      const nextCamera = resolveCameraTarget(
        target,
        destination.current ?? camera ?? DEFAULT_CAMERA,
        size,
        padding,
      );
      destination.current = nextCamera;
      if (camera) {
        const durationMs = isDistantCamera(camera, nextCamera)
          ? 0
          : animation.durationMs;
        mapViewRef.current?.moveCamera(nextCamera, {
          ...animation,
          durationMs,
        });
      } else {
        // Reporting the first viewport now lets a screen load its pins while the map loads.
        reportCamera(nextCamera, computeViewBbox(nextCamera, size, padding));
      }
    },
  );

  const { width, height } = size ?? {};
  useEffect(() => {
    if (request) {
      applyTarget(request.target, {
        durationMs: request.durationMs,
        easing: 'ease',
      });
    }
  }, [request, padding, width, height]);

  const { lat, lng } = follow?.center ?? {};
  const { zoom, bearing, pitch } = follow ?? {};
  useEffect(() => {
    if (lat !== undefined && lng !== undefined && width !== undefined) {
      setRequest(null);
      applyTarget(
        { center: { lat, lng }, zoom, bearing, pitch },
        FOLLOW_ANIMATION,
      );
    }
  }, [lat, lng, zoom, bearing, pitch, padding, width]);

  const moveCamera = useCallback<ThemedMapHandle['moveCamera']>(
    (target, { durationMs = DEFAULT_DURATION_MS } = {}) =>
      setRequest({ target, durationMs }),
    [],
  );

  function releaseTarget(): void {
    destination.current = null;
    setRequest(null);
  }

  return { mapViewRef, camera, moveCamera, reportCamera, releaseTarget };
}
