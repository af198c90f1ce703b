import { PAGE_LIMITS } from '@okolo/map-core/pages';
import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route';
import {
  addPageBlock,
  deletePageBlock,
  reorderPageBlocks,
  updatePageBlock,
} from './builderService';
import {
  audienceSchema,
  blockContentSchema,
  pageBlockSchema,
  pageOwnerSchema,
} from './schemas';
import { listPageBlocks } from './service';

const blockIdSchema = z.uuid().toLowerCase();
const blockParamsSchema = pageOwnerSchema.extend({ blockId: blockIdSchema });
const blockListSchema = z
  .object({ items: z.array(pageBlockSchema) })
  .meta({ id: 'PageBlockList' });

export const pageRoutes: Route[] = [
  defineRoute({
    operationId: 'listPageBlocks',
    summary: "Lists a page's blocks, with the contacts that the caller may see",
    method: 'get',
    path: '/pages/{ownerKind}/{ownerId}/blocks',
    access: 'optional',
    params: pageOwnerSchema,
    query: z.object({ previewAudience: audienceSchema.optional() }),
    response: blockListSchema,
    handle: async ({ context, userId, params, query }) => ({
      items: await listPageBlocks(
        context,
        userId,
        params,
        query.previewAudience,
      ),
    }),
  }),
  defineRoute({
    operationId: 'addPageBlock',
    summary: 'Appends a block, and returns the page',
    method: 'post',
    path: '/pages/{ownerKind}/{ownerId}/blocks',
    access: 'user',
    params: pageOwnerSchema,
    body: blockContentSchema,
    response: blockListSchema,
    errors: { 422: ['page_full', 'media_unavailable'] },
    handle: async ({ context, userId, params, body }) => ({
      items: await addPageBlock(context, userId, params, body),
    }),
  }),
  defineRoute({
    operationId: 'updatePageBlock',
    summary: "Replaces a block's content, and returns the page",
    method: 'put',
    path: '/pages/{ownerKind}/{ownerId}/blocks/{blockId}',
    access: 'user',
    params: blockParamsSchema,
    body: blockContentSchema,
    response: blockListSchema,
    errors: { 422: ['media_unavailable'] },
    handle: async ({ context, userId, params, body }) => ({
      items: await updatePageBlock(
        context,
        userId,
        params,
        params.blockId,
        body,
      ),
    }),
  }),
  defineRoute({
    operationId: 'deletePageBlock',
    summary: 'Deletes a block with its photos, and returns the page',
    method: 'delete',
    path: '/pages/{ownerKind}/{ownerId}/blocks/{blockId}',
    access: 'user',
    params: blockParamsSchema,
    response: blockListSchema,
    handle: async ({ context, userId, params }) => ({
      items: await deletePageBlock(context, userId, params, params.blockId),
    }),
  }),
  defineRoute({
    operationId: 'reorderPageBlocks',
    summary: 'Reorders the blocks, and returns the page',
    method: 'put',
    path: '/pages/{ownerKind}/{ownerId}/order',
    access: 'user',
    params: pageOwnerSchema,
    body: z.object({
      blockIds: z.array(blockIdSchema).max(PAGE_LIMITS.blockCount),
    }),
    response: blockListSchema,
    handle: async ({ context, userId, params, body }) => ({
      items: await reorderPageBlocks(context, userId, params, body.blockIds),
    }),
  }),
];
