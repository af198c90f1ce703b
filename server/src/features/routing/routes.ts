import { getDisplayName } from '@okolo/map-core/names';
import { defineRoute, type Route } from '../../http/route';
import {
  routeRequestSchema,
  routesResponseSchema,
  summariesRequestSchema,
  summariesResponseSchema,
} from './schemas';
import { computeRoutes, computeSummaries } from './service';

export const routingRoutes: Route[] = [
  defineRoute({
    operationId: 'computeRoutes',
    summary:
      'Compute the best route through the waypoints, and its alternatives',
    method: 'post',
    path: '/routes',
    access: 'public',
    body: routeRequestSchema,
    response: routesResponseSchema,
    errors: {
      422: ['waypoint_far_from_road', 'no_route', 'route_too_long'],
      503: ['overloaded'],
    },
    async handle({ context, body: { language, ...request } }) {
      const routes = await computeRoutes(context, request);
      return {
        routes: routes.map(route => ({
          ...route,
          steps: route.steps.map(step => ({
            ...step,
            displayName: step.street && getDisplayName(step.street, language),
          })),
        })),
      };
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
