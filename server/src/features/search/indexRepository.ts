import type { Bbox } from '@okolo/map-core/geo';
import type { Names } from '@okolo/map-core/names';
import {
  createLocalityDocument,
  createPlaceDocument,
  createStreetDocument,
  type DocumentKind,
  type SearchDocument,
} from '@okolo/map-core/search';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { intersectsBbox } from './bboxCondition';

const FEATURE_COLUMNS = [
  'sourceRef',
  'nameLocal',
  'names',
  'alternativeNames',
  'countryCode',
  'lat',
  'lng',
] as const;

export async function listSourceRefs(
  database: Database,
  kind: DocumentKind,
  bbox: Bbox,
): Promise<string[]> {
  const table = (
    { place: 'places', street: 'streets', locality: 'localities' } as const
  )[kind];
  const rows = await database
    .selectFrom(table)
    .select('sourceRef')
    .where(intersectsBbox(kind === 'street' ? 'geometry' : 'location', bbox))
    .execute();
  return rows.map(row => row.sourceRef);
}

/** Omits retired places and superseded localities. */
export async function createDocuments(
  database: Database,
  kind: DocumentKind,
  sourceRefs: string[],
): Promise<SearchDocument[]> {
  const isSelected = sql<boolean>`source_ref = any(${sourceRefs})`;
  if (kind === 'place') {
    const places = await database
      .selectFrom('places')
      .select([
        ...FEATURE_COLUMNS,
        'category',
        'cuisines',
        'brand',
        'importance',
      ])
      .where(isSelected)
      .where('retiredAt', 'is', null)
      .$narrowType<{ names: Names }>()
      .execute();
    return places.map(createPlaceDocument);
  }
  if (kind === 'street') {
    const streets = await database
      .selectFrom('streets')
      .select([...FEATURE_COLUMNS, 'importance'])
      .where(isSelected)
      .$narrowType<{ names: Names }>()
      .execute();
    return streets.map(createStreetDocument);
  }
  const localities = await database
    .selectFrom('localities')
    .select([...FEATURE_COLUMNS, 'kind', 'population'])
    .where(isSelected)
    .where('isSuperseded', '=', false)
    .$narrowType<{ names: Names }>()
    .execute();
  return localities.map(createLocalityDocument);
}

export async function upsertDocuments(
  database: Database,
  documents: SearchDocument[],
): Promise<void> {
  await sql`
    insert into search_documents (kind, source_ref, lat, lng, prominence, country_code, tags, name_keys, terms)
    select kind, "sourceRef", lat, lng, prominence, "countryCode", tags, "nameKeys",
      array_to_tsvector(string_to_array(terms, ' '))
    from json_to_recordset(${JSON.stringify(documents)}) as document (
      kind search_document_kind, "sourceRef" text, lat float8, lng float8, prominence float8,
      "countryCode" text, tags text, "nameKeys" text, terms text
    )
    on conflict (source_ref, kind) do update set
      lat = excluded.lat, lng = excluded.lng, prominence = excluded.prominence,
      country_code = excluded.country_code, tags = excluded.tags,
      name_keys = excluded.name_keys, terms = excluded.terms
  `.execute(database);
}

export async function deleteDocumentsInBbox(
  database: Database,
  bbox: Bbox,
): Promise<void> {
  await database
    .deleteFrom('searchDocuments')
    .where(intersectsBbox('location', bbox))
    .execute();
}

export async function deleteDocuments(
  database: Database,
  kind: DocumentKind,
  sourceRefs: string[],
): Promise<void> {
  await database
    .deleteFrom('searchDocuments')
    .where('kind', '=', kind)
    .where(sql<boolean>`source_ref = any(${sourceRefs})`)
    .execute();
}

/** Merges GIN's pending list, which every query would otherwise scan, and refreshes the planner's statistics. */
export async function optimizeIndex(database: Database): Promise<void> {
  await sql`select gin_clean_pending_list('search_documents_terms'); analyze search_documents`.execute(
    database,
  );
}
