import fc from 'fast-check';
import type { Route, TravelMode } from '@okolo/map-core/routing';
import {
  createSeededRandom,
  DriveSimulator,
} from '../../dev/standIns/trip/driveSimulator';
import { simulateTrip } from '../../dev/standIns/trip/simulateTrip';
import {
  advanceGuidance,
  extrapolateGuidance,
  rejoinRoute,
  startGuidance,
  type GuidanceUpdate,
} from './guidance';
import { createGuidanceRoute } from './guidanceRoute';
import type { Prompt } from './prompts';
import { createTestRoute, toLatLng, type TestPoint } from './test/testRoute';

const NO_NOISE = { errorM: 0, correlationS: 0 };
const RIGHT_TURN_POINTS: TestPoint[] = [
  [0, 0],
  [0, 500],
  [500, 500],
];
const RIGHT_TURN = createTestRoute(RIGHT_TURN_POINTS, {
  1: { direction: 'right' },
});

function startTestGuidance(
  source: Route,
  mode: TravelMode = 'car',
  origin: TestPoint = [0, 0],
) {
  const route = createGuidanceRoute(source, mode, toLatLng(origin));
  const start = startGuidance(route);
  const guidance = {
    route,
    state: start.state,
    prompts: [start.prompt] as Prompt[],
    timestampMs: 0,
    apply({ state, prompt }: GuidanceUpdate) {
      guidance.state = state;
      guidance.prompts.push(...(prompt ? [prompt] : []));
    },
    travel(points: TestPoint[], speedMps = 12, overrides = {}) {
      const simulator = new DriveSimulator(
        points.map(toLatLng),
        createSeededRandom(1),
        { offsetM: 0, speedMps },
      );
      while (!simulator.isFinished && guidance.state.status !== 'arrived') {
        simulator.advance(speedMps);
        guidance.timestampMs += 1000;
        const location = {
          ...simulator.readLocation(NO_NOISE),
          timestampMs: guidance.timestampMs,
          ...overrides,
        };
        guidance.apply(advanceGuidance(route, guidance.state, location));
      }
    },
    passWithoutSignal(durationS: number) {
      for (let gapS = 1; gapS <= durationS; gapS++) {
        guidance.apply(extrapolateGuidance(route, guidance.state, gapS));
      }
      guidance.timestampMs += durationS * 1000;
    },
    listPrompts: () =>
      guidance.prompts.map(prompt => `${prompt.kind} ${prompt.stepIndex}`),
  };
  return guidance;
}

describe('prompts', () => {
  it('announces each maneuver on approach and at the turn, once each', () => {
    const guidance = startTestGuidance(RIGHT_TURN);
    guidance.travel(RIGHT_TURN_POINTS);
    expect(guidance.listPrompts()).toEqual([
      'depart 0',
      'approach 1',
      'action 1',
      'approach 2',
      'action 2',
      'arrived 2',
    ]);
  });

  it('guides the same when the receiver reports no speed or heading', () => {
    const guidance = startTestGuidance(RIGHT_TURN);
    guidance.travel(RIGHT_TURN_POINTS, 12, { speedMps: null, heading: null });
    expect(guidance.listPrompts()).toEqual([
      'depart 0',
      'approach 1',
      'action 1',
      'approach 2',
      'action 2',
      'arrived 2',
    ]);
  });

  it('announces a motorway exit from 2 km', () => {
    const guidance = startTestGuidance(
      createTestRoute(
        [
          [0, 0],
          [0, 9000],
          [500, 9900],
        ],
        { 1: { type: 'offRamp' } },
      ),
    );
    guidance.travel(
      [
        [0, 0],
        [0, 8990],
      ],
      30,
    );
    expect(
      guidance.prompts
        .slice(1)
        .map(({ kind, distanceM }) => [kind, Math.round(distanceM / 100)]),
    ).toEqual([
      ['continue', 88],
      ['early', 21],
      ['approach', 7],
      ['action', 2],
    ]);
  });

  it('tells a pedestrian to turn only within 30 m of the corner', () => {
    const guidance = startTestGuidance(RIGHT_TURN, 'foot');
    guidance.travel(
      [
        [0, 0],
        [0, 470],
      ],
      1.4,
    );
    expect(guidance.listPrompts()).not.toContain('action 1');
    guidance.travel(
      [
        [0, 470],
        [0, 480],
      ],
      1.4,
    );
    expect(guidance.listPrompts()).toContain('action 1');
  });

  it('appends a turn that follows within 20 m', () => {
    const points: TestPoint[] = [
      [0, 0],
      [0, 500],
      [20, 500],
      [20, 900],
    ];
    const guidance = startTestGuidance(
      createTestRoute(points, {
        1: { direction: 'right' },
        2: { direction: 'left' },
      }),
    );
    guidance.travel(points);
    expect(guidance.prompts[2]).toMatchObject({
      kind: 'action',
      stepIndex: 1,
      followingStepIndexes: [2],
    });
  });

  it('announces a stop, and the departure back along the same street', () => {
    const points: TestPoint[] = [
      [0, 0],
      [0, 500],
      [0, 100],
    ];
    const guidance = startTestGuidance(
      createTestRoute(points, { 1: [{ type: 'stop' }, { type: 'depart' }] }),
    );
    guidance.travel(points);
    expect(guidance.listPrompts()).toEqual([
      'depart 0',
      'approach 1',
      'action 1',
      'depart 2',
      'approach 3',
      'action 3',
      'arrived 3',
    ]);
  });
});

