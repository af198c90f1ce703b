import {
  sql,
  type Insertable,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import type { Database } from '../../database/connection';
import type { DB, PlaceSuggestions } from '../../database/generated/schema';
import { isAfterCursor } from '../../database/timeOrder';
import type { TimeCursor } from '../../http/pagination';
import { isUserVisible, selectPersonSummary } from '../people/personSql';
import type { PlaceChange, Suggestion } from './schemas';

const changeColumn = sql<PlaceChange>`change`.as('change');
const isPending = sql<boolean>`status = 'pending' and ${isUserVisible('placeSuggestions.userId', null)}`;

function selectSuggestions(
  database: Database,
  cursor: TimeCursor | null,
  direction: 'asc' | 'desc',
): SelectQueryBuilder<DB, 'placeSuggestions', Suggestion> {
  return database
    .selectFrom('placeSuggestions')
    .select([
      'id',
      changeColumn,
      'status',
      'rejectionReason',
      'createdAt',
      selectPersonSummary('placeSuggestions.userId').as('author'),
      sql<Suggestion['place']>`(
        select json_build_object(
          'id', id, 'nameLocal', name_local, 'names', names, 'countryCode', country_code, 'category', category,
          'phone', phone, 'website', website, 'hours', hours
        )
        from places where places.id = place_suggestions.place_id
      )`.as('place'),
    ])
    .where(
      isAfterCursor(
        cursor,
        'placeSuggestions.createdAt',
        'placeSuggestions.id',
        direction,
      ),
    )
    .orderBy('createdAt', direction)
    .orderBy('id', direction);
}

/** A null `limit` lists all of them. */
export function listOwnSuggestions(
  database: Database,
  userId: string,
  cursor: TimeCursor | null,
  limit: number | null,
): Promise<Suggestion[]> {
  return selectSuggestions(database, cursor, 'desc')
    .where('userId', '=', userId)
    .limit(limit)
    .execute();
}

export function listPendingSuggestions(
  database: Database,
  cursor: TimeCursor | null,
  limit: number,
): Promise<Suggestion[]> {
  return selectSuggestions(database, cursor, 'asc')
    .where(isPending)
    .limit(limit)
    .execute();
}

export async function countPendingSuggestions(
  database: Database,
): Promise<number> {
  const { count } = await database
    .selectFrom('placeSuggestions')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(isPending)
    .executeTakeFirstOrThrow();
  return count;
}

export async function insertSuggestion(
  database: Database,
  suggestion: Insertable<PlaceSuggestions>,
): Promise<void> {
  await database
    .insertInto('placeSuggestions')
    .values(suggestion)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export function lockSuggestion(
  database: Database,
  suggestionId: string,
): Promise<
  | { userId: string; change: PlaceChange; status: Suggestion['status'] }
  | undefined
> {
  return database
    .selectFrom('placeSuggestions')
    .select(['userId', changeColumn, 'status'])
    .where('id', '=', suggestionId)
    .forUpdate()
    .executeTakeFirst();
}

export async function updateSuggestion(
  database: Database,
  suggestionId: string,
  update: Updateable<PlaceSuggestions>,
): Promise<void> {
  await database
    .updateTable('placeSuggestions')
    .set(update)
    .where('id', '=', suggestionId)
    .execute();
}
