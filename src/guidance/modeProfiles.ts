import type { TravelMode } from '@okolo/map-core/routing';

export interface ModeProfile {
  typicalSpeedMps: number;
  maxSpeedMps: number;
  /** A stop or the destination is reached this far before its point on the route. */
  arrivalRadiusM: number;
  /** The prompt to turn comes at least this far before the maneuver, however low the speed. */
  minActionDistanceM: number;
  /** The prompt that names the distance comes at least this far before the maneuver. */
  minApproachDistanceM: number;
  /** A step of at least this length starts with "Continue for…". */
  longStepDistanceM: number;
}

const MOTOR_PROFILE: ModeProfile = {
  typicalSpeedMps: 12,
  maxSpeedMps: 55,
  arrivalRadiusM: 20,
  minActionDistanceM: 35,
  minApproachDistanceM: 200,
  longStepDistanceM: 1500,
};

export const MODE_PROFILES: Record<TravelMode, ModeProfile> = {
  car: MOTOR_PROFILE,
  motorbike: MOTOR_PROFILE,
  bicycle: {
    typicalSpeedMps: 5,
    maxSpeedMps: 16,
    arrivalRadiusM: 15,
    minActionDistanceM: 22,
    minApproachDistanceM: 120,
    longStepDistanceM: 600,
  },
  foot: {
    typicalSpeedMps: 2,
    maxSpeedMps: 5,
    arrivalRadiusM: 10,
    minActionDistanceM: 15,
    minApproachDistanceM: 80,
    longStepDistanceM: 250,
  },
};
