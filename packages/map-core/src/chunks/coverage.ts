import {
  getTileAt,
  getTileBbox,
  splitAtAntimeridian,
  type Bbox,
  type LatLng,
  type Tile,
} from '../geo';
import { CELL_ZOOM } from './format';

/** Keeps a box off its cells' edges, where it would touch their neighbours. */
const EDGE_INSET_DEGREES = 1e-5;

/** A rectangle of cells. All bounds are inclusive. */
export interface CellRange {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** The cells that `bbox` touches: one range, or two across the antimeridian. */
export function getCellRanges(bbox: Bbox): CellRange[] {
  return splitAtAntimeridian(bbox).map(([west, south, east, north]) => {
    const first = getTileAt({ lat: north, lng: west }, CELL_ZOOM);
    const last = getTileAt({ lat: south, lng: east }, CELL_ZOOM);
    return { minX: first.x, minY: first.y, maxX: last.x, maxY: last.y };
  });
}

/** The cells within `tile`, or the one cell that holds it. */
export function getTileCellRange({ z, x, y }: Tile): CellRange {
  const cellsPerTile = 2 ** (CELL_ZOOM - z);
  return {
    minX: Math.floor(x * cellsPerTile),
    minY: Math.floor(y * cellsPerTile),
    maxX: Math.ceil((x + 1) * cellsPerTile) - 1,
    maxY: Math.ceil((y + 1) * cellsPerTile) - 1,
  };
}

/** A box that touches exactly the cells of the range. */
export function getCellRangeBbox({ minX, minY, maxX, maxY }: CellRange): Bbox {
  const [west, , , north] = getTileBbox({ z: CELL_ZOOM, x: minX, y: minY });
  const [, south, east] = getTileBbox({ z: CELL_ZOOM, x: maxX, y: maxY });
  return [
    west + EDGE_INSET_DEGREES,
    south + EDGE_INSET_DEGREES,
    east - EDGE_INSET_DEGREES,
    north - EDGE_INSET_DEGREES,
  ];
}

/** Boxes that touch the same cells give equal results. */
export function snapToCells(bbox: Bbox): Bbox[] {
  return getCellRanges(bbox).map(getCellRangeBbox);
}

/** The set of cells that a list of boxes touches. */
export class Coverage {
  readonly ranges: CellRange[];

  constructor(bboxes: Bbox[]) {
    this.ranges = bboxes.flatMap(getCellRanges);
  }

  get isEmpty(): boolean {
    return this.ranges.length === 0;
  }

  containsPoint(point: LatLng): boolean {
    return this.containsTile(getTileAt(point, CELL_ZOOM));
  }

  /** For a tile below CELL_ZOOM, one covered cell within it is enough. */
  containsTile(tile: Tile): boolean {
    return this.intersectsRange(getTileCellRange(tile));
  }

  intersectsBbox(bbox: Bbox): boolean {
    return getCellRanges(bbox).some(range => this.intersectsRange(range));
  }

  private intersectsRange(other: CellRange): boolean {
    return this.ranges.some(
      range =>
        range.minX <= other.maxX &&
        range.maxX >= other.minX &&
        range.minY <= other.maxY &&
        range.maxY >= other.minY,
    );
  }
}
