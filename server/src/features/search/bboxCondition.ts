import { splitAtAntimeridian, type Bbox } from '@okolo/map-core/geo';
import { sql, type RawBuilder } from 'kysely';

/** True when the bounding box of the geometry in `column` intersects `bbox`. */
export function intersectsBbox(
  column: string,
  bbox: Bbox,
): RawBuilder<boolean> {
  const conditions = splitAtAntimeridian(bbox).map(
    part => sql`${sql.ref(column)} && st_makeenvelope(${sql.join(part)}, 4326)`,
  );
  return sql`(${sql.join(conditions, sql` or `)})`;
}
