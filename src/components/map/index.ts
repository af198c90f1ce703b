export {
  getCategoryMarker,
  type CameraTarget,
  type MapCamera,
  type MapPadding,
  type MapPin,
  type MapPolygon,
  type MapRasterOverlay,
  type MapRouteLine,
  type MapUserMarker,
  type MapWaypoint,
} from '@okolo/map-core/style';
export * from './MarkerIcon';
export * from './ThemedMap';
export type { MapViewport, ThemedMapHandle } from './useMapCamera';
