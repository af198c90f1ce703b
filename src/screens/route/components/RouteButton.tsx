import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../../components/common';
import type { RouteEndpoint } from '../../../guidance/activeTrip';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/types';
import { useRouteEstimate } from '../hooks/useRouteEstimate';
import { ModeIcon } from './ModeIcon';

/** Opens the planner, and shows how long the way takes once that is known. */
export function RouteButton({
  destination,
  variant = 'primary',
  style,
}: {
  destination: RouteEndpoint;
  /** `tonal` is for a screen that has another main action. */
  variant?: 'primary' | 'tonal';
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { t } = useTranslation(['route', 'common']);
  const { formatDuration } = useFormatters();
  const navigation = useAppNavigation();
  const estimate = useRouteEstimate(destination);
  return (
    <Button
      label={
        estimate
          ? t('routeWithDuration', {
              duration: formatDuration(estimate.durationS),
            })
          : t('common:route')
      }
      icon="navigate"
      variant={variant}
      leading={
        estimate && (
          <ModeIcon
            mode={estimate.mode}
            size={18}
            color={variant === 'tonal' ? 'primary' : 'onPrimary'}
          />
        )
      }
      onPress={() =>
        navigation.push('RoutePlanner', { destination, mode: estimate?.mode })
      }
      style={style}
    />
  );
}
