import {
  computeBearing,
  computeDistanceM,
  wrapDegrees,
  type LatLng,
} from '@okolo/map-core/geo';

/** A polyline on which a position is an offset: the distance in metres from its first point. */
export interface RouteLine {
  points: LatLng[];
  /** The offset of each point. */
  offsetsM: number[];
  lengthM: number;
}

const BEARING_SPAN_M = 10;

/** `points` must not be empty. A single point becomes one segment of length 0. */
export function createRouteLine(points: LatLng[]): RouteLine {
  const linePoints = points.length > 1 ? points : [points[0], points[0]];
  const offsetsM = [0];
  for (let index = 1; index < linePoints.length; index++) {
    offsetsM.push(
      offsetsM[index - 1] +
        computeDistanceM(linePoints[index - 1], linePoints[index]),
    );
  }
  return {
    points: linePoints,
    offsetsM,
    lengthM: offsetsM[offsetsM.length - 1],
  };
}

export function clampToRange(
  value: number,
  minimum: number,
  maximum: number,
): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Segment `index` joins points `index` and `index + 1`. An offset beyond an end gives that end's segment. */
export function findSegmentIndex(
  { offsetsM }: RouteLine,
  offsetM: number,
): number {
  let low = 0;
  let high = offsetsM.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (offsetsM[middle] <= offsetM) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

export function getPointAtOffset(line: RouteLine, offsetM: number): LatLng {
  const index = findSegmentIndex(line, offsetM);
  const start = line.points[index];
  const end = line.points[index + 1];
  const segmentLengthM = line.offsetsM[index + 1] - line.offsetsM[index];
  const fraction =
    segmentLengthM > 0
      ? clampToRange((offsetM - line.offsetsM[index]) / segmentLengthM, 0, 1)
      : 0;
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + wrapDegrees(end.lng - start.lng) * fraction,
  };
}

/** The bearing of a short chord around `offsetM`, which turns gradually at a corner. */
export function getBearingAtOffset(line: RouteLine, offsetM: number): number {
  return computeBearing(
    getPointAtOffset(line, offsetM - BEARING_SPAN_M / 2),
    getPointAtOffset(line, offsetM + BEARING_SPAN_M / 2),
  );
}

export function getPointsAfterOffset(
  line: RouteLine,
  offsetM: number,
): LatLng[] {
  return [
    getPointAtOffset(line, offsetM),
    ...line.points.slice(findSegmentIndex(line, offsetM) + 1),
  ];
}
