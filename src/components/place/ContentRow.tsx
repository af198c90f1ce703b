import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { defineStyles, spacing } from '../../styles';
import { Icon, Touchable, type IconName } from '../common';

interface ContentRowProps {
  /** What a screen reader announces. */
  label: string;
  leading?: ReactNode;
  trailingIcon?: IconName;
  /** A control of its own, outside the row's touch target. */
  trailing?: ReactNode;
  isExpanded?: boolean;
  hasDivider?: boolean;
  onPress(): void;
  children: ReactNode;
}

/** A `ListRow` whose text is composed by the caller, for names in any script and coloured statuses. */
export function ContentRow({
  label,
  leading,
  trailingIcon,
  trailing,
  isExpanded,
  hasDivider = true,
  onPress,
  children,
}: ContentRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, hasDivider && styles.divider]}>
      <Touchable
        label={label}
        aria-expanded={isExpanded}
        onPress={() => onPress()}
        style={[styles.row, styles.target]}
      >
        {leading}
        <View style={styles.text}>{children}</View>
        {trailingIcon && (
          <Icon name={trailingIcon} size={18} color="onSurfaceVariant" />
        )}
      </Touchable>
      {trailing}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  divider: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  target: { flex: 1, minHeight: 52, gap: spacing.md, paddingVertical: 11 },
  text: { flex: 1 },
}));
