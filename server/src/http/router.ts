import {
  Router,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import type { AppContext } from '../context';
import { authorizeRequest } from './authorization';
import { idempotencyHeaderSchema, runIdempotently } from './idempotency';
import { consumeRateLimit, writeRateLimit } from './rateLimit';
import { acceptsIdempotencyKey, type Route } from './route';
import { parseInput } from './validation';

function createHandler(appContext: AppContext, route: Route): RequestHandler {
  return async (request: Request, response: Response) => {
    response.locals.operationId = route.operationId;
    const session = await authorizeRequest(appContext, route, request);
    const userId = session?.userId ?? null;
    if (userId && route.method !== 'get') {
      await consumeRateLimit(appContext, writeRateLimit, userId);
    }
    const params = route.params && parseInput(route.params, request.params);
    const query = route.query && parseInput(route.query, request.query);
    const body = route.body && parseInput(route.body, request.body);

    const runHandler = async (context: AppContext): Promise<unknown> => {
      const result = await route.handle({
        context,
        session,
        userId,
        params,
        query,
        body,
        request,
        response,
      });
      return route.response?.parse(result);
    };
    const key =
      acceptsIdempotencyKey(route) &&
      parseInput(idempotencyHeaderSchema, request.headers)['idempotency-key'];
    const result =
      userId && key
        ? await runIdempotently(
            appContext,
            { userId, path: request.path, key },
            runHandler,
          )
        : await runHandler(appContext);

    if (route.response) {
      response.json(result);
    } else if (!route.contentType) {
      response.status(204).end();
    }
  };
}

function countPathParameters(route: Route): number {
  return route.path.split('{').length - 1;
}

export function createRouter(context: AppContext, routes: Route[]): Router {
  const router = Router();
  // `/places/nearby` must be matched before `/places/{placeId}`.
  const sortedRoutes = routes.toSorted(
    (first, second) => countPathParameters(first) - countPathParameters(second),
  );
  for (const route of sortedRoutes) {
    router[route.method](
      route.path.replace(/\{(\w+)\}/g, ':$1'),
      createHandler(context, route),
    );
  }
  return router;
}
