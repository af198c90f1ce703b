import {
  getCategoryMarker,
  MARKER_COLORS,
  type MarkerColor,
  type MarkerSymbol,
} from '@okolo/map-core/style';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { MAP_IMAGES } from '../../../assets/map/generated';
import { useTheme } from '../../styles';

const ICON_SIZE_RATIO = 0.5;

/** A pin's disc, for rows and cards. */
export function MarkerIcon({
  icon,
  color,
  size = 40,
}: MarkerSymbol & { size?: number }): ReactElement {
  const iconSize = Math.round(size * ICON_SIZE_RATIO);
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: MARKER_COLORS[color].fill,
        },
      ]}
    >
      <Image
        source={MAP_IMAGES[icon]}
        fadeDuration={0}
        style={{ width: iconSize, height: iconSize }}
      />
    </View>
  );
}

export function CategoryIcon({
  category,
  size,
}: {
  category: string;
  size?: number;
}): ReactElement {
  return <MarkerIcon {...getCategoryMarker(category)} size={size} />;
}

/** The shade of a marker's colour that is readable as text in the current theme. */
export function useMarkerTextColor(color: MarkerColor): string {
  return MARKER_COLORS[color][useTheme().scheme];
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
