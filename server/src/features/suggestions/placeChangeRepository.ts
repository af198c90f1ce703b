import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { Places } from '../../database/generated/schema';
import type { PlaceCorrection } from './schemas';

export interface ChangedPlace {
  id: string;
  lat: number;
  lng: number;
}

const COLUMN_BY_FIELD: Record<string, string> = { nameLocal: 'name_local' };

/** An import leaves the columns in `overridden_columns` unchanged. */
function addOverriddenColumns(columns: string[]): RawBuilder<string[]> {
  return sql`array(select distinct unnest(overridden_columns || ${columns}::text[]))`;
}

export async function allocatePlaceNumber(database: Database): Promise<number> {
  const { rows } = await sql<{
    number: number;
  }>`select nextval('manual_place_numbers') as number`.execute(database);
  return rows[0].number;
}

export function insertPlace(
  database: Database,
  place: Insertable<Places>,
): Promise<ChangedPlace> {
  return database
    .insertInto('places')
    .values(place)
    .returning(['id', 'lat', 'lng'])
    .executeTakeFirstOrThrow();
}

export function overridePlaceDetails(
  database: Database,
  placeId: string,
  details: PlaceCorrection,
): Promise<ChangedPlace> {
  const columns = Object.keys(details).map(
    field => COLUMN_BY_FIELD[field] ?? field,
  );
  return database
    .updateTable('places')
    .set({ ...details, overriddenColumns: addOverriddenColumns(columns) })
    .where('id', '=', placeId)
    .returning(['id', 'lat', 'lng'])
    .executeTakeFirstOrThrow();
}

export function overridePlaceName(
  database: Database,
  placeId: string,
  language: string,
  name: string,
): Promise<ChangedPlace> {
  return database
    .updateTable('places')
    .set({
      names: sql`names || jsonb_build_object(${language}::text, ${name}::text)`,
      overriddenColumns: addOverriddenColumns([`names.${language}`]),
    })
    .where('id', '=', placeId)
    .returning(['id', 'lat', 'lng'])
    .executeTakeFirstOrThrow();
}
