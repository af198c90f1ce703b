import { NumberList } from './numberList';

const UNITS_PER_DEGREE = 1e7;

/**
 * The coordinates of all nodes (16 bytes each) and the node lists of all ways (8 bytes for each
 * reference). Elements must be added in ascending order of id.
 */
export class ElementStore {
  private readonly nodeIds = new NumberList(Float64Array);
  private readonly nodeCoordinates = new NumberList(Int32Array);
  private readonly wayIds = new NumberList(Float64Array);
  private readonly wayEndOffsets = new NumberList(Float64Array);
  private readonly wayNodeIds = new NumberList(Float64Array);

  addNode(id: number, lat: number, lng: number): void {
    this.nodeIds.push(id);
    this.nodeCoordinates.push(Math.round(lng * UNITS_PER_DEGREE));
    this.nodeCoordinates.push(Math.round(lat * UNITS_PER_DEGREE));
  }

  addWay(id: number, nodeIds: number[]): void {
    for (const nodeId of nodeIds) {
      this.wayNodeIds.push(nodeId);
    }
    this.wayIds.push(id);
    this.wayEndOffsets.push(this.wayNodeIds.length);
  }

  /** `lng, lat` pairs, which are NaN for a node that the extract lacks. */
  getCoordinates(nodeIds: number[]): Float64Array {
    const coordinates = new Float64Array(nodeIds.length * 2).fill(NaN);
    nodeIds.forEach((nodeId, index) => {
      const nodeIndex = this.nodeIds.findIndex(nodeId);
      if (nodeIndex >= 0) {
        coordinates[index * 2] =
          this.nodeCoordinates.get(nodeIndex * 2) / UNITS_PER_DEGREE;
        coordinates[index * 2 + 1] =
          this.nodeCoordinates.get(nodeIndex * 2 + 1) / UNITS_PER_DEGREE;
      }
    });
    return coordinates;
  }

  findWayNodeIds(wayId: number): number[] | null {
    const wayIndex = this.wayIds.findIndex(wayId);
    if (wayIndex < 0) {
      return null;
    }
    const startOffset =
      wayIndex === 0 ? 0 : this.wayEndOffsets.get(wayIndex - 1);
    const length = this.wayEndOffsets.get(wayIndex) - startOffset;
    return Array.from({ length }, (_, index) =>
      this.wayNodeIds.get(startOffset + index),
    );
  }
}
