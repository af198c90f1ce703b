import { z } from 'zod';
import { createPageSchema, pageQueryShape } from '../../http/pagination';
import { defineRoute, type Route } from '../../http/route';
import { createComment, deleteComment, listComments } from './commentService';
import { likePost, unlikePost, voteInPoll } from './reactionService';
import {
  commentSchema,
  newCommentSchema,
  newPostSchema,
  postSchema,
  postUpdateSchema,
} from './schemas';
import { createPost, deletePost, getPost, updatePost } from './service';

const postParamsSchema = z.object({ postId: z.uuid() });

export const postRoutes: Route[] = [
  defineRoute({
    operationId: 'createPost',
    summary: 'Publishes a post or a pulse note',
    method: 'post',
    path: '/posts',
    access: 'user',
    body: newPostSchema,
    response: postSchema,
    errors: { 422: ['media_unavailable'] },
    handle: ({ context, userId, body }) => createPost(context, userId, body),
  }),
  defineRoute({
    operationId: 'getPost',
    summary: 'Returns a post',
    method: 'get',
    path: '/posts/{postId}',
    access: 'optional',
    params: postParamsSchema,
    response: postSchema,
    handle: ({ context, userId, params }) =>
      getPost(context, userId, params.postId),
  }),
  defineRoute({
    operationId: 'updatePost',
    summary: "Changes the text, media or location of the caller's post",
    method: 'patch',
    path: '/posts/{postId}',
    access: 'user',
    params: postParamsSchema,
    body: postUpdateSchema,
    response: postSchema,
    errors: { 422: ['media_unavailable'] },
    handle: ({ context, userId, params, body }) =>
      updatePost(context, userId, params.postId, body),
  }),
  defineRoute({
    operationId: 'deletePost',
    summary: "Deletes the caller's post with its media",
    method: 'delete',
    path: '/posts/{postId}',
    access: 'user',
    params: postParamsSchema,
    handle: ({ context, userId, params }) =>
      deletePost(context, userId, params.postId),
  }),
  defineRoute({
    operationId: 'likePost',
    summary: 'Likes a post',
    method: 'put',
    path: '/posts/{postId}/like',
    access: 'user',
    params: postParamsSchema,
    handle: ({ context, userId, params }) =>
      likePost(context, userId, params.postId),
  }),
  defineRoute({
    operationId: 'unlikePost',
    summary: 'Removes a like',
    method: 'delete',
    path: '/posts/{postId}/like',
    access: 'user',
    params: postParamsSchema,
    handle: ({ context, userId, params }) =>
      unlikePost(context, userId, params.postId),
  }),
  defineRoute({
    operationId: 'voteInPoll',
    summary: "Casts the caller's one vote",
    method: 'put',
    path: '/posts/{postId}/vote',
    access: 'user',
    params: postParamsSchema,
    body: z.object({ optionIndex: z.int().min(0) }),
    response: postSchema,
    errors: { 409: ['already_voted'] },
    handle: ({ context, userId, params, body }) =>
      voteInPoll(context, userId, params.postId, body.optionIndex),
  }),
  defineRoute({
    operationId: 'listComments',
    summary: "Lists a post's comments, newest first",
    method: 'get',
    path: '/posts/{postId}/comments',
    access: 'user',
    params: postParamsSchema,
    query: z.object(pageQueryShape),
    response: createPageSchema(commentSchema),
    handle: ({ context, userId, params, query }) =>
      listComments(context, userId, params.postId, query),
  }),
  defineRoute({
    operationId: 'createComment',
    summary: 'Comments on a post, or replies to a comment',
    method: 'post',
    path: '/posts/{postId}/comments',
    access: 'user',
    params: postParamsSchema,
    body: newCommentSchema,
    response: commentSchema,
    handle: ({ context, userId, params, body }) =>
      createComment(context, userId, params.postId, body),
  }),
  defineRoute({
    operationId: 'deleteComment',
    summary:
      "Deletes the caller's comment, or any comment on the caller's post",
    method: 'delete',
    path: '/posts/{postId}/comments/{commentId}',
    access: 'user',
    params: postParamsSchema.extend({ commentId: z.uuid() }),
    handle: ({ context, userId, params }) =>
      deleteComment(context, userId, params.postId, params.commentId),
  }),
];
