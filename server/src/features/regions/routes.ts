import { z } from 'zod';
import { languageTagSchema } from '../../http/commonSchemas';
import { defineRoute, type Route } from '../../http/route';
import { countrySchema } from './schemas';
import { listCountries } from './service';

export const regionRoutes: Route[] = [
  defineRoute({
    operationId: 'listCountries',
    summary:
      'Lists every country with the bounds of its mainland and its imported areas',
    method: 'get',
    path: '/countries',
    access: 'public',
    query: z.object({ language: languageTagSchema.optional() }),
    response: z.object({ items: z.array(countrySchema) }),
    handle: async ({ context, query }) => ({
      items: await listCountries(context, query.language),
    }),
  }),
];
