// SQL fragments for every feature that shows media. `ownerIdColumn` is a qualified column of the
// surrounding query, such as 'posts.id'.
import { sql, type RawBuilder } from 'kysely';
import type { Media, MediaOwnerKind } from './schemas';

const thumbnailUrl = sql`case when media.kind = 'image' then '/media/' || media.id || '/thumbnail' end`;

/** The current row of the `media` table as a `Media`. */
export const mediaJson: RawBuilder<Media> = sql`json_build_object(
  'id', media.id,
  'kind', media.kind,
  'url', '/media/' || media.id,
  'thumbnailUrl', ${thumbnailUrl},
  'width', media.width,
  'height', media.height,
  'durationS', media.duration_s,
  'dominantColor', media.dominant_color
)`;

export function selectAttachedMedia(
  ownerKind: MediaOwnerKind,
  ownerIdColumn: string,
): RawBuilder<Media[]> {
  return sql`(
    select coalesce(json_agg(${mediaJson} order by media.position), '[]') from media
    where media.owner_id = ${sql.ref(ownerIdColumn)} and media.owner_kind = ${sql.lit(ownerKind)}
  )`;
}

/** The thumbnail URL of the first attached image. */
export function selectCoverUrl(
  ownerKind: MediaOwnerKind,
  ownerIdColumn: string,
): RawBuilder<string | null> {
  return sql`(
    select ${thumbnailUrl} from media
    where media.owner_id = ${sql.ref(ownerIdColumn)} and media.owner_kind = ${sql.lit(ownerKind)} and media.kind = 'image'
    order by media.position limit 1
  )`;
}
