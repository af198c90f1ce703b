import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type ImageURISource } from 'react-native';
import { useTheme } from '../../styles';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  source?: ImageURISource | null;
  size?: number;
  /** People are round; businesses and communities are rounded squares. */
  isSquare?: boolean;
}

function getInitials(name: string): string {
  const words = name.split(/[\s-]+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map(word => [...word][0].toUpperCase())
    .join('');
}

/** A photo, or initials on a colour derived from the name. */
export function Avatar({
  name,
  source,
  size = 44,
  isSquare,
}: AvatarProps): ReactElement {
  const accents = Object.values(useTheme().accents);
  const [failedUri, setFailedUri] = useState<string>();
  const checksum = [...name].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  const shape = {
    width: size,
    height: size,
    borderRadius: isSquare ? size * 0.3 : size / 2,
  };
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        shape,
        { backgroundColor: accents[checksum % accents.length].solid },
      ]}
    >
      <AppText
        variant="bodyStrong"
        color="onMedia"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
      {source && source.uri !== failedUri && (
        <Image
          source={source}
          onError={() => setFailedUri(source.uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
