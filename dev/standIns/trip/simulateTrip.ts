import type { Route, TravelMode } from '@okolo/map-core/routing';
import { decodePolyline } from '@okolo/map-core/routing';
import { advanceGuidance, startGuidance } from '../../../src/guidance/guidance';
import {
  createGuidanceRoute,
  type GuidanceRoute,
} from '../../../src/guidance/guidanceRoute';
import type { Prompt } from '../../../src/guidance/prompts';
import {
  createSeededRandom,
  DriveSimulator,
  type NoiseModel,
} from './driveSimulator';

export interface TripReport {
  hasArrived: boolean;
  /** The simulated user never leaves the route, so every deviation is false. */
  falseRerouteCount: number;
  maneuverCount: number;
  /** Maneuvers that the user reached before being told to perform them. */
  missedStepIndexes: number[];
  repeatedPromptCount: number;
  locationCount: number;
}

/** How long the user waits at the destination for the arrival. */
const ARRIVAL_TIMEOUT_S = 10;

interface SpokenPrompt extends Prompt {
  /** The true position of the user. */
  offsetM: number;
}

function createReport(
  { steps }: GuidanceRoute,
  prompts: SpokenPrompt[],
): Pick<
  TripReport,
  'maneuverCount' | 'missedStepIndexes' | 'repeatedPromptCount'
> {
  const isInstructed = (stepIndex: number): boolean =>
    prompts.some(
      prompt =>
        prompt.offsetM <= steps[stepIndex].offsetM &&
        ((prompt.kind === 'action' && prompt.stepIndex === stepIndex) ||
          prompt.followingStepIndexes.includes(stepIndex)),
    );
  // A roundabout's own prompt names its exit, and arrival is reported separately.
  const maneuverIndexes = [...steps.keys()].filter(
    index =>
      !['depart', 'exitRoundabout', 'arrive'].includes(
        steps[index].maneuver.type,
      ),
  );
  return {
    maneuverCount: maneuverIndexes.length,
    missedStepIndexes: maneuverIndexes.filter(index => !isInstructed(index)),
    repeatedPromptCount:
      prompts.length -
      new Set(prompts.map(prompt => `${prompt.stepIndex} ${prompt.kind}`)).size,
  };
}

/** Follows `source` at the speed of each step, and feeds one noisy location a second to guidance. */
export function simulateTrip(
  source: Route,
  mode: TravelMode,
  noise: NoiseModel,
  seed: number,
): TripReport {
  const points = decodePolyline(source.polyline);
  const route = createGuidanceRoute(source, mode, points[0]);
  const simulator = new DriveSimulator(points, createSeededRandom(seed));
  let { state, prompt } = startGuidance(route);
  const prompts: SpokenPrompt[] = prompt ? [{ ...prompt, offsetM: 0 }] : [];
  let falseRerouteCount = 0;
  let locationCount = 0;
  let waitS = 0;
  while (state.status !== 'arrived' && waitS < ARRIVAL_TIMEOUT_S) {
    const previousStatus = state.status;
    ({ state, prompt } = advanceGuidance(route, state, {
      ...simulator.readLocation(noise),
      timestampMs: locationCount++ * 1000,
    }));
    if (prompt) {
      prompts.push({ ...prompt, offsetM: simulator.offsetM });
    }
    if (state.status === 'offRoute' && previousStatus !== 'offRoute') {
      falseRerouteCount++;
    }
    const step =
      route.steps
        .filter(({ offsetM }) => offsetM <= simulator.offsetM)
        .at(-1) ?? route.steps[0];
    // A step's duration includes its turns and signals, so the speed between them is higher.
    simulator.advance(
      Math.max(
        1,
        step.durationS > 0 ? (1.2 * step.distanceM) / step.durationS : 0,
      ),
    );
    waitS = simulator.isFinished ? waitS + 1 : 0;
  }
  return {
    hasArrived: state.status === 'arrived',
    falseRerouteCount,
    locationCount,
    ...createReport(route, prompts),
  };
}
