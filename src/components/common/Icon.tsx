import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type AccentName, type ColorName } from '../../styles';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value from the theme, such as an accent. It overrides `color`. */
  tint?: string;
}

export function Icon({
  name,
  size = 20,
  color = 'onSurface',
  tint,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons
      name={name}
      size={size}
      color={tint ?? colors[color]}
      aria-hidden
    />
  );
}

interface IconTileProps {
  name: IconName;
  size?: number;
  accent?: AccentName;
}

/** An icon on a rounded square, as it leads a row or a section. */
export function IconTile({
  name,
  size = 40,
  accent,
}: IconTileProps): ReactElement {
  const { colors, accents } = useTheme();
  const { container, content } = accent
    ? accents[accent]
    : { container: colors.surfaceVariant, content: colors.onSurface };
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.32,
          backgroundColor: container,
        },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.48)} tint={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
