import {
  sql,
  type Insertable,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { Database } from '../../database/connection';
import type { Comments, DB } from '../../database/generated/schema';
import { isAfterCursor } from '../../database/timeOrder';
import type { TimeCursor } from '../../http/pagination';
import { isUserVisible, selectPersonSummary } from '../people/personSql';
import type { Comment } from './schemas';

const QUOTE_LENGTH = 120;

/** After a block between the commenter and the post's author, neither can delete the comment, so nobody sees it. */
function isCommentVisible(
  table: string,
  viewerId: string,
): RawBuilder<SqlBool> {
  const commenterId = sql.ref(`${table}.authorId`);
  return sql`(${isUserVisible(`${table}.authorId`, viewerId)} and not exists (
    select from posts join blocks
      on (blocker_id, blocked_id) in ((posts.author_id, ${commenterId}), (${commenterId}, posts.author_id))
    where posts.id = ${sql.ref(`${table}.postId`)}
  ))`;
}

function selectVisibleComments(
  database: Database,
  viewerId: string,
  postId: string,
): SelectQueryBuilder<DB, 'comments', Comment> {
  return database
    .selectFrom('comments')
    .select([
      'id',
      'text',
      'createdAt',
      selectPersonSummary('comments.authorId').as('author'),
      sql<Comment['parent']>`(
        select json_build_object('id', parent.id, 'authorName', users.display_name, 'text', left(parent.text, ${QUOTE_LENGTH}))
        from comments parent join users on users.id = parent.author_id
        where parent.id = comments.parent_id and ${isCommentVisible('parent', viewerId)}
      )`.as('parent'),
    ])
    .where('postId', '=', postId)
    .where(isCommentVisible('comments', viewerId));
}

export function findComment(
  database: Database,
  viewerId: string,
  postId: string,
  commentId: string,
): Promise<Comment | undefined> {
  return selectVisibleComments(database, viewerId, postId)
    .where('id', '=', commentId)
    .executeTakeFirst();
}

export function listComments(
  database: Database,
  viewerId: string,
  postId: string,
  cursor: TimeCursor | null,
  rowCount: number,
): Promise<Comment[]> {
  return selectVisibleComments(database, viewerId, postId)
    .where(isAfterCursor(cursor, 'createdAt', 'id'))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(rowCount)
    .execute();
}

export async function insertComment(
  database: Database,
  comment: Insertable<Comments>,
): Promise<string> {
  const { id } = await database
    .insertInto('comments')
    .values(comment)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function deleteComment(
  database: Database,
  commentId: string,
): Promise<void> {
  await database.deleteFrom('comments').where('id', '=', commentId).execute();
}

export function listAllComments(
  database: Database,
  authorId: string,
): Promise<object[]> {
  return database
    .selectFrom('comments')
    .selectAll()
    .where('authorId', '=', authorId)
    .orderBy('createdAt')
    .execute();
}
