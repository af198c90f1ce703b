/**
 * The cells along a route. The line is sampled at a fraction of the margin, the cells within the
 * margin of each sample are collected, and each row's consecutive cells are merged into one box.
 */
import {
  computeDistanceM,
  createBboxAround,
  listTilesInBbox,
  wrapDegrees,
  type Bbox,
  type LatLng,
} from '../geo';
import { getCellRangeBbox, type CellRange } from './coverage';
import { CELL_ZOOM } from './format';

/** Leaves room for a detour or a reroute on either side. */
const CORRIDOR_MARGIN_M = 2000;
const SAMPLE_INTERVAL_M = 500;

function sampleLine(points: LatLng[]): LatLng[] {
  const samples = points.slice(0, 1);
  for (const point of points) {
    const from = samples[samples.length - 1];
    const stepCount = Math.floor(
      computeDistanceM(from, point) / SAMPLE_INTERVAL_M,
    );
    for (let step = 1; step <= stepCount; step++) {
      const fraction = step / stepCount;
      samples.push({
        lat: from.lat + (point.lat - from.lat) * fraction,
        lng: wrapDegrees(
          from.lng + wrapDegrees(point.lng - from.lng) * fraction,
        ),
      });
    }
  }
  return samples;
}

/** Merges the consecutive cells of each row. `cells` may hold duplicates. */
function mergeCells(cells: { x: number; y: number }[]): CellRange[] {
  const ranges: CellRange[] = [];
  for (const { x, y } of [...cells].sort(
    (first, second) => first.y - second.y || first.x - second.x,
  )) {
    const last = ranges[ranges.length - 1];
    if (last?.minY === y && x <= last.maxX + 1) {
      last.maxX = x;
    } else {
      ranges.push({ minX: x, minY: y, maxX: x, maxY: y });
    }
  }
  return ranges;
}

export function createCorridorBboxes(points: LatLng[]): Bbox[] {
  const cells = sampleLine(points).flatMap(point =>
    listTilesInBbox(createBboxAround(point, CORRIDOR_MARGIN_M), CELL_ZOOM),
  );
  return mergeCells(cells).map(getCellRangeBbox);
}
