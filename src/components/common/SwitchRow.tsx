import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, radius } from '../../styles';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'accent' | 'hasDivider'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so that it is one large target and one stop for a screen reader. */
export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle ?? undefined}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.activeTrack]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.full,
    backgroundColor: colors.outlineStrong,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.full,
    backgroundColor: colors.onMedia,
  },
}));
