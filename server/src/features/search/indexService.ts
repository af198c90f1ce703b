import type { Bbox } from '@okolo/map-core/geo';
import { DOCUMENT_KINDS } from '@okolo/map-core/search';
import type { Database } from '../../database/connection';
import {
  createDocuments,
  deleteDocumentsInBbox,
  listSourceRefs,
  optimizeIndex,
  upsertDocuments,
} from './indexRepository';

export const WORLD_BBOX: Bbox = [-180, -90, 180, 90];
const BATCH_DOCUMENT_COUNT = 2000;

/** Rebuilds the documents of every place, street and locality in `bbox`. */
export async function indexArea(database: Database, bbox: Bbox): Promise<void> {
  await deleteDocumentsInBbox(database, bbox);
  for (const kind of DOCUMENT_KINDS) {
    const sourceRefs = await listSourceRefs(database, kind, bbox);
    for (
      let start = 0;
      start < sourceRefs.length;
      start += BATCH_DOCUMENT_COUNT
    ) {
      const batch = sourceRefs.slice(start, start + BATCH_DOCUMENT_COUNT);
      await upsertDocuments(
        database,
        await createDocuments(database, kind, batch),
      );
    }
  }
  await optimizeIndex(database);
}
