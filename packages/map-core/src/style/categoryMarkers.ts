import { CATEGORIES, isCategory, type CategoryGroup } from '../categories';
import type { MapIconName } from './features';
import type { MarkerColor } from './markerColors';

export interface MarkerSymbol {
  icon: MapIconName;
  color: MarkerColor;
}

export const CATEGORY_GROUP_MARKERS: Record<CategoryGroup, MarkerSymbol> = {
  food: { icon: 'maki/restaurant', color: 'orange' },
  shopping: { icon: 'maki/shop', color: 'blue' },
  lodging: { icon: 'maki/lodging', color: 'indigo' },
  sights: { icon: 'maki/attraction', color: 'purple' },
  nature: { icon: 'maki/park', color: 'green' },
  leisure: { icon: 'maki/theatre', color: 'pink' },
  health: { icon: 'maki/hospital', color: 'red' },
  transport: { icon: 'maki/bus', color: 'teal' },
  services: { icon: 'maki/bank', color: 'slate' },
  community: { icon: 'maki/town-hall', color: 'brown' },
};

/** A category that a newer server has added is drawn as `other`. */
export function getCategoryMarker(category: string): MarkerSymbol {
  const { icon, group } = CATEGORIES[isCategory(category) ? category : 'other'];
  return { icon, color: CATEGORY_GROUP_MARKERS[group].color };
}
