import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { NearbyListing } from '../../../../api/listings';
import { AppText, Touchable } from '../../../../components/common';
import { MetaLine } from '../../../located';
import { useAppNavigation } from '../../../../navigation/types';
import { defineStyles, radius, spacing } from '../../../../styles';
import { useMarketText } from '../../useMarketText';
import { ListingBadge } from './ListingBadge';
import { ListingPhoto } from './ListingPhoto';
import { ListingPrice } from './ListingPrice';

interface ListingCardProps {
  listing: NearbyListing;
  aspectRatio: number;
  style?: StyleProp<ViewStyle>;
}

export function ListingCard({
  listing,
  aspectRatio,
  style,
}: ListingCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatPrice, listHomeFacts } = useMarketText();
  const price = formatPrice(listing);
  return (
    <Touchable
      label={[listing.title, price, listing.address].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Listing', { listingId: listing.id })}
      style={style}
    >
      <ListingPhoto
        listing={listing}
        iconSize={44}
        style={[styles.photo, { aspectRatio }]}
      >
        <View style={styles.overlay}>
          <View style={styles.pricePill}>
            <ListingPrice listing={listing} variant="captionStrong" />
          </View>
          <ListingBadge listing={listing} />
        </View>
      </ListingPhoto>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {listing.title}
        </AppText>
        <MetaLine parts={[listing.address]} />
        <MetaLine
          distanceM={listing.distanceM}
          parts={listHomeFacts(listing)}
        />
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  photo: { width: '100%', borderRadius: radius.image },
  overlay: {
    position: 'absolute',
    inset: spacing.sm,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  pricePill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  text: { gap: 1, paddingTop: spacing.sm, paddingHorizontal: 2 },
}));
