import { defineRawRoute, defineRoute, type Route } from '../../http/route';
import {
  routeRequestSchema,
  routesResponseSchema,
  summariesRequestSchema,
  summariesResponseSchema,
} from './schemas';
import { computeRoutesJson, computeSummaries } from './service';

export const routingRoutes: Route[] = [
  defineRawRoute({
    operationId: 'computeRoutes',
    summary:
      'Compute the best route through the waypoints, and its alternatives',
    method: 'post',
    path: '/routes',
    access: 'public',
    body: routeRequestSchema,
    contentType: 'application/json',
    documentedResponse: routesResponseSchema,
    errors: {
      422: ['waypoint_far_from_road', 'no_route', 'route_too_long'],
      503: ['overloaded'],
    },
    async handle({ context, body: { language, ...request }, response }) {
      response
        .type('json')
        .send(await computeRoutesJson(context, request, language));
    },
  }),
  defineRoute({
    operationId: 'computeRouteSummaries',
    summary:
      'Compute the distance and duration of the best route in every mode',
    method: 'post',
    path: '/routes/summaries',
    access: 'public',
    body: summariesRequestSchema,
    response: summariesResponseSchema,
    errors: { 503: ['overloaded'] },
    handle: ({ context, body }) => computeSummaries(context, body),
  }),
];
