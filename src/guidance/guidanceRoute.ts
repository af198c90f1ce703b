import { computeDistanceM, type LatLng } from '@okolo/map-core/geo';
import {
  decodePolyline,
  type Route,
  type RouteStep,
  type TravelMode,
} from '@okolo/map-core/routing';
import { MODE_PROFILES, type ModeProfile } from './modeProfiles';
import { clampToRange, createRouteLine, type RouteLine } from './routeLine';

export interface GuidanceStep extends RouteStep {
  offsetM: number;
}

/** A route with its steps located on its line. */
export interface GuidanceRoute {
  source: Route;
  profile: ModeProfile;
  line: RouteLine;
  steps: GuidanceStep[];
  /** From the requested origin, which may be in a building or a park, to the first point. */
  originDistanceM: number;
}

export function createGuidanceRoute(
  source: Route,
  mode: TravelMode,
  origin: LatLng,
): GuidanceRoute {
  const line = createRouteLine(decodePolyline(source.polyline));
  return {
    source,
    profile: MODE_PROFILES[mode],
    line,
    steps: source.steps.map(step => ({
      ...step,
      offsetM: line.offsetsM[step.geometryIndex],
    })),
    originDistanceM: computeDistanceM(origin, line.points[0]),
  };
}

export function computeRemainingDurationS(
  { steps }: GuidanceRoute,
  offsetM: number,
): number {
  return steps.slice(0, -1).reduce((durationS, step, index) => {
    const endM = steps[index + 1].offsetM;
    const remainingFraction =
      endM > step.offsetM
        ? clampToRange((endM - offsetM) / (endM - step.offsetM), 0, 1)
        : 0;
    return durationS + step.durationS * remainingFraction;
  }, 0);
}

export function findSpeedLimitKmh(
  { source, line }: GuidanceRoute,
  offsetM: number,
): number | null {
  const range = source.speedLimits.find(
    ({ startIndex, endIndex }) =>
      line.offsetsM[startIndex] <= offsetM && offsetM < line.offsetsM[endIndex],
  );
  return range?.speedLimitKmh ?? null;
}

/** Returns the offset of the exit of a tunnel that lies within `marginM` ahead of `offsetM`, or around it. */
export function findTunnelExitM(
  { source, line }: GuidanceRoute,
  offsetM: number,
  marginM: number,
): number | null {
  const tunnels = source.tunnels.filter(
    ({ startIndex, endIndex }) =>
      line.offsetsM[startIndex] - marginM <= offsetM &&
      offsetM < line.offsetsM[endIndex],
  );
  return tunnels.length > 0
    ? line.offsetsM[tunnels[tunnels.length - 1].endIndex]
    : null;
}

export function countStopsBefore(
  { steps }: GuidanceRoute,
  stepIndex: number,
): number {
  return steps.slice(0, stepIndex).filter(step => step.maneuver.type === 'stop')
    .length;
}
