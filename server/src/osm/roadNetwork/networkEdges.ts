import type { LatLng } from '@okolo/map-core/geo';
import type { OsmTags, OsmWay } from '@okolo/map-core/osm';
import {
  RoadClass,
  type ByDirection,
  type CellEdge,
  type RoadSigns,
} from '@okolo/map-core/routing';
import { computeLengthM } from './edgeGeometry';
import { findHighway } from './profiles/highways';
import { computeControls } from './profiles/nodeProfile';
import { createWayProfiler } from './profiles/wayProfile';
import type { RoadSource } from './roadSource';
import {
  extractDestinations,
  extractExitNumber,
  extractLabel,
  extractLanes,
  hasSigns,
} from './signs';
import { createSidepathStreetLookup } from './sidepathNames';
import { createSurroundingsLookup, type Surroundings } from './surroundings';
import { isLocated, listWayPoints } from './wayPoints';

/** A stretch of a way between two junctions or controls, before it is cut into cells. */
export interface NetworkEdge extends Pick<
  CellEdge,
  'roads' | 'label' | 'controls' | 'signs'
> {
  wayId: number;
  nodeIds: ByDirection<number>;
  points: LatLng[];
  /** Set for a copy. See `restrictionCopies.ts`. */
  original?: NetworkEdge;
}

interface ProfiledWay extends Pick<CellEdge, 'roads' | 'label'> {
  way: OsmWay;
  points: LatLng[];
  surroundings: Surroundings;
}

function profileWays(ways: OsmWay[]): ProfiledWay[] {
  const getSurroundings = createSurroundingsLookup(ways);
  const findStreetBeside = createSidepathStreetLookup(ways);
  const computeWayRoads = createWayProfiler();
  return ways.flatMap(way => {
    const points = listWayPoints(way);
    const located = points.filter(isLocated);
    const highway = findHighway(way.tags);
    if (!highway || located.length < 2) {
      return [];
    }
    const surroundings = getSurroundings(located[located.length >> 1]);
    const { isUrban, isLeftHandTraffic } = surroundings;
    const roads = computeWayRoads(way.tags, highway, {
      isUrban,
      isLeftHandTraffic,
      ferryLengthM:
        highway.roadClass === RoadClass.Ferry ? computeLengthM(located) : 0,
    });
    if (!roads) {
      return [];
    }
    const label = extractLabel(
      findStreetBeside(way) ?? way.tags,
      surroundings.countryCode,
    );
    return [{ way, points, surroundings, roads, label }];
  });
}

/** The nodes that occur more than once. Sorting takes far less memory than counting in a Map. */
function findSharedNodeIds(ways: ProfiledWay[]): Set<number> {
  const nodeIds = new Float64Array(
    ways.reduce((count, { way }) => count + way.nodeIds.length, 0),
  );
  ways.reduce((offset, { way }) => {
    nodeIds.set(way.nodeIds, offset);
    return offset + way.nodeIds.length;
  }, 0);
  return new Set(
    nodeIds
      .sort()
      .filter((id, index) => index > 0 && id === nodeIds[index - 1]),
  );
}

/** Destinations are signposted where a way starts, and lane arrows apply where it ends. */
function getSigns(
  { way: { tags }, surroundings }: ProfiledWay,
  direction: number,
  isFirst: boolean,
  isLast: boolean,
  startTags: OsmTags | undefined,
): RoadSigns | undefined {
  const destinations = isFirst
    ? extractDestinations(tags, direction, surroundings.countryCode)
    : undefined;
  const exitNumber = isFirst ? extractExitNumber(tags, startTags) : undefined;
  const lanes = isLast ? extractLanes(tags, direction) : undefined;
  return destinations || exitNumber || lanes
    ? { destinations, exitNumber, lanes }
    : undefined;
}

function splitWay(
  profiled: ProfiledWay,
  sharedNodeIds: Set<number>,
  tagsByNodeId: Map<number, OsmTags>,
): NetworkEdge[] {
  const { way, points, roads, label } = profiled;
  const isSigned = hasSigns(way.tags);
  const lastIndex = points.length - 1;
  const edges: NetworkEdge[] = [];
  let start = 0;
  for (let end = 1; end <= lastIndex; end++) {
    // An extract may lack nodes, and no edge may bridge the gap.
    if (!isLocated(points[start]) || !isLocated(points[end])) {
      start = end;
      continue;
    }
    const endTags = tagsByNodeId.get(way.nodeIds[end]);
    const endControls =
      endTags && computeControls(endTags, roads[0].roadClass, 0);
    const hasControl =
      endControls ||
      (endTags && computeControls(endTags, roads[0].roadClass, 1));
    if (
      end < lastIndex &&
      isLocated(points[end + 1]) &&
      !hasControl &&
      !sharedNodeIds.has(way.nodeIds[end])
    ) {
      continue;
    }
    const startTags = tagsByNodeId.get(way.nodeIds[start]);
    if (end - start > 1 || way.nodeIds[start] !== way.nodeIds[end]) {
      edges.push({
        wayId: way.id,
        nodeIds: [way.nodeIds[start], way.nodeIds[end]],
        points: points.slice(start, end + 1),
        roads,
        label,
        controls: [
          endControls,
          startTags && computeControls(startTags, roads[0].roadClass, 1),
        ],
        signs: isSigned
          ? [
              getSigns(profiled, 0, start === 0, end === lastIndex, startTags),
              getSigns(profiled, 1, end === lastIndex, start === 0, endTags),
            ]
          : [undefined, undefined],
      });
    }
    start = end;
  }
  return edges;
}

/** The edges of one way are consecutive and in its order. */
export function buildNetworkEdges({ ways, nodes }: RoadSource): NetworkEdge[] {
  const profiledWays = profileWays(ways);
  const sharedNodeIds = findSharedNodeIds(profiledWays);
  const tagsByNodeId = new Map(nodes.map(node => [node.id, node.tags]));
  return profiledWays.flatMap(way =>
    splitWay(way, sharedNodeIds, tagsByNodeId),
  );
}
