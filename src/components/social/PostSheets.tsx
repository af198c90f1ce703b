import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletePost, type Post } from '../../api/posts';
import { useAccount } from '../../auth/sessionStore';
import { useSystemActions } from '../../hooks/useSystemActions';
import { useAppNavigation } from '../../navigation/types';
import {
  confirmAction,
  OptionSheet,
  Sheet,
  showToast,
  type SheetOption,
} from '../common';
import { CommentField } from './CommentField';
import { CommentList } from './CommentList';
import { ReportSheet } from './ReportSheet';
import { useConfirmBlock } from './useConfirmBlock';

type SheetName = 'menu' | 'comments' | 'report';
type OpenPostSheet = (name: SheetName, post: Post) => void;

const PostSheetContext = createContext<OpenPostSheet | null>(null);

export function useOpenPostSheet(): OpenPostSheet {
  const openSheet = useContext(PostSheetContext);
  if (!openSheet) {
    throw new Error('useOpenPostSheet requires a PostSheets parent');
  }
  return openSheet;
}

interface PostSheetsProps {
  /** Runs after the user has deleted the post or blocked its author. */
  onPostRemoved?(): void;
  /** Replaces the comment sheet, on a screen that shows the comments itself. */
  onOpenComments?(): void;
  children: ReactNode;
}

/** Holds the menu, comment and report sheets for the post cards inside it, because list rows are recycled. */
export function PostSheets({
  onPostRemoved,
  onOpenComments,
  children,
}: PostSheetsProps): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const navigation = useAppNavigation();
  const account = useAccount();
  const { copyText } = useSystemActions();
  const { mutate: deletePost } = useDeletePost();
  const confirmBlock = useConfirmBlock();
  const [post, setPost] = useState<Post | null>(null);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);

  const openSheet = useCallback<OpenPostSheet>(
    (name, selectedPost) => {
      if (name === 'comments' && onOpenComments) {
        onOpenComments();
      } else {
        setPost(selectedPost);
        setSheetName(name);
      }
    },
    [onOpenComments],
  );

  async function confirmDeletion(postId: string): Promise<void> {
    if (
      await confirmAction({
        title: t('post.deleteTitle'),
        message: t('post.deleteMessage'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      })
    ) {
      deletePost(postId, {
        onSuccess() {
          showToast(t('post.deleted'));
          onPostRemoved?.();
        },
      });
    }
  }

  function listMenuOptions({
    id,
    text,
    author,
    community,
  }: Post): SheetOption[] {
    const copyOptions: SheetOption[] = text
      ? [
          {
            label: t('post.copyText'),
            icon: 'copy-outline',
            onSelect: () => copyText(text),
          },
        ]
      : [];
    const deleteOption: SheetOption = {
      label: t('common:delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onSelect: () => confirmDeletion(id),
    };
    if (author.id === account.id) {
      return [
        {
          label: t('common:edit'),
          icon: 'create-outline',
          onSelect: () => navigation.push('EditPost', { postId: id }),
        },
        ...copyOptions,
        deleteOption,
      ];
    }
    return [
      ...copyOptions,
      {
        label: t('report.action'),
        icon: 'flag-outline',
        onSelect: () => setSheetName('report'),
      },
      {
        label: t('people.block', { name: author.displayName }),
        icon: 'ban-outline',
        isDestructive: true,
        onSelect: () => confirmBlock(author, onPostRemoved),
      },
      ...(community?.isAdmin ? [deleteOption] : []),
    ];
  }

  return (
    <PostSheetContext value={openSheet}>
      {children}
      {post && (
        <OptionSheet
          isVisible={sheetName === 'menu'}
          title={t(`composer.kinds.${post.kind}`)}
          options={listMenuOptions(post)}
          onClose={closeSheet}
        />
      )}
      {post && sheetName === 'report' && (
        <ReportSheet
          target={{ targetKind: 'post', targetId: post.id }}
          onClose={closeSheet}
        />
      )}
      {post && sheetName === 'comments' && (
        <Sheet
          isVisible
          isTall
          title={t('comments.title')}
          onClose={closeSheet}
          footer={<CommentField postId={post.id} />}
        >
          <CommentList post={post} onNavigate={closeSheet} />
        </Sheet>
      )}
    </PostSheetContext>
  );
}
