import type { AppContext } from '../../context';
import type { DB } from '../../database/generated/schema';
import {
  canViewBusinessMedia,
  canViewCatalogMedia,
} from '../businesses/mediaAccessService';
import { canViewClaimMedia } from '../claims/readService';
import { canViewListingMedia } from '../listings/moderationService';
import { canViewEventMedia } from '../events/accessService';
import {
  canViewCourseMedia,
  canViewLessonMedia,
} from '../courses/accessService';
import { canViewMessageMedia } from '../messages/mediaAccessService';
import { canViewBlockMedia } from '../pages/service';
import { canViewPostMedia } from '../posts/moderationService';
import type { MediaOwnerKind, MediaViewer } from './schemas';

interface MediaOwnerRule {
  /** The table whose `id` is the owner's id. Media whose owner row is gone is deleted by a job. */
  table: keyof DB;
  /** Runs on every download, after the check that the uploader is visible to the viewer. */
  canView(
    context: AppContext,
    viewer: MediaViewer,
    ownerId: string,
  ): Promise<boolean>;
}

export const MEDIA_OWNER_RULES: Record<MediaOwnerKind, MediaOwnerRule> = {
  avatar: { table: 'users', canView: async () => true },
  community: { table: 'communities', canView: async () => true },
  business: { table: 'businesses', canView: canViewBusinessMedia },
  catalogItem: { table: 'catalogItems', canView: canViewCatalogMedia },
  claim: { table: 'claims', canView: canViewClaimMedia },
  listing: { table: 'listings', canView: canViewListingMedia },
  event: { table: 'events', canView: canViewEventMedia },
  course: { table: 'courses', canView: canViewCourseMedia },
  lesson: { table: 'lessons', canView: canViewLessonMedia },
  message: { table: 'messages', canView: canViewMessageMedia },
  pageBlock: { table: 'pageBlocks', canView: canViewBlockMedia },
  post: { table: 'posts', canView: canViewPostMedia },
};
