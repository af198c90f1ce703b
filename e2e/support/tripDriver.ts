import type { LatLng } from '@okolo/map-core/geo';
import {
  decodePolyline,
  type Route,
  type TravelMode,
} from '@okolo/map-core/routing';
import { expect } from '@playwright/test';
import {
  createSeededRandom,
  DriveSimulator,
} from '../../dev/standIns/trip/driveSimulator';
import { createWrongTurn } from '../../dev/standIns/trip/wrongTurn';
import type { AppDriver } from './appDriver';
import { callApi } from './devServer';

const SPEEDS_MPS = { car: 12, motorbike: 12, bicycle: 5, foot: 1.5 };
/** Fixes are delivered in batches without a render between them, which keeps a trip short on a slow machine. */
const BATCH_SIZE = 20;

/** Plans a trip in the app, and moves the simulated phone along it in simulated time. */
export class TripDriver {
  private simulator: DriveSimulator | null = null;
  private speedMps = SPEEDS_MPS.car;

  constructor(private readonly app: AppDriver) {}

  openPlanner() {
    return this.app.openLink('okolo://route');
  }

  /** Answers the open location picker. `query` can be coordinates. */
  async pickLocation(query: string, resultName = query) {
    await this.app.page
      .getByPlaceholder(this.app.translate('search:placeholder'))
      .filter({ visible: true })
      .fill(query);
    await this.app.page
      .getByRole('button', { name: resultName })
      .first()
      .click();
  }

  async planRouteTo(query: string, resultName = query) {
    await this.openPlanner();
    await this.app.tapButton(this.app.translate('route:waypoint.destination'));
    await this.pickLocation(query, resultName);
  }

  getModeButton(mode: TravelMode) {
    return this.app.page.getByRole('radio', {
      name: this.app.translate(`route:mode.${mode}`),
    });
  }

  async start(mode: TravelMode) {
    await this.getModeButton(mode).click();
    await this.app.tapButton(this.app.translate('route:planner.start'));
    await this.app
      .getButton(this.app.translate('route:navigation.stop'))
      .waitFor();
    this.speedMps = SPEEDS_MPS[mode];
    await this.followActiveRoute();
  }

  /** The route that the app has stored for a restart. */
  readActiveRoute(): Promise<Route> {
    return this.app.page.evaluate(() => {
      const key = Object.keys(localStorage).find(name =>
        name.endsWith('/activeTrip'),
      )!;
      return JSON.parse(localStorage.getItem(key)!).state.trip.route;
    });
  }

  private follow(points: LatLng[]) {
    this.simulator = new DriveSimulator(points, createSeededRandom(1));
  }

  private async followActiveRoute() {
    this.follow(decodePolyline((await this.readActiveRoute()).polyline));
  }

  /** Drives `distanceM`, or to the end of the route. */
  async drive(distanceM = Infinity, errorM = 0) {
    const simulator = this.simulator!;
    const endM = Math.min(
      simulator.offsetM + distanceM,
      simulator.line.lengthM,
    );
    while (simulator.offsetM < endM) {
      const locations = [];
      while (simulator.offsetM < endM && locations.length < BATCH_SIZE) {
        simulator.advance(this.speedMps);
        locations.push(simulator.readLocation({ errorM, correlationS: 0 }));
      }
      const offsetMs = await this.app.page.evaluate(async batch => {
        const device = window.simulatedDevice;
        for (const location of batch) {
          device.setState(({ clockOffsetMs }) => ({
            clockOffsetMs: clockOffsetMs + 1000,
            location,
          }));
          // Lets the speech queue start a prompt before the next one replaces it.
          for (let count = 0; count < 10; count++) {
            await Promise.resolve();
          }
        }
        return device.getState().clockOffsetMs;
      }, locations);
      await callApi('PUT', '/dev/clock', { offsetMs });
    }
  }

  /** Leaves the route, and continues on the one that replaces it. */
  async takeWrongTurn() {
    const { polyline } = await this.readActiveRoute();
    this.follow(createWrongTurn(this.simulator!.line, this.simulator!.offsetM));
    await this.drive(100);
    await expect
      .poll(async () => (await this.readActiveRoute()).polyline)
      .not.toBe(polyline);
    await this.followActiveRoute();
  }

  countBackgroundWatchers() {
    return this.app.page.evaluate(
      () =>
        window.simulatedDevice
          .getState()
          .locationWatchers.filter(watcher => watcher.continuesInBackground)
          .length,
    );
  }
}
