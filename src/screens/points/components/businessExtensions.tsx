import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../../api/httpClient';
import { Button, ListRow } from '../../../components/common';
import { useAppNavigation } from '../../../navigation/types';

interface BusinessProps {
  business: Schema<'BusinessSummary'>;
}

export function PayWithPointsButton({
  business,
}: BusinessProps): ReactElement | null {
  const { t } = useTranslation('points');
  const navigation = useAppNavigation();
  if (!business.acceptsPoints) {
    return null;
  }
  return (
    <Button
      variant="tonal"
      icon="star-outline"
      label={t('pay.title')}
      onPress={() =>
        navigation.navigate('PayWithPoints', {
          businessId: business.id,
          businessName: business.name,
        })
      }
    />
  );
}

export function ReceiptsRow({ business }: BusinessProps): ReactElement {
  const { t } = useTranslation('points');
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="receipt-outline"
      title={t('receipt.listTitle')}
      onPress={() =>
        navigation.navigate('BusinessReceipts', { businessId: business.id })
      }
    />
  );
}
