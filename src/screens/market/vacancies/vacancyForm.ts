import { formatAmountInput } from '@okolo/map-core/money';
import * as v from 'valibot';
import type { BusinessSummary } from '../../../api/businesses';
import type { Vacancy, VacancyInput } from '../../../api/vacancies';
import { optionalAmountSchema } from '../../../components/money';
import {
  getRangeMessage,
  isAscending,
  locationSchema,
  requiredTextSchema,
} from '../formFields';

export const EMPLOYMENT_TYPES = ['fullTime', 'partTime', 'temporary'] as const;
export const SALARY_PERIODS = ['month', 'day', 'hour'] as const;
export const VACANCY_STATUSES = ['open', 'closed'] as const;

export const vacancyFormSchema = v.pipe(
  v.object({
    title: requiredTextSchema,
    employmentType: v.picklist(EMPLOYMENT_TYPES),
    minimum: optionalAmountSchema,
    maximum: optionalAmountSchema,
    currency: v.string(),
    period: v.picklist(SALARY_PERIODS),
    location: locationSchema,
    address: requiredTextSchema,
    description: v.string(),
    status: v.picklist(VACANCY_STATUSES),
  }),
  v.forward(
    v.partialCheck(
      [['minimum'], ['maximum']],
      ({ minimum, maximum }) => isAscending(minimum, maximum),
      getRangeMessage,
    ),
    ['maximum'],
  ),
  v.transform(
    ({ minimum, maximum, currency, period, ...fields }): VacancyInput => ({
      ...fields,
      salary: { minimum, maximum, currency, period },
    }),
  ),
);

export type VacancyFormValues = v.InferInput<typeof vacancyFormSchema>;

export function createEmptyValues(
  location: BusinessSummary['location'],
  currency: string,
): VacancyFormValues {
  return {
    location,
    currency,
    address: '',
    title: '',
    employmentType: 'fullTime',
    minimum: '',
    maximum: '',
    period: 'month',
    description: '',
    status: 'open',
  };
}

export function getVacancyValues(
  vacancy: Vacancy,
  language: string,
): VacancyFormValues {
  const {
    title,
    employmentType,
    location,
    address,
    description,
    status,
    salary,
  } = vacancy;
  return {
    ...salary,
    title,
    employmentType,
    location,
    address,
    description,
    status,
    minimum: formatAmountInput(salary.minimum ?? '', language),
    maximum: formatAmountInput(salary.maximum ?? '', language),
  };
}
