import { useState, type ReactElement } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useMediaUri, type Media } from '../../api/media';
import { usePlatform } from '../../platform';
import type { LocalMedia } from '../../platform/media';
import { defineStyles, radius } from '../../styles';
import { Icon } from '../common';

export type DisplayedMedia = Media | LocalMedia;

export function useDisplayUri(
  media: DisplayedMedia,
  isThumbnail = false,
): string | undefined {
  const isLocal = 'uri' in media;
  const remoteUri = useMediaUri(
    isLocal ? null : (isThumbnail && media.thumbnailUrl) || media.url,
  );
  return isLocal ? media.uri : remoteUri;
}

export function PlayBadge({ size }: { size: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.playBadge, { width: size, height: size }]}>
      <Icon name="play" size={size * 0.45} color="onMedia" />
    </View>
  );
}

interface MediaImageProps {
  media: DisplayedMedia;
  /** Loads the 640 px version. */
  isThumbnail?: boolean;
  /** Must give a size. The picture is cropped to fill it. */
  style?: StyleProp<ViewStyle>;
}

/** A photo, or the first frame of a video, over its dominant colour. */
export function MediaImage({
  media,
  isThumbnail,
  style,
}: MediaImageProps): ReactElement {
  const styles = useStyles();
  const { VideoPlayer } = usePlatform();
  const uri = useDisplayUri(media, isThumbnail);
  const [failedUri, setFailedUri] = useState<string>();
  const backgroundColor = 'dominantColor' in media ? media.dominantColor : null;
  const hasFailed = uri !== undefined && uri === failedUri;

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        backgroundColor ? { backgroundColor } : null,
        style,
      ]}
    >
      {uri && media.kind === 'image' && (
        <Image
          key={uri}
          source={{ uri }}
          onLoad={() => setFailedUri(undefined)}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri && media.kind === 'video' && (
        <VideoPlayer
          key={uri}
          uri={uri}
          isPaused
          hasControls={false}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {media.kind === 'video' && <PlayBadge size={isThumbnail ? 32 : 56} />}
      {hasFailed && <Icon name="image-outline" size={28} color="onMedia" />}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.inverseSurface,
  },
  playBadge: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 3,
    borderRadius: radius.full,
    backgroundColor: colors.scrim,
  },
}));
