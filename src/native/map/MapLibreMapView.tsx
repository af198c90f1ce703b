import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map,
  RasterSource,
  type CameraRef,
  type GeoJSONSourceProps,
  type LngLat,
} from '@maplibre/maplibre-react-native';
import type { LatLng } from '@okolo/map-core/geo';
import {
  createMapStyle,
  createSceneData,
  createSceneLayerGroups,
  findPressTarget,
  FIRST_LABEL_LAYER_ID,
  MAXIMUM_MAP_ZOOM,
  MINIMUM_MAP_ZOOM,
  normalizeBbox,
  PRESSABLE_SOURCE_IDS,
  RASTER_TILE_SIZE,
  SCENE_SOURCE_INPUTS,
  toPosition,
  type MapScene,
  type SceneLayerGroup,
} from '@okolo/map-core/style';
import {
  memo,
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { MAP_IMAGES } from '../../../assets/map/generated';
import { useMapViewHandle } from '../../components/map/useMapViewHandle';
import type { MapViewProps } from '../../platform/map';

type SourcePressHandler = NonNullable<GeoJSONSourceProps['onPress']>;

interface SceneSourceProps {
  group: SceneLayerGroup;
  scene: MapScene;
  onPress: SourcePressHandler;
}

function toLatLng([lng, lat]: LngLat): LatLng {
  return { lat, lng };
}

// Every render of a source sends its data to the native map, so it renders only when its input changes.
const SceneSource = memo(
  ({
    group: { sourceId, isBelowLabels, layers },
    scene,
    onPress,
  }: SceneSourceProps) => (
    <GeoJSONSource
      id={sourceId}
      data={createSceneData(sourceId, scene)}
      onPress={PRESSABLE_SOURCE_IDS.includes(sourceId) ? onPress : undefined}
    >
      {layers.map(layer => (
        <Layer
          key={layer.id}
          {...layer}
          beforeId={isBelowLabels ? FIRST_LABEL_LAYER_ID : undefined}
        />
      ))}
    </GeoJSONSource>
  ),
  (previous, next) => {
    const input = SCENE_SOURCE_INPUTS[next.group.sourceId];
    return (
      previous.group === next.group &&
      previous.onPress === next.onPress &&
      previous.scene[input] === next.scene[input]
    );
  },
);

export function MapLibreMapView({
  ref,
  colorScheme,
  nameLanguage,
  tileSource: { tilesUrl, glyphsUrl },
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
  const cameraRef = useRef<CameraRef>(null);
  const [initialViewState] = useState({
    ...initialCamera,
    center: toPosition(initialCamera.center),
    padding,
  });
  const mapStyle = useMemo(
    () =>
      JSON.stringify(
        createMapStyle({
          colorScheme,
          nameLanguage,
          tileSource: { tilesUrl, glyphsUrl },
        }),
      ),
    [colorScheme, nameLanguage, tilesUrl, glyphsUrl],
  );
  const layerGroups = useMemo(
    () => createSceneLayerGroups(colorScheme),
    [colorScheme],
  );

  const markLoaded = useMapViewHandle(ref, (camera, { durationMs, easing }) => {
    const stop = { ...camera, center: toPosition(camera.center), padding };
    if (durationMs === 0) {
      cameraRef.current?.jumpTo(stop);
    } else {
      cameraRef.current?.easeTo({ ...stop, duration: durationMs, easing });
    }
  });

  const handleSourcePress = useCallback<SourcePressHandler>(
    event => {
      event.stopPropagation();
      const { features, lngLat } = event.nativeEvent;
      const target = findPressTarget(features, toLatLng(lngLat));
      if (target) {
        (target.kind === 'pin' ? onPinPress : onRoutePress)(target.id);
      }
    },
    [onPinPress, onRoutePress],
  );

  return (
    <Map
      mapStyle={mapStyle}
      // A SurfaceView ignores rounded corners and flashes black during screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={isInteractive}
      touchPitch={isInteractive}
      onDidFinishLoadingStyle={markLoaded}
      onPress={event => onPress(toLatLng(event.nativeEvent.lngLat))}
      onLongPress={event => onLongPress(toLatLng(event.nativeEvent.lngLat))}
      onRegionWillChange={({ nativeEvent }) => {
        // Android also sets `userInteraction` for the app's own animations (CameraChangeTracker.kt).
        if (nativeEvent.userInteraction && !nativeEvent.animated) {
          onGesture();
        }
      }}
      onRegionDidChange={({
        nativeEvent: { center, zoom, bearing, pitch, bounds },
      }) =>
        onCameraIdle(
          { center: toLatLng(center), zoom, bearing, pitch },
          normalizeBbox(bounds),
        )
      }
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={MINIMUM_MAP_ZOOM}
        maxZoom={MAXIMUM_MAP_ZOOM}
      />
      <Images images={MAP_IMAGES} />
      {scene.rasterOverlay && (
        <RasterSource
          key={scene.rasterOverlay.urlTemplate}
          tiles={[scene.rasterOverlay.urlTemplate]}
          tileSize={RASTER_TILE_SIZE}
        >
          <Layer type="raster" beforeId={FIRST_LABEL_LAYER_ID} />
        </RasterSource>
      )}
      {layerGroups.map(group => (
        <SceneSource
          key={group.sourceId}
          group={group}
          scene={scene}
          onPress={handleSourcePress}
        />
      ))}
    </Map>
  );
}
