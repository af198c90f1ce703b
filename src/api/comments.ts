import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import { api, type RequestBody, type Schema } from './httpClient';
import {
  updatePagedItems,
  usePagedQuery,
  type PagedData,
  type PagedQuery,
} from './paging';
import { updateCachedPost } from './postCache';

export type Comment = Schema<'Comment'>;

function getCommentsQueryKey(postId: string): QueryKey {
  return ['posts', 'comments', postId];
}

export function useComments(postId: string): PagedQuery<Comment> {
  return usePagedQuery({
    queryKey: getCommentsQueryKey(postId),
    fetchPage: (cursor, signal) =>
      api.get('/posts/{postId}/comments', {
        params: { postId },
        query: { cursor },
        signal,
      }),
  });
}

function addToCommentCount(
  queryClient: QueryClient,
  postId: string,
  delta: number,
): void {
  updateCachedPost(queryClient, postId, post => ({
    ...post,
    commentCount: post.commentCount + delta,
  }));
}

export function useCreateComment(
  postId: string,
): UseMutationResult<
  Comment,
  Error,
  { body: RequestBody<'createComment'>; idempotencyKey: string }
> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: request =>
      api.post('/posts/{postId}/comments', { params: { postId }, ...request }),
    onSuccess() {
      addToCommentCount(queryClient, postId, 1);
      return queryClient.invalidateQueries({
        queryKey: getCommentsQueryKey(postId),
      });
    },
  });
}

export function useDeleteComment(
  postId: string,
): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: commentId =>
      api.delete('/posts/{postId}/comments/{commentId}', {
        params: { postId, commentId },
      }),
    onSuccess(_result, commentId) {
      addToCommentCount(queryClient, postId, -1);
      queryClient.setQueryData<PagedData<Comment>>(
        getCommentsQueryKey(postId),
        data =>
          updatePagedItems(data, comments =>
            comments
              .filter(comment => comment.id !== commentId)
              .map(comment =>
                comment.parent?.id === commentId
                  ? { ...comment, parent: null }
                  : comment,
              ),
          ),
      );
    },
  });
}
