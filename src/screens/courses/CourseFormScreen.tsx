import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveCourse } from '../../api/courseEditor';
import {
  Banner,
  Button,
  FormError,
  FormTextField,
} from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { MediaField } from '../../components/media';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import { courseFormSchema } from './formSchemas';

export function CourseFormScreen({
  navigation,
  route,
}: ScreenProps<'CourseForm'>): ReactElement {
  const { t } = useTranslation(['courses', 'common']);
  const { owner, course } = route.params;
  const {
    mutate: saveCourse,
    isPending,
    error,
  } = useSaveCourse(owner, course?.id);
  const [isUploading, setIsUploading] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(courseFormSchema),
    defaultValues: {
      title: course?.title ?? '',
      description: course?.description ?? '',
      covers: course?.cover ? [course.cover] : [],
    },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty || isUploading);

  const submitForm = handleSubmit(({ covers, ...texts }) =>
    saveCourse(
      { ...texts, coverId: covers.at(0)?.id ?? null },
      {
        onSuccess(courseId) {
          allowLeaving();
          if (course) {
            navigation.goBack();
          } else {
            navigation.replace('CourseEditor', { courseId });
          }
        },
      },
    ),
  );

  return (
    <Screen
      title={t(course ? 'form.editTitle' : 'form.newTitle')}
      footer={
        <>
          <FormError error={error} />
          <Button
            label={t(course ? 'common:save' : 'common:continue')}
            isPending={isPending}
            isDisabled={isUploading}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScreenScroll>
        {!course && (
          <Banner
            icon="school"
            title={owner.name}
            message={t('form.draftHint')}
          />
        )}
        <FormTextField control={control} name="title" label={t('form.title')} />
        <FormTextField
          control={control}
          name="description"
          label={t('form.description')}
          hint={t('form.descriptionHint')}
          multiline
        />
        <Controller
          control={control}
          name="covers"
          render={({ field }) => (
            <MediaField
              label={t('form.cover')}
              value={field.value}
              onChange={field.onChange}
              onPendingChange={setIsUploading}
              maximumCount={1}
            />
          )}
        />
      </ScreenScroll>
    </Screen>
  );
}
