import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { AppContext } from './context';
import { features, jobs } from './features';
import { deleteExpiredIdempotencyKeysJob } from './http/idempotency';
import { startJobRunner } from './jobs';
import { closeStorageContext } from './storageContext';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Starts the features and listens on the configured address. */
export async function startHttpServer(
  context: AppContext,
  app: RequestListener,
): Promise<Server> {
  const httpServer = createServer(app);
  for (const feature of features) {
    await feature.start?.(context, httpServer);
  }
  httpServer.listen(context.config.PORT, context.config.HOST);
  await once(httpServer, 'listening');
  return httpServer;
}

/** Stops accepting connections, and gives running requests SHUTDOWN_TIMEOUT_MS to finish. */
export async function stopHttpServer(httpServer: Server): Promise<void> {
  const timeout = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await new Promise(resolve => httpServer.close(resolve));
  clearTimeout(timeout);
}

/** Serves requests and runs jobs until SIGINT or SIGTERM, then shuts down gracefully. */
export async function runServer(
  context: AppContext,
  app: RequestListener,
): Promise<void> {
  const jobRunner = await startJobRunner(context, [
    ...jobs,
    deleteExpiredIdempotencyKeysJob,
  ]);
  const httpServer = await startHttpServer(context, app);
  const { port } = httpServer.address() as AddressInfo;
  context.logger.info({ port }, 'server listening');

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  context.logger.info('server stopping');
  features.forEach(feature => feature.stop?.(context));
  await Promise.all([stopHttpServer(httpServer), jobRunner.stop()]);
  await closeStorageContext(context);
}
