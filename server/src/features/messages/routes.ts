import { z } from 'zod';
import { createPageSchema, pageQueryShape } from '../../http/pagination';
import { defineRoute, type Route } from '../../http/route';
import {
  countUnreadMessages,
  getConversation,
  listConversations,
  markConversationRead,
  openConversation,
  openSubjectConversation,
} from './conversationService';
import { listMessages, sendMessage } from './messageService';
import {
  conversationIdShape,
  conversationSchema,
  messageSchema,
  newMessageSchema,
  sequenceSchema,
  subjectReferenceSchema,
} from './schemas';

const conversationParams = z.object(conversationIdShape);

export const messageRoutes: Route[] = [
  defineRoute({
    operationId: 'openConversation',
    summary:
      'Returns the conversation with a person or about a subject, and creates it if there is none',
    method: 'post',
    path: '/conversations',
    access: 'user',
    body: z.union([
      z.object({ userId: z.uuid().toLowerCase() }),
      z.object({ subject: subjectReferenceSchema }),
    ]),
    errors: { 409: ['listing_closed', 'vacancy_closed'] },
    response: conversationSchema,
    handle: ({ context, userId, body }) =>
      'subject' in body
        ? openSubjectConversation(context, userId, body.subject)
        : openConversation(context, userId, body.userId),
  }),
  defineRoute({
    operationId: 'listConversations',
    summary: 'Lists the conversations that have messages, most recent first',
    method: 'get',
    path: '/conversations',
    access: 'user',
    query: z.object(pageQueryShape),
    response: createPageSchema(conversationSchema),
    handle: ({ context, userId, query }) =>
      listConversations(context, userId, query),
  }),
  defineRoute({
    operationId: 'countUnreadMessages',
    summary: 'Counts the unread messages of all conversations',
    method: 'get',
    path: '/conversations/unread-count',
    access: 'user',
    response: z.object({ count: z.int() }),
    handle: async ({ context, userId }) => ({
      count: await countUnreadMessages(context, userId),
    }),
  }),
  defineRoute({
    operationId: 'getConversation',
    summary: 'Returns one conversation of the caller',
    method: 'get',
    path: '/conversations/{conversationId}',
    access: 'user',
    params: conversationParams,
    response: conversationSchema,
    handle: ({ context, userId, params }) =>
      getConversation(context, userId, params.conversationId),
  }),
  defineRoute({
    operationId: 'listMessages',
    summary: "Lists a conversation's messages, newest first",
    method: 'get',
    path: '/conversations/{conversationId}/messages',
    access: 'user',
    params: conversationParams,
    query: z.object(pageQueryShape),
    response: createPageSchema(messageSchema),
    handle: ({ context, userId, params, query }) =>
      listMessages(context, userId, params.conversationId, query),
  }),
  defineRoute({
    operationId: 'sendMessage',
    summary: 'Sends a message, as the socket event message:send does',
    method: 'post',
    path: '/conversations/{conversationId}/messages',
    access: 'user',
    params: conversationParams,
    body: newMessageSchema,
    response: messageSchema,
    errors: { 409: ['recipient_unavailable'] },
    handle: ({ context, userId, params, body }) =>
      sendMessage(context, userId, params.conversationId, body),
  }),
  defineRoute({
    operationId: 'markConversationRead',
    summary:
      'Marks messages up to a sequence as read, as the socket event thread:read does',
    method: 'put',
    path: '/conversations/{conversationId}/read',
    access: 'user',
    params: conversationParams,
    body: z.object({ sequence: sequenceSchema }),
    handle: ({ context, userId, params, body }) =>
      markConversationRead(
        context,
        userId,
        params.conversationId,
        body.sequence,
      ),
  }),
];
