import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, type Schema } from './httpClient';
import { pagesQueryKey } from './pages';
import { updatePagedItems, type PagedData } from './paging';
import { removeCachedPosts } from './postCache';

export type PersonSummary = Schema<'PersonSummary'>;
export type PersonListItem = Schema<'PersonListItem'>;
export type Person = Schema<'Person'>;

const profilesQueryKey = ['people', 'profile'];
/** A paged list of `PersonListItem` under this key follows the Follow button at once. */
export const peopleListsQueryKey = ['people', 'list'];

export function usePerson(username: string): UseQueryResult<Person> {
  return useQuery({
    queryKey: [...profilesQueryKey, username],
    queryFn: ({ signal }) =>
      api.get('/people/{username}', { params: { username }, signal }),
  });
}

interface FollowChange {
  userId: string;
  isFollowed: boolean;
}

function applyFollowChange(
  queryClient: QueryClient,
  { userId, isFollowed }: FollowChange,
): void {
  queryClient.setQueriesData<Person>({ queryKey: profilesQueryKey }, person =>
    person?.id === userId && person.isFollowed !== isFollowed
      ? {
          ...person,
          isFollowed,
          followerCount: person.followerCount + (isFollowed ? 1 : -1),
        }
      : undefined,
  );
  queryClient.setQueriesData<PagedData<PersonListItem>>(
    { queryKey: peopleListsQueryKey },
    data =>
      updatePagedItems(data, people =>
        people.map(person =>
          person.id === userId ? { ...person, isFollowed } : person,
        ),
      ),
  );
}

export function useSetFollowed(): UseMutationResult<void, Error, FollowChange> {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'follow' },
    mutationFn: ({ userId, isFollowed }) =>
      (isFollowed ? api.put : api.delete)('/users/{userId}/follow', {
        params: { userId },
      }),
    onMutate: change => applyFollowChange(queryClient, change),
    onError: (_error, change) =>
      applyFollowChange(queryClient, {
        ...change,
        isFollowed: !change.isFollowed,
      }),
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: pagesQueryKey });
      void queryClient.invalidateQueries({ queryKey: profilesQueryKey });
      void queryClient.invalidateQueries({
        queryKey: peopleListsQueryKey,
        refetchType: 'none',
      });
      void queryClient.invalidateQueries({
        queryKey: ['posts', 'list', 'following'],
      });
    },
  });
}

/** A block changes nearly every list, so all server data is refetched. */
export function useSetBlocked(): UseMutationResult<
  void,
  Error,
  { userId: string; isBlocked: boolean }
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ userId, isBlocked }) =>
      (isBlocked ? api.put : api.delete)('/blocks/{userId}', {
        params: { userId },
      }),
    onSuccess(_result, { userId, isBlocked }) {
      if (isBlocked) {
        removeCachedPosts(queryClient, post => post.author.id === userId);
      }
      void queryClient.invalidateQueries();
    },
  });
}
