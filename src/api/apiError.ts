import { isAxiosError } from 'axios';
import { i18n } from '../i18n';
import type { components } from './generated/schema';

type ErrorResponse = components['schemas']['ErrorResponse'];

/** A failed request. `status` is 0 when no response arrived. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Pick<ErrorResponse, 'fields' | 'retryAfterS'> = {},
  ) {
    super(message);
  }
}

export function convertToApiError(error: unknown): unknown {
  if (
    !isAxiosError<Partial<ErrorResponse> | undefined>(error) ||
    error.code === 'ERR_CANCELED'
  ) {
    return error;
  }
  if (!error.response) {
    return new ApiError(
      0,
      error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error',
      error.message,
    );
  }
  // A response without a code comes from a proxy in front of the server.
  const {
    code = 'unavailable',
    message = error.message,
    fields,
    retryAfterS,
  } = error.response.data || {};
  return new ApiError(error.response.status, code, message, {
    fields,
    retryAfterS,
  });
}

export function hasErrorCode(
  error: unknown,
  ...codes: string[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the server did not answer, as opposed to refusing the request. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error', 'timeout', 'unavailable');
}

function formatRetryAfter(retryAfterS: number): string {
  return retryAfterS < 60
    ? i18n.t('units.seconds', { value: retryAfterS })
    : i18n.t('units.minutes', { value: Math.ceil(retryAfterS / 60) });
}

/** The user's text for a failure: `errors.<code>` of whichever namespace has it. */
export function getErrorMessage(error: unknown): string {
  const defaultValue = i18n.t('errors.internal_error');
  if (!(error instanceof ApiError)) {
    return defaultValue;
  }
  return i18n.t(`errors.${error.code}`, {
    ns: i18n.options.ns as 'common'[],
    defaultValue,
    retryAfter: formatRetryAfter(error.details.retryAfterS ?? 60),
  });
}
