import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/common';
import { useDownloadSettings } from '../../../offline/downloadSettings';

export function WifiOnlyRow(): ReactElement {
  const { t } = useTranslation('offline');
  return (
    <SwitchRow
      icon="wifi-outline"
      title={t('wifiOnly.title')}
      subtitle={t('wifiOnly.subtitle')}
      hasDivider={false}
      value={useDownloadSettings(settings => settings.isWifiOnly)}
      onChange={isWifiOnly => useDownloadSettings.setState({ isWifiOnly })}
    />
  );
}
