import type { CategoryIcon } from '../categories';
import type { LatLng } from '../geo';
import type { MarkerColor } from './markerColors';

/** Icons of pins that are not places. After adding one, run `npm run generate:map-images`. */
export const INTERFACE_ICONS = [
  'ionicons/bookmark',
  'ionicons/briefcase',
  'ionicons/calendar',
  'ionicons/chatbubble-ellipses',
  'ionicons/flag',
  'ionicons/headset',
  'ionicons/home',
  'ionicons/location',
  'ionicons/pricetag',
  'ionicons/videocam',
  'ionicons/warning',
] as const;

export type MapIconName = CategoryIcon | (typeof INTERFACE_ICONS)[number];

export interface MapPin {
  /** Unique among the pins of one map. */
  id: string;
  location: LatLng;
  icon: MapIconName;
  color: MarkerColor;
  title?: string;
  /** The second name, drawn under `title`. */
  subtitle?: string | null;
  /** Draws a pill with this text, such as a price, in place of the icon. */
  label?: string;
  /** Of pins that overlap, the one with the highest priority is drawn. Default 0. */
  priority?: number;
}

/** Pins that overlap at the current zoom, drawn as `pin` with a count. */
export interface PinCluster {
  pin: MapPin;
  /** Starts with `pin`. */
  members: MapPin[];
  isSelected: boolean;
}

export interface MapRouteLine {
  id: string;
  points: LatLng[];
  /** Drawn muted, under the main line. */
  isAlternative?: boolean;
  /** A bubble on the line, such as the duration. */
  label?: string;
}

export interface MapWaypoint {
  kind: 'origin' | 'stop' | 'destination';
  location: LatLng;
  /** The number of a stop. */
  label?: string;
}

export interface MapPolygon {
  id: string;
  /** The outer ring, then any holes. */
  rings: LatLng[][];
  color: MarkerColor;
}

export interface MapUserMarker {
  kind: 'puck' | 'arrow';
  location: LatLng;
  /** Direction of the arrow, in degrees clockwise from north. */
  heading?: number | null;
  accuracyM?: number | null;
}

export const RASTER_TILE_SIZE = 256;

export interface MapRasterOverlay {
  /** Has `{z}`, `{x}` and `{y}`. Tiles have their transparency baked in. */
  urlTemplate: string;
}

/** Everything that is drawn over the base map. Each list is compared by identity. */
export interface MapScene {
  clusters: PinCluster[];
  routes: MapRouteLine[];
  waypoints: MapWaypoint[];
  polygons: MapPolygon[];
  userMarker: MapUserMarker | null;
  rasterOverlay: MapRasterOverlay | null;
}
