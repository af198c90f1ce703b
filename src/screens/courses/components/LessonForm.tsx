import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveLesson } from '../../../api/courseEditor';
import type { Lesson } from '../../../api/courses';
import {
  Button,
  confirmAction,
  FormError,
  FormTextField,
  SwitchRow,
} from '../../../components/common';
import { Screen, ScreenScroll } from '../../../components/layout';
import { MediaField } from '../../../components/media';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useAppNavigation } from '../../../navigation/types';
import { lessonFormSchema } from '../formSchemas';

/** Adds a lesson unless `lesson.id` is given. */
export function LessonForm({
  lesson,
}: {
  lesson: Pick<Lesson, 'courseId' | 'kind'> & Partial<Lesson>;
}): ReactElement {
  const { t } = useTranslation(['courses', 'common']);
  const navigation = useAppNavigation();
  const { kind, title = '', body = '', video, assignmentPrompt } = lesson;
  const {
    mutate: saveLesson,
    isPending,
    error,
  } = useSaveLesson(lesson.courseId, lesson.id);
  const [isUploading, setIsUploading] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(lessonFormSchema),
    values: {
      kind,
      title,
      body,
      videos: video ? [video] : [],
      hasAssignment: Boolean(assignmentPrompt),
      prompt: assignmentPrompt ?? '',
    },
    // The form may open on a stored copy of the lesson. A newer one replaces the fields that were not edited.
    resetOptions: { keepDirtyValues: true },
  });
  const hasAssignment = useWatch({ control, name: 'hasAssignment' });
  const allowLeaving = useDiscardGuard(
    Object.keys(formState.dirtyFields).length > 0 || isUploading,
  );

  const confirmAssignmentRemoval = (): Promise<boolean> =>
    confirmAction({
      title: t('lessonForm.removeAssignmentTitle'),
      message: t('lessonForm.removeAssignmentMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });

  const submitForm = handleSubmit(async values => {
    if (
      assignmentPrompt &&
      !values.hasAssignment &&
      !(await confirmAssignmentRemoval())
    ) {
      return;
    }
    saveLesson(
      {
        title: values.title,
        body: values.body,
        videoId: values.videos.at(0)?.id ?? null,
        assignmentPrompt: values.hasAssignment ? values.prompt : null,
      },
      {
        onSuccess() {
          allowLeaving();
          navigation.goBack();
        },
      },
    );
  });

  return (
    <Screen
      title={t(`lessonForm.kinds.${kind}`)}
      footer={
        <>
          <FormError error={error} />
          <Button
            label={t('common:save')}
            isPending={isPending}
            isDisabled={isUploading}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScreenScroll>
        <FormTextField
          control={control}
          name="title"
          label={t('lessonForm.title')}
        />
        {kind === 'video' && (
          <Controller
            control={control}
            name="videos"
            render={({ field, fieldState }) => (
              <MediaField
                label={t('kinds.video')}
                value={field.value}
                onChange={field.onChange}
                onPendingChange={setIsUploading}
                maximumCount={1}
                allowsVideo
                error={fieldState.error?.message}
              />
            )}
          />
        )}
        <FormTextField
          control={control}
          name="body"
          label={t(kind === 'video' ? 'lessonForm.notes' : 'lessonForm.body')}
          multiline
        />
        <Controller
          control={control}
          name="hasAssignment"
          render={({ field }) => (
            <SwitchRow
              title={t('assignment.title')}
              subtitle={t('lessonForm.assignmentHint')}
              hasDivider={false}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {hasAssignment && (
          <FormTextField
            control={control}
            name="prompt"
            label={t('lessonForm.prompt')}
            multiline
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
