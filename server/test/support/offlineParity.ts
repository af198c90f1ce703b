import type { SqliteDatabase } from '@okolo/map-core/chunks';
import {
  createLocalRouter,
  TRAVEL_MODES,
  type Route,
  type RouteRequest,
} from '@okolo/map-core/routing';
import {
  createSqliteSource,
  searchMap,
  type SearchRequest,
  type SearchResult,
} from '@okolo/map-core/search';
import { sql } from 'kysely';
import type { Database } from '../../src/database/connection';

/** Seeded requests between points on streets, `countPerMode` for each mode. */
export async function createRouteWorkload(
  database: Database,
  countPerMode: number,
): Promise<RouteRequest[]> {
  const { rows: points } = await sql<{ lat: number; lng: number }>`
    select lat, lng from streets
    order by md5(source_ref) limit ${countPerMode * 2}
  `.execute(database);
  return TRAVEL_MODES.flatMap(mode =>
    Array.from({ length: countPerMode }, (_, index) => ({
      mode,
      waypoints: [
        points[(index * 2) % points.length],
        points[(index * 2 + 1) % points.length],
      ],
    })),
  );
}

function describeCost(route: Route | undefined) {
  return route ? `${route.distanceM} m, ${route.durationS} s` : 'no route';
}

/** The requests whose best route has another length or duration on `database` than on the server. */
export async function listRouteDifferences(
  serverUrl: string,
  database: SqliteDatabase,
  requests: RouteRequest[],
) {
  const router = createLocalRouter(database);
  const differences = [];
  const connectedRequests = [];
  for (const request of requests) {
    const response = await fetch(`${serverUrl}/routes`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ ...request, language: 'en' }),
    });
    const { routes } = (await response.json()) as { routes?: Route[] };
    const online = describeCost(routes?.[0]);
    const offline = describeCost(
      (await router.computeRoutes(request)).routes[0],
    );
    if (routes) {
      connectedRequests.push(request);
    }
    if (online !== offline) {
      differences.push({ request, online, offline });
    }
  }
  return { differences, connectedRequests };
}

/** The requests whose first result is another on `database` than on the server. */
export async function listSearchDifferences(
  serverUrl: string,
  database: SqliteDatabase,
  requests: SearchRequest[],
) {
  const source = createSqliteSource(database);
  const describeFirst = ([first]: SearchResult[]) =>
    first && `${first.sourceRef} ${first.displayName.primary}`;
  const differences = [];
  for (const request of requests) {
    const { query, center, language } = request;
    const parameters = new URLSearchParams({
      query,
      language,
      lat: `${center.lat}`,
      lng: `${center.lng}`,
    });
    const response = await fetch(`${serverUrl}/search?${parameters}`);
    const online = describeFirst(
      ((await response.json()) as { items: SearchResult[] }).items,
    );
    const offline = describeFirst(await searchMap(source, request));
    if (online !== offline) {
      differences.push({ query, online, offline });
    }
  }
  return differences;
}
