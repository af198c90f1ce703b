// A spatial index cannot return posts by time, and a time index cannot skip distant posts. Each
// post therefore carries the number of its 0.1 degree square, indexed together with its time, and
// the feed merges the squares that the circle touches. That is fast in a city and in a desert alike.
import {
  createBboxAround,
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
  splitAtAntimeridian,
  wrapDegrees,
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
  /** The circle's longitude range in the area's row. The index applies it without reading a post. */
  west: number;
  east: number;
}

/** A circle on the unit sphere, as the terms of the spherical law of cosines. */
interface Circle {
  latSine: number;
  latCosine: number;
  radiusCosine: number;
}

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Half of the circle's greatest width between two latitudes. All values are in degrees. */
function computeHalfWidth(
  { latSine, latCosine, radiusCosine }: Circle,
  south: number,
  north: number,
): number {
  const widestLat = Math.asin(clampValue(latSine / radiusCosine, -1, 1));
  const lat = clampValue(
    widestLat,
    south * RADIANS_PER_DEGREE,
    north * RADIANS_PER_DEGREE,
  );
  const halfWidthCosine =
    (radiusCosine - Math.sin(lat) * latSine) / (Math.cos(lat) * latCosine);
  return Math.acos(clampValue(halfWidthCosine, -1, 1)) / RADIANS_PER_DEGREE;
}

function listAreas(
  circle: Circle,
  centerLng: number,
  south: number,
  north: number,
): Area[] {
  const areas: Area[] = [];
  for (
    let row = Math.floor(south * AREAS_PER_DEGREE);
    row <= north * AREAS_PER_DEGREE;
    row++
  ) {
    const halfWidth = computeHalfWidth(
      circle,
      row / AREAS_PER_DEGREE,
      (row + 1) / AREAS_PER_DEGREE,
    );
    const [rowWest, rowEast] =
      halfWidth < 180
        ? [
            wrapDegrees(centerLng - halfWidth),
            wrapDegrees(centerLng + halfWidth),
          ]
        : [-180, 180];
    for (const [west, , east] of splitAtAntimeridian([
      rowWest,
      south,
      rowEast,
      north,
    ])) {
      for (
        let column = Math.floor(west * AREAS_PER_DEGREE);
        column <= east * AREAS_PER_DEGREE;
        column++
      ) {
        areas.push({ number: row * AREA_ROW_STRIDE + column, west, east });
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
  const circle: Circle = {
    latSine: Math.sin(center.lat * RADIANS_PER_DEGREE),
    latCosine: Math.cos(center.lat * RADIANS_PER_DEGREE),
    radiusCosine: Math.cos(radiusM / EARTH_RADIUS_M),
  };
  const areas = JSON.stringify(listAreas(circle, center.lng, south, north));
  return listMergedPosts(
    database,
    request,
    sql`select * from json_to_recordset(${areas}) as area (number integer, west float8, east float8)`,
    sql`
      posts.area_number = source.number
      and posts.lat between ${south} and ${north} and posts.lng between source.west and source.east
      and sind(posts.lat) * ${circle.latSine} + cosd(posts.lat) * ${circle.latCosine} * cosd(posts.lng - ${center.lng})
        >= ${circle.radiusCosine}
    `,
  );
}
