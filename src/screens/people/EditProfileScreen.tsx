import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '../../api/profile';
import { useAccount } from '../../auth/sessionStore';
import { Button, FormError, FormTextField } from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import { AvatarEditor } from './components/AvatarEditor';
import { profileFormSchema } from './formSchemas';

export function EditProfileScreen({
  navigation,
}: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { displayName, bio } = useAccount();
  const { mutate: updateProfile, isPending, error } = useUpdateProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(profileFormSchema),
    defaultValues: { displayName, bio },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(values =>
    updateProfile(values, {
      onSuccess() {
        allowLeaving();
        navigation.goBack();
      },
    }),
  );

  return (
    <Screen
      title={t('editProfile.title')}
      footer={
        <>
          <FormError error={error} />
          <Button
            label={t('common:save')}
            isPending={isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScreenScroll>
        <AvatarEditor />
        <FormTextField
          control={control}
          name="displayName"
          label={t('editProfile.name')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="bio"
          label={t('editProfile.bio')}
          hint={t('editProfile.bioHint')}
          multiline
        />
      </ScreenScroll>
    </Screen>
  );
}
