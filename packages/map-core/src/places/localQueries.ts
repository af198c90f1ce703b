import type { Category } from '../categories';
import type { SqliteDatabase, SqlValue } from '../chunks';
import { createPlaceholders } from '../chunks/sqlite';
import {
  computeDistanceM,
  createBboxAround,
  splitAtAntimeridian,
  type Bbox,
  type LatLng,
} from '../geo';
import { getPlaceSourceRef } from '../osm';
import {
  decodePlaceDetail,
  decodePlaceSummary,
  IMPORTANCE_SCALE,
  MICRODEGREES_PER_DEGREE,
  type LocalPlaceRow,
} from './localTable';
import { createPinPlan, MAXIMUM_PIN_COUNT, type PinQuery } from './pinPlan';
import { listFilterCategories, type PlaceFilter } from './placeFilter';
import type { NearbyPlace, PlaceDetail, PlaceSummary } from './types';

export interface NearbyQuery {
  center: LatLng;
  radiusM: number;
  filter?: PlaceFilter;
}

interface SqlCondition {
  sql: string;
  params: SqlValue[];
}

const INITIAL_SEARCH_RADIUS_M = 250;
const SEARCH_RADIUS_GROWTH_FACTOR = 2;

function createAreaCondition(
  bboxes: Bbox[],
  categories: Category[] | null,
): SqlCondition {
  const boxes = bboxes.map(
    () => 'lng_e6 >= ? AND lat_e6 >= ? AND lng_e6 <= ? AND lat_e6 <= ?',
  );
  return {
    sql: `(${boxes.join(' OR ')})${categories ? ` AND category IN (${createPlaceholders(categories.length)})` : ''}`,
    params: [
      ...bboxes
        .flat()
        .map(degrees => Math.round(degrees * MICRODEGREES_PER_DEGREE)),
      ...(categories ?? []),
    ],
  };
}

export async function findLocalPlace(
  database: SqliteDatabase,
  placeId: string,
): Promise<PlaceDetail | null> {
  const [row] = await database.execute<LocalPlaceRow>(
    'SELECT * FROM places WHERE source_ref = ?',
    [getPlaceSourceRef(placeId)],
  );
  return row ? decodePlaceDetail(row) : null;
}

export async function findLocalPins(
  database: SqliteDatabase,
  query: PinQuery,
): Promise<PlaceSummary[]> {
  const plan = createPinPlan(query);
  const area = createAreaCondition(plan.bboxes, plan.categories);
  const rows = await database.execute<LocalPlaceRow>(
    `SELECT places.* FROM (
       SELECT rowid AS place_rowid, row_number() OVER (
         PARTITION BY CAST((lng_e6 / 1e6 + 180) / ? AS INTEGER), CAST((lat_e6 / 1e6 + 90) / ? AS INTEGER)
         ORDER BY importance_e3 DESC, source_ref
       ) AS cell_rank
       FROM places WHERE ${area.sql} AND importance_e3 >= ?
     ) JOIN places ON places.rowid = place_rowid
     WHERE cell_rank <= ? ORDER BY cell_rank, importance_e3 DESC, source_ref LIMIT ?`,
    [
      plan.cellWidth,
      plan.cellHeight,
      ...area.params,
      Math.round(plan.minimumImportance * IMPORTANCE_SCALE),
      plan.pinsPerCell,
      MAXIMUM_PIN_COUNT,
    ],
  );
  return rows.map(decodePlaceSummary);
}

/** Returns the places within `radiusM`, nearest first, without reading their table rows. */
async function listDistances(
  database: SqliteDatabase,
  { center, radiusM, filter }: NearbyQuery,
): Promise<{ rowid: number; distanceM: number }[]> {
  const area = createAreaCondition(
    splitAtAntimeridian(createBboxAround(center, radiusM)),
    filter ? listFilterCategories(filter) : null,
  );
  const points = await database.execute<LatLng & { rowid: number }>(
    `SELECT rowid, lat_e6 / 1e6 AS lat, lng_e6 / 1e6 AS lng FROM places WHERE ${area.sql}`,
    area.params,
  );
  return points
    .map(point => ({
      rowid: point.rowid,
      distanceM: computeDistanceM(center, point),
    }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort(
      (left, right) =>
        left.distanceM - right.distanceM || left.rowid - right.rowid,
    );
}

/** Widens the search until it holds the requested page, so that a dense city costs no more than a village. */
export async function findLocalNearbyPlaces(
  database: SqliteDatabase,
  query: NearbyQuery,
  { offset, limit }: { offset: number; limit: number },
): Promise<NearbyPlace[]> {
  let radiusM = Math.min(INITIAL_SEARCH_RADIUS_M, query.radiusM);
  let distances = await listDistances(database, { ...query, radiusM });
  while (distances.length < offset + limit && radiusM < query.radiusM) {
    radiusM = Math.min(radiusM * SEARCH_RADIUS_GROWTH_FACTOR, query.radiusM);
    distances = await listDistances(database, { ...query, radiusM });
  }
  const page = distances.slice(offset, offset + limit);
  const rows = await database.execute<LocalPlaceRow & { rowid: number }>(
    `SELECT rowid, * FROM places WHERE rowid IN (${createPlaceholders(page.length)})`,
    page.map(({ rowid }) => rowid),
  );
  return page.flatMap(({ rowid, distanceM }) => {
    const row = rows.find(candidate => candidate.rowid === rowid);
    return row
      ? [{ ...decodePlaceSummary(row), distanceM: Math.round(distanceM) }]
      : [];
  });
}