describe('step advance', () => {
  it('happens only at the corner for a pedestrian 8 m to the side', () => {
    const guidance = startTestGuidance(RIGHT_TURN, 'foot');
    guidance.travel(
      [
        [8, 0],
        [8, 475],
      ],
      1.4,
    );
    expect(guidance.state.stepIndex).toBe(1);
    guidance.travel(
      [
        [8, 475],
        [8, 490],
      ],
      1.4,
    );
    expect(guidance.state.stepIndex).toBe(1);
    guidance.travel(
      [
        [8, 490],
        [8, 492],
        [22, 492],
      ],
      1.4,
    );
    expect(guidance.state.stepIndex).toBe(2);
  });

  it('recovers when the locations lag 25 m behind through a hairpin', () => {
    const guidance = startTestGuidance(
      createTestRoute(
        [
          [0, 0],
          [0, 300],
          [14, 300],
          [14, 0],
        ],
        { 1: { direction: 'uturn' } },
      ),
    );
    guidance.travel(
      [
        [-14, -25],
        [-14, 275],
        [0, 275],
        [0, 150],
      ],
      5,
      { accuracyM: 10 },
    );
    expect(guidance.state).toMatchObject({ status: 'onRoute', stepIndex: 2 });
  });

  it('stays on the near leg of a hairpin that is closer to the far leg', () => {
    const guidance = startTestGuidance(
      createTestRoute(
        [
          [0, 0],
          [0, 300],
          [14, 300],
          [14, 0],
        ],
        { 1: { direction: 'uturn' } },
      ),
    );
    guidance.travel([
      [9, 0],
      [9, 275],
    ]);
    expect(guidance.state.offsetM).toBeCloseTo(275, -1);
  });
});

it('arrives when the user parks 30 m before the end', () => {
  const guidance = startTestGuidance(RIGHT_TURN);
  guidance.travel(
    [
      [0, 0],
      [0, 500],
      [470, 500],
    ],
    2,
  );
  expect(guidance.state.status).toBe('onRoute');
  guidance.travel(
    [
      [470, 500],
      [471, 500],
    ],
    0.2,
  );
  expect(guidance.state.status).toBe('arrived');
});

