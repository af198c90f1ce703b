/**
 * The outline of a set of cells. Every cell side without a neighbour is a directed edge, clockwise
 * around the cell, and the edges are chained into rings. Where two cells touch only at a corner,
 * the chain turns right, which keeps their rings apart.
 */
import { unprojectFromMercator, type LatLng } from '../geo';
import { CELL_ZOOM } from './format';

interface GridPoint {
  x: number;
  y: number;
}

/** East, south, west and north: each is a right turn from the one before. */
const STEPS: GridPoint[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
];
/** Where the side with the same index in STEPS starts, from the cell's north-west corner. */
const SIDE_STARTS: GridPoint[] = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];
const TURNS_BY_PREFERENCE = [1, 0, 3];

function listBoundaryEdges(cells: GridPoint[]): Set<string> {
  const cellKeys = new Set(cells.map(({ x, y }) => `${x},${y}`));
  const edges = new Set<string>();
  for (const { x, y } of cells) {
    SIDE_STARTS.forEach((start, direction) => {
      const outward = STEPS[(direction + 3) % 4];
      if (!cellKeys.has(`${x + outward.x},${y + outward.y}`)) {
        edges.add(`${x + start.x},${y + start.y},${direction}`);
      }
    });
  }
  return edges;
}

/** Consumes the ring's edges. */
function traceRing(edges: Set<string>, firstEdge: string): GridPoint[] {
  let [x, y, direction] = firstEdge.split(',').map(Number);
  const ring = [{ x, y }];
  for (;;) {
    edges.delete(`${x},${y},${direction}`);
    x += STEPS[direction].x;
    y += STEPS[direction].y;
    ring.push({ x, y });
    const nextEdge = TURNS_BY_PREFERENCE.map(
      turn => `${x},${y},${(direction + turn) % 4}`,
    ).find(edge => edge === firstEdge || edges.has(edge));
    if (!nextEdge || nextEdge === firstEdge) {
      return ring;
    }
    direction = Number(nextEdge.split(',')[2]);
  }
}

function isClockwise(ring: GridPoint[]): boolean {
  return (
    ring
      .slice(1)
      .reduce(
        (sum, point, index) =>
          sum + ring[index].x * point.y - point.x * ring[index].y,
        0,
      ) > 0
  );
}

/** One closed ring per connected group of `cells`. Holes are left filled. */
export function traceCellOutlines(cells: GridPoint[]): LatLng[][] {
  const edges = listBoundaryEdges(cells);
  const rings: GridPoint[][] = [];
  for (const edge of edges) {
    rings.push(traceRing(edges, edge));
  }
  const cellsPerSide = 2 ** CELL_ZOOM;
  return rings
    .filter(isClockwise)
    .map(ring =>
      ring.map(({ x, y }) =>
        unprojectFromMercator(x / cellsPerSide, y / cellsPerSide),
      ),
    );
}
