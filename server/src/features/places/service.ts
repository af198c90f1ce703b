import type { DisplayName } from '@okolo/map-core/names';
import { getPlaceSourceRef } from '@okolo/map-core/osm';
import {
  createPinPlan,
  getPlaceDisplayName,
  listFilterCategories,
  type NearbyPlace,
  type NearbyQuery,
  type PinQuery,
  type PlaceDetail,
  type PlaceSummary,
} from '@okolo/map-core/places';
import type { StorageContext } from '../../context';
import { createNotFoundError } from '../../http/apiError';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import { findNearbyPlaces, findPins, findPlace } from './repository';
import { distanceCursorSchema } from './schemas';

export function addDisplayName<Place extends PlaceSummary>(
  place: Place,
  language: string,
): Place & { displayName: DisplayName } {
  return { ...place, displayName: getPlaceDisplayName(place, language) };
}

export async function listNearbyPlaces(
  context: StorageContext,
  { center, radiusM, filter }: NearbyQuery,
  { cursor, limit }: PageQuery,
): Promise<Page<NearbyPlace>> {
  const rows = await findNearbyPlaces(context.database, {
    center,
    radiusM,
    categories: filter ? listFilterCategories(filter) : null,
    after: decodeCursor(distanceCursorSchema, cursor),
    rowCount: limit + 1,
  });
  const { items, nextCursor } = createPage(rows, limit, row => [
    row.distanceM,
    row.id,
  ]);
  return {
    items: items.map(place => ({
      ...place,
      distanceM: Math.round(place.distanceM),
    })),
    nextCursor,
  };
}

export function listPins(
  context: StorageContext,
  query: PinQuery,
): Promise<PlaceSummary[]> {
  return findPins(context.database, createPinPlan(query));
}

export async function getPlace(
  context: StorageContext,
  placeId: string,
): Promise<PlaceDetail> {
  const place = await findPlace(context.database, placeId);
  if (!place) {
    throw createNotFoundError('place', placeId);
  }
  return place;
}

/** `linkId` comes from a link that may be mistyped. */
export async function findPlaceByLink(
  context: StorageContext,
  linkId: string,
): Promise<PlaceDetail | undefined> {
  return getPlaceSourceRef(linkId) === null
    ? undefined
    : findPlace(context.database, linkId);
}
