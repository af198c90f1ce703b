import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../../api/httpClient';
import { postHandler } from '../../../api/postDelivery';
import {
  EMPTY_DRAFT,
  MAXIMUM_MEDIA_COUNT,
  usePostDraftStore,
} from '../../../api/postDraft';
import { useAccount } from '../../../auth/sessionStore';
import { showToast } from '../../../components/common';
import { useMediaPicker } from '../../../components/media';
import {
  deleteMediaFiles,
  storeMediaFile,
  type StoredMedia,
} from '../../../offline/mediaFiles';
import { useOutbox } from '../../../offline/outbox';
import { usePlatform } from '../../../platform';
import type { PickRequest } from '../../../platform/media';

export interface DraftActions {
  isAddingFiles: boolean;
  addFiles(source: PickRequest['source']): Promise<void>;
  removeFile(file: StoredMedia): Promise<void>;
  discardDraft(): Promise<void>;
  /** Moves the draft to the outbox. */
  publishDraft(request: Schema<'NewPost'>): Promise<void>;
}

export function useDraftActions(): DraftActions {
  const { t } = useTranslation('media');
  const { fileStore } = usePlatform();
  const { id: userId } = useAccount();
  const outbox = useOutbox();
  const pickMedia = useMediaPicker();
  const [isAddingFiles, setIsAddingFiles] = useState(false);

  /** The choice to appear in Nearby carries over to the next post. */
  function resetDraft(): void {
    usePostDraftStore.setState(({ sharesLocation }) => ({
      ...EMPTY_DRAFT,
      sharesLocation,
    }));
  }

  return {
    isAddingFiles,
    async addFiles(source) {
      const maximumCount =
        MAXIMUM_MEDIA_COUNT - usePostDraftStore.getState().files.length;
      setIsAddingFiles(true);
      try {
        for (const pickedFile of await pickMedia({
          source,
          allowsVideo: true,
          maximumCount,
        })) {
          const file = await storeMediaFile(fileStore, userId, pickedFile);
          usePostDraftStore.setState(({ files }) => ({
            files: [...files, file],
          }));
        }
      } catch {
        showToast(t('saveFailed'));
      }
      setIsAddingFiles(false);
    },
    removeFile(file) {
      usePostDraftStore.setState(({ files }) => ({
        files: files.filter(({ path }) => path !== file.path),
      }));
      return deleteMediaFiles(fileStore, [file]);
    },
    discardDraft() {
      const { files } = usePostDraftStore.getState();
      resetDraft();
      return deleteMediaFiles(fileStore, files);
    },
    async publishDraft(request) {
      const draft = usePostDraftStore.getState();
      const isPulse = draft.kind === 'pulse';
      await outbox.enqueue(postHandler, {
        draft: isPulse ? { ...draft, files: [] } : draft,
        request,
        mediaIds: [],
      });
      if (isPulse) {
        // Media and a poll were not part of the note, so they stay for a post.
        usePostDraftStore.setState({ kind: 'post', text: '' });
      } else {
        resetDraft();
      }
    },
  };
}
