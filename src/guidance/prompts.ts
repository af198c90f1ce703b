/**
 * Decides what to say. A maneuver is announced in stages, at distances that grow with the speed.
 * Only the latest stage that is due is spoken, and each at most once. A maneuver that follows too
 * closely for a prompt of its own is appended to the prompt before it.
 */
import type { GuidanceRoute } from './guidanceRoute';
import type { RouteMatch } from './routeMatcher';

const STAGES = ['continue', 'early', 'approach', 'action'] as const;
type Stage = (typeof STAGES)[number];

export interface Prompt {
  kind: Stage | 'depart' | 'arrived';
  stepIndex: number;
  distanceM: number;
  /** The steps that are appended with "then". */
  followingStepIndexes: number[];
}

export interface PromptHistory {
  stepIndex: number;
  /** Index in `STAGES` of the last stage that was spoken for `stepIndex`. */
  stageIndex: number;
  /** The last step that a prompt has told the user to perform next. */
  instructedStepIndex: number;
  ageS: number;
}

type Motion = Pick<RouteMatch, 'speedMps' | 'accuracyM'>;

export interface RoutePosition extends Motion {
  offsetM: number;
  /** The upcoming maneuver. */
  stepIndex: number;
}

export const EMPTY_PROMPT_HISTORY: PromptHistory = {
  stepIndex: 0,
  stageIndex: -1,
  instructedStepIndex: 0,
  ageS: 0,
};

const ACTION_LEAD_S = 6;
/** The user may be ahead of their location, so the prompt to act comes earlier by a multiple of its accuracy. */
const ACCURACY_LEAD_FACTOR = 2.5;
const MAX_ACCURACY_LEAD_M = 35;
const APPROACH_LEAD_S = 25;
const EARLY_LEAD_S = 70;
const MIN_EARLY_SPEED_MPS = 19;
/** The time that a prompt takes to speak. Only a new instruction to act may follow sooner. */
const PROMPT_DURATION_S = 6;
const MIN_REMINDER_LEAD_S = 2;
const MAX_FOLLOWING_STEP_COUNT = 2;

function computeActionDistanceM(
  { profile }: GuidanceRoute,
  { speedMps, accuracyM }: Motion,
): number {
  return (
    Math.max(profile.minActionDistanceM, speedMps * ACTION_LEAD_S) +
    Math.min(accuracyM * ACCURACY_LEAD_FACTOR, MAX_ACCURACY_LEAD_M)
  );
}

/** A roundabout's prompt already names its exit. */
function getLastCoveredStepIndex(
  { steps }: GuidanceRoute,
  stepIndex: number,
): number {
  return steps[stepIndex + 1]?.maneuver.type === 'exitRoundabout' &&
    steps[stepIndex].maneuver.type === 'roundabout'
    ? stepIndex + 1
    : stepIndex;
}

/** Returns the maneuvers after `stepIndex` that are within `distanceM` of it. */
export function listFollowingStepIndexes(
  route: GuidanceRoute,
  stepIndex: number,
  distanceM: number,
): number[] {
  const { steps } = route;
  const stepIndexes: number[] = [];
  const limitM =
    steps[getLastCoveredStepIndex(route, stepIndex)].offsetM + distanceM;
  let index = getLastCoveredStepIndex(route, stepIndex) + 1;
  while (
    index < steps.length &&
    steps[index].maneuver.type !== 'depart' &&
    steps[index].offsetM <= limitM &&
    stepIndexes.length < MAX_FOLLOWING_STEP_COUNT
  ) {
    stepIndexes.push(index);
    index = getLastCoveredStepIndex(route, index) + 1;
  }
  return stepIndexes;
}

export function createDeparturePrompt(
  route: GuidanceRoute,
  stepIndex: number,
  motion: Motion,
): Prompt {
  const followingStepIndexes = listFollowingStepIndexes(
    route,
    stepIndex,
    computeActionDistanceM(route, motion),
  );
  return { kind: 'depart', stepIndex, distanceM: 0, followingStepIndexes };
}

function findDueStage(
  route: GuidanceRoute,
  distanceM: number,
  motion: Motion,
): Stage | null {
  const { profile } = route;
  const { speedMps } = motion;
  if (distanceM <= computeActionDistanceM(route, motion)) {
    return 'action';
  }
  if (
    distanceM <=
    Math.max(profile.minApproachDistanceM, speedMps * APPROACH_LEAD_S)
  ) {
    return 'approach';
  }
  if (speedMps >= MIN_EARLY_SPEED_MPS && distanceM <= speedMps * EARLY_LEAD_S) {
    return 'early';
  }
  return distanceM >= profile.longStepDistanceM ? 'continue' : null;
}

export function selectPrompt(
  route: GuidanceRoute,
  history: PromptHistory,
  position: RoutePosition,
): Prompt | null {
  const { stepIndex, speedMps } = position;
  const step = route.steps[stepIndex];
  const distanceM = Math.max(0, step.offsetM - position.offsetM);
  const stage = findDueStage(route, distanceM, position);
  if (stage === null || stepIndex < history.stepIndex) {
    return null;
  }
  if (
    stepIndex === history.stepIndex &&
    STAGES.indexOf(stage) <= history.stageIndex
  ) {
    return null;
  }
  const actionDistanceM = computeActionDistanceM(route, position);
  const isVoiceFree = history.ageS >= PROMPT_DURATION_S;
  if (stage !== 'action') {
    const endsBeforeAction =
      distanceM - actionDistanceM >= speedMps * PROMPT_DURATION_S;
    return isVoiceFree &&
      endsBeforeAction &&
      step.maneuver.type !== 'exitRoundabout'
      ? { kind: stage, stepIndex, distanceM, followingStepIndexes: [] }
      : null;
  }
  const followingStepIndexes = listFollowingStepIndexes(
    route,
    stepIndex,
    actionDistanceM,
  );
  const isNew =
    (followingStepIndexes.at(-1) ?? stepIndex) > history.instructedStepIndex;
  const isReminderUseful =
    isVoiceFree && distanceM > speedMps * MIN_REMINDER_LEAD_S;
  return isNew || isReminderUseful
    ? { kind: stage, stepIndex, distanceM, followingStepIndexes }
    : null;
}

export function recordPrompt(
  route: GuidanceRoute,
  history: PromptHistory,
  prompt: Prompt,
): PromptHistory {
  const { kind, stepIndex, followingStepIndexes } = prompt;
  const lastStepIndex = getLastCoveredStepIndex(
    route,
    followingStepIndexes.at(-1) ?? stepIndex,
  );
  return {
    stepIndex,
    stageIndex: STAGES.findIndex(stage => stage === kind),
    instructedStepIndex:
      kind === 'action' || kind === 'depart'
        ? Math.max(history.instructedStepIndex, lastStepIndex)
        : history.instructedStepIndex,
    ageS: 0,
  };
}
