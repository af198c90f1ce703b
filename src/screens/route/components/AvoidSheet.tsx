import {
  AVOIDABLE_FEATURES,
  type AvoidableFeature,
  type RouteFeature,
} from '@okolo/map-core/routing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Sheet,
  SwitchRow,
  type IconName,
  type SheetProps,
} from '../../../components/common';
import { useRoutePreferencesStore } from '../../../guidance/tripStores';

export const FEATURE_ICONS: Record<RouteFeature, IconName> = {
  toll: 'cash-outline',
  motorway: 'speedometer-outline',
  ferry: 'boat-outline',
  unpaved: 'trail-sign-outline',
  private: 'lock-closed-outline',
  steps: 'footsteps-outline',
};

function setAvoided(
  changedFeature: AvoidableFeature,
  isAvoided: boolean,
): void {
  useRoutePreferencesStore.setState(({ avoid }) => ({
    avoid: AVOIDABLE_FEATURES.filter(feature =>
      feature === changedFeature ? isAvoided : avoid.includes(feature),
    ),
  }));
}

export function AvoidSheet(
  props: Pick<SheetProps, 'isVisible' | 'onClose'>,
): ReactElement {
  const { t } = useTranslation('route');
  const avoid = useRoutePreferencesStore(preferences => preferences.avoid);
  return (
    <Sheet title={t('avoid.title')} {...props}>
      <View>
        {AVOIDABLE_FEATURES.map(feature => (
          <SwitchRow
            key={feature}
            icon={FEATURE_ICONS[feature]}
            title={t(`avoid.${feature}`)}
            value={avoid.includes(feature)}
            onChange={isAvoided => setAvoided(feature, isAvoided)}
          />
        ))}
      </View>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('avoid.note')}
      </AppText>
    </Sheet>
  );
}
