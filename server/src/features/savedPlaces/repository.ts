import type { SavedPlace } from '@okolo/map-core/places';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { SavedPlaceInput } from './schemas';

/** Home, Work, and then favorites from the newest. A place supplies its current name and position. */
export async function findSavedPlaces(
  database: Database,
  userId: string,
): Promise<SavedPlace[]> {
  const { rows } = await sql<SavedPlace>`
    select saved.id, kind, label, place_id, category,
      coalesce(places.lat, saved.lat) as lat,
      coalesce(places.lng, saved.lng) as lng,
      case when place_id is null then saved.name_local else places.name_local end as name_local,
      coalesce(places.names, saved.names) as names,
      coalesce(places.country_code, saved.country_code) as country_code
    from saved_places as saved
    left join places on places.id = place_id
    where user_id = ${userId}
    order by kind, created_at desc, saved.id`.execute(database);
  return rows;
}

/** Locks the user until the transaction ends, so that concurrent saves cannot pass the limit together. */
export async function countOtherFavorites(
  database: Database,
  userId: string,
  savedPlaceId: string,
): Promise<number> {
  await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
  const { count } = await database
    .selectFrom('savedPlaces')
    .select(builder => builder.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('kind', '=', 'favorite')
    .where('id', '!=', savedPlaceId)
    .executeTakeFirstOrThrow();
  return count;
}

export async function upsertSavedPlace(
  database: Database,
  key: { userId: string; id: string },
  input: SavedPlaceInput,
  createdAt: Date,
): Promise<void> {
  const values = { ...input, names: JSON.stringify(input.names) };
  await database
    .insertInto('savedPlaces')
    .values({ ...key, ...values, createdAt })
    .onConflict(conflict =>
      conflict.columns(['userId', 'id']).doUpdateSet(values),
    )
    .execute();
}

export async function deleteSavedPlace(
  database: Database,
  userId: string,
  savedPlaceId: string,
): Promise<void> {
  await database
    .deleteFrom('savedPlaces')
    .where('userId', '=', userId)
    .where('id', '=', savedPlaceId)
    .execute();
}
