import type { Bbox } from '@okolo/map-core/geo';
import type { AppContext } from '../../context';
import {
  createNearestPage,
  type NearestQuery,
} from '../../database/locatedRows';
import { createSearchVector } from '../../database/wordSearch';
import { ApiError, createNotFoundError } from '../../http/apiError';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import {
  assertBusinessOwner,
  getVisibleBusiness,
} from '../businesses/accessService';
import { createAmountCondition } from '../exchangeRates/service';
import * as repository from './vacancyRepository';
import type {
  NearbyVacancy,
  Vacancy,
  VacancyFilter,
  VacancyInput,
  VacancySummary,
} from './vacancySchemas';

function createColumns({
  salary,
  location,
  ...fields
}: VacancyInput): Omit<repository.VacancyRow, 'businessId' | 'createdAt'> {
  return {
    ...fields,
    ...location,
    salaryMin: salary.minimum,
    salaryMax: salary.maximum,
    currency: salary.currency,
    salaryPeriod: salary.period,
    searchVector: createSearchVector([
      fields.title,
      fields.description,
      fields.address,
    ]),
  };
}

export function findVacancy(
  context: AppContext,
  viewerId: string | null,
  vacancyId: string,
): Promise<Vacancy | undefined> {
  return repository.findVacancy(context.database, viewerId, vacancyId);
}

export async function getVacancy(
  context: AppContext,
  viewerId: string | null,
  vacancyId: string,
): Promise<Vacancy> {
  const vacancy = await findVacancy(context, viewerId, vacancyId);
  if (!vacancy) {
    throw createNotFoundError('vacancy', vacancyId);
  }
  return vacancy;
}

async function assertVacancyOwner(
  context: AppContext,
  userId: string,
  vacancyId: string,
): Promise<void> {
  const { business } = await getVacancy(context, userId, vacancyId);
  await assertBusinessOwner(context, userId, business.id);
}

/** The user whom a response to the vacancy reaches. */
export async function getVacancyContactId(
  context: AppContext,
  applicantId: string,
  vacancyId: string,
): Promise<string> {
  const { business, status } = await getVacancy(
    context,
    applicantId,
    vacancyId,
  );
  if (status === 'closed') {
    throw new ApiError(409, 'vacancy_closed', `vacancy ${vacancyId} is closed`);
  }
  return (await getVisibleBusiness(context, applicantId, business.id)).ownerId;
}

export async function createVacancy(
  context: AppContext,
  userId: string,
  businessId: string,
  input: VacancyInput,
): Promise<Vacancy> {
  await assertBusinessOwner(context, userId, businessId);
  const vacancyId = await repository.insertVacancy(context.database, {
    ...createColumns(input),
    businessId,
    createdAt: context.clock.now(),
  });
  return getVacancy(context, userId, vacancyId);
}

export async function updateVacancy(
  context: AppContext,
  userId: string,
  vacancyId: string,
  input: VacancyInput,
): Promise<Vacancy> {
  await assertVacancyOwner(context, userId, vacancyId);
  await repository.updateVacancy(
    context.database,
    vacancyId,
    createColumns(input),
  );
  return getVacancy(context, userId, vacancyId);
}

export async function deleteVacancy(
  context: AppContext,
  userId: string,
  vacancyId: string,
): Promise<void> {
  await assertVacancyOwner(context, userId, vacancyId);
  await repository.deleteVacancy(context.database, vacancyId);
}

/** Only the owner also receives closed vacancies. */
export async function listBusinessVacancies(
  context: AppContext,
  viewerId: string | null,
  businessId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<VacancySummary> & { openCount: number }> {
  const { ownerId } = await getVisibleBusiness(context, viewerId, businessId);
  const sortKey = decodeCursor(timeCursorSchema, cursor);
  const rows = await repository.listVacanciesOfBusiness(
    context.database,
    businessId,
    ownerId === viewerId,
    sortKey,
    limit + 1,
  );
  const openCount = await repository.countOpenVacancies(
    context.database,
    businessId,
  );
  return {
    ...createPage(rows, limit, row => [row.createdAt, row.id]),
    openCount,
  };
}

async function createSearch(
  context: AppContext,
  viewerId: string | null,
  filter: VacancyFilter,
): Promise<repository.VacancySearch> {
  const salaryCondition = await createAmountCondition(
    context,
    'vacancies',
    'monthlySalary',
    {
      currency: filter.currency,
      minimum: filter.minimumSalary,
    },
  );
  return { ...filter, viewerId, salaryCondition };
}

export async function listNearbyVacancies(
  context: AppContext,
  viewerId: string | null,
  query: VacancyFilter & NearestQuery,
): Promise<Page<NearbyVacancy>> {
  const search = await createSearch(context, viewerId, query);
  return createNearestPage(
    await repository.listNearestVacancies(context.database, search, query),
    query,
  );
}

export async function listVacancyPins(
  context: AppContext,
  viewerId: string | null,
  query: VacancyFilter & { bbox: Bbox },
): Promise<VacancySummary[]> {
  return repository.listViewportVacancies(
    context.database,
    await createSearch(context, viewerId, query),
    query.bbox,
  );
}

export function exportVacancies(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return repository.listVacanciesOfOwner(context.database, userId);
}
