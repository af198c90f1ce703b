import type { AppContext } from '../../context';
import { createForbiddenError, createNotFoundError } from '../../http/apiError';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import { retractNotifications } from '../notifications/service';
import * as commentRepository from './commentRepository';
import { notifyPostViewer } from './notificationService';
import type { Comment, NewComment } from './schemas';
import { getPost, runWithPost } from './service';

function getEventKey(commentId: string): string {
  return `comment:${commentId}`;
}

async function getComment(
  context: AppContext,
  viewerId: string,
  postId: string,
  commentId: string,
): Promise<Comment> {
  const comment = await commentRepository.findComment(
    context.database,
    viewerId,
    postId,
    commentId,
  );
  if (!comment) {
    throw createNotFoundError('comment', commentId);
  }
  return comment;
}

export async function listComments(
  context: AppContext,
  viewerId: string,
  postId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Comment>> {
  await getPost(context, viewerId, postId);
  const rows = await commentRepository.listComments(
    context.database,
    viewerId,
    postId,
    decodeCursor(timeCursorSchema, cursor),
    limit + 1,
  );
  return createPage(rows, limit, row => [row.createdAt, row.id]);
}

export function createComment(
  appContext: AppContext,
  authorId: string,
  postId: string,
  { text, parentId }: NewComment,
): Promise<Comment> {
  return runWithPost(appContext, authorId, postId, async (context, post) => {
    const parent = parentId
      ? await getComment(context, authorId, postId, parentId)
      : null;
    const commentId = await commentRepository.insertComment(context.database, {
      postId,
      authorId,
      parentId,
      text,
      createdAt: context.clock.now(),
    });
    const event = {
      actorId: authorId,
      subject: { kind: 'post', id: post.id },
      preview: text,
      eventKey: getEventKey(commentId),
    } as const;
    // With one event key, a post author who also wrote the parent gets only the reply notification.
    if (parent) {
      await notifyPostViewer(context, parent.author.id, {
        ...event,
        kind: 'commentReply',
      });
    }
    await notifyPostViewer(context, post.author.id, {
      ...event,
      kind: 'postComment',
    });
    return getComment(context, authorId, postId, commentId);
  });
}

export function deleteComment(
  appContext: AppContext,
  userId: string,
  postId: string,
  commentId: string,
): Promise<void> {
  return runWithPost(appContext, userId, postId, async (context, post) => {
    const comment = await getComment(context, userId, postId, commentId);
    if (userId !== comment.author.id && userId !== post.author.id) {
      throw createForbiddenError(
        `only its author or the post's author can delete comment ${commentId}`,
      );
    }
    await commentRepository.deleteComment(context.database, comment.id);
    await retractNotifications(context, getEventKey(comment.id));
  });
}

export function exportComments(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return commentRepository.listAllComments(context.database, userId);
}
