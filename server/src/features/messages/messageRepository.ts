import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/generated/schema';
import { selectAttachedMedia } from '../media/mediaSql';
import { isUserVisible } from '../people/personSql';
import type { Message } from './schemas';

interface MessageKey {
  conversationId: string;
  senderId: string;
  clientId: string;
}

function selectMessages(
  database: Database,
): SelectQueryBuilder<DB, 'messages', Message> {
  return database.selectFrom('messages').select([
    'id',
    'conversationId',
    'sequence',
    'senderId',
    'clientId',
    'text',
    'createdAt',
    selectAttachedMedia('message', 'messages.id').as('media'),
    sql<Message['place']>`(
      select json_build_object('id', id, 'nameLocal', name_local, 'names', names, 'countryCode', country_code, 'category', category)
      from places where places.id = messages.place_id
    )`.as('place'),
  ]);
}

export function getMessage(
  database: Database,
  key: MessageKey,
): Promise<Message> {
  return selectMessages(database)
    .where(expression => expression.and(key))
    .executeTakeFirstOrThrow();
}

export function listMessages(
  database: Database,
  conversationId: string,
  beforeSequence: number | undefined,
  limit: number,
): Promise<Message[]> {
  return selectMessages(database)
    .where('conversationId', '=', conversationId)
    .where(isUserVisible('messages.senderId', null))
    .$if(beforeSequence !== undefined, query =>
      query.where('sequence', '<', beforeSequence!),
    )
    .orderBy('sequence', 'desc')
    .limit(limit)
    .execute();
}

/** Inserts the next message and updates the counters. Returns undefined for a repeated `clientId`. The caller holds the conversation's lock. */
export async function appendMessage(
  database: Database,
  {
    conversationId,
    senderId,
    clientId,
    text,
    placeId,
    createdAt,
  }: MessageKey & { text: string; placeId?: string; createdAt: Date },
): Promise<string | undefined> {
  const { rows } = await sql<{ id: string }>`
    with inserted as (
      insert into messages (conversation_id, sequence, sender_id, client_id, text, place_id, created_at)
      select id, last_sequence + 1, ${senderId}, ${clientId}, ${text}, ${placeId ?? null}, ${createdAt}
      from conversations where id = ${conversationId}
      on conflict (sender_id, conversation_id, client_id) do nothing
      returning id, sequence, created_at
    ), updated_conversation as (
      update conversations set last_sequence = inserted.sequence
      from inserted where conversations.id = ${conversationId}
    ), updated_members as (
      update conversation_members
      set last_message_at = inserted.created_at, unread_count = unread_count + (user_id <> ${senderId})::integer
      from inserted where conversation_id = ${conversationId}
    )
    select id from inserted
  `.execute(database);
  return rows[0]?.id;
}

export async function isMessageParticipant(
  database: Database,
  userId: string,
  messageId: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('messages')
    .innerJoin(
      'conversationMembers as member',
      'member.conversationId',
      'messages.conversationId',
    )
    .select('messages.id')
    .where('messages.id', '=', messageId)
    .where('member.userId', '=', userId)
    .executeTakeFirst();
  return row !== undefined;
}

export function listSentMessages(
  database: Database,
  senderId: string,
): Promise<Message[]> {
  return selectMessages(database)
    .where('senderId', '=', senderId)
    .orderBy('conversationId')
    .orderBy('sequence')
    .execute();
}
