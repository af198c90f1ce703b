import type { Route, TravelMode } from '@okolo/map-core/routing';
import type { NoiseModel } from '../../../dev/standIns/trip/driveSimulator';
import {
  simulateTrip,
  type TripReport,
} from '../../../dev/standIns/trip/simulateTrip';
import type { StorageContext } from '../../src/context';
import { computeRoutesJson } from '../../src/features/routing/service';
import { ApiError } from '../../src/http/apiError';
import { createRouteWorkload } from './offlineParity';

export const NOISE_MODELS = {
  independent: { errorM: 10, correlationS: 0 },
  drifting: { errorM: 10, correlationS: 30 },
} satisfies Record<string, NoiseModel>;

/** The first `tripCount` seeded pairs that `mode` connects. */
export async function createTripRoutes(
  context: StorageContext,
  mode: TravelMode,
  tripCount: number,
) {
  const requests = await createRouteWorkload(context.database, tripCount * 3);
  const routes: Route[] = [];
  for (const request of requests.filter(candidate => candidate.mode === mode)) {
    try {
      routes.push(
        JSON.parse(await computeRoutesJson(context, request, 'en')).routes[0],
      );
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 422)) {
        throw error;
      }
    }
    if (routes.length === tripCount) {
      break;
    }
  }
  return routes;
}

export function simulateTrips(
  routes: Route[],
  mode: TravelMode,
  noise: NoiseModel,
) {
  const reports = routes.map((route, seed) =>
    simulateTrip(route, mode, noise, seed),
  );
  const sumReports = (getCount: (report: TripReport) => number) =>
    reports.reduce((sum, report) => sum + getCount(report), 0);
  return {
    arrivalCount: sumReports(report => Number(report.hasArrived)),
    reroutedTripCount: sumReports(report =>
      Number(report.falseRerouteCount > 0),
    ),
    maneuverCount: sumReports(report => report.maneuverCount),
    missedPromptCount: sumReports(report => report.missedStepIndexes.length),
    repeatedPromptCount: sumReports(report => report.repeatedPromptCount),
    locationCount: sumReports(report => report.locationCount),
  };
}
