/**
 * The binary format of one cell of the road graph.
 *
 * An edge is a stretch of road between two nodes, and lies within one cell. A road that leaves the
 * cell ends at a border node, which the neighbouring cell also has. The two are matched by their
 * coordinates, so a cell depends on no index of another cell.
 *
 * Edge `e` has the directed edges `2e` (along its geometry) and `2e + 1` (against it), so that
 * `directedEdge ^ 1` is the opposite direction.
 *
 * A cell is a version byte followed by SECTION_NAMES, each with a 32-bit length. Sections are
 * columns of similar values, which deflate well and can be decoded independently.
 */
import { CELLS_PER_AXIS } from '../cellGrid';
import type { RoadName, TurnDirection } from '../types';

/** Increment it for a change to this format or to `graph/costModel.ts`, which landmark tables depend on. */
export const ROUTING_FORMAT_VERSION = 1;

export const SECTION_NAMES = [
  // Per node: lat and lng, as differences from the previous node.
  'nodes',
  // Per edge: both nodes, as the distance back from the next unused node index.
  'edgeNodes',
  'lengths',
  // Per directed edge: one byte.
  'bearings',
  // Per edge: an index in `roads`.
  'edgeRoads',
  // Rows of ROAD_ROW_SIZE bytes: the forward and then the backward direction of each road.
  'roads',
  // Per edge: an index in `CellText.labels`, as the difference from the previous edge.
  'edgeLabels',
  // Per edge: the number of points between its nodes.
  'shapeCounts',
  // Those points, as differences from the previous point of the edge.
  'shapes',
  // Records of: directed edge that ends at a border node, index in NEIGHBOUR_OFFSETS, ordinal.
  'borders',
  // Records of: directed edge, the next directed edge, mask of the modes that may not make the turn.
  'bannedTurns',
  // Records of: directed edge, then by mode the delay in seconds and the Access at its end.
  'controls',
  // Records of: edge, the edge that it is a copy of.
  'copies',
  'text',
] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

/** Cell id differences to the north, east, south and west. */
export const NEIGHBOUR_OFFSETS = [-CELLS_PER_AXIS, 1, CELLS_PER_AXIS, -1];

/** Bearings are stored in 256ths of a full turn. */
export const BEARING_STEP_COUNT = 256;

/** A lower value is a more important road. */
export const RoadClass = {
  Motorway: 0,
  Trunk: 1,
  Primary: 2,
  Secondary: 3,
  Tertiary: 4,
  Street: 5,
  Service: 6,
  Driveway: 7,
  Track: 8,
  Cycleway: 9,
  Path: 10,
  Ferry: 11,
} as const;

export const RoadFlag = {
  Toll: 1 << 0,
  Motorway: 1 << 1,
  Ferry: 1 << 2,
  Unpaved: 1 << 3,
  Steps: 1 << 4,
  Roundabout: 1 << 5,
  Link: 1 << 6,
  Tunnel: 1 << 7,
  LeftHandTraffic: 1 << 8,
  /** A duplicate of an edge, which remembers that a restriction with a `via` way is in progress. */
  Copy: 1 << 9,
} as const;

/** A higher value is more restrictive. */
export const Access = {
  Allowed: 0,
  Destination: 1,
  Private: 2,
  None: 3,
} as const;

/** Byte offsets in a road row. The last three are followed by one byte per mode. */
export const RoadField = {
  RoadClass: 0,
  FlagsLow: 1,
  FlagsHigh: 2,
  SpeedLimit: 3,
  Access: 4,
  Speed: 8,
  CostFactor: 12,
} as const;
export const ROAD_ROW_SIZE = 16;
/** The stored cost factor that means 1. */
export const COST_FACTOR_UNIT = 20;
export const CONTROL_RECORD_LENGTH = 9;

export interface ModeTravel {
  access: number;
  speedKmh: number;
  /** Multiplies the travel time to give the cost. From 1 to 12. */
  costFactor: number;
}

/** One direction of a road. Arrays by mode are in the order of TRAVEL_MODES. */
export interface DirectedRoad {
  roadClass: number;
  flags: number;
  /** 0 when unknown. */
  speedLimitKmh: number;
  travelByMode: ModeTravel[];
}

/** The effect on one mode of a signal, sign or barrier at the end of a directed edge. */
export interface Control {
  delayS: number;
  access: number;
}

export interface RoadLabel {
  name?: RoadName;
  ref?: string;
}

export interface RoadSigns {
  /** At the start of the directed edge. */
  destinations?: RoadName[];
  exitNumber?: string;
  /** At the end of the directed edge, from left to right. */
  lanes?: TurnDirection[][];
}

export interface CellText {
  /** The first label is the empty one. */
  labels: RoadLabel[];
  signsByDirectedEdge: Record<number, RoadSigns | undefined>;
}
