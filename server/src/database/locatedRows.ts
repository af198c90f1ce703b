// Queries for any table of items on the map. The table needs `id`, `created_at` and
// `location geometry(point, 4326)`, with GiST indexes on `location` and `(location::geography)`
// and a B-tree index on `created_at`. Each function returns a subquery to join on `id`, so that
// expensive columns are computed for one page only.
import type { Bbox, LatLng } from '@okolo/map-core/geo';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { intersectsBbox } from '../features/search/bboxCondition';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
} from '../http/pagination';
import type { DB } from './generated/schema';

const MAXIMUM_PIN_COUNT = 100;

const distanceCursorSchema = z.tuple([z.number().min(0).max(1e8), z.uuid()]);

export type NearestQuery = LatLng & PageQuery;

/** Selects the rows for `createNearestPage`. The outer query must order by `distanceM` and `id`. */
export function selectNearestRows(
  table: keyof DB,
  condition: Expression<SqlBool>,
  { lat, lng, cursor, limit }: NearestQuery,
): RawBuilder<{ id: string; distanceM: number }> {
  const distanceM = sql`(location::geography <-> st_point(${lng}, ${lat}, 4326)::geography)`;
  const sortKey = decodeCursor(distanceCursorSchema, cursor);
  const isAfterCursor = sortKey
    ? sql`(${distanceM}, id) > (${sortKey[0]}, ${sortKey[1]})`
    : sql`true`;
  // A second sort key would disable the index scan, so ties are fetched and ordered afterwards.
  return sql`(
    select * from (
      select id, ${distanceM} as distance_m from ${sql.table(table)}
      where ${condition} and ${isAfterCursor}
      order by 2 fetch first ${sql.lit(limit + 1)} rows with ties
    ) candidates
    order by distance_m, id limit ${limit + 1}
  )`;
}

export function createNearestPage<
  Row extends { id: string; distanceM: number },
>(rows: Row[], { limit }: PageQuery): Page<Row> {
  return createPage(rows, limit, row => [row.distanceM, row.id]);
}

/** The newest rows inside `bbox`, as many as a map layer shows. */
export function selectViewportRows(
  table: keyof DB,
  condition: Expression<SqlBool>,
  bbox: Bbox,
): RawBuilder<{ id: string }> {
  return sql`(
    select id from ${sql.table(table)}
    where ${condition} and ${intersectsBbox(`${table}.location`, bbox)}
    order by created_at desc limit ${MAXIMUM_PIN_COUNT}
  )`;
}
