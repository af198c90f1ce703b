import { getDisplayName, type DisplayName } from '@okolo/map-core/names';
import { useTranslation } from 'react-i18next';
import { useNameLanguage } from '../../../config/settings';
import type { OfflineArea } from '../../../offline/storage/types';

export function useAreaName({
  name,
  customName,
}: Pick<OfflineArea, 'name' | 'customName'>): DisplayName {
  const { t } = useTranslation('offline');
  const language = useNameLanguage();
  const mapName = name && getDisplayName(name, language);
  if (customName !== null) {
    return { primary: customName, secondary: null };
  }
  return mapName ?? { primary: t('unnamedArea'), secondary: null };
}
