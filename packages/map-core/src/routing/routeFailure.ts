import type { RouteFailure } from './types';

/** Carries a failure from deep in the engine to the router, which returns it as a result. */
export class RouteFailureError extends Error {
  constructor(readonly failure: RouteFailure) {
    super(failure.code);
  }
}
