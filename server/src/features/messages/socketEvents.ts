import { z } from 'zod';
import type { AppContext } from '../../context';
import { registerSocketEvent } from '../../realtime/socketEvents';
import { markConversationRead } from './conversationService';
import { sendMessage } from './messageService';
import {
  conversationIdShape,
  messageSchema,
  newMessageSchema,
  sequenceSchema,
} from './schemas';

export function registerMessageEvents(appContext: AppContext): void {
  registerSocketEvent(appContext, {
    name: 'message:send',
    payload: newMessageSchema.safeExtend(conversationIdShape),
    response: messageSchema,
    handle: ({ context, userId, payload }) =>
      sendMessage(context, userId, payload.conversationId, payload),
  });
  registerSocketEvent(appContext, {
    name: 'thread:read',
    payload: z.object({ ...conversationIdShape, sequence: sequenceSchema }),
    response: z.void(),
    handle: ({ context, userId, payload }) =>
      markConversationRead(
        context,
        userId,
        payload.conversationId,
        payload.sequence,
      ),
  });
}
