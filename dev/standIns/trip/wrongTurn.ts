import {
  offsetPoint,
  RADIANS_PER_DEGREE,
  type LatLng,
} from '@okolo/map-core/geo';
import {
  getBearingAtOffset,
  getPointAtOffset,
  type RouteLine,
} from '../../../src/guidance/routeLine';

const WRONG_TURN_DISTANCE_M = 250;

/** A straight path that leaves `line` to the right at `offsetM`. */
export function createWrongTurn(line: RouteLine, offsetM: number): LatLng[] {
  const start = getPointAtOffset(line, offsetM);
  const angle = (getBearingAtOffset(line, offsetM) + 90) * RADIANS_PER_DEGREE;
  return [
    start,
    offsetPoint(
      start,
      WRONG_TURN_DISTANCE_M * Math.sin(angle),
      WRONG_TURN_DISTANCE_M * Math.cos(angle),
    ),
  ];
}
