import { offsetPoint } from '@okolo/map-core/geo';
import {
  encodePolyline,
  type Maneuver,
  type Route,
  type RouteStep,
} from '@okolo/map-core/routing';
import { createRouteLine } from '../routeLine';

const ORIGIN = { lat: 41.9, lng: 41.78 };
const TEST_SPEED_MPS = 10;

export type TestPoint = [eastM: number, northM: number];
type StepOptions = Partial<Maneuver> & Partial<Omit<RouteStep, 'maneuver'>>;

export const toLatLng = ([eastM, northM]: TestPoint) =>
  offsetPoint(ORIGIN, eastM, northM);

export const createStreet = (nameLocal: string, names = {}) => ({
  nameLocal,
  names,
  countryCode: null,
});

export function createTestStep({
  type = 'turn',
  direction = 'straight',
  bearing = 0,
  roundaboutExit = null,
  ...step
}: StepOptions): RouteStep {
  return {
    maneuver: { type, direction, bearing, roundaboutExit },
    geometryIndex: 0,
    distanceM: 0,
    durationS: 0,
    street: null,
    ref: null,
    destinations: [],
    exitNumber: null,
    lanes: [],
    drivingSide: 'right',
    ...step,
  };
}

/** `maneuvers` is keyed by point index. The departure and the arrival are added. */
export function createTestRoute(
  points: TestPoint[],
  maneuvers: Record<number, StepOptions | StepOptions[]> = {},
  overrides: Partial<Route> = {},
): Route {
  const { offsetsM, lengthM } = createRouteLine(points.map(toLatLng));
  const steps = Object.entries({
    0: { type: 'depart' },
    ...maneuvers,
    [points.length - 1]: { type: 'arrive' },
  })
    .flatMap(([index, options]) =>
      [options]
        .flat()
        .map(option =>
          createTestStep({ ...option, geometryIndex: Number(index) }),
        ),
    )
    .map((step, index, allSteps) => {
      const distanceM =
        offsetsM[(allSteps[index + 1] ?? step).geometryIndex] -
        offsetsM[step.geometryIndex];
      return { ...step, distanceM, durationS: distanceM / TEST_SPEED_MPS };
    });
  return {
    distanceM: lengthM,
    durationS: lengthM / TEST_SPEED_MPS,
    polyline: encodePolyline(points.map(toLatLng)),
    steps,
    legs: [],
    via: null,
    speedLimits: [],
    tunnels: [],
    features: [],
    ...overrides,
  };
}
