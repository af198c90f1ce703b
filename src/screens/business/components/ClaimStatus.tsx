import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLatestClaim, useWithdrawClaim } from '../../../api/claims';
import { Banner, confirmAction, showToast } from '../../../components/common';
import { useGetDisplayName } from '../../../components/place';
import { useAppNavigation } from '../../../navigation/types';
import { useLocationPicker } from '../../search/useLocationPicker';

/** The next step for a business that is not on the map. */
export function ClaimStatus({
  businessId,
}: {
  businessId: string;
}): ReactElement | null {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  const pickLocation = useLocationPicker();
  const getDisplayName = useGetDisplayName();
  const { data: claim } = useLatestClaim(businessId);
  const withdrawClaim = useWithdrawClaim();

  async function choosePlace(): Promise<void> {
    const location = await pickLocation({
      title: t('claim.choosePlace'),
      allowsMyLocation: false,
    });
    if (location?.placeId) {
      navigation.navigate('Claim', { placeId: location.placeId, businessId });
    } else if (location) {
      showToast(t('claim.notAPlace'));
    }
  }

  async function confirmWithdrawal(claimId: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('claim.withdrawTitle'),
      message: t('claim.withdrawMessage'),
      confirmLabel: t('claim.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) {
      withdrawClaim.mutate(claimId);
    }
  }

  if (claim === undefined) {
    return null;
  }
  if (claim?.status === 'pending') {
    return (
      <Banner
        tone="warning"
        icon="hourglass-outline"
        title={t('claim.pending')}
        message={t('claim.pendingMessage', {
          name: getDisplayName(claim.place).primary,
        })}
        onPress={() => confirmWithdrawal(claim.id)}
      />
    );
  }
  if (claim?.status === 'rejected') {
    return (
      <Banner
        tone="error"
        icon="close-circle-outline"
        title={t('claim.rejected')}
        message={claim.reason ?? t('errors.place_owned')}
        onPress={choosePlace}
      />
    );
  }
  return (
    <Banner
      tone="primary"
      icon="location-outline"
      title={t('claim.prompt')}
      message={t('claim.promptMessage')}
      onPress={choosePlace}
    />
  );
}
