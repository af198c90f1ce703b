import {
  capitalizeText,
  getDisplayName,
  getPronounceableName,
  isolateDirection,
} from '@okolo/map-core/names';
import type { RoadName, RouteStep } from '@okolo/map-core/routing';
import type { TFunction } from 'i18next';
import type { UnitSystem } from '../config/settings';
import type { Prompt } from './prompts';
import {
  declineStreetName,
  takesIntoPreposition,
  type GrammaticalCase,
} from './russianStreetName';
import { formatSpokenDistance } from './spokenDistance';

export interface InstructionLocale {
  t: TFunction<'route'>;
  /** The language of `t`, and of the voice. */
  language: string;
  /** The language of written names. */
  nameLanguage: string;
  units: UnitSystem;
}

/** Returns the form of a name that is spoken or written, or null to leave it out. */
type NameSelector = (
  name: RoadName,
  locale: InstructionLocale,
) => string | null;

const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;
const EXIT_ORDINALS = [
  'first',
  'second',
  'third',
  'fourth',
  'fifth',
  'sixth',
  'seventh',
  'eighth',
] as const;

const selectWrittenName: NameSelector = (name, { nameLanguage }) => {
  const displayName = getDisplayName(name, nameLanguage);
  return displayName && isolateDirection(displayName.primary);
};
const selectSpokenName: NameSelector = (name, { language }) =>
  getPronounceableName(name, language);

function declineName(
  name: string,
  grammaticalCase: GrammaticalCase,
  language: string,
): string {
  return language === 'ru' ? declineStreetName(name, grammaticalCase) : name;
}

/** The maneuver without any name, in lower case: "turn left". */
function formatAction(
  t: TFunction<'route'>,
  { maneuver, exitNumber }: RouteStep,
): string {
  const { type, direction } = maneuver;
  const side = /left/i.test(direction)
    ? 'left'
    : /right/i.test(direction)
      ? 'right'
      : 'straight';
  if (
    direction === 'uturn' &&
    type !== 'roundabout' &&
    type !== 'exitRoundabout'
  ) {
    return t('action.turn.uturn');
  }
  switch (type) {
    case 'depart':
      return t(
        `action.depart.${COMPASS_POINTS[Math.round(maneuver.bearing / 45) % COMPASS_POINTS.length]}`,
      );
    case 'turn':
    case 'continue':
      return t(`action.turn.${direction}`);
    case 'endOfRoad':
      return t('action.endOfRoad', { action: t(`action.turn.${direction}`) });
    case 'offRamp':
      return exitNumber
        ? t(`action.numberedExit.${side}`, { exitNumber })
        : t(`action.offRamp.${side}`);
    case 'roundabout':
    case 'exitRoundabout': {
      const ordinal = EXIT_ORDINALS[(maneuver.roundaboutExit ?? 0) - 1];
      return ordinal
        ? t(`action.${type}.numbered`, { ordinal: t(`exitOrdinal.${ordinal}`) })
        : t(`action.${type}.unnumbered`);
    }
    case 'boardFerry':
    case 'leaveFerry':
      return t(`action.${type}`);
    default:
      return t(`action.${type}.${side}`);
  }
}

/** Fits beside an icon on one line. */
export function formatBriefAction(
  t: TFunction<'route'>,
  step: RouteStep,
): string {
  const { type, direction } = step.maneuver;
  switch (type) {
    case 'endOfRoad':
      return t(`action.turn.${direction}`);
    case 'roundabout':
      return formatAction(t, {
        ...step,
        maneuver: {
          ...step.maneuver,
          type: step.maneuver.roundaboutExit ? 'exitRoundabout' : type,
        },
      });
    case 'arrive':
      return t('action.arriveBriefly');
    default:
      return formatAction(t, step);
  }
}

function getStreetName(
  step: RouteStep,
  locale: InstructionLocale,
  selectName: NameSelector,
): string | null {
  return (step.street && selectName(step.street, locale)) ?? step.ref;
}

/** The maneuver with the street or the signposted destination that it leads to, in lower case. */
function formatClause(
  locale: InstructionLocale,
  step: RouteStep,
  selectName: NameSelector,
): string {
  const { t, language } = locale;
  const { type } = step.maneuver;
  const action = formatAction(t, step);
  if (type === 'stop' || type === 'arrive' || type === 'boardFerry') {
    return action;
  }
  const destination = step.destinations
    .map(name => selectName(name, locale))
    .find(Boolean);
  if (destination && type !== 'depart') {
    return t('clause.towards', { action, destination });
  }
  const street = getStreetName(step, locale, selectName);
  if (!street) {
    return action;
  }
  if (type === 'depart' && step.maneuver.direction !== 'uturn') {
    return t('clause.along', {
      action,
      street: declineName(street, 'dative', language),
    });
  }
  return t(takesIntoPreposition(street) ? 'clause.into' : 'clause.onto', {
    action,
    street: declineName(street, 'accusative', language),
  });
}

export function formatWrittenInstruction(
  locale: InstructionLocale,
  step: RouteStep,
): string {
  return capitalizeText(formatClause(locale, step, selectWrittenName));
}

export function formatShortInstruction(
  t: TFunction<'route'>,
  step: RouteStep,
): string {
  return capitalizeText(formatAction(t, step));
}

function formatContinuePrompt(
  locale: InstructionLocale,
  currentStep: RouteStep,
  distance: string,
): string {
  const { t, language } = locale;
  const street = getStreetName(currentStep, locale, selectSpokenName);
  return street
    ? t('prompt.continueAlong', {
        street: declineName(street, 'dative', language),
        distance,
      })
    : t('prompt.continue', { distance });
}

export function formatPrompt(
  locale: InstructionLocale,
  steps: RouteStep[],
  prompt: Prompt,
): string {
  const { t, units } = locale;
  const { kind, stepIndex } = prompt;
  const step = steps[stepIndex];
  const distance = formatSpokenDistance(t, prompt.distanceM, units);
  if (kind === 'arrived') {
    return t('prompt.arrived');
  }
  if (kind === 'continue') {
    return formatContinuePrompt(locale, steps[stepIndex - 1], distance);
  }
  const instruction = prompt.followingStepIndexes.reduce(
    (text, index) =>
      t('clause.then', { first: text, second: formatAction(t, steps[index]) }),
    formatClause(locale, step, selectSpokenName),
  );
  if (kind === 'early' || kind === 'approach') {
    return t('prompt.inDistance', { distance, instruction });
  }
  return kind === 'depart' && stepIndex > 0
    ? t('prompt.stopReached', { instruction: capitalizeText(instruction) })
    : capitalizeText(instruction);
}
