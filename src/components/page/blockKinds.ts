import type { Audience, ContactKind } from '@okolo/map-core/pages';
import type { BlockKind } from '../../api/pages';
import type { AccentName } from '../../styles';
import type { IconName } from '../common';

export const BLOCK_ICONS: Record<
  BlockKind,
  { icon: IconName; accent: AccentName }
> = {
  text: { icon: 'document-text-outline', accent: 'blue' },
  gallery: { icon: 'images-outline', accent: 'pink' },
  services: { icon: 'pricetags-outline', accent: 'amber' },
  contacts: { icon: 'call-outline', accent: 'green' },
  links: { icon: 'link-outline', accent: 'purple' },
};

export const BLOCK_KINDS = Object.keys(BLOCK_ICONS) as BlockKind[];

export const CONTACT_ICONS: Record<ContactKind, IconName> = {
  phone: 'call-outline',
  email: 'mail-outline',
  messenger: 'paper-plane-outline',
  site: 'globe-outline',
};

export const AUDIENCE_ICONS: Record<Audience, IconName> = {
  everyone: 'earth-outline',
  followers: 'people-outline',
  me: 'lock-closed-outline',
};
