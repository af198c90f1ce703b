import type { LatLng } from '@okolo/map-core/geo';
import { formatCoordinates } from '@okolo/map-core/search';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReverseGeocode } from '../../../api/search';
import { AppText, Button, Icon, IconButton } from '../../../components/common';
import { ThemedMap, type ThemedMapHandle } from '../../../components/map';
import { DisplayNameText } from '../../../components/place';
import { defineStyles, radius, spacing } from '../../../styles';
import { useResultName } from '../hooks/useResultName';
import { useUserPuck } from '../hooks/useUserPuck';
import { createPickedLocation, getPointFields } from '../pickedLocation';
import { CLOSE_ZOOM } from '../searchResults';
import type { PickedLocation } from '../useLocationPicker';

const PIN_SIZE = 44;

interface PointPickerProps {
  initialCenter: LatLng;
  onPick(location: PickedLocation): void;
}

/** A map that moves under a fixed pin, with the name of the point below. */
export function PointPicker({
  initialCenter,
  onPick,
}: PointPickerProps): ReactElement {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const mapRef = useRef<ThemedMapHandle>(null);
  const [point, setPoint] = useState(initialCenter);
  const [isMoving, setIsMoving] = useState(false);
  const userMarker = useUserPuck();
  const getName = useResultName();
  const { data, isLoading } = useReverseGeocode(point);
  const result = data?.value;

  return (
    <>
      <View style={styles.map}>
        <ThemedMap
          ref={mapRef}
          initialCamera={{ center: initialCenter, zoom: CLOSE_ZOOM }}
          padding={{ top: radius.sheet, bottom: radius.sheet }}
          userMarker={userMarker}
          onGesture={() => setIsMoving(true)}
          onPress={center => mapRef.current?.moveCamera({ center })}
          onViewportChange={({ center }) => {
            setPoint(center);
            setIsMoving(false);
          }}
        />
        <View style={styles.pinLayer}>
          <View style={styles.pin}>
            <Icon name="location" size={PIN_SIZE} color="primary" />
          </View>
        </View>
        {userMarker && (
          <IconButton
            icon="navigate"
            variant="floating"
            color="routeLine"
            label={t('picker.myLocation')}
            style={styles.locationButton}
            onPress={() =>
              mapRef.current?.moveCamera({ center: userMarker.location })
            }
          />
        )}
      </View>
      <View style={styles.card}>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('picker.moveMap')}
        </AppText>
        <DisplayNameText
          name={
            result
              ? getName(result)
              : { primary: formatCoordinates(point), secondary: null }
          }
          variant="heading"
          numberOfLines={1}
          style={styles.name}
        />
        <Button
          label={t('picker.confirm')}
          isDisabled={isMoving}
          isPending={isLoading}
          onPress={() =>
            onPick(createPickedLocation('map', getPointFields(point, result)))
          }
        />
      </View>
    </>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  map: { flex: 1, marginBottom: -radius.sheet },
  pinLayer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // The tip of the icon, not its middle, marks the centre of the map.
  pin: { marginBottom: PIN_SIZE },
  locationButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: radius.sheet + spacing.xxxl,
  },
  card: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  // Two lines are reserved, so that the map keeps its size when a second name appears.
  name: { minHeight: 56, justifyContent: 'center' },
}));
