import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../styles';

/** Cards over the top of a map. Touches between them reach the map. */
export function TopOverlay(props: ViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.overlay, { paddingTop: insets.top + spacing.sm }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    right: spacing.md,
    left: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
