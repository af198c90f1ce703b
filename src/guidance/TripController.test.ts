import type { Route } from '@okolo/map-core/routing';
import {
  createSeededRandom,
  DriveSimulator,
} from '../../dev/standIns/trip/driveSimulator';
import { i18n } from '../i18n';
import type { LocationFix } from '../platform';
import { SpeechQueue } from './SpeechQueue';
import {
  FakeSpeechSynthesizer,
  flushPromises,
} from './test/FakeSpeechSynthesizer';
import { createTestRoute, toLatLng, type TestPoint } from './test/testRoute';
import { TripAnnouncer } from './TripAnnouncer';
import { TripController } from './TripController';
import { useStoredTripStore, useTripStore } from './tripStores';

const MINUTE_MS = 60_000;
const POINTS: TestPoint[] = [
  [0, 0],
  [0, 600],
  [600, 600],
];
const ROUTE = createTestRoute(POINTS, { 1: { direction: 'right' } });

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-11T12:00:00Z') });
  useTripStore.setState(useTripStore.getInitialState());
});
afterEach(() => jest.clearAllTimers());

function createTestTrip({ isVoiceEnabled = true } = {}) {
  const listeners = new Set<(fix: LocationFix) => void>();
  const synthesizer = new FakeSpeechSynthesizer();
  const backgroundService = {
    show: jest.fn(async () => {}),
    stop: jest.fn(async () => {}),
  };
  const computeRoute = jest.fn().mockRejectedValue(new Error('offline'));
  const saveTrip = jest.fn(async _trip => {});
  const controller = new TripController({
    clock: Date,
    computeRoute,
    saveTrip,
    locationProvider: {
      watchLocation(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    announcer: new TripAnnouncer({
      speechQueue: new SpeechQueue(synthesizer),
      backgroundService,
      getLocale: () => ({
        t: i18n.getFixedT('en', 'route'),
        language: 'en',
        nameLanguage: 'en',
        units: 'metric',
      }),
      isVoiceEnabled: () => isVoiceEnabled,
      onBackgroundFailure() {},
    }),
  });

  async function travelThrough(
    points: TestPoint[],
    { errorM = 0, durationS = 0 } = {},
  ) {
    const simulator = new DriveSimulator(
      points.map(toLatLng),
      createSeededRandom(1),
    );
    for (
      let elapsedS = 0;
      !simulator.isFinished || elapsedS < durationS;
      elapsedS++
    ) {
      simulator.advance(12);
      jest.advanceTimersByTime(1000);
      listeners.forEach(listener =>
        listener({
          ...simulator.readLocation({ errorM, correlationS: 0 }),
          timestampMs: Date.now(),
        }),
      );
      await flushPromises();
    }
  }

  function startTrip(
    route: Route = ROUTE,
    targets: TestPoint[] = [[600, 600]],
  ) {
    controller.start(
      { mode: 'car', avoid: ['toll'], targets: targets.map(toLatLng) },
      route,
      toLatLng([0, 0]),
    );
  }

  const listSavedTrips = () => saveTrip.mock.calls.map(([trip]) => trip);
  return {
    controller,
    listeners,
    synthesizer,
    backgroundService,
    computeRoute,
    listSavedTrips,
    startTrip,
    travelThrough,
  };
}

describe('arrival', () => {
  it('speaks the whole trip', async () => {
    const trip = createTestTrip();
    trip.startTrip();
    await trip.travelThrough(POINTS);
    expect(trip.synthesizer.spokenTexts).toEqual([
      'Head north',
      'In 300 metres, turn right',
      'Turn right',
      'In 300 metres, your destination is ahead',
      'Your destination is ahead',
      'You have arrived',
    ]);
  });

  it('saves the trip once', async () => {
    const trip = createTestTrip();
    trip.startTrip();
    await trip.travelThrough(POINTS);
    trip.controller.finish('stopped');
    expect(trip.listSavedTrips()).toMatchObject([
      {
        outcome: 'arrived',
        distanceM: 1200,
        startedAt: '2027-01-11T12:00:00.000Z',
      },
    ]);
  });

  it('stops tracking and erases the stored location', async () => {
    const trip = createTestTrip();
    trip.startTrip();
    await trip.travelThrough(POINTS);
    expect(trip.listeners.size).toBe(0);
    expect(trip.backgroundService.stop).toHaveBeenCalledTimes(1);
    expect(useStoredTripStore.getState().trip).toBeNull();
  });
});

it('speaks nothing while muted', async () => {
  const trip = createTestTrip({ isVoiceEnabled: false });
  trip.startTrip();
  await trip.travelThrough(POINTS);
  expect(trip.synthesizer.spokenTexts).toEqual([]);
});

it('saves a stopped trip and stops tracking', () => {
  const trip = createTestTrip();
  trip.startTrip();
  trip.controller.finish('stopped');
  expect(trip.listSavedTrips()).toMatchObject([{ outcome: 'stopped' }]);
  expect(trip.listeners.size).toBe(0);
});

describe('inactivity', () => {
  it('ends the trip after 15 minutes without any location', () => {
    const trip = createTestTrip();
    trip.startTrip();
    jest.advanceTimersByTime(15 * MINUTE_MS - 1000);
    expect(trip.listeners.size).toBe(1);
    jest.advanceTimersByTime(1000);
    expect(trip.listeners.size).toBe(0);
    expect(useTripStore.getState().summary?.reason).toBe('inactive');
  });

  it('does not take 10 m of noise for movement', async () => {
    const trip = createTestTrip();
    trip.startTrip();
    await trip.travelThrough([[0, 0]], { errorM: 10, durationS: 15 * 60 });
    expect(useTripStore.getState().summary?.reason).toBe('inactive');
  });

  it('counts from the last movement', async () => {
    const trip = createTestTrip();
    trip.startTrip();
    jest.advanceTimersByTime(14 * MINUTE_MS);
    await trip.travelThrough([
      [0, 0],
      [0, 100],
    ]);
    jest.advanceTimersByTime(14 * MINUTE_MS);
    expect(trip.listeners.size).toBe(1);
  });
});

describe('rerouting', () => {
  it('requests a route with the heading and the stops that remain', async () => {
    const trip = createTestTrip();
    const stop = [{ type: 'stop' as const }, { type: 'depart' as const }];
    trip.startTrip(
      createTestRoute(
        [
          [0, 0],
          [0, 200],
          [0, 600],
          [600, 600],
        ],
        { 1: stop, 2: stop },
      ),
      [
        [0, 200],
        [0, 600],
        [600, 600],
      ],
    );
    await trip.travelThrough([
      [0, 0],
      [0, 300],
      [-120, 300],
    ]);
    expect(trip.computeRoute.mock.calls[0][0]).toMatchObject({
      avoid: ['toll'],
      waypoints: [
        { heading: expect.closeTo(270, 0) },
        toLatLng([0, 600]),
        toLatLng([600, 600]),
      ],
    });
  });

  it('counts only the distance travelled when a loop is cut short', async () => {
    const trip = createTestTrip();
    trip.computeRoute.mockResolvedValue(
      createTestRoute(
        [
          [80, 100],
          [150, 100],
          [150, 0],
        ],
        { 1: { direction: 'right' } },
      ),
    );
    trip.startTrip(
      createTestRoute(
        [
          [0, 0],
          [0, 900],
          [150, 900],
          [150, 0],
        ],
        { 1: {}, 2: {} },
      ),
      [[150, 0]],
    );
    await trip.travelThrough([
      [0, 0],
      [0, 100],
      [150, 100],
      [150, 0],
    ]);
    expect(trip.listSavedTrips()).toMatchObject([
      { outcome: 'arrived', distanceM: expect.closeTo(350, -2) },
    ]);
  });

  it('announces a failure once, and retries every 10 s', async () => {
    const trip = createTestTrip();
    trip.startTrip();
    await trip.travelThrough([[-300, 0]], { durationS: 30 });
    expect(trip.computeRoute).toHaveBeenCalledTimes(3);
    expect(trip.synthesizer.spokenTexts).toEqual([
      'Head north',
      'You have left the route',
    ]);
  });

  it('continues on the old route where the user rejoins it, without the skipped distance', async () => {
    const trip = createTestTrip();
    trip.startTrip();
    await trip.travelThrough([
      [0, 0],
      [0, 200],
      [300, 600],
      [600, 600],
    ]);
    expect(trip.listSavedTrips()).toMatchObject([
      { outcome: 'arrived', distanceM: expect.closeTo(1000, -2) },
    ]);
  });

  it('ignores a route that arrives after Stop', async () => {
    const trip = createTestTrip();
    let resolveRoute = (_route: Route) => {};
    trip.computeRoute.mockReturnValue(
      new Promise(resolve => (resolveRoute = resolve)),
    );
    trip.startTrip();
    await trip.travelThrough([[-300, 0]], { durationS: 8 });
    trip.controller.finish('stopped');
    resolveRoute(ROUTE);
    await flushPromises();
    expect(useTripStore.getState().trip).toBeNull();
  });
});

it('resumes after a restart as the same trip', async () => {
  const firstRun = createTestTrip();
  firstRun.startTrip();
  await firstRun.travelThrough(
    [
      [0, 0],
      [0, 300],
    ],
    { durationS: 60 },
  );
  firstRun.controller.suspend();
  jest.advanceTimersByTime(30 * MINUTE_MS);

  const secondRun = createTestTrip();
  secondRun.controller.resume(
    JSON.parse(JSON.stringify(useStoredTripStore.getState().trip)),
  );
  await secondRun.travelThrough([
    [0, 300],
    [0, 600],
    [600, 600],
  ]);
  expect(secondRun.listSavedTrips()).toMatchObject([
    {
      outcome: 'arrived',
      distanceM: 1200,
      startedAt: '2027-01-11T12:00:00.000Z',
    },
  ]);
});
