import {
  computeBearing,
  computeDistanceM,
  wrapDegrees,
  type LatLng,
} from '../../geo';
import { UNITS_PER_DEGREE } from '../polyline';

/** Roads flare towards a roundabout, so their direction is measured beyond this distance from it. */
const FLARE_LENGTH_M = 20;

function getPoint(coordinates: number[], index: number): LatLng {
  return {
    lat: coordinates[2 * index] / UNITS_PER_DEGREE,
    lng: coordinates[2 * index + 1] / UNITS_PER_DEGREE,
  };
}

function clampToLine(coordinates: number[], index: number): number {
  return Math.max(0, Math.min(index, coordinates.length / 2 - 2));
}

/** The bearing from point `index` to the next, in whole degrees. An index beyond an end gives the bearing at that end. */
export function getBearingAt(coordinates: number[], index: number): number {
  const start = clampToLine(coordinates, index);
  return (
    Math.round(
      computeBearing(
        getPoint(coordinates, start),
        getPoint(coordinates, start + 1),
      ),
    ) % 360
  );
}

/** The index of the first point, in the direction of `step`, that lies beyond the flare at point `index`. */
function skipFlare(coordinates: number[], index: number, step: number): number {
  const start = getPoint(coordinates, index);
  let end = index + step;
  while (
    end === clampToLine(coordinates, end) &&
    computeDistanceM(start, getPoint(coordinates, end)) < FLARE_LENGTH_M
  ) {
    end += step;
  }
  return end;
}

/** The turn from the road before a roundabout to the road after it, positive to the right. */
export function getRoundaboutDegrees(
  coordinates: number[],
  entryIndex: number,
  exitIndex: number,
): number {
  const before = getBearingAt(
    coordinates,
    skipFlare(coordinates, entryIndex, -1),
  );
  const after = getBearingAt(
    coordinates,
    skipFlare(coordinates, exitIndex, 1) - 1,
  );
  return wrapDegrees(after - before);
}
