import type { DraftCommunity } from '../../api/postDraft';
import type { Post, PostPlace } from '../../api/posts';
import type { ScreenRegistry } from '../../navigation/screenRegistry';
import { ComposerScreen } from './ComposerScreen';
import { EditPostScreen } from './EditPostScreen';
import { PostScreen } from './PostScreen';

export type FeedParamList = {
  Post: { postId: string };
  /** Continues the stored draft, with these fields replaced. */
  Composer:
    | { kind?: Post['kind']; place?: PostPlace; community?: DraftCommunity }
    | undefined;
  EditPost: { postId: string };
};

export const feedScreens: ScreenRegistry<FeedParamList> = {
  Post: { component: PostScreen, path: 'post/:postId' },
  Composer: { component: ComposerScreen },
  EditPost: { component: EditPostScreen },
};
