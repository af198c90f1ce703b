/**
 * Guidance along one route, as pure functions from a state and a location to the next state and at
 * most one prompt. Time comes only from the locations' timestamps.
 */
import type { LocationFix } from '../platform/core';
import { findTunnelExitM, type GuidanceRoute } from './guidanceRoute';
import {
  createDeparturePrompt,
  EMPTY_PROMPT_HISTORY,
  recordPrompt,
  selectPrompt,
  type Prompt,
  type PromptHistory,
} from './prompts';
import {
  INITIAL_MATCH,
  matchLocation,
  predictMatch,
  type RouteMatch,
} from './routeMatcher';

export interface GuidanceState {
  status: 'onRoute' | 'offRoute' | 'arrived';
  match: RouteMatch;
  /** The furthest matched offset. */
  furthestOffsetM: number;
  /** Equals `furthestOffsetM`, except in a tunnel, where it is extrapolated. */
  offsetM: number;
  /** The upcoming maneuver. */
  stepIndex: number;
  locationTimestampMs: number | null;
  /** The time after `locationTimestampMs` that extrapolation has covered. */
  extrapolatedS: number;
  /** How long the locations have been away from the route without interruption. */
  deviationS: number;
  /** False while the user is on the way from the origin to the road. */
  hasJoinedRoute: boolean;
  promptHistory: PromptHistory;
}

export interface GuidanceUpdate {
  state: GuidanceState;
  prompt: Prompt | null;
}

const BASE_DEVIATION_DISTANCE_M = 25;
const DEVIATION_ACCURACY_FACTOR = 2.5;
const DEVIATION_CONFIRMATION_S = 4;
/** Limits what one location adds to `deviationS`, so that an outlier after a gap is not a deviation. */
const MAX_DEVIATION_INCREMENT_S = 1.5;
const JOIN_DISTANCE_M = 20;
const STEP_ADVANCE_MARGIN_M = 4;
const RESTING_SPEED_MPS = 0.3;
const RESTING_ACCURACY_FACTOR = 3;
const MAX_RESTING_MARGIN_M = 35;
const TUNNEL_ENTRY_MARGIN_M = 60;
const MIN_TUNNEL_SPEED_RATIO = 0.5;

function createUpdate(
  route: GuidanceRoute,
  state: GuidanceState,
  prompt: Prompt | null,
): GuidanceUpdate {
  const promptHistory = prompt
    ? recordPrompt(route, state.promptHistory, prompt)
    : state.promptHistory;
  return { state: { ...state, promptHistory }, prompt };
}

export function startGuidance(
  route: GuidanceRoute,
  speedMps = 0,
): GuidanceUpdate {
  const state: GuidanceState = {
    status: 'onRoute',
    match: { ...INITIAL_MATCH, speedMps },
    furthestOffsetM: 0,
    offsetM: 0,
    stepIndex: 1,
    locationTimestampMs: null,
    extrapolatedS: 0,
    deviationS: 0,
    hasJoinedRoute: false,
    promptHistory: EMPTY_PROMPT_HISTORY,
  };
  return createUpdate(
    route,
    state,
    createDeparturePrompt(route, 0, state.match),
  );
}

function isStepPassed(
  { steps, profile }: GuidanceRoute,
  stepIndex: number,
  offsetM: number,
): boolean {
  const { type } = steps[stepIndex].maneuver;
  const isWaypoint = type === 'stop' || type === 'depart';
  return (
    offsetM >=
    steps[stepIndex].offsetM +
      (isWaypoint ? -profile.arrivalRadiusM : STEP_ADVANCE_MARGIN_M)
  );
}

/** Only a measured offset completes a trip. A user who has come to rest near the end has arrived too. */
function hasArrived(
  { steps, line, profile }: GuidanceRoute,
  { stepIndex, match, furthestOffsetM }: GuidanceState,
): boolean {
  const restingMarginM =
    match.speedMps < RESTING_SPEED_MPS
      ? Math.min(
          match.accuracyM * RESTING_ACCURACY_FACTOR,
          MAX_RESTING_MARGIN_M,
        )
      : 0;
  const isNearEnd =
    line.lengthM - furthestOffsetM <= profile.arrivalRadiusM + restingMarginM;
  return (
    isNearEnd &&
    !steps.slice(stepIndex).some(({ maneuver }) => maneuver.type === 'stop')
  );
}

