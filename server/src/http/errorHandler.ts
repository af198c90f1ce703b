import type { ErrorRequestHandler } from 'express';
import type { Logger } from '../logger';
import { ApiError, type ErrorResponse } from './apiError';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Express and its body parser report a malformed request with a 4xx `status`.
  const { status, message } = error as { status?: number; message: string };
  if (status === 413) {
    return new ApiError(413, 'payload_too_large', message);
  }
  if (status === 404) {
    return new ApiError(404, 'not_found', 'the file was not found');
  }
  if (status && status >= 400 && status < 500) {
    return new ApiError(status, 'validation_failed', message);
  }
  return new ApiError(500, 'internal_error', 'internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { status, code, message, details } = convertToApiError(error);
    if (status === 500) {
      logger.error(
        { err: error, operationId: response.locals.operationId },
        'request failed',
      );
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (details.retryAfterS) {
      response.set('Retry-After', String(details.retryAfterS));
    }
    response
      .status(status)
      .type('json')
      .set('Cache-Control', 'no-store')
      .json({ code, message, ...details } satisfies ErrorResponse);
  };
}
