import { decodeVarints } from '../cell/bytes';
import {
  Access,
  BEARING_STEP_COUNT,
  CONTROL_RECORD_LENGTH,
  RoadClass,
  RoadFlag,
} from '../cell/format';
import type { RoadCell } from '../cell/RoadCell';
import { decodeRecords } from '../cell/sections';
import type { RoadCosts, Vertices } from './cellGraph';
import {
  ACCESS_PENALTIES_S,
  COST_PER_SECOND,
  FERRY_BOARDING_S,
  Zone,
  type CostModel,
} from './costModel';

const UTURN = BEARING_STEP_COUNT / 2;
const BEARING_MASK = BEARING_STEP_COUNT - 1;

export interface Arcs {
  /** The arcs of vertex `v` are `firstArcs[v]` to `firstArcs[v + 1] - 1`. */
  firstArcs: Int32Array;
  arcTargets: Int32Array;
  arcCosts: Int32Array;
  /** The time that the turn takes, in the unit of cost. */
  arcDelays: Uint16Array;
}

/** What applies at the end of each directed edge. */
interface EdgeEnds {
  delaysS: Uint8Array;
  accesses: Uint8Array;
  bannedExits: (number[] | undefined)[];
}

function decodeEdgeEnds(
  { sections, exits }: RoadCell,
  modeIndex: number,
): EdgeEnds {
  const delaysS = new Uint8Array(exits.length);
  const accesses = new Uint8Array(exits.length);
  const controls = decodeVarints(sections.controls);
  for (let start = 0; start < controls.length; start += CONTROL_RECORD_LENGTH) {
    delaysS[controls[start]] = controls[start + 1 + 2 * modeIndex];
    accesses[controls[start]] = controls[start + 2 + 2 * modeIndex];
  }
  const bannedExits = new Array<number[] | undefined>(exits.length);
  for (const record of decodeRecords(sections.bannedTurns, 3)) {
    if (record[2] & (1 << modeIndex)) {
      (bannedExits[record[0]] ??= []).push(record[1]);
    }
  }
  return { delaysS, accesses, bannedExits };
}

interface Junctions {
  /** By node: the roads that the mode may use in either direction. */
  roadCounts: Uint8Array;
  /** By node: the class of the most important road. */
  topRoadClasses: Uint8Array;
  maximumArcCount: number;
}

function summariseJunctions(
  cell: RoadCell,
  { flags, roadClasses }: RoadCosts,
  vertices: Int32Array,
): Junctions {
  const { nodeCount, firstExits, exits, edgeRoads } = cell;
  const roadCounts = new Uint8Array(nodeCount);
  const topRoadClasses = new Uint8Array(nodeCount);
  let maximumArcCount = 0;
  for (let node = 0, index = 0; node < nodeCount; node++) {
    const end = firstExits[node + 1];
    let roadCount = 0;
    let topRoadClass: number = RoadClass.Ferry;
    let usableEdgeCount = 0;
    for (; index < end; index++) {
      const exit = exits[index];
      const row = 2 * edgeRoads[exit >> 1];
      if (roadClasses[row] < topRoadClass) {
        topRoadClass = roadClasses[row];
      }
      if (vertices[exit] >= 0 || vertices[exit ^ 1] >= 0) {
        usableEdgeCount++;
        roadCount += flags[row] & RoadFlag.Copy ? 0 : 1;
      }
    }
    maximumArcCount += usableEdgeCount * usableEdgeCount;
    roadCounts[node] = roadCount;
    topRoadClasses[node] = topRoadClass;
  }
  return { roadCounts, topRoadClasses, maximumArcCount };
}

