import {
  CATEGORIES,
  CATEGORY_IDS,
  isCategory,
  type Category,
} from '@okolo/map-core/categories';
import { normalizeText } from '@okolo/map-core/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  ListRow,
  PickerField,
  SearchField,
  Sheet,
} from '../../../components/common';
import { CategoryIcon } from '../../../components/map';
import { useCategoryLabels } from '../../../components/place';
import { spacing } from '../../../styles';

interface CategoryFieldProps {
  /** Empty before a choice. */
  value: string;
  error?: string;
  onChange(category: Category): void;
}

export function CategoryField({
  value,
  error,
  onChange,
}: CategoryFieldProps): ReactElement {
  const { t } = useTranslation(['business', 'common']);
  const { getCategoryLabel, getGroupLabel } = useCategoryLabels();
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const getGroupName = (category: Category): string =>
    getGroupLabel(CATEGORIES[category].group);
  const searchText = normalizeText(query.trim());
  // "Other" is always offered, so that no search ends without a choice.
  const categories = isOpen
    ? CATEGORY_IDS.filter(
        category =>
          category === 'other' ||
          normalizeText(
            `${getCategoryLabel(category)} ${getGroupName(category)}`,
          ).includes(searchText),
      )
    : [];

  return (
    <>
      <PickerField
        label={t('editor.category')}
        text={isCategory(value) ? getCategoryLabel(value) : null}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        isTall
        title={t('editor.category')}
        onClose={() => setIsOpen(false)}
      >
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('common:search')}
          style={styles.search}
        />
        <FlatList
          data={categories}
          keyExtractor={category => category}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          renderItem={({ item: category }) => (
            <ListRow
              title={getCategoryLabel(category)}
              subtitle={getGroupName(category)}
              leading={<CategoryIcon category={category} />}
              trailingIcon={category === value ? 'checkmark-circle' : null}
              onPress={() => {
                onChange(category);
                setIsOpen(false);
              }}
            />
          )}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { paddingHorizontal: spacing.lg },
});
