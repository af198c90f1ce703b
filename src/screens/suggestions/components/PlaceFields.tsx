import { CATEGORY_IDS } from '@okolo/map-core/categories';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, SelectField } from '../../../components/common';
import { CategoryIcon } from '../../../components/map';
import { useCategoryLabels } from '../../../components/place';
import { WeeklyHoursField } from '../../business/components/WeeklyHoursField';
import type { PlaceFormInput, PlaceFormOutput } from '../placeForm';

export function PlaceFields({
  control,
}: {
  control: Control<PlaceFormInput, unknown, PlaceFormOutput>;
}): ReactElement {
  const { t } = useTranslation('points');
  const { getCategoryLabel } = useCategoryLabels();
  const category = useController({ control, name: 'category' });
  const hours = useController({ control, name: 'hours' });
  return (
    <>
      <FormTextField
        control={control}
        name="nameLocal"
        label={t('suggestions.fields.nameLocal')}
        maxLength={120}
      />
      <SelectField
        label={t('suggestions.fields.category')}
        options={CATEGORY_IDS.map(value => ({
          value,
          label: getCategoryLabel(value),
          leading: <CategoryIcon category={value} size={32} />,
        }))}
        value={category.field.value}
        error={category.fieldState.error?.message}
        onChange={category.field.onChange}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('suggestions.fields.phone')}
        keyboardType="phone-pad"
        maxLength={40}
      />
      <FormTextField
        control={control}
        name="website"
        label={t('suggestions.fields.website')}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={300}
      />
      <WeeklyHoursField
        value={hours.field.value}
        onChange={hours.field.onChange}
      />
    </>
  );
}
