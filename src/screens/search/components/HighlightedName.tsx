import { highlightMatches } from '@okolo/map-core/search';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from '../../../components/common';
import { NameText } from '../../../components/place';

interface HighlightedNameProps extends Pick<AppTextProps, 'variant' | 'color'> {
  name: string;
  query: string;
}

/** Matches differ in colour only, because a change of font would break the joins of Arabic. */
export function HighlightedName({
  name,
  query,
  variant,
  color,
}: HighlightedNameProps): ReactElement {
  const segments = useMemo(() => highlightMatches(name, query), [name, query]);
  return (
    <AppText
      variant={variant}
      color={color}
      numberOfLines={2}
      style={styles.name}
    >
      {segments.map(({ text, isMatch }, index) => (
        <NameText
          key={index}
          variant={variant}
          color={isMatch ? 'primary' : color}
        >
          {text}
        </NameText>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({ name: { textAlign: 'left' } });
