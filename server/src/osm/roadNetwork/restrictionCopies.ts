/**
 * Reduces banned paths of any length to banned turns, so that a search needs no history.
 *
 * Each proper prefix of a banned path, from its second edge on, gets a copy of its last edge. Being
 * on that copy means having travelled the prefix. Turns are then banned so that a vehicle always
 * moves to the copy of the longest prefix that it has just travelled, as in the Aho-Corasick
 * automaton. This also holds where restrictions overlap.
 */
import {
  RoadFlag,
  TRAVEL_MODES,
  type DirectedRoad,
} from '@okolo/map-core/routing';
import type { NetworkEdge } from './networkEdges';
import { closeRoad } from './profiles/wayProfile';
import {
  getStartNodeId,
  type BannedPath,
  type ExitIndex,
} from './restrictions';

const VEHICLE_MASK = TRAVEL_MODES.reduce(
  (mask, mode, index) => mask | (mode === 'foot' ? 0 : 1 << index),
  0,
);

/** `from` and `to` are directed edges. */
export interface BannedTurn {
  from: number;
  to: number;
  modeMask: number;
}

/** A directed edge, and the original directed edges that a vehicle on it has just travelled. */
interface State {
  directedEdge: number;
  history: number[];
}

function copyEdge(original: NetworkEdge, direction: number): NetworkEdge {
  const copyRoad = (roadDirection: number): DirectedRoad => {
    const road = closeRoad(
      original.roads[roadDirection],
      mode => mode === 'foot' || roadDirection !== direction,
    );
    return { ...road, flags: road.flags | RoadFlag.Copy };
  };
  return { ...original, roads: [copyRoad(0), copyRoad(1)], original };
}

/** The keys of the suffixes of `path` that have at least two edges, the longest first. */
function listSuffixKeys(path: number[]): string[] {
  return path.slice(1).map((_, index) => path.slice(index).join());
}

/** Appends the copies to `edges`. */
export function compileBannedPaths(
  bannedPaths: BannedPath[],
  edges: NetworkEdge[],
  exits: ExitIndex,
): BannedTurn[] {
  const masksByPath = new Map<string, number>();
  const copiesByPrefix = new Map<string, number>();
  const copiesByOriginal = new Map<number, State[]>();
  const nodeIds = new Set<number>();
  for (const { directedEdges, modeMask } of bannedPaths) {
    masksByPath.set(
      directedEdges.join(),
      (masksByPath.get(directedEdges.join()) ?? 0) | modeMask,
    );
    directedEdges
      .slice(1)
      .forEach(directedEdge =>
        nodeIds.add(getStartNodeId(edges, directedEdge)),
      );
    for (let length = 2; length < directedEdges.length; length++) {
      const history = directedEdges.slice(0, length);
      const last = history[length - 1];
      if (!copiesByPrefix.has(history.join())) {
        const directedEdge = 2 * edges.length + (last & 1);
        edges.push(copyEdge(edges[last >> 1], last & 1));
        copiesByPrefix.set(history.join(), directedEdge);
        copiesByOriginal.set(last, [
          ...(copiesByOriginal.get(last) ?? []),
          { directedEdge, history },
        ]);
      }
    }
  }

  const listStates = (directedEdge: number): State[] => [
    { directedEdge, history: [directedEdge] },
    ...(copiesByOriginal.get(directedEdge) ?? []),
  ];
  const listBannedTurns = (from: State, exit: number): BannedTurn[] => {
    const suffixKeys = listSuffixKeys([...from.history, exit]);
    const bannedMask = suffixKeys.reduce(
      (mask, key) => mask | (masksByPath.get(key) ?? 0),
      0,
    );
    const next =
      suffixKeys
        .map(key => copiesByPrefix.get(key))
        .find(copy => copy !== undefined) ?? exit;
    return listStates(exit)
      .map(({ directedEdge: to }) => ({
        from: from.directedEdge,
        to,
        modeMask: to === next ? bannedMask : VEHICLE_MASK,
      }))
      .filter(turn => turn.modeMask !== 0);
  };
  return [...nodeIds].flatMap(nodeId => {
    const nodeExits = exits.get(nodeId)!;
    return nodeExits
      .flatMap(exit => listStates(exit ^ 1))
      .flatMap(from => nodeExits.flatMap(exit => listBannedTurns(from, exit)));
  });
}
