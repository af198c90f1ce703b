import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnBusinesses } from '../../../api/businesses';
import { Button, OptionSheet, PagedList } from '../../../components/common';
import { BrowseScreen } from '../../located';
import { useAppNavigation } from '../../../navigation/types';
import { useExploreCenter } from '../../explore/exploreArea';
import { ButtonRow } from '../components/ButtonRow';
import { updateFilter, useFilter } from '../filterStore';
import { VacancyFilters } from './components/VacancyFilters';
import { VacancyRow } from './components/VacancyRow';
import { useVacancyList } from './useVacancyList';

/** Leads to the vacancies of the user's businesses and to resume search, or to creating a business. */
function HiringButton(): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useAppNavigation();
  const { data: businesses, isLoading } = useOwnBusinesses();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('hiring.title')}
        variant="secondary"
        isDisabled={isLoading}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t('hiring.title')}
        onClose={() => setIsOpen(false)}
        options={
          businesses?.length
            ? [
                {
                  icon: 'people-outline',
                  label: t('resume.search'),
                  onSelect: () => navigation.navigate('ResumeSearch'),
                },
                ...businesses.map(({ id, name }) => ({
                  icon: 'briefcase-outline' as const,
                  label: name,
                  description: t('vacancy.plural'),
                  onSelect: () =>
                    navigation.navigate('BusinessVacancies', {
                      businessId: id,
                    }),
                })),
              ]
            : [
                {
                  icon: 'storefront-outline',
                  label: t('hiring.createBusiness'),
                  description: t('hiring.createBusinessHint'),
                  onSelect: () => navigation.navigate('BusinessEditor', {}),
                },
              ]
        }
      />
    </>
  );
}

export function JobsScreen(): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useAppNavigation();
  const listProps = useVacancyList(useExploreCenter());
  return (
    <BrowseScreen
      title={t('vacancy.title')}
      layerId="jobs"
      searchPlaceholder={t('vacancy.search')}
      searchText={useFilter('vacancy').query ?? ''}
      onSearchTextChange={query => updateFilter('vacancy', { query })}
      filters={<VacancyFilters />}
      footer={
        <ButtonRow>
          <HiringButton />
          <Button
            label={t('resume.own')}
            icon="document-text-outline"
            onPress={() => navigation.navigate('OwnResume')}
          />
        </ButtonRow>
      }
    >
      <PagedList
        {...listProps}
        getKey={vacancy => vacancy.id}
        renderItem={vacancy => <VacancyRow vacancy={vacancy} />}
      />
    </BrowseScreen>
  );
}
