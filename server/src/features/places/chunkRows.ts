import { encodePlaceRow, PLACES_TABLE } from '@okolo/map-core/places';
import type { ChunkRowSource } from '../offline/chunkRowSource';
import { findPlacesInBbox } from './repository';

export const placeRowSource: ChunkRowSource = {
  table: PLACES_TABLE,
  layer: 'places',
  async readRows(context, bbox) {
    const places = await findPlacesInBbox(context.database, bbox);
    return places.map(place => ({
      lat: place.lat,
      lng: place.lng,
      values: encodePlaceRow(place),
    }));
  },
};
