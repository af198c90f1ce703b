import { CURRENCY_CODES, getCurrencyName } from '@okolo/map-core/money';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useCurrencyCode, useLanguage } from '../../config/settings';
import { spacing } from '../../styles';
import { EmptyState, ListRow, SearchField, Sheet } from '../common';

const COMMON_CODES = ['EUR', 'USD'];

interface CurrencySheetProps {
  value: string;
  onChange(code: string): void;
  onClose(): void;
}

/** Mount it to open it. */
export function CurrencySheet({
  value,
  onChange,
  onClose,
}: CurrencySheetProps): ReactElement {
  const { t } = useTranslation('money');
  const language = useLanguage();
  const ownCode = useCurrencyCode();
  const [query, setQuery] = useState('');

  const currencies = useMemo(
    () =>
      [...new Set([value, ownCode, ...COMMON_CODES, ...CURRENCY_CODES])].map(
        code => ({
          code,
          name: getCurrencyName(code, language),
        }),
      ),
    [value, ownCode, language],
  );
  const searchText = query.trim().toLowerCase();
  const matches = currencies.filter(({ code, name }) =>
    `${code} ${name}`.toLowerCase().includes(searchText),
  );

  return (
    <Sheet isVisible isTall title={t('currency')} onClose={onClose}>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('searchCurrency')}
        style={styles.search}
      />
      <FlatList
        data={matches}
        keyExtractor={currency => currency.code}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState icon="cash-outline" title={t('noCurrency')} />
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.code}
            trailingIcon={item.code === value ? 'checkmark-circle' : null}
            onPress={() => {
              onChange(item.code);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { paddingHorizontal: spacing.lg },
});
