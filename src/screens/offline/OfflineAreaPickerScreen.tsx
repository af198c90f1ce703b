import {
  createBboxAround,
  getBboxCenter,
  type Bbox,
  type LatLng,
} from '@okolo/map-core/geo';
import type { SearchResult } from '@okolo/map-core/search';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/common';
import { Screen } from '../../components/layout';
import { ThemedMap, type ThemedMapHandle } from '../../components/map';
import { useCoarseLocation } from '../../hooks/useUserLocation';
import type { ScreenProps } from '../../navigation/types';
import { useOfflineState } from '../../offline/offlineRuntime';
import { defineStyles, floatingShadow, radius, spacing } from '../../styles';
import { createId } from '../../utils/createId';
import { useMapStore } from '../map/mapStore';
import { createCoveragePolygons, mergeBboxes } from './areaGeometry';
import { LocalitySearchSheet } from './components/LocalitySearchSheet';
import { SelectionPanel } from './components/SelectionPanel';
import { useAreaCommands } from './hooks/useAreaCommands';
import { useAreaEstimate } from './hooks/useAreaEstimate';
import { useAreaName } from './hooks/useAreaName';
import { getLocalityBbox, useAreaSelection } from './hooks/useAreaSelection';

const INITIAL_RADIUS_M = 6000;
/** Keeps the whole cells around a small town in view. */
const MAXIMUM_LOCALITY_ZOOM = 10.5;
const WORLD_BBOX: Bbox = [-120, -50, 150, 70];
const SEARCH_BUTTON_HEIGHT = 48;
/** The frame is the map's padded area. The panel's rounded corners overlap the map's bottom edge. */
const FRAME_INSETS = {
  top: SEARCH_BUTTON_HEIGHT + 36,
  right: 32,
  bottom: radius.sheet + 24,
  left: 32,
};

function getInitialBbox(center: LatLng | null | undefined): Bbox {
  return center ? createBboxAround(center, INITIAL_RADIUS_M) : WORLD_BBOX;
}

export function OfflineAreaPickerScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<'OfflineAreaPicker'>): ReactElement {
  const { t } = useTranslation('offline');
  const styles = useStyles();
  const mapRef = useRef<ThemedMapHandle>(null);
  const userLocation = useCoarseLocation();
  const { addArea } = useAreaCommands();
  const selection = useAreaSelection(params.route);
  const { kind, bboxes, name, customName } = selection;
  const displayName = useAreaName(selection);
  const estimate = useAreaEstimate(bboxes);
  const [isSearching, setIsSearching] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [initialBbox] = useState(() =>
    bboxes
      ? mergeBboxes(bboxes)
      : (params.bbox ??
        getInitialBbox(
          params.center ??
            useMapStore.getState().viewport?.center ??
            userLocation,
        )),
  );

  const installedChunks = useOfflineState(state => state.library?.chunks);
  const selectedChunks =
    estimate.status === 'measured' && estimate.downloadBytes > 0
      ? estimate.chunks
      : undefined;
  const polygons = useMemo(
    () => [
      ...createCoveragePolygons(installedChunks ?? [], 'green'),
      ...createCoveragePolygons(selectedChunks ?? [], 'coral'),
    ],
    [installedChunks, selectedChunks],
  );
  const routes = useMemo(
    () => params.route && [{ id: 'route', points: params.route.points }],
    [params.route],
  );

  function selectLocality(locality: SearchResult): void {
    setIsSearching(false);
    selection.setLocality(locality);
    mapRef.current?.moveCamera({
      bbox: getLocalityBbox(locality),
      maximumZoom: MAXIMUM_LOCALITY_ZOOM,
    });
  }

  async function downloadSelection(): Promise<void> {
    setIsSaving(true);
    const totalBytes =
      estimate.status === 'measured' ? estimate.downloadBytes : null;
    if (
      bboxes &&
      (await addArea({ id: createId(), name, customName, bboxes }, totalBytes))
    ) {
      // This returns to the list when it is below the picker, and otherwise replaces the picker with it.
      navigation.popTo('OfflineMaps');
    }
    setIsSaving(false);
  }

  return (
    <Screen title={t(kind === 'route' ? 'picker.routeTitle' : 'picker.title')}>
      <View style={styles.map}>
        <ThemedMap
          ref={mapRef}
          initialCamera={{ bbox: initialBbox }}
          padding={kind === 'route' ? { bottom: radius.sheet } : FRAME_INSETS}
          polygons={polygons}
          routes={routes}
          onGesture={() => selection.setLocality(null)}
          onViewportChange={viewport => selection.setFrame(viewport.paddedBbox)}
        />
        {kind === 'frame' && <View style={styles.frame} />}
        {kind !== 'route' && (
          <Touchable
            label={t('picker.search')}
            style={styles.search}
            onPress={() => setIsSearching(true)}
          >
            <Icon name="search" color="onSurfaceVariant" />
            <AppText color="onSurfaceVariant" numberOfLines={1}>
              {t('picker.search')}
            </AppText>
          </Touchable>
        )}
      </View>
      <SelectionPanel
        name={displayName}
        hint={t(`picker.hints.${kind}`)}
        estimate={estimate}
        isPending={isSaving}
        onDownload={downloadSelection}
      />
      {isSearching && (
        <LocalitySearchSheet
          center={getBboxCenter(bboxes?.[0] ?? initialBbox)}
          onSelect={selectLocality}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  map: { flex: 1, marginBottom: -radius.sheet },
  frame: {
    position: 'absolute',
    ...FRAME_INSETS,
    pointerEvents: 'none',
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.onSurface,
  },
  search: {
    ...floatingShadow,
    position: 'absolute',
    top: spacing.md,
    left: spacing.lg,
    right: spacing.lg,
    minHeight: SEARCH_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
