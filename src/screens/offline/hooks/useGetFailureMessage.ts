import { MAXIMUM_AREA_SIZE_BYTES } from '@okolo/map-core/chunks';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import type { DownloadFailureCode } from '../../../offline/storage/types';

export function useGetFailureMessage(): (code: DownloadFailureCode) => string {
  const { t } = useTranslation('offline');
  const { formatFileSize } = useFormatters();
  return code =>
    t(`failures.${code}`, { limit: formatFileSize(MAXIMUM_AREA_SIZE_BYTES) });
}
