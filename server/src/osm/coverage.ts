import { findCategory } from '@okolo/map-core/categories';
import {
  computeBbox,
  getTileAt,
  getTileBbox,
  type Bbox,
  type LatLng,
} from '@okolo/map-core/geo';
import { MAXIMUM_TILE_ZOOM } from '@okolo/map-core/tiles';
import { findCountryCode } from './countryCode';
import { toLatLng, type Position } from './geometry/measure';
import { computeShapePoint, type OsmShape } from './geometry/shape';

interface Cell {
  bbox: Bbox;
  elementCount: number;
  /** The first vertex in the cell, which unlike the cell's centre is not at sea or abroad. */
  point: LatLng;
}

export interface CountryCoverage {
  countryCode: string;
  elementCount: number;
  center: LatLng;
  bbox: Bbox;
}

function computeCellsBbox(cells: Cell[]): Bbox {
  return computeBbox(
    cells.flatMap(({ bbox: [west, south, east, north] }) => [
      { lat: south, lng: west },
      { lat: north, lng: east },
    ]),
  );
}

/**
 * The tiles in which an extract has roads, buildings, coastline or places. The bounds in a file's
 * header are optional, and those of its nodes include ferry lines and cables hundreds of kilometres long.
 */
export class Coverage {
  private readonly cells = new Map<number, Cell>();

  addShape(shape: OsmShape): void {
    const { tags } = shape;
    if (
      (tags.highway || tags.natural === 'coastline') &&
      shape.lines.length > 0
    ) {
      shape.lines.forEach(line =>
        line.forEach(position => this.addPosition(position)),
      );
    } else if (tags.building || tags['addr:housenumber']) {
      this.addPosition(shape.position).elementCount++;
    } else if (
      findCategory(tags) ||
      (tags.place && shape.sourceRef.startsWith('node/'))
    ) {
      const { lat, lng } = computeShapePoint(shape);
      this.addPosition([lng, lat]).elementCount++;
    }
  }

  isEmpty(): boolean {
    return this.cells.size === 0;
  }

  listCellBboxes(): Bbox[] {
    return [...this.cells.values()].map(cell => cell.bbox);
  }

  computeBbox(): Bbox {
    return computeCellsBbox([...this.cells.values()]);
  }

  listCountries(): CountryCoverage[] {
    const cellsByCountry = new Map<string, Cell[]>();
    for (const cell of this.cells.values()) {
      const countryCode = findCountryCode(cell.point);
      if (countryCode) {
        const cells = cellsByCountry.get(countryCode) ?? [];
        cells.push(cell);
        cellsByCountry.set(countryCode, cells);
      }
    }
    return [...cellsByCountry].map(([countryCode, cells]) => ({
      countryCode,
      elementCount: cells.reduce((count, cell) => count + cell.elementCount, 0),
      center: cells.reduce((a, b) => (b.elementCount > a.elementCount ? b : a))
        .point,
      bbox: computeCellsBbox(cells),
    }));
  }

  private addPosition(position: Position): Cell {
    const point = toLatLng(position);
    const tile = getTileAt(point, MAXIMUM_TILE_ZOOM);
    const key = tile.y * 2 ** MAXIMUM_TILE_ZOOM + tile.x;
    let cell = this.cells.get(key);
    if (!cell) {
      cell = { bbox: getTileBbox(tile), elementCount: 0, point };
      this.cells.set(key, cell);
    }
    return cell;
  }
}
