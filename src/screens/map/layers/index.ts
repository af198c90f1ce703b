import { eventsLayer } from '../../events/eventsLayer';
import { pulseLayer } from '../../feed/pulseLayer';
import { homesLayer, listingsLayer } from '../../market/listings/listingLayers';
import { jobsLayer } from '../../market/vacancies/jobsLayer';
import { useMapStore } from '../mapStore';
import { placesLayer } from './places/placesLayer';
import { savedLayer } from './saved/savedLayer';
import type { MapLayer } from './types';

/** In the order of the chip row. */
export const MAP_LAYERS: MapLayer[] = [
  placesLayer,
  savedLayer,
  pulseLayer,
  homesLayer,
  jobsLayer,
  eventsLayer,
  listingsLayer,
];

export function useSelectedLayer(): MapLayer {
  return useMapStore(
    ({ layerId }) => MAP_LAYERS.find(({ id }) => id === layerId) ?? placesLayer,
  );
}
