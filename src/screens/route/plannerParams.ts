import { TRAVEL_MODES, type TravelMode } from '@okolo/map-core/routing';
import type { RouteEndpoint } from '../../guidance/activeTrip';

export interface RoutePlannerParams {
  destination?: RouteEndpoint;
  /** Defaults to the user's location. */
  origin?: RouteEndpoint;
  /** Defaults to the mode that the user chose last. */
  mode?: TravelMode;
}

/** A deep link supplies its query as unchecked strings: `route?destination=41.9,41.78&mode=foot`. */
type ReceivedParams = {
  [Name in keyof RoutePlannerParams]:
    RoutePlannerParams[Name] | string | string[] | null;
};

const COORDINATES_PATTERN = /^(-?\d+(?:\.\d+)?), ?(-?\d+(?:\.\d+)?)$/;

function parseEndpoint(
  value: ReceivedParams['origin'],
): RouteEndpoint | undefined {
  if (typeof value !== 'string') {
    return value && 'lat' in value ? value : undefined;
  }
  const [, lat, lng] = value.match(COORDINATES_PATTERN)?.map(Number) ?? [];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}

/** Drops each invalid value, so that the planner asks for it. */
export function parsePlannerParams({
  origin,
  destination,
  mode,
}: ReceivedParams = {}): RoutePlannerParams {
  return {
    origin: parseEndpoint(origin),
    destination: parseEndpoint(destination),
    mode: TRAVEL_MODES.find(travelMode => travelMode === mode),
  };
}
