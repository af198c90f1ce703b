/** A trip across reroutes, as pure functions. `nowMs` is the phone's clock, which a receiver's timestamps need not follow. */
import { computeDistanceM, type LatLng } from '@okolo/map-core/geo';
import type { DisplayName } from '@okolo/map-core/names';
import type {
  AvoidableFeature,
  Route,
  RouteRequest,
  TravelMode,
} from '@okolo/map-core/routing';
import type { LocationFix } from '../platform';
import {
  advanceGuidance,
  extrapolateGuidance,
  rejoinRoute,
  startGuidance,
  type GuidanceState,
} from './guidance';
import {
  countStopsBefore,
  createGuidanceRoute,
  type GuidanceRoute,
} from './guidanceRoute';
import type { Prompt } from './prompts';
import { getPointAtOffset } from './routeLine';

export interface RouteEndpoint extends LatLng {
  displayName?: DisplayName | null;
}

export interface TripPlan {
  mode: TravelMode;
  avoid: AvoidableFeature[];
  /** The stops of the current route, then the destination. */
  targets: RouteEndpoint[];
}

export interface ActiveTrip {
  plan: TripPlan;
  route: GuidanceRoute;
  guidance: GuidanceState;
  startedAtMs: number;
  /** Added to the offset on the current route, this gives the distance travelled. */
  distanceCorrectionM: number;
  location: LocationFix | null;
  locationReceivedAtMs: number;
  hasSignal: boolean;
  /** Where and when the user last moved further than noise explains. */
  lastMovement: { point: LatLng; timeMs: number };
}

export interface TripUpdate {
  trip: ActiveTrip;
  prompt: Prompt | null;
}

const INACTIVITY_TIMEOUT_MS = 15 * 60_000;
const MIN_MOVEMENT_M = 75;
/** Worse locations come from cell towers, for example inside a tunnel. */
const MAX_ACCURACY_M = 70;
const EXTRAPOLATION_DELAY_S = 2.5;
const SIGNAL_TIMEOUT_S = 8;
const MIN_REROUTE_HEADING_SPEED_MPS = 2.5;

export function startTrip(
  plan: TripPlan,
  source: Route,
  origin: LatLng,
  nowMs: number,
): TripUpdate {
  const route = createGuidanceRoute(source, plan.mode, origin);
  const { state, prompt } = startGuidance(route);
  const trip: ActiveTrip = {
    plan,
    route,
    guidance: state,
    startedAtMs: nowMs,
    distanceCorrectionM: 0,
    location: null,
    locationReceivedAtMs: nowMs,
    hasSignal: true,
    lastMovement: { point: origin, timeMs: nowMs },
  };
  return { trip, prompt };
}

export function applyLocation(
  trip: ActiveTrip,
  location: LocationFix,
  nowMs: number,
): TripUpdate {
  if (location.accuracyM > MAX_ACCURACY_M) {
    return { trip, prompt: null };
  }
  const { state, prompt } = advanceGuidance(
    trip.route,
    trip.guidance,
    location,
  );
  const hasMoved =
    computeDistanceM(trip.lastMovement.point, location) >= MIN_MOVEMENT_M;
  return {
    trip: {
      ...trip,
      guidance: state,
      location,
      locationReceivedAtMs: nowMs,
      hasSignal: true,
      lastMovement: hasMoved
        ? { point: location, timeMs: nowMs }
        : trip.lastMovement,
    },
    prompt,
  };
}

export function applyElapsedTime(trip: ActiveTrip, nowMs: number): TripUpdate {
  const gapS = (nowMs - trip.locationReceivedAtMs) / 1000;
  if (gapS < EXTRAPOLATION_DELAY_S) {
    return { trip, prompt: null };
  }
  const { state, prompt } = extrapolateGuidance(
    trip.route,
    trip.guidance,
    gapS,
  );
  const hasMoved = state.offsetM > trip.guidance.offsetM;
  return {
    trip: {
      ...trip,
      guidance: state,
      hasSignal: gapS < SIGNAL_TIMEOUT_S,
      lastMovement: hasMoved
        ? { ...trip.lastMovement, timeMs: nowMs }
        : trip.lastMovement,
    },
    prompt,
  };
}

export function isInactive(trip: ActiveTrip, nowMs: number): boolean {
  return nowMs - trip.lastMovement.timeMs >= INACTIVITY_TIMEOUT_MS;
}

export function listRemainingTargets({
  plan,
  route,
  guidance,
}: ActiveTrip): RouteEndpoint[] {
  return plan.targets.slice(countStopsBefore(route, guidance.stepIndex));
}

export function getDestination({ targets }: TripPlan): RouteEndpoint {
  return targets[targets.length - 1];
}

export function getTravelledDistanceM({
  route,
  guidance,
  distanceCorrectionM,
}: ActiveTrip): number {
  return (
    distanceCorrectionM +
    (guidance.status === 'arrived'
      ? route.line.lengthM
      : guidance.furthestOffsetM)
  );
}

/** A stretch away from the route counts as a straight line, and only if the trip began on the route. */
function computeDistanceAfterDetourM(
  trip: ActiveTrip,
  location: LatLng,
): number {
  const { route, guidance } = trip;
  const detourM = guidance.hasJoinedRoute
    ? computeDistanceM(
        getPointAtOffset(route.line, guidance.furthestOffsetM),
        location,
      )
    : 0;
  return getTravelledDistanceM(trip) + detourM;
}

export function createRerouteRequest(
  trip: ActiveTrip,
  { lat, lng, heading, speedMps }: LocationFix,
): RouteRequest {
  const { mode, avoid } = trip.plan;
  const hasHeading =
    mode !== 'foot' &&
    heading !== null &&
    (speedMps ?? 0) >= MIN_REROUTE_HEADING_SPEED_MPS;
  return {
    mode,
    avoid,
    waypoints: [
      hasHeading ? { lat, lng, heading } : { lat, lng },
      ...listRemainingTargets(trip).map(target => ({
        lat: target.lat,
        lng: target.lng,
      })),
    ],
  };
}

export function replaceRoute(
  trip: ActiveTrip,
  source: Route,
  origin: LocationFix,
): TripUpdate {
  const route = createGuidanceRoute(source, trip.plan.mode, origin);
  const { state, prompt } = startGuidance(route, origin.speedMps ?? 0);
  return {
    trip: {
      ...trip,
      plan: { ...trip.plan, targets: listRemainingTargets(trip) },
      route,
      // The user has moved on while the route was computed.
      guidance: { ...state, locationTimestampMs: origin.timestampMs },
      distanceCorrectionM: computeDistanceAfterDetourM(trip, origin),
    },
    prompt,
  };
}

/** Returns `trip` itself unless `location` is on the remaining route. The skipped part earns no distance. */
export function rejoinTrip(
  trip: ActiveTrip,
  location: LocationFix,
): ActiveTrip {
  const guidance = rejoinRoute(trip.route, trip.guidance, location);
  return guidance
    ? {
        ...trip,
        guidance,
        distanceCorrectionM:
          computeDistanceAfterDetourM(trip, location) -
          guidance.furthestOffsetM,
      }
    : trip;
}
