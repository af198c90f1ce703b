import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { IconName } from '../../components/common';
import type { AppNavigation } from '../../navigation/types';
import type { AccentName } from '../../styles';
import { WeekEventsSection } from '../events/eventSections';
import { NearbyHomesSection } from '../market/listings/components/NearbyHomesSection';

export interface ExploreShortcut {
  labelKey: ParseKeys<'explore'>;
  icon: IconName;
  accent: AccentName;
  openScreen(navigation: AppNavigation): void;
}

/** Shown above the shortcuts. Each renders null when it has nothing to say. */
export const EXPLORE_BANNERS: ComponentType[] = [];

export const EXPLORE_SHORTCUTS: ExploreShortcut[] = [
  {
    labelKey: 'homes',
    icon: 'home',
    accent: 'teal',
    openScreen: navigation => navigation.navigate('Listings', { kind: 'home' }),
  },
  {
    labelKey: 'jobs',
    icon: 'briefcase',
    accent: 'blue',
    openScreen: navigation => navigation.navigate('Jobs'),
  },
  {
    labelKey: 'listings',
    icon: 'pricetag',
    accent: 'amber',
    openScreen: navigation => navigation.navigate('Listings', { kind: 'item' }),
  },
  {
    labelKey: 'events',
    icon: 'calendar',
    accent: 'pink',
    openScreen: navigation => navigation.navigate('Events'),
  },
  {
    labelKey: 'groups',
    icon: 'people',
    accent: 'purple',
    openScreen: navigation => navigation.navigate('Communities'),
  },
  {
    labelKey: 'courses',
    icon: 'school',
    accent: 'green',
    openScreen: navigation => navigation.navigate('Courses'),
  },
];

/** Previews of what is around `useExploreCenter()`. Each has the screen margin, and renders null without content. */
export const EXPLORE_SECTIONS: ComponentType[] = [
  WeekEventsSection,
  NearbyHomesSection,
];
