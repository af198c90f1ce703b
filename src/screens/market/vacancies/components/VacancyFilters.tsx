import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../components/common';
import { AmountFilterChip } from '../../components/AmountFilterChip';
import { updateFilter, useFilter } from '../../filterStore';
import { EMPLOYMENT_TYPES } from '../vacancyForm';

export function VacancyFilters(): ReactElement {
  const { t } = useTranslation('market');
  const filter = useFilter('vacancy');
  return (
    <>
      <AmountFilterChip
        title={t('vacancy.salary')}
        minimumLabel={t('filters.minimumSalary')}
        value={{ minimum: filter.minimumSalary, currency: filter.currency }}
        onChange={({ minimum, currency }) =>
          updateFilter('vacancy', { minimumSalary: minimum, currency })
        }
      />
      {EMPLOYMENT_TYPES.map(type => (
        <Chip
          key={type}
          label={t(`vacancy.types.${type}`)}
          isSelected={filter.employmentType === type}
          onPress={() =>
            updateFilter('vacancy', {
              employmentType: filter.employmentType === type ? undefined : type,
            })
          }
        />
      ))}
    </>
  );
}
