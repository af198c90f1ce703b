// A spatial index cannot return posts by time, and a time index cannot skip distant posts. Each
// post therefore carries the number of its 0.1 degree square, indexed together with its time, and
// the feed merges the squares that the circle touches. That is fast in a city and in a desert alike.
import {
  createBboxAround,
  splitAtAntimeridian,
  type LatLng,
} from '@okolo/map-core/geo';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { listMergedPosts } from './feedRepository';
import type { PostPageRequest } from './postSql';
import type { Post } from './schemas';

// These two define posts.area_number.
const AREAS_PER_DEGREE = 10;
const AREA_ROW_STRIDE = 10_000;

interface Area {
  number: number;
  /** The circle's longitude range on this area's side of the antimeridian. */
  west: number;
  east: number;
}

function listAreas(center: LatLng, radiusM: number): Area[] {
  const areas: Area[] = [];
  for (const bbox of splitAtAntimeridian(createBboxAround(center, radiusM))) {
    const [firstColumn, firstRow, lastColumn, lastRow] = bbox.map(degrees =>
      Math.floor(degrees * AREAS_PER_DEGREE),
    );
    for (let row = firstRow; row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        areas.push({
          number: row * AREA_ROW_STRIDE + column,
          west: bbox[0],
          east: bbox[2],
        });
      }
    }
  }
  return areas;
}

export function listNearbyPosts(
  database: Database,
  request: PostPageRequest,
  center: LatLng,
  radiusM: number,
): Promise<Post[]> {
  const [, south, , north] = createBboxAround(center, radiusM);
  const areas = JSON.stringify(listAreas(center, radiusM));
  return listMergedPosts(
    database,
    request,
    sql`select * from json_to_recordset(${areas}) as area (number integer, west float8, east float8)`,
    sql`
      posts.area_number = source.number
      and posts.lat between ${south} and ${north} and posts.lng between source.west and source.east
      and st_distancesphere(st_point(posts.lng, posts.lat), st_point(${center.lng}, ${center.lat})) <= ${radiusM}
    `,
  );
}
