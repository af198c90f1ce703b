import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';
import { useSessionStore } from '../auth/sessionStore';
import { useIsForeground } from '../hooks/useIsForeground';
import { usePlatform } from '../platform';
import { accountQueryKey } from './account';
import { ApiError } from './apiError';
import { useConnectivityStore } from './connectivity';
import { REQUEST_TIMEOUT_MS, type Schema } from './httpClient';

const FIRST_RECONNECTION_DELAY_MS = 1000;
const MAXIMUM_RECONNECTION_DELAY_MS = 30_000;

/** What the server emits. `connect` follows every reconnection too: use it to fetch what was missed. */
export interface ServerEvents {
  connect: void;
  'message:new': Schema<'Message'>;
  'thread:read': { conversationId: string; userId: string; sequence: number };
  'notification:new': Pick<Schema<'Notification'>, 'kind' | 'subject'>;
}

type Acknowledgement<Result> =
  { result: Result } | { error: Schema<'ErrorResponse'> & { status: number } };

const useSocketStore = create<{ socket: Socket | null }>(() => ({
  socket: null,
}));

/** Returns a function that closes the socket. */
function openSocket(
  apiUrl: string,
  token: string,
  onRefused: () => void,
): () => void {
  const socket = io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: FIRST_RECONNECTION_DELAY_MS,
    reconnectionDelayMax: MAXIMUM_RECONNECTION_DELAY_MS,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO reconnects with backoff after a lost connection, but not when the server refuses or closes it.
  function handleInterruption(): void {
    if (!socket.active) {
      onRefused();
      retryTimer = setTimeout(
        () => socket.connect(),
        MAXIMUM_RECONNECTION_DELAY_MS,
      );
    }
  }
  socket
    .on('connect_error', handleInterruption)
    .on('disconnect', handleInterruption);
  useSocketStore.setState({ socket });

  return () => {
    clearTimeout(retryTimer);
    socket.removeAllListeners().disconnect();
    useSocketStore.setState({ socket: null });
  };
}

/** Keeps the socket open while the app is signed in, online and in the foreground. Mounted once. */
export function useSocketConnection(): void {
  const { apiUrl } = usePlatform().config;
  const queryClient = useQueryClient();
  const token = useSessionStore(session => session.token);
  const isForeground = useIsForeground();
  const isConnected = useConnectivityStore(state => state.isConnected);

  useEffect(() => {
    // When the session has ended, the account request gets a 401 and signs the app out.
    const checkSession = (): unknown =>
      queryClient.invalidateQueries({ queryKey: accountQueryKey });
    return token && isForeground && isConnected
      ? openSocket(apiUrl, token, checkSession)
      : undefined;
  }, [apiUrl, queryClient, token, isForeground, isConnected]);
}

export function useSocketEvent<Name extends keyof ServerEvents>(
  eventName: Name,
  handler: (payload: ServerEvents[Name]) => unknown,
): void {
  const socket = useSocketStore(state => state.socket);
  const handleEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener = (payload: ServerEvents[Name]): unknown =>
      handleEvent(payload);
    socket?.on<string>(eventName, listener);
    return () => {
      socket?.off<string>(eventName, listener);
    };
  }, [socket, eventName]);
}

/** Resolves to the server's result, and rejects with an ApiError as an HTTP call does. */
export async function sendSocketEvent<Result>(
  eventName: string,
  payload: object,
): Promise<Result> {
  const { socket } = useSocketStore.getState();
  if (!socket?.connected) {
    throw new ApiError(
      0,
      'network_error',
      `socket is not connected for ${eventName}`,
    );
  }
  const acknowledgement: Acknowledgement<Result> = await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck(eventName, payload)
    .catch((error: Error) => {
      throw new ApiError(
        0,
        'timeout',
        `${eventName} was not acknowledged: ${error.message}`,
      );
    });
  if ('error' in acknowledgement) {
    const { status, code, message, ...details } = acknowledgement.error;
    throw new ApiError(status, code, message, details);
  }
  return acknowledgement.result;
}
