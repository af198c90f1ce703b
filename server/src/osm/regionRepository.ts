import type { Bbox } from '@okolo/map-core/geo';
import { sql, type RawBuilder } from 'kysely';
import type { StorageContext } from '../context';
import type { Coverage } from './coverage';

export function createEnvelope([
  west,
  south,
  east,
  north,
]: Bbox): RawBuilder<string> {
  return sql`st_makeenvelope(${west}, ${south}, ${east}, ${north}, 4326)`;
}

function createCoverageGeometry(coverage: Coverage): RawBuilder<string> {
  return sql`(
    select st_multi(st_simplify(st_union(st_makeenvelope(cell[1], cell[2], cell[3], cell[4], 4326)), 0))
    from (
      select translate(value::text, '[]', '{}')::float8[] as cell
      from json_array_elements(${JSON.stringify(coverage.listCellBboxes())}::json)
    ) as cells
  )`;
}

/** A new region has an empty coverage until `saveRegionCoverage`. */
export async function findOrCreateRegion(
  { database, clock }: StorageContext,
  name: string,
): Promise<number> {
  const { id } = await database
    .insertInto('regions')
    .values({
      name,
      west: 0,
      south: 0,
      east: 0,
      north: 0,
      coverage: 'SRID=4326;MULTIPOLYGON EMPTY',
      importedAt: clock.now(),
    })
    .onConflict(conflict =>
      conflict.column('name').doUpdateSet({
        revision: sql`regions.revision + 1`,
        importedAt: clock.now(),
      }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Whether the region has data, and none of it is within the bounds of `coverage`. */
export async function isCoverageDisjoint(
  { database }: StorageContext,
  regionId: number,
  coverage: Coverage,
): Promise<boolean> {
  const { isDisjoint } = await database
    .selectFrom('regions')
    .select(
      sql<boolean>`not st_isempty(coverage) and not coverage && ${createEnvelope(coverage.computeBbox())}`.as(
        'isDisjoint',
      ),
    )
    .where('id', '=', regionId)
    .executeTakeFirstOrThrow();
  return isDisjoint;
}

/** Returns the bounds of the previous and the new coverage together. */
export async function saveRegionCoverage(
  { database }: StorageContext,
  regionId: number,
  coverage: Coverage,
): Promise<Bbox> {
  const [west, south, east, north] = coverage.computeBbox();
  const previous = await database
    .selectFrom('regions')
    .select(['west', 'south', 'east', 'north'])
    .where('id', '=', regionId)
    .where(sql<boolean>`not st_isempty(coverage)`)
    .executeTakeFirst();
  await database
    .updateTable('regions')
    .set({
      west,
      south,
      east,
      north,
      coverage: createCoverageGeometry(coverage),
    })
    .where('id', '=', regionId)
    .execute();

  await database
    .deleteFrom('regionCountries')
    .where('regionId', '=', regionId)
    .execute();
  for (const {
    countryCode,
    elementCount,
    center,
    bbox,
  } of coverage.listCountries()) {
    await database
      .insertInto('regionCountries')
      .values({
        regionId,
        countryCode,
        elementCount,
        ...center,
        west: bbox[0],
        south: bbox[1],
        east: bbox[2],
        north: bbox[3],
      })
      .execute();
  }
  return [
    Math.min(west, previous?.west ?? west),
    Math.min(south, previous?.south ?? south),
    Math.max(east, previous?.east ?? east),
    Math.max(north, previous?.north ?? north),
  ];
}
