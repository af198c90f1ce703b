import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedData<Item> = InfiniteData<Page<Item>>;
export type PagedQuery<Item> = UseInfiniteQueryResult<PagedData<Item>>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage(
    cursor: string | undefined,
    signal: AbortSignal,
  ): Promise<Page<Item>>;
  enabled?: boolean;
  meta?: QueryMeta;
}

/** A cursor-paged list, for `PagedList`. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  enabled,
  meta,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    enabled,
    meta,
    queryFn: ({ pageParam, signal }) =>
      fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
  });
}

export function listPagedItems<Item>(
  data: PagedData<Item> | undefined,
): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

/** Maps or filters the cached items of a list, for an optimistic update. */
export function updatePagedItems<Item>(
  data: PagedData<Item> | undefined,
  update: (items: Item[]) => Item[],
): PagedData<Item> | undefined {
  return (
    data && {
      ...data,
      pages: data.pages.map(page => ({ ...page, items: update(page.items) })),
    }
  );
}
