import type { Category } from '../categories';
import type { LatLng } from '../geo';
import type { NamedFeature } from '../names';

export const SAVED_PLACE_KINDS = ['home', 'work', 'favorite'] as const;
export type SavedPlaceKind = (typeof SAVED_PLACE_KINDS)[number];

export const MAXIMUM_FAVORITE_COUNT = 500;
export const MAXIMUM_SAVED_LABEL_LENGTH = 60;

/** A place, or any other point with the name of its address. */
export interface SavedPlace extends LatLng, NamedFeature {
  /** The result of `getSavedPlaceId`. */
  id: string;
  kind: SavedPlaceKind;
  /** The user's own name for it. */
  label: string | null;
  placeId: string | null;
  category: Category | null;
  countryCode: string | null;
}

/** About one metre. */
const POINT_ID_DECIMAL_COUNT = 5;

/** The id follows from what is saved, so saving is idempotent across retries and devices, and works offline. */
export function getSavedPlaceId({
  kind,
  placeId,
  lat,
  lng,
}: LatLng & { kind: SavedPlaceKind; placeId: string | null }): string {
  if (kind !== 'favorite') {
    return kind;
  }
  return (
    placeId ??
    `${lat.toFixed(POINT_ID_DECIMAL_COUNT)}_${lng.toFixed(POINT_ID_DECIMAL_COUNT)}`
  );
}