/** Moves to `state.offsetM`: passes the steps behind it, and selects the prompt that is due there. */
function advanceSteps(
  route: GuidanceRoute,
  state: GuidanceState,
  elapsedS: number,
): GuidanceUpdate {
  const { steps } = route;
  const { offsetM, match } = state;
  let { stepIndex } = state;
  let prompt: Prompt | null = null;
  while (
    stepIndex < steps.length - 1 &&
    isStepPassed(route, stepIndex, offsetM)
  ) {
    if (steps[stepIndex].maneuver.type === 'depart') {
      prompt = createDeparturePrompt(route, stepIndex, match);
    }
    stepIndex++;
  }
  const promptHistory = {
    ...state.promptHistory,
    ageS: state.promptHistory.ageS + elapsedS,
  };
  const nextState = { ...state, stepIndex, promptHistory };
  if (hasArrived(route, nextState)) {
    return {
      state: { ...nextState, status: 'arrived' },
      prompt: {
        kind: 'arrived',
        stepIndex: steps.length - 1,
        distanceM: 0,
        followingStepIndexes: [],
      },
    };
  }
  return createUpdate(
    route,
    nextState,
    prompt ??
      selectPrompt(route, promptHistory, { ...match, offsetM, stepIndex }),
  );
}

export function advanceGuidance(
  route: GuidanceRoute,
  state: GuidanceState,
  location: LocationFix,
): GuidanceUpdate {
  const elapsedS =
    state.locationTimestampMs === null
      ? 0
      : Math.max(0, (location.timestampMs - state.locationTimestampMs) / 1000);
  const prediction = predictMatch(
    state.match,
    location,
    elapsedS,
    route.profile,
  );
  const { match, distanceToRouteM } = matchLocation(
    route.line,
    prediction,
    location,
  );
  const toleranceM =
    BASE_DEVIATION_DISTANCE_M + DEVIATION_ACCURACY_FACTOR * location.accuracyM;
  const isAside =
    distanceToRouteM >
    toleranceM + (state.hasJoinedRoute ? 0 : route.originDistanceM);
  const isReversing = state.furthestOffsetM - match.offsetM > toleranceM;
  const timedState = {
    ...state,
    locationTimestampMs: location.timestampMs,
    extrapolatedS: 0,
  };

  if (isAside || isReversing) {
    const deviationS =
      state.deviationS + Math.min(elapsedS, MAX_DEVIATION_INCREMENT_S);
    const status =
      deviationS >= DEVIATION_CONFIRMATION_S ? 'offRoute' : state.status;
    return {
      state: {
        ...timedState,
        status,
        deviationS,
        match: isAside ? state.match : match,
      },
      prompt: null,
    };
  }
  if (distanceToRouteM > toleranceM) {
    return { state: { ...timedState, deviationS: 0 }, prompt: null };
  }
  const furthestOffsetM = Math.max(state.furthestOffsetM, match.offsetM);
  const matchedState: GuidanceState = {
    ...timedState,
    status: 'onRoute',
    match,
    furthestOffsetM,
    offsetM: furthestOffsetM,
    deviationS: 0,
    hasJoinedRoute: state.hasJoinedRoute || distanceToRouteM <= JOIN_DISTANCE_M,
  };
  return advanceSteps(
    route,
    matchedState,
    Math.max(0, elapsedS - state.extrapolatedS),
  );
}

/** Continues through a tunnel at the last known speed, `gapS` after the last location. */
export function extrapolateGuidance(
  route: GuidanceRoute,
  state: GuidanceState,
  gapS: number,
): GuidanceUpdate {
  const exitM = findTunnelExitM(route, state.offsetM, TUNNEL_ENTRY_MARGIN_M);
  if (
    exitM === null ||
    state.status !== 'onRoute' ||
    state.match.speedMps < RESTING_SPEED_MPS
  ) {
    return { state, prompt: null };
  }
  const speedMps = Math.max(
    state.match.speedMps,
    route.profile.typicalSpeedMps * MIN_TUNNEL_SPEED_RATIO,
  );
  const offsetM = Math.min(state.furthestOffsetM + speedMps * gapS, exitM);
  return advanceSteps(
    route,
    { ...state, offsetM, extrapolatedS: gapS },
    gapS - state.extrapolatedS,
  );
}

/**
 * Searches the whole remaining leg for `location`, for use when no new route can be computed.
 * Returns null when the location is not on it.
 */
export function rejoinRoute(
  route: GuidanceRoute,
  state: GuidanceState,
  location: LocationFix,
): GuidanceState | null {
  const legEnd = route.steps
    .slice(state.stepIndex)
    .find(({ maneuver }) => maneuver.type === 'stop');
  const { match, distanceToRouteM } = matchLocation(
    route.line,
    {
      ...state.match,
      varianceM2: route.line.lengthM ** 2 + 1,
      elapsedS: Infinity,
      windowStartM: state.furthestOffsetM,
      windowEndM: legEnd?.offsetM ?? route.line.lengthM,
    },
    location,
  );
  return distanceToRouteM <= JOIN_DISTANCE_M
    ? {
        ...state,
        status: 'onRoute',
        match,
        furthestOffsetM: match.offsetM,
        offsetM: match.offsetM,
        deviationS: 0,
      }
    : null;
}
