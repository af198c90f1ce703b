import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Media } from '../../api/media';
import { defineStyles, radius } from '../../styles';
import { AppText, Touchable } from '../common';
import { InlineVideo } from './InlineVideo';
import { MediaImage } from './MediaImage';
import { MediaViewer } from './MediaViewer';

const MINIMUM_ASPECT_RATIO = 4 / 5;
const MAXIMUM_ASPECT_RATIO = 16 / 9;
const MOSAIC_ASPECT_RATIO = 3 / 2;
const MOSAIC_TILE_COUNT = 3;
const TILE_GAP = 3;

function getAspectRatio(media: Media[]): number {
  const [{ width, height }] = media;
  return media.length > 1
    ? MOSAIC_ASPECT_RATIO
    : Math.min(
        Math.max(width / height, MINIMUM_ASPECT_RATIO),
        MAXIMUM_ASPECT_RATIO,
      );
}

interface MediaGalleryProps {
  media: Media[];
  style?: StyleProp<ViewStyle>;
}

/** One photo or video, or a mosaic of the first three. A tap opens the full-screen viewer. */
export function MediaGallery({
  media,
  style,
}: MediaGalleryProps): ReactElement | null {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const [viewedId, setViewedId] = useState<string | null>(null);
  if (media.length === 0) {
    return null;
  }
  const frameStyle = [
    styles.gallery,
    { aspectRatio: getAspectRatio(media) },
    style,
  ];
  if (media.length === 1 && media[0].kind === 'video') {
    return (
      <InlineVideo key={media[0].id} media={media[0]} style={frameStyle} />
    );
  }

  function renderTile(index: number, tileStyle: ViewStyle): ReactElement {
    const extraCount =
      index === MOSAIC_TILE_COUNT - 1 ? media.length - MOSAIC_TILE_COUNT : 0;
    return (
      <Touchable
        label={t(`open.${media[index].kind}`, {
          number: index + 1,
          total: media.length,
        })}
        onPress={() => setViewedId(media[index].id)}
        style={tileStyle}
      >
        <MediaImage
          media={media[index]}
          isThumbnail={index > 0 && media.length > 2}
          style={StyleSheet.absoluteFill}
        />
        {extraCount > 0 && (
          <View style={styles.extraCount}>
            <AppText variant="title" color="onMedia">
              +{extraCount}
            </AppText>
          </View>
        )}
      </Touchable>
    );
  }

  const viewedIndex = media.findIndex(item => item.id === viewedId);
  return (
    <View style={frameStyle}>
      {renderTile(0, media.length > 2 ? styles.largeTile : styles.tile)}
      {media.length > 1 && (
        <View style={styles.column}>
          {renderTile(1, styles.tile)}
          {media.length > 2 && renderTile(2, styles.tile)}
        </View>
      )}
      {viewedIndex >= 0 && (
        <MediaViewer
          media={media}
          initialIndex={viewedIndex}
          onClose={() => setViewedId(null)}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  gallery: {
    width: '100%',
    flexDirection: 'row',
    gap: TILE_GAP,
    overflow: 'hidden',
    borderRadius: radius.image,
  },
  column: { flex: 1, gap: TILE_GAP },
  tile: { flex: 1 },
  largeTile: { flex: 2 },
  extraCount: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
}));
