import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';

export function waitForEvent(socket: Socket, eventName: string) {
  return new Promise(resolve => socket.once(eventName, resolve));
}

/** Rejects with the server's reason when the connection is refused. */
export function connectSocket(url: string, token: unknown) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.disconnect());
  return new Promise<Socket>((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}
