import type { EventCategory } from '../../api/events';
import type { IconName } from '../../components/common';
import type { MapPin } from '../../components/map';
import type { AccentName } from '../../styles';

export const EVENT_MARKER: Pick<MapPin, 'icon' | 'color'> = {
  icon: 'ionicons/calendar',
  color: 'pink',
};

export const CATEGORY_APPEARANCES: Record<
  EventCategory,
  { icon: IconName; accent: AccentName }
> = {
  concert: { icon: 'musical-notes', accent: 'purple' },
  fair: { icon: 'storefront', accent: 'amber' },
  children: { icon: 'balloon', accent: 'pink' },
  sport: { icon: 'bicycle', accent: 'green' },
  food: { icon: 'restaurant', accent: 'coral' },
  culture: { icon: 'color-palette', accent: 'blue' },
  meetup: { icon: 'people', accent: 'teal' },
  other: { icon: 'sparkles', accent: 'slate' },
};
