import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, floatingShadow, radius, spacing } from '../../../styles';

/** A panel over the bottom of a map. */
export function BottomPanel({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.panel,
        { paddingBottom: Math.max(insets.bottom, spacing.lg) },
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  panel: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
}));
