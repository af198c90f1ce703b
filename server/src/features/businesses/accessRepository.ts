import type { Database } from '../../database/connection';
import { isUserVisible } from '../people/personSql';
import { selectBusinessSummary } from './businessSql';
import type { BusinessSummary } from './summarySchema';

export type BusinessWithOwner = BusinessSummary & {
  ownerId: string;
  timeZone: string;
};

export async function findVisibleBusiness(
  database: Database,
  viewerId: string | null,
  businessId: string,
): Promise<BusinessWithOwner | undefined> {
  const row = await database
    .selectFrom('businesses')
    .select([
      'ownerId',
      'timeZone',
      selectBusinessSummary('businesses.id').as('summary'),
    ])
    .where('id', '=', businessId)
    .where(isUserVisible('businesses.ownerId', viewerId))
    .executeTakeFirst();
  return (
    row && { ...row.summary, ownerId: row.ownerId, timeZone: row.timeZone }
  );
}

export async function listOwnBusinesses(
  database: Database,
  ownerId: string,
): Promise<BusinessSummary[]> {
  const rows = await database
    .selectFrom('businesses')
    .select(selectBusinessSummary('businesses.id').as('summary'))
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt')
    .orderBy('name')
    .execute();
  return rows.map(row => row.summary);
}
