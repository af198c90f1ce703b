import type { LatLng } from '@okolo/map-core/geo';
import {
  decodePolyline,
  type Route,
  type RouteRequest,
} from '@okolo/map-core/routing';
import type { FinishedTrip } from '../api/trips';
import type { Clock, LocationFix, LocationProvider } from '../platform';
import {
  applyElapsedTime,
  applyLocation,
  createRerouteRequest,
  getDestination,
  getTravelledDistanceM,
  isInactive,
  rejoinTrip,
  replaceRoute,
  startTrip,
  type ActiveTrip,
  type TripPlan,
  type TripUpdate,
} from './activeTrip';
import { createGuidanceRoute } from './guidanceRoute';
import type { TripAnnouncer } from './TripAnnouncer';
import {
  useStoredTripStore,
  useTripStore,
  type StoredTrip,
  type TripSummary,
} from './tripStores';

export interface TripDependencies {
  clock: Clock;
  locationProvider: Pick<LocationProvider, 'watchLocation'>;
  announcer: TripAnnouncer;
  computeRoute(request: RouteRequest, signal: AbortSignal): Promise<Route>;
  /** Resolves once the trip is stored for sending. */
  saveTrip(trip: FinishedTrip): Promise<unknown>;
}

const TICK_INTERVAL_MS = 1000;
const STORE_INTERVAL_MS = 20_000;
const REROUTE_RETRY_DELAY_MS = 10_000;
const MAX_DESTINATION_NAME_LENGTH = 200;

function restoreTrip(stored: StoredTrip): ActiveTrip {
  const origin = stored.location ?? decodePolyline(stored.route.polyline)[0];
  return {
    ...stored,
    route: createGuidanceRoute(stored.route, stored.plan.mode, origin),
  };
}

/** Runs the active trip: connects the pure state to the location, the timer, rerouting and storage. */
export class TripController {
  private stopTracking: (() => void) | null = null;
  private reroute: AbortController | null = null;
  private nextRerouteAtMs = 0;
  private storedAtMs = 0;

  constructor(private readonly dependencies: TripDependencies) {}

  start(plan: TripPlan, route: Route, origin: LatLng): void {
    this.finish('stopped');
    this.track(startTrip(plan, route, origin, this.dependencies.clock.now()));
  }

  /** If the user has moved since `stored`, the first locations are a deviation and cause a reroute. */
  resume(stored: StoredTrip): void {
    const nowMs = this.dependencies.clock.now();
    const trip = restoreTrip(stored);
    this.track({
      trip: {
        ...trip,
        guidance: {
          ...trip.guidance,
          locationTimestampMs: null,
          match: { ...trip.guidance.match, speedMps: 0 },
        },
        locationReceivedAtMs: nowMs,
        lastMovement: { ...trip.lastMovement, timeMs: nowMs },
      },
      prompt: null,
    });
  }

  /** Saves an interrupted trip as stopped. */
  discard(stored: StoredTrip): void {
    this.save(restoreTrip(stored), 'stopped', stored.locationReceivedAtMs);
  }

  finish(reason: TripSummary['reason']): void {
    const { trip } = useTripStore.getState();
    if (trip) {
      const endedAtMs =
        reason === 'inactive'
          ? trip.lastMovement.timeMs
          : this.dependencies.clock.now();
      const summary = {
        trip: this.save(trip, reason, endedAtMs),
        finalState: trip,
        reason,
      };
      this.suspend(summary);
    }
  }

  /** Stops tracking. A trip that has not finished stays stored, and can be resumed. */
  suspend(summary: TripSummary | null = null): void {
    if (this.stopTracking) {
      this.stopTracking();
      this.stopTracking = null;
      this.dependencies.announcer.announceEnd(summary?.reason === 'arrived');
    }
    this.cancelReroute();
    useTripStore.setState({ trip: null, summary });
  }

