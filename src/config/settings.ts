import { useTranslation } from 'react-i18next';
import type { InterfaceLanguage } from '../i18n';
import { usePlatform } from '../platform';
import { createPersistedStore, deviceStorage } from '../storage/persistedStore';

export type ThemePreference = 'system' | 'light' | 'dark';
export type UnitSystem = 'metric' | 'imperial';

/** A null value follows the device, or the interface language for `nameLanguage`. */
interface Settings {
  language: InterfaceLanguage | null;
  nameLanguage: string | null;
  theme: ThemePreference;
  unitSystem: UnitSystem | null;
  currencyCode: string | null;
}

export const useSettingsStore = createPersistedStore<Settings>(
  deviceStorage,
  'settings',
  {
    language: null,
    nameLanguage: null,
    theme: 'system',
    unitSystem: null,
    currencyCode: null,
  },
);

export function useLanguage(): InterfaceLanguage {
  return useTranslation().i18n.language as InterfaceLanguage;
}

/** The language of place names: any BCP 47 tag. */
export function useNameLanguage(): string {
  const language = useLanguage();
  return useSettingsStore(settings => settings.nameLanguage) ?? language;
}

export function useUnitSystem(): UnitSystem {
  const { usesMetricSystem } = usePlatform().deviceInfo;
  return (
    useSettingsStore(settings => settings.unitSystem) ??
    (usesMetricSystem ? 'metric' : 'imperial')
  );
}

export function useCurrencyCode(): string {
  const { currencyCode } = usePlatform().deviceInfo;
  return useSettingsStore(settings => settings.currencyCode) ?? currencyCode;
}
