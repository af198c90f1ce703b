import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Media } from '../../api/media';
import { MediaImage } from './MediaImage';

const MAXIMUM_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  media: Media;
  size: { width: number; height: number };
  /** While true, dragging moves the photo instead of turning the page. */
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

export function ZoomableImage({
  media,
  size,
  isZoomed,
  onZoomChange,
}: ZoomableImageProps): ReactElement {
  const fitScale = Math.min(
    size.width / media.width,
    size.height / media.height,
  );
  const width = media.width * fitScale;
  const height = media.height * fitScale;
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1));
    }
  }, [isZoomed, scale]);

  /** Keeps the photo's edges from moving inside the page. */
  function limitOffset(x: number, y: number): { x: number; y: number } {
    'worklet';
    const maximumX = Math.max(0, (width * scale.get() - size.width) / 2);
    const maximumY = Math.max(0, (height * scale.get() - size.height) / 2);
    return {
      x: clamp(x, -maximumX, maximumX),
      y: clamp(y, -maximumY, maximumY),
    };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange(event =>
        scale.set(clamp(scale.get() * event.scaleChange, 1, MAXIMUM_SCALE)),
      )
      .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1)),
    Gesture.Pan()
      .enabled(isZoomed)
      .onChange(event =>
        offset.set(
          limitOffset(
            offset.get().x + event.changeX,
            offset.get().y + event.changeY,
          ),
        ),
      ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(event => {
        if (!isZoomed) {
          // The tapped point stays under the finger.
          offset.set({
            x: (size.width / 2 - event.x) * (DOUBLE_TAP_SCALE - 1),
            y: (size.height / 2 - event.y) * (DOUBLE_TAP_SCALE - 1),
          });
          scale.set(withTiming(DOUBLE_TAP_SCALE));
        }
        scheduleOnRN(onZoomChange, !isZoomed);
      }),
  );

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = limitOffset(offset.get().x, offset.get().y);
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }],
    };
  });

  return (
    <GestureDetector
      gesture={gesture}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View collapsable={false} style={[styles.page, size]}>
        <Animated.View style={zoomStyle}>
          <MediaImage media={media} style={{ width, height }} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
