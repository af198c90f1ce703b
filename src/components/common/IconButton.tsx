import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import {
  defineStyles,
  floatingShadow,
  MINIMUM_TOUCH_SIZE,
  radius,
  type ColorName,
} from '../../styles';
import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `square` stands beside a Button, `floating` over the map, and `action` is a screen's floating main action. */
  variant?: 'plain' | 'filled' | 'square' | 'floating' | 'action';
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  badgeCount = 0,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[
        styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon
        name={icon}
        size={variant === 'plain' || variant === 'action' ? 24 : 20}
        color={color ?? (variant === 'action' ? 'onPrimary' : 'onSurface')}
      />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  button: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  plain: {},
  filled: { backgroundColor: colors.surfaceVariant },
  square: {
    width: 50,
    height: 50,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  floating: { backgroundColor: colors.surface, ...floatingShadow },
  action: {
    width: 56,
    height: 56,
    borderRadius: radius.image,
    backgroundColor: colors.primary,
    ...floatingShadow,
  },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: 3, left: 23 },
}));
