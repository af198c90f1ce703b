import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, type Schema } from './httpClient';
import { usePagedQuery, type PagedQuery } from './paging';
import {
  findListedPost,
  getPostQueryKey,
  placePhotosQueryKey,
  postListsQueryKey,
  removeCachedPosts,
  updateCachedPost,
  type Post,
} from './postCache';

export type { Post };
export type PostPlace = NonNullable<Post['place']>;
export type PlacePhoto = Schema<'PlacePhoto'>;

/** Starts from the post's copy in a list, so that it opens at once and offline. */
export function usePost(postId: string): UseQueryResult<Post> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getPostQueryKey(postId),
    queryFn: ({ signal }) =>
      api.get('/posts/{postId}', { params: { postId }, signal }),
    initialData: () => findListedPost(queryClient, postId),
    initialDataUpdatedAt: 0,
  });
}

export function usePersonPosts(userId: string): PagedQuery<Post> {
  return usePagedQuery({
    queryKey: [...postListsQueryKey, 'person', userId],
    fetchPage: (cursor, signal) =>
      api.get('/users/{userId}/posts', {
        params: { userId },
        query: { cursor },
        signal,
      }),
  });
}

export function usePlacePhotos(placeId: string): PagedQuery<PlacePhoto> {
  return usePagedQuery({
    queryKey: [...placePhotosQueryKey, placeId],
    fetchPage: (cursor, signal) =>
      api.get('/places/{placeId}/photos', {
        params: { placeId },
        query: { cursor },
        signal,
      }),
  });
}

function applyLike(post: Post, isLiked: boolean): Post {
  return post.isLiked === isLiked
    ? post
    : { ...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) };
}

/** `isLiked` is the new state. Quick toggles are sent in order. */
export function useSetLiked(): UseMutationResult<
  void,
  Error,
  { postId: string; isLiked: boolean }
> {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'like' },
    mutationFn: ({ postId, isLiked }) =>
      (isLiked ? api.put : api.delete)('/posts/{postId}/like', {
        params: { postId },
      }),
    onMutate: ({ postId, isLiked }) =>
      updateCachedPost(queryClient, postId, post => applyLike(post, isLiked)),
    // Applied again, because a refetch may have replaced the optimistic value.
    onSettled: (_result, error, { postId, isLiked }) =>
      queryClient.isMutating({
        predicate: ({ options }) => options.scope?.id === 'like',
      }) > 1 && !error
        ? undefined
        : updateCachedPost(queryClient, postId, post =>
            applyLike(post, error ? !isLiked : isLiked),
          ),
  });
}

function applyVote(post: Post, optionIndex: number | null): Post {
  const { poll } = post;
  if (!poll) {
    return post;
  }
  const voteCounts = poll.voteCounts.map(
    (count, index) =>
      count +
      Number(index === optionIndex) -
      Number(index === poll.ownOptionIndex),
  );
  return {
    ...post,
    poll: { ...poll, voteCounts, ownOptionIndex: optionIndex },
  };
}

export function useVote(): UseMutationResult<
  Post,
  Error,
  { postId: string; optionIndex: number }
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ postId, optionIndex }) =>
      api.put('/posts/{postId}/vote', {
        params: { postId },
        body: { optionIndex },
      }),
    onMutate: ({ postId, optionIndex }) =>
      updateCachedPost(queryClient, postId, post =>
        applyVote(post, optionIndex),
      ),
    onError: (_error, { postId }) =>
      updateCachedPost(queryClient, postId, post => applyVote(post, null)),
    onSuccess: ({ id, poll }) =>
      updateCachedPost(queryClient, id, post => ({ ...post, poll })),
  });
}

export function useUpdatePost(
  postId: string,
): UseMutationResult<Post, Error, Schema<'PostUpdate'>> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: body =>
      api.patch('/posts/{postId}', { params: { postId }, body }),
    onSuccess(post) {
      updateCachedPost(queryClient, postId, () => post);
      void queryClient.invalidateQueries({ queryKey: placePhotosQueryKey });
    },
  });
}

export function useDeletePost(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: postId => api.delete('/posts/{postId}', { params: { postId } }),
    onSuccess(_result, postId) {
      removeCachedPosts(queryClient, post => post.id === postId);
      void queryClient.invalidateQueries({
        queryKey: getPostQueryKey(postId),
        refetchType: 'none',
      });
      void queryClient.invalidateQueries({ queryKey: placePhotosQueryKey });
    },
  });
}
