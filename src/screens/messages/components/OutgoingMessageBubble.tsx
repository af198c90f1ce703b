import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OutgoingMessage } from '../../../api/messageOutbox';
import { Button } from '../../../components/common';
import { MediaImage } from '../../../components/media';
import { getLocalMedia } from '../../../offline/mediaFiles';
import { useOutbox, type OutboxItem } from '../../../offline/outbox';
import { usePlatform } from '../../../platform';
import { radius, spacing } from '../../../styles';
import { MessageBubble } from './MessageBubble';

export function OutgoingMessageBubble({
  item,
}: {
  item: OutboxItem<OutgoingMessage>;
}): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const { fileStore } = usePlatform();
  const outbox = useOutbox();
  const { text, place, photos } = item.payload;
  return (
    <View>
      <MessageBubble
        text={text}
        place={place}
        status={item.status}
        photos={
          photos.length > 0 && (
            <MediaImage
              media={getLocalMedia(fileStore, photos[0])}
              style={styles.photo}
            />
          )
        }
      />
      {item.status === 'failed' && (
        <View style={styles.actions}>
          <Button
            variant="text"
            isCompact
            label={t('common:delete')}
            onPress={() => outbox.discard(item.id)}
          />
          <Button
            variant="tonal"
            isCompact
            label={t('thread.sendAgain')}
            onPress={() => outbox.retry(item.id)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 3 / 2, borderRadius: radius.image },
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
