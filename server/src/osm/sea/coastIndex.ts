import Flatbush from 'flatbush';

/** Web Mercator metres. */
export type Point = [x: number, y: number];

const EQUAL_DISTANCE_TOLERANCE = 1e-6;

interface Segment {
  from: Point;
  to: Point;
  isFromOpenEnd: boolean;
  isToOpenEnd: boolean;
}

export interface CoastProximity {
  distance: number;
  /** The distance from the nearest segment's infinite line, which is negative on the side of the sea. */
  offset: number;
  /** The nearest point is one where the coast breaks off, so the side is only an extrapolation. */
  isPastEnd: boolean;
}

function measureSegment(
  { from, to, isFromOpenEnd, isToOpenEnd }: Segment,
  [x, y]: Point,
): CoastProximity {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  const directionX = (to[0] - from[0]) / length;
  const directionY = (to[1] - from[1]) / length;
  const along = (x - from[0]) * directionX + (y - from[1]) * directionY;
  const offset = (y - from[1]) * directionX - (x - from[0]) * directionY;
  return {
    distance: Math.hypot(offset, Math.max(0, -along, along - length)),
    offset,
    isPastEnd: (along < 0 && isFromOpenEnd) || (along > length && isToOpenEnd),
  };
}

function listSegments(line: Point[]): Segment[] {
  const isOpen = String(line[0]) !== String(line[line.length - 1]);
  return line
    .slice(1)
    .map((to, index) => ({
      from: line[index],
      to,
      isFromOpenEnd: isOpen && index === 0,
      isToOpenEnd: isOpen && index === line.length - 2,
    }))
    .filter(({ from, to }) => from[0] !== to[0] || from[1] !== to[1]);
}

/** Tells on which side of a coast a point lies. The lines have the land on their left. */
export class CoastIndex {
  private readonly segments: Segment[];
  private readonly index: Flatbush;

  constructor(lines: Point[][]) {
    this.segments = lines.flatMap(listSegments);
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
  findProximity(point: Point, radius: number): CoastProximity | null {
    const [x, y] = point;
    let nearest: CoastProximity = {
      distance: radius,
      offset: 0,
      isPastEnd: false,
    };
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
    return nearest.distance < radius ? nearest : null;
  }
}
