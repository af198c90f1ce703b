import type { Point } from './TownBuilder';

/** Columns run along the coast, from 0 at the seafront. Rows run inland, from south to north. Both may be fractional. */
export type LatticePosition = [column: number, row: number];

export const CENTER_COLUMN = 5;
export const RIVER_ROW = 3.5;
export const OLD_QUARTER_CENTER: LatticePosition = [2.8, -3.4];

const COLUMN_SPACING_M = 118;
const ROW_SPACING_M = 104;
const SAMPLES_PER_BLOCK = 4;

/** 1 at `center`, falling to 0 over about `width`. */
function computeFalloff(value: number, center: number, width: number): number {
  return Math.exp(-(((value - center) / width) ** 2));
}

/** 1 in the middle of the old quarter and 0 far from it. */
export function getOldQuarterWeight([column, row]: LatticePosition): number {
  return (
    computeFalloff(column, OLD_QUARTER_CENTER[0], 2.2) *
    computeFalloff(row, OLD_QUARTER_CENTER[1], 2.6)
  );
}

function warpPosition([column, row]: LatticePosition): Point {
  const bayM =
    (-5 * row ** 2 * computeFalloff(row, 0, 15) + 45 * Math.sin(row / 2.4)) *
    Math.exp(-Math.max(column, 0) / 7);
  const hillsM =
    42 * Math.sin(row / 2.1 + column / 3) * computeFalloff(column, 15, 5);
  const meanderM =
    70 * Math.sin(column / 1.9) * computeFalloff(row, RIVER_ROW, 3);
  const fanM = row * (column - CENTER_COLUMN) * 2.2 + 11 * column;
  const irregularity = getOldQuarterWeight([column, row]);
  return [
    column * COLUMN_SPACING_M +
      14 * Math.sin(column * 1.7) +
      bayM +
      hillsM +
      irregularity *
        (34 * Math.sin(row * 2.3 + column * 1.1) +
          9 * Math.sin(row * 5.9 + column * 2)),
    row * ROW_SPACING_M +
      15 * Math.sin(row * 1.3) +
      meanderM +
      fanM +
      irregularity *
        (30 * Math.sin(column * 2.6 + row * 0.9) +
          8 * Math.sin(column * 6.3 + row * 2)),
  ];
}

// The town centre lies on the main street, halfway along the central square.
const ORIGIN = warpPosition([CENTER_COLUMN, 0.5]);

export function getLatticePoint(position: LatticePosition): Point {
  const [east, north] = warpPosition(position);
  return [east - ORIGIN[0], north - ORIGIN[1]];
}

/** Positions at every quarter of a block along a path of straight lattice lines. */
export function samplePath(path: LatticePosition[]): LatticePosition[] {
  const positions = path.slice(1).flatMap((to, index) => {
    const from = path[index];
    const stepCount = Math.ceil(
      Math.max(Math.abs(to[0] - from[0]), Math.abs(to[1] - from[1])) *
        SAMPLES_PER_BLOCK,
    );
    return Array.from({ length: stepCount }, (_, step): LatticePosition => [
      from[0] + ((to[0] - from[0]) * step) / stepCount,
      from[1] + ((to[1] - from[1]) * step) / stepCount,
    ]);
  });
  return [...positions, path[path.length - 1]];
}

export function tracePath(path: LatticePosition[]): Point[] {
  return samplePath(path).map(getLatticePoint);
}

/** The outline of the lattice rectangle between two corners. */
export function traceBlock(
  [west, south]: LatticePosition,
  [east, north]: LatticePosition,
): Point[] {
  return tracePath([
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ]).slice(1);
}
