import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOwnBusinesses } from '../../../api/businesses';
import type { VisitSource } from '../../../api/businessStatistics';
import { usePlaceOwnership } from '../../../api/claims';
import { BusinessRow } from '../../../components/business';
import { Button, Card, ListRow } from '../../../components/common';
import { useAppNavigation } from '../../../navigation/types';
import { spacing } from '../../../styles';
import { VENUE_ACTIONS } from '../extensions';
import { VisitTracker } from '../visitTracking';

/** The business that owns a place, with its actions. Seeing it counts as a view. */
export function PlaceBusinessSection({
  placeId,
  source,
}: {
  placeId: string;
  source: VisitSource;
}): ReactElement | null {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  const business = usePlaceOwnership(placeId).data?.business;
  const { data: ownBusinesses } = useOwnBusinesses();
  if (!business) {
    return null;
  }
  const businessId = business.id;
  const details = [
    t('page.official'),
    business.acceptsPoints && t('acceptsPoints'),
  ];
  return (
    <VisitTracker businessId={businessId} source={source}>
      <Card variant="outlined" style={styles.card}>
        <BusinessRow
          business={business}
          subtitle={details.filter(Boolean).join(' · ')}
          hasDivider={false}
          onPress={() => navigation.push('Business', { businessId, source })}
        />
      </Card>
      {ownBusinesses?.some(({ id }) => id === businessId) ? (
        <Button
          variant="tonal"
          icon="stats-chart"
          label={t('page.manage')}
          onPress={() =>
            navigation.navigate('BusinessDashboard', { businessId })
          }
        />
      ) : (
        VENUE_ACTIONS.map((Action, index) => (
          <Action key={index} business={business} />
        ))
      )}
    </VisitTracker>
  );
}

/** Offers to claim an unowned place, or leads to the user's pending claim. */
export function ClaimPlaceRow({
  placeId,
}: {
  placeId: string;
}): ReactElement | null {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  const { data: ownership } = usePlaceOwnership(placeId);
  if (!ownership || ownership.isOwned) {
    return null;
  }
  const businessId = ownership.pendingBusinessId;
  return (
    <Card variant="outlined" style={styles.card}>
      {businessId ? (
        <ListRow
          icon="hourglass-outline"
          accent="amber"
          title={t('claim.pending')}
          hasDivider={false}
          onPress={() =>
            navigation.navigate('BusinessDashboard', { businessId })
          }
        />
      ) : (
        <ListRow
          icon="storefront-outline"
          accent="coral"
          title={t('claim.title')}
          subtitle={t('claim.offer')}
          hasDivider={false}
          onPress={() => navigation.navigate('Claim', { placeId })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
