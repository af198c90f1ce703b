import { useTranslation } from 'react-i18next';
import { useUnitSystem } from '../../../config/settings';
import { METRES_PER_MILE } from '../../../utils/formatters';

export const KMH_PER_MPS = 3.6;

export function useSpeedUnit(): {
  label: string;
  convertSpeed(speedKmh: number): number;
} {
  const { t } = useTranslation('route');
  const unitSystem = useUnitSystem();
  return {
    label: t(`navigation.${unitSystem}Speed`),
    convertSpeed: speedKmh =>
      Math.round(
        unitSystem === 'metric'
          ? speedKmh
          : (speedKmh * 1000) / METRES_PER_MILE,
      ),
  };
}
