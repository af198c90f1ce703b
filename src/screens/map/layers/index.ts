import { pulseLayer } from '../../feed/pulseLayer';
import { useMapStore } from '../mapStore';
import { placesLayer } from './places/placesLayer';
import { savedLayer } from './saved/savedLayer';
import type { MapLayer } from './types';

/** In the order of the chip row. */
export const MAP_LAYERS: MapLayer[] = [placesLayer, savedLayer, pulseLayer];

export function useSelectedLayer(): MapLayer {
  return useMapStore(
    ({ layerId }) => MAP_LAYERS.find(({ id }) => id === layerId) ?? placesLayer,
  );
}
