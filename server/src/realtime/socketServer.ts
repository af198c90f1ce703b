import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import { Server, type DefaultEventsMap } from 'socket.io';
import type { AppContext } from '../context';
import { connectDatabase } from '../database/connection';
import type { ResourceDefinition } from '../resources';

const MAXIMUM_EVENT_SIZE_BYTES = 256_000;

export interface SocketData {
  token: string;
  sessionId: string;
  userId: string;
}

export type SocketServer = Server<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  SocketData
>;

/**
 * The adapter never releases a LISTEN connection that PostgreSQL has closed, so each database
 * restart would use up one pool slot. It gets a pool of its own, which releases such connections.
 */
function createAdapterPool({ config, logger }: AppContext): Pool {
  const { pool } = connectDatabase(config.DATABASE_URL, logger);
  const acquiredClients = new Set<PoolClient>();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client =>
    client.once('end', () => {
      if (acquiredClients.has(client)) {
        client.release(true);
      }
    }),
  );
  return pool;
}

const socketServerResource: ResourceDefinition<
  AppContext,
  { io: SocketServer; pool: Pool }
> = {
  create(context) {
    const { logger } = context;
    const pool = createAdapterPool(context);
    const io: SocketServer = new Server({
      adapter: createAdapter(pool, {
        errorHandler: err => logger.warn({ err }, 'socket adapter failed'),
      }),
      // Without HTTP long-polling, several processes need no sticky sessions.
      transports: ['websocket'],
      maxHttpBufferSize: MAXIMUM_EVENT_SIZE_BYTES,
      serveClient: false,
    });
    return { io, pool };
  },
  async dispose({ io, pool }) {
    await io.sockets.adapter.close();
    // Not awaited: it never settles when the adapter was closed while still connecting.
    void pool.end();
  },
};

export function getSocketServer(context: AppContext): SocketServer {
  return context.resources.get(socketServerResource, context).io;
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}
