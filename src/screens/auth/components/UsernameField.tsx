import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useUsernameAvailability } from '../../../api/auth';
import { AppText, FormTextField, Icon } from '../../../components/common';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { usernameSchema, type signUpFormSchema } from '../formSchemas';

const AVAILABILITY_DELAY_MS = 250;

export function UsernameField({
  control,
}: {
  control: Control<v.InferInput<typeof signUpFormSchema>>;
}): ReactElement {
  const { t } = useTranslation('auth');
  const { getPublicUrl } = useSystemActions();
  const parsedUsername = v.safeParse(
    usernameSchema,
    useWatch({ control, name: 'username' }),
  );
  const username = parsedUsername.success ? parsedUsername.output : null;
  const checkedUsername = useDebouncedValue(username, AVAILABILITY_DELAY_MS);
  const availability = useUsernameAvailability(checkedUsername);
  const isAvailable =
    username === checkedUsername ? availability.data?.isAvailable : undefined;

  function getHint(): string {
    if (isAvailable) {
      return t('signUp.usernameAvailable', {
        address: getPublicUrl(`/@${username}`).replace(/^https?:\/\//, ''),
      });
    }
    return username && !availability.isError
      ? t('signUp.usernameChecking')
      : t('signUp.usernameHint');
  }

  return (
    <FormTextField
      control={control}
      name="username"
      label={t('signUp.username')}
      hint={getHint()}
      hintColor={isAvailable ? 'success' : undefined}
      error={isAvailable === false ? t('errors.username_taken') : null}
      leading={
        <AppText variant="bodyLarge" color="onSurfaceVariant">
          @
        </AppText>
      }
      trailing={isAvailable && <Icon name="checkmark-circle" color="success" />}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username-new"
      keyboardType="ascii-capable"
    />
  );
}
