import { z } from 'zod';
import { searchTextSchema } from '../../database/wordSearch';
import { latLngSchema, timestampSchema } from '../../http/commonSchemas';
import { amountSchema, currencySchema } from '../../money';
import { businessSummarySchema } from '../businesses/summarySchema';

const employmentTypeSchema = z
  .enum(['fullTime', 'partTime', 'temporary'])
  .meta({ id: 'EmploymentType' });
const salaryPeriodSchema = z
  .enum(['hour', 'day', 'month'])
  .meta({ id: 'SalaryPeriod' });

const vacancyStatusSchema = z
  .enum(['open', 'closed'])
  .meta({ id: 'VacancyStatus' });

export const vacancySummarySchema = z
  .object({
    id: z.uuid(),
    status: vacancyStatusSchema,
    title: z.string(),
    businessName: z.string(),
    employmentType: employmentTypeSchema,
    salary: z.object({
      minimum: z.string().nullable(),
      maximum: z.string().nullable(),
      currency: z.string(),
      period: salaryPeriodSchema,
    }),
    location: latLngSchema,
    address: z.string(),
  })
  .meta({ id: 'VacancySummary' });
export type VacancySummary = z.infer<typeof vacancySummarySchema>;

export const nearbyVacancySchema = vacancySummarySchema
  .extend({ distanceM: z.number() })
  .meta({ id: 'NearbyVacancy' });
export type NearbyVacancy = z.infer<typeof nearbyVacancySchema>;

export const vacancySchema = vacancySummarySchema
  .extend({
    description: z.string(),
    business: businessSummarySchema,
    isOwn: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Vacancy' });
export type Vacancy = z.input<typeof vacancySchema>;

export const vacancyInputSchema = z.object({
  title: z.string().trim().min(1).max(100),
  description: z.string().trim().max(4000).default(''),
  employmentType: employmentTypeSchema,
  salary: z
    .object({
      minimum: amountSchema.nullable().default(null),
      maximum: amountSchema.nullable().default(null),
      currency: currencySchema,
      period: salaryPeriodSchema,
    })
    // An amount has at most 14 digits, so doubles compare in the same order.
    .refine(
      ({ minimum, maximum }) =>
        !minimum || !maximum || Number(minimum) <= Number(maximum),
      {
        path: ['maximum'],
        message: 'must not be below minimum',
      },
    ),
  location: latLngSchema,
  address: z.string().trim().min(1).max(200),
  status: vacancyStatusSchema.default('open'),
});
export type VacancyInput = z.infer<typeof vacancyInputSchema>;

export const vacancyFilterSchema = z.object({
  query: searchTextSchema,
  employmentType: employmentTypeSchema.optional(),
  minimumSalary: amountSchema
    .optional()
    .describe(
      'Per month. An hourly or daily salary counts 168 hours or 21 days.',
    ),
  currency: currencySchema
    .optional()
    .describe('Of minimumSalary, and required with it'),
});
export type VacancyFilter = z.infer<typeof vacancyFilterSchema>;
