import Flatbush from 'flatbush';

/** Web Mercator metres. */
export type Point = [x: number, y: number];

const EQUAL_DISTANCE_TOLERANCE = 1e-6;

interface Segment {
  from: Point;
  to: Point;
}

/** `offset` is the distance from the segment's infinite line, positive on its left. */
function measureSegment(
  { from, to }: Segment,
  [x, y]: Point,
): { distance: number; offset: number } {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  const directionX = (to[0] - from[0]) / length;
  const directionY = (to[1] - from[1]) / length;
  const along = (x - from[0]) * directionX + (y - from[1]) * directionY;
  const offset = (y - from[1]) * directionX - (x - from[0]) * directionY;
  return {
    distance: Math.hypot(offset, Math.max(0, -along, along - length)),
    offset,
  };
}

/** Tells on which side of a coast a point lies. The lines have the land on their left. */
export class CoastIndex {
  private readonly segments: Segment[];
  private readonly index: Flatbush;

  constructor(lines: Point[][]) {
    this.segments = lines
      .flatMap(line =>
        line.slice(1).map((to, index) => ({ from: line[index], to })),
      )
      .filter(({ from, to }) => from[0] !== to[0] || from[1] !== to[1]);
    this.index = new Flatbush(this.segments.length);
    for (const { from, to } of this.segments) {
      this.index.add(
        Math.min(from[0], to[0]),
        Math.min(from[1], to[1]),
        Math.max(from[0], to[0]),
        Math.max(from[1], to[1]),
      );
    }
    this.index.finish();
  }

  /** Null when the coast is farther away than `radius`. */
  findSide(point: Point, radius: number): 'land' | 'sea' | null {
    const [x, y] = point;
    let nearest = { distance: radius, offset: 0 };
    for (const segmentIndex of this.index.search(
      x - radius,
      y - radius,
      x + radius,
      y + radius,
    )) {
      const candidate = measureSegment(this.segments[segmentIndex], point);
      const gain = nearest.distance - candidate.distance;
      // Two segments are equally near at their shared vertex, and only the one with the larger offset has the right sign.
      const isTie = Math.abs(gain) <= EQUAL_DISTANCE_TOLERANCE;
      if (
        isTie ? Math.abs(candidate.offset) > Math.abs(nearest.offset) : gain > 0
      ) {
        nearest = candidate;
      }
    }
    if (nearest.distance >= radius) {
      return null;
    }
    return nearest.offset >= 0 ? 'land' : 'sea';
  }
}
