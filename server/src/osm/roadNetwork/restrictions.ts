import { wrapDegrees } from '@okolo/map-core/geo';
import type { OsmRelation, OsmTags } from '@okolo/map-core/osm';
import {
  BEARING_STEP_COUNT,
  getTurnDegrees,
  TRAVEL_MODES,
  type TravelMode,
} from '@okolo/map-core/routing';
import { splitValues } from '../tagValues';
import { computeExitBearing } from './edgeGeometry';
import type { NetworkEdge } from './networkEdges';
import { MODE_KEYS } from './profiles/access';

const MAXIMUM_VIA_EDGE_COUNT = 100;
const TURN_TOLERANCE_DEGREES = 45;
/** The turn that each kind of restriction describes. */
const TURN_DEGREES = new Map(
  Object.entries({
    left_turn: -90,
    right_turn: 90,
    straight_on: 0,
    u_turn: -180,
  }),
);

/** Consecutive directed edges (`2 * index + direction`) that the modes in `modeMask` may not travel. */
export interface BannedPath {
  directedEdges: number[];
  modeMask: number;
}

/** The directed edges by start node, for the nodes that restrictions refer to. */
export type ExitIndex = Map<number, number[]>;

export function getStartNodeId(
  edges: NetworkEdge[],
  directedEdge: number,
): number {
  return edges[directedEdge >> 1].nodeIds[directedEdge & 1];
}

function listMemberIds(
  { members }: OsmRelation,
  role: string,
  type: string,
): number[] {
  return members
    .filter(member => member.role === role && member.type === type)
    .map(member => member.id);
}

export function indexExits(
  edges: NetworkEdge[],
  relations: OsmRelation[],
): ExitIndex {
  const viaWayIds = new Set(
    relations.flatMap(relation => listMemberIds(relation, 'via', 'way')),
  );
  const nodeIds = [
    ...relations.flatMap(relation => listMemberIds(relation, 'via', 'node')),
    ...edges
      .filter(edge => viaWayIds.has(edge.wayId))
      .flatMap(edge => edge.nodeIds),
  ];
  const exits: ExitIndex = new Map(nodeIds.map(id => [id, []]));
  for (let directedEdge = 0; directedEdge < 2 * edges.length; directedEdge++) {
    exits.get(getStartNodeId(edges, directedEdge))?.push(directedEdge);
  }
  return exits;
}

/** The value that binds `mode`, such as `no_left_turn`. Restrictions do not bind pedestrians. */
function findRestrictionValue(
  tags: OsmTags,
  mode: TravelMode,
): string | undefined {
  const keys = MODE_KEYS[mode];
  if (
    mode === 'foot' ||
    splitValues(tags.except).some(value => keys.includes(value))
  ) {
    return undefined;
  }
  const typeKey = tags.type?.split(':')[1];
  const generalValue =
    typeKey === undefined || keys.includes(typeKey)
      ? tags.restriction
      : undefined;
  const value =
    keys.map(key => tags[`restriction:${key}`]).find(Boolean) ?? generalValue;
  return value && /^(no|only)_/.test(value) && !value.endsWith('_on_red')
    ? value
    : undefined;
}

/** Every path that enters by a `from` way, follows all `via` members and leaves by a `to` way. */
function tracePaths(
  relation: OsmRelation,
  edges: NetworkEdge[],
  exits: ExitIndex,
  edgesByWayId: Map<number, number[]>,
): number[][] {
  const [viaNodeId] = listMemberIds(relation, 'via', 'node');
  const viaWayIds = listMemberIds(relation, 'via', 'way');
  const toWayIds = listMemberIds(relation, 'to', 'way');
  const getWayId = (directedEdge: number): number =>
    edges[directedEdge >> 1].wayId;

  function extendPath(path: number[]): number[][] {
    const nodeId = getStartNodeId(edges, path[path.length - 1] ^ 1);
    const nodeExits = exits.get(nodeId) ?? [];
    const isViaComplete =
      viaWayIds.length > 0
        ? viaWayIds.every(id =>
            path.slice(1).some(edge => getWayId(edge) === id),
          )
        : nodeId === viaNodeId;
    const toExits = isViaComplete
      ? nodeExits.filter(exit => toWayIds.includes(getWayId(exit)))
      : [];
    if (toExits.length > 0 || path.length > MAXIMUM_VIA_EDGE_COUNT) {
      return toExits.map(exit => [...path, exit]);
    }
    // The members are followed in one direction and never re-entered, which keeps the search linear.
    const currentWayId = getWayId(path[path.length - 1]);
    const isNext = (exit: number): boolean =>
      viaWayIds.includes(getWayId(exit)) &&
      !path.some(
        edge =>
          edge >> 1 === exit >> 1 ||
          (getWayId(edge) === getWayId(exit) &&
            getWayId(exit) !== currentWayId),
      );
    return nodeExits
      .filter(isNext)
      .flatMap(exit => extendPath([...path, exit]));
  }

  return listMemberIds(relation, 'from', 'way')
    .flatMap(id => edgesByWayId.get(id) ?? [])
    .flatMap(index => [
      ...extendPath([2 * index]),
      ...extendPath([2 * index + 1]),
    ]);
}

/** A member that passes through the junction, instead of ending there, gives several paths. The value tells which is meant. */
function selectIntendedPaths(
  paths: number[][],
  value: string,
  edges: NetworkEdge[],
): number[][] {
  const expectedDegrees = TURN_DEGREES.get(value.replace(/^(no|only)_/, ''));
  if (paths.length < 2 || expectedDegrees === undefined) {
    return paths;
  }
  const getBearing = (directedEdge: number): number =>
    computeExitBearing(edges[directedEdge >> 1].points, directedEdge & 1);
  const errors = paths.map(path => {
    const degrees = getTurnDegrees(
      getBearing(path[path.length - 1]) -
        getBearing(path[0] ^ 1) +
        BEARING_STEP_COUNT / 2,
    );
    return Math.abs(wrapDegrees(degrees - expectedDegrees));
  });
  return paths.filter(
    (_, index) => errors[index] < Math.min(...errors) + TURN_TOLERANCE_DEGREES,
  );
}

/** An `only_` restriction bans every way of leaving its path. */
function listDeviations(
  path: number[],
  edges: NetworkEdge[],
  exits: ExitIndex,
): number[][] {
  return path.slice(1).flatMap((required, index) =>
    exits
      .get(getStartNodeId(edges, required))!
      .filter(exit => exit !== required)
      .map(exit => [...path.slice(0, index + 1), exit]),
  );
}

/** A restriction whose members are missing or do not connect bans nothing. */
export function listBannedPaths(
  relations: OsmRelation[],
  edges: NetworkEdge[],
  exits: ExitIndex,
): BannedPath[] {
  const edgesByWayId = new Map<number, number[]>(
    relations.flatMap(relation =>
      listMemberIds(relation, 'from', 'way').map(id => [id, []]),
    ),
  );
  edges.forEach((edge, index) => edgesByWayId.get(edge.wayId)?.push(index));

  return relations.flatMap(relation => {
    const paths = tracePaths(relation, edges, exits, edgesByWayId);
    return TRAVEL_MODES.flatMap((mode, modeIndex) => {
      const value = findRestrictionValue(relation.tags, mode);
      if (!value) {
        return [];
      }
      return selectIntendedPaths(paths, value, edges)
        .flatMap(path =>
          value.startsWith('only_')
            ? listDeviations(path, edges, exits)
            : [path],
        )
        .map(directedEdges => ({ directedEdges, modeMask: 1 << modeIndex }));
    });
  });
}
