import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { selectAttachedMedia } from '../media/mediaSql';
import type {
  BlockContent,
  PageBlock,
  PageOwner,
  PageOwnerKind,
} from './schemas';

/** Serialises changes to one page until the transaction ends. */
export async function lockPage(
  database: Database,
  { ownerId }: PageOwner,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`page:${ownerId}`}, 0))`.execute(
    database,
  );
}

/** Unfiltered: the result holds private contacts. */
export async function listBlocks(
  database: Database,
  { ownerKind, ownerId }: PageOwner,
): Promise<PageBlock[]> {
  const rows = await database
    .selectFrom('pageBlocks')
    .select([
      'id',
      'kind',
      'content',
      selectAttachedMedia('pageBlock', 'pageBlocks.id').as('media'),
    ])
    .where('ownerKind', '=', ownerKind)
    .where('ownerId', '=', ownerId)
    .orderBy('position')
    .execute();
  return rows.map(
    ({ content, ...row }) => ({ ...(content as object), ...row }) as PageBlock,
  );
}

export function findBlockOwner(
  database: Database,
  blockId: string,
): Promise<PageOwner | undefined> {
  return database
    .selectFrom('pageBlocks')
    .select(['ownerKind', 'ownerId'])
    .where('id', '=', blockId)
    .$narrowType<{ ownerKind: PageOwnerKind }>()
    .executeTakeFirst();
}

/** Appends the block, and returns its id. */
export async function insertBlock(
  database: Database,
  { ownerKind, ownerId }: PageOwner,
  { kind, ...content }: BlockContent,
): Promise<string> {
  const { id } = await database
    .insertInto('pageBlocks')
    .values({
      ownerKind,
      ownerId,
      kind,
      content: JSON.stringify(content),
      position: sql`(select coalesce(max(position), 0) + 1 from page_blocks where owner_id = ${ownerId})`,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateBlock(
  database: Database,
  blockId: string,
  { kind, ...content }: BlockContent,
): Promise<void> {
  await database
    .updateTable('pageBlocks')
    .set({ kind, content: JSON.stringify(content) })
    .where('id', '=', blockId)
    .execute();
}

export async function updatePositions(
  database: Database,
  blockIds: string[],
): Promise<void> {
  await database
    .updateTable('pageBlocks')
    .set({ position: sql`array_position(${blockIds}::uuid[], id)` })
    .where(sql<boolean>`id = any (${blockIds}::uuid[])`)
    .execute();
}

export async function deleteBlock(
  database: Database,
  blockId: string,
): Promise<void> {
  await database.deleteFrom('pageBlocks').where('id', '=', blockId).execute();
}