/** Lists the permitted turns with their costs. The inner loop makes no calls, because a phone interprets it for every turn of every cell. */
export function buildArcs(
  cell: RoadCell,
  model: CostModel,
  roadCosts: RoadCosts,
  { vertices, directedEdges, edgeCosts }: Vertices,
): Arcs {
  const {
    startNodes,
    firstExits,
    exits,
    bearings,
    edgeRoads,
    edgeLabels,
    bordersByNode,
  } = cell;
  const { turnDurations, turnPenalties, zonePenalties, reversesAtJunctions } =
    model;
  const { zones, roadClasses, flags } = roadCosts;
  const { delaysS, accesses, bannedExits } = decodeEdgeEnds(
    cell,
    model.modeIndex,
  );
  const { roadCounts, topRoadClasses, maximumArcCount } = summariseJunctions(
    cell,
    roadCosts,
    vertices,
  );
  const nameChangePenalty = model.nameChangePenaltyS * COST_PER_SECOND;
  const vertexCount = directedEdges.length;
  const firstArcs = new Int32Array(vertexCount + 1);
  const arcTargets = new Int32Array(maximumArcCount);
  const arcCosts = new Int32Array(maximumArcCount);
  const arcDelays = new Uint16Array(maximumArcCount);
  let arcCount = 0;

  for (let vertex = 0; vertex < vertexCount; firstArcs[++vertex] = arcCount) {
    const entry = directedEdges[vertex];
    const node = startNodes[entry ^ 1];
    const roadCount = roadCounts[node];
    if (roadCount <= 1 && bordersByNode.has(node)) {
      continue;
    }
    const row = 2 * edgeRoads[entry >> 1] + (entry & 1);
    const access = accesses[entry];
    const isBlocked = access === Access.None;
    const isJunction = roadCount > 2;
    const canReverse =
      roadCount === 1 || isBlocked || (isJunction && reversesAtJunctions);
    const topRoadClass = topRoadClasses[node];
    const mustYield =
      isJunction &&
      topRoadClass <= RoadClass.Tertiary &&
      topRoadClass < roadClasses[row];
    const entryDelay =
      (delaysS[entry] + (mustYield ? model.yieldS : 0)) * COST_PER_SECOND;
    const gatePenalty = isBlocked
      ? 0
      : ACCESS_PENALTIES_S[access] * COST_PER_SECOND;
    const sideSign = flags[row] & RoadFlag.LeftHandTraffic ? -1 : 1;
    const arrivalBearing = bearings[entry ^ 1] + UTURN;
    const otherZones = ~zones[row];
    const label = edgeLabels[entry >> 1];
    const banned = bannedExits[entry];

    for (
      let index = firstExits[node], end = firstExits[node + 1];
      index < end;
      index++
    ) {
      const exit = exits[index];
      const target = vertices[exit];
      if (target < 0 || (banned !== undefined && banned.includes(exit))) {
        continue;
      }
      const turn =
        (sideSign * (bearings[exit] - arrivalBearing)) & BEARING_MASK;
      const isReversal = turn === UTURN;
      if (isReversal ? !canReverse : isBlocked) {
        continue;
      }
      let delay = entryDelay;
      let penalty = gatePenalty;
      if (isJunction || isReversal) {
        delay += turnDurations[turn];
        penalty +=
          turnPenalties[turn] +
          (edgeLabels[exit >> 1] === label ? 0 : nameChangePenalty);
      }
      const enteredZones =
        zones[2 * edgeRoads[exit >> 1] + (exit & 1)] & otherZones;
      if (enteredZones !== 0) {
        delay +=
          enteredZones & Zone.Ferry ? FERRY_BOARDING_S * COST_PER_SECOND : 0;
        penalty += zonePenalties[enteredZones];
      }
      arcTargets[arcCount] = target;
      arcDelays[arcCount] = delay;
      arcCosts[arcCount++] = delay + penalty + edgeCosts[target];
    }
  }
  return {
    firstArcs,
    arcTargets: arcTargets.subarray(0, arcCount),
    arcCosts: arcCosts.subarray(0, arcCount),
    arcDelays: arcDelays.subarray(0, arcCount),
  };
}
