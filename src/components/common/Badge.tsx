import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  defineStyles,
  radius,
  spacing,
  useTheme,
  type ColorName,
} from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export const TONES = {
  neutral: { container: 'surfaceVariant', content: 'onSurfaceVariant' },
  primary: { container: 'primaryContainer', content: 'primary' },
  success: { container: 'successContainer', content: 'success' },
  warning: { container: 'warningContainer', content: 'warning' },
  error: { container: 'errorContainer', content: 'error' },
} satisfies Record<string, { container: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONES;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A status that cannot be pressed. */
export function Badge({
  label,
  tone = 'neutral',
  icon,
  style,
}: BadgeProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { container, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }, style]}>
      {icon && <Icon name={icon} size={14} color={content} />}
      <AppText variant="captionStrong" color={content} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

export function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.count, style]}>
      <AppText
        variant="label"
        color="onPrimary"
        isNumeric
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  count: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
