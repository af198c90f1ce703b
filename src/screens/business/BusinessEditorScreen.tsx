import { valibotResolver } from '@hookform/resolvers/valibot';
import { BUSINESS_LIMITS } from '@okolo/map-core/business';
import { CATEGORIES } from '@okolo/map-core/categories';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useBusiness,
  useSaveBusiness,
  type Business,
} from '../../api/businesses';
import { FormTextField, SwitchRow } from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppNavigation, type ScreenProps } from '../../navigation/types';
import { CategoryField } from './components/CategoryField';
import { FormPhotosField } from './components/FormPhotosField';
import { PendingScreen } from './components/PendingScreen';
import { SubmitFooter } from './components/SubmitFooter';
import { WeeklyHoursField } from './components/WeeklyHoursField';
import { businessFormSchema } from './formSchemas';

function BusinessForm({ business }: { business?: Business }): ReactElement {
  const { t } = useTranslation(['business', 'common', 'place']);
  const navigation = useAppNavigation();
  const saveBusiness = useSaveBusiness(business?.id);
  const [isUploading, setIsUploading] = useState(false);
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: valibotResolver(businessFormSchema),
    defaultValues: {
      name: business?.name ?? '',
      category: business?.category ?? '',
      description: business?.description ?? '',
      photos: business?.photos ?? [],
      weeklyHours: business?.weeklyHours ?? null,
      phone: business?.phone ?? '',
      email: business?.email ?? '',
      website: business?.website ?? '',
      isHotel: business?.isHotel ?? false,
    },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty || isUploading);

  function closeEditor({ id }: Business): void {
    allowLeaving();
    navigation.popTo('BusinessDashboard', { businessId: id });
  }

  const submitBusiness = handleSubmit(({ photos, ...fields }) =>
    saveBusiness.mutate(
      { ...fields, mediaIds: photos.map(({ id }) => id) },
      { onSuccess: closeEditor },
    ),
  );

  return (
    <Screen
      title={t(business ? 'editor.editTitle' : 'editor.newTitle')}
      footer={
        <SubmitFooter
          label={t('common:save')}
          mutation={saveBusiness}
          isDisabled={isUploading}
          onSubmit={submitBusiness}
        />
      }
    >
      <ScreenScroll>
        <FormTextField
          control={control}
          name="name"
          label={t('editor.name')}
          autoCapitalize="words"
        />
        <Controller
          control={control}
          name="category"
          render={({ field, fieldState }) => (
            <CategoryField
              value={field.value}
              error={fieldState.error?.message}
              onChange={category => {
                field.onChange(category);
                if (!business) {
                  setValue('isHotel', CATEGORIES[category].group === 'lodging');
                }
              }}
            />
          )}
        />
        <FormTextField
          control={control}
          name="description"
          label={t('editor.description')}
          multiline
        />
        <FormPhotosField
          control={control}
          name="photos"
          label={t('editor.photos')}
          maximumCount={BUSINESS_LIMITS.photoCount}
          onPendingChange={setIsUploading}
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('place:contacts.phone')}
          hint={t('editor.contactsHint')}
          inputMode="tel"
          autoComplete="tel"
        />
        <FormTextField
          control={control}
          name="website"
          label={t('place:contacts.website')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="email"
          label={t('place:contacts.email')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
        />
        <View>
          <Controller
            control={control}
            name="isHotel"
            render={({ field }) => (
              <SwitchRow
                icon="bed-outline"
                title={t('editor.isHotel')}
                subtitle={t('editor.isHotelHint')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <Controller
            control={control}
            name="weeklyHours"
            render={({ field }) => (
              <WeeklyHoursField value={field.value} onChange={field.onChange} />
            )}
          />
        </View>
      </ScreenScroll>
    </Screen>
  );
}

function ExistingBusinessForm({
  businessId,
}: {
  businessId: string;
}): ReactElement {
  const query = useBusiness(businessId);
  return query.data ? (
    <BusinessForm business={query.data} />
  ) : (
    <PendingScreen query={query} />
  );
}

export function BusinessEditorScreen({
  route,
}: ScreenProps<'BusinessEditor'>): ReactElement {
  const businessId = route.params?.businessId;
  return businessId ? (
    <ExistingBusinessForm businessId={businessId} />
  ) : (
    <BusinessForm />
  );
}
