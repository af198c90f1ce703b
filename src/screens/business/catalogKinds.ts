import type { CatalogItemKind } from '@okolo/map-core/business';
import { CATEGORIES, type CategoryGroup } from '@okolo/map-core/categories';
import type { BusinessSummary } from '../../api/businesses';
import type { CatalogItem } from '../../api/catalog';
import type { IconName } from '../../components/common';

export const CATALOG_ICONS: Record<CatalogItemKind, IconName> = {
  menu: 'restaurant-outline',
  good: 'bag-handle-outline',
  service: 'construct-outline',
  price: 'pricetags-outline',
};

const KINDS_BY_GROUP: Partial<Record<CategoryGroup, CatalogItemKind>> = {
  food: 'menu',
  shopping: 'good',
  services: 'service',
  health: 'service',
};

/** A catalogue is named after its first item, and an empty one after the trade of the business. */
export function getCatalogKind(
  business: BusinessSummary,
  items: CatalogItem[] = [],
): CatalogItemKind {
  return (
    items[0]?.kind ??
    KINDS_BY_GROUP[CATEGORIES[business.category].group] ??
    'price'
  );
}
