import { sql } from 'kysely';
import { z } from 'zod';
import type { Feature } from '../../feature';
import { ApiError } from '../../http/apiError';
import { defineRoute } from '../../http/route';

const getHealth = defineRoute({
  operationId: 'getHealth',
  summary: 'Reports whether the server is ready to serve',
  method: 'get',
  path: '/health',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
  errors: { 503: ['unavailable'] },
  async handle({ context }) {
    try {
      await sql`select 1`.execute(context.database);
    } catch {
      throw new ApiError(503, 'unavailable', 'the database is unreachable');
    }
    return { status: 'ok' as const };
  },
});

export const healthFeature: Feature = { routes: [getHealth] };
