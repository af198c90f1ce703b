import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  TRIP_REWARD,
  useRemoveTrip,
  useTrips,
  type Trip,
} from '../../api/trips';
import {
  Badge,
  confirmAction,
  IconButton,
  PagedList,
} from '../../components/common';
import { Screen } from '../../components/layout';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';
import { TripHistoryHeader } from './components/TripHistoryHeader';
import { TripRow } from './components/TripRow';

function SavedTripRow({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation('route');
  const removeTrip = useRemoveTrip();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('history.removeTitle'),
      message: t('history.removeMessage'),
      confirmLabel: t('history.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removeTrip.mutate(trip.id);
    }
  }

  return (
    <TripRow
      trip={trip}
      trailing={
        <View style={styles.trailing}>
          <View>
            {trip.awardedPoints > 0 && (
              <Badge
                tone="primary"

                label={`+${trip.awardedPoints}`}
              />
            )}
          </View>
          <IconButton
            icon="close"
            color="onSurfaceVariant"
            label={t('history.remove')}
            onPress={confirmRemoval}
          />
        </View>
      }
    />
  );
}

export function TripHistoryScreen({
  navigation,
}: ScreenProps<'TripHistory'>): ReactElement {
  const { t } = useTranslation('route');
  const { formatDistance } = useFormatters();
  const trips = useTrips();
  return (
    <Screen title={t('history.title')}>
      <PagedList
        query={trips}
        header={<TripHistoryHeader />}
        getKey={trip => trip.id}
        renderItem={trip => <SavedTripRow trip={trip} />}
        emptyState={{
          icon: 'navigate-outline',
          title: t('history.emptyTitle'),
          message: t('history.emptyMessage', {
            distance: formatDistance(TRIP_REWARD.minDistanceM),
          }),
          action: {
            label: t('history.plan'),
            onPress: () => navigation.navigate('RoutePlanner'),
          },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
});
