import type { LatLng } from '@okolo/map-core/geo';
import { getPlaceSourceRef } from '@okolo/map-core/osm';
import {
  reverseGeocode as reverseGeocodeFromSource,
  searchMap as searchSource,
  type SearchRequest,
  type SearchResult,
} from '@okolo/map-core/search';
import type { StorageContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { createNotFoundError } from '../../http/apiError';
import {
  createDocuments,
  deleteDocuments,
  upsertDocuments,
} from './indexRepository';
import { createPostgresSource } from './postgresSource';

export function searchMap(
  context: StorageContext,
  request: SearchRequest,
): Promise<SearchResult[]> {
  return searchSource(createPostgresSource(context.database), request);
}

export function reverseGeocode(
  context: StorageContext,
  point: LatLng,
  language: string,
): Promise<SearchResult> {
  return reverseGeocodeFromSource(
    createPostgresSource(context.database),
    point,
    language,
  );
}

/** Call it after a place is added, changed or retired outside an import. */
export async function reindexPlace(
  context: StorageContext,
  placeId: string,
): Promise<void> {
  const sourceRef = getPlaceSourceRef(placeId);
  if (sourceRef === null) {
    throw createNotFoundError('place', placeId);
  }
  await runInTransaction(context, async ({ database }) => {
    await deleteDocuments(database, 'place', [sourceRef]);
    await upsertDocuments(
      database,
      await createDocuments(database, 'place', [sourceRef]),
    );
  });
}
