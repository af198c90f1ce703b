import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListing } from '../../../api/listings';
import { useCurrencyCode, useLanguage } from '../../../config/settings';
import type { ScreenProps } from '../../../navigation/types';
import { PendingScreen } from '../components/PendingScreen';
import { ListingEditor } from './components/ListingEditor';
import { createEmptyValues, getListingValues } from './listingForm';

export function NewListingScreen({
  route,
}: ScreenProps<'NewListing'>): ReactElement {
  return (
    <ListingEditor
      defaultValues={createEmptyValues(route.params.kind, useCurrencyCode())}
    />
  );
}

export function EditListingScreen({
  route,
}: ScreenProps<'EditListing'>): ReactElement {
  const { t } = useTranslation('market');
  const language = useLanguage();
  const query = useListing(route.params.listingId);
  return query.data ? (
    <ListingEditor
      listingId={query.data.id}
      defaultValues={getListingValues(query.data, language)}
    />
  ) : (
    <PendingScreen title={t('listing.edit')} query={query} />
  );
}
