import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../auth/sessionStore';
import { Touchable } from '../../../components/common';
import { useAppNavigation } from '../../../navigation/types';
import { BalanceCard } from '../../points/components/BalanceCard';

export function PointsCard(): ReactElement {
  const { t } = useTranslation('points');
  const navigation = useAppNavigation();
  const { points } = useAccount();
  return (
    <Touchable
      label={`${t('balance')}: ${points}`}
      onPress={() => navigation.navigate('Points')}
    >
      <BalanceCard />
    </Touchable>
  );
}
