import { MAXIMUM_QUERY_LENGTH } from '@okolo/map-core/search';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SearchField } from '../../../components/common';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { spacing } from '../../../styles';

const SEARCH_DELAY_MS = 250;

interface QueryFieldProps {
  placeholder: string;
  /** Receives the trimmed text once typing pauses. */
  onChange(query: string): void;
}

export function QueryField({
  placeholder,
  onChange,
}: QueryFieldProps): ReactElement {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  useEffect(() => onChange(query), [onChange, query]);
  return (
    <SearchField
      value={text}
      onChangeText={setText}
      placeholder={placeholder}
      maxLength={MAXIMUM_QUERY_LENGTH}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
  },
});
