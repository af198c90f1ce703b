import type { AppContext } from '../../context';
import type { Page, PageQuery } from '../../http/pagination';
import { assertCommunityContentVisible } from '../communities/accessService';
import { listPostsOfCommunity } from './feedRepository';
import { loadPostPage } from './feedService';
import { markMembersOnly } from './repository';
import type { Post } from './schemas';

export async function listCommunityPosts(
  context: AppContext,
  viewerId: string,
  communityId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  await assertCommunityContentVisible(context, viewerId, communityId);
  return loadPostPage(context, viewerId, query, request =>
    listPostsOfCommunity(context.database, request, communityId),
  );
}

export function restrictCommunityPosts(
  context: AppContext,
  communityId: string,
): Promise<void> {
  return markMembersOnly(context.database, communityId);
}
