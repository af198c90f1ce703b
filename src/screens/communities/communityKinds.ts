import type { CommunityKind } from '../../api/communities';
import type { IconName } from '../../components/common';
import type { AccentName } from '../../styles';

export const COMMUNITY_KINDS = ['group', 'club', 'organisation'] as const;

export const COMMUNITY_KIND_STYLES: Record<
  CommunityKind,
  { icon: IconName; accent: AccentName }
> = {
  group: { icon: 'people', accent: 'purple' },
  club: { icon: 'flag', accent: 'teal' },
  organisation: { icon: 'business', accent: 'blue' },
};
