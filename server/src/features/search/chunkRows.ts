import type { Bbox } from '@okolo/map-core/geo';
import {
  ADDRESS_TABLE,
  encodeAddressRow,
  encodeDocumentRow,
  encodeLocalityRow,
  encodeStreetRow,
  LOCALITY_TABLE,
  SEARCH_DOCUMENT_TABLE,
  STREET_TABLE,
  type DocumentKind,
} from '@okolo/map-core/search';
import type { Names } from '@okolo/map-core/names';
import { sql } from 'kysely';
import type { StorageContext } from '../../context';
import type { ChunkRow, ChunkRowSource } from '../offline/chunkRowSource';
import { intersectsBbox } from './bboxCondition';
import { findStreetShapes } from './postgresSource';

// The "C" collation makes the order, and so the chunk's hash, independent of the database's locale.
const sourceRefOrder = sql`source_ref collate "C"`;

async function readDocumentRows(
  { database }: StorageContext,
  bbox: Bbox,
  kinds: DocumentKind[],
): Promise<ChunkRow[]> {
  const documents = await database
    .selectFrom('searchDocuments')
    .select([
      'kind',
      'sourceRef',
      'lat',
      'lng',
      'prominence',
      'countryCode',
      'tags',
      'nameKeys',
    ])
    .select(
      sql<string>`array_to_string(tsvector_to_array(terms), ' ')`.as('terms'),
    )
    .where('kind', 'in', kinds)
    .where(intersectsBbox('location', bbox))
    .orderBy('kind')
    .orderBy(sql`name_keys collate "C"`)
    .orderBy(sourceRefOrder)
    .execute();
  return documents.map(document => ({
    lat: document.lat,
    lng: document.lng,
    values: encodeDocumentRow(document),
  }));
}

async function readStreetRows(
  { database }: StorageContext,
  bbox: Bbox,
): Promise<ChunkRow[]> {
  const shapes = await findStreetShapes(database, bbox);
  const linesByRef = new Map(
    shapes.map(({ sourceRef, lines }) => [sourceRef, lines]),
  );
  const streets = await database
    .selectFrom('streets')
    .select(['sourceRef', 'nameLocal', 'names', 'localityRef', 'lat', 'lng'])
    .where(intersectsBbox('geometry', bbox))
    .orderBy(sourceRefOrder)
    .$narrowType<{ names: Names }>()
    .execute();
  return streets.map(street => ({
    lat: street.lat,
    lng: street.lng,
    values: encodeStreetRow({
      ...street,
      lines: linesByRef.get(street.sourceRef) ?? [],
    }),
  }));
}

async function readAddressRows(
  { database }: StorageContext,
  bbox: Bbox,
): Promise<ChunkRow[]> {
  const addresses = await database
    .selectFrom('addresses')
    .select(['sourceRef', 'street', 'houseNumber', 'lat', 'lng'])
    .where(intersectsBbox('location', bbox))
    .orderBy(sql`street collate "C"`)
    .orderBy(sourceRefOrder)
    .execute();
  return addresses.map(address => ({
    lat: address.lat,
    lng: address.lng,
    values: encodeAddressRow(address),
  }));
}

async function readLocalityRows(
  { database }: StorageContext,
  bbox: Bbox,
): Promise<ChunkRow[]> {
  const localities = await database
    .selectFrom('localities')
    .select([
      'sourceRef',
      'nameLocal',
      'names',
      'lat',
      'lng',
      'west',
      'south',
      'east',
      'north',
    ])
    .where(intersectsBbox('location', bbox))
    .where('isSuperseded', '=', false)
    .orderBy(sourceRefOrder)
    .$narrowType<{ names: Names }>()
    .execute();
  return localities.map(({ west, south, east, north, ...locality }) => ({
    lat: locality.lat,
    lng: locality.lng,
    values: encodeLocalityRow({
      ...locality,
      bbox: [west, south, east, north],
    }),
  }));
}

export const searchRowSources: ChunkRowSource[] = [
  {
    table: SEARCH_DOCUMENT_TABLE,
    layer: 'places',
    readRows: (context, bbox) => readDocumentRows(context, bbox, ['place']),
  },
  {
    table: SEARCH_DOCUMENT_TABLE,
    layer: 'base',
    readRows: (context, bbox) =>
      readDocumentRows(context, bbox, ['street', 'locality']),
  },
  { table: STREET_TABLE, layer: 'base', readRows: readStreetRows },
  { table: ADDRESS_TABLE, layer: 'base', readRows: readAddressRows },
  { table: LOCALITY_TABLE, layer: 'base', readRows: readLocalityRows },
];
