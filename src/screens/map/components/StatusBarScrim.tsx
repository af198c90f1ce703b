import { MAP_PALETTES } from '@okolo/map-core/style';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { spacing, useTheme } from '../../../styles';

/** Fades the map's labels out under the clock and the battery. */
export function StatusBarScrim(): ReactElement {
  const { land } = MAP_PALETTES[useTheme().scheme];
  const height = useSafeAreaInsets().top + spacing.xxxl;
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.35" stopColor={land} stopOpacity={0.88} />
            <Stop offset="1" stopColor={land} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
