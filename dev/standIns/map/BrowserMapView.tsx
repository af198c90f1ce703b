import {
  createSceneData,
  MAXIMUM_MAP_ZOOM,
  MINIMUM_MAP_ZOOM,
  SCENE_SOURCE_INPUTS,
  TILE_SOURCE_ID,
  toPosition,
  type SceneSourceId,
} from '@okolo/map-core/style';
import { Map as MapLibreMap, type GeoJSONSource } from 'maplibre-gl';
import {
  useEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { MAP_IMAGES } from '../../../assets/map/generated';
import { useMapViewHandle } from '../../../src/components/map/useMapViewHandle';
import type { MapViewProps } from '../../../src/platform/map';
import { createBrowserStyle } from './browserStyle';
import { forwardMapEvents, publishMapState } from './mapEvents';

const CONTAINER_STYLE: CSSProperties = { position: 'absolute', inset: 0 };

function createMap(
  container: HTMLElement,
  getProps: () => MapViewProps,
): MapLibreMap {
  const { initialCamera, padding, isInteractive } = getProps();
  const map = new MapLibreMap({
    container,
    style: createBrowserStyle(getProps()),
    minZoom: MINIMUM_MAP_ZOOM,
    maxZoom: MAXIMUM_MAP_ZOOM,
    interactive: isInteractive,
    attributionControl: false,
    validateStyle: false,
  });
  map.jumpTo({
    ...initialCamera,
    center: toPosition(initialCamera.center),
    padding,
  });
  map.setMissingStyleImageResolver(async name => {
    const image = new Image();
    image.src = String(MAP_IMAGES[name]);
    await image.decode();
    if (!map.hasImage(name)) {
      map.addImage(name, image);
    }
  });
  // Without a listener every failed tile request is logged, which airplane mode makes routine.
  map.on('error', event => 'tile' in event || console.warn(event.error));
  forwardMapEvents(map, getProps);
  publishMapState(map, getProps);
  return map;
}

function updateMap(
  map: MapLibreMap,
  previous: MapViewProps,
  next: MapViewProps,
): void {
  if (
    previous.colorScheme !== next.colorScheme ||
    previous.nameLanguage !== next.nameLanguage ||
    previous.tileSource.tilesUrl !== next.tileSource.tilesUrl ||
    previous.scene.rasterOverlay !== next.scene.rasterOverlay
  ) {
    map.setStyle(createBrowserStyle(next));
    return;
  }
  if (previous.tileSource.revision !== next.tileSource.revision) {
    map.refreshTiles(TILE_SOURCE_ID);
  }
  for (const [sourceId, input] of Object.entries(SCENE_SOURCE_INPUTS)) {
    if (previous.scene[input] !== next.scene[input]) {
      void map
        .getSource<GeoJSONSource>(sourceId)
        ?.setData(createSceneData(sourceId as SceneSourceId, next.scene));
    }
  }
}

/** maplibre-gl with the style, layers and images of the native MapLibre view. */
export function BrowserMapView(props: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const drawnProps = useRef(props);

  const markLoaded = useMapViewHandle(
    props.ref,
    (camera, { durationMs, easing }) =>
      mapRef.current?.easeTo({
        ...camera,
        center: toPosition(camera.center),
        padding: props.padding,
        duration: durationMs,
        ...(easing === 'linear' && { easing: (progress: number) => progress }),
      }),
  );
  const latest = useRef({ props, markLoaded });
  latest.current = { props, markLoaded };

  useEffect(() => {
    const map = createMap(containerRef.current!, () => latest.current.props);
    mapRef.current = map;
    drawnProps.current = latest.current.props;
    void map.once('style.load', () => {
      latest.current.markLoaded();
      setIsLoaded(true);
    });
    return () => map.remove();
  }, []);

  useEffect(() => {
    if (isLoaded) {
      updateMap(mapRef.current!, drawnProps.current, props);
      drawnProps.current = props;
    }
  });

  return (
    <div ref={containerRef} data-testid="map-canvas" style={CONTAINER_STYLE} />
  );
}
