import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getTripDurationS, type FinishedTrip } from '../../../api/trips';
import { ListRow } from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { defineStyles, radius } from '../../../styles';
import { ModeIcon } from './ModeIcon';

interface TripRowProps {
  trip: FinishedTrip;
  trailing: ReactNode;
  onPress?(): void;
}

export function TripRow({
  trip,
  trailing,
  onPress,
}: TripRowProps): ReactElement {
  const { t } = useTranslation('route');
  const styles = useStyles();
  const { formatDate, formatDistance, formatDuration, formatTime } =
    useFormatters();
  const figures = [
    formatDistance(trip.distanceM),
    formatDuration(getTripDurationS(trip)),
  ].join(' · ');
  return (
    <ListRow
      title={trip.destinationName || t('mapPoint')}
      subtitle={`${figures}\n${formatDate(trip.startedAt)}, ${formatTime(trip.startedAt)}${trip.outcome === 'stopped' ? ` · ${t('history.stopped')}` : ''}`}
      leading={
        <View
          accessible
          role="img"
          aria-label={t(`mode.${trip.mode}`)}
          style={styles.icon}
        >
          <ModeIcon mode={trip.mode} size={24} />
        </View>
      }
      trailing={trailing}
      trailingIcon={null}
      onPress={onPress}
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  icon: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
