import { ByteWriter, encodeText, encodeVarints } from './bytes';
import {
  COST_FACTOR_UNIT,
  ROUTING_FORMAT_VERSION,
  SECTION_NAMES,
  type CellText,
  type Control,
  type DirectedRoad,
  type RoadLabel,
  type RoadSigns,
  type SectionName,
} from './format';

export interface CellNode {
  /** Set for a border node. `ordinal` tells apart border nodes with equal coordinates. */
  border?: { neighbourIndex: number; ordinal: number };
}

/** Values for the forward and the backward direction. */
export type ByDirection<Value> = [Value, Value];

export interface CellEdge {
  /** Edges meet where they share a node object. */
  nodes: ByDirection<CellNode>;
  /** `lat, lng` pairs in units of 1e-5 degrees, both nodes included. */
  coordinates: number[];
  lengthDm: number;
  bearings: ByDirection<number>;
  roads: ByDirection<DirectedRoad>;
  label: RoadLabel;
  controls: ByDirection<Control[] | undefined>;
  signs: ByDirection<RoadSigns | undefined>;
  original?: CellEdge;
}

export interface CellTurn {
  from: CellEdge;
  fromDirection: number;
  to: CellEdge;
  toDirection: number;
  modeMask: number;
}

type Sections<Name extends SectionName> = Record<Name, number[]>;

/** Returns the index of `key` in insertion order, and inserts a new key. */
function internKey<Key>(indexes: Map<Key, number>, key: Key): number {
  const index = indexes.get(key) ?? indexes.size;
  indexes.set(key, index);
  return index;
}

function encodeTopology(
  edges: CellEdge[],
): Sections<'nodes' | 'edgeNodes' | 'borders'> {
  const nodeIndexes = new Map<CellNode, number>();
  const nodes = new ByteWriter();
  const edgeNodes = new ByteWriter();
  const borders: number[] = [];
  let previous = [0, 0];
  edges.forEach((edge, edgeIndex) => {
    edge.nodes.forEach((node, end) => {
      const nodeCount = nodeIndexes.size;
      const distanceBack = nodeCount - internKey(nodeIndexes, node);
      edgeNodes.writeUnsigned(distanceBack);
      if (distanceBack === 0) {
        const point =
          end === 0 ? edge.coordinates.slice(0, 2) : edge.coordinates.slice(-2);
        nodes.writeSigned(point[0] - previous[0]);
        nodes.writeSigned(point[1] - previous[1]);
        previous = point;
      }
      if (node.border) {
        borders.push(
          2 * edgeIndex + 1 - end,
          node.border.neighbourIndex,
          node.border.ordinal,
        );
      }
    });
  });
  return {
    nodes: nodes.bytes,
    edgeNodes: edgeNodes.bytes,
    borders: encodeVarints(borders),
  };
}

function encodeShapes(edges: CellEdge[]): Sections<'shapeCounts' | 'shapes'> {
  const shapes = new ByteWriter();
  for (const { coordinates } of edges) {
    for (let index = 2; index < coordinates.length - 2; index++) {
      shapes.writeSigned(coordinates[index] - coordinates[index - 2]);
    }
  }
  return {
    shapeCounts: encodeVarints(
      edges.map(edge => edge.coordinates.length / 2 - 2),
    ),
    shapes: shapes.bytes,
  };
}

function encodeRoadRow({
  roadClass,
  flags,
  speedLimitKmh,
  travelByMode,
}: DirectedRoad): string {
  const toByte = (value: number): number =>
    Math.max(1, Math.min(255, Math.round(value)));
  return String.fromCharCode(
    roadClass,
    flags & 0xff,
    flags >> 8,
    speedLimitKmh && toByte(speedLimitKmh),
    ...travelByMode.map(travel => travel.access),
    ...travelByMode.map(travel => toByte(travel.speedKmh)),
    ...travelByMode.map(travel => toByte(travel.costFactor * COST_FACTOR_UNIT)),
  );
}

