import type { Bbox, LatLng } from '@okolo/map-core/geo';
import type {
  ColorScheme,
  MapCamera,
  MapPadding,
  MapScene,
  MapTileSource,
} from '@okolo/map-core/style';
import type { ComponentType, Ref } from 'react';

export interface CameraAnimation {
  durationMs: number;
  easing: 'ease' | 'linear';
}

export interface MapViewHandle {
  /** A call before the map has loaded takes effect when it has. */
  moveCamera(camera: MapCamera, animation: CameraAnimation): void;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  colorScheme: ColorScheme;
  nameLanguage: string;
  tileSource: MapTileSource;
  scene: MapScene;
  /** Read whenever a map library mounts, which includes a change of `tileSource`. */
  initialCamera: MapCamera;
  /** Takes effect with the next `moveCamera`, at the latest. */
  padding: MapPadding;
  isInteractive: boolean;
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
