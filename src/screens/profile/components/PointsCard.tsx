import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../auth/sessionStore';
import { AppText, Card } from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';

export function PointsCard(): ReactElement {
  const { t } = useTranslation('profile');
  const { points } = useAccount();
  const { formatNumber } = useFormatters();
  return (
    <Card variant="hero">
      <AppText variant="caption" color="onInverseSurfaceVariant">
        {t('points')}
      </AppText>
      <AppText variant="display" color="onInverseSurface" isNumeric>
        {formatNumber(points)}
      </AppText>
      <AppText variant="caption" color="onInverseSurfaceVariant">
        {t('pointsHint')}
      </AppText>
    </Card>
  );
}
