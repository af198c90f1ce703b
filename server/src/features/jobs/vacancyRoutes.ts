import { z } from 'zod';
import { queryBboxSchema, queryLatLngShape } from '../../http/commonSchemas';
import { createPageSchema, pageQueryShape } from '../../http/pagination';
import { defineRoute, type Route } from '../../http/route';
import { businessParamsSchema } from '../businesses/summarySchema';
import {
  nearbyVacancySchema,
  vacancyFilterSchema,
  vacancyInputSchema,
  vacancySchema,
  vacancySummarySchema,
} from './vacancySchemas';
import {
  createVacancy,
  deleteVacancy,
  getVacancy,
  listBusinessVacancies,
  listNearbyVacancies,
  listVacancyPins,
  updateVacancy,
} from './vacancyService';

const vacancyParams = z.object({ vacancyId: z.uuid().toLowerCase() });

export const vacancyRoutes: Route[] = [
  defineRoute({
    operationId: 'listVacancies',
    summary: 'Searches open vacancies, nearest first',
    method: 'get',
    path: '/vacancies',
    access: 'optional',
    query: vacancyFilterSchema.extend({
      ...queryLatLngShape,
      ...pageQueryShape,
    }),
    response: createPageSchema(nearbyVacancySchema),
    handle: ({ context, userId, query }) =>
      listNearbyVacancies(context, userId, query),
  }),
  defineRoute({
    operationId: 'listVacancyPins',
    summary: 'Lists the newest 100 matching vacancies in a viewport',
    method: 'get',
    path: '/vacancies/pins',
    access: 'optional',
    query: vacancyFilterSchema.extend({ bbox: queryBboxSchema }),
    response: z.object({ items: z.array(vacancySummarySchema) }),
    handle: async ({ context, userId, query }) => ({
      items: await listVacancyPins(context, userId, query),
    }),
  }),
  defineRoute({
    operationId: 'listBusinessVacancies',
    summary:
      "Lists a business's open vacancies, and for its owner the closed ones too",
    method: 'get',
    path: '/businesses/{businessId}/vacancies',
    access: 'optional',
    params: businessParamsSchema,
    query: z.object(pageQueryShape),
    response: createPageSchema(vacancySummarySchema).extend({
      openCount: z.int(),
    }),
    handle: ({ context, userId, params, query }) =>
      listBusinessVacancies(context, userId, params.businessId, query),
  }),
  defineRoute({
    operationId: 'createVacancy',
    summary: "Publishes a vacancy of the caller's business",
    method: 'post',
    path: '/businesses/{businessId}/vacancies',
    access: 'user',
    params: businessParamsSchema,
    body: vacancyInputSchema,
    response: vacancySchema,
    errors: { 403: ['forbidden'] },
    handle: ({ context, userId, params, body }) =>
      createVacancy(context, userId, params.businessId, body),
  }),
  defineRoute({
    operationId: 'getVacancy',
    summary: 'Returns one vacancy',
    method: 'get',
    path: '/vacancies/{vacancyId}',
    access: 'optional',
    params: vacancyParams,
    response: vacancySchema,
    handle: ({ context, userId, params }) =>
      getVacancy(context, userId, params.vacancyId),
  }),
  defineRoute({
    operationId: 'updateVacancy',
    summary: "Replaces the content and status of the caller's vacancy",
    method: 'put',
    path: '/vacancies/{vacancyId}',
    access: 'user',
    params: vacancyParams,
    body: vacancyInputSchema,
    response: vacancySchema,
    errors: { 403: ['forbidden'] },
    handle: ({ context, userId, params, body }) =>
      updateVacancy(context, userId, params.vacancyId, body),
  }),
  defineRoute({
    operationId: 'deleteVacancy',
    summary: "Deletes the caller's vacancy",
    method: 'delete',
    path: '/vacancies/{vacancyId}',
    access: 'user',
    params: vacancyParams,
    errors: { 403: ['forbidden'] },
    handle: ({ context, userId, params }) =>
      deleteVacancy(context, userId, params.vacancyId),
  }),
];
