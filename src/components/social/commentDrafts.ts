import {
  createPersistedStore,
  userStorage,
} from '../../storage/persistedStore';
import { createId } from '../../utils/createId';

export interface CommentDraft {
  text: string;
  parent: { id: string; authorName: string } | null;
  /** Changes with the draft, so that only an unchanged resubmission is treated as a repeat. */
  idempotencyKey: string;
}

const EMPTY_DRAFT: CommentDraft = {
  text: '',
  parent: null,
  idempotencyKey: '',
};

const useCommentDraftStore = createPersistedStore<
  Record<string, CommentDraft | undefined>
>(userStorage, 'commentDrafts', {});

export function useCommentDraft(postId: string): CommentDraft {
  return useCommentDraftStore(drafts => drafts[postId] ?? EMPTY_DRAFT);
}

export function updateCommentDraft(
  postId: string,
  changes: Partial<Omit<CommentDraft, 'idempotencyKey'>>,
): void {
  useCommentDraftStore.setState(drafts => {
    const draft = {
      ...(drafts[postId] ?? EMPTY_DRAFT),
      ...changes,
      idempotencyKey: createId(),
    };
    return { [postId]: draft.text || draft.parent ? draft : undefined };
  });
}
