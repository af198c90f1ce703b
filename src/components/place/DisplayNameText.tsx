import type { DisplayName } from '@okolo/map-core/names';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { TextVariant } from '../../styles';
import { NameText } from './NameText';

const SECONDARY_VARIANTS = {
  display: 'bodyLarge',
  title: 'body',
  heading: 'body',
  bodyStrong: 'caption',
} satisfies Partial<Record<TextVariant, TextVariant>>;

interface DisplayNameTextProps {
  name: DisplayName;
  /** Of the primary name. */
  variant?: keyof typeof SECONDARY_VARIANTS;
  /** For each of the two names. By default they wrap. */
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
}

/** Both names, one beneath the other. */
export function DisplayNameText({
  name,
  variant = 'bodyStrong',
  numberOfLines,
  style,
}: DisplayNameTextProps): ReactElement {
  const isHeading = variant === 'display' || variant === 'title';
  return (
    <View style={style}>
      <NameText
        role={isHeading ? 'heading' : undefined}
        variant={variant}
        numberOfLines={numberOfLines}
      >
        {name.primary}
      </NameText>
      {name.secondary !== null && (
        <NameText
          variant={SECONDARY_VARIANTS[variant]}
          color="onSurfaceVariant"
          numberOfLines={numberOfLines}
        >
          {name.secondary}
        </NameText>
      )}
    </View>
  );
}
