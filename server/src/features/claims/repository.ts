import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { Claims, DB } from '../../database/generated/schema';
import { isAfterCursor } from '../../database/timeOrder';
import type { TimeCursor } from '../../http/pagination';
import { selectBusinessSummary } from '../businesses/businessSql';
import { selectAttachedMedia } from '../media/mediaSql';
import { isUserVisible, selectPersonSummary } from '../people/personSql';
import type { Claim, PlaceOwnership } from './schemas';

type ClaimQuery<Row> = SelectQueryBuilder<DB, 'claims' | 'businesses', Row>;

function selectClaimRows(database: Database): ClaimQuery<object> {
  return database
    .selectFrom('claims')
    .innerJoin('businesses', 'businesses.id', 'claims.businessId');
}

/** A claim of a deleted or suspended user waits outside the queue. */
function selectQueueRows(database: Database): ClaimQuery<object> {
  return selectClaimRows(database)
    .where('status', '=', 'pending')
    .where(isUserVisible('businesses.ownerId', null));
}

function selectClaimFields(query: ClaimQuery<object>): ClaimQuery<Claim> {
  return query.select([
    'claims.id',
    'claims.status',
    'claims.reason',
    'claims.evidence',
    'claims.createdAt',
    selectBusinessSummary('claims.businessId').as('business'),
    selectPersonSummary('businesses.ownerId').as('claimant'),
    selectAttachedMedia('claim', 'claims.id').as('photos'),
    sql<Claim['place']>`(
      select json_build_object('id', id, 'nameLocal', name_local, 'names', names, 'countryCode', country_code, 'category', category, 'phone', phone)
      from places where places.id = claims.place_id
    )`.as('place'),
  ]);
}

export function findClaim(
  database: Database,
  claimId: string,
): Promise<Claim | undefined> {
  return selectClaimFields(selectClaimRows(database))
    .where('claims.id', '=', claimId)
    .executeTakeFirst();
}

/** A business has at most one claim that is not rejected, and it is the latest. */
export function findLatestClaim(
  database: Database,
  businessId: string,
): Promise<Claim | undefined> {
  return selectClaimFields(selectClaimRows(database))
    .where('claims.businessId', '=', businessId)
    .orderBy(sql`status = 'rejected'`)
    .orderBy('claims.createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function listClaimsOfUser(
  database: Database,
  userId: string,
): Promise<Claim[]> {
  return selectClaimFields(selectClaimRows(database))
    .where('ownerId', '=', userId)
    .orderBy('claims.createdAt')
    .execute();
}

export function listPendingClaimsOfPlace(
  database: Database,
  placeId: string,
): Promise<Claim[]> {
  return selectClaimFields(selectClaimRows(database))
    .where('claims.placeId', '=', placeId)
    .where('status', '=', 'pending')
    .execute();
}

export function listQueue(
  database: Database,
  cursor: TimeCursor | null,
  rowCount: number,
): Promise<Claim[]> {
  return selectClaimFields(selectQueueRows(database))
    .where(isAfterCursor(cursor, 'claims.createdAt', 'claims.id', 'asc'))
    .orderBy('claims.createdAt')
    .orderBy('claims.id')
    .limit(rowCount)
    .execute();
}

export async function countQueue(database: Database): Promise<number> {
  const { count } = await selectQueueRows(database)
    .select(sql<number>`count(*)`.as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** Serialises the submissions and decisions of one place. A row lock would also wait for a running import. */
export async function lockPlace(
  database: Database,
  placeId: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended('claims:' || ${placeId}::uuid, 0))`.execute(
    database,
  );
}

export async function getOwnership(
  database: Database,
  viewerId: string | null,
  placeId: string,
): Promise<PlaceOwnership> {
  const owner = await database
    .selectFrom('businesses')
    .select([
      selectBusinessSummary('businesses.id').as('summary'),
      isUserVisible('businesses.ownerId', viewerId).as('isVisible'),
    ])
    .where('placeId', '=', placeId)
    .executeTakeFirst();
  if (owner) {
    return {
      business: owner.isVisible ? owner.summary : null,
      isOwned: true,
      pendingBusinessId: null,
    };
  }
  const claim = await selectClaimRows(database)
    .select('claims.businessId')
    .where('claims.placeId', '=', placeId)
    .where('status', '=', 'pending')
    .where('ownerId', '=', viewerId)
    .executeTakeFirst();
  return {
    business: null,
    isOwned: false,
    pendingBusinessId: claim?.businessId ?? null,
  };
}

/** Returns undefined when the business has a pending or an approved claim. */
export async function insertClaim(
  database: Database,
  claim: Insertable<Claims>,
): Promise<string | undefined> {
  const row = await database
    .insertInto('claims')
    .values(claim)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}

/** Returns false when the claim is not pending. */
export async function updatePendingClaim(
  database: Database,
  claimId: string,
  update: Pick<Claim, 'status' | 'reason'> & { decidedAt: Date },
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('claims')
    .set(update)
    .where('id', '=', claimId)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Returns false when the claim is not pending. */
export async function deletePendingClaim(
  database: Database,
  claimId: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('claims')
    .where('id', '=', claimId)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
