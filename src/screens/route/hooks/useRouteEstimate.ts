import { computeDistanceM, type LatLng } from '@okolo/map-core/geo';
import type { TravelMode } from '@okolo/map-core/routing';
import { useRouteSummaries } from '../../../api/routes';
import { useRoutePreferencesStore } from '../../../guidance/tripStores';
import { useCoarseLocation } from '../../../hooks/useUserLocation';

export interface RouteEstimate {
  mode: TravelMode;
  durationS: number;
  distanceM: number;
}

const MAX_SUGGESTED_WALK_S = 12 * 60;
/** A preview is not worth a longer search. */
const MAX_ESTIMATE_DISTANCE_M = 50_000;

/** The way from the user to `destination`: on foot when that is short, otherwise in their usual mode. */
export function useRouteEstimate({ lat, lng }: LatLng): RouteEstimate | null {
  const origin = useCoarseLocation();
  const { mode: usualMode, avoid } = useRoutePreferencesStore();
  const isNear =
    origin !== null &&
    computeDistanceM(origin, { lat, lng }) <= MAX_ESTIMATE_DISTANCE_M;
  const summaries = useRouteSummaries(
    isNear ? { waypoints: [origin, { lat, lng }], avoid } : null,
  ).data?.value;
  const mode =
    summaries?.foot && summaries.foot.durationS <= MAX_SUGGESTED_WALK_S
      ? 'foot'
      : usualMode;
  const summary = summaries?.[mode];
  return summary ? { mode, ...summary } : null;
}
