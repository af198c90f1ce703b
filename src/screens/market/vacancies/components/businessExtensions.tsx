import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BusinessSummary } from '../../../../api/businesses';
import { useVacancyOverview } from '../../../../api/vacancies';
import { ListRow, SectionHeader } from '../../../../components/common';
import { useAppNavigation } from '../../../../navigation/types';
import { VacancyRow } from './VacancyRow';

export function VacanciesDashboardRow({
  business,
}: {
  business: BusinessSummary;
}): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useAppNavigation();
  const { data } = useVacancyOverview(business.id);
  return (
    <ListRow
      icon="briefcase-outline"
      title={t('vacancy.plural')}
      subtitle={data && t('vacancy.openCount', { count: data.openCount })}
      onPress={() =>
        navigation.navigate('BusinessVacancies', { businessId: business.id })
      }
    />
  );
}

export function VacanciesPageSection({
  business,
}: {
  business: BusinessSummary;
}): ReactElement | null {
  const { t } = useTranslation('market');
  const { data } = useVacancyOverview(business.id);
  const vacancies = data?.items.filter(({ status }) => status === 'open') ?? [];
  return vacancies.length === 0 ? null : (
    <View>
      <SectionHeader title={t('vacancy.plural')} />
      {vacancies.map(vacancy => (
        <VacancyRow key={vacancy.id} vacancy={vacancy} />
      ))}
    </View>
  );
}
