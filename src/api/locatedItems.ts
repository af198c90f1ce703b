import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
} from '@tanstack/react-query';
import type { Page, PagedQuery } from './paging';

/** For results that change with each keystroke or pan, which are not worth storing for offline use. */
const EPHEMERAL_OPTIONS = { gcTime: 60_000, meta: { isEphemeral: true } };

export interface ViewportItems<Item> {
  items: Item[] | undefined;
  retry: (() => void) | null;
}

/** The items of a map layer. Those of the previous viewport stay until the new ones arrive. */
export function useViewportItems<Item>(
  queryKey: QueryKey,
  fetchItems: (signal: AbortSignal) => Promise<{ items: Item[] }>,
): ViewportItems<Item> {
  const { data, isError, refetch } = useQuery({
    ...EPHEMERAL_OPTIONS,
    queryKey,
    queryFn: ({ signal }) => fetchItems(signal),
    placeholderData: keepPreviousData,
  });
  return { items: data?.items, retry: isError ? refetch : null };
}

interface SearchPagesOptions<Item> {
  queryKey: QueryKey;
  fetchPage(
    cursor: string | undefined,
    signal: AbortSignal,
  ): Promise<Page<Item>>;
  isEphemeral: boolean;
}

/** A paged list that keeps its rows on screen while a new search or position loads. */
export function useSearchPages<Item>({
  queryKey,
  fetchPage,
  isEphemeral,
}: SearchPagesOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...(isEphemeral && EPHEMERAL_OPTIONS),
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
  });
}
