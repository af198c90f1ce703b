import { useMemo, useRef, type ReactElement } from 'react';
import Video, { ViewType, type VideoRef } from 'react-native-video';
import type { VideoPlayerProps } from '../../platform/media';

// Paused players in a feed buffer too, and Android's default is 50 s each.
const BUFFER_CONFIG = { minBufferMs: 5000, maxBufferMs: 10_000 };

export function NativeVideoPlayer({
  uri,
  isPaused,
  hasControls,
  resizeMode,
  startPositionS,
  onProgress,
  onEnd,
  onError,
  style,
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(
    () => ({
      uri,
      bufferConfig: BUFFER_CONFIG,
      startPosition: startPositionS ? startPositionS * 1000 : undefined,
    }),
    [uri, startPositionS],
  );
  return (
    <Video
      ref={videoRef}
      source={source}
      paused={isPaused}
      controls={hasControls}
      resizeMode={resizeMode}
      // A SurfaceView ignores its parent's rounded corners.
      viewType={ViewType.TEXTURE}
      // A paused preview must not interrupt music or voice directions.
      disableFocus={isPaused}
      disableAudioSessionManagement
      onProgress={onProgress && (({ currentTime }) => onProgress(currentTime))}
      onEnd={() => {
        videoRef.current?.seek(0);
        onEnd?.();
      }}
      onError={onError}
      style={style}
    />
  );
}
