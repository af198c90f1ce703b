import type { Category, CategoryGroup } from '@okolo/map-core/categories';
import { getCategoryLabel, getGroupLabel } from '@okolo/map-core/places';
import { useMemo } from 'react';
import { useLanguage } from '../../config/settings';

interface CategoryLabels {
  getCategoryLabel(category: Category): string;
  getGroupLabel(group: CategoryGroup): string;
}

export function useCategoryLabels(): CategoryLabels {
  const language = useLanguage();
  return useMemo(
    () => ({
      getCategoryLabel: category => getCategoryLabel(category, language),
      getGroupLabel: group => getGroupLabel(group, language),
    }),
    [language],
  );
}
