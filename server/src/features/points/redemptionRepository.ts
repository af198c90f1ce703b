import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB, Redemptions } from '../../database/generated/schema';
import { isAfterCursor } from '../../database/timeOrder';
import type { TimeCursor } from '../../http/pagination';
import { isUserVisible, selectPersonSummary } from '../people/personSql';
import type { Receipt } from './schemas';

function selectReceipts(
  database: Database,
  viewerId: string,
): SelectQueryBuilder<DB, 'redemptions', Receipt> {
  return database
    .selectFrom('redemptions')
    .select([
      'id',
      'businessName',
      'points',
      'createdAt',
      sql<string>`upper(left(id::text, 6))`.as('number'),
      sql<
        Receipt['customer']
      >`case when ${isUserVisible('redemptions.userId', viewerId)} then ${selectPersonSummary('redemptions.userId')} end`.as(
        'customer',
      ),
    ]);
}

export async function insertRedemption(
  database: Database,
  redemption: Insertable<Redemptions>,
): Promise<string> {
  const { id } = await database
    .insertInto('redemptions')
    .values(redemption)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function findReceipt(
  database: Database,
  viewerId: string,
  redemptionId: string,
): Promise<Receipt | undefined> {
  const ownedBusinessIds = database
    .selectFrom('businesses')
    .select('id')
    .where('ownerId', '=', viewerId);
  return selectReceipts(database, viewerId)
    .where('id', '=', redemptionId)
    .where(expression =>
      expression('userId', '=', viewerId).or(
        'businessId',
        'in',
        ownedBusinessIds,
      ),
    )
    .executeTakeFirst();
}

export function listBusinessReceipts(
  database: Database,
  viewerId: string,
  businessId: string,
  cursor: TimeCursor | null,
  limit: number,
): Promise<Receipt[]> {
  return selectReceipts(database, viewerId)
    .where('businessId', '=', businessId)
    .where(isAfterCursor(cursor, 'redemptions.createdAt', 'redemptions.id'))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

export function listCustomerReceipts(
  database: Database,
  userId: string,
): Promise<Receipt[]> {
  return selectReceipts(database, userId)
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
}
