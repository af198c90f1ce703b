import { z } from 'zod';
import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError } from '../../http/apiError';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import { emitToUsers } from '../../realtime/broadcast';
import { setAttachedMedia } from '../media/attachmentService';
import { getPlace } from '../places/service';
import { getConversation, lockConversation } from './conversationService';
import * as repository from './messageRepository';
import {
  messageSchema,
  sequenceSchema,
  type Message,
  type NewMessage,
} from './schemas';

const messageCursorSchema = z.tuple([sequenceSchema]);

export async function listMessages(
  context: AppContext,
  userId: string,
  conversationId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Message>> {
  await getConversation(context, userId, conversationId);
  const beforeSequence = decodeCursor(messageCursorSchema, cursor)?.[0];
  const rows = await repository.listMessages(
    context.database,
    conversationId,
    beforeSequence,
    limit + 1,
  );
  return createPage(rows, limit, row => [row.sequence]);
}

/** The server assigns the order and the time. A repeated `clientId` returns the stored message and emits nothing. */
export function sendMessage(
  appContext: AppContext,
  senderId: string,
  conversationId: string,
  newMessage: NewMessage,
): Promise<Message> {
  const { clientId, text, mediaIds, placeId } = newMessage;
  return runInTransaction(appContext, async context => {
    const peerId = await lockConversation(context, senderId, conversationId);
    if (!peerId) {
      throw new ApiError(
        409,
        'recipient_unavailable',
        `the other account of conversation ${conversationId} is inactive`,
      );
    }
    if (placeId) {
      await getPlace(context, placeId);
    }
    const messageKey = { conversationId, senderId, clientId };
    const messageId = await repository.appendMessage(context.database, {
      ...messageKey,
      text,
      placeId,
      createdAt: context.clock.now(),
    });
    if (messageId && mediaIds.length > 0) {
      await setAttachedMedia(context, {
        uploaderId: senderId,
        owner: { kind: 'message', id: messageId },
        mediaIds,
      });
    }
    const message = await repository.getMessage(context.database, messageKey);
    if (messageId) {
      await emitToUsers(
        context,
        [senderId, peerId],
        'message:new',
        messageSchema.parse(message),
      );
    }
    return message;
  });
}

export function exportMessages(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return repository.listSentMessages(context.database, userId);
}
