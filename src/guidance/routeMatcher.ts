/**
 * Matches locations to a route with a one-dimensional Kalman filter whose state is the offset.
 *
 * The reported speed predicts the next offset. Each segment in a window around the previous offset
 * then proposes the point that minimises
 *
 *   (distance to the location)² / measurement variance + (distance to the prediction)² / predicted variance
 *
 * and the proposal with the lowest cost wins, after a penalty for a heading that differs from the
 * segment's. The prediction and the heading separate the legs of a hairpin. The window keeps a
 * later part of the route, where it crosses or approaches this one, from being matched.
 */
import {
  computeBearing,
  computeDistanceM,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapDegrees,
  type LatLng,
} from '@okolo/map-core/geo';
import type { LocationFix } from '../platform/core';
import type { ModeProfile } from './modeProfiles';
import {
  clampToRange,
  findSegmentIndex,
  getPointAtOffset,
  type RouteLine,
} from './routeLine';

export interface RouteMatch {
  offsetM: number;
  varianceM2: number;
  speedMps: number;
  /** Of the last location. */
  accuracyM: number;
}

export interface Prediction extends RouteMatch {
  elapsedS: number;
  /** Only offsets between these two can be matched. */
  windowStartM: number;
  windowEndM: number;
}

export interface MatchResult {
  match: RouteMatch;
  /** From the location to the nearest point of the route inside the window. */
  distanceToRouteM: number;
}

export const INITIAL_MATCH: RouteMatch = {
  offsetM: 0,
  varianceM2: 20 ** 2,
  speedMps: 0,
  accuracyM: 10,
};

const WINDOW_MARGIN_M = 80;
/** The route follows the centre line, so even an exact location is several metres from it. */
const MIN_MEASUREMENT_ERROR_M = 8;
const SPEED_ERROR_RATIO = 0.2;
const MIN_SPEED_ERROR_MPS = 0.5;
const MIN_HEADING_SPEED_MPS = 1;
/** The cost of a heading at 90° to a segment, in squared standard deviations. */
const HEADING_PENALTY = 5;
const TOLERATED_HEADING_MISMATCH = 0.5;
const CONTRADICTION_ERROR_M = 25;
const OUTLIER_DEVIATION_COUNT = 3;
const SPEED_SMOOTHING_S = 10;

interface SegmentProjection {
  /** From the start of the segment, and negative before it. */
  alongM: number;
  acrossM: number;
}

function projectOntoSegment(
  location: LatLng,
  start: LatLng,
  bearing: number,
): SegmentProjection {
  const eastM =
    wrapDegrees(location.lng - start.lng) *
    METRES_PER_DEGREE *
    Math.cos(start.lat * RADIANS_PER_DEGREE);
  const northM = (location.lat - start.lat) * METRES_PER_DEGREE;
  const sine = Math.sin(bearing * RADIANS_PER_DEGREE);
  const cosine = Math.cos(bearing * RADIANS_PER_DEGREE);
  return {
    alongM: eastM * sine + northM * cosine,
    acrossM: eastM * cosine - northM * sine,
  };
}

/** 0 along `bearing` or without a heading, 1 across it and 2 against it. */
function computeHeadingMismatch(
  { heading, speedMps }: LocationFix,
  bearing: number,
): number {
  if (heading === null || (speedMps ?? 0) < MIN_HEADING_SPEED_MPS) {
    return 0;
  }
  return 1 - Math.cos((heading - bearing) * RADIANS_PER_DEGREE);
}

export function predictMatch(
  previous: RouteMatch,
  location: LocationFix,
  elapsedS: number,
  profile: ModeProfile,
): Prediction {
  const speedMps = location.speedMps ?? previous.speedMps;
  const speedErrorMps =
    location.speedMps === null
      ? Math.max(speedMps, profile.typicalSpeedMps)
      : MIN_SPEED_ERROR_MPS +
        SPEED_ERROR_RATIO * Math.max(speedMps, previous.speedMps);
  return {
    offsetM: previous.offsetM + ((previous.speedMps + speedMps) / 2) * elapsedS,
    varianceM2: previous.varianceM2 + (speedErrorMps * elapsedS) ** 2,
    speedMps,
    accuracyM: location.accuracyM,
    elapsedS,
    windowStartM: previous.offsetM - WINDOW_MARGIN_M,
    windowEndM:
      previous.offsetM + WINDOW_MARGIN_M + profile.maxSpeedMps * elapsedS,
  };
}

export function matchLocation(
  line: RouteLine,
  predicted: Prediction,
  location: LocationFix,
): MatchResult {
  const { windowStartM, windowEndM } = predicted;
  const measurementErrorM = Math.max(
    location.accuracyM,
    MIN_MEASUREMENT_ERROR_M,
  );
  const measurementVarianceM2 = measurementErrorM ** 2;
  const gain =
    predicted.varianceM2 / (predicted.varianceM2 + measurementVarianceM2);
  const lastIndex = findSegmentIndex(line, windowEndM);

  let best = { offsetM: predicted.offsetM, headingMismatch: 0, cost: Infinity };
  let distanceToRouteM = Infinity;
  for (
    let index = findSegmentIndex(line, windowStartM);
    index <= lastIndex;
    index++
  ) {
    const startM = line.offsetsM[index];
    const clampToSegment = (offsetM: number): number =>
      clampToRange(
        clampToRange(offsetM, windowStartM, windowEndM),
        startM,
        line.offsetsM[index + 1],
      );
    const bearing = computeBearing(line.points[index], line.points[index + 1]);
    const { alongM, acrossM } = projectOntoSegment(
      location,
      line.points[index],
      bearing,
    );
    const measuredM = startM + alongM;
    distanceToRouteM = Math.min(
      distanceToRouteM,
      Math.hypot(measuredM - clampToSegment(measuredM), acrossM),
    );

    const offsetM = clampToSegment(
      predicted.offsetM + gain * (measuredM - predicted.offsetM),
    );
    const headingMismatch = computeHeadingMismatch(location, bearing);
    const cost =
      ((offsetM - measuredM) ** 2 + acrossM ** 2) / measurementVarianceM2 +
      (offsetM - predicted.offsetM) ** 2 / predicted.varianceM2 +
      HEADING_PENALTY * headingMismatch;
    if (cost < best.cost) {
      best = { offsetM, headingMismatch, cost };
    }
  }

  // A residual that noise does not explain, as after a cut corner, lets the next location move the offset further.
  const residualM = computeDistanceM(
    location,
    getPointAtOffset(line, best.offsetM),
  );
  const unexplainedM = Math.max(
    0,
    residualM - OUTLIER_DEVIATION_COUNT * measurementErrorM,
  );
  // A heading that the matched segment contradicts does the same, which frees an offset that is stuck before a hairpin.
  const contradictionM =
    Math.max(0, best.headingMismatch - TOLERATED_HEADING_MISMATCH) *
    CONTRADICTION_ERROR_M;
  const estimatedSpeedMps =
    predicted.speedMps +
    (best.offsetM - predicted.offsetM) /
      Math.max(predicted.elapsedS, SPEED_SMOOTHING_S);
  return {
    match: {
      offsetM: best.offsetM,
      varianceM2:
        gain * measurementVarianceM2 + unexplainedM ** 2 + contradictionM ** 2,
      accuracyM: location.accuracyM,
      speedMps: location.speedMps ?? Math.max(estimatedSpeedMps, 0),
    },
    distanceToRouteM,
  };
}
