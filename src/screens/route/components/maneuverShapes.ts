import { RADIANS_PER_DEGREE } from '@okolo/map-core/geo';
import type { Maneuver, Side, TurnDirection } from '@okolo/map-core/routing';

/** An arrow on a 48 by 48 grid. Shapes bend to the right, and are mirrored for the left. */
export interface ArrowShape {
  path: string;
  /** The base of the arrowhead, and its angle clockwise from up. */
  head: [x: number, y: number, angle: number];
  headScale?: number;
  /** The road that is not taken. */
  backgroundPath?: string;
  isMirrored?: boolean;
}

const STRAIGHT: ArrowShape = { path: 'M24 43V16', head: [24, 16, 0] };
const SLIGHT: ArrowShape = {
  path: 'M17 43V31q0-5 3.5-8.5L27 16',
  head: [27, 16, 45],
};
const TURN: ArrowShape = { path: 'M11 43V27q0-9 9-9h12', head: [32, 18, 90] };
const SHARP: ArrowShape = {
  path: 'M12 43V14q0-10 7-2.5L31 24',
  head: [31, 24, 136],
};
const U_TURN: ArrowShape = {
  path: 'M11 43V18a11 11 0 0 1 22 0v11',
  head: [33, 29, 180],
};
const FORK: ArrowShape = {
  path: 'M23 43v-9q0-5 3-9l6-8',
  head: [32, 17, 37],
  backgroundPath: 'M23 34q0-5-3-9L9 10',
};
const MIDDLE_FORK: ArrowShape = {
  ...STRAIGHT,
  backgroundPath: 'M6 19l18 17 18-17',
};
const RAMP: ArrowShape = {
  path: 'M14 43v-5q0-6 5-11l11-10',
  head: [30, 17, 48],
  backgroundPath: 'M14 38V6',
};
const MERGE: ArrowShape = {
  path: 'M12 43q1-7 8-11t8-12v-4',
  head: [28, 16, 0],
  backgroundPath: 'M28 43V20',
};

const TURN_SHAPES: Record<Exclude<TurnDirection, 'uturn'>, ArrowShape> = {
  straight: STRAIGHT,
  slightRight: SLIGHT,
  right: TURN,
  sharpRight: SHARP,
  slightLeft: { ...SLIGHT, isMirrored: true },
  left: { ...TURN, isMirrored: true },
  sharpLeft: { ...SHARP, isMirrored: true },
};

const EXIT_ANGLES: Record<TurnDirection, number> = {
  sharpRight: 125,
  right: 90,
  slightRight: 45,
  straight: 0,
  slightLeft: -45,
  left: -90,
  sharpLeft: -125,
  uturn: -130,
};
const RING_CENTER = 24;
const RING_RADIUS = 8;
const EXIT_RADIUS = 15.5;

function getTurnShape(direction: TurnDirection, drivingSide: Side): ArrowShape {
  return direction === 'uturn'
    ? { ...U_TURN, isMirrored: drivingSide === 'right' }
    : TURN_SHAPES[direction];
}

/** Drawn counter-clockwise, and mirrored for left-hand traffic. */
function createRoundaboutShape(
  direction: TurnDirection,
  drivingSide: Side,
): ArrowShape {
  const isMirrored = drivingSide === 'left';
  const angle =
    EXIT_ANGLES[direction] * (isMirrored && direction !== 'uturn' ? -1 : 1);
  const getExitPoint = (radius: number): [number, number] => [
    RING_CENTER + radius * Math.sin(angle * RADIANS_PER_DEGREE),
    RING_CENTER - radius * Math.cos(angle * RADIANS_PER_DEGREE),
  ];
  const arc = `${RING_RADIUS} ${RING_RADIUS} 0`;
  const entryY = RING_CENTER + RING_RADIUS;
  return {
    path: `M${RING_CENTER} 44V${entryY}A${arc} ${angle < 0 ? 1 : 0} 0 ${getExitPoint(RING_RADIUS)}L${getExitPoint(EXIT_RADIUS)}`,
    head: [...getExitPoint(EXIT_RADIUS), angle],
    headScale: 0.75,
    backgroundPath: `M${RING_CENTER} ${entryY}a${arc} 1 1 0.01 0`,
    isMirrored,
  };
}

export function getManeuverShape(
  { type, direction }: Maneuver,
  drivingSide: Side,
): ArrowShape {
  const isMirrored = direction === 'slightLeft';
  switch (type) {
    case 'roundabout':
      return createRoundaboutShape(direction, drivingSide);
    case 'exitRoundabout':
      return { ...RAMP, isMirrored: drivingSide === 'left' };
    case 'fork':
      return direction === 'straight' ? MIDDLE_FORK : { ...FORK, isMirrored };
    case 'offRamp':
      return { ...RAMP, isMirrored };
    case 'merge':
      return { ...MERGE, isMirrored };
    default:
      return getTurnShape(direction, drivingSide);
  }
}

/** Lane arrows share one stem, so that the directions of a lane can be drawn over each other. */
const LANE_SHAPES = {
  slight: { path: 'M24 43V33q0-5 3.5-8.5L35 17', head: [35, 17, 45] },
  turn: { path: 'M24 43V36q0-8 8-8h4', head: [36, 28, 90] },
  uturn: { path: 'M24 43V23a7 7 0 0 1 14 0v6', head: [38, 29, 180] },
} satisfies Record<string, ArrowShape>;

export function getLaneShape(
  direction: TurnDirection,
  drivingSide: Side,
): ArrowShape {
  if (direction === 'straight') {
    return STRAIGHT;
  }
  if (direction === 'uturn') {
    return { ...LANE_SHAPES.uturn, isMirrored: drivingSide === 'right' };
  }
  return {
    ...LANE_SHAPES[direction.startsWith('slight') ? 'slight' : 'turn'],
    isMirrored: /left/i.test(direction),
  };
}
