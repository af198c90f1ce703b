import type { AppContext } from '../../context';
import type { MediaViewer } from '../media/schemas';
import type { ReportTargetRule } from '../reports/targetRule';
import { isViewable, listPostsById, updatePost } from './repository';
import { removePost } from './service';
import { createPostViewer } from './visibility';

export function canViewPostMedia(
  context: AppContext,
  viewer: MediaViewer,
  postId: string,
): Promise<boolean> {
  return isViewable(
    context.database,
    createPostViewer(context, viewer.userId),
    postId,
    viewer.isStaff,
  );
}

export const postReportRule: ReportTargetRule = {
  isVisible: (context, reporterId, postId) =>
    isViewable(
      context.database,
      createPostViewer(context, reporterId),
      postId,
      false,
    ),
  async listContent(context, postIds) {
    const posts = await listPostsById(context.database, postIds);
    return posts.map(post => ({
      ...post,
      text: [post.text, ...(post.poll?.options ?? [])].join('\n'),
    }));
  },
  setHidden: ({ database, clock }, postId, isHidden) =>
    updatePost(database, postId, { hiddenAt: isHidden ? clock.now() : null }),
  remove: removePost,
};
