import type { GuidanceRoute } from '../../../src/guidance/guidanceRoute';
import { useTripStore } from '../../../src/guidance/tripStores';
import type { SimulatedDevice } from '../../simulatedDevice';
import { DriveSimulator } from './driveSimulator';
import { createWrongTurn } from './wrongTurn';

const NOISE_CORRELATION_S = 5;

/** Moves the simulated phone along the active route, and along each route that replaces it. */
export class TripDriver {
  private route: GuidanceRoute | null = null;
  private simulator: DriveSimulator | null = null;

  constructor(private readonly device: SimulatedDevice) {}

  /** Drives for one simulated second. At a speed of 0 the phone stands and reports its location. */
  advance(speedMps: number, errorM: number): void {
    const { trip } = useTripStore.getState();
    if (trip && trip.route !== this.route) {
      this.route = trip.route;
      this.simulator = new DriveSimulator(trip.route.line.points, Math.random, {
        offsetM: trip.guidance.offsetM,
        speedMps: 0,
      });
    }
    if (trip && this.simulator) {
      this.simulator.advance(speedMps);
      this.device.setState({
        location: this.simulator.readLocation({
          errorM,
          correlationS: NOISE_CORRELATION_S,
        }),
      });
    }
  }

  takeWrongTurn(): void {
    if (this.simulator) {
      const { line, offsetM, speedMps } = this.simulator;
      this.simulator = new DriveSimulator(
        createWrongTurn(line, offsetM),
        Math.random,
        { offsetM: 0, speedMps },
      );
    }
  }
}
