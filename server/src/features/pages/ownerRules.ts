import type { AppContext } from '../../context';
import { findVisibleBusiness } from '../businesses/accessService';
import { findVisiblePerson } from '../people/service';
import type { PageOwnerKind } from './schemas';

interface PageOwnerRule {
  /** The user who edits the page, or undefined when its owner does not exist for `viewerId`. */
  findEditorId(
    context: AppContext,
    viewerId: string | null,
    ownerId: string,
  ): Promise<string | undefined>;
}

export const PAGE_OWNER_RULES: Record<PageOwnerKind, PageOwnerRule> = {
  business: {
    findEditorId: async (context, viewerId, businessId) =>
      (await findVisibleBusiness(context, viewerId, businessId))?.ownerId,
  },
  user: {
    findEditorId: async (context, viewerId, userId) =>
      (await findVisiblePerson(context, viewerId, userId))?.id,
  },
};
