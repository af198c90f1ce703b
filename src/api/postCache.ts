// One post can be in several lists and on its own screen. These functions change every copy.
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Schema } from './httpClient';
import { listPagedItems, updatePagedItems, type PagedData } from './paging';

export type Post = Schema<'Post'>;

/** Every query under this key holds `PagedData<Post>`. */
export const postListsQueryKey = ['posts', 'list'];
export const placePhotosQueryKey = ['posts', 'placePhotos'];

export function getPostQueryKey(postId: string): QueryKey {
  return ['posts', 'detail', postId];
}

export function findListedPost(
  queryClient: QueryClient,
  postId: string,
): Post | undefined {
  return queryClient
    .getQueriesData<PagedData<Post>>({ queryKey: postListsQueryKey })
    .flatMap(([, data]) => listPagedItems(data))
    .find(post => post.id === postId);
}

/** Keeps each list's age, so that a like does not postpone its refresh. */
function updateLists(
  queryClient: QueryClient,
  isAffected: (post: Post) => boolean,
  update: (posts: Post[]) => Post[],
): void {
  for (const { queryKey, state } of queryClient
    .getQueryCache()
    .findAll({ queryKey: postListsQueryKey })) {
    const data = state.data as PagedData<Post> | undefined;
    if (listPagedItems(data).some(isAffected)) {
      queryClient.setQueryData(queryKey, updatePagedItems(data, update), {
        updatedAt: state.dataUpdatedAt,
      });
    }
  }
}

export function updateCachedPost(
  queryClient: QueryClient,
  postId: string,
  update: (post: Post) => Post,
): void {
  const isTarget = (post: Post): boolean => post.id === postId;
  updateLists(queryClient, isTarget, posts =>
    posts.map(post => (isTarget(post) ? update(post) : post)),
  );
  queryClient.setQueryData<Post>(
    getPostQueryKey(postId),
    post => post && update(post),
  );
}

export function removeCachedPosts(
  queryClient: QueryClient,
  isRemoved: (post: Post) => boolean,
): void {
  updateLists(queryClient, isRemoved, posts =>
    posts.filter(post => !isRemoved(post)),
  );
}

export async function refreshPostLists(
  queryClient: QueryClient,
): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: postListsQueryKey }),
    queryClient.invalidateQueries({ queryKey: placePhotosQueryKey }),
  ]);
}
