import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createLayoutHandler } from '../../utils/createLayoutHandler';
import { BrowseSheet } from './components/BrowseSheet';
import { LayerContentLoader } from './components/LayerContentLoader';
import { MapCanvas } from './components/MapCanvas';
import { MapControls } from './components/MapControls';
import { MapHeader } from './components/MapHeader';
import { PreviewSheet } from './components/PreviewSheet';
import { StatusBarScrim } from './components/StatusBarScrim';
import { useSelectedLayer } from './layers';
import { useSelectedPlaceLoader } from './layers/places/useSelectedPlaceLoader';
import { useMapStore } from './mapStore';

export function MapScreen(): ReactElement {
  const { id: layerId, browser } = useSelectedLayer();
  const selection = useMapStore(state => state.selection);
  const [height, setHeight] = useState(0);
  useSelectedPlaceLoader();

  // The tab unmounts only at sign-out, and the next user must not see this one's selection.
  useEffect(
    () => () => useMapStore.setState(useMapStore.getInitialState()),
    [],
  );

  return (
    <View
      style={styles.screen}
      onLayout={createLayoutHandler(layout => setHeight(layout.height))}
    >
      <LayerContentLoader />
      <MapCanvas />
      <StatusBarScrim />
      <MapControls />
      <MapHeader />
      {browser && height > 0 && (
        <BrowseSheet key={layerId} browser={browser} screenHeight={height} />
      )}
      {selection && <PreviewSheet selection={selection} />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
