import type { Audience } from '@okolo/map-core/pages';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { createId } from '../utils/createId';
import { api, type RequestBody, type Schema } from './httpClient';

export type PageBlock = Schema<'PageBlock'>;
export type BlockKind = PageBlock['kind'];
export type BlockContent = RequestBody<'addPageBlock'>;
type BlockList = Schema<'PageBlockList'>;

export interface PageOwner {
  ownerKind: Schema<'PageOwnerKind'>;
  ownerId: string;
}

/** Invalidate this key after a follow changes, because followers see more contacts. */
export const pagesQueryKey = ['pages'];

function getBlocksQueryKey(
  owner: PageOwner,
  previewAudience?: Audience,
): QueryKey {
  return [...pagesQueryKey, owner.ownerId, previewAudience ?? 'viewer'];
}

export function usePageBlocks(
  owner: PageOwner,
  previewAudience?: Audience,
): UseQueryResult<BlockList> {
  return useQuery({
    queryKey: getBlocksQueryKey(owner, previewAudience),
    // A cached copy can hold a contact that its owner has hidden since.
    staleTime: 0,
    queryFn: ({ signal }) =>
      api.get('/pages/{ownerKind}/{ownerId}/blocks', {
        params: owner,
        query: { previewAudience },
        signal,
      }),
  });
}

/** Each change answers with the whole page, so changes are sent one at a time. */
function usePageChange<Change>(
  owner: PageOwner,
  sendChange: (change: Change) => Promise<BlockList>,
  meta?: { isErrorShownInline: boolean },
): UseMutationResult<BlockList, Error, Change> {
  const queryClient = useQueryClient();
  return useMutation({
    meta,
    scope: { id: `page:${owner.ownerId}` },
    mutationFn: sendChange,
    async onSuccess(blockList) {
      const queryKey = getBlocksQueryKey(owner);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, blockList);
    },
  });
}

/** Adds a block, or replaces the content of `blockId`. */
export function useSaveBlock(
  owner: PageOwner,
  blockId?: string,
): UseMutationResult<BlockList, Error, BlockContent> {
  const [idempotencyKey] = useState(createId);
  return usePageChange(
    owner,
    body =>
      blockId
        ? api.put('/pages/{ownerKind}/{ownerId}/blocks/{blockId}', {
            params: { ...owner, blockId },
            body,
          })
        : api.post('/pages/{ownerKind}/{ownerId}/blocks', {
            params: owner,
            body,
            idempotencyKey,
          }),
    { isErrorShownInline: true },
  );
}

export function useDeleteBlock(
  owner: PageOwner,
): UseMutationResult<BlockList, Error, string> {
  return usePageChange(owner, blockId =>
    api.delete('/pages/{ownerKind}/{ownerId}/blocks/{blockId}', {
      params: { ...owner, blockId },
    }),
  );
}

export function useReorderBlocks(
  owner: PageOwner,
): UseMutationResult<BlockList, Error, string[]> {
  return usePageChange(owner, blockIds =>
    api.put('/pages/{ownerKind}/{ownerId}/order', {
      params: owner,
      body: { blockIds },
    }),
  );
}
