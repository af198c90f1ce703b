import { useTranslation } from 'react-i18next';
import type { BusinessSummary } from '../../api/businesses';
import { useCategoryLabels } from '../place';

/** "Cafe · accepts points", with `extraDetails` after the category. */
export function useBusinessDetails(
  business: BusinessSummary,
  ...extraDetails: (string | null)[]
): string {
  const { t } = useTranslation('business');
  const { getCategoryLabel } = useCategoryLabels();
  return [
    getCategoryLabel(business.category),
    ...extraDetails,
    business.acceptsPoints && t('acceptsPoints'),
  ]
    .filter(Boolean)
    .join(' · ');
}
