import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnListings } from '../../../api/listings';
import { Button, PagedList } from '../../../components/common';
import { Screen } from '../../../components/layout';
import { useAppNavigation } from '../../../navigation/types';
import { ButtonRow } from '../components/ButtonRow';
import { ListingRow } from './components/ListingRow';

export function OwnListingsScreen(): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useAppNavigation();
  const query = useOwnListings();
  const footer = (
    <ButtonRow>
      <Button
        label={t('home.create')}
        variant="secondary"
        onPress={() => navigation.navigate('NewListing', { kind: 'home' })}
      />
      <Button
        label={t('item.create')}
        onPress={() => navigation.navigate('NewListing', { kind: 'item' })}
      />
    </ButtonRow>
  );
  return (
    <Screen title={t('own.title')} footer={footer}>
      <PagedList
        query={query}
        getKey={listing => listing.id}
        renderItem={listing => (
          <ListingRow
            listing={listing}
            onPress={() =>
              navigation.navigate('Listing', { listingId: listing.id })
            }
          />
        )}
        emptyState={{
          icon: 'pricetag-outline',
          accent: 'amber',
          title: t('own.emptyTitle'),
          message: t('own.emptyMessage'),
        }}
      />
    </Screen>
  );
}
