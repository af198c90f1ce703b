import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnBusinesses } from '../../../api/businesses';
import { useVacancy } from '../../../api/vacancies';
import { useCurrencyCode, useLanguage } from '../../../config/settings';
import type { ScreenProps } from '../../../navigation/types';
import { PendingScreen } from '../components/PendingScreen';
import { VacancyEditor } from './components/VacancyEditor';
import { createEmptyValues, getVacancyValues } from './vacancyForm';

export function NewVacancyScreen({
  route,
}: ScreenProps<'NewVacancy'>): ReactElement {
  const { businessId } = route.params;
  const { t } = useTranslation('market');
  const currency = useCurrencyCode();
  const query = useOwnBusinesses();
  const location =
    query.data?.find(({ id }) => id === businessId)?.location ?? null;
  return query.data ? (
    <VacancyEditor
      businessId={businessId}
      defaultValues={createEmptyValues(location, currency)}
    />
  ) : (
    <PendingScreen title={t('vacancy.create')} query={query} />
  );
}

export function EditVacancyScreen({
  route,
}: ScreenProps<'EditVacancy'>): ReactElement {
  const { t } = useTranslation('market');
  const language = useLanguage();
  const query = useVacancy(route.params.vacancyId);
  return query.data ? (
    <VacancyEditor
      businessId={query.data.business.id}
      vacancyId={query.data.id}
      defaultValues={getVacancyValues(query.data, language)}
    />
  ) : (
    <PendingScreen title={t('vacancy.edit')} query={query} />
  );
}
