import { sql, type RawBuilder } from 'kysely';
import type { VacancySummary } from './vacancySchemas';

/** The current row of `vacancies`. */
export const vacancySummaryJson: RawBuilder<VacancySummary> = sql`json_build_object(
  'id', vacancies.id,
  'status', vacancies.status,
  'title', vacancies.title,
  'businessName', (select name from businesses where businesses.id = vacancies.business_id),
  'employmentType', vacancies.employment_type,
  'salary', json_build_object(
    'minimum', vacancies.salary_min::text,
    'maximum', vacancies.salary_max::text,
    'currency', vacancies.currency,
    'period', vacancies.salary_period
  ),
  'location', json_build_object('lat', vacancies.lat, 'lng', vacancies.lng),
  'address', vacancies.address
)`;
