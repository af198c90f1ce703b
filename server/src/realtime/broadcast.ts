// These functions reach sockets on every server process, once the current transaction commits.
import type { AppContext } from '../context';
import { runAfterCommit } from '../database/transaction';
import { getSessionRoom, getSocketServer, getUserRoom } from './socketServer';

/** Delivery is best effort: a client that was disconnected catches up by REST. */
export async function emitToUsers(
  context: AppContext,
  userIds: string[],
  eventName: string,
  payload: object,
): Promise<void> {
  // Socket.IO treats an empty room list as every socket.
  if (userIds.length > 0) {
    await runAfterCommit(context, () =>
      getSocketServer(context)
        .to(userIds.map(getUserRoom))
        .emit(eventName, payload),
    );
  }
}

export function disconnectSession(
  context: AppContext,
  sessionId: string,
): Promise<void> {
  return runAfterCommit(context, () =>
    getSocketServer(context)
      .in(getSessionRoom(sessionId))
      .disconnectSockets(true),
  );
}

export function disconnectUser(
  context: AppContext,
  userId: string,
): Promise<void> {
  return runAfterCommit(context, () =>
    getSocketServer(context).in(getUserRoom(userId)).disconnectSockets(true),
  );
}
