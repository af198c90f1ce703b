import type { Server } from 'node:http';
import type { AppContext } from '../context';
import { findSessionByToken } from '../features/auth/sessionService';
import {
  getSessionRoom,
  getSocketServer,
  getUserRoom,
  type SocketData,
} from './socketServer';

async function authenticateSocket(
  context: AppContext,
  token: unknown,
): Promise<SocketData | null> {
  if (typeof token !== 'string') {
    return null;
  }
  const session = await findSessionByToken(context, token);
  return session?.userId
    ? { token, sessionId: session.id, userId: session.userId }
    : null;
}

export function startSocketServer(
  context: AppContext,
  httpServer: Server,
): void {
  const io = getSocketServer(context);
  io.use(async (socket, next) => {
    try {
      const data = await authenticateSocket(
        context,
        socket.handshake.auth.token,
      );
      if (!data) {
        return next(new Error('unauthenticated'));
      }
      socket.data = data;
      next();
    } catch (err) {
      context.logger.error({ err }, 'socket authentication failed');
      next(new Error('internal_error'));
    }
  });
  io.on('connection', socket =>
    socket.join([
      getUserRoom(socket.data.userId),
      getSessionRoom(socket.data.sessionId),
    ]),
  );
  io.attach(httpServer);
}

/** Closes the transports, so that the HTTP server can stop and clients reconnect to another process. */
export function closeSocketConnections(context: AppContext): void {
  getSocketServer(context).engine.close();
}
