import { formatDisplayName } from '@okolo/map-core/names';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueueMessage } from '../../../api/messageOutbox';
import {
  IconButton,
  OptionSheet,
  SendField,
  showErrorToast,
} from '../../../components/common';
import { useMediaPicker } from '../../../components/media';
import { useGetDisplayName } from '../../../components/place';
import type { PickRequest } from '../../../platform/media';
import {
  createPersistedStore,
  userStorage,
} from '../../../storage/persistedStore';
import { useLocationPicker } from '../../search/useLocationPicker';

const MAXIMUM_TEXT_LENGTH = 4000;
const MAXIMUM_PHOTO_COUNT = 10;

/** Unsent text by conversation id. */
const useMessageDraftStore = createPersistedStore<
  Record<string, string | undefined>
>(userStorage, 'messageDrafts', {});

export function MessageComposer({
  conversationId,
}: {
  conversationId: string;
}): ReactElement {
  const { t } = useTranslation('messages');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const text = useMessageDraftStore(drafts => drafts[conversationId]) ?? '';
  const queueMessage = useQueueMessage(conversationId);
  const pickMedia = useMediaPicker();
  const pickLocation = useLocationPicker();
  const getDisplayName = useGetDisplayName();

  function setText(value: string): void {
    useMessageDraftStore.setState({ [conversationId]: value || undefined });
  }

  function sendText(): void {
    setText('');
    queueMessage({ text: text.trim() }).catch(error => {
      setText(text);
      showErrorToast(error);
    });
  }

  async function sendPhotos(source: PickRequest['source']): Promise<void> {
    const photos = await pickMedia({
      source,
      allowsVideo: false,
      maximumCount: MAXIMUM_PHOTO_COUNT,
    });
    if (photos.length > 0) {
      await queueMessage({ photos });
    }
  }

  async function sendPlace(): Promise<void> {
    const location = await pickLocation({ title: t('thread.sharePlace') });
    if (!location) {
      return;
    }
    const { placeId, category, nameLocal, names, countryCode, lat, lng } =
      location;
    // A street or a point has no card. Search accepts its coordinates.
    await queueMessage(
      placeId && category
        ? { place: { id: placeId, category, nameLocal, names, countryCode } }
        : {
            text: `${formatDisplayName(getDisplayName(location))}\n${lat.toFixed(5)}, ${lng.toFixed(5)}`,
          },
    );
  }

  return (
    <>
      <SendField
        label={t('message')}
        sendLabel={t('thread.send')}
        value={text}
        maxLength={MAXIMUM_TEXT_LENGTH}
        onChangeText={setText}
        onSend={sendText}
        leading={
          <IconButton
            icon="add"
            variant="filled"
            label={t('thread.attach')}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      <OptionSheet
        isVisible={isMenuOpen}
        title={t('thread.attach')}
        onClose={() => setIsMenuOpen(false)}
        options={[
          {
            icon: 'images-outline',
            label: t('thread.choosePhoto'),
            onSelect: () => sendPhotos('library').catch(showErrorToast),
          },
          {
            icon: 'camera-outline',
            label: t('thread.takePhoto'),
            onSelect: () => sendPhotos('camera').catch(showErrorToast),
          },
          {
            icon: 'location-outline',
            label: t('thread.sharePlace'),
            onSelect: () => sendPlace().catch(showErrorToast),
          },
        ]}
      />
    </>
  );
}
