import type { AppContext } from '../../context';
import { ApiError, createValidationError } from '../../http/apiError';
import { notifyPostViewer } from './notificationService';
import {
  deleteLike,
  insertLike,
  insertVote,
  listReactions,
} from './reactionRepository';
import type { Post } from './schemas';
import { getPost, runWithPost } from './service';

/** The author is notified once, however often the like is toggled. */
export function likePost(
  appContext: AppContext,
  userId: string,
  postId: string,
): Promise<void> {
  return runWithPost(appContext, userId, postId, async (context, post) => {
    await insertLike(context.database, {
      postId,
      userId,
      createdAt: context.clock.now(),
    });
    await notifyPostViewer(context, post.author.id, {
      kind: 'postLike',
      actorId: userId,
      subject: { kind: 'post', id: post.id },
      preview: post.text,
      eventKey: `like:${post.id}:${userId}`,
    });
  });
}

export function unlikePost(
  appContext: AppContext,
  userId: string,
  postId: string,
): Promise<void> {
  return runWithPost(appContext, userId, postId, context =>
    deleteLike(context.database, postId, userId),
  );
}

/** A vote is final. Repeating the same vote succeeds, so that a retry is safe. */
export function voteInPoll(
  appContext: AppContext,
  userId: string,
  postId: string,
  optionIndex: number,
): Promise<Post> {
  return runWithPost(appContext, userId, postId, async (context, { poll }) => {
    if (!poll || optionIndex >= poll.options.length) {
      throw createValidationError([
        {
          path: 'optionIndex',
          message: `must be less than the option count ${poll?.options.length ?? 0}, received ${optionIndex}`,
        },
      ]);
    }
    if (poll.ownOptionIndex === null) {
      await insertVote(context.database, {
        postId,
        userId,
        optionIndex,
        createdAt: context.clock.now(),
      });
    } else if (poll.ownOptionIndex !== optionIndex) {
      throw new ApiError(
        409,
        'already_voted',
        `the caller has already voted for option ${poll.ownOptionIndex}`,
      );
    }
    return getPost(context, userId, postId);
  });
}

export function exportLikes(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return listReactions(context.database, 'postLikes', userId);
}

export function exportVotes(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return listReactions(context.database, 'pollVotes', userId);
}
