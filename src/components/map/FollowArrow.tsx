import { RADIANS_PER_DEGREE } from '@okolo/map-core/geo';
import {
  ARROW_IMAGE_SIZE,
  type MapCamera,
  type MapPadding,
} from '@okolo/map-core/style';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { MAP_IMAGES } from '../../../assets/map/generated';

/** The arrow is tilted less than the map, which keeps it legible. */
const TILT_RATIO = 0.6;

interface FollowArrowProps {
  camera: MapCamera;
  heading: number | null | undefined;
  padding: MapPadding;
}

/** The navigation arrow of a following camera. It is fixed to the screen, so it glides with the map instead of jumping between fixes. */
export function FollowArrow({
  camera,
  heading,
  padding,
}: FollowArrowProps): ReactElement {
  const transform = [
    { scaleY: Math.cos(camera.pitch * TILT_RATIO * RADIANS_PER_DEGREE) },
    { rotate: `${(heading ?? camera.bearing) - camera.bearing}deg` },
  ];
  return (
    <View aria-hidden style={[styles.frame, padding]}>
      <Image
        source={MAP_IMAGES.arrow}
        fadeDuration={0}
        style={[styles.arrow, { transform }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  arrow: { width: ARROW_IMAGE_SIZE, height: ARROW_IMAGE_SIZE },
});
