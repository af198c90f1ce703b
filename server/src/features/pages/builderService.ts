import { PAGE_LIMITS } from '@okolo/map-core/pages';
import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, createNotFoundError } from '../../http/apiError';
import {
  deleteAttachedMedia,
  setAttachedMedia,
} from '../media/attachmentService';
import * as repository from './repository';
import type { BlockContent, PageBlock, PageOwner } from './schemas';
import { assertPageEditor } from './service';

/** Applies `change` under the page's lock, and returns the resulting page. `blockIds` are in page order. */
function changePage(
  appContext: AppContext,
  userId: string,
  owner: PageOwner,
  change: (context: AppContext, blockIds: string[]) => Promise<void>,
): Promise<PageBlock[]> {
  return runInTransaction(appContext, async context => {
    await assertPageEditor(context, userId, owner);
    await repository.lockPage(context.database, owner);
    const blocks = await repository.listBlocks(context.database, owner);
    await change(
      context,
      blocks.map(block => block.id),
    );
    return repository.listBlocks(context.database, owner);
  });
}

function setBlockMedia(
  context: AppContext,
  userId: string,
  blockId: string,
  content: BlockContent,
): Promise<void> {
  return setAttachedMedia(context, {
    uploaderId: userId,
    owner: { kind: 'pageBlock', id: blockId },
    mediaIds: content.kind === 'gallery' ? content.mediaIds : [],
  });
}

export function addPageBlock(
  appContext: AppContext,
  userId: string,
  owner: PageOwner,
  content: BlockContent,
): Promise<PageBlock[]> {
  return changePage(appContext, userId, owner, async (context, blockIds) => {
    if (blockIds.length >= PAGE_LIMITS.blockCount) {
      throw new ApiError(
        422,
        'page_full',
        `a page holds at most ${PAGE_LIMITS.blockCount} blocks`,
      );
    }
    const blockId = await repository.insertBlock(
      context.database,
      owner,
      content,
    );
    await setBlockMedia(context, userId, blockId, content);
  });
}

export function updatePageBlock(
  appContext: AppContext,
  userId: string,
  owner: PageOwner,
  blockId: string,
  content: BlockContent,
): Promise<PageBlock[]> {
  return changePage(appContext, userId, owner, async (context, blockIds) => {
    if (!blockIds.includes(blockId)) {
      throw createNotFoundError('page block', blockId);
    }
    await repository.updateBlock(context.database, blockId, content);
    await setBlockMedia(context, userId, blockId, content);
  });
}

/** Succeeds when the block is already gone, so that a retry is safe. */
export function deletePageBlock(
  appContext: AppContext,
  userId: string,
  owner: PageOwner,
  blockId: string,
): Promise<PageBlock[]> {
  return changePage(appContext, userId, owner, async (context, blockIds) => {
    if (blockIds.includes(blockId)) {
      await repository.deleteBlock(context.database, blockId);
      await deleteAttachedMedia(context, { kind: 'pageBlock', id: blockId });
    }
  });
}

/** Another device may have changed the page: unknown ids are ignored, and omitted blocks go last. */
export function reorderPageBlocks(
  appContext: AppContext,
  userId: string,
  owner: PageOwner,
  orderedIds: string[],
): Promise<PageBlock[]> {
  return changePage(appContext, userId, owner, (context, blockIds) =>
    repository.updatePositions(context.database, [
      ...new Set([
        ...orderedIds.filter(id => blockIds.includes(id)),
        ...blockIds,
      ]),
    ]),
  );
}
