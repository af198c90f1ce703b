import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useDeleteListing,
  useListing,
  useSetListingStatus,
  type Listing,
} from '../../../api/listings';
import { useAccount } from '../../../auth/sessionStore';
import {
  AppText,
  Banner,
  Button,
  IconButton,
  isAccessError,
  QueryView,
  SegmentedControl,
} from '../../../components/common';
import { Screen, ScreenScroll } from '../../../components/layout';
import { LocationCard, MetaLine } from '../../located';
import { MediaGallery } from '../../../components/media';
import { PersonRow, ReportSheet } from '../../../components/social';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation, type ScreenProps } from '../../../navigation/types';
import { radius, spacing } from '../../../styles';
import { MessageButton } from '../../messages/components/MessageButton';
import { APPEARANCES } from '../appearance';
import { DeleteButton } from '../components/DeleteButton';
import { ShareButton } from '../components/ShareButton';
import { useMarketText } from '../useMarketText';
import { ListingBadge } from './components/ListingBadge';
import { ListingPhoto } from './components/ListingPhoto';
import { ListingPrice } from './components/ListingPrice';

const STATUSES = ['active', 'reserved', 'closed'] as const;

function useIsSeller(listing: Listing): boolean {
  return listing.seller.id === useAccount().id;
}

function HeaderActions({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('market');
  const { formatPrice } = useMarketText();
  const isSeller = useIsSeller(listing);
  const deleteListing = useDeleteListing(listing.id);
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <ShareButton
        text={`${listing.title} · ${formatPrice(listing)}`}
        path={`/listing/${listing.id}`}
      />
      {isSeller ? (
        <DeleteButton kind="listing" mutation={deleteListing} />
      ) : (
        <IconButton
          icon="flag-outline"
          label={t('listing.report')}
          onPress={() => setIsReporting(true)}
        />
      )}
      {isReporting && (
        <ReportSheet
          target={{ targetKind: 'listing', targetId: listing.id }}
          onClose={() => setIsReporting(false)}
        />
      )}
    </>
  );
}

function MainAction({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const navigation = useAppNavigation();
  const isSeller = useIsSeller(listing);
  const setStatus = useSetListingStatus(listing.id);
  if (isSeller) {
    return (
      <>
        <SegmentedControl
          options={STATUSES.map(value => ({
            value,
            label: t(`listing.statuses.${value}`),
          }))}
          value={setStatus.isPending ? setStatus.variables : listing.status}
          onChange={status => setStatus.mutate(status)}
        />
        <Button
          label={t('common:edit')}
          icon="create-outline"
          onPress={() =>
            navigation.navigate('EditListing', { listingId: listing.id })
          }
        />
      </>
    );
  }
  return listing.status === 'closed' ? (
    <Banner icon="lock-closed-outline" message={t('errors.listing_closed')} />
  ) : (
    <MessageButton
      label={t(`${listing.kind}.chat`)}
      recipient={{ subject: { kind: 'listing', id: listing.id } }}
    />
  );
}

function ListingDetails({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useAppNavigation();
  const { formatRelativeTime } = useFormatters();
  const { listHomeFacts } = useMarketText();
  const { kind, title, address, description, media, seller } = listing;
  return (
    <ScreenScroll>
      {listing.isHidden && (
        <Banner
          icon="eye-off-outline"
          tone="error"
          message={t('listing.hiddenMessage')}
        />
      )}
      {media.length > 0 ? (
        <MediaGallery media={media} />
      ) : (
        <ListingPhoto
          listing={listing}
          iconSize={56}
          style={styles.placeholder}
        />
      )}
      <View style={styles.heading}>
        <ListingBadge listing={listing} style={styles.badge} />
        <ListingPrice listing={listing} variant="display" />
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <MetaLine
          parts={[
            address,
            ...listHomeFacts(listing),
            formatRelativeTime(listing.createdAt),
          ]}
          numberOfLines={3}
        />
      </View>
      {description ? <AppText selectable>{description}</AppText> : null}
      <PersonRow
        person={seller}
        subtitle={t(`${kind}.seller`)}
        hasDivider={false}
        onPress={() => navigation.push('Person', { username: seller.username })}
      />
      <LocationCard
        marker={APPEARANCES[kind].marker}
        location={listing.location}
        address={address}
        name={title}
      />
    </ScreenScroll>
  );
}

export function ListingScreen({ route }: ScreenProps<'Listing'>): ReactElement {
  const query = useListing(route.params.listingId);
  const listing = isAccessError(query.error) ? undefined : query.data;
  return (
    <Screen
      actions={listing && <HeaderActions listing={listing} />}
      footer={listing && <MainAction listing={listing} />}
    >
      <QueryView query={query}>
        {data => <ListingDetails listing={data} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { height: 150, borderRadius: radius.image },
  heading: { gap: spacing.xs },
  badge: { alignSelf: 'flex-start' },
});
