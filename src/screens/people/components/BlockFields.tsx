import { PAGE_LIMITS } from '@okolo/map-core/pages';
import type { ReactElement } from 'react';
import { useController, useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/common';
import { MediaField } from '../../../components/media';
import { NEW_LINK, NEW_SERVICE } from '../blockForm';
import type { BlockFormValues } from '../formSchemas';
import { ItemGroups } from './ItemGroups';

interface FieldsProps {
  control: Control<BlockFormValues>;
}

export function GalleryField({
  control,
  onPendingChange,
}: FieldsProps & { onPendingChange(isPending: boolean): void }): ReactElement {
  const { t } = useTranslation('people');
  const { field, fieldState } = useController({ control, name: 'media' });
  return (
    <MediaField
      label={t('editor.photos')}
      value={field.value}
      onChange={field.onChange}
      onPendingChange={onPendingChange}
      maximumCount={PAGE_LIMITS.itemCount}
      error={fieldState.error?.message}
    />
  );
}

export function ServiceFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('people');
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'services',
  });
  return (
    <ItemGroups
      kind="services"
      fields={fields}
      onAdd={() => append(NEW_SERVICE)}
      onRemove={remove}
      renderFields={index => (
        <>
          <FormTextField
            control={control}
            name={`services.${index}.title`}
            label={t('editor.serviceTitle')}
          />
          <FormTextField
            control={control}
            name={`services.${index}.priceLabel`}
            label={t('editor.price')}
            placeholder={t('editor.pricePlaceholder')}
          />
          <FormTextField
            control={control}
            name={`services.${index}.description`}
            label={t('editor.description')}
            multiline
          />
        </>
      )}
    />
  );
}

export function LinkFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('people');
  const { fields, append, remove } = useFieldArray({ control, name: 'links' });
  return (
    <ItemGroups
      kind="links"
      fields={fields}
      onAdd={() => append(NEW_LINK)}
      onRemove={remove}
      renderFields={index => (
        <>
          <FormTextField
            control={control}
            name={`links.${index}.url`}
            label={t('contacts.fields.site')}
            placeholder="example.com"
            keyboardType="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name={`links.${index}.title`}
            label={t('editor.linkTitle')}
          />
        </>
      )}
    />
  );
}
