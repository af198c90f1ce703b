import { useMemo } from 'react';
import { useLanguage, useUnitSystem } from '../config/settings';
import { usePlatform } from '../platform';
import { createFormatters, type Formatters } from '../utils/formatters';

export function useFormatters(): Formatters {
  const language = useLanguage();
  const unitSystem = useUnitSystem();
  const { clock, deviceInfo } = usePlatform();
  return useMemo(
    () =>
      createFormatters({
        language,
        unitSystem,
        uses24HourClock: deviceInfo.uses24HourClock,
        getNow: () => clock.now(),
      }),
    [language, unitSystem, clock, deviceInfo],
  );
}
