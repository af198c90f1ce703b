import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { errorResponseSchema } from './apiError';
import { idempotencyHeaderSchema } from './idempotency';
import { acceptsIdempotencyKey, type Access, type Route } from './route';

const SECURITY_BY_ACCESS: Record<Access, Record<string, string[]>[]> = {
  public: [],
  optional: [{}, { sessionToken: [] }],
  session: [{ sessionToken: [] }],
  user: [{ sessionToken: [] }],
  staff: [{ sessionToken: [] }],
};

function describeResponses(route: Route): ZodOpenApiResponsesObject {
  const responses: ZodOpenApiResponsesObject = {
    default: { $ref: '#/components/responses/Error' },
  };
  const schema = route.response ?? route.documentedResponse;
  if (schema) {
    responses['200'] = {
      description: 'OK',
      content: { 'application/json': { schema } },
    };
  } else if (route.contentType) {
    responses['200'] = {
      description: 'OK',
      content: { [route.contentType]: { schema: { type: 'string' } } },
    };
  } else {
    responses['204'] = { description: 'No content' };
  }
  return responses;
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const bodySchema = route.body ?? route.multipartBody;
  const bodyType = route.body ? 'application/json' : 'multipart/form-data';
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: SECURITY_BY_ACCESS[route.access],
    'x-access': route.access,
    'x-error-codes': route.errors,
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
      ...(acceptsIdempotencyKey(route) && { header: idempotencyHeaderSchema }),
    },
    requestBody: bodySchema && {
      required: true,
      content: { [bodyType]: { schema: bodySchema } },
    },
    responses: describeResponses(route),
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes.toSorted((first, second) =>
    first.path < second.path ? -1 : Number(first.path > second.path),
  )) {
    paths[route.path] = {
      ...paths[route.path],
      [route.method]: describeOperation(route),
    };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Okolo API', version: '1.0.0' },
    components: {
      securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: {
          description:
            'Any operation can return validation_failed, unauthenticated, account_required, forbidden, not_found, payload_too_large, rate_limited or internal_error. x-error-codes lists its own codes by status.',
          content: { 'application/json': { schema: errorResponseSchema } },
        },
      },
    },
    paths,
  });
}
