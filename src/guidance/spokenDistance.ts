import type { TFunction } from 'i18next';
import type { UnitSystem } from '../config/settings';
import { METRES_PER_FOOT, METRES_PER_MILE } from '../utils/formatters';

function roundToStep(value: number, step: number): number {
  return Math.max(step, Math.round(value / step) * step);
}

/** Halves below 3, and whole numbers above. */
function roundLargeUnit(value: number): number {
  return roundToStep(value, value < 3 ? 0.5 : 1);
}

function formatMetric(t: TFunction<'route'>, distanceM: number): string {
  if (distanceM >= 950) {
    return t('spokenUnit.kilometre', {
      count: roundLargeUnit(distanceM / 1000),
    });
  }
  const stepM = distanceM < 100 ? 10 : distanceM < 300 ? 50 : 100;
  return t('spokenUnit.metre', { count: roundToStep(distanceM, stepM) });
}

function formatImperial(t: TFunction<'route'>, distanceM: number): string {
  const feet = distanceM / METRES_PER_FOOT;
  if (feet < 1050) {
    return t('spokenUnit.foot', {
      count: roundToStep(feet, feet < 300 ? 50 : 100),
    });
  }
  const miles = distanceM / METRES_PER_MILE;
  const fraction = (['quarterMile', 'halfMile', 'threeQuarterMile'] as const)[
    Math.round(miles * 4) - 1
  ];
  return fraction
    ? t(`spokenUnit.${fraction}`)
    : t('spokenUnit.mile', { count: roundLargeUnit(miles) });
}

/** A round distance in words. Russian is in the accusative, which both "через" and "двигайтесь" take. */
export function formatSpokenDistance(
  t: TFunction<'route'>,
  distanceM: number,
  units: UnitSystem,
): string {
  return units === 'metric'
    ? formatMetric(t, distanceM)
    : formatImperial(t, distanceM);
}
