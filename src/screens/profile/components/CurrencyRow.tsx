import { getCurrencyName } from '@okolo/map-core/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common';
import { CurrencySheet } from '../../../components/money';
import {
  useCurrencyCode,
  useLanguage,
  useSettingsStore,
} from '../../../config/settings';

export function CurrencyRow(): ReactElement {
  const { t } = useTranslation('profile');
  const language = useLanguage();
  const currencyCode = useCurrencyCode();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="cash-outline"
        title={t('settings.currency')}
        subtitle={getCurrencyName(currencyCode, language)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CurrencySheet
          value={currencyCode}
          onChange={value => useSettingsStore.setState({ currencyCode: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
