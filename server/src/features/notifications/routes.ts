import { z } from 'zod';
import { createPageSchema, pageQueryShape } from '../../http/pagination';
import { defineRoute, type Route } from '../../http/route';
import { notificationSchema } from './schemas';
import {
  getUnreadCount,
  listNotifications,
  markNotificationsRead,
} from './service';

const unreadCountSchema = z.object({ unreadCount: z.int() });

export const notificationRoutes: Route[] = [
  defineRoute({
    operationId: 'listNotifications',
    summary: 'Lists the inbox, newest first',
    method: 'get',
    path: '/notifications',
    access: 'user',
    query: z.object(pageQueryShape),
    response: createPageSchema(notificationSchema),
    handle: ({ context, userId, query }) =>
      listNotifications(context, userId, query),
  }),
  defineRoute({
    operationId: 'getUnreadNotificationCount',
    summary: 'Counts unread notifications',
    method: 'get',
    path: '/notifications/unread-count',
    access: 'user',
    response: unreadCountSchema,
    handle: ({ context, userId }) => getUnreadCount(context, userId),
  }),
  defineRoute({
    operationId: 'markNotificationsRead',
    summary:
      'Marks notifications as read, up to the newest one that the caller has seen',
    method: 'put',
    path: '/notifications/read',
    access: 'user',
    body: z.object({ createdUntil: z.iso.datetime() }),
    response: unreadCountSchema,
    handle: ({ context, userId, body }) =>
      markNotificationsRead(context, userId, new Date(body.createdUntil)),
  }),
];
