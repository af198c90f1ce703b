import {
  Router,
  type MemoryLimits,
  type RouteRequest,
  type RouteResult,
} from '@okolo/map-core/routing';
import { Piscina } from 'piscina';
import { connectDatabase } from '../../database/connection';
import { createLogger } from '../../logger';
import { findCell, findLandmarks, type VersionedBytes } from './repository';

export interface RouteWorkerData {
  databaseUrl: string;
  logLevel: string;
  memoryLimits: MemoryLimits;
}

export interface RouteTask {
  revision: number;
  request: RouteRequest;
}

class StaleRevisionError extends Error {}

const { databaseUrl, logLevel, memoryLimits } =
  Piscina.workerData as RouteWorkerData;
const { database } = connectDatabase(databaseUrl, createLogger(logLevel));
let current: { revision: number; router: Router } | null = null;

/** The router never mixes the cells of two imports. */
function createRouter(revision: number): Router {
  const unwrapBytes = (row: VersionedBytes): Buffer | null => {
    if (row.revision !== revision) {
      throw new StaleRevisionError();
    }
    return row.bytes;
  };
  return new Router(
    {
      loadCell: async tile => unwrapBytes(await findCell(database, tile)),
      loadLandmarks: async (tile, mode) =>
        unwrapBytes(await findLandmarks(database, tile, mode))!,
    },
    memoryLimits,
  );
}

/** Resolves to null when the database no longer holds `revision`. */
export default async function runRouteTask({
  revision,
  request,
}: RouteTask): Promise<RouteResult | null> {
  if (current?.revision !== revision) {
    current = { revision, router: createRouter(revision) };
  }
  try {
    return await current.router.computeRoutes(request);
  } catch (error) {
    if (error instanceof StaleRevisionError) {
      return null;
    }
    throw error;
  }
}
