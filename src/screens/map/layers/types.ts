import type { ComponentType } from 'react';
import type { IconName } from '../../../components/common';
import type {
  MapPin,
  MapPolygon,
  MapRasterOverlay,
  MapViewport,
} from '../../../components/map';
import type { map } from '../../../i18n/en/map';

/** Also the key of the layer's name under `map:layers`. */
export type MapLayerId = keyof typeof map.layers;

/** Memoise the lists: the map redraws when their identity changes. */
export interface LayerContent<Pin extends MapPin = MapPin> {
  pins: Pin[];
  polygons?: MapPolygon[];
  rasterOverlay?: MapRasterOverlay | null;
  /** The content comes from the phone, not from the server. */
  isOffline?: boolean;
  /** Set while the last load has failed. */
  retry?: (() => void) | null;
}

/** `Pin` adds whatever the preview card needs to what the map draws. */
export interface MapLayer<Pin extends MapPin = MapPin> {
  id: MapLayerId;
  icon: IconName;
  selectedIcon: IconName;
  /** Runs only while the layer is selected. */
  useContent(viewport: MapViewport): LayerContent<Pin>;
  PreviewCard: ComponentType<{ pin: Pin }>;
  /** The sheet under the map. `Header` stays visible when it is collapsed, and `List` is a `SheetList`. */
  browser?: { Header: ComponentType; List: ComponentType };
}

/** Erases `Pin`. This is sound because a layer's card receives only that layer's pins. */
export function defineMapLayer<Pin extends MapPin>(
  layer: MapLayer<Pin>,
): MapLayer {
  return layer as unknown as MapLayer;
}
