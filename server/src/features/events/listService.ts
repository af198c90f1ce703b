import type { Bbox } from '@okolo/map-core/geo';
import type { AppContext } from '../../context';
import { createNearestPage } from '../../database/locatedRows';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import { getVisibleBusiness } from '../businesses/accessService';
import * as repository from './listRepository';
import type {
  EventFilter,
  EventSummary,
  NearbyQuery,
  OwnEventList,
} from './schemas';

const MAXIMUM_PIN_COUNT = 100;

async function loadDatePage(
  { cursor, limit }: PageQuery,
  listRows: (range: repository.DateRange) => Promise<EventSummary[]>,
): Promise<Page<EventSummary>> {
  const rows = await listRows({
    cursor: decodeCursor(timeCursorSchema, cursor),
    rowCount: limit + 1,
  });
  return createPage(rows, limit, row => [row.startsAt, row.id]);
}

export async function listNearbyEvents(
  { database, clock }: AppContext,
  viewerId: string | null,
  query: NearbyQuery,
): Promise<Page<EventSummary>> {
  const scope = { viewerId, now: clock.now() };
  return query.order === 'distance'
    ? createNearestPage(
        await repository.listNearbyByDistance(database, scope, query),
        query,
      )
    : loadDatePage(query, range =>
        repository.listNearbyByDate(database, scope, query, range),
      );
}

export function listEventPins(
  { database, clock }: AppContext,
  viewerId: string | null,
  query: EventFilter & { bbox: Bbox },
): Promise<EventSummary[]> {
  return repository.listInViewport(
    database,
    { viewerId, now: clock.now() },
    query,
    MAXIMUM_PIN_COUNT,
  );
}

export function listOwnEvents(
  { database, clock }: AppContext,
  userId: string,
  query: PageQuery & { list: OwnEventList },
): Promise<Page<EventSummary>> {
  return loadDatePage(query, range =>
    repository.listOwnEvents(
      database,
      { viewerId: userId, now: clock.now() },
      query.list,
      range,
    ),
  );
}

export async function listBusinessEvents(
  context: AppContext,
  viewerId: string | null,
  businessId: string,
  query: PageQuery,
): Promise<Page<EventSummary> & { upcomingCount: number }> {
  await getVisibleBusiness(context, viewerId, businessId);
  const now = context.clock.now();
  const page = await loadDatePage(query, range =>
    repository.listBusinessEvents(
      context.database,
      { viewerId, now },
      businessId,
      range,
    ),
  );
  return {
    ...page,
    upcomingCount: await repository.countBusinessEvents(
      context.database,
      businessId,
      now,
    ),
  };
}