  private track(update: TripUpdate): void {
    const { locationProvider, clock } = this.dependencies;
    const unsubscribe = locationProvider.watchLocation(
      fix => this.handleLocation(fix),
      { continuesInBackground: true },
    );
    const timer = setInterval(() => {
      const { trip } = useTripStore.getState();
      if (trip) {
        this.apply(applyElapsedTime(trip, clock.now()));
      }
    }, TICK_INTERVAL_MS);
    this.stopTracking = () => {
      unsubscribe();
      clearInterval(timer);
    };
    this.storedAtMs = 0;
    this.apply(update);
  }

  private handleLocation(fix: LocationFix): void {
    const { trip, hasRerouteFailed } = useTripStore.getState();
    if (!trip) {
      return;
    }
    const update = applyLocation(trip, fix, this.dependencies.clock.now());
    const canRejoin =
      hasRerouteFailed &&
      update.trip.guidance.status === 'offRoute' &&
      update.trip.location === fix;
    this.apply(
      canRejoin ? { ...update, trip: rejoinTrip(update.trip, fix) } : update,
    );
  }

  private apply({ trip, prompt }: TripUpdate, isReroute = false): void {
    const { announcer, clock } = this.dependencies;
    const nowMs = clock.now();
    useTripStore.setState({ trip, summary: null });
    announcer.announceProgress(trip, prompt, isReroute);
    if (trip.guidance.status === 'arrived' || isInactive(trip, nowMs)) {
      this.finish(trip.guidance.status === 'arrived' ? 'arrived' : 'inactive');
      return;
    }
    if (isReroute || nowMs - this.storedAtMs >= STORE_INTERVAL_MS) {
      this.storedAtMs = nowMs;
      useStoredTripStore.setState({
        trip: { ...trip, route: trip.route.source },
      });
    }
    if (trip.guidance.status === 'onRoute') {
      this.cancelReroute();
    } else if (
      trip.location &&
      !this.reroute &&
      nowMs >= this.nextRerouteAtMs
    ) {
      void this.requestReroute(trip, trip.location);
    }
  }

  private cancelReroute(): void {
    this.reroute?.abort();
    this.reroute = null;
    this.nextRerouteAtMs = 0;
    useTripStore.setState({ hasRerouteFailed: false });
  }

  private async requestReroute(
    requestedTrip: ActiveTrip,
    origin: LocationFix,
  ): Promise<void> {
    const { announcer, clock, computeRoute } = this.dependencies;
    this.reroute = new AbortController();
    const { signal } = this.reroute;
    const route = await computeRoute(
      createRerouteRequest(requestedTrip, origin),
      signal,
    ).catch(() => null);
    const { trip, hasRerouteFailed } = useTripStore.getState();
    if (signal.aborted || !trip) {
      return;
    }
    this.reroute = null;
    if (route) {
      this.apply(replaceRoute(trip, route, origin), true);
      return;
    }
    this.nextRerouteAtMs = clock.now() + REROUTE_RETRY_DELAY_MS;
    useTripStore.setState({ hasRerouteFailed: true });
    if (!hasRerouteFailed) {
      announcer.announceRerouteFailure();
    }
  }

  private save(
    trip: ActiveTrip,
    reason: TripSummary['reason'],
    endedAtMs: number,
  ): FinishedTrip {
    const finishedTrip: FinishedTrip = {
      mode: trip.plan.mode,
      outcome: reason === 'arrived' ? 'arrived' : 'stopped',
      distanceM: Math.round(getTravelledDistanceM(trip)),
      destinationName:
        getDestination(trip.plan).displayName?.primary.slice(
          0,
          MAX_DESTINATION_NAME_LENGTH,
        ) ?? null,
      startedAt: new Date(trip.startedAtMs).toISOString(),
      // The phone's clock may have been set back during the trip.
      endedAt: new Date(Math.max(endedAtMs, trip.startedAtMs)).toISOString(),
    };
    void this.dependencies.saveTrip(finishedTrip);
    useStoredTripStore.setState({ trip: null });
    return finishedTrip;
  }
}
