import type { IconName } from '../../components/common';
import type { MapPin } from '../../components/map';
import type { AccentName } from '../../styles';

interface Appearance {
  icon: IconName;
  outlineIcon: IconName;
  accent: AccentName;
  marker: Pick<MapPin, 'icon' | 'color'>;
}

export const APPEARANCES = {
  home: {
    icon: 'home',
    outlineIcon: 'home-outline',
    accent: 'teal',
    marker: { icon: 'ionicons/home', color: 'teal' },
  },
  item: {
    icon: 'pricetag',
    outlineIcon: 'pricetag-outline',
    accent: 'amber',
    marker: { icon: 'ionicons/pricetag', color: 'orange' },
  },
  vacancy: {
    icon: 'briefcase',
    outlineIcon: 'briefcase-outline',
    accent: 'blue',
    marker: { icon: 'ionicons/briefcase', color: 'blue' },
  },
} satisfies Record<string, Appearance>;

export const LISTING_LAYER_IDS = { home: 'homes', item: 'listings' } as const;
