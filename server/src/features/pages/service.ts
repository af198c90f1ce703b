import type { Audience } from '@okolo/map-core/pages';
import type { AppContext } from '../../context';
import { createForbiddenError, createNotFoundError } from '../../http/apiError';
import type { MediaViewer } from '../media/schemas';
import { isFollowing } from '../people/relationService';
import { filterBlocksForAudience } from './audience';
import { PAGE_OWNER_RULES } from './ownerRules';
import * as repository from './repository';
import type { PageBlock, PageOwner } from './schemas';

function findEditorId(
  context: AppContext,
  viewerId: string | null,
  owner: PageOwner,
): Promise<string | undefined> {
  return PAGE_OWNER_RULES[owner.ownerKind].findEditorId(
    context,
    viewerId,
    owner.ownerId,
  );
}

async function getViewerAudience(
  context: AppContext,
  viewerId: string | null,
  owner: PageOwner,
): Promise<Audience> {
  const editorId = await findEditorId(context, viewerId, owner);
  if (!editorId) {
    throw createNotFoundError('page', owner.ownerId);
  }
  if (editorId === viewerId) {
    return 'me';
  }
  return viewerId && (await isFollowing(context, viewerId, owner.ownerId))
    ? 'followers'
    : 'everyone';
}

export async function assertPageEditor(
  context: AppContext,
  userId: string,
  owner: PageOwner,
): Promise<void> {
  if ((await getViewerAudience(context, userId, owner)) !== 'me') {
    throw createForbiddenError(`page ${owner.ownerId} belongs to another user`);
  }
}

/** The blocks as `viewerId` may see them. `previewAudience` can only hide more. */
export async function listPageBlocks(
  context: AppContext,
  viewerId: string | null,
  owner: PageOwner,
  previewAudience: Audience = 'me',
): Promise<PageBlock[]> {
  const audience = await getViewerAudience(context, viewerId, owner);
  const blocks = await repository.listBlocks(context.database, owner);
  return filterBlocksForAudience(
    filterBlocksForAudience(blocks, audience),
    previewAudience,
  );
}

export async function canViewBlockMedia(
  context: AppContext,
  viewer: MediaViewer,
  blockId: string,
): Promise<boolean> {
  const owner = await repository.findBlockOwner(context.database, blockId);
  return Boolean(owner && (await findEditorId(context, viewer.userId, owner)));
}

/** Every block with every contact, for the export of the page's editor. */
export function exportPageBlocks(
  context: AppContext,
  owner: PageOwner,
): Promise<PageBlock[]> {
  return repository.listBlocks(context.database, owner);
}
