import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Badge } from '../../../components/common';

const BADGE_STYLES = {
  admin: { tone: 'primary', icon: 'shield-checkmark' },
  member: { tone: 'success', icon: 'checkmark' },
  requested: { tone: 'warning', icon: 'time-outline' },
} as const;

interface MembershipBadgeProps {
  membership: keyof typeof BADGE_STYLES;
  style?: StyleProp<ViewStyle>;
}

export function MembershipBadge({
  membership,
  style,
}: MembershipBadgeProps): ReactElement {
  const { t } = useTranslation('communities');
  return (
    <Badge
      {...BADGE_STYLES[membership]}
      label={t(`memberships.${membership}`)}
      style={style}
    />
  );
}
