import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/common';

interface NearbySwitchProps {
  value: boolean;
  onChange(value: boolean): void;
}

export function NearbySwitch(props: NearbySwitchProps): ReactElement {
  const { t } = useTranslation('feed');
  return (
    <SwitchRow
      icon="navigate-outline"
      title={t('composer.sharesLocation')}
      subtitle={t('composer.sharesLocationHint')}
      hasDivider={false}
      {...props}
    />
  );
}
