import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../../auth/sessionStore';
import { ListRow, SectionHeader } from '../../../components/common';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { usePlatform } from '../../../platform';

export function SupportSection(): ReactElement {
  const { t } = useTranslation('profile');
  const { appVersion, model, system } = usePlatform().deviceInfo;
  const { username } = useAccount();
  const { copyText } = useSystemActions();
  const details = `Okolo ${appVersion} · @${username}\n${model} · ${system}`;
  return (
    <View>
      <SectionHeader title={t('settings.support')} />
      <ListRow
        icon="help-buoy-outline"
        title={t('settings.copySupportDetails')}
        subtitle={details}
        trailingIcon="copy-outline"
        hasDivider={false}
        onPress={() => copyText(details)}
      />
    </View>
  );
}
