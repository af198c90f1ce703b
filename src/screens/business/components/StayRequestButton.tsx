import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BusinessSummary } from '../../../api/businesses';
import { Button } from '../../../components/common';
import { useAppNavigation } from '../../../navigation/types';
import { useRecordTap } from '../visitTracking';

export function StayRequestButton({
  business,
}: {
  business: BusinessSummary;
}): ReactElement | null {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  const recordTap = useRecordTap();
  if (!business.isHotel) {
    return null;
  }
  return (
    <Button
      variant="tonal"
      icon="bed-outline"
      label={t('stay.request')}
      onPress={() => {
        recordTap('stay');
        navigation.navigate('StayRequest', { businessId: business.id });
      }}
    />
  );
}
