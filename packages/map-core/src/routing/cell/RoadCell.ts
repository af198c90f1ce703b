import { decodeText, decodeVarints, decodeZigzag } from './bytes';
import { CellGeometry } from './CellGeometry';
import {
  NEIGHBOUR_OFFSETS,
  ROAD_ROW_SIZE,
  RoadField,
  type CellText,
  type RoadLabel,
  type RoadSigns,
} from './format';
import { decodeRecords, type CellSections } from './sections';

export interface Border {
  /** The directed edge that ends at the border node. */
  directedEdge: number;
  neighbourId: number;
  /** Equal in both cells. */
  key: number;
}

// A cell spans fewer than 2^13 coordinate units, so the low bits identify a point in it.
const KEY_AXIS_RANGE = 2 ** 13;

/** A decoded cell; see `format.ts`. Geometry and text are decoded on first use, since a search needs neither. */
export class RoadCell {
  readonly edgeCount: number;
  readonly nodeCount: number;
  /** `lat, lng` pairs by node, in units of 1e-5 degrees. */
  readonly nodeCoordinates: Int32Array;
  /** The node at which each directed edge starts. It ends at `startNodes[directedEdge ^ 1]`. */
  readonly startNodes: Int32Array;
  /** The bearing with which each directed edge leaves its start node. */
  readonly bearings: Uint8Array;
  readonly lengthsDm: Int32Array;
  readonly edgeRoads: Int32Array;
  readonly edgeLabels: Int32Array;
  readonly roads: Uint8Array;
  /** The directed edges that start at node `n` are `exits[firstExits[n]]` to `exits[firstExits[n + 1] - 1]`. */
  readonly firstExits: Int32Array;
  readonly exits: Int32Array;
  readonly bordersByNode = new Map<number, Border>();
  readonly bordersByKey = new Map<number, Border>();
  readonly originalsByCopy = new Map<number, number>();
  private decodedGeometry?: CellGeometry;
  private decodedText?: CellText;

  constructor(
    readonly id: number,
    readonly sections: CellSections,
  ) {
    this.bearings = sections.bearings;
    this.roads = sections.roads;
    this.lengthsDm = decodeVarints(sections.lengths);
    this.edgeRoads = decodeVarints(sections.edgeRoads);
    this.edgeLabels = decodeDifferences(sections.edgeLabels, 1);
    this.nodeCoordinates = decodeDifferences(sections.nodes, 2);
    this.edgeCount = this.lengthsDm.length;
    this.nodeCount = this.nodeCoordinates.length / 2;
    this.startNodes = decodeStartNodes(sections.edgeNodes);
    [this.firstExits, this.exits] = groupIndexesByValue(
      this.startNodes,
      this.nodeCount,
    );
    for (const record of decodeRecords(sections.borders, 3)) {
      this.addBorder(record[0], record[1], record[2]);
    }
    for (const record of decodeRecords(sections.copies, 2)) {
      this.originalsByCopy.set(record[0], record[1]);
    }
  }

  private addBorder(
    directedEdge: number,
    neighbourIndex: number,
    ordinal: number,
  ): void {
    const node = this.startNodes[directedEdge ^ 1];
    const lat = this.nodeCoordinates[2 * node] & (KEY_AXIS_RANGE - 1);
    const lng = this.nodeCoordinates[2 * node + 1] & (KEY_AXIS_RANGE - 1);
    const key = (ordinal * KEY_AXIS_RANGE + lat) * KEY_AXIS_RANGE + lng;
    const border = {
      directedEdge,
      neighbourId: this.id + NEIGHBOUR_OFFSETS[neighbourIndex],
      key,
    };
    this.bordersByNode.set(node, border);
    this.bordersByKey.set(key, border);
  }

  get geometry(): CellGeometry {
    this.decodedGeometry ??= new CellGeometry(
      this.sections,
      this.nodeCoordinates,
      this.startNodes,
    );
    return this.decodedGeometry;
  }

  private get text(): CellText {
    this.decodedText ??= JSON.parse(decodeText(this.sections.text)) as CellText;
    return this.decodedText;
  }

  getRoadField(directedEdge: number, field: number): number {
    const row = 2 * this.edgeRoads[directedEdge >> 1] + (directedEdge & 1);
    return this.roads[row * ROAD_ROW_SIZE + field];
  }

  getFlags(directedEdge: number): number {
    return (
      this.getRoadField(directedEdge, RoadField.FlagsLow) |
      (this.getRoadField(directedEdge, RoadField.FlagsHigh) << 8)
    );
  }

  getLabel(directedEdge: number): RoadLabel {
    return this.text.labels[this.edgeLabels[directedEdge >> 1]];
  }

  getSigns(directedEdge: number): RoadSigns | undefined {
    return this.text.signsByDirectedEdge[directedEdge];
  }

  /** For a copy, the directed edge that it duplicates. Otherwise `directedEdge` itself. */
  getOriginal(directedEdge: number): number {
    const edge = directedEdge >> 1;
    return 2 * (this.originalsByCopy.get(edge) ?? edge) + (directedEdge & 1);
  }
}

/** Decodes values that are stored as the difference from the value `stride` positions before. */
function decodeDifferences(section: Uint8Array, stride: number): Int32Array {
  const values = decodeVarints(section);
  for (let index = 0, count = values.length; index < count; index++) {
    values[index] =
      decodeZigzag(values[index]) +
      (index < stride ? 0 : values[index - stride]);
  }
  return values;
}

function decodeStartNodes(section: Uint8Array): Int32Array {
  const nodes = decodeVarints(section);
  let nodeCount = 0;
  for (let index = 0, count = nodes.length; index < count; index++) {
    const distanceBack = nodes[index];
    nodes[index] = distanceBack === 0 ? nodeCount++ : nodeCount - distanceBack;
  }
  return nodes;
}

/** A counting sort. The indexes at which `values` holds `v` are `indexes[starts[v]]` to `indexes[starts[v + 1] - 1]`. */
export function groupIndexesByValue(
  values: Int32Array,
  valueCount: number,
): [starts: Int32Array, indexes: Int32Array] {
  const count = values.length;
  const starts = new Int32Array(valueCount + 1);
  for (let index = 0; index < count; index++) {
    starts[values[index]]++;
  }
  for (let value = 1; value <= valueCount; value++) {
    starts[value] += starts[value - 1];
  }
  const indexes = new Int32Array(count);
  for (let index = count - 1; index >= 0; index--) {
    indexes[--starts[values[index]]] = index;
  }
  return [starts, indexes];
}
