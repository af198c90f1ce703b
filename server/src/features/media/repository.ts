import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB, Media as MediaTable } from '../../database/generated/schema';
import { isUserVisible } from '../people/personSql';
import { mediaJson } from './mediaSql';
import type { Media, MediaOwner } from './schemas';

export type MediaRow = Selectable<MediaTable>;
export type StoredMedia = Pick<MediaRow, 'id' | 'kind'>;

export async function insertMedia(
  database: Database,
  values: Insertable<MediaTable>,
): Promise<Media> {
  const row = await database
    .insertInto('media')
    .values(values)
    .returning(mediaJson.as('media'))
    .executeTakeFirstOrThrow();
  return row.media;
}

export function findMediaOfVisibleUploader(
  database: Database,
  viewerId: string | null,
  mediaId: string,
): Promise<MediaRow | undefined> {
  return database
    .selectFrom('media')
    .selectAll()
    .where('id', '=', mediaId)
    .where(isUserVisible('media.uploaderId', viewerId))
    .executeTakeFirst();
}

/** Attaches those of `mediaIds` that `owner` already has or that are unattached uploads of `uploaderId`. */
export function attachMedia(
  database: Database,
  uploaderId: string,
  owner: MediaOwner,
  mediaIds: string[],
): Promise<StoredMedia[]> {
  return database
    .updateTable('media')
    .set({
      ownerKind: owner.kind,
      ownerId: owner.id,
      position: sql`array_position(${mediaIds}::uuid[], id)`,
    })
    .where('id', 'in', mediaIds)
    .where(({ and, or, eb }) =>
      or([
        and({ ownerKind: owner.kind, ownerId: owner.id }),
        and([eb('uploaderId', '=', uploaderId), eb('ownerId', 'is', null)]),
      ]),
    )
    .returning(['id', 'kind'])
    .execute();
}

export function deleteMediaOfOwner(
  database: Database,
  owner: MediaOwner,
  retainedIds: string[],
): Promise<StoredMedia[]> {
  return database
    .deleteFrom('media')
    .where('ownerKind', '=', owner.kind)
    .where('ownerId', '=', owner.id)
    .where(sql<boolean>`id <> all (${retainedIds}::uuid[])`)
    .returning(['id', 'kind'])
    .execute();
}

export function deleteUnattachedMedia(
  database: Database,
  createdBefore: Date,
): Promise<StoredMedia[]> {
  return database
    .deleteFrom('media')
    .where('ownerId', 'is', null)
    .where('createdAt', '<', createdBefore)
    .returning(['id', 'kind'])
    .execute();
}

export function deleteOrphanedMedia(
  database: Database,
  ownerKind: string,
  ownerTable: keyof DB,
): Promise<StoredMedia[]> {
  return database
    .deleteFrom('media')
    .where('ownerKind', '=', ownerKind)
    .where(
      sql<boolean>`not exists (select from ${sql.table(ownerTable)} owner where owner.id = media.owner_id)`,
    )
    .returning(['id', 'kind'])
    .execute();
}

export function listMediaOfUploader(
  database: Database,
  uploaderId: string,
): Promise<MediaRow[]> {
  return database
    .selectFrom('media')
    .selectAll()
    .where('uploaderId', '=', uploaderId)
    .orderBy('createdAt')
    .execute();
}

export function findSessionCredentials(
  database: Database,
  sessionId: string,
): Promise<
  { tokenHash: Buffer; userId: string; isStaff: boolean } | undefined
> {
  return database
    .selectFrom('sessions')
    .innerJoin('identities', 'identities.id', 'sessions.identityId')
    .innerJoin('users', 'users.id', 'identities.userId')
    .select(['tokenHash', 'users.id as userId', 'isStaff'])
    .where('sessions.id', '=', sessionId)
    .where('isActive', '=', true)
    .executeTakeFirst();
}
