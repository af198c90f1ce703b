import type { Bbox } from '@okolo/map-core/geo';
import {
  sql,
  type Expression,
  type Insertable,
  type RawBuilder,
  type SqlBool,
  type UpdateObject,
} from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/generated/schema';
import {
  selectNearestRows,
  selectViewportRows,
  type NearestQuery,
} from '../../database/locatedRows';
import { isAfterCursor } from '../../database/timeOrder';
import { matchesWords } from '../../database/wordSearch';
import type { TimeCursor } from '../../http/pagination';
import {
  isBusinessVisible,
  selectBusinessSummary,
} from '../businesses/businessSql';
import { isUserVisible } from '../people/personSql';
import type {
  NearbyVacancy,
  Vacancy,
  VacancyFilter,
  VacancySummary,
} from './vacancySchemas';
import { vacancySummaryJson } from './vacancySql';

export type VacancyRow = Omit<Insertable<DB['vacancies']>, 'searchVector'> & {
  searchVector: Expression<string>;
};

export interface VacancySearch extends VacancyFilter {
  viewerId: string | null;
  salaryCondition?: Expression<SqlBool>;
}

async function listVacancies(
  database: Database,
  viewerId: string | null,
  condition: Expression<SqlBool>,
  limit?: number,
): Promise<Vacancy[]> {
  const rows = await database
    .selectFrom('vacancies')
    .select([
      'description',
      'createdAt',
      vacancySummaryJson.as('summary'),
      selectBusinessSummary('vacancies.businessId').as('business'),
      sql<boolean>`business_id in (select id from businesses where owner_id = ${viewerId})`.as(
        'isOwn',
      ),
    ])
    .where(condition)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit ?? null)
    .execute();
  return rows.map(({ summary, ...details }) => ({ ...summary, ...details }));
}

export async function findVacancy(
  database: Database,
  viewerId: string | null,
  vacancyId: string,
): Promise<Vacancy | undefined> {
  const condition = sql<SqlBool>`id = ${vacancyId} and ${isBusinessVisible('vacancies.businessId', viewerId)}`;
  const [vacancy] = await listVacancies(database, viewerId, condition);
  return vacancy;
}

export function listVacanciesOfBusiness(
  database: Database,
  businessId: string,
  includesClosed: boolean,
  cursor: TimeCursor | null,
  limit: number,
): Promise<Vacancy[]> {
  const condition = sql<SqlBool>`
    business_id = ${businessId} and (status = 'open' or ${includesClosed}) and ${isAfterCursor(cursor, 'createdAt', 'id')}
  `;
  return listVacancies(database, null, condition, limit);
}

export function listVacanciesOfOwner(
  database: Database,
  ownerId: string,
): Promise<Vacancy[]> {
  return listVacancies(
    database,
    ownerId,
    sql`business_id in (select id from businesses where owner_id = ${ownerId})`,
  );
}

export async function countOpenVacancies(
  database: Database,
  businessId: string,
): Promise<number> {
  const { count } = await database
    .selectFrom('vacancies')
    .select(sql<number>`count(*)`.as('count'))
    .where('businessId', '=', businessId)
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
  return count;
}

function matchesSearch({
  viewerId,
  query,
  employmentType,
  salaryCondition,
}: VacancySearch): RawBuilder<SqlBool> {
  const conditions = [
    sql`status = 'open'`,
    // As a scalar subquery this is one lookup per candidate. As a join it would hash all businesses.
    sql`(select ${isUserVisible('businesses.ownerId', viewerId)} from businesses where businesses.id = business_id)`,
    matchesWords('vacancies.searchVector', query),
    employmentType && sql`employment_type = ${employmentType}`,
    salaryCondition,
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

export async function listNearestVacancies(
  database: Database,
  search: VacancySearch,
  query: NearestQuery,
): Promise<NearbyVacancy[]> {
  const rows = await database
    .selectFrom(
      selectNearestRows('vacancies', matchesSearch(search), query).as(
        'nearest',
      ),
    )
    .innerJoin('vacancies', 'vacancies.id', 'nearest.id')
    .select(['nearest.distanceM', vacancySummaryJson.as('summary')])
    .orderBy('nearest.distanceM')
    .orderBy('nearest.id')
    .execute();
  return rows.map(({ summary, distanceM }) => ({ ...summary, distanceM }));
}

export async function listViewportVacancies(
  database: Database,
  search: VacancySearch,
  bbox: Bbox,
): Promise<VacancySummary[]> {
  const rows = await database
    .selectFrom(
      selectViewportRows('vacancies', matchesSearch(search), bbox).as('pins'),
    )
    .innerJoin('vacancies', 'vacancies.id', 'pins.id')
    .select(vacancySummaryJson.as('summary'))
    .execute();
  return rows.map(row => row.summary);
}

export async function insertVacancy(
  database: Database,
  row: VacancyRow,
): Promise<string> {
  const { id } = await database
    .insertInto('vacancies')
    .values(row)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateVacancy(
  database: Database,
  vacancyId: string,
  changes: UpdateObject<DB, 'vacancies'>,
): Promise<void> {
  await database
    .updateTable('vacancies')
    .set(changes)
    .where('id', '=', vacancyId)
    .execute();
}

export async function deleteVacancy(
  database: Database,
  vacancyId: string,
): Promise<void> {
  await database.deleteFrom('vacancies').where('id', '=', vacancyId).execute();
}
