import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ListingSummary } from '../../../../api/listings';
import { Badge } from '../../../../components/common';

interface ListingBadgeProps {
  listing: ListingSummary;
  style?: StyleProp<ViewStyle>;
}

/** Nothing for an active listing. */
export function ListingBadge({
  listing: { status, isHidden },
  style,
}: ListingBadgeProps): ReactElement | null {
  const { t } = useTranslation('market');
  if (isHidden) {
    return <Badge label={t('listing.hidden')} tone="error" style={style} />;
  }
  return status === 'active' ? null : (
    <Badge
      label={t(`listing.statuses.${status}`)}
      tone={status === 'reserved' ? 'warning' : 'neutral'}
      style={style}
    />
  );
}
