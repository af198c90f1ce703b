import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveEvent } from '../../../api/eventsMutations';
import {
  AppText,
  Button,
  FormError,
  FormTextField,
} from '../../../components/common';
import { Screen, ScreenScroll } from '../../../components/layout';
import { LocationField } from '../../located';
import { MediaField } from '../../../components/media';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import {
  eventFormSchema,
  type EventFormOutput,
  type EventFormValues,
} from '../eventForm';
import { CategoryField, HostField, ScheduleFields } from './editorFields';

interface EventEditorProps {
  /** Undefined for a new event. */
  eventId?: string;
  initialValues: EventFormValues;
  onSaved(eventId: string): void;
}

export function EventEditor({
  eventId,
  initialValues,
  onSaved,
}: EventEditorProps): ReactElement {
  const { t } = useTranslation(['events', 'common']);
  const saveEvent = useSaveEvent(eventId);
  const { control, handleSubmit, setValue, formState } = useForm<
    EventFormValues,
    unknown,
    EventFormOutput
  >({
    resolver: valibotResolver(eventFormSchema),
    defaultValues: initialValues,
  });
  const location = useController({ control, name: 'location' });
  const cover = useController({ control, name: 'media' });
  const [isUploading, setIsUploading] = useState(false);
  const allowLeaving = useDiscardGuard(formState.isDirty || isUploading);

  const submitForm = handleSubmit(({ media, ...fields }) =>
    saveEvent.mutate(
      { ...fields, coverId: media[0]?.id ?? null },
      {
        onSuccess({ id }) {
          allowLeaving();
          onSaved(id);
        },
      },
    ),
  );

  const footer = (
    <>
      <FormError error={saveEvent.error} />
      <Button
        label={t(eventId ? 'common:save' : 'editor.publish')}
        isDisabled={isUploading}
        isPending={saveEvent.isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen
      title={t(eventId ? 'editor.editTitle' : 'editor.newTitle')}
      footer={footer}
    >
      <ScreenScroll>
        <FormTextField
          control={control}
          name="title"
          label={t('editor.title')}
        />
        {!eventId && <HostField control={control} />}
        <CategoryField control={control} />
        <LocationField
          value={location.field.value}
          error={location.fieldState.error?.message}
          hasAddress={Boolean(eventId)}
          onChange={location.field.onChange}
          onAddressFound={address =>
            setValue('address', address, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
        <FormTextField
          control={control}
          name="address"
          label={t('editor.address')}
        />
        <ScheduleFields control={control} />
        <FormTextField
          control={control}
          name="description"
          label={t('editor.description')}
          multiline
        />
        <MediaField
          label={t('editor.cover')}
          value={cover.field.value}
          maximumCount={1}
          onChange={cover.field.onChange}
          onPendingChange={setIsUploading}
        />
        <AppText variant="caption" color="onSurfaceVariant">
          {t('editor.publicHint')}
        </AppText>
      </ScreenScroll>
    </Screen>
  );
}
