import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { VideoPlayerProps } from '../../../src/platform/media';

const FILL_STYLE = { width: '100%', height: '100%' };

export function BrowserVideoPlayer({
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
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (isPaused) {
      videoRef.current?.pause();
    } else {
      // A failure to load is reported by the error event.
      videoRef.current?.play().catch(() => {});
    }
  }, [isPaused, uri]);
  return (
    <View style={style}>
      <video
        ref={videoRef}
        src={startPositionS ? `${uri}#t=${startPositionS}` : uri}
        controls={hasControls}
        playsInline
        onTimeUpdate={event => onProgress?.(event.currentTarget.currentTime)}
        onEnded={onEnd}
        onError={onError}
        style={{ ...FILL_STYLE, objectFit: resizeMode }}
      />
    </View>
  );
}
