import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useHasConsent,
  useSetConsent,
  useUpdateAccount,
} from '../../api/account';
import {
  ChoiceRow,
  ListRow,
  SectionHeader,
  SwitchRow,
} from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import {
  useLanguage,
  useSettingsStore,
  useUnitSystem,
} from '../../config/settings';
import { useLocationAccess } from '../../hooks/useUserLocation';
import {
  INTERFACE_LANGUAGES,
  LANGUAGE_NAMES,
  type InterfaceLanguage,
} from '../../i18n';
import { useAppNavigation } from '../../navigation/types';
import { CONSENT_ICONS } from '../auth/consentIcons';
import { NameLanguageRow } from '../place/components/NameLanguageRow';
import { CreditsSection } from './components/CreditsSection';
import { CurrencyRow } from './components/CurrencyRow';
import { SupportSection } from './components/SupportSection';

const THEMES = ['system', 'light', 'dark'] as const;
const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'auth']);
  const navigation = useAppNavigation();
  const language = useLanguage();
  const unitSystem = useUnitSystem();
  const theme = useSettingsStore(settings => settings.theme);
  const updateAccount = useUpdateAccount();
  const hasLocationConsent = useHasConsent('location');
  const setConsent = useSetConsent();
  const { turnOnLocation } = useLocationAccess();

  function changeLanguage(value: InterfaceLanguage): void {
    useSettingsStore.setState({ language: value });
    updateAccount.mutate({ language: value });
  }

  return (
    <Screen title={t('settings.title')}>
      <ScreenScroll>
        <View>
          <SectionHeader title={t('settings.general')} />
          <ChoiceRow
            icon="language-outline"
            title={t('settings.language')}
            options={INTERFACE_LANGUAGES.map(value => ({
              value,
              label: LANGUAGE_NAMES[value],
            }))}
            value={language}
            onChange={changeLanguage}
          />
          <NameLanguageRow />
          <ChoiceRow
            icon="contrast-outline"
            title={t('settings.theme')}
            options={THEMES.map(value => ({
              value,
              label: t(`settings.themes.${value}`),
            }))}
            value={theme}
            onChange={value => useSettingsStore.setState({ theme: value })}
          />
          <ChoiceRow
            icon="speedometer-outline"
            title={t('settings.units')}
            options={UNIT_SYSTEMS.map(value => ({
              value,
              label: t(`settings.unitSystems.${value}`),
            }))}
            value={unitSystem}
            onChange={value => useSettingsStore.setState({ unitSystem: value })}
          />
          <CurrencyRow />
        </View>
        <View>
          <SectionHeader title={t('settings.privacy')} />
          <SwitchRow
            icon={CONSENT_ICONS.location}
            title={t('auth:consents.location.title')}
            subtitle={t('auth:consents.location.description')}
            value={hasLocationConsent}
            onChange={isGranted =>
              isGranted ? turnOnLocation() : setConsent('location', false)
            }
          />
          <ListRow
            icon="ban-outline"
            title={t('blocked.title')}
            onPress={() => navigation.navigate('BlockedPeople')}
          />
          <ListRow
            icon="phone-portrait-outline"
            title={t('sessions.title')}
            onPress={() => navigation.navigate('Sessions')}
          />
        </View>
        <SupportSection />
        <CreditsSection />
      </ScreenScroll>
    </Screen>
  );
}
