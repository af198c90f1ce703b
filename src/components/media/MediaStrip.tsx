import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  defineStyles,
  MINIMUM_TOUCH_SIZE,
  radius,
  spacing,
} from '../../styles';
import { Icon, ProgressBar, Touchable } from '../common';
import { MediaImage, type DisplayedMedia } from './MediaImage';

export const STRIP_TILE_SIZE = 96;

export interface MediaStripItem {
  key: string;
  media: DisplayedMedia;
  /** From 0 to 1, while the item is being uploaded. */
  progress?: number;
  onRemove?(): void;
}

/** A row of thumbnails that scrolls sideways. `children` come first. */
export function MediaStrip({
  items,
  children,
}: {
  items: MediaStripItem[];
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation('media');
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
      {items.map(({ key, media, progress, onRemove }, index) => (
        <View key={key} style={styles.tile}>
          <MediaImage
            media={media}
            isThumbnail
            style={StyleSheet.absoluteFill}
          />
          {progress !== undefined && (
            <View style={styles.progress}>
              <ProgressBar
                progress={progress}
                label={t('uploading')}
                color="inversePrimary"
                trackColor="scrim"
              />
            </View>
          )}
          {onRemove && (
            <Touchable
              label={t(`remove.${media.kind}`, { number: index + 1 })}
              onPress={onRemove}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={16} color="onMedia" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm },
  tile: {
    width: STRIP_TILE_SIZE,
    height: STRIP_TILE_SIZE,
    overflow: 'hidden',
    borderRadius: radius.control,
  },
  progress: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: spacing.md,
    backgroundColor: colors.scrim,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeIcon: {
    padding: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.scrim,
  },
}));