describe('deviation', () => {
  it('is reported without a turn prompt on a parallel street 200 m away', () => {
    const guidance = startTestGuidance(RIGHT_TURN);
    guidance.travel([
      [-200, 0],
      [-200, 600],
    ]);
    expect(guidance.state.status).toBe('offRoute');
    expect(guidance.listPrompts()).toEqual(['depart 0']);
  });

  it('is reported within 100 m of a missed turn', () => {
    const guidance = startTestGuidance(RIGHT_TURN);
    guidance.travel([
      [0, 0],
      [0, 600],
    ]);
    expect(guidance.state.status).toBe('offRoute');
  });

  it('is reported, and not an arrival, when a later step of a loop is entered early', () => {
    const loop = createTestRoute(
      [
        [0, 0],
        [0, 800],
        [100, 800],
        [100, 0],
      ],
      { 1: { direction: 'right' }, 2: { direction: 'right' } },
    );
    const guidance = startTestGuidance(loop);
    guidance.travel([
      [0, 0],
      [0, 100],
      [100, 100],
      [100, 0],
    ]);
    expect(guidance.state).toMatchObject({ status: 'offRoute', stepIndex: 1 });
  });

  it('is reported when the user travels back along the route', () => {
    const guidance = startTestGuidance(RIGHT_TURN);
    guidance.travel([
      [0, 0],
      [0, 300],
      [0, 150],
    ]);
    expect(guidance.state.status).toBe('offRoute');
  });

  it('is not reported for two outliers', () => {
    const guidance = startTestGuidance(RIGHT_TURN);
    guidance.travel([
      [0, 0],
      [0, 120],
    ]);
    guidance.travel([
      [300, 120],
      [300, 140],
    ]);
    expect(guidance.state.status).toBe('onRoute');
  });

  it('is not reported on the way from a park to the road', () => {
    const guidance = startTestGuidance(RIGHT_TURN, 'foot', [-120, 0]);
    guidance.travel(
      [
        [-120, 0],
        [-60, 0],
      ],
      1.4,
    );
    expect(guidance.state.status).toBe('onRoute');
  });

  it('ends when the user rejoins the route far ahead', () => {
    const { route, state } = startTestGuidance(RIGHT_TURN);
    const location = {
      ...toLatLng([300, 505]),
      accuracyM: 5,
      speedMps: 10,
      heading: 90,
      timestampMs: 0,
    };
    expect(rejoinRoute(route, state, location)?.offsetM).toBeCloseTo(800, -1);
  });
});

describe('in a tunnel', () => {
  const points: TestPoint[] = [
    [0, 0],
    [0, 200],
    [0, 1400],
    [30, 1400],
    [30, 1900],
  ];
  const tunnelRoute = createTestRoute(
    points,
    { 2: { type: 'fork' } },
    { tunnels: [{ startIndex: 1, endIndex: 3 }] },
  );

  it('prompts by dead reckoning', () => {
    const guidance = startTestGuidance(tunnelRoute);
    guidance.travel([
      [0, 0],
      [0, 204],
    ]);
    guidance.passWithoutSignal(100);
    expect(guidance.listPrompts()).toContain('action 1');
  });

  it('continues on the route after the exit', () => {
    const guidance = startTestGuidance(tunnelRoute);
    guidance.travel([
      [0, 0],
      [0, 204],
    ]);
    guidance.passWithoutSignal(70);
    guidance.travel([
      [30, 1450],
      [30, 1600],
    ]);
    expect(guidance.state).toMatchObject({ status: 'onRoute', stepIndex: 2 });
  });

  it('never arrives by dead reckoning', () => {
    const guidance = startTestGuidance(
      createTestRoute(
        [
          [0, 0],
          [0, 200],
          [0, 600],
        ],
        {},
        { tunnels: [{ startIndex: 1, endIndex: 2 }] },
      ),
    );
    guidance.travel([
      [0, 0],
      [0, 204],
    ]);
    guidance.passWithoutSignal(100);
    expect(guidance.state.status).toBe('onRoute');
  });
});

it('holds its position when the signal is lost outside a tunnel', () => {
  const guidance = startTestGuidance(RIGHT_TURN);
  guidance.travel([
    [0, 0],
    [0, 120],
  ]);
  const previousState = guidance.state;
  guidance.passWithoutSignal(60);
  expect(guidance.state).toBe(previousState);
});

it('arrives with every prompt on any zigzag route with 10 m of noise', () => {
  const legLengths = fc.array(fc.integer({ min: 15, max: 300 }), {
    minLength: 2,
    maxLength: 8,
  });
  fc.assert(
    fc.property(
      legLengths,
      fc.constantFrom<TravelMode>('car', 'bicycle'),
      fc.nat(1000),
      (lengthsM, mode, seed) => {
        const points: TestPoint[] = [[0, 0]];
        lengthsM.forEach((lengthM, index) => {
          const [eastM, northM] = points[index];
          points.push(
            index % 2 ? [eastM + lengthM, northM] : [eastM, northM + lengthM],
          );
        });
        const turns = Object.fromEntries(
          lengthsM.slice(1).map((_, index) => [index + 1, {}]),
        );
        expect(
          simulateTrip(
            createTestRoute(points, turns),
            mode,
            { errorM: 10, correlationS: 0 },
            seed,
          ),
        ).toMatchObject({
          hasArrived: true,
          falseRerouteCount: 0,
          missedStepIndexes: [],
          repeatedPromptCount: 0,
        });
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
