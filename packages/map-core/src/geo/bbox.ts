import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapDegrees,
  type LatLng,
} from './distance';

/** `west` is greater than `east` when the box crosses the antimeridian. */
export type Bbox = [west: number, south: number, east: number, north: number];

/** Returns one box, or two for a box that crosses the antimeridian. */
export function splitAtAntimeridian([west, south, east, north]: Bbox): Bbox[] {
  if (west <= east) {
    return [[west, south, east, north]];
  }
  return [
    [west, south, 180, north],
    [-180, south, east, north],
  ];
}

export function containsPoint(
  [west, south, east, north]: Bbox,
  { lat, lng }: LatLng,
): boolean {
  const isLngInside =
    west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isLngInside && lat >= south && lat <= north;
}

export function getBboxCenter([west, south, east, north]: Bbox): LatLng {
  const width = west <= east ? east - west : east - west + 360;
  return { lat: (south + north) / 2, lng: wrapDegrees(west + width / 2) };
}

/** The bounds of `points`, which must not be empty or span the antimeridian. */
export function computeBbox(points: LatLng[]): Bbox {
  const bbox: Bbox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of points) {
    bbox[0] = Math.min(bbox[0], lng);
    bbox[1] = Math.min(bbox[1], lat);
    bbox[2] = Math.max(bbox[2], lng);
    bbox[3] = Math.max(bbox[3], lat);
  }
  return bbox;
}

/** The smallest box that holds every point within `radiusM` of `center`. */
export function createBboxAround(center: LatLng, radiusM: number): Bbox {
  const latRadius = radiusM / METRES_PER_DEGREE;
  const south = center.lat - latRadius;
  const north = center.lat + latRadius;
  if (south <= -90 || north >= 90) {
    return [-180, Math.max(south, -90), 180, Math.min(north, 90)];
  }
  const lngRadius =
    Math.asin(
      Math.sin(latRadius * RADIANS_PER_DEGREE) /
        Math.cos(center.lat * RADIANS_PER_DEGREE),
    ) / RADIANS_PER_DEGREE;
  return [
    wrapDegrees(center.lng - lngRadius),
    south,
    wrapDegrees(center.lng + lngRadius),
    north,
  ];
}
