import type { ConsentKind } from '../../api/account';
import type { IconName } from '../../components/common';

export const CONSENT_ICONS: Record<ConsentKind, IconName> = {
  location: 'navigate-outline',
  analytics: 'stats-chart-outline',
  marketing: 'megaphone-outline',
};

export const CONSENT_KINDS = Object.keys(CONSENT_ICONS) as ConsentKind[];
