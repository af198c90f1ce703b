import { createHash } from 'node:crypto';
import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import {
  createNotFoundError,
  createValidationError,
} from '../../http/apiError';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import { emitToUsers } from '../../realtime/broadcast';
import { getVacancyContactId } from '../jobs/vacancyService';
import { getListingContactId } from '../listings/service';
import { getVisiblePerson } from '../people/service';
import * as repository from './conversationRepository';
import type { Conversation, SubjectReference } from './schemas';

export async function getConversation(
  context: AppContext,
  userId: string,
  conversationId: string,
): Promise<Conversation> {
  const conversation = await repository.findConversation(
    context.database,
    userId,
    conversationId,
  );
  if (!conversation) {
    throw createNotFoundError('conversation', conversationId);
  }
  return conversation;
}

/**
 * Checks membership, and holds the conversation's row lock until the transaction ends. The lock
 * makes sequences commit in order. Returns the other user's id, or null when that account is inactive.
 */
export async function lockConversation(
  context: AppContext,
  userId: string,
  conversationId: string,
): Promise<string | null> {
  const membership = await repository.lockMembership(
    context.database,
    userId,
    conversationId,
  );
  if (!membership) {
    throw createNotFoundError('conversation', conversationId);
  }
  return membership.peerId;
}

export async function openConversation(
  appContext: AppContext,
  userId: string,
  peerId: string,
  subject?: SubjectReference,
): Promise<Conversation> {
  if (peerId === userId) {
    throw createValidationError([
      subject
        ? { path: 'subject', message: 'must not belong to the caller' }
        : { path: 'userId', message: 'must not be the caller' },
    ]);
  }
  await getVisiblePerson(appContext, userId, peerId);
  const deduplicationKey = createHash('sha256')
    .update([userId, peerId].sort().join() + (subject?.id ?? ''))
    .digest('base64url');
  return runInTransaction(appContext, async context => {
    const conversationId = await repository.upsertConversation(
      context.database,
      deduplicationKey,
      userId,
      peerId,
      subject,
    );
    return getConversation(context, userId, conversationId);
  });
}

/** There is one conversation for each user and subject, apart from their direct conversation with its owner. */
export async function openSubjectConversation(
  context: AppContext,
  userId: string,
  subject: SubjectReference,
): Promise<Conversation> {
  const getContactId =
    subject.kind === 'listing' ? getListingContactId : getVacancyContactId;
  return openConversation(
    context,
    userId,
    await getContactId(context, userId, subject.id),
    subject,
  );
}

export async function listConversations(
  context: AppContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Conversation>> {
  const rows = await repository.listConversations(
    context.database,
    userId,
    decodeCursor(timeCursorSchema, cursor),
    limit + 1,
  );
  return createPage(rows, limit, row => [row.lastMessageAt, row.id]);
}

export function countUnreadMessages(
  context: AppContext,
  userId: string,
): Promise<number> {
  return repository.sumUnreadCounts(context.database, userId);
}

export function markConversationRead(
  appContext: AppContext,
  userId: string,
  conversationId: string,
  sequence: number,
): Promise<void> {
  return runInTransaction(appContext, async context => {
    const peerId = await lockConversation(context, userId, conversationId);
    const readSequence = await repository.advanceReadSequence(
      context.database,
      userId,
      conversationId,
      sequence,
    );
    await emitToUsers(
      context,
      peerId ? [userId, peerId] : [userId],
      'thread:read',
      { conversationId, userId, sequence: readSequence },
    );
  });
}

/** The other user keeps the conversation with their own messages. It is deleted with its last member. */
export function purgeConversations(
  context: AppContext,
  userId: string,
): Promise<void> {
  return repository.deleteConversationsWithoutPeer(context.database, userId);
}
