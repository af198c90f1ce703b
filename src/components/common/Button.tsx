import type { ReactElement, ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  MINIMUM_TOUCH_SIZE,
  radius,
  spacing,
  useTheme,
  type ColorName,
} from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'surfaceVariant', content: 'onSurface' },
  tonal: { background: 'primaryContainer', content: 'primary' },
  destructive: { background: 'errorContainer', content: 'error' },
  text: { background: null, content: 'primary' },
} satisfies Record<
  string,
  { background: ColorName | null; content: ColorName }
>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Replaces `icon`, for an icon that is not an Ionicon. */
  leading?: ReactNode;
  /** A pill of 44 points, for rows and cards. */
  isCompact?: boolean;
  isPending?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  leading,
  isCompact,
  isPending,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isPending}
      aria-busy={isPending}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isPending ? (
        <ActivityIndicator size="small" color={colors[content]} aria-hidden />
      ) : (
        (leading ?? (icon && <Icon name={icon} size={18} color={content} />))
      )}
      <AppText
        variant="bodyStrong"
        color={content}
        isCentered
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  compact: { minHeight: MINIMUM_TOUCH_SIZE, borderRadius: radius.full },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
