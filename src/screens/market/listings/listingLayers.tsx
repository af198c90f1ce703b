import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useViewportListings,
  type ListingKind,
  type ListingSummary,
} from '../../../api/listings';
import { LayerHeader, MetaLine, useLayerCenter } from '../../located';
import type { MapPin, MapViewport } from '../../../components/map';
import { useFormatMoney } from '../../../components/money';
import { useAppNavigation } from '../../../navigation/types';
import { radius, spacing } from '../../../styles';
import { PreviewCard } from '../../map/components/PreviewCard';
import { SheetList } from '../../map/components/SheetList';
import { useDistanceTo } from '../../map/hooks/useDistanceTo';
import {
  defineMapLayer,
  type LayerContent,
  type MapLayer,
} from '../../map/layers/types';
import { selectPin } from '../../map/mapStore';
import { APPEARANCES, LISTING_LAYER_IDS } from '../appearance';
import { ShareButton } from '../components/ShareButton';
import { updateFilter, useFilter, useRequestFilter } from '../filterStore';
import { useMarketText } from '../useMarketText';
import { ListingBadge } from './components/ListingBadge';
import { ListingFilters } from './components/ListingFilters';
import { ListingPhoto } from './components/ListingPhoto';
import { ListingPrice } from './components/ListingPrice';
import { ListingRow } from './components/ListingRow';
import { useListingList } from './useListingList';

type ListingPin = MapPin & { listing: ListingSummary };

function createListingPin(listing: ListingSummary, price: string): ListingPin {
  const { id, kind, location, title } = listing;
  const text = kind === 'home' ? { label: price } : { title, subtitle: price };
  return { id, location, listing, ...APPEARANCES[kind].marker, ...text };
}

function useListingPins(
  kind: ListingKind,
  { bbox }: MapViewport,
): LayerContent<ListingPin> {
  const formatMoney = useFormatMoney();
  const { items, retry } = useViewportListings(
    { ...useRequestFilter(kind), kind },
    bbox,
  );
  const pins = useMemo(
    () =>
      (items ?? []).map(listing =>
        createListingPin(listing, formatMoney(listing.price)),
      ),
    [items, formatMoney],
  );
  return { pins, retry };
}

function ListingPreviewCard({
  pin: { listing, location },
}: {
  pin: ListingPin;
}): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useAppNavigation();
  const { formatPrice, listHomeFacts } = useMarketText();
  const distanceM = useDistanceTo(location);
  return (
    <PreviewCard
      name={{ primary: listing.title, secondary: null }}
      location={location}
      onOpen={() => navigation.navigate('Listing', { listingId: listing.id })}
      actions={
        <ShareButton
          variant="square"
          text={`${listing.title} · ${formatPrice(listing)}`}
          path={`/listing/${listing.id}`}
        />
      }
    >
      <View style={styles.summary}>
        <ListingPhoto listing={listing} iconSize={28} style={styles.photo} />
        <View style={styles.text}>
          <ListingPrice listing={listing} />
          <MetaLine parts={[listing.address ?? t('location.approximate')]} />
          <MetaLine distanceM={distanceM} parts={listHomeFacts(listing)} />
          <ListingBadge listing={listing} style={styles.badge} />
        </View>
      </View>
    </PreviewCard>
  );
}

function ListingLayerHeader({ kind }: { kind: ListingKind }): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useAppNavigation();
  return (
    <LayerHeader
      title={t(`${kind}.title`)}
      searchText={useFilter(kind).query ?? ''}
      onClearSearch={() => updateFilter(kind, { query: undefined })}
      onOpenSearch={() => navigation.navigate('Listings', { kind })}
    >
      <ListingFilters kind={kind} />
    </LayerHeader>
  );
}

function ListingLayerList({ kind }: { kind: ListingKind }): ReactElement {
  const formatMoney = useFormatMoney();
  return (
    <SheetList
      {...useListingList(kind, useLayerCenter())}
      getKey={listing => listing.id}
      renderItem={listing => (
        <ListingRow
          listing={listing}
          onPress={() =>
            selectPin(createListingPin(listing, formatMoney(listing.price)))
          }
        />
      )}
    />
  );
}

function createListingLayer(kind: ListingKind): MapLayer {
  return defineMapLayer<ListingPin>({
    id: LISTING_LAYER_IDS[kind],
    icon: APPEARANCES[kind].outlineIcon,
    selectedIcon: APPEARANCES[kind].icon,
    useContent: viewport => useListingPins(kind, viewport),
    PreviewCard: ListingPreviewCard,
    browser: {
      Header: () => <ListingLayerHeader kind={kind} />,
      List: () => <ListingLayerList kind={kind} />,
    },
  });
}

export const homesLayer = createListingLayer('home');
export const listingsLayer = createListingLayer('item');

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
  },
  photo: { width: 84, height: 72, borderRadius: radius.control },
  text: { flex: 1, gap: 2 },
  badge: { alignSelf: 'flex-start' },
});
