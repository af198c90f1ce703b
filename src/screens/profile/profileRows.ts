import type { IconName } from '../../components/common';
import { i18n } from '../../i18n';
import type { AppNavigation } from '../../navigation/types';
import type { AccentName } from '../../styles';

/** In display order. A group without rows is not shown. */
export const PROFILE_GROUPS = ['travel', 'activity', 'account'] as const;

interface ProfileRow {
  group: (typeof PROFILE_GROUPS)[number];
  icon: IconName;
  accent?: AccentName;
  getTitle(): string;
  open(navigation: AppNavigation): void;
}

export const PROFILE_ROWS: ProfileRow[] = [
  {
    group: 'travel',
    icon: 'bookmark-outline',
    accent: 'coral',
    getTitle: () => i18n.t('place:saved.title'),
    open: navigation => navigation.navigate('SavedPlaces'),
  },
  {
    group: 'travel',
    icon: 'cloud-download-outline',
    accent: 'teal',
    getTitle: () => i18n.t('offline:title'),
    open: navigation => navigation.navigate('OfflineMaps'),
  },
  {
    group: 'travel',
    icon: 'trail-sign-outline',
    accent: 'blue',
    getTitle: () => i18n.t('route:history.title'),
    open: navigation => navigation.navigate('TripHistory'),
  },
  {
    group: 'travel',
    icon: 'bed-outline',
    accent: 'purple',
    getTitle: () => i18n.t('business:stay.ownTitle'),
    open: navigation => navigation.navigate('OwnStays'),
  },
  {
    group: 'activity',
    icon: 'storefront-outline',
    accent: 'amber',
    getTitle: () => i18n.t('business:list.title'),
    open: navigation => navigation.navigate('OwnBusinesses'),
  },
  {
    group: 'activity',
    icon: 'pricetag-outline',
    accent: 'amber',
    getTitle: () => i18n.t('market:own.title'),
    open: navigation => navigation.navigate('OwnListings'),
  },
  {
    group: 'activity',
    icon: 'document-text-outline',
    accent: 'blue',
    getTitle: () => i18n.t('market:resume.own'),
    open: navigation => navigation.navigate('OwnResume'),
  },
  {
    group: 'activity',
    icon: 'people-outline',
    accent: 'purple',
    getTitle: () => i18n.t('communities:title'),
    open: navigation => navigation.navigate('Communities', { tab: 'own' }),
  },
  {
    group: 'activity',
    icon: 'calendar-outline',
    accent: 'pink',
    getTitle: () => i18n.t('events:own.title'),
    open: navigation => navigation.navigate('OwnEvents'),
  },
  {
    group: 'account',
    icon: 'settings-outline',
    getTitle: () => i18n.t('profile:settings.title'),
    open: navigation => navigation.navigate('Settings'),
  },
];
