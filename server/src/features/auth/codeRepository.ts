import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { SignInCodes } from '../../database/generated/schema';

export async function upsertCode(
  database: Database,
  code: Insertable<SignInCodes>,
): Promise<void> {
  await database
    .insertInto('signInCodes')
    .values(code)
    .onConflict(conflict => conflict.column('address').doUpdateSet(code))
    .execute();
}

/** Counts the attempt and reads the code in one statement, so that concurrent attempts cannot exceed the maximum. */
export function recordCodeAttempt(
  database: Database,
  address: string,
  now: Date,
  maximumAttemptCount: number,
): Promise<Selectable<SignInCodes> | undefined> {
  return database
    .updateTable('signInCodes')
    .set(expression => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('address', '=', address)
    .where('expiresAt', '>', now)
    .where('attemptCount', '<', maximumAttemptCount)
    .returningAll()
    .executeTakeFirst();
}

/** Returns false when a concurrent request has already deleted or replaced the code. */
export async function deleteCode(
  database: Database,
  address: string,
  codeHash: Buffer,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('signInCodes')
    .where('address', '=', address)
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}

export async function deleteExpiredCodes(
  database: Database,
  now: Date,
): Promise<void> {
  await database
    .deleteFrom('signInCodes')
    .where('expiresAt', '<=', now)
    .execute();
}
