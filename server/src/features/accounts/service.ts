import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError } from '../../http/apiError';
import { linkIdentity } from '../auth/sessionService';
import { awardSignInPoints } from '../points/ledgerService';
import {
  findUserIdByUsername,
  getUser,
  insertUser,
  listConsents,
  updateUser,
  upsertConsents,
} from './repository';
import {
  consentKindSchema,
  type Account,
  type AccountUpdate,
  type ConsentKind,
  type SignUp,
} from './schemas';

/** Names that would let a user pose as the service. */
const RESERVED_USERNAMES = new Set([
  'admin',
  'moderator',
  'okolo',
  'staff',
  'support',
]);

export async function isUsernameAvailable(
  context: AppContext,
  username: string,
): Promise<boolean> {
  return (
    !RESERVED_USERNAMES.has(username) &&
    !(await findUserIdByUsername(context.database, username))
  );
}

export async function getAccount(
  { database }: AppContext,
  userId: string,
): Promise<Account> {
  return {
    ...(await getUser(database, userId)),
    consents: await listConsents(database, userId),
  };
}

export function createAccount(
  appContext: AppContext,
  identityId: string,
  signUp: SignUp,
): Promise<Account> {
  const {
    username,
    displayName = username,
    language,
    grantedConsents,
  } = signUp;
  return runInTransaction(appContext, async context => {
    const now = context.clock.now();
    const userId = RESERVED_USERNAMES.has(username)
      ? undefined
      : await insertUser(context.database, {
          username,
          displayName,
          language,
          createdAt: now,
        });
    if (!userId) {
      throw new ApiError(
        409,
        'username_taken',
        `username ${username} is taken`,
      );
    }
    if (!(await linkIdentity(context, identityId, userId))) {
      throw new ApiError(
        409,
        'account_exists',
        'the address already has an account',
      );
    }
    await upsertConsents(
      context.database,
      consentKindSchema.options.map(kind => ({
        userId,
        kind,
        granted: grantedConsents.includes(kind),
        changedAt: now,
      })),
    );
    await awardSignInPoints(context, userId);
    return getAccount(context, userId);
  });
}

export async function updateAccount(
  context: AppContext,
  userId: string,
  update: AccountUpdate,
): Promise<Account> {
  if (Object.keys(update).length > 0) {
    await updateUser(context.database, userId, update);
  }
  return getAccount(context, userId);
}

export async function setConsent(
  context: AppContext,
  userId: string,
  kind: ConsentKind,
  granted: boolean,
): Promise<Account> {
  await upsertConsents(context.database, [
    { userId, kind, granted, changedAt: context.clock.now() },
  ]);
  return getAccount(context, userId);
}

export async function hasConsent(
  context: AppContext,
  userId: string,
  kind: ConsentKind,
): Promise<boolean> {
  const consents = await listConsents(context.database, userId);
  return consents.some(consent => consent.kind === kind && consent.granted);
}

export async function exportProfile(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return [await getUser(context.database, userId)];
}

export function exportConsents(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return listConsents(context.database, userId);
}
