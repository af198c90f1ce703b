import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusinessVacancies } from '../../../api/vacancies';
import { Button, PagedList } from '../../../components/common';
import { Screen } from '../../../components/layout';
import { useAppNavigation, type ScreenProps } from '../../../navigation/types';
import { ButtonRow } from '../components/ButtonRow';
import { VacancyRow } from './components/VacancyRow';

export function BusinessVacanciesScreen({
  route,
}: ScreenProps<'BusinessVacancies'>): ReactElement {
  const { businessId } = route.params;
  const { t } = useTranslation('market');
  const navigation = useAppNavigation();
  const query = useBusinessVacancies(businessId);
  const footer = (
    <ButtonRow>
      <Button
        label={t('resume.plural')}
        variant="secondary"
        onPress={() => navigation.navigate('ResumeSearch')}
      />
      <Button
        label={t('vacancy.create')}
        icon="add"
        onPress={() => navigation.navigate('NewVacancy', { businessId })}
      />
    </ButtonRow>
  );
  return (
    <Screen title={t('vacancy.plural')} footer={footer}>
      <PagedList
        query={query}
        getKey={vacancy => vacancy.id}
        renderItem={vacancy => <VacancyRow vacancy={vacancy} />}
        emptyState={{
          icon: 'briefcase-outline',
          accent: 'blue',
          title: t('vacancy.emptyTitle'),
          message: t('vacancy.ownEmptyMessage'),
        }}
      />
    </Screen>
  );
}
