import type { LatLng } from '@okolo/map-core/geo';
import {
  clusterPins,
  findExpansionZoom,
  MAP_PALETTES,
  listInseparablePins,
  type CameraTarget,
  type MapCamera,
  type MapPadding,
  type MapPin,
  type MapScene,
  type MapSize,
} from '@okolo/map-core/style';
import {
  useImperativeHandle,
  useMemo,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useNameLanguage } from '../../config/settings';
import { useMapTileSource } from '../../offline/useMapTileSource';
import { usePlatform } from '../../platform';
import { defineStyles, useTheme } from '../../styles';
import { createLayoutHandler } from '../../utils/createLayoutHandler';
import { FollowArrow } from './FollowArrow';
import { MapAttribution } from './MapAttribution';
import {
  useMapCamera,
  type MapViewport,
  type ThemedMapHandle,
} from './useMapCamera';
import { useStableCallback } from './useStableCallback';

/** Clusters are recomputed at these steps, so that a small zoom does not reshuffle them. */
const CLUSTER_ZOOM_STEP = 0.5;
const NONE: never[] = [];

/** Lists are compared by identity: memoise them. */
export interface ThemedMapProps extends Partial<Omit<MapScene, 'clusters'>> {
  ref?: Ref<ThemedMapHandle>;
  initialCamera: CameraTarget;
  /** The edges that other views cover. Targets are framed inside it, and the attribution stands above it. */
  padding?: Partial<MapPadding>;
  /** A camera to glide to whenever it changes. Clear it in `onGesture`. */
  follow?: MapCamera | null;
  pins?: MapPin[];
  selectedPinId?: string | null;
  isInteractive?: boolean;
  style?: StyleProp<ViewStyle>;
  onViewportChange?(viewport: MapViewport): void;
  onGesture?(): void;
  onPress?(location: LatLng): void;
  onLongPress?(location: LatLng): void;
  /** A cluster zooms in until it splits. `inseparablePins` starts with `pin`, and holds the pins that no zoom separates from it. */
  onPinPress?(pin: MapPin, inseparablePins: MapPin[]): void;
  onRoutePress?(routeId: string): void;
}

/** The platform's map in the user's theme and name language, from the server's or the downloaded tiles. */
export function ThemedMap({
  ref,
  initialCamera,
  padding: { top = 0, right = 0, bottom = 0, left = 0 } = {},
  follow = null,
  pins = NONE,
  selectedPinId = null,
  routes = NONE,
  waypoints = NONE,
  polygons = NONE,
  userMarker = null,
  rasterOverlay = null,
  isInteractive = true,
  style,
  ...handlers
}: ThemedMapProps): ReactElement {
  const { MapView } = usePlatform();
  const { scheme } = useTheme();
  const styles = useStyles();
  const nameLanguage = useNameLanguage();
  const tileSource = useMapTileSource();
  const [size, setSize] = useState<MapSize | null>(null);
  const padding = useMemo(
    () => ({ top, right, bottom, left }),
    [top, right, bottom, left],
  );
  const { mapViewRef, camera, moveCamera, reportCamera, releaseTarget } =
    useMapCamera({
      initialTarget: initialCamera,
      size,
      padding,
      follow,
      onViewportChange: handlers.onViewportChange,
    });
  useImperativeHandle(ref, () => ({ moveCamera }), [moveCamera]);

  const clusterZoom =
    Math.floor((camera?.zoom ?? 0) / CLUSTER_ZOOM_STEP) * CLUSTER_ZOOM_STEP;
  const clusters = useMemo(
    () => clusterPins(pins, clusterZoom, selectedPinId),
    [pins, clusterZoom, selectedPinId],
  );

  const handleRoutePress = useStableCallback(handlers.onRoutePress);
  const handlePinPress = useStableCallback((pinId: string) => {
    const cluster = clusters.find(({ pin }) => pin.id === pinId);
    if (cluster) {
      const { pin, members } = cluster;
      handlers.onPinPress?.(pin, listInseparablePins(cluster));
      const zoom = findExpansionZoom(members, clusterZoom);
      if (zoom !== null) {
        moveCamera({ center: pin.location, zoom });
      }
    }
  });

  const hasFollowArrow = follow !== null && userMarker?.kind === 'arrow';
  return (
    <View
      style={[styles.map, !isInteractive && styles.inert, style]}
      onLayout={createLayoutHandler(setSize)}
    >
      {camera && (
        <MapView
          ref={mapViewRef}
          colorScheme={scheme}
          nameLanguage={nameLanguage}
          tileSource={tileSource}
          scene={{
            clusters,
            routes,
            waypoints,
            polygons,
            rasterOverlay,
            userMarker: hasFollowArrow ? null : userMarker,
          }}
          initialCamera={camera}
          padding={padding}
          isInteractive={isInteractive}
          onCameraIdle={reportCamera}
          onGesture={() => {
            releaseTarget();
            handlers.onGesture?.();
          }}
          onPress={location => handlers.onPress?.(location)}
          onLongPress={location => handlers.onLongPress?.(location)}
          onPinPress={handlePinPress}
          onRoutePress={handleRoutePress}
        />
      )}
      {hasFollowArrow && (
        <FollowArrow
          camera={follow}
          heading={userMarker.heading}
          padding={padding}
        />
      )}
      <MapAttribution padding={padding} isLink={isInteractive} />
    </View>
  );
}

const useStyles = defineStyles(({ scheme }) => ({
  // The land colour hides the moment before the first tiles, and a change of map library.
  map: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: MAP_PALETTES[scheme].land,
  },
  inert: { pointerEvents: 'none' },
}));
