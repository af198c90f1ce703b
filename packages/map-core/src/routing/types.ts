import type { LatLng, Tile } from '../geo';
import type { NamedFeature } from '../names';

export const TRAVEL_MODES = ['car', 'motorbike', 'bicycle', 'foot'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

export const AVOIDABLE_FEATURES = [
  'toll',
  'motorway',
  'ferry',
  'unpaved',
] as const;
export type AvoidableFeature = (typeof AVOIDABLE_FEATURES)[number];

export const ROUTE_FEATURES = [
  ...AVOIDABLE_FEATURES,
  'private',
  'steps',
] as const;
export type RouteFeature = (typeof ROUTE_FEATURES)[number];

/** The origin, five stops and the destination. */
export const MAXIMUM_WAYPOINT_COUNT = 7;
export const MAXIMUM_ALTERNATIVE_COUNT = 2;

export interface RouteWaypoint extends LatLng {
  /** Direction of travel in degrees clockwise from north. Only the origin's is used. */
  heading?: number;
}

export interface RouteRequest {
  mode: TravelMode;
  waypoints: RouteWaypoint[];
  /** An avoided feature is still used when no other way exists. See `Route.features`. */
  avoid?: AvoidableFeature[];
  /** A route with stops has no alternatives. */
  alternativeCount?: number;
}

/** A name in every language that the map has. */
export interface RoadName extends NamedFeature {
  nameLocal: string;
}

export const MANEUVER_TYPES = [
  'depart',
  'turn',
  // A turn at a T-junction.
  'endOfRoad',
  // Straight on, where the main road turns away.
  'continue',
  'fork',
  'onRamp',
  'offRamp',
  'merge',
  'roundabout',
  'exitRoundabout',
  'boardFerry',
  'leaveFerry',
  // Arrival at an intermediate waypoint. The next step is a `depart`.
  'stop',
  'arrive',
] as const;
export type ManeuverType = (typeof MANEUVER_TYPES)[number];

export const TURN_DIRECTIONS = [
  'straight',
  'slightRight',
  'right',
  'sharpRight',
  'uturn',
  'sharpLeft',
  'left',
  'slightLeft',
] as const;
export type TurnDirection = (typeof TURN_DIRECTIONS)[number];

export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];

export interface Maneuver {
  type: ManeuverType;
  /**
   * - `fork`, `offRamp`, `merge`: `slightLeft` or `slightRight`; a fork's middle branch is `straight`.
   * - `roundabout`: the direction of the exit relative to the approach.
   * - `depart`: `uturn` when the route starts against the heading, otherwise `straight`.
   * - `stop`, `arrive`: the side of the waypoint, `left` or `right`, or `straight` when it is on the road.
   */
  direction: TurnDirection;
  /** Degrees clockwise from north after the maneuver, or before it for `stop` and `arrive`. */
  bearing: number;
  /** From 1, for `roundabout` and `exitRoundabout`. Null when the leg starts or ends within the roundabout. */
  roundaboutExit: number | null;
}

export interface Lane {
  directions: TurnDirection[];
  /** The member of `directions` that follows the route, or null for a lane that leaves it. */
  activeDirection: TurnDirection | null;
}

/** A maneuver, and the way from it to the next maneuver. */
export interface RouteStep {
  maneuver: Maneuver;
  /** Index of the maneuver's point in the decoded polyline. */
  geometryIndex: number;
  distanceM: number;
  durationS: number;
  /** The street that the maneuver leads onto. For `roundabout`, the street of the exit. */
  street: RoadName | null;
  /** Road number, for example `A 27`. */
  ref: string | null;
  /** Signposted destinations. */
  destinations: RoadName[];
  /** Signposted number of a motorway exit. */
  exitNumber: string | null;
  /** The lanes before the maneuver, from left to right. Empty when unknown. */
  lanes: Lane[];
  drivingSide: Side;
}

/** The part of a route between two consecutive waypoints. */
export interface RouteLeg {
  distanceM: number;
  durationS: number;
  /** Index of the leg's `depart` step in `Route.steps`. */
  firstStepIndex: number;
}

/** The polyline's points from `startIndex` to `endIndex`, both included. */
export interface GeometryRange {
  startIndex: number;
  endIndex: number;
}

export interface SpeedLimitRange extends GeometryRange {
  speedLimitKmh: number;
}

export interface Route {
  distanceM: number;
  durationS: number;
  /** Encoded polyline with five decimal places. See `decodePolyline`. */
  polyline: string;
  steps: RouteStep[];
  legs: RouteLeg[];
  /** The longest street. For an alternative, the longest that the routes before it do not use. */
  via: { street: RoadName | null; ref: string | null } | null;
  /** Only where the map states a limit, and only for car and motorbike. */
  speedLimits: SpeedLimitRange[];
  tunnels: GeometryRange[];
  features: RouteFeature[];
}

export type RouteFailure =
  | { code: 'waypoint_far_from_road'; waypointIndex: number }
  /** Nothing connects the waypoints `legIndex` and `legIndex + 1`. */
  | { code: 'no_route'; legIndex: number }
  /** The search needed more cells than the memory bound allows. */
  | { code: 'route_too_long' }
  /** Roads continue into cells that the loader lacks. They are listed nearest to the route first. */
  | { code: 'missing_cells'; cells: Tile[] };

/** `routes` has the best route first, and is empty exactly when `failure` is set. */
export interface RouteResult {
  routes: Route[];
  failure: RouteFailure | null;
}

export type RouteSummaries = Record<
  TravelMode,
  Pick<Route, 'distanceM' | 'durationS'> | null
>;

export interface CellSource {
  /** Resolves to null for a cell that has no roads or is not available. */
  loadCell(cell: Tile): Promise<Uint8Array | null>;
  /** Landmark tables speed up the search without changing the cost of its result. */
  loadLandmarks?(cell: Tile, mode: TravelMode): Promise<Uint8Array>;
}
