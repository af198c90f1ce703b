import type { Bbox, LatLng } from '@okolo/map-core/geo';
import type {
  ColorScheme,
  MapScene,
  MapTileSource,
} from '@okolo/map-core/style';
import type { ComponentType, Ref } from 'react';

export interface MapCamera {
  /** The point in the middle of the area inside the padding. */
  center: LatLng;
  /** The world is 512 points wide at zoom 0. */
  zoom: number;
  /** Degrees clockwise from north. */
  bearing: number;
  /** Degrees from looking straight down. */
  pitch: number;
}

/** The edges of the map that other views cover, in points. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface CameraAnimation {
  durationMs: number;
  easing: 'ease' | 'linear';
}

export interface MapViewHandle {
  moveCamera(camera: MapCamera, animation: CameraAnimation): void;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  colorScheme: ColorScheme;
  nameLanguage: string;
  tileSource: MapTileSource;
  scene: MapScene;
  initialCamera: MapCamera;
  /** Takes effect with the next `moveCamera`, at the latest. */
  padding: MapPadding;
  isInteractive: boolean;
  /** `moveCamera` works from this call on. */
  onReady(): void;
  /** The camera has come to rest. `bbox` covers the whole view. */
  onCameraIdle(camera: MapCamera, bbox: Bbox): void;
  /** The user has started to pan, zoom, rotate or tilt. */
  onGesture(): void;
  onPress(location: LatLng): void;
  onLongPress(location: LatLng): void;
  onPinPress(pinId: string): void;
  onRoutePress(routeId: string): void;
}

export interface MapAdapters {
  /** Screens use `ThemedMap`, which adds clustering, camera fitting, following and attribution. */
  MapView: ComponentType<MapViewProps>;
}
