import { z } from 'zod';
import { createPageSchema, pageQueryShape } from '../../http/pagination';
import { defineRoute, type Route } from '../../http/route';
import { listAuditEntries } from './auditService';
import { listModerationQueues, queueSummarySchema } from './moderationQueues';
import {
  auditEntrySchema,
  newReportSchema,
  reportQueueItemSchema,
  reportTargetSchema,
  resolutionSchema,
} from './schemas';
import { createReport, listReportQueue, resolveReports } from './service';

export const reportRoutes: Route[] = [
  defineRoute({
    operationId: 'createReport',
    summary:
      'Reports an item. Reports from three users hide it until moderation',
    method: 'post',
    path: '/reports',
    access: 'user',
    body: newReportSchema,
    handle: ({ context, userId, body }) => createReport(context, userId, body),
  }),
  defineRoute({
    operationId: 'listModerationQueues',
    summary: 'Counts the items that wait in each moderation queue',
    method: 'get',
    path: '/admin/queues',
    access: 'staff',
    response: z.object({ items: z.array(queueSummarySchema) }),
    handle: async ({ context }) => ({
      items: await listModerationQueues(context),
    }),
  }),
  defineRoute({
    operationId: 'listReportQueue',
    summary: 'Lists the items with open reports, longest waiting first',
    method: 'get',
    path: '/admin/reports',
    access: 'staff',
    query: z.object(pageQueryShape),
    response: createPageSchema(reportQueueItemSchema).extend({
      totalCount: z.int(),
    }),
    handle: ({ context, query }) => listReportQueue(context, query),
  }),
  defineRoute({
    operationId: 'resolveReports',
    summary: 'Restores or removes a reported item, and closes its reports',
    method: 'post',
    path: '/admin/reports/{targetKind}/{targetId}/resolution',
    access: 'staff',
    params: reportTargetSchema,
    body: resolutionSchema,
    handle: ({ context, userId, params, body }) =>
      resolveReports(context, userId, params, body),
  }),
  defineRoute({
    operationId: 'listAuditEntries',
    summary: 'Lists staff actions, newest first',
    method: 'get',
    path: '/admin/audit-log',
    access: 'staff',
    query: z.object(pageQueryShape),
    response: createPageSchema(auditEntrySchema),
    handle: ({ context, query }) => listAuditEntries(context, query),
  }),
];
