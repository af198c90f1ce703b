import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { defineStyles, spacing, type AccentName } from '../../styles';
import { AppText } from './AppText';
import { Icon, IconTile, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleLineCount?: number;
  subtitle?: string | null;
  icon?: IconName;
  accent?: AccentName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. It lies outside the row's own touch target, so it can be a control. */
  trailing?: ReactNode;
  trailingIcon?: IconName | null;
  onPress?(): void;
  isDestructive?: boolean;
  hasDivider?: boolean;
}

/** A row without horizontal padding: its parent supplies the screen margin. */
export function ListRow({
  title,
  titleLineCount = 2,
  subtitle,
  icon,
  accent,
  leading,
  trailing,
  trailingIcon = 'chevron-forward',
  onPress,
  isDestructive,
  hasDivider = true,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {leading ??
        (icon && (
          <IconTile name={icon} accent={isDestructive ? 'coral' : accent} />
        ))}
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={isDestructive ? 'error' : 'onSurface'}
          numberOfLines={titleLineCount}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {onPress && !trailing && trailingIcon && (
        <Icon name={trailingIcon} size={18} color="onSurfaceVariant" />
      )}
    </>
  );
  return (
    <View style={[styles.row, hasDivider && styles.divider]}>
      {onPress ? (
        <Touchable
          label={subtitle ? `${title}, ${subtitle}` : title}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing ? <View>{trailing}</View> : null}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  divider: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
  },
  text: { flex: 1 },
}));
