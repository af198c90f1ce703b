import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHotelStays, type StayFilter } from '../../api/stays';
import { PagedList, SegmentedControl } from '../../components/common';
import { Screen } from '../../components/layout';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';
import { StayCard } from './components/StayCard';

const FILTERS: StayFilter[] = ['all', 'new'];

export function HotelStaysScreen({
  route,
}: ScreenProps<'HotelStays'>): ReactElement {
  const { t } = useTranslation('business');
  const [filter, setFilter] = useState<StayFilter>('all');
  const query = useHotelStays(route.params.businessId, filter);
  return (
    <Screen title={t('stay.listTitle')}>
      <View style={styles.filter}>
        <SegmentedControl<StayFilter>
          options={FILTERS.map(value => ({
            value,
            label: t(`stay.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <PagedList
        key={filter}
        query={query}
        getKey={request => request.id}
        renderItem={request => <StayCard request={request} side="hotel" />}
        emptyState={{
          icon: 'bed-outline',
          title: t(filter === 'new' ? 'stay.noneNew' : 'stay.empty'),
          message: t('stay.hotelEmptyMessage'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { padding: spacing.lg, paddingBottom: spacing.xs },
});
