import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { createHash } from 'node:crypto';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { Config } from '../config';
import type { AppContext } from '../context';
import type { ResourceDefinition } from '../resources';
import { ApiError } from './apiError';

export type RateLimit = ResourceDefinition<AppContext, RateLimiterAbstract>;

/** A limit that all server processes share through PostgreSQL. */
export function defineRateLimit(
  name: string,
  windowS: number,
  getMaximum: (config: Config) => number,
): RateLimit {
  return {
    create: ({ pool, config }) =>
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: getMaximum(config),
        duration: windowS,
      }),
  };
}

/** Counted per process, because a database write per tile or search would cost more than the request. */
export const requestRateLimit: RateLimit = {
  create: ({ config }) =>
    new RateLimiterMemory({
      points: config.RATE_LIMIT_PER_MINUTE,
      duration: 60,
    }),
};

export const writeRateLimit = defineRateLimit(
  'write',
  60,
  config => config.WRITE_LIMIT_PER_MINUTE,
);

/** The client's IPv4 address, or its IPv6 /64 prefix, which is what one subscriber controls. */
export function getClientKey(request: Request): string {
  if (!request.ip || !ipaddr.isValid(request.ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(request.ip);
  return address.toByteArray().slice(0, 8).join('.');
}

/** Counts one use by `key`, and throws a 429 past the limit. Call it outside a transaction: it takes its own connection. */
export async function consumeRateLimit(
  context: AppContext,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await context.resources
      .get(limit, context)
      .consume(createHash('sha256').update(key).digest('base64url'));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) {
      throw error;
    }
    const retryAfterS = Math.max(1, Math.ceil(error.msBeforeNext / 1000));
    throw new ApiError(
      429,
      'rate_limited',
      `rate limit exceeded, retry after ${retryAfterS} s`,
      { retryAfterS },
    );
  }
}
