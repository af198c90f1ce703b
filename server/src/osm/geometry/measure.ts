import {
  computeDistanceM,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type LatLng,
} from '@okolo/map-core/geo';

export type Position = [lng: number, lat: number];
export type Line = Position[];
/** Closed rings: the outer one, then its holes. */
export type Polygon = Line[];

export function toLatLng([lng, lat]: Position): LatLng {
  return { lat, lng };
}

export function computeLineLengthM(line: Line): number {
  let lengthM = 0;
  for (let index = 1; index < line.length; index++) {
    lengthM += computeDistanceM(
      toLatLng(line[index - 1]),
      toLatLng(line[index]),
    );
  }
  return lengthM;
}

export function computeRingAreaM2(ring: Line): number {
  const [originLng, originLat] = ring[0];
  let doubledArea = 0;
  for (let index = 2; index < ring.length; index++) {
    doubledArea +=
      (ring[index - 1][0] - originLng) * (ring[index][1] - originLat) -
      (ring[index][0] - originLng) * (ring[index - 1][1] - originLat);
  }
  return (
    (Math.abs(doubledArea) / 2) *
    METRES_PER_DEGREE ** 2 *
    Math.cos(originLat * RADIANS_PER_DEGREE)
  );
}

export function computePolygonAreaM2([outerRing, ...holes]: Polygon): number {
  return holes.reduce(
    (areaM2, hole) => areaM2 - computeRingAreaM2(hole),
    computeRingAreaM2(outerRing),
  );
}

export function isInsideRing([lng, lat]: Position, ring: Line): boolean {
  let isInside = false;
  for (let index = 1; index < ring.length; index++) {
    const from = ring[index - 1];
    const to = ring[index];
    if (
      from[1] > lat !== to[1] > lat &&
      lng < from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0])
    ) {
      isInside = !isInside;
    }
  }
  return isInside;
}
