import { createPlaceholders, type SqliteDatabase } from '../../chunks';
import type { Bbox, LatLng } from '../../geo';
import {
  decodePlaceDetail,
  MICRODEGREES_PER_DEGREE,
  type LocalPlaceRow,
} from '../../places';
import type { DocumentKind, LocalityKind, SearchEntity } from '../types';
import { decodeNames } from './tables';

interface NamedRow extends LatLng {
  sourceRef: string;
  nameLocal: string;
  names: string | null;
  countryCode: string | null;
}

/** Selects `lat` and `lng`, in degrees, of the table with the alias `item`. */
export const POINT_COLUMNS = `item.lat / ${MICRODEGREES_PER_DEGREE}.0 AS lat, item.lng / ${MICRODEGREES_PER_DEGREE}.0 AS lng`;
const NAMED_COLUMNS = `entity.source_ref AS sourceRef, entity.name_local AS nameLocal, entity.names,
  item.country_code AS countryCode, ${POINT_COLUMNS}`;

async function loadPlaces(
  database: SqliteDatabase,
  sourceRefs: string[],
): Promise<SearchEntity[]> {
  const rows = await database.execute<LocalPlaceRow>(
    `SELECT * FROM places WHERE source_ref IN (${createPlaceholders(sourceRefs.length)})`,
    sourceRefs,
  );
  return rows
    .map(decodePlaceDetail)
    .map(({ address, ...place }) => ({ ...place, ...address, kind: 'place' }));
}

async function loadStreets(
  database: SqliteDatabase,
  sourceRefs: string[],
): Promise<SearchEntity[]> {
  const rows = await database.execute<
    NamedRow & { localityName: string | null; localityNames: string | null }
  >(
    `SELECT ${NAMED_COLUMNS}, localities.name_local AS localityName, localities.names AS localityNames
     FROM streets AS entity
     JOIN search_documents AS item ON item.source_ref = entity.source_ref AND item.kind = 'street'
     LEFT JOIN localities ON localities.source_ref = entity.locality_ref
     WHERE entity.source_ref IN (${createPlaceholders(sourceRefs.length)})`,
    sourceRefs,
  );
  return rows.map(({ names, localityName, localityNames, ...street }) => ({
    ...street,
    kind: 'street',
    names: decodeNames(names),
    locality: { nameLocal: localityName, names: decodeNames(localityNames) },
  }));
}

async function loadLocalities(
  database: SqliteDatabase,
  sourceRefs: string[],
): Promise<SearchEntity[]> {
  const rows = await database.execute<
    NamedRow & { localityKind: LocalityKind } & Record<
        'west' | 'south' | 'east' | 'north',
        number
      >
  >(
    `SELECT ${NAMED_COLUMNS}, item.tags AS localityKind, west, south, east, north
     FROM localities AS entity
     JOIN search_documents AS item ON item.source_ref = entity.source_ref AND item.kind = 'locality'
     WHERE entity.source_ref IN (${createPlaceholders(sourceRefs.length)})`,
    sourceRefs,
  );
  return rows.map(({ names, west, south, east, north, ...locality }) => ({
    ...locality,
    kind: 'locality',
    names: decodeNames(names),
    bbox: [west, south, east, north].map(
      value => value / MICRODEGREES_PER_DEGREE,
    ) as Bbox,
  }));
}

export function loadEntities(
  database: SqliteDatabase,
  kind: DocumentKind,
  sourceRefs: string[],
): Promise<SearchEntity[]> {
  return { place: loadPlaces, street: loadStreets, locality: loadLocalities }[
    kind
  ](database, sourceRefs);
}
