import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../../geo';
import { UNITS_PER_DEGREE } from '../polyline';
import { decodeVarints, decodeZigzag } from './bytes';
import type { CellSections } from './sections';

export const METRES_PER_UNIT = METRES_PER_DEGREE / UNITS_PER_DEGREE;
const EDGES_PER_BLOCK = 8;

export interface EdgeProjection {
  edge: number;
  distanceM: number;
  /** Position of the nearest point, as a share of the edge's length. */
  fraction: number;
  /** Of the edge's geometry at that point, in degrees. */
  bearing: number;
  /** Whether the projected point lies to the left of the edge's geometry. */
  isLeft: boolean;
}

/** The length of one unit of longitude relative to one unit of latitude. */
export function getLngScale(latUnits: number): number {
  return Math.cos((latUnits / UNITS_PER_DEGREE) * RADIANS_PER_DEGREE);
}

/**
 * The points of a cell's edges, in units of 1e-5 degrees. Edges are stored in spatial order, so
 * one bounding box for each block of consecutive edges serves as a spatial index.
 */
export class CellGeometry {
  /** Edge `e` has the `lat, lng` pairs from `coordinates[offsets[e]]` up to `coordinates[offsets[e + 1]]`. */
  readonly offsets: Int32Array;
  readonly coordinates: Int32Array;
  private readonly edgeCount: number;
  private blockBounds?: Int32Array;

  constructor(
    sections: CellSections,
    nodeCoordinates: Int32Array,
    startNodes: Int32Array,
  ) {
    const shapeCounts = decodeVarints(sections.shapeCounts);
    const differences = decodeVarints(sections.shapes);
    const edgeCount = shapeCounts.length;
    const offsets = new Int32Array(edgeCount + 1);
    const coordinates = new Int32Array(differences.length + 4 * edgeCount);
    let offset = 0;
    let differenceIndex = 0;
    for (let edge = 0; edge < edgeCount; edge++) {
      const start = 2 * startNodes[2 * edge];
      const end = 2 * startNodes[2 * edge + 1];
      coordinates[offset++] = nodeCoordinates[start];
      coordinates[offset++] = nodeCoordinates[start + 1];
      for (
        const shapeEnd = offset + 2 * shapeCounts[edge];
        offset < shapeEnd;
        offset++
      ) {
        coordinates[offset] =
          coordinates[offset - 2] +
          decodeZigzag(differences[differenceIndex++]);
      }
      coordinates[offset++] = nodeCoordinates[end];
      coordinates[offset++] = nodeCoordinates[end + 1];
      offsets[edge + 1] = offset;
    }
    this.edgeCount = edgeCount;
    this.offsets = offsets;
    this.coordinates = coordinates;
  }

  /** South, west, north and east of each block. */
  private computeBlockBounds(): Int32Array {
    const { offsets, coordinates, edgeCount } = this;
    const bounds = new Int32Array(4 * Math.ceil(edgeCount / EDGES_PER_BLOCK));
    for (let edge = 0; edge < edgeCount; edge += EDGES_PER_BLOCK) {
      const end = offsets[Math.min(edge + EDGES_PER_BLOCK, edgeCount)];
      for (let axis = 0; axis < 2; axis++) {
        let minimum = coordinates[offsets[edge] + axis];
        let maximum = minimum;
        for (let offset = offsets[edge] + axis; offset < end; offset += 2) {
          const value = coordinates[offset];
          minimum = value < minimum ? value : minimum;
          maximum = value > maximum ? value : maximum;
        }
        bounds[(4 * edge) / EDGES_PER_BLOCK + axis] = minimum;
        bounds[(4 * edge) / EDGES_PER_BLOCK + axis + 2] = maximum;
      }
    }
    return bounds;
  }

  /** Projects a point onto every edge within `radiusM` of it. */
  findEdgesNear(lat: number, lng: number, radiusM: number): EdgeProjection[] {
    this.blockBounds ??= this.computeBlockBounds();
    const bounds = this.blockBounds;
    const lngScale = getLngScale(lat);
    const latRadius = radiusM / METRES_PER_UNIT;
    const lngRadius = latRadius / lngScale;
    const projections: EdgeProjection[] = [];
    for (let offset = 0; offset < bounds.length; offset += 4) {
      if (
        bounds[offset] > lat + latRadius ||
        bounds[offset + 2] < lat - latRadius ||
        bounds[offset + 1] > lng + lngRadius ||
        bounds[offset + 3] < lng - lngRadius
      ) {
        continue;
      }
      const firstEdge = (offset / 4) * EDGES_PER_BLOCK;
      const endEdge = Math.min(firstEdge + EDGES_PER_BLOCK, this.edgeCount);
      for (let edge = firstEdge; edge < endEdge; edge++) {
        const projection = this.projectOntoEdge(edge, lat, lng, lngScale);
        if (projection.distanceM <= radiusM) {
          projections.push(projection);
        }
      }
    }
    return projections;
  }

  private projectOntoEdge(
    edge: number,
    lat: number,
    lng: number,
    lngScale: number,
  ): EdgeProjection {
    const { offsets, coordinates } = this;
    const nearest = {
      edge,
      distanceM: Infinity,
      fraction: 0,
      bearing: 0,
      isLeft: false,
    };
    let edgeLength = 0;
    let nearestPosition = 0;
    let nearestEast = 0;
    let nearestNorth = 0;
    for (
      let offset = offsets[edge] + 2;
      offset < offsets[edge + 1];
      offset += 2
    ) {
      const north = coordinates[offset] - coordinates[offset - 2];
      const east =
        (coordinates[offset + 1] - coordinates[offset - 1]) * lngScale;
      const pointNorth = lat - coordinates[offset - 2];
      const pointEast = (lng - coordinates[offset - 1]) * lngScale;
      const length = Math.sqrt(north * north + east * east);
      const share = Math.max(
        0,
        Math.min(
          1,
          (pointNorth * north + pointEast * east) / (length * length || 1),
        ),
      );
      const distanceM =
        Math.sqrt(
          (pointNorth - share * north) ** 2 + (pointEast - share * east) ** 2,
        ) * METRES_PER_UNIT;
      if (distanceM < nearest.distanceM) {
        nearest.distanceM = distanceM;
        nearest.isLeft = east * pointNorth > north * pointEast;
        nearestPosition = edgeLength + share * length;
        nearestEast = east;
        nearestNorth = north;
      }
      edgeLength += length;
    }
    nearest.fraction = nearestPosition / (edgeLength || 1);
    nearest.bearing =
      Math.atan2(nearestEast, nearestNorth) / RADIANS_PER_DEGREE;
    return nearest;
  }

  /** The `lat, lng` pairs of a directed edge in the order of travel. */
  getCoordinates(directedEdge: number): number[] {
    const start = this.offsets[directedEdge >> 1];
    const end = this.offsets[(directedEdge >> 1) + 1];
    const result: number[] = [];
    for (let index = 0; index < end - start; index += 2) {
      const offset = directedEdge & 1 ? end - 2 - index : start + index;
      result.push(this.coordinates[offset], this.coordinates[offset + 1]);
    }
    return result;
  }
}
