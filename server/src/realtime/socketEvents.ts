import type { z } from 'zod';
import type { AppContext } from '../context';
import { findSessionByToken } from '../features/auth/sessionService';
import { ApiError, type ErrorResponse } from '../http/apiError';
import { consumeRateLimit, writeRateLimit } from '../http/rateLimit';
import { parseInput } from '../http/validation';
import { getSocketServer } from './socketServer';

interface SocketEvent<Payload extends z.ZodType, Result extends z.ZodType> {
  name: string;
  payload: Payload;
  response: Result;
  handle(input: {
    context: AppContext;
    userId: string;
    payload: z.output<Payload>;
  }): Promise<z.input<Result>>;
}

type Acknowledgement =
  { result: unknown } | { error: ErrorResponse & { status: number } };

function describeError(
  context: AppContext,
  eventName: string,
  error: unknown,
): Acknowledgement {
  if (error instanceof ApiError) {
    const { status, code, message, details } = error;
    return { error: { status, code, message, ...details } };
  }
  context.logger.error({ err: error, eventName }, 'socket event failed');
  return {
    error: {
      status: 500,
      code: 'internal_error',
      message: 'internal server error',
    },
  };
}

async function handleEvent<Payload extends z.ZodType, Result extends z.ZodType>(
  context: AppContext,
  event: SocketEvent<Payload, Result>,
  token: string,
  input: unknown,
): Promise<Acknowledgement> {
  const userId = (await findSessionByToken(context, token))?.userId;
  if (!userId) {
    throw new ApiError(401, 'unauthenticated', 'the session has ended');
  }
  await consumeRateLimit(context, writeRateLimit, userId);
  const result = await event.handle({
    context,
    userId,
    payload: parseInput(event.payload, input),
  });
  return { result: event.response.parse(result) };
}

/**
 * Handles an event that clients send, with the session check, rate limit and validation of a
 * route. One socket's events of this name run in arrival order. Call it from a feature's `start`.
 */
export function registerSocketEvent<
  Payload extends z.ZodType,
  Result extends z.ZodType,
>(context: AppContext, event: SocketEvent<Payload, Result>): void {
  getSocketServer(context).on('connection', socket => {
    let previousEvent = Promise.resolve();
    socket.on(event.name, (input: unknown, acknowledge: unknown) => {
      previousEvent = previousEvent.then(async () => {
        const acknowledgement = await handleEvent(
          context,
          event,
          socket.data.token,
          input,
        ).catch(error => describeError(context, event.name, error));
        if (typeof acknowledge === 'function') {
          acknowledge(acknowledgement);
        }
      });
    });
  });
}
