import { useLayoutEffect, type ReactElement } from 'react';
import type { MapViewport } from '../../../components/map';
import { useSelectedLayer } from '../layers';
import type { MapLayer } from '../layers/types';
import { useMapStore } from '../mapStore';

function ContentPublisher({
  layer,
  viewport,
}: {
  layer: MapLayer;
  viewport: MapViewport;
}): null {
  const { pins, polygons, rasterOverlay, isOffline, retry } =
    layer.useContent(viewport);
  useLayoutEffect(() => {
    useMapStore.setState({
      content: { pins, polygons, rasterOverlay, isOffline, retry },
    });
  }, [pins, polygons, rasterOverlay, isOffline, retry]);
  return null;
}

/** Runs the selected layer's hook apart from the map, so that a change of layer remounts the hook and not the map. */
export function LayerContentLoader(): ReactElement | null {
  const layer = useSelectedLayer();
  const viewport = useMapStore(state => state.viewport);
  return (
    viewport && (
      <ContentPublisher key={layer.id} layer={layer} viewport={viewport} />
    )
  );
}
