import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient, type Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { showErrorToast } from '../components/common/overlayStore';
import { userStorage } from '../storage/persistedStore';
import { hasErrorCode } from './apiError';

const CACHE_LIFETIME_MS = 14 * 24 * 3600 * 1000;
/** Android reads a stored value through a 2 MB cursor window, and a character takes up to 3 bytes. */
const MAXIMUM_CACHE_LENGTH = 600_000;

declare module '@tanstack/react-query' {
  interface Register {
    /** `isEphemeral` keeps a query, such as one per keystroke or viewport, out of the stored cache. */
    queryMeta: { isEphemeral?: boolean };
    /** A failed mutation shows a toast unless its screen shows the error. */
    mutationMeta: { isErrorShownInline?: boolean };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.isErrorShownInline) {
          showErrorToast(error);
        }
      },
    }),
    defaultOptions: {
      // Requests fail instead of pausing offline, so that screens show their offline state.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: 15_000,
        gcTime: CACHE_LIFETIME_MS,
        retry: (failureCount, error) =>
          failureCount < 1 && hasErrorCode(error, 'internal_error'),
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Keeps the most recently updated queries that fit in MAXIMUM_CACHE_LENGTH. */
function serializeCache(client: PersistedClient): string {
  let totalLength = 0;
  const queries = [...client.clientState.queries]
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .filter(query => {
      const length = JSON.stringify(query).length;
      const isWithinLimit = totalLength + length <= MAXIMUM_CACHE_LENGTH;
      totalLength += isWithinLimit ? length : 0;
      return isWithinLimit;
    })
    .map(query => ({
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

function shouldPersistQuery({ meta, state }: Query): boolean {
  return (
    !meta?.isEphemeral &&
    state.data !== undefined &&
    !hasErrorCode(state.error, 'not_found', 'forbidden')
  );
}

/** `isOwnerSignedIn` guards the delayed writes, which must not reach the storage of the next user. */
export function createPersistOptions(
  appVersion: string,
  isOwnerSignedIn: () => boolean,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      key: 'queryCache',
      serialize: serializeCache,
      throttleTime: 2000,
      storage: {
        getItem: key => userStorage.getItem(key),
        setItem: (key, value) =>
          isOwnerSignedIn() && userStorage.setItem(key, value),
        removeItem: key => userStorage.removeItem(key),
      },
    }),
    maxAge: CACHE_LIFETIME_MS,
    buster: appVersion,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: {
      defaultOptions: { queries: { gcTime: CACHE_LIFETIME_MS } },
    },
  };
}
