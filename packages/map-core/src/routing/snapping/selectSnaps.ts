/**
 * Chooses an edge for each waypoint. The nearest edge may lie in an enclave, such as a fenced car
 * park or a road behind a banned turn, so a small flood fill measures where each candidate leads.
 * Candidates are collected outwards until one is open to the wider network. The choice is the
 * nearest combination in which each waypoint can reach the next, so an enclave or a small island
 * still routes within itself.
 */
import {
  getVertexKey,
  predecessors,
  successors,
  type CellVertex,
  type RoadGraph,
  type Traversal,
} from '../graph/RoadGraph';
import { RouteFailureError } from '../routeFailure';
import type { RouteWaypoint } from '../types';
import { findSnaps, listArrivals, listDepartures, type Snap } from './snap';

/** The last radius is the furthest that a waypoint may be from a road. */
const SEARCH_RADII_M = [25, 250, 1000];
/** How much further than the nearest road its substitute may be. */
const MAXIMUM_SUBSTITUTE_OFFSET_M = 200;
const MAXIMUM_ENCLAVE_VERTEX_COUNT = 300;

/** The keys of all vertices that a flood fill reached, or null when it did not end within the limit. */
type Enclave = Set<number> | null;

interface Candidate {
  snap: Snap;
  departures: CellVertex[];
  arrivals: CellVertex[];
  outbound: Enclave;
  inbound: Enclave;
}

async function findEnclave(
  roadGraph: RoadGraph,
  traversal: Traversal,
  starts: CellVertex[],
): Promise<Enclave> {
  const queue = [...starts];
  const keys = new Set(starts.map(getVertexKey));
  for (let index = 0; index < queue.length; index++) {
    const from = queue[index];
    if (keys.size > MAXIMUM_ENCLAVE_VERTEX_COUNT) {
      return null;
    }
    let adjacent = traversal.listWithinCell(from);
    const border = adjacent.length === 0 && traversal.findBorder(from);
    if (border) {
      const neighbour = await roadGraph.loadCellGraph(border.neighbourId);
      if (!neighbour) {
        return null;
      }
      adjacent = traversal.listAcrossBorder(from, border, neighbour);
    }
    for (const next of adjacent) {
      if (keys.size < keys.add(getVertexKey(next)).size) {
        queue.push(next);
      }
    }
  }
  return keys;
}

function containsAny(enclave: Set<number>, vertices: CellVertex[]): boolean {
  return vertices.some(vertex => enclave.has(getVertexKey(vertex)));
}

/** Whether `vertices` lead nowhere that the start of `enclave` does not. */
function isWithin(enclave: Enclave, vertices: CellVertex[]): boolean {
  return (
    !enclave || vertices.every(vertex => enclave.has(getVertexKey(vertex)))
  );
}

async function listCandidates(
  roadGraph: RoadGraph,
  waypoints: RouteWaypoint[],
  index: number,
): Promise<Candidate[]> {
  const { lat, lng } = waypoints[index];
  const heading = index === 0 ? waypoints[index].heading : undefined;
  const candidates: Candidate[] = [];
  let previousRadiusM = -1;
  for (const radiusM of SEARCH_RADII_M) {
    for (const snap of await findSnaps(
      roadGraph,
      { lat, lng, heading },
      radiusM,
    )) {
      if (
        snap.scoreM >
        (candidates[0]?.snap.scoreM ?? Infinity) + MAXIMUM_SUBSTITUTE_OFFSET_M
      ) {
        return candidates;
      }
      const departures = listDepartures(snap, heading, roadGraph.model);
      const arrivals = listArrivals(snap);
      const isRedundant = candidates.some(
        ({ outbound, inbound }) =>
          isWithin(outbound, departures) && isWithin(inbound, arrivals),
      );
      if (snap.scoreM <= previousRadiusM || isRedundant) {
        continue;
      }
      const outbound =
        index < waypoints.length - 1
          ? await findEnclave(roadGraph, successors, departures)
          : null;
      const inbound =
        index > 0 ? await findEnclave(roadGraph, predecessors, arrivals) : null;
      candidates.push({ snap, departures, arrivals, outbound, inbound });
      if (!outbound && !inbound) {
        return candidates;
      }
    }
    previousRadiusM = radiusM;
  }
  return candidates;
}

function canReach(from: Candidate, to: Candidate): boolean {
  return (
    (!from.outbound || containsAny(from.outbound, to.arrivals)) &&
    (!to.inbound || containsAny(to.inbound, from.departures))
  );
}

function sumScoresM(chain: Candidate[]): number {
  return chain.reduce((sum, { snap }) => sum + snap.scoreM, 0);
}

export async function selectSnaps(
  roadGraph: RoadGraph,
  waypoints: RouteWaypoint[],
): Promise<Snap[]> {
  const candidateLists: Candidate[][] = [];
  for (
    let waypointIndex = 0;
    waypointIndex < waypoints.length;
    waypointIndex++
  ) {
    candidateLists.push(
      await listCandidates(roadGraph, waypoints, waypointIndex),
    );
    if (candidateLists[waypointIndex].length === 0) {
      throw new RouteFailureError({
        code: 'waypoint_far_from_road',
        waypointIndex,
      });
    }
  }
  // The nearest chain that ends at each candidate of the current waypoint, the nearest first.
  let chains = candidateLists[0].map(candidate => [candidate]);
  candidateLists.slice(1).forEach((candidates, legIndex) => {
    chains = candidates
      .flatMap(candidate => {
        const chain = chains.find(previous =>
          canReach(previous[legIndex], candidate),
        );
        return chain ? [[...chain, candidate]] : [];
      })
      .sort((first, second) => sumScoresM(first) - sumScoresM(second));
    if (chains.length === 0) {
      throw new RouteFailureError({ code: 'no_route', legIndex });
    }
  });
  return chains[0].map(({ snap }) => snap);
}