function encodeRoads(edges: CellEdge[]): Sections<'edgeRoads' | 'roads'> {
  const rowIndexes = new Map<string, number>();
  // Many edges share one object, which is then encoded once.
  const indexesByObject = new Map<CellEdge['roads'], number>();
  const edgeRoads = edges.map(({ roads }) => {
    const index =
      indexesByObject.get(roads) ??
      internKey(rowIndexes, encodeRoadRow(roads[0]) + encodeRoadRow(roads[1]));
    indexesByObject.set(roads, index);
    return index;
  });
  return {
    edgeRoads: encodeVarints(edgeRoads),
    roads: Array.from([...rowIndexes.keys()].join(''), byte =>
      byte.charCodeAt(0),
    ),
  };
}

function encodeLabels(edges: CellEdge[]): Sections<'edgeLabels' | 'text'> {
  const text: CellText = { labels: [{}], signsByDirectedEdge: {} };
  const labelIndexes = new Map([['{}', 0]]);
  const edgeLabels = new ByteWriter();
  let previousIndex = 0;
  edges.forEach(({ label, signs }, edgeIndex) => {
    const index =
      edges[edgeIndex - 1]?.label === label
        ? previousIndex
        : internKey(labelIndexes, JSON.stringify(label));
    text.labels[index] = label;
    edgeLabels.writeSigned(index - previousIndex);
    previousIndex = index;
    signs.forEach((directedSigns, direction) => {
      if (directedSigns) {
        text.signsByDirectedEdge[2 * edgeIndex + direction] = directedSigns;
      }
    });
  });
  return {
    edgeLabels: edgeLabels.bytes,
    text: encodeText(JSON.stringify(text)),
  };
}

function encodeRules(
  edges: CellEdge[],
  bannedTurns: CellTurn[],
): Sections<'bannedTurns' | 'controls' | 'copies'> {
  const edgeIndexes = new Map(edges.map((edge, index) => [edge, index]));
  const controls: number[] = [];
  const copies: number[] = [];
  edges.forEach((edge, edgeIndex) => {
    edge.controls.forEach((controlByMode, direction) => {
      if (controlByMode) {
        controls.push(
          2 * edgeIndex + direction,
          ...controlByMode.flatMap(({ delayS, access }) => [delayS, access]),
        );
      }
    });
    if (edge.original) {
      copies.push(edgeIndex, edgeIndexes.get(edge.original)!);
    }
  });
  const turns = bannedTurns.flatMap(turn => [
    2 * edgeIndexes.get(turn.from)! + turn.fromDirection,
    2 * edgeIndexes.get(turn.to)! + turn.toDirection,
    turn.modeMask,
  ]);
  return {
    bannedTurns: encodeVarints(turns),
    controls: encodeVarints(controls),
    copies: encodeVarints(copies),
  };
}

/** Neighbouring `edges` should be near each other, which keeps differences small and snapping fast. */
export function encodeCell(
  edges: CellEdge[],
  bannedTurns: CellTurn[],
): Uint8Array {
  const sections: Sections<SectionName> = {
    ...encodeTopology(edges),
    ...encodeShapes(edges),
    ...encodeRoads(edges),
    ...encodeLabels(edges),
    ...encodeRules(edges, bannedTurns),
    lengths: encodeVarints(edges.map(edge => edge.lengthDm)),
    bearings: edges.flatMap(edge => edge.bearings),
  };
  const bytes = new Uint8Array(
    SECTION_NAMES.reduce((size, name) => size + 4 + sections[name].length, 1),
  );
  const view = new DataView(bytes.buffer);
  bytes[0] = ROUTING_FORMAT_VERSION;
  let offset = 1;
  for (const name of SECTION_NAMES) {
    view.setUint32(offset, sections[name].length, true);
    bytes.set(sections[name], offset + 4);
    offset += 4 + sections[name].length;
  }
  return bytes;
}
