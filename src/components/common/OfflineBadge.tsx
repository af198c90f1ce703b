import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Badge } from './Badge';

/** Marks content that comes from the phone instead of the server. */
export function OfflineBadge({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t('offline')}
      icon="cloud-offline-outline"
      tone="warning"
      style={style}
    />
  );
}
