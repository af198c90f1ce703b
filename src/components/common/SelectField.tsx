import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { ListRow } from './ListRow';
import { PickerField, type PickerFieldProps } from './PickerField';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { EmptyState } from './StateViews';

interface SelectFieldProps<Value> extends Pick<
  PickerFieldProps,
  'label' | 'error' | 'icon'
> {
  options: { value: Value; label: string; leading?: ReactNode }[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A form field for one of many options, which opens a searchable list. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const matches = options.filter(option =>
    option.label.toLowerCase().includes(query.trim().toLowerCase()),
  );

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    setQuery('');
    onChange(selectedValue);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        text={options.find(option => option.value === value)?.label ?? null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        isTall
        title={fieldProps.label}
        onClose={() => setIsOpen(false)}
      >
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('search')}
          style={styles.search}
        />
        <FlashList
          data={matches}
          keyExtractor={option => option.value}
          renderItem={({ item }) => (
            <ListRow
              title={item.label}
              leading={item.leading}
              trailingIcon={item.value === value ? 'checkmark-circle' : null}
              onPress={() => selectValue(item.value)}
            />
          )}
          ListEmptyComponent={
            <EmptyState icon="search-outline" title={t('noMatches')} />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          keyboardShouldPersistTaps="handled"
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { paddingHorizontal: spacing.lg },
});
