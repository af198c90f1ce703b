import type { RouteRequest, RouteResult } from '@okolo/map-core/routing';
import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import type { StorageContext } from '../../context';
import { ApiError } from '../../http/apiError';
import { getBuildPath } from '../../paths';
import type { ResourceDefinition } from '../../resources';
import { getRevision } from './repository';
import type { RouteTask, RouteWorkerData } from './route.worker';

const MAXIMUM_WORKER_COUNT = 4;
/** For each worker's cache, and for each request in progress. */
const MEMORY_LIMIT_BYTES = 256 * 2 ** 20;
/** A search yields between time slices, so a short route can pass a long one on the same worker. */
const TASKS_PER_WORKER = 2;
const MAXIMUM_QUEUE_LENGTH = 1000;
const RETRY_AFTER_S = 1;

interface WorkerPool {
  workers: Piscina<RouteTask, RouteResult | null>;
  /** The revision of the road network at the last request. */
  revision: number | null;
}

const workerPool: ResourceDefinition<StorageContext, WorkerPool> = {
  create({ config }) {
    const workerData: RouteWorkerData = {
      databaseUrl: config.DATABASE_URL,
      logLevel: config.LOG_LEVEL,
      memoryLimitBytes: MEMORY_LIMIT_BYTES,
    };
    const workers = new Piscina({
      filename: getBuildPath('src/features/routing/route.worker.js'),
      workerData,
      minThreads: 1,
      maxThreads: Math.min(MAXIMUM_WORKER_COUNT, availableParallelism()),
      concurrentTasksPerWorker: TASKS_PER_WORKER,
      // A worker that exits loses its cached cells.
      idleTimeout: Infinity,
      // Blocking between tasks would keep the worker from noticing a closed database connection.
      atomics: 'disabled',
    });
    return { workers, revision: null };
  },
  dispose: ({ workers }) => workers.destroy(),
};

/**
 * Computes on a worker thread. The revision is read while the worker computes with the last known
 * one, so that a route reflects every committed import without waiting for the database first.
 */
export async function runOnWorker(
  context: StorageContext,
  request: RouteRequest,
): Promise<RouteResult> {
  const pool = context.resources.get(workerPool, context);
  if (pool.workers.queueSize >= MAXIMUM_QUEUE_LENGTH) {
    throw new ApiError(
      503,
      'overloaded',
      `${pool.workers.queueSize} route requests are waiting`,
      { retryAfterS: RETRY_AFTER_S },
    );
  }
  for (;;) {
    const revision = pool.revision ?? (await getRevision(context.pool));
    const [result, latestRevision] = await Promise.all([
      pool.workers.run({ revision, request }),
      getRevision(context.pool),
    ]);
    pool.revision = latestRevision;
    if (result && latestRevision === revision) {
      return result;
    }
  }
}
