import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { defineStyles, radius, spacing } from '../../styles';

interface CardProps extends ViewProps {
  /** `hero` is the one navy card of a screen. Its text uses the `onInverseSurface` colours. */
  variant?: 'filled' | 'outlined' | 'hero';
}

export function Card({
  variant = 'filled',
  style,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...props} />;
}

const useStyles = defineStyles(({ colors }) => ({
  card: { padding: spacing.lg, gap: spacing.sm, borderRadius: radius.card },
  filled: { backgroundColor: colors.surfaceVariant },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  hero: { padding: spacing.xl, backgroundColor: colors.inverseSurface },
}));
