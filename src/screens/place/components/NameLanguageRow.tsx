import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common';
import { useLanguage, useNameLanguage } from '../../../config/settings';
import { useAppNavigation } from '../../../navigation/types';
import { getLanguageLabel } from '../languages';

/** The row in Settings. */
export function NameLanguageRow(): ReactElement {
  const { t } = useTranslation('place');
  const navigation = useAppNavigation();
  const label = getLanguageLabel(useNameLanguage(), useLanguage());
  return (
    <ListRow
      icon="text-outline"
      title={t('nameLanguage.title')}
      subtitle={label}
      onPress={() => navigation.navigate('NameLanguage')}
    />
  );
}
