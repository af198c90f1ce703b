import type { RouteRequest } from '@okolo/map-core/routing';
import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import type { StorageContext } from '../../context';
import { ApiError } from '../../http/apiError';
import { getBuildPath } from '../../paths';
import type { ResourceDefinition } from '../../resources';
import { expireCachedRevision, getCachedRevision } from './revision';
import type {
  RouteTask,
  RouteTaskResult,
  RouteWorkerData,
} from './route.worker';

const MAXIMUM_WORKER_COUNT = 4;
/** For each worker. */
const MEMORY_LIMITS = {
  cacheBytes: 256 * 2 ** 20,
  requestBytes: 512 * 2 ** 20,
};
/** A search yields between time slices, so a short route can pass a long one on the same worker. */
const TASKS_PER_WORKER = 2;
const MAXIMUM_QUEUE_LENGTH = 1000;
const RETRY_AFTER_S = 1;
/** A request starts again when an import commits while it runs. */
const MAXIMUM_ATTEMPT_COUNT = 3;

const workerPool: ResourceDefinition<
  StorageContext,
  Piscina<RouteTask, RouteTaskResult | null>
> = {
  create({ config }) {
    const workerData: RouteWorkerData = {
      databaseUrl: config.DATABASE_URL,
      logLevel: config.LOG_LEVEL,
      memoryLimits: MEMORY_LIMITS,
    };
    return new Piscina({
      filename: getBuildPath('src/features/routing/route.worker.js'),
      workerData,
      minThreads: 1,
      maxThreads: Math.min(MAXIMUM_WORKER_COUNT, availableParallelism()),
      concurrentTasksPerWorker: TASKS_PER_WORKER,
      // A worker that exits loses its cached cells.
      idleTimeout: Infinity,
      recordTiming: false,
      // Blocking between tasks would keep the worker from noticing a closed database connection.
      atomics: 'disabled',
    });
  },
  dispose: workers => workers.destroy(),
};

export async function runOnWorker(
  context: StorageContext,
  request: RouteRequest,
  language: string,
): Promise<RouteTaskResult> {
  const workers = context.resources.get(workerPool, context);
  if (workers.queueSize >= MAXIMUM_QUEUE_LENGTH) {
    throw new ApiError(
      503,
      'overloaded',
      `${workers.queueSize} route requests are waiting`,
      { retryAfterS: RETRY_AFTER_S },
    );
  }
  for (
    let attemptCount = 0;
    attemptCount < MAXIMUM_ATTEMPT_COUNT;
    attemptCount++
  ) {
    const result = await workers.run({
      revision: await getCachedRevision(context),
      request,
      language,
    });
    if (result) {
      return result;
    }
    expireCachedRevision(context);
  }
  throw new Error(
    `the road network changed during each of ${MAXIMUM_ATTEMPT_COUNT} attempts`,
  );
}
