import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApiError, getErrorMessage } from '../../../api/apiError';
import {
  cancelPostUpload,
  usePostProgressStore,
  type PendingPost,
} from '../../../api/postDelivery';
import { hasDraftContent, usePostDraftStore } from '../../../api/postDraft';
import {
  AppText,
  Button,
  Card,
  confirmAction,
  Icon,
  IconButton,
  ProgressBar,
  showErrorToast,
} from '../../../components/common';
import { MediaStrip } from '../../../components/media';
import { useAppNavigation } from '../../../navigation/types';
import { deleteMediaFiles, getLocalMedia } from '../../../offline/mediaFiles';
import { useOutbox, type OutboxItem } from '../../../offline/outbox';
import { useIsOffline } from '../../../offline/useIsOffline';
import { usePlatform } from '../../../platform';
import { spacing } from '../../../styles';

const STATUS_STYLES = {
  waiting: { icon: 'time-outline', color: 'warning' },
  sending: { icon: 'cloud-upload-outline', color: 'onSurfaceVariant' },
  failed: { icon: 'alert-circle-outline', color: 'error' },
} as const;

/** A post in the outbox. */
export function PendingPostCard({
  item,
}: {
  item: OutboxItem<PendingPost>;
}): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const navigation = useAppNavigation();
  const { fileStore } = usePlatform();
  const outbox = useOutbox();
  const pendingStatus = useIsOffline() ? 'waiting' : 'sending';
  const progress = usePostProgressStore(state =>
    state.itemId === item.id ? state.progress : 0,
  );
  const status = item.status === 'failed' ? 'failed' : pendingStatus;
  const { icon, color } = STATUS_STYLES[status];
  const { draft } = item.payload;

  async function discardPost(): Promise<void> {
    if (
      await confirmAction({
        title: t('post.deleteTitle'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      })
    ) {
      cancelPostUpload(item.id);
      await outbox.discard(item.id).catch(showErrorToast);
    }
  }

  async function moveToComposer(): Promise<void> {
    const replacedDraft = usePostDraftStore.getState();
    const confirmation = {
      title: t('pending.replaceTitle'),
      message: t('pending.replaceMessage'),
      confirmLabel: t('pending.replace'),
      isDestructive: true,
    };
    if (
      !hasDraftContent(replacedDraft) ||
      (await confirmAction(confirmation))
    ) {
      usePostDraftStore.setState(draft);
      navigation.navigate('Composer');
      await Promise.all([
        outbox.discard(item.id),
        deleteMediaFiles(fileStore, replacedDraft.files),
      ]).catch(showErrorToast);
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Icon name={icon} size={18} color={color} />
        <AppText variant="captionStrong" color={color} style={styles.status}>
          {t(`pending.${status}`)}
        </AppText>
        <IconButton
          icon="trash-outline"
          color="onSurfaceVariant"
          label={t('common:delete')}
          onPress={discardPost}
          style={styles.deleteButton}
        />
      </View>
      {draft.text.trim() !== '' && (
        <AppText numberOfLines={4}>{draft.text.trim()}</AppText>
      )}
      {draft.files.length > 0 && (
        <MediaStrip
          items={draft.files.map(file => ({
            key: file.path,
            media: getLocalMedia(fileStore, file),
          }))}
        />
      )}
      {status === 'sending' && draft.files.length > 0 && (
        <ProgressBar progress={progress} label={t('pending.sending')} />
      )}
      {item.errorCode && (
        <>
          <AppText variant="caption" color="error">
            {getErrorMessage(new ApiError(0, item.errorCode, item.errorCode))}
          </AppText>
          <View style={styles.row}>
            <Button
              label={t('common:retry')}
              icon="refresh"
              isCompact
              onPress={() => outbox.retry(item.id)}
            />
            <Button
              label={t('common:edit')}
              variant="text"
              isCompact
              onPress={moveToComposer}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, marginHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flex: 1 },
  deleteButton: { margin: -spacing.md, marginLeft: 0 },
});
