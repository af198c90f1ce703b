import type { LatLng } from '@okolo/map-core/geo';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../../../api/paging';
import { useNearbyVacancies, type NearbyVacancy } from '../../../api/vacancies';
import type { EmptyStateProps } from '../../../components/common';
import { APPEARANCES } from '../appearance';
import { useEmptyState, useRequestFilter } from '../filterStore';

/** The filtered vacancies around `center`, as props of a list. */
export function useVacancyList(center: LatLng): {
  query: PagedQuery<NearbyVacancy>;
  emptyState: EmptyStateProps;
} {
  const { t } = useTranslation('market');
  const { outlineIcon: icon, accent } = APPEARANCES.vacancy;
  return {
    query: useNearbyVacancies(useRequestFilter('vacancy'), center),
    emptyState: useEmptyState('vacancy', {
      icon,
      accent,
      title: t('vacancy.emptyTitle'),
      message: t('vacancy.emptyMessage'),
    }),
  };
}
