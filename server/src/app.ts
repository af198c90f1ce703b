import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context';
import { routes } from './features';
import { createNotFoundError } from './http/apiError';
import { createErrorHandler } from './http/errorHandler';
import {
  consumeRateLimit,
  getClientKey,
  requestRateLimit,
} from './http/rateLimit';
import { createRequestLog } from './http/requestLog';
import { createRouter } from './http/router';

const MAXIMUM_JSON_SIZE = '256kb';

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLog(context.logger));
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'same-site' } }));
  app.use(async (request, response, next) => {
    // Routes whose response is the same for everyone override this.
    response.set('Cache-Control', 'no-store');
    await consumeRateLimit(context, requestRateLimit, getClientKey(request));
    next();
  });
  // A smaller response fits TCP's initial window, so compressing it saves no round trip.
  app.use(compression({ threshold: '14kb', level: 1 }));
  app.use(express.json({ limit: MAXIMUM_JSON_SIZE }));
  app.use(createRouter(context, routes));
  app.use(request => {
    throw createNotFoundError('operation', `${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
