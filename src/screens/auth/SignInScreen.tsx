import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/apiError';
import {
  useRequestCode,
  useSignInChannels,
  type SignInChannel,
} from '../../api/auth';
import { useSessionStore } from '../../auth/sessionStore';
import {
  AppText,
  Banner,
  Button,
  Chip,
  FormTextField,
  SegmentedControl,
} from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { useLanguage, useSettingsStore } from '../../config/settings';
import { LANGUAGE_NAMES } from '../../i18n';
import type { AuthScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';
import { WelcomeIllustration } from './components/WelcomeIllustration';
import { emailFormSchema, phoneFormSchema } from './formSchemas';

export function SignInScreen({
  navigation,
}: AuthScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const otherLanguage = useLanguage() === 'en' ? 'ru' : 'en';
  const hasExpired = useSessionStore(session => session.hasExpired);
  const channels = useSignInChannels();
  const [channel, setChannel] = useState<SignInChannel>('email');
  const requestCode = useRequestCode();
  const form = useForm({
    resolver: valibotResolver(
      channel === 'email' ? emailFormSchema : phoneFormSchema,
    ),
    defaultValues: { address: '' },
  });

  const submitForm = form.handleSubmit(values => {
    // Android sends no event for a keyboard that stays open, so it would cover the next screen's footer.
    Keyboard.dismiss();
    requestCode.mutate(
      { channel, address: values.address },
      {
        onSuccess: ({ address }) =>
          navigation.navigate('Code', { channel, address }),
        onError: error =>
          form.setError('address', { message: getErrorMessage(error) }),
      },
    );
  });

  function selectChannel(nextChannel: SignInChannel): void {
    setChannel(nextChannel);
    form.reset();
  }

  return (
    <Screen
      header={
        <View style={styles.header}>
          <AppText variant="display" color="primary">
            Okolo
          </AppText>
          <Chip
            icon="language-outline"
            label={LANGUAGE_NAMES[otherLanguage]}
            onPress={() =>
              useSettingsStore.setState({ language: otherLanguage })
            }
          />
        </View>
      }
      footer={
        <Button
          label={t('signIn.submit')}
          onPress={submitForm}
          isPending={requestCode.isPending}
        />
      }
    >
      <ScreenScroll contentContainerStyle={styles.content}>
        <WelcomeIllustration placeName={t('signIn.examplePlace')} />
        <View style={styles.introduction}>
          <AppText role="heading" variant="display">
            {t('signIn.title')}
          </AppText>
          <AppText color="onSurfaceVariant">{t('signIn.subtitle')}</AppText>
        </View>
        {hasExpired && (
          <Banner
            tone="warning"
            icon="time-outline"
            message={t('signIn.sessionExpired')}
          />
        )}
        {channels.length > 1 && (
          <SegmentedControl
            options={channels.map(value => ({
              value,
              label: t(`signIn.channel.${value}`),
            }))}
            value={channel}
            onChange={selectChannel}
          />
        )}
        <FormTextField
          key={channel}
          control={form.control}
          name="address"
          label={t(`signIn.label.${channel}`)}
          placeholder={t(`signIn.placeholder.${channel}`)}
          hint={t('signIn.footnote')}
          keyboardType={channel === 'email' ? 'email-address' : 'phone-pad'}
          autoComplete={channel === 'email' ? 'email' : 'tel'}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={254}
          returnKeyType="send"
          onSubmitEditing={() => submitForm()}
        />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  content: { paddingTop: spacing.sm },
  introduction: { gap: spacing.xs },
});
