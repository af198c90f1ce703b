import {
  getLatticePoint,
  RIVER_ROW,
  samplePath,
  type LatticePosition,
} from './lattice';
import {
  ROUNDABOUT_POSITION,
  STREET_PLANS,
  type StreetPlan,
} from './streetPlan';
import {
  createNameTags,
  createRing,
  measureDistanceM,
  type Name,
  type Point,
  type TownBuilder,
} from './TownBuilder';

export interface Street {
  name: Name;
  positions: LatticePosition[];
  halfWidthM: number;
}

const ROUNDABOUT_CENTER = getLatticePoint(ROUNDABOUT_POSITION);
const ROUNDABOUT_RADIUS_M = 21;
const HALF_WIDTHS_M: Record<string, number> = {
  primary: 11,
  secondary: 9,
  tertiary: 8,
  residential: 7,
};
const SIGNAL_POSITIONS: LatticePosition[] = [
  [5, 0],
  [5, 3],
  [5, -4],
  [5, 6],
  [0, 0],
];

type SegmentKind = 'ground' | 'bridge' | 'roundabout';

function classifySegment(
  from: LatticePosition,
  to: LatticePosition,
): SegmentKind {
  if (
    [from, to].some(position => position.join() === ROUNDABOUT_POSITION.join())
  ) {
    return 'roundabout';
  }
  return Math.abs((from[1] + to[1]) / 2 - RIVER_ROW) < 0.25
    ? 'bridge'
    : 'ground';
}

/** Splits a street where it crosses the river or the roundabout. */
function splitIntoSections(
  positions: LatticePosition[],
): { kind: SegmentKind; points: Point[] }[] {
  const sections: { kind: SegmentKind; points: Point[] }[] = [];
  for (const [index, to] of positions.slice(1).entries()) {
    const kind = classifySegment(positions[index], to);
    if (sections.at(-1)?.kind !== kind) {
      sections.push({ kind, points: [getLatticePoint(positions[index])] });
    }
    sections[sections.length - 1].points.push(getLatticePoint(to));
  }
  return sections;
}

/** Moves a street's end at the roundabout onto the nearest point of `ring`. */
function connectToRoundabout(points: Point[], ring: Point[]): Point[] {
  return points.map(point =>
    measureDistanceM(point, ROUNDABOUT_CENTER) < 2 * ROUNDABOUT_RADIUS_M
      ? ring.toSorted(
          (first, second) =>
            measureDistanceM(first, point) - measureDistanceM(second, point),
        )[0]
      : point,
  );
}

function addStreet(
  town: TownBuilder,
  { name, tags, path }: StreetPlan,
  roundaboutRing: Point[],
): Street[] {
  const positions = samplePath(path);
  const halfWidthM = HALF_WIDTHS_M[tags.highway ?? ''] ?? 4;
  for (const { kind, points } of splitIntoSections(positions)) {
    town.occupyLine(points, halfWidthM);
    if (kind !== 'roundabout') {
      town.addWay(connectToRoundabout(points, roundaboutRing), {
        ...tags,
        ...(name && createNameTags(name)),
        ...(kind === 'bridge' && { bridge: 'yes', layer: '1' }),
      });
    }
  }
  return name ? [{ name, positions, halfWidthM }] : [];
}

/** Returns the named streets, along which houses are built. */
export function addStreets(town: TownBuilder): Street[] {
  const ring = createRing(ROUNDABOUT_CENTER, ROUNDABOUT_RADIUS_M);
  town.addArea(ring, {
    highway: 'primary',
    junction: 'roundabout',
    maxspeed: '30',
  });
  town.addArea(createRing(ROUNDABOUT_CENTER, 14), { landuse: 'grass' });
  town.occupyArea(createRing(ROUNDABOUT_CENTER, 2 * ROUNDABOUT_RADIUS_M));
  for (const position of SIGNAL_POSITIONS) {
    town.addNode(getLatticePoint(position), { highway: 'traffic_signals' });
  }
  return STREET_PLANS.flatMap(plan => addStreet(town, plan, ring));
}
