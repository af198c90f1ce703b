import {
  sql,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/generated/schema';
import { isAfterCursor } from '../../database/timeOrder';
import type { TimeCursor } from '../../http/pagination';
import { isUserVisible, selectPersonSummary } from '../people/personSql';
import type { Conversation, SubjectReference } from './schemas';
import { selectSubject } from './subjectSql';

type MemberTables = DB & { member: DB['conversationMembers'] };

const PREVIEW_LENGTH = 140;

const isPeerActive = sql<SqlBool>`(member.peer_id is not null and ${isUserVisible('member.peerId', null)})`;

/** A block hides the conversation from both users. An inactive peer hides only that peer's messages. */
function isOwnAndUnblocked(userId: string): RawBuilder<SqlBool> {
  return sql`member.user_id = ${userId} and (${isUserVisible('member.peerId', userId)} or not ${isPeerActive})`;
}

function selectConversations(
  database: Database,
  userId: string,
): SelectQueryBuilder<MemberTables, 'member', Conversation> {
  return database
    .selectFrom('conversationMembers as member')
    .where(isOwnAndUnblocked(userId))
    .select([
      'member.conversationId as id',
      'member.lastMessageAt',
      selectSubject(userId).as('subject'),
      sql<
        Conversation['peer']
      >`case when ${isPeerActive} then ${selectPersonSummary('member.peerId')} end`.as(
        'peer',
      ),
      sql<number>`case when ${isPeerActive} then member.unread_count else 0 end`.as(
        'unreadCount',
      ),
      sql<number>`coalesce((
        select last_read_sequence from conversation_members
        where conversation_id = member.conversation_id and user_id = member.peer_id
      ), 0)`.as('peerReadSequence'),
      sql<Conversation['lastMessage']>`(
        select json_build_object(
          'senderId', sender_id, 'sequence', sequence, 'text', left(text, ${sql.lit(PREVIEW_LENGTH)}),
          'hasMedia', exists (select from media where owner_id = messages.id)
        )
        from messages
        where conversation_id = member.conversation_id and ${isUserVisible('messages.senderId', null)}
        order by sequence desc limit 1
      )`.as('lastMessage'),
    ]);
}

export function findConversation(
  database: Database,
  userId: string,
  conversationId: string,
): Promise<Conversation | undefined> {
  return selectConversations(database, userId)
    .where('member.conversationId', '=', conversationId)
    .executeTakeFirst();
}

export function listConversations(
  database: Database,
  userId: string,
  cursor: TimeCursor | null,
  limit: number,
): Promise<Conversation[]> {
  return selectConversations(database, userId)
    .where('member.lastMessageAt', 'is not', null)
    .where(
      isAfterCursor(cursor, 'member.lastMessageAt', 'member.conversationId'),
    )
    .orderBy('member.lastMessageAt', 'desc')
    .orderBy('member.conversationId', 'desc')
    .limit(limit)
    .execute();
}

export function lockMembership(
  database: Database,
  userId: string,
  conversationId: string,
): Promise<{ peerId: string | null } | undefined> {
  return database
    .selectFrom('conversationMembers as member')
    .innerJoin('conversations', 'conversations.id', 'member.conversationId')
    .select(
      sql<string | null>`case when ${isPeerActive} then member.peer_id end`.as(
        'peerId',
      ),
    )
    .where('member.conversationId', '=', conversationId)
    .where(isOwnAndUnblocked(userId))
    .forNoKeyUpdate('conversations')
    .executeTakeFirst();
}

export async function upsertConversation(
  database: Database,
  deduplicationKey: string,
  userId: string,
  peerId: string,
  subject?: SubjectReference,
): Promise<string> {
  const { id: conversationId } = await database
    .insertInto('conversations')
    .values({
      deduplicationKey,
      subjectKind: subject?.kind,
      subjectId: subject?.id,
    })
    .onConflict(conflict =>
      conflict.column('deduplicationKey').doUpdateSet({ deduplicationKey }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('conversationMembers')
    .values([
      { conversationId, userId, peerId },
      { conversationId, userId: peerId, peerId: userId },
    ])
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return conversationId;
}

export async function sumUnreadCounts(
  database: Database,
  userId: string,
): Promise<number> {
  const { count } = await database
    .selectFrom('conversationMembers as member')
    .select(sql<number>`coalesce(sum(unread_count), 0)`.as('count'))
    .where('member.unreadCount', '>', sql.lit(0))
    .where(isOwnAndUnblocked(userId))
    .where(isPeerActive)
    .executeTakeFirstOrThrow();
  return count;
}

/** Never moves backwards or past the last message. Returns the stored sequence. */
export async function advanceReadSequence(
  database: Database,
  userId: string,
  conversationId: string,
  sequence: number,
): Promise<number> {
  const readSequence = sql<number>`greatest(last_read_sequence, least(${sequence}, (
    select last_sequence from conversations where id = ${conversationId}
  )))`;
  const { lastReadSequence } = await database
    .updateTable('conversationMembers')
    .set({
      lastReadSequence: readSequence,
      unreadCount: sql`(
        select count(*) from messages
        where conversation_id = ${conversationId} and sender_id <> ${userId} and sequence > ${readSequence}
      )`,
    })
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .returning('lastReadSequence')
    .executeTakeFirstOrThrow();
  return lastReadSequence;
}

export async function deleteConversationsWithoutPeer(
  database: Database,
  userId: string,
): Promise<void> {
  const conversationIds = database
    .selectFrom('conversationMembers')
    .select('conversationId')
    .where('userId', '=', userId)
    .where('peerId', 'is', null);
  await database
    .deleteFrom('conversations')
    .where('id', 'in', conversationIds)
    .execute();
}
