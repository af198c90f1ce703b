// Multipolygon assembly. Member ways are joined at shared end nodes, and the rings are nested by
// containment, because roles are often missing or wrong.
import {
  computeBbox,
  computeDistanceM,
  containsPoint,
  type Bbox,
} from '@okolo/map-core/geo';
import {
  computeLineLengthM,
  computeRingAreaM2,
  isInsideRing,
  toLatLng,
  type Line,
  type Polygon,
} from './measure';

const MINIMUM_RING_LENGTH = 4;
/** A clipped ring is closed by a straight line of at most this fraction of its length. */
const MAXIMUM_GAP_RATIO = 0.75;
const CONTAINMENT_SAMPLE_COUNT = 5;

/** Joins lists of node ids into the longest chains, reversing them as needed. */
export function joinWays(ways: number[][]): number[][] {
  const waysByEndNode = new Map<number, number[][]>();
  for (const way of ways) {
    for (const nodeId of [way[0], way[way.length - 1]]) {
      waysByEndNode.set(nodeId, [...(waysByEndNode.get(nodeId) ?? []), way]);
    }
  }
  const isClosed = (way: number[]): boolean => way[0] === way[way.length - 1];
  const unusedWays = new Set(ways);
  const extendChain = (chain: number[]): number[] => {
    while (!isClosed(chain)) {
      const endNodeId = chain[chain.length - 1];
      const nextWay = waysByEndNode
        .get(endNodeId)
        ?.find(way => unusedWays.has(way) && !isClosed(way));
      if (!nextWay) {
        break;
      }
      unusedWays.delete(nextWay);
      const nodeIds =
        nextWay[0] === endNodeId ? nextWay : [...nextWay].reverse();
      nodeIds.slice(1).forEach(nodeId => chain.push(nodeId));
    }
    return chain;
  };

  const chains: number[][] = [];
  for (const way of unusedWays) {
    unusedWays.delete(way);
    chains.push(extendChain(extendChain([...way]).reverse()));
  }
  return chains;
}

/** Closes `line` if the extract has cut it. Null when too little of the ring is known. */
export function closeRing(line: Line): Line | null {
  if (line.length < MINIMUM_RING_LENGTH - 1) {
    return null;
  }
  const first = line[0];
  const last = line[line.length - 1];
  if (first[0] === last[0] && first[1] === last[1]) {
    return line.length >= MINIMUM_RING_LENGTH ? line : null;
  }
  const gapM = computeDistanceM(toLatLng(first), toLatLng(last));
  return gapM <= computeLineLengthM(line) * MAXIMUM_GAP_RATIO
    ? [...line, first]
    : null;
}

/** Decided by a majority of vertices, because rings may touch. */
function containsRing(outerRing: Line, outerBbox: Bbox, ring: Line): boolean {
  if (!containsPoint(outerBbox, toLatLng(ring[0]))) {
    return false;
  }
  let insideCount = 0;
  for (let sample = 0; sample < CONTAINMENT_SAMPLE_COUNT; sample++) {
    const position =
      ring[Math.floor((sample * (ring.length - 1)) / CONTAINMENT_SAMPLE_COUNT)];
    insideCount += Number(isInsideRing(position, outerRing));
  }
  return insideCount > CONTAINMENT_SAMPLE_COUNT / 2;
}

/** A ring inside an outer ring is its hole, and a ring inside a hole is an outer ring again. Largest first. */
export function nestRings(rings: Line[]): Polygon[] {
  const entries = rings
    .map(ring => ({
      ring,
      areaM2: computeRingAreaM2(ring),
      bbox: computeBbox(ring.map(toLatLng)),
    }))
    .sort((a, b) => b.areaM2 - a.areaM2);
  const polygonsByOuterRing = new Map<Line, Polygon>();
  entries.forEach(({ ring }, index) => {
    let parentIndex = index - 1;
    while (
      parentIndex >= 0 &&
      !containsRing(entries[parentIndex].ring, entries[parentIndex].bbox, ring)
    ) {
      parentIndex--;
    }
    const parentPolygon =
      parentIndex >= 0 && polygonsByOuterRing.get(entries[parentIndex].ring);
    if (parentPolygon) {
      parentPolygon.push(ring);
    } else {
      polygonsByOuterRing.set(ring, [ring]);
    }
  });
  return [...polygonsByOuterRing.values()];
}
