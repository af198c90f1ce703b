import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveVacancy } from '../../../../api/vacancies';
import { FormTextField } from '../../../../components/common';
import { FormSegmentedControl, LocationField } from '../../../located';
import { PriceField } from '../../../../components/money';
import { useDiscardGuard } from '../../../../hooks/useDiscardGuard';
import { useAppNavigation } from '../../../../navigation/types';
import { EditorScreen } from '../../components/EditorScreen';
import {
  MAXIMUM_ADDRESS_LENGTH,
  MAXIMUM_DESCRIPTION_LENGTH,
  MAXIMUM_TITLE_LENGTH,
} from '../../formFields';
import {
  EMPLOYMENT_TYPES,
  SALARY_PERIODS,
  VACANCY_STATUSES,
  vacancyFormSchema,
  type VacancyFormValues,
} from '../vacancyForm';

interface VacancyEditorProps {
  businessId: string;
  /** Undefined for a new vacancy. */
  vacancyId?: string;
  defaultValues: VacancyFormValues;
}

export function VacancyEditor({
  businessId,
  vacancyId,
  defaultValues,
}: VacancyEditorProps): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const navigation = useAppNavigation();
  const saveVacancy = useSaveVacancy(businessId, vacancyId);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: valibotResolver(vacancyFormSchema),
    defaultValues,
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(input =>
    saveVacancy.mutate(input, {
      onSuccess({ id }) {
        allowLeaving();
        return vacancyId
          ? navigation.goBack()
          : navigation.replace('Vacancy', { vacancyId: id });
      },
    }),
  );

  return (
    <EditorScreen
      title={t(vacancyId ? 'vacancy.edit' : 'vacancy.create')}
      submitLabel={t(vacancyId ? 'common:save' : 'publish')}
      mutation={saveVacancy}
      errors={formState.errors}
      onSubmit={submitForm}
    >
      {vacancyId ? (
        <FormSegmentedControl
          control={control}
          name="status"
          label={t('fields.status')}
          values={VACANCY_STATUSES}
          getLabel={status => t(`vacancy.${status}`)}
        />
      ) : null}
      <FormTextField
        control={control}
        name="title"
        label={t('fields.role')}
        maxLength={MAXIMUM_TITLE_LENGTH}
      />
      <FormSegmentedControl
        control={control}
        name="employmentType"
        label={t('fields.employment')}
        values={EMPLOYMENT_TYPES}
        getLabel={type => t(`vacancy.types.${type}`)}
      />
      <PriceField
        control={control}
        label={t('fields.salaryFrom')}
        amountName="minimum"
        currencyName="currency"
      />
      <FormTextField
        control={control}
        name="maximum"
        label={t('fields.salaryTo')}
        hint={t('fields.salaryHint')}
        inputMode="decimal"
      />
      <FormSegmentedControl
        control={control}
        name="period"
        label={t('fields.salaryPeriod')}
        values={SALARY_PERIODS}
        getLabel={period => t(`vacancy.periods.${period}`)}
      />
      <Controller
        control={control}
        name="location"
        render={({ field, fieldState }) => (
          <LocationField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
            hasAddress={defaultValues.address !== ''}
            onAddressFound={address =>
              setValue('address', address, { shouldValidate: true })
            }
          />
        )}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('fields.address')}
        autoComplete="street-address"
        maxLength={MAXIMUM_ADDRESS_LENGTH}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('fields.description')}
        multiline
        maxLength={MAXIMUM_DESCRIPTION_LENGTH}
      />
    </EditorScreen>
  );
}
