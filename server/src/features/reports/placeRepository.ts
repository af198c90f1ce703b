import type { LatLng } from '@okolo/map-core/geo';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { ReportedContent } from './schemas';

export async function listReportedPlaces(
  database: Database,
  placeIds: string[],
): Promise<ReportedContent[]> {
  const rows = await database
    .selectFrom('places')
    .select(['id', 'nameLocal', 'category', 'lat', 'lng', 'retiredAt'])
    .where('id', 'in', placeIds)
    .execute();
  return rows.map(({ id, nameLocal, category, lat, lng, retiredAt }) => ({
    id,
    text: nameLocal ?? category,
    author: null,
    media: [],
    location: { lat, lng },
    isHidden: retiredAt !== null,
  }));
}

/** Retires the place as a moderator's override, which an import leaves alone. Returns undefined when nothing changed. */
export function hidePlace(
  database: Database,
  placeId: string,
  hiddenAt: Date,
): Promise<LatLng | undefined> {
  return database
    .updateTable('places')
    .set({
      retiredAt: hiddenAt,
      overriddenColumns: sql`array_append(overridden_columns, 'retired_at')`,
    })
    .where('id', '=', placeId)
    .where('retiredAt', 'is', null)
    .returning(['lat', 'lng'])
    .executeTakeFirst();
}

/** Undoes `hidePlace`. A place that an import has retired stays retired. */
export function restorePlace(
  database: Database,
  placeId: string,
): Promise<LatLng | undefined> {
  return database
    .updateTable('places')
    .set({
      retiredAt: sql`case when region_ids = '{}' and source_ref not like 'manual/%' then retired_at end`,
      overriddenColumns: sql`array_remove(overridden_columns, 'retired_at')`,
    })
    .where('id', '=', placeId)
    .where(sql<boolean>`'retired_at' = any (overridden_columns)`)
    .returning(['lat', 'lng'])
    .executeTakeFirst();
}
