// A visit only increments a counter per business, day and source. To leave out rapid repeats, a
// digest of the business, the action and a visitor key is kept for REPEAT_INTERVAL_MS. The key is
// the session token, or the address and browser of a web visitor. The database holds neither.
import { addCalendarDays } from '@okolo/map-core/business';
import { createHmac } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '../../clock';
import type { AppContext } from '../../context';
import { hasConsent } from '../accounts/service';
import { assertBusinessOwner, getVisibleBusiness } from './accessService';
import { getLocalDate } from './calendar';
import {
  visitSourceSchema,
  type Statistics,
  type Visit,
  type VisitCounts,
} from './schemas';
import * as repository from './statisticsRepository';

const REPEAT_INTERVAL_MS = 30 * MINUTE_MS;

interface Visitor {
  /** Null on the web page. */
  userId: string | null;
  key: string;
}

export async function recordVisit(
  context: AppContext,
  { userId, key }: Visitor,
  businessId: string,
  { action, source }: Visit,
): Promise<void> {
  const { ownerId, timeZone } = await getVisibleBusiness(
    context,
    userId,
    businessId,
  );
  if (
    userId &&
    (userId === ownerId || !(await hasConsent(context, userId, 'analytics')))
  ) {
    return;
  }
  const now = context.clock.now();
  const digest = createHmac('sha256', businessId)
    .update(`${action} ${key}`)
    .digest();
  if (
    await repository.insertRecentVisit(
      context.database,
      digest,
      now,
      addMilliseconds(now, REPEAT_INTERVAL_MS),
    )
  ) {
    await repository.addCounts(context.database, {
      businessId,
      day: getLocalDate(now, timeZone),
      source,
      viewCount: action === 'view' ? 1 : 0,
      tapCount: action === 'view' ? 0 : 1,
    });
  }
}

function sumCounts(rows: VisitCounts[]): VisitCounts {
  return {
    viewCount: rows.reduce((sum, row) => sum + row.viewCount, 0),
    tapCount: rows.reduce((sum, row) => sum + row.tapCount, 0),
  };
}

export async function getStatistics(
  context: AppContext,
  userId: string,
  businessId: string,
  dayCount: number,
): Promise<Statistics> {
  const { timeZone } = await assertBusinessOwner(context, userId, businessId);
  const today = getLocalDate(context.clock.now(), timeZone);
  const dates = Array.from({ length: dayCount }, (_, index) =>
    addCalendarDays(today, index + 1 - dayCount),
  );
  const rows = await repository.listCounts(
    context.database,
    businessId,
    addCalendarDays(dates[0], -dayCount),
    today,
  );
  const currentRows = rows.filter(row => row.day >= dates[0]);
  return {
    days: dates.map(date => ({
      date,
      ...sumCounts(rows.filter(row => row.day === date)),
    })),
    sources: visitSourceSchema.options.map(source => ({
      source,
      ...sumCounts(currentRows.filter(row => row.source === source)),
    })),
    total: sumCounts(currentRows),
    previousTotal: sumCounts(rows.filter(row => row.day < dates[0])),
  };
}

export function deleteExpiredVisits({
  database,
  clock,
}: AppContext): Promise<void> {
  return repository.deleteExpiredVisits(database, clock.now());
}
