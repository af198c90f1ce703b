import { sql, type Insertable, type Kysely, type RawBuilder } from 'kysely';
import type { StorageContext } from '../context';
import type { DB } from '../database/generated/schema';

/** Tables keyed by `source_ref`, whose rows list in `region_ids` the regions that contain them. */
type SharedTable =
  | 'places'
  | 'addresses'
  | 'localities'
  | 'streetSegments'
  | 'coastlines'
  | 'webcamCandidates';

export type SharedRow<Table extends SharedTable> = Omit<
  Insertable<DB[Table]>,
  'regionIds'
> & { sourceRef: string };

const BATCH_ROW_COUNT = 10_000;

/**
 * An upsert that assigns a key column locks every conflicting row FOR UPDATE, which blocks each
 * insert that refers to the row, such as a post or a saved place, until the import commits.
 */
const KEY_COLUMNS = ['id', 'source_ref'];

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/** All rows must have the keys of the first. Sending JSON costs one parameter, whatever the row count. */
async function insertBatches(
  database: Kysely<DB>,
  table: keyof DB,
  rows: object[],
  conflictClause: RawBuilder<unknown>,
): Promise<void> {
  const keys = Object.keys(rows[0] ?? {});
  const columns = keys.map(toSnakeCase);
  const columnList = sql.join(columns.map(column => sql.id(column)));
  const tableName = sql.id(toSnakeCase(table));
  for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
    const records = rows.slice(offset, offset + BATCH_ROW_COUNT).map(row => {
      const record: Record<string, unknown> = {};
      keys.forEach(
        (key, index) =>
          (record[columns[index]] = row[key as keyof object] ?? undefined),
      );
      return record;
    });
    await sql`
      insert into ${tableName} as existing (${columnList})
      select ${columnList} from json_populate_recordset(null::${tableName}, ${JSON.stringify(records)}::json)
      ${conflictClause}
    `.execute(database);
  }
}

export function insertRows<Table extends keyof DB>(
  database: Kysely<DB>,
  table: Table,
  rows: Insertable<DB[Table]>[],
): Promise<void> {
  return insertBatches(database, table, rows, sql``);
}

/** An entry such as `names.de` in `overridden_columns` protects one translation. */
const MERGED_PLACE_NAMES = sql`excluded.names || coalesce((
  select jsonb_object_agg(key, value) from jsonb_each(existing.names)
  where existing.overridden_columns <> '{}' and 'names.' || key = any(existing.overridden_columns)
), '{}')`;

function selectNewPlaceValue(column: string): RawBuilder<unknown> {
  const importedValue =
    column === 'names' ? MERGED_PLACE_NAMES : sql.id('excluded', column);
  return sql`case when ${sql.lit(column)} = any(existing.overridden_columns) then ${sql.id('existing', column)} else ${importedValue} end`;
}

/** Updates a row only when a value differs, so that a repeated import leaves no dead tuples. */
function createUpsertClause(
  table: SharedTable,
  keys: string[],
): RawBuilder<unknown> {
  const columns = keys
    .map(toSnakeCase)
    .filter(column => !KEY_COLUMNS.includes(column));
  const newValues = columns.map(column =>
    table === 'places'
      ? selectNewPlaceValue(column)
      : sql.id('excluded', column),
  );
  return sql`
    on conflict (source_ref) do update
    set (${sql.join(columns.map(column => sql.id(column)))}) = row(${sql.join(newValues)}),
      region_ids = array_remove(existing.region_ids, excluded.region_ids[1]) || excluded.region_ids
    where not existing.region_ids @> excluded.region_ids
      or row(${sql.join(columns.map(column => sql.id('existing', column)))}) is distinct from row(${sql.join(newValues)})
  `;
}

/**
 * Makes `rows` the region's rows in `table`. A row that no region contains any more is deleted,
 * except that a place is retired, because claims and saved places refer to it.
 */
export async function replaceRegionRows<Table extends SharedTable>(
  { database, clock }: StorageContext,
  table: Table,
  regionId: number,
  rows: SharedRow<Table>[],
): Promise<void> {
  const tableName = sql.id(toSnakeCase(table));
  const sourceRefs = new Set(rows.map(row => row.sourceRef));
  const previous = await sql<{ sourceRef: string }>`
    select source_ref from ${tableName} where ${regionId} = any(region_ids)
  `.execute(database);
  const removedRefs = previous.rows
    .map(row => row.sourceRef)
    .filter(sourceRef => !sourceRefs.has(sourceRef));

  const isRemoved = sql`source_ref in (select unnest(${removedRefs}::text[]))`;
  await sql`update ${tableName} set region_ids = array_remove(region_ids, ${regionId}) where ${isRemoved}`.execute(
    database,
  );
  const removal =
    table === 'places'
      ? sql`update places set retired_at = coalesce(retired_at, ${clock.now()})`
      : sql`delete from ${tableName}`;
  await sql`${removal} where ${isRemoved} and region_ids = '{}'`.execute(
    database,
  );

  if (rows.length > 0) {
    const conflictClause = createUpsertClause(table, Object.keys(rows[0]));
    const regionIds = [regionId];
    await insertBatches(
      database,
      table,
      rows.map(row => ({ ...row, regionIds })),
      conflictClause,
    );
  }
}

/** Later stages query the new rows within the transaction, before autovacuum can see them. */
export async function updateStatistics(
  { database }: StorageContext,
  table: keyof DB,
): Promise<void> {
  await sql`analyze ${sql.id(toSnakeCase(table))}`.execute(database);
}
