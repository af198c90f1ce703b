import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { create } from 'zustand';
import { useIsForeground } from '../../hooks/useIsForeground';
import { usePlatform } from '../../platform';
import { defineStyles, radius, spacing } from '../../styles';
import { AppText, Icon, Touchable } from '../common';
import { PlayBadge, useDisplayUri, type DisplayedMedia } from './MediaImage';

/** At most one video plays at a time. */
const usePlaybackStore = create<{ playerId: string | null }>(() => ({
  playerId: null,
}));

function stopPlayback(playerId: string): void {
  usePlaybackStore.setState(state =>
    state.playerId === playerId ? { playerId: null } : state,
  );
}

export function formatPlayTime(durationS: number): string {
  const secondCount = Math.round(durationS);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

interface InlineVideoProps {
  media: DisplayedMedia;
  startPositionS?: number;
  /** Called only during playback. */
  onProgress?(positionS: number): void;
  onEnd?(): void;
  /** Must give a size. */
  style?: StyleProp<ViewStyle>;
}

/** Plays on a tap, and stops when its screen is left. In a recycled row, give it the media's id as `key`. */
export function InlineVideo({
  media,
  startPositionS,
  onProgress,
  onEnd,
  style,
}: InlineVideoProps): ReactElement {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { VideoPlayer } = usePlatform();
  const uri = useDisplayUri(media);
  const playerId = useId();
  const isPlaying = usePlaybackStore(state => state.playerId === playerId);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [hasFailed, setHasFailed] = useState(false);
  const durationS = 'durationS' in media ? media.durationS : null;

  useEffect(
    () => () => stopPlayback(playerId),
    [playerId, isFocused, isForeground],
  );

  return (
    <View style={[styles.frame, style]}>
      {uri && !hasFailed && (
        <VideoPlayer
          uri={uri}
          isPaused={!isPlaying}
          hasControls={isPlaying}
          resizeMode="contain"
          startPositionS={startPositionS}
          onProgress={isPlaying ? onProgress : undefined}
          onEnd={() => {
            stopPlayback(playerId);
            onEnd?.();
          }}
          onError={() => {
            stopPlayback(playerId);
            setHasFailed(true);
          }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!isPlaying && (
        <Touchable
          label={t(hasFailed ? 'videoFailed' : 'playVideo')}
          style={styles.cover}
          onPress={() => {
            setHasFailed(false);
            usePlaybackStore.setState({ playerId });
          }}
        >
          {hasFailed ? (
            <Icon name="refresh" size={28} color="onMedia" />
          ) : (
            <PlayBadge size={56} />
          )}
          {hasFailed && (
            <AppText color="onMedia" isCentered>
              {t('videoFailed')}
            </AppText>
          )}
          {durationS !== null && (
            <AppText
              variant="captionStrong"
              color="onMedia"
              isNumeric
              style={styles.duration}
            >
              {formatPlayTime(durationS)}
            </AppText>
          )}
        </Touchable>
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.media },
  cover: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  duration: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.tile,
    backgroundColor: colors.scrim,
  },
}));
