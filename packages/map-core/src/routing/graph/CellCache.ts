import { RoadCell } from '../cell/RoadCell';
import {
  listLinkedCellIds,
  splitSections,
  type CellSections,
} from '../cell/sections';
import { getCellTile } from '../cellGrid';
import type { CellSource } from '../types';
import { buildCellGraph, type CellGraph } from './cellGraph';
import type { CostModel } from './costModel';
import { decodeLandmarkTable } from './landmarkTable';

// Measured on city extracts, with geometry and text decoded.
const DECODED_BYTES_PER_CELL_BYTE = 7;
const ENTRY_OVERHEAD_BYTES = 200;

interface Entry {
  /** Null for a cell that the source lacks. */
  sections: CellSections | null;
  linkedCellIds: number[];
  cell?: RoadCell;
  graphsByModelKey: Map<number, CellGraph>;
  sizeBytes: number;
}

export function getGraphSizeBytes(graph: CellGraph): number {
  const {
    vertices,
    directedEdges,
    edgeCosts,
    firstArcs,
    arcTargets,
    arcCosts,
    arcDelays,
    landmarks,
  } = graph;
  return [
    vertices,
    directedEdges,
    edgeCosts,
    firstArcs,
    arcTargets,
    arcCosts,
    arcDelays,
  ].reduce(
    (sum, array) => sum + array.buffer.byteLength,
    landmarks?.potentials.buffer.byteLength ?? 0,
  );
}

/** Keeps the most recently used cells and their graphs, within `capacityBytes`. */
export class CellCache {
  /** Ordered from the least to the most recently used. */
  private readonly entries = new Map<number, Entry>();
  private sizeBytes = 0;

  constructor(
    private readonly source: CellSource,
    private readonly capacityBytes: number,
  ) {}

  /** Null for a cell that the source lacks. It does not decode the cell. */
  async loadLinkedCellIds(cellId: number): Promise<number[] | null> {
    const entry = await this.loadEntry(cellId);
    return entry.sections && entry.linkedCellIds;
  }

  /** `yieldIfDue` is awaited between the two long computations. */
  async loadGraph(
    cellId: number,
    model: CostModel,
    yieldIfDue?: () => Promise<void>,
  ): Promise<CellGraph | null> {
    const entry = await this.loadEntry(cellId);
    if (!entry.sections) {
      return null;
    }
    if (!entry.graphsByModelKey.has(model.key)) {
      const landmarks = await this.source.loadLandmarks?.(
        getCellTile(cellId),
        model.mode,
      );
      entry.cell ??= new RoadCell(cellId, entry.sections);
      await yieldIfDue?.();
      const graph = buildCellGraph(
        entry.cell,
        model,
        landmarks && decodeLandmarkTable(landmarks),
      );
      this.removeEntry(cellId);
      entry.graphsByModelKey.set(model.key, graph);
      entry.sizeBytes += getGraphSizeBytes(graph);
      this.addEntry(cellId, entry);
    }
    return entry.graphsByModelKey.get(model.key)!;
  }

  private async loadEntry(cellId: number): Promise<Entry> {
    const entry = this.entries.get(cellId) ?? (await this.readEntry(cellId));
    this.removeEntry(cellId);
    this.addEntry(cellId, entry);
    return entry;
  }

  private async readEntry(cellId: number): Promise<Entry> {
    const bytes = await this.source.loadCell(getCellTile(cellId));
    const sections = bytes && splitSections(bytes);
    return {
      sections,
      linkedCellIds: sections ? listLinkedCellIds(cellId, sections) : [],
      graphsByModelKey: new Map(),
      sizeBytes:
        ENTRY_OVERHEAD_BYTES +
        (bytes?.length ?? 0) * DECODED_BYTES_PER_CELL_BYTE,
    };
  }

  private addEntry(cellId: number, entry: Entry): void {
    this.entries.set(cellId, entry);
    this.sizeBytes += entry.sizeBytes;
    while (this.sizeBytes > this.capacityBytes) {
      this.removeEntry(this.entries.keys().next().value!);
    }
  }

  private removeEntry(cellId: number): void {
    this.sizeBytes -= this.entries.get(cellId)?.sizeBytes ?? 0;
    this.entries.delete(cellId);
  }
}
