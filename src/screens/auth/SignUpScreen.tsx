import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ConsentKind } from '../../api/account';
import { useSignUp } from '../../api/auth';
import { signOut } from '../../auth/session';
import {
  AppText,
  Button,
  FormError,
  FormTextField,
  SectionHeader,
  SegmentedControl,
  SwitchRow,
} from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { useLanguage, useSettingsStore } from '../../config/settings';
import { INTERFACE_LANGUAGES, LANGUAGE_NAMES } from '../../i18n';
import { usePlatform } from '../../platform';
import { UsernameField } from './components/UsernameField';
import { CONSENT_ICONS, CONSENT_KINDS } from './consentIcons';
import { signUpFormSchema } from './formSchemas';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const platform = usePlatform();
  const language = useLanguage();
  const [grantedConsents, setGrantedConsents] = useState<ConsentKind[]>([]);
  const signUp = useSignUp();
  const form = useForm({
    resolver: valibotResolver(signUpFormSchema),
    defaultValues: { username: '', displayName: '' },
  });

  const submitForm = form.handleSubmit(({ username, displayName }) =>
    signUp.mutate({
      username,
      displayName: displayName || undefined,
      language,
      grantedConsents,
    }),
  );

  function changeConsent(kind: ConsentKind, isGranted: boolean): void {
    setGrantedConsents(kinds =>
      isGranted
        ? [...kinds, kind]
        : kinds.filter(otherKind => otherKind !== kind),
    );
  }

  return (
    <Screen
      onBack={() => signOut(platform)}
      footer={
        <>
          <FormError error={signUp.error} />
          <Button
            label={t('signUp.submit')}
            onPress={submitForm}
            isPending={signUp.isPending}
          />
        </>
      }
    >
      <ScreenScroll>
        <AppText role="heading" variant="display">
          {t('signUp.title')}
        </AppText>
        <UsernameField control={form.control} />
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('signUp.displayName')}
          autoComplete="name"
          maxLength={60}
        />
        <View>
          <SectionHeader title={t('signUp.language')} />
          <SegmentedControl
            options={INTERFACE_LANGUAGES.map(value => ({
              value,
              label: LANGUAGE_NAMES[value],
            }))}
            value={language}
            onChange={value => useSettingsStore.setState({ language: value })}
          />
        </View>
        <View>
          <SectionHeader title={t('signUp.consents')} />
          {CONSENT_KINDS.map(kind => (
            <SwitchRow
              key={kind}
              icon={CONSENT_ICONS[kind]}
              title={t(`consents.${kind}.title`)}
              subtitle={t(`consents.${kind}.description`)}
              value={grantedConsents.includes(kind)}
              onChange={isGranted => changeConsent(kind, isGranted)}
            />
          ))}
        </View>
      </ScreenScroll>
    </Screen>
  );
}
