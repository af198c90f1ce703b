import { createHash, randomBytes } from 'node:crypto';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../clock';
import type { AppContext } from '../../context';
import { createNotFoundError } from '../../http/apiError';
import type { Session } from '../../http/route';
import { disconnectSession } from '../../realtime/broadcast';
import { deleteExpiredCodes } from './codeRepository';
import type { Channel, DeviceSession } from './schemas';
import * as sessionRepository from './sessionRepository';

/** A session expires after this long without a request. */
const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;
/** `lastUsedAt` is written at most this often, so that reads stay reads. */
const LAST_USE_RESOLUTION_MS = HOUR_MS;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Starts a session for an address that the caller has verified. */
export async function startSession(
  { database, clock }: AppContext,
  {
    channel,
    address,
    deviceName,
  }: { channel: Channel; address: string; deviceName?: string },
): Promise<{ token: string; identityId: string; userId: string | null }> {
  const now = clock.now();
  const identity = await sessionRepository.upsertIdentity(database, {
    channel,
    address,
    createdAt: now,
  });
  const token = randomBytes(32).toString('base64url');
  await sessionRepository.insertSession(database, {
    identityId: identity.id,
    tokenHash: hashToken(token),
    deviceName,
    createdAt: now,
    lastUsedAt: now,
  });
  return { token, identityId: identity.id, userId: identity.userId };
}

export async function findSessionByToken(
  { database, clock }: AppContext,
  token: string,
): Promise<Session | null> {
  const row = await sessionRepository.findSession(database, hashToken(token));
  if (!row) {
    return null;
  }
  const idleTimeMs = clock.now().getTime() - row.lastUsedAt.getTime();
  if (idleTimeMs > SESSION_IDLE_TIMEOUT_MS) {
    return null;
  }
  if (idleTimeMs > LAST_USE_RESOLUTION_MS) {
    await sessionRepository.updateSessionLastUse(database, row.id, clock.now());
  }
  return {
    id: row.id,
    identityId: row.identityId,
    userId: row.userId,
    isStaff: row.isStaff ?? false,
  };
}

export async function endSession(
  context: AppContext,
  sessionId: string,
): Promise<void> {
  await sessionRepository.deleteSession(context.database, sessionId);
  await disconnectSession(context, sessionId);
}

/** The current session first, and then the most recently used. */
export async function listUserSessions(
  context: AppContext,
  userId: string,
  currentSessionId: string,
): Promise<DeviceSession[]> {
  const rows = await sessionRepository.listSessions(context.database, userId);
  return rows
    .map(row => ({ ...row, isCurrent: row.id === currentSessionId }))
    .sort(
      (first, second) => Number(second.isCurrent) - Number(first.isCurrent),
    );
}

export async function endUserSession(
  context: AppContext,
  userId: string,
  sessionId: string,
): Promise<void> {
  const rows = await sessionRepository.listSessions(context.database, userId);
  if (!rows.some(row => row.id === sessionId)) {
    throw createNotFoundError('session', sessionId);
  }
  await endSession(context, sessionId);
}

export async function endOtherSessions(
  context: AppContext,
  userId: string,
  currentSessionId: string,
): Promise<void> {
  const rows = await sessionRepository.listSessions(context.database, userId);
  for (const { id } of rows.filter(row => row.id !== currentSessionId)) {
    await endSession(context, id);
  }
}

/** Returns false when the identity already belongs to a user. */
export function linkIdentity(
  context: AppContext,
  identityId: string,
  userId: string,
): Promise<boolean> {
  return sessionRepository.setIdentityUser(
    context.database,
    identityId,
    userId,
  );
}

export async function deleteExpiredCredentials({
  database,
  clock,
}: AppContext): Promise<void> {
  const now = clock.now();
  await deleteExpiredCodes(database, now);
  await sessionRepository.deleteIdleSessions(
    database,
    addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS),
  );
  await sessionRepository.deleteUnlinkedIdentities(
    database,
    addMilliseconds(now, -7 * DAY_MS),
  );
}

export function exportIdentities(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return sessionRepository.listIdentities(context.database, userId);
}

export function exportSessions(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return sessionRepository.listSessions(context.database, userId);
}
