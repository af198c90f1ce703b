import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveBlock } from '../../api/pages';
import { Button, FormError, FormTextField } from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import { createBlockContent, createFormValues } from './blockForm';
import {
  GalleryField,
  LinkFields,
  ServiceFields,
} from './components/BlockFields';
import { ContactFields } from './components/ContactFields';
import { blockFormSchema } from './formSchemas';

export function BlockEditorScreen({
  route,
  navigation,
}: ScreenProps<'BlockEditor'>): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { owner, kind, block } = route.params;
  const {
    mutate: saveBlock,
    isPending,
    error,
  } = useSaveBlock(owner, block?.id);
  const [isUploading, setIsUploading] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(blockFormSchema),
    defaultValues: createFormValues(kind, block),
  });
  const allowLeaving = useDiscardGuard(formState.isDirty || isUploading);

  const submitForm = handleSubmit(values =>
    saveBlock(createBlockContent(values), {
      onSuccess() {
        allowLeaving();
        navigation.goBack();
      },
    }),
  );

  return (
    <Screen
      title={t(`blocks.${kind}.name`)}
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
          label={t('editor.title')}
          placeholder={t(`blocks.${kind}.titlePlaceholder`)}
        />
        {kind === 'text' && (
          <FormTextField
            control={control}
            name="text"
            label={t('editor.text')}
            multiline
          />
        )}
        {kind === 'gallery' && (
          <GalleryField control={control} onPendingChange={setIsUploading} />
        )}
        {kind === 'services' && <ServiceFields control={control} />}
        {kind === 'contacts' && <ContactFields control={control} />}
        {kind === 'links' && <LinkFields control={control} />}
      </ScreenScroll>
    </Screen>
  );
}
