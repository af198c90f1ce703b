import {
  computeViewBbox,
  MAP_PALETTES,
  MAXIMUM_MAP_ZOOM,
  MINIMUM_MAP_ZOOM,
  type MapSize,
} from '@okolo/map-core/style';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, UrlTile } from 'react-native-maps';
import { useMapViewHandle } from '../../../components/map/useMapViewHandle';
import type { MapViewProps } from '../../../platform/map';
import {
  createGoogleMapStyle,
  fromCoordinate,
  fromGoogleCamera,
  GOOGLE_ZOOM_OFFSET,
  toGoogleCamera,
} from './conversions';
import {
  GooglePins,
  GooglePolygons,
  GoogleRoutes,
  GoogleUserMarker,
  GoogleWaypoints,
} from './GoogleScene';

export function GoogleMapView({
  ref,
  colorScheme,
  scene,
  initialCamera,
  padding,
  isInteractive,
  onCameraIdle,
  onGesture,
  onPress,
  onLongPress,
  onPinPress,
  onRoutePress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const size = useRef<MapSize>({ width: 0, height: 0 });
  const [googleCamera] = useState(toGoogleCamera(initialCamera));
  const [zoom, setZoom] = useState(initialCamera.zoom);
  const mapStyle = useMemo(
    () => createGoogleMapStyle(colorScheme),
    [colorScheme],
  );

  const markLoaded = useMapViewHandle(ref, (camera, { durationMs }) => {
    // `animateCamera` replaces a duration of 0 with 500 ms.
    if (durationMs === 0) {
      mapRef.current?.setCamera(toGoogleCamera(camera));
    } else {
      mapRef.current?.animateCamera(toGoogleCamera(camera), {
        duration: durationMs,
      });
    }
  });

  // The event's region has no zoom, bearing or pitch, and leaves out the padding.
  async function reportCamera(): Promise<void> {
    if (mapRef.current) {
      const camera = fromGoogleCamera(await mapRef.current.getCamera());
      setZoom(camera.zoom);
      onCameraIdle(camera, computeViewBbox(camera, size.current, padding));
    }
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      customMapStyle={mapStyle}
      userInterfaceStyle={colorScheme}
      loadingBackgroundColor={MAP_PALETTES[colorScheme].land}
      initialCamera={googleCamera}
      mapPadding={padding}
      paddingAdjustmentBehavior="never"
      minZoomLevel={MINIMUM_MAP_ZOOM + GOOGLE_ZOOM_OFFSET}
      maxZoomLevel={MAXIMUM_MAP_ZOOM + GOOGLE_ZOOM_OFFSET}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={isInteractive}
      pitchEnabled={isInteractive}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onLayout={event => {
        size.current = event.nativeEvent.layout;
      }}
      onMapReady={markLoaded}
      onRegionChangeStart={(_, { isGesture }) => isGesture && onGesture()}
      onRegionChangeComplete={reportCamera}
      onPress={({ nativeEvent }) => {
        // Android also reports a marker press to the map.
        if (nativeEvent.action !== 'marker-press') {
          onPress(fromCoordinate(nativeEvent.coordinate));
        }
      }}
      onLongPress={event =>
        onLongPress(fromCoordinate(event.nativeEvent.coordinate))
      }
    >
      {scene.rasterOverlay && (
        // iOS never attaches a changed template, so a new one needs a new element.
        <UrlTile
          key={scene.rasterOverlay.urlTemplate}
          urlTemplate={scene.rasterOverlay.urlTemplate}
        />
      )}
      <GooglePolygons polygons={scene.polygons} />
      <GoogleRoutes
        routes={scene.routes}
        colorScheme={colorScheme}
        onPress={onRoutePress}
      />
      <GooglePins
        clusters={scene.clusters}
        zoom={zoom}
        colorScheme={colorScheme}
        onPress={onPinPress}
      />
      <GoogleWaypoints waypoints={scene.waypoints} />
      {scene.userMarker && <GoogleUserMarker {...scene.userMarker} />}
    </MapView>
  );
}
