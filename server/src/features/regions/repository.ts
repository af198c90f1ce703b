import { sql, type Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type {
  Localities,
  RegionCountries,
} from '../../database/generated/schema';

type CountryRow = Pick<
  Selectable<Localities>,
  | 'countryCode'
  | 'nameLocal'
  | 'names'
  | 'lat'
  | 'lng'
  | 'west'
  | 'south'
  | 'east'
  | 'north'
>;

export async function sumRegionRevisions(database: Database): Promise<number> {
  const { total } = await database
    .selectFrom('regions')
    .select(sql<number>`coalesce(sum(revision), 0)`.as('total'))
    .executeTakeFirstOrThrow();
  return total;
}

export function listCountryRows(database: Database): Promise<CountryRow[]> {
  return database
    .selectFrom('localities')
    .select([
      'countryCode',
      'nameLocal',
      'names',
      'lat',
      'lng',
      'west',
      'south',
      'east',
      'north',
    ])
    .where('kind', '=', 'country')
    .orderBy('countryCode')
    .execute();
}

export function listRegionCountries(
  database: Database,
): Promise<Selectable<RegionCountries>[]> {
  return database
    .selectFrom('regionCountries')
    .selectAll()
    .orderBy('elementCount', 'desc')
    .orderBy('regionId')
    .execute();
}
