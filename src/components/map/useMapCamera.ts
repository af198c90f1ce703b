import type { Bbox } from '@okolo/map-core/geo';
import {
  computeViewBbox,
  insetBbox,
  resolveCameraTarget,
  type CameraTarget,
  type MapCamera,
  type MapPadding,
  type MapSize,
} from '@okolo/map-core/style';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { CameraAnimation, MapViewHandle } from '../../platform/map';

const DEFAULT_CAMERA = { zoom: 15, bearing: 0, pitch: 0 };
const DEFAULT_DURATION_MS = 450;
/** The interval between location fixes, so that consecutive moves join into one. */
const FOLLOW_ANIMATION: CameraAnimation = { durationMs: 1000, easing: 'linear' };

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

interface MapCameraOptions {
  initialTarget: CameraTarget;
  size: MapSize | null;
  padding: MapPadding;
  follow: MapCamera | null;
  onViewportChange?(viewport: MapViewport): void;
}

interface MapCameraControl extends ThemedMapHandle {
  mapViewRef: RefObject<MapViewHandle | null>;
  /** Where the camera is at rest or is moving to. Null until `size` is known. */
  camera: MapCamera | null;
  reportCamera(camera: MapCamera, bbox: Bbox): void;
}

export function useMapCamera({ initialTarget, size, padding, follow, onViewportChange }: MapCameraOptions): MapCameraControl {
  const mapViewRef = useRef<MapViewHandle>(null);
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [request, setRequest] = useState<{ target: CameraTarget; durationMs: number } | null>(null);

  function reportCamera(nextCamera: MapCamera, bbox: Bbox): void {
    setCamera(nextCamera);
    if (size) {
      onViewportChange?.({ ...nextCamera, bbox, paddedBbox: insetBbox(bbox, size, padding) });
    }
  }

  const applyTarget = useEffectEvent((target: CameraTarget | undefined, animation: CameraAnimation) => {
    if (!size) {
      return;
    }
    const nextCamera = resolveCameraTarget(target ?? initialTarget, camera ?? DEFAULT_CAMERA, size, padding);
    if (camera) {
      setCamera(nextCamera);
      mapViewRef.current?.moveCamera(nextCamera, animation);
    } else {
      // Reporting the first viewport now lets a screen load its pins while the map loads.
      reportCamera(nextCamera, computeViewBbox(nextCamera, size, padding));
    }
  });

  const hasSize = size !== null;
  useEffect(() => {
    applyTarget(request?.target, { durationMs: request?.durationMs ?? 0, easing: 'ease' });
  }, [request, hasSize]);

  const { lat, lng } = follow?.center ?? {};
  const { zoom, bearing, pitch } = follow ?? {};
  useEffect(() => {
    if (lat !== undefined && lng !== undefined) {
      applyTarget({ center: { lat, lng }, zoom, bearing, pitch }, FOLLOW_ANIMATION);
    }
  }, [lat, lng, zoom, bearing, pitch, padding, hasSize]);

  const moveCamera = useCallback<ThemedMapHandle['moveCamera']>(
    (target, { durationMs = DEFAULT_DURATION_MS } = {}) => setRequest({ target, durationMs }),
    [],
  );

  return { mapViewRef, camera, moveCamera, reportCamera };
}
