import { computeBbox, getTileAt, type LatLng } from '@okolo/map-core/geo';
import type { OsmNode, OsmRelation, OsmWay } from '@okolo/map-core/osm';
import { ROUTING_CELL_ZOOM } from '@okolo/map-core/routing';
import { deserialize, serialize } from 'node:v8';
import { deflateSync, inflateSync } from 'node:zlib';
import { findHighway } from './profiles/highways';
import { isRoadNode } from './profiles/nodeProfile';
import { getWayPoint, listLocatedPoints } from './wayPoints';

const ELEMENTS_PER_BATCH = 20_000;

/** A rectangle of cells, with both bounds included. */
export interface CellRange {
  minimumX: number;
  minimumY: number;
  maximumX: number;
  maximumY: number;
}

/** The elements of an extract that make up its road network. */
export interface RoadSource {
  nodes: OsmNode[];
  ways: OsmWay[];
  restrictions: OsmRelation[];
}

/** Keeps the elements that routing needs. */
export class RoadSourceCollector implements RoadSource {
  readonly nodes: OsmNode[] = [];
  readonly ways: OsmWay[] = [];
  readonly restrictions: OsmRelation[] = [];

  addNode(node: OsmNode): void {
    if (isRoadNode(node.tags)) {
      this.nodes.push(node);
    }
  }

  addWay(way: OsmWay): void {
    if (findHighway(way.tags)) {
      this.ways.push(way);
    }
  }

  addRelation(relation: OsmRelation): void {
    if (relation.tags.type?.startsWith('restriction')) {
      this.restrictions.push(relation);
    }
  }
}

export function* encodeSourceBatches({
  nodes,
  ways,
  restrictions,
}: RoadSource): Generator<Buffer> {
  const elementCount = Math.max(nodes.length, ways.length, restrictions.length);
  for (let start = 0; start < elementCount; start += ELEMENTS_PER_BATCH) {
    const end = start + ELEMENTS_PER_BATCH;
    const batch: RoadSource = {
      nodes: nodes.slice(start, end),
      ways: ways.slice(start, end),
      restrictions: restrictions.slice(start, end),
    };
    // V8's format is backward compatible, and keeps typed arrays and NaN.
    yield deflateSync(serialize(batch), { level: 1 });
  }
}

export function decodeSourceBatch(bytes: Uint8Array): RoadSource {
  return deserialize(inflateSync(bytes));
}

/** Null when no node of any way has a location. */
export function computeCellRange(ways: OsmWay[]): CellRange | null {
  const corners: LatLng[] = ways.flatMap(way => {
    const points = listLocatedPoints(way);
    const [west, south, east, north] = computeBbox(points);
    return points.length > 0
      ? [
          { lat: south, lng: west },
          { lat: north, lng: east },
        ]
      : [];
  });
  if (corners.length === 0) {
    return null;
  }
  const [west, south, east, north] = computeBbox(corners);
  const first = getTileAt({ lat: north, lng: west }, ROUTING_CELL_ZOOM);
  const last = getTileAt({ lat: south, lng: east }, ROUTING_CELL_ZOOM);
  // The margin holds points that rounding moves across a border.
  return {
    minimumX: first.x - 1,
    minimumY: first.y - 1,
    maximumX: last.x + 1,
    maximumY: last.y + 1,
  };
}

/** Whether `way` has the same nodes as a stretch of `other`, which some tools leave when they clip a way. */
function isClippedFrom(way: OsmWay, other: OsmWay): boolean {
  const start = other.nodeIds.indexOf(way.nodeIds[0]);
  return (
    start >= 0 &&
    way.nodeIds.length < other.nodeIds.length &&
    way.nodeIds.every((id, index) => id === other.nodeIds[start + index])
  );
}

/** Takes the newer way, and from the older one the nodes that the newer extract lacks. */
function mergeWays(older: OsmWay, newer: OsmWay): OsmWay {
  const { nodeIds } = isClippedFrom(newer, older) ? older : newer;
  const points = new Map<number, LatLng>();
  for (const way of [older, newer]) {
    way.nodeIds.forEach((id, index) => {
      if (!Number.isNaN(way.coordinates[2 * index])) {
        points.set(id, getWayPoint(way, index));
      }
    });
  }
  const coordinates = Float64Array.from(
    nodeIds.flatMap(id => [
      points.get(id)?.lng ?? NaN,
      points.get(id)?.lat ?? NaN,
    ]),
  );
  return { ...newer, nodeIds, coordinates };
}

function mergeById<Element extends { id: number }>(
  elements: Element[],
  merge: (older: Element, newer: Element) => Element = (_, newer) => newer,
): Element[] {
  const elementsById = new Map<number, Element>();
  for (const element of elements) {
    const older = elementsById.get(element.id);
    elementsById.set(element.id, older ? merge(older, element) : element);
  }
  return [...elementsById.values()].sort(
    (first, second) => first.id - second.id,
  );
}

/** `sources` are ordered from the oldest import. The result has each element once, ordered by id. */
export function mergeSources(sources: RoadSource[]): RoadSource {
  return {
    nodes: mergeById(sources.flatMap(source => source.nodes)),
    ways: mergeById(
      sources.flatMap(source => source.ways),
      mergeWays,
    ),
    restrictions: mergeById(sources.flatMap(source => source.restrictions)),
  };
}
