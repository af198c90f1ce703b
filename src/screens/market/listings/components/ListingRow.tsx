import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ListingSummary } from '../../../../api/listings';
import { AppText } from '../../../../components/common';
import { MetaLine } from '../../../located';
import { ContentRow } from '../../../../components/place';
import { radius, spacing } from '../../../../styles';
import { useMarketText } from '../../useMarketText';
import { ListingBadge } from './ListingBadge';
import { ListingPhoto } from './ListingPhoto';
import { ListingPrice } from './ListingPrice';

interface ListingRowProps {
  listing: ListingSummary & { distanceM?: number };
  onPress(): void;
}

export function ListingRow({
  listing,
  onPress,
}: ListingRowProps): ReactElement {
  const { formatPrice } = useMarketText();
  return (
    <ContentRow
      label={`${listing.title}, ${formatPrice(listing)}`}
      leading={
        <ListingPhoto listing={listing} iconSize={28} style={styles.photo} />
      }
      onPress={onPress}
    >
      <ListingPrice listing={listing} />
      <AppText numberOfLines={1}>{listing.title}</AppText>
      <MetaLine distanceM={listing.distanceM} parts={[listing.address]} />
      <ListingBadge listing={listing} style={styles.badge} />
    </ContentRow>
  );
}

const styles = StyleSheet.create({
  photo: { width: 76, height: 76, borderRadius: radius.control },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
