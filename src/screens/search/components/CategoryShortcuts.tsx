import type { Category } from '@okolo/map-core/categories';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, SectionHeader } from '../../../components/common';
import { CategoryIcon } from '../../../components/map';
import { useCategoryLabels } from '../../../components/place';
import { spacing } from '../../../styles';

const SHORTCUT_CATEGORIES: Category[] = [
  'cafe',
  'restaurant',
  'hotel',
  'pharmacy',
  'atm',
  'beach',
  'supermarket',
  'fuel',
  'parking',
];

/** A shortcut searches for the category's label, as if the user had typed it. */
export function CategoryShortcuts({
  onSelect,
}: {
  onSelect(query: string): void;
}): ReactElement {
  const { t } = useTranslation('search');
  const { getCategoryLabel } = useCategoryLabels();
  return (
    <View>
      <SectionHeader title={t('categories')} />
      <View style={styles.chips}>
        {SHORTCUT_CATEGORIES.map(category => (
          <Chip
            key={category}
            label={getCategoryLabel(category)}
            leading={
              <View style={styles.icon}>
                <CategoryIcon category={category} size={26} />
              </View>
            }
            onPress={() => onSelect(getCategoryLabel(category))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  icon: { marginLeft: -10 },
});
