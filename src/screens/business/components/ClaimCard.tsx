import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Claim } from '../../../api/claims';
import { AppText, Button, Card, ListRow } from '../../../components/common';
import { CategoryIcon } from '../../../components/map';
import { MediaGallery } from '../../../components/media';
import { useCategoryLabels, useDisplayName } from '../../../components/place';
import { PersonRow } from '../../../components/social';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/types';
import { spacing } from '../../../styles';

export type ClaimOutcome = 'approved' | 'rejected';

export function ClaimedPlaceRow({
  place,
  onPress,
}: {
  place: Claim['place'];
  onPress?(): void;
}): ReactElement {
  const { getCategoryLabel } = useCategoryLabels();
  const { primary, secondary } = useDisplayName(place);
  const description = [secondary, getCategoryLabel(place.category)]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow
      title={primary}
      subtitle={[description, place.phone].filter(Boolean).join('\n')}
      leading={<CategoryIcon category={place.category} size={44} />}
      onPress={onPress}
    />
  );
}

export function ClaimCard({
  claim,
  onDecide,
}: {
  claim: Claim;
  onDecide(outcome: ClaimOutcome): void;
}): ReactElement {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  const { formatRelativeTime } = useFormatters();
  return (
    <Card variant="outlined" style={styles.card}>
      <View>
        <ClaimedPlaceRow
          place={claim.place}
          onPress={() => navigation.push('Place', { placeId: claim.place.id })}
        />
        <PersonRow
          person={claim.claimant}
          subtitle={`${claim.business.name} · ${formatRelativeTime(claim.createdAt)}`}
          hasDivider={false}
        />
      </View>
      <AppText selectable>{claim.evidence}</AppText>
      <MediaGallery media={claim.photos} />
      <View style={styles.actions}>
        <Button
          variant="destructive"
          label={t('queue.rejected.action')}
          onPress={() => onDecide('rejected')}
          style={styles.action}
        />
        <Button
          label={t('queue.approved.action')}
          onPress={() => onDecide('approved')}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
