import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  defineStyles,
  floatingShadow,
  MINIMUM_TOUCH_SIZE,
  radius,
  spacing,
} from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  /** Replaces `icon`, for an icon that is not an Ionicon. */
  leading?: ReactNode;
  trailingIcon?: IconName;
  /** Over the map: a shadow instead of a border. */
  isFloating?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  leading,
  trailingIcon,
  isFloating,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onInverseSurface' : 'onSurface';
  const toggleProps =
    isSelected === undefined
      ? {}
      : { role: 'checkbox' as const, 'aria-checked': isSelected };
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={styles.touchTarget}
      {...toggleProps}
    >
      <View
        style={[
          styles.chip,
          isFloating && styles.floating,
          isSelected && styles.selected,
        ]}
      >
        {leading ?? (icon && <Icon name={icon} size={16} color={color} />)}
        <AppText
          variant="bodyStrong"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls sideways, with the screen margin at both ends. */
export function ChipRow({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  touchTarget: { minHeight: MINIMUM_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  floating: { borderColor: colors.surface, ...floatingShadow },
  selected: {
    borderColor: colors.inverseSurface,
    backgroundColor: colors.inverseSurface,
  },
  label: { flexShrink: 1, fontSize: 14 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
}));
