import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PointsEntry } from '../../../api/points';
import { AppText, ListRow, type IconName } from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/types';

const REASON_ICONS: Record<PointsEntry['reason'], IconName> = {
  signIn: 'sunny-outline',
  trip: 'navigate-outline',
  suggestion: 'map-outline',
  invitation: 'people-outline',
  redemption: 'receipt-outline',
};

export function PointsEntryRow({
  entry,
}: {
  entry: PointsEntry;
}): ReactElement {
  const { t } = useTranslation('points');
  const navigation = useAppNavigation();
  const { formatDate, formatNumber } = useFormatters();
  const { reason, delta, businessName, redemptionId, createdAt } = entry;
  return (
    <ListRow
      icon={REASON_ICONS[reason]}
      title={t(`reasons.${reason}`)}
      subtitle={[businessName, formatDate(createdAt)]
        .filter(Boolean)
        .join(' · ')}
      onPress={
        redemptionId
          ? () => navigation.navigate('Receipt', { redemptionId })
          : undefined
      }
      trailing={
        <AppText
          variant="heading"
          color={delta > 0 ? 'success' : 'onSurface'}
          isNumeric
        >
          {(delta > 0 ? '+' : '−') + formatNumber(Math.abs(delta))}
        </AppText>
      }
    />
  );
}
