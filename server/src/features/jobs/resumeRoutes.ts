import { z } from 'zod';
import { createPageSchema, pageQueryShape } from '../../http/pagination';
import { defineRoute, type Route } from '../../http/route';
import {
  resumeFilterSchema,
  resumeInputSchema,
  resumeSchema,
  resumeSummarySchema,
} from './resumeSchemas';
import {
  deleteResume,
  findOwnResume,
  getResume,
  saveResume,
  searchResumes,
} from './resumeService';

export const resumeRoutes: Route[] = [
  defineRoute({
    operationId: 'getOwnResume',
    summary: "Returns the caller's resume, published or not",
    method: 'get',
    path: '/account/resume',
    access: 'user',
    response: z.object({ resume: resumeSchema.nullable() }),
    handle: async ({ context, userId }) => ({
      resume: await findOwnResume(context, userId),
    }),
  }),
  defineRoute({
    operationId: 'saveResume',
    summary: "Creates or replaces the caller's resume",
    method: 'put',
    path: '/account/resume',
    access: 'user',
    body: resumeInputSchema,
    response: resumeSchema,
    handle: ({ context, userId, body }) => saveResume(context, userId, body),
  }),
  defineRoute({
    operationId: 'deleteResume',
    summary: "Deletes the caller's resume",
    method: 'delete',
    path: '/account/resume',
    access: 'user',
    handle: ({ context, userId }) => deleteResume(context, userId),
  }),
  defineRoute({
    operationId: 'searchResumes',
    summary:
      'Searches published resumes, most recently updated first. The caller must own a business.',
    method: 'get',
    path: '/resumes',
    access: 'user',
    query: resumeFilterSchema.extend(pageQueryShape),
    response: createPageSchema(resumeSummarySchema),
    errors: { 403: ['employer_required'] },
    handle: ({ context, userId, query }) =>
      searchResumes(context, userId, query),
  }),
  defineRoute({
    operationId: 'getResume',
    summary:
      'Returns a published resume, with the contacts that the caller may see',
    method: 'get',
    path: '/resumes/{resumeId}',
    access: 'optional',
    params: z.object({ resumeId: z.uuid().toLowerCase() }),
    response: resumeSchema,
    handle: ({ context, userId, params }) =>
      getResume(context, userId, params.resumeId),
  }),
];
