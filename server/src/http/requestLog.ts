import type { RequestHandler } from 'express';
import type { Logger } from '../logger';

/** Logs the operation instead of the URL, because paths and queries hold coordinates and search text. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.on('finish', () => {
      logger.info(
        {
          method: request.method,
          operationId: response.locals.operationId,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTimeMs),
        },
        'request completed',
      );
    });
    next();
  };
}
