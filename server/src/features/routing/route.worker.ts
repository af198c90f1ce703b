import { getDisplayName } from '@okolo/map-core/names';
import {
  Router,
  type Route,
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
  language: string;
}

/** Passing text to the main thread costs a fraction of cloning and serialising the routes there. */
export interface RouteTaskResult {
  failure: RouteResult['failure'];
  routes: Pick<Route, 'distanceM' | 'durationS'>[];
  responseJson: string;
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

function serializeResult(
  { routes, failure }: RouteResult,
  language: string,
): RouteTaskResult {
  const namedRoutes = routes.map(route => ({
    ...route,
    steps: route.steps.map(step => ({
      ...step,
      displayName: step.street && getDisplayName(step.street, language),
    })),
  }));
  return {
    failure,
    routes: routes.map(({ distanceM, durationS }) => ({
      distanceM,
      durationS,
    })),
    responseJson: JSON.stringify({ routes: namedRoutes }),
  };
}

/** Resolves to null when the database no longer holds `revision`. */
export default async function runRouteTask({
  revision,
  request,
  language,
}: RouteTask): Promise<RouteTaskResult | null> {
  if (current?.revision !== revision) {
    current = { revision, router: createRouter(revision) };
  }
  try {
    return serializeResult(
      await current.router.computeRoutes(request),
      language,
    );
  } catch (error) {
    if (error instanceof StaleRevisionError) {
      return null;
    }
    throw error;
  }
}
