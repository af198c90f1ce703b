import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useNearbyListings } from '../../../../api/listings';
import { listPagedItems } from '../../../../api/paging';
import { SectionHeader } from '../../../../components/common';
import { useAppNavigation } from '../../../../navigation/types';
import { spacing } from '../../../../styles';
import { useExploreCenter } from '../../../explore/exploreArea';
import { ListingCard } from './ListingCard';

const MAXIMUM_DISTANCE_M = 50_000;
const MAXIMUM_CARD_COUNT = 8;

export function NearbyHomesSection(): ReactElement | null {
  const { t } = useTranslation(['market', 'common']);
  const navigation = useAppNavigation();
  const { data } = useNearbyListings({ kind: 'home' }, useExploreCenter());
  const homes = listPagedItems(data)
    .filter(home => home.distanceM <= MAXIMUM_DISTANCE_M)
    .slice(0, MAXIMUM_CARD_COUNT);
  if (homes.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader
        title={t('nearbyHomes')}
        action={{
          label: t('common:seeAll'),
          onPress: () => navigation.navigate('Listings', { kind: 'home' }),
        }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cards}
      >
        {homes.map(home => (
          <ListingCard
            key={home.id}
            listing={home}
            aspectRatio={1.15}
            style={styles.card}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  cards: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  card: { width: 164 },
});
