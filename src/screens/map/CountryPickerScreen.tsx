import { formatDisplayName } from '@okolo/map-core/names';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCountries, type Country } from '../../api/countries';
import {
  EmptyState,
  Icon,
  QueryView,
  SearchField,
  SectionHeader,
} from '../../components/common';
import { Screen } from '../../components/layout/Screen';
import {
  ContentRow,
  DisplayNameText,
  useGetDisplayName,
} from '../../components/place';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';
import { CountryFlag } from './components/CountryFlag';
import { getCountryTarget, listCountryRows } from './countryRules';
import { useCountry, useGetCountryName } from './hooks/useCountry';
import {
  clearSelection,
  setCameraGoal,
  useMapPreferenceStore,
} from './mapStore';

interface CountryListProps {
  countries: Country[];
  searchText: string;
  onSelect(country: Country): void;
}

function CountryList({
  countries,
  searchText,
  onSelect,
}: CountryListProps): ReactElement {
  const { t } = useTranslation('map');
  const getDisplayName = useGetDisplayName();
  const getCountryName = useGetCountryName();
  const currentCode = useCountry()?.code;
  const rows = useMemo(
    () => listCountryRows(countries, searchText, getCountryName),
    [countries, searchText, getCountryName],
  );
  return (
    <FlashList
      data={rows}
      keyExtractor={row => (typeof row === 'string' ? row : row.code)}
      getItemType={row => typeof row}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionHeader
            title={t(`countries.${item}`)}
            style={styles.section}
          />
        ) : (
          <ContentRow
            label={formatDisplayName(getDisplayName(item))}
            leading={<CountryFlag countryCode={item.code} width={33} />}
            onPress={() => onSelect(item)}
          >
            <View style={styles.row}>
              <DisplayNameText
                name={getDisplayName(item)}
                numberOfLines={2}
                style={styles.name}
              />
              {item.code === currentCode && (
                <Icon name="checkmark" color="primary" />
              )}
            </View>
          </ContentRow>
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon="earth-outline"
          title={t('countries.emptyTitle')}
          message={t('countries.emptyMessage')}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}

export function CountryPickerScreen({
  navigation,
}: ScreenProps<'CountryPicker'>): ReactElement {
  const { t } = useTranslation('map');
  const query = useCountries();
  const [searchText, setSearchText] = useState('');

  function chooseCountry(country: Country): void {
    useMapPreferenceStore.setState({ countryCode: country.code });
    clearSelection();
    setCameraGoal(getCountryTarget(country));
    navigation.goBack();
  }

  return (
    <Screen title={t('countries.title')}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('countries.searchPlaceholder')}
        style={styles.search}
      />
      <QueryView query={query}>
        {countries => (
          <CountryList
            countries={countries}
            searchText={searchText}
            onSelect={chooseCountry}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
  list: { paddingHorizontal: spacing.lg },
  section: { marginTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
