import {
  TRAVEL_MODES,
  type Route,
  type RouteSummaries,
  type TravelMode,
} from './types';

/** Computes one mode after another, so that only one search is in memory at a time. */
export async function collectSummaries(
  computeRoutes: (
    mode: TravelMode,
  ) => Promise<{ routes: Pick<Route, 'distanceM' | 'durationS'>[] }>,
): Promise<RouteSummaries> {
  const summaries: RouteSummaries = {
    car: null,
    motorbike: null,
    bicycle: null,
    foot: null,
  };
  for (const mode of TRAVEL_MODES) {
    const [route] = (await computeRoutes(mode)).routes;
    summaries[mode] = route
      ? { distanceM: route.distanceM, durationS: route.durationS }
      : null;
  }
  return summaries;
}
