import { offsetPoint, wrapDegrees, type LatLng } from '@okolo/map-core/geo';
import {
  createRouteLine,
  getBearingAtOffset,
  getPointAtOffset,
  type RouteLine,
} from '../../../src/guidance/routeLine';
import type { LocationFix } from '../../../src/platform/core';

export interface NoiseModel {
  /** Standard deviation of the error on each axis. */
  errorM: number;
  /** Time constant of the error. At 0 each location's error is independent; at 30 it drifts. */
  correlationS: number;
}

const ACCELERATION_MPS2 = 2;
const CORNER_SPEED_MPS = 5;
const CORNER_ANGLE = 40;
const CORNER_LOOKAHEAD_S = 3;
const SPEED_ERROR_RATIO = 0.1;
const HEADING_ERROR = 15;
const EXACT_ACCURACY_M = 5;

/** Returns a repeatable generator of numbers in (0, 1), by the Park-Miller method. */
export function createSeededRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = ((seed + 1) * 1_000_003) % modulus;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Moves along a line in steps of one second, slows for corners, and reports what a receiver would. */
export class DriveSimulator {
  readonly line: RouteLine;
  offsetM: number;
  speedMps: number;
  /** East and north error, in standard deviations. */
  private error: [number, number] = [0, 0];

  constructor(
    points: LatLng[],
    private readonly random: () => number,
    start = { offsetM: 0, speedMps: 0 },
  ) {
    this.line = createRouteLine(points);
    this.offsetM = start.offsetM;
    this.speedMps = start.speedMps;
  }

  get isFinished(): boolean {
    return this.offsetM >= this.line.lengthM;
  }

  advance(cruiseSpeedMps: number): void {
    const turnAngle = wrapDegrees(
      getBearingAtOffset(
        this.line,
        Math.min(
          this.offsetM + this.speedMps * CORNER_LOOKAHEAD_S,
          this.line.lengthM,
        ),
      ) - getBearingAtOffset(this.line, this.offsetM),
    );
    const targetSpeedMps =
      Math.abs(turnAngle) > CORNER_ANGLE
        ? Math.min(cruiseSpeedMps, CORNER_SPEED_MPS)
        : cruiseSpeedMps;
    this.speedMps = this.isFinished
      ? 0
      : Math.min(
          this.speedMps + ACCELERATION_MPS2,
          Math.max(targetSpeedMps, this.speedMps - 2 * ACCELERATION_MPS2),
        );
    this.offsetM = Math.min(this.offsetM + this.speedMps, this.line.lengthM);
  }

  readLocation({
    errorM,
    correlationS,
  }: NoiseModel): Omit<LocationFix, 'timestampMs'> {
    const retention = Math.exp(-1 / correlationS);
    const drift = (error: number): number =>
      error * retention + this.drawGaussian() * Math.sqrt(1 - retention ** 2);
    this.error = [drift(this.error[0]), drift(this.error[1])];
    const noiseScale = errorM > 0 ? 1 : 0;
    return {
      ...offsetPoint(
        getPointAtOffset(this.line, this.offsetM),
        this.error[0] * errorM,
        this.error[1] * errorM,
      ),
      accuracyM: Math.max(errorM, EXACT_ACCURACY_M),
      speedMps:
        this.speedMps *
        Math.abs(1 + this.drawGaussian() * SPEED_ERROR_RATIO * noiseScale),
      heading:
        (getBearingAtOffset(this.line, this.offsetM) +
          this.drawGaussian() * HEADING_ERROR * noiseScale +
          360) %
        360,
    };
  }

  private drawGaussian(): number {
    return (
      Math.sqrt(-2 * Math.log(this.random())) *
      Math.cos(2 * Math.PI * this.random())
    );
  }
}
