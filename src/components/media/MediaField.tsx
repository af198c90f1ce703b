import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/apiError';
import type { Media } from '../../api/media';
import type { PickRequest } from '../../platform/media';
import { defineStyles, radius, spacing } from '../../styles';
import { AppText, Banner, Icon, OptionSheet, Touchable } from '../common';
import { MediaStrip, STRIP_TILE_SIZE } from './MediaStrip';
import { useMediaPicker } from './useMediaPicker';
import { useUploadQueue } from './useUploadQueue';

interface MediaFieldProps {
  label: string;
  /** Uploaded media. Submit their ids. */
  value: Media[];
  onChange(value: Media[]): void;
  /** True while a picked file is not in `value` yet. Disable the form's button meanwhile. */
  onPendingChange(isPending: boolean): void;
  maximumCount: number;
  allowsVideo?: boolean;
  error?: string | null;
}

/** A form field that uploads photos as they are picked. */
export function MediaField({
  label,
  value,
  onChange,
  onPendingChange,
  maximumCount,
  allowsVideo = false,
  error,
}: MediaFieldProps): ReactElement {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const pickMedia = useMediaPicker();
  const queue = useUploadQueue(media => onChange([...value, media]));
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const remainingCount = maximumCount - value.length - queue.files.length;
  const isPending = queue.files.length > 0;

  const notifyPending = useEffectEvent(onPendingChange);
  useEffect(() => {
    notifyPending(isPending);
  }, [isPending]);

  async function addFiles(source: PickRequest['source']): Promise<void> {
    queue.addFiles(
      await pickMedia({ source, allowsVideo, maximumCount: remainingCount }),
    );
  }

  const items = [
    ...value.map(media => ({
      key: media.id,
      media,
      onRemove: () => onChange(value.filter(other => other !== media)),
    })),
    ...queue.files.map((file, index) => ({
      key: file.uri,
      media: file,
      progress: index === 0 ? queue.progress : 0,
      onRemove: () => queue.removeFile(file),
    })),
  ];
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="onSurfaceVariant">
        {label}
      </AppText>
      <MediaStrip items={items}>
        {remainingCount > 0 && (
          <Touchable
            label={`${t('add')}: ${label}`}
            onPress={() => setIsChoosingSource(true)}
            style={styles.addButton}
          >
            <Icon name="camera-outline" size={26} color="primary" />
            <AppText variant="captionStrong" color="primary" numberOfLines={1}>
              {t('add')}
            </AppText>
          </Touchable>
        )}
      </MediaStrip>
      {queue.error ? (
        <Banner
          tone="error"
          icon="refresh"
          title={t('retryUpload')}
          message={getErrorMessage(queue.error)}
          onPress={queue.retry}
        />
      ) : null}
      {error ? (
        <AppText variant="caption" color="error" role="alert">
          {error}
        </AppText>
      ) : null}
      <OptionSheet
        isVisible={isChoosingSource}
        title={label}
        onClose={() => setIsChoosingSource(false)}
        options={[
          {
            label: t('source.library'),
            icon: 'images-outline',
            onSelect: () => addFiles('library'),
          },
          {
            label: t('source.camera'),
            icon: 'camera-outline',
            onSelect: () => addFiles('camera'),
          },
        ]}
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  field: { gap: 6 },
  addButton: {
    width: STRIP_TILE_SIZE,
    height: STRIP_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.primaryContainer,
  },
}));
