import type { LatLng } from '@okolo/map-core/geo';
import type { SearchResult } from '@okolo/map-core/search';
import type { PickedLocation } from './useLocationPicker';

type LocationFields = Omit<PickedLocation, 'source'>;

export function createPickedLocation(
  source: PickedLocation['source'],
  {
    lat,
    lng,
    placeId,
    nameLocal,
    names,
    countryCode,
    category,
  }: LocationFields,
): PickedLocation {
  return { source, lat, lng, placeId, nameLocal, names, countryCode, category };
}

/** Coordinates have no name of their own, so their text serves as one. */
export function getResultFields(result: SearchResult): LocationFields {
  return result.kind === 'point'
    ? { ...result, nameLocal: result.displayName.primary }
    : result;
}

/** Keeps the exact `point`, with the names of what reverse geocoding found at it. */
export function getPointFields(
  { lat, lng }: LatLng,
  result: SearchResult | undefined,
): LocationFields {
  const fields = result
    ? getResultFields(result)
    : {
        placeId: null,
        nameLocal: null,
        names: {},
        countryCode: null,
        category: null,
      };
  return { ...fields, lat, lng };
}
