import {
  computeBearing,
  computeDistanceM,
  METRES_PER_DEGREE,
  projectToMercator,
  RADIANS_PER_DEGREE,
  unprojectFromMercator,
  type LatLng,
} from '@okolo/map-core/geo';
import {
  BEARING_STEP_COUNT,
  CELLS_PER_AXIS,
  getCellId,
  UNITS_PER_DEGREE,
} from '@okolo/map-core/routing';

/** Below the precision of the stored coordinates. */
const SIMPLIFICATION_TOLERANCE_M = 0.8;
/** A bearing is measured over this distance, which ignores a kink at the junction itself. */
const BEARING_DISTANCE_M = 15;

export interface EdgePiece {
  cellId: number;
  points: LatLng[];
}

export function computeLengthM(points: LatLng[]): number {
  let lengthM = 0;
  for (let index = 1; index < points.length; index++) {
    lengthM += computeDistanceM(points[index - 1], points[index]);
  }
  return lengthM;
}

/** The bearing with which an edge leaves its start (`direction` 0) or its end (1). */
export function computeExitBearing(
  points: LatLng[],
  direction: number,
): number {
  const line = direction === 0 ? points : points.toReversed();
  let target = line[1];
  let remainingM = BEARING_DISTANCE_M;
  for (let index = 1; index < line.length && remainingM > 0; index++) {
    const [from, to] = [line[index - 1], line[index]];
    const lengthM = computeDistanceM(from, to);
    const share = Math.min(1, remainingM / lengthM);
    target = {
      lat: from.lat + share * (to.lat - from.lat),
      lng: from.lng + share * (to.lng - from.lng),
    };
    remainingM -= lengthM;
  }
  return (
    Math.round((computeBearing(line[0], target) / 360) * BEARING_STEP_COUNT) %
    BEARING_STEP_COUNT
  );
}

/** The Douglas-Peucker algorithm. */
export function simplifyLine(points: LatLng[]): LatLng[] {
  const lngScale = Math.cos(points[0].lat * RADIANS_PER_DEGREE);
  const retainedPoints = [points[0]];
  const pendingEnds = [points.length - 1];
  let start = 0;
  while (pendingEnds.length > 0) {
    const end = pendingEnds[pendingEnds.length - 1];
    const north = points[end].lat - points[start].lat;
    const east = (points[end].lng - points[start].lng) * lngScale;
    let furthestIndex = end;
    let furthestSquare = (SIMPLIFICATION_TOLERANCE_M / METRES_PER_DEGREE) ** 2;
    for (let index = start + 1; index < end; index++) {
      const pointNorth = points[index].lat - points[start].lat;
      const pointEast = (points[index].lng - points[start].lng) * lngScale;
      const share = Math.max(
        0,
        Math.min(
          1,
          (pointNorth * north + pointEast * east) /
            (north ** 2 + east ** 2 || 1),
        ),
      );
      const square =
        (pointNorth - share * north) ** 2 + (pointEast - share * east) ** 2;
      if (square > furthestSquare) {
        furthestIndex = index;
        furthestSquare = square;
      }
    }
    if (furthestIndex === end) {
      retainedPoints.push(points[end]);
      start = pendingEnds.pop()!;
    } else {
      pendingEnds.push(furthestIndex);
    }
  }
  return retainedPoints;
}

export function roundPoint({ lat, lng }: LatLng): LatLng {
  return {
    lat: Math.round(lat * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
    lng: Math.round(lng * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
  };
}

/** Coordinates in which each cell is a unit square. */
function projectToGrid(point: LatLng): { x: number; y: number } {
  const { x, y } = projectToMercator(point);
  const clamp = (value: number): number =>
    Math.max(0, Math.min(CELLS_PER_AXIS - 1e-6, value * CELLS_PER_AXIS));
  return { x: clamp(x), y: clamp(y) };
}

/** The share of the way from `from` to `to` at which a line leaves cell `index` of one axis. */
function getExitShare(from: number, to: number, index: number): number {
  return Math.floor(to) === index
    ? Infinity
    : (index + Number(to > from) - from) / (to - from);
}

/** Cuts a line at the cell borders. Consecutive pieces share a point and lie in cells that share a side. */
export function cutAtCellBorders(points: LatLng[]): EdgePiece[] {
  let from = projectToGrid(points[0]);
  const cell = { x: Math.floor(from.x), y: Math.floor(from.y) };
  const pieces = [{ cellId: getCellId(cell), points: [points[0]] }];
  for (let index = 1; index < points.length; index++) {
    const to = projectToGrid(points[index]);
    while (Math.floor(to.x) !== cell.x || Math.floor(to.y) !== cell.y) {
      const xShare = getExitShare(from.x, to.x, cell.x);
      const yShare = getExitShare(from.y, to.y, cell.y);
      const share = Math.min(xShare, yShare);
      const axis = xShare <= yShare ? 'x' : 'y';
      cell[axis] += Math.sign(to[axis] - from[axis]);
      const crossing = roundPoint(
        unprojectFromMercator(
          (from.x + share * (to.x - from.x)) / CELLS_PER_AXIS,
          (from.y + share * (to.y - from.y)) / CELLS_PER_AXIS,
        ),
      );
      pieces[pieces.length - 1].points.push(crossing);
      pieces.push({ cellId: getCellId(cell), points: [crossing] });
    }
    pieces[pieces.length - 1].points.push(points[index]);
    from = to;
  }
  return pieces;
}
