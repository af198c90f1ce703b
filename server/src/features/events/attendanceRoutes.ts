import { z } from 'zod';
import { createPageSchema, pageQueryShape } from '../../http/pagination';
import { defineRoute, type Route } from '../../http/route';
import { personSummarySchema } from '../people/schemas';
import {
  inviteUser,
  joinEvent,
  leaveEvent,
  listAttendees,
  listInviteeIds,
  listReminders,
  setReminder,
} from './attendanceService';
import {
  eventParamsSchema,
  eventSchema,
  reminderInputSchema,
  reminderSchema,
} from './schemas';

export const attendanceRoutes: Route[] = [
  defineRoute({
    operationId: 'joinEvent',
    summary: 'Marks the caller as going, with the default reminder',
    method: 'put',
    path: '/events/{eventId}/attendance',
    access: 'user',
    params: eventParamsSchema,
    response: eventSchema,
    errors: { 409: ['event_closed'] },
    handle: ({ context, userId, params }) =>
      joinEvent(context, userId, params.eventId),
  }),
  defineRoute({
    operationId: 'leaveEvent',
    summary:
      'Marks the caller as not going, which also declines their invitations',
    method: 'delete',
    path: '/events/{eventId}/attendance',
    access: 'user',
    params: eventParamsSchema,
    response: eventSchema,
    handle: ({ context, userId, params }) =>
      leaveEvent(context, userId, params.eventId),
  }),
  defineRoute({
    operationId: 'listEventAttendees',
    summary: 'Lists who is going, latest first',
    method: 'get',
    path: '/events/{eventId}/attendees',
    access: 'user',
    params: eventParamsSchema,
    query: z.object(pageQueryShape),
    response: createPageSchema(personSummarySchema),
    handle: ({ context, userId, params, query }) =>
      listAttendees(context, userId, params.eventId, query),
  }),
  defineRoute({
    operationId: 'setEventReminder',
    summary: "Changes or removes the caller's reminder",
    method: 'put',
    path: '/events/{eventId}/reminder',
    access: 'user',
    params: eventParamsSchema,
    body: reminderInputSchema,
    response: eventSchema,
    errors: {
      403: ['forbidden'],
      409: ['event_closed'],
      422: ['reminder_time_passed'],
    },
    handle: ({ context, userId, params, body }) =>
      setReminder(context, userId, params.eventId, body.leadMinutes),
  }),
  defineRoute({
    operationId: 'listEventReminders',
    summary:
      "Lists the caller's first 200 reminders for events that have not started",
    method: 'get',
    path: '/account/event-reminders',
    access: 'user',
    response: z.object({ items: z.array(reminderSchema) }),
    handle: async ({ context, userId }) => ({
      items: await listReminders(context, userId),
    }),
  }),
  defineRoute({
    operationId: 'inviteToEvent',
    summary: 'Invites a person to an event that the caller hosts or attends',
    method: 'put',
    path: '/events/{eventId}/invitations/{userId}',
    access: 'user',
    params: eventParamsSchema.extend({ userId: z.uuid().toLowerCase() }),
    errors: { 403: ['forbidden'], 409: ['event_closed'] },
    handle: ({ context, userId, params }) =>
      inviteUser(context, userId, params.eventId, params.userId),
  }),
  defineRoute({
    operationId: 'listEventInvitees',
    summary: 'Lists the people whom the caller has invited',
    method: 'get',
    path: '/events/{eventId}/invitations',
    access: 'user',
    params: eventParamsSchema,
    response: z.object({ userIds: z.array(z.uuid()) }),
    handle: async ({ context, userId, params }) => ({
      userIds: await listInviteeIds(context, userId, params.eventId),
    }),
  }),
];
