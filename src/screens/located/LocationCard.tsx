import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDistanceTo } from '../map/hooks/useDistanceTo';
import { RouteButton } from '../route/components/RouteButton';
import { defineStyles, radius, spacing } from '../../styles';
import { AppText } from '../../components/common';
import { ThemedMap, type MapPin } from '../../components/map';
import { MetaLine } from './MetaLine';

const ADDRESS_ZOOM = 15.5;
const APPROXIMATE_ZOOM = 13.5;

interface LocationCardProps {
  marker: Pick<MapPin, 'icon' | 'color'>;
  location: MapPin['location'];
  /** Null for a location that is snapped to the grid. */
  address: string | null;
  /** The destination's name in the planner. */
  name: string;
}

/** A small map with the address, the distance and Route, for a detail screen. */
export function LocationCard({
  marker,
  location,
  address,
  name,
}: LocationCardProps): ReactElement {
  const { t } = useTranslation('market');
  const styles = useStyles();
  const distanceM = useDistanceTo(location);
  const pins = useMemo(
    () => [{ id: 'location', location, ...marker }],
    [location, marker],
  );
  return (
    <View style={styles.card}>
      <View style={styles.map}>
        <ThemedMap
          key={`${location.lat},${location.lng}`}
          isInteractive={false}
          pins={pins}
          initialCamera={{
            center: location,
            zoom: address ? ADDRESS_ZOOM : APPROXIMATE_ZOOM,
          }}
        />
      </View>
      <View style={styles.details}>
        <View style={styles.address}>
          <AppText variant="bodyStrong">
            {address ?? t('location.approximate')}
          </AppText>
          <MetaLine
            distanceM={distanceM}
            parts={[!address && t('location.askSeller')]}
            numberOfLines={2}
          />
        </View>
        <RouteButton
          variant="tonal"
          destination={{
            ...location,
            displayName: { primary: name, secondary: address },
          }}
        />
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  map: { height: 150 },
  details: { gap: spacing.md, padding: spacing.lg },
  address: { gap: 2 },
}));
