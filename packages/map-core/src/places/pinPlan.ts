/**
 * Selects the pins of a viewport. The view is covered by a grid that is fixed to the world, so that
 * panning keeps the same pins. Each cell contributes its most important places, which spreads the
 * pins over the view, and a minimum importance for the zoom bounds the rows that are read.
 * PostgreSQL and SQLite execute the same plan.
 */
import type { Category } from '../categories';
import {
  getBboxCenter,
  RADIANS_PER_DEGREE,
  splitAtAntimeridian,
  type Bbox,
} from '../geo';
import { listFilterCategories, type PlaceFilter } from './placeFilter';

export interface PinQuery {
  bbox: Bbox;
  zoom: number;
  filter?: PlaceFilter;
}

export interface PinPlan {
  /** Whole cells. There are two boxes across the antimeridian. */
  bboxes: Bbox[];
  /** In degrees. Cells are counted from longitude -180 and latitude -90. */
  cellWidth: number;
  cellHeight: number;
  pinsPerCell: number;
  minimumImportance: number;
  /** Null for every category. */
  categories: Category[] | null;
}

export const MAXIMUM_PIN_COUNT = 200;

/** A cell is an eighth of a 512-point tile: 64 points wide at a whole zoom. */
const CELL_ZOOM_OFFSET = 3;
/** A view that is larger than this at its stated zoom is planned for a lower one. */
const MAXIMUM_CELLS_PER_SIDE = 32;
/** The cell height changes only between bands of latitude, so that the grid stays put. */
const LATITUDE_BAND_DEGREES = 20;
/** From this zoom on, every place is a candidate. */
const STREET_ZOOM = 16;
/** A filter leaves fewer places, so they appear this many zoom levels earlier. */
const FILTER_ZOOM_BONUS = 7;
/** Indexed by the number of zoom levels below STREET_ZOOM. The last value applies to all lower zooms. */
const MINIMUM_IMPORTANCES = [0, 0.2, 0.25, 0.35, 0.5, 0.5, 0.6, 0.7, 0.75, 0.9];

function getPinsPerCell(zoom: number, isFiltered: boolean): number {
  if (zoom > STREET_ZOOM) {
    return 12;
  }
  return isFiltered || zoom === STREET_ZOOM ? 4 : 1;
}

function expandToGrid(
  minimum: number,
  maximum: number,
  origin: number,
  step: number,
): [number, number] {
  return [
    origin + Math.floor((minimum - origin) / step) * step,
    Math.min(
      -origin,
      origin + (Math.floor((maximum - origin) / step) + 1) * step,
    ),
  ];
}

export function createPinPlan({ bbox, zoom, filter }: PinQuery): PinPlan {
  const boxes = splitAtAntimeridian(bbox);
  const bandLat =
    Math.round(getBboxCenter(bbox).lat / LATITUDE_BAND_DEGREES) *
    LATITUDE_BAND_DEGREES;
  const aspectRatio = Math.cos(
    Math.min(Math.abs(bandLat), 80) * RADIANS_PER_DEGREE,
  );
  const viewWidth = boxes.reduce((sum, [west, , east]) => sum + east - west, 0);
  const viewSize = Math.max(viewWidth, (bbox[3] - bbox[1]) / aspectRatio);
  const fittingZoom =
    Math.log2((360 * MAXIMUM_CELLS_PER_SIDE) / viewSize) - CELL_ZOOM_OFFSET;
  const gridZoom = Math.max(0, Math.floor(Math.min(zoom, fittingZoom)));

  const cellWidth = 360 / 2 ** (gridZoom + CELL_ZOOM_OFFSET);
  const cellHeight = cellWidth * aspectRatio;
  const levelCount = Math.max(
    0,
    STREET_ZOOM - gridZoom - (filter ? FILTER_ZOOM_BONUS : 0),
  );
  return {
    bboxes: boxes.map(box => {
      const [west, east] = expandToGrid(box[0], box[2], -180, cellWidth);
      const [south, north] = expandToGrid(box[1], box[3], -90, cellHeight);
      return [west, south, east, north];
    }),
    cellWidth,
    cellHeight,
    pinsPerCell: getPinsPerCell(gridZoom, filter !== undefined),
    minimumImportance:
      MINIMUM_IMPORTANCES[Math.min(levelCount, MINIMUM_IMPORTANCES.length - 1)],
    categories: filter ? listFilterCategories(filter) : null,
  };
}
