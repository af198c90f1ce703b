import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import type { Bbox } from '@okolo/map-core/geo';
import type { SearchResult } from '@okolo/map-core/search';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/common';
import {
  getCategoryMarker,
  ThemedMap,
  type MapPin,
  type ThemedMapHandle,
} from '../../../components/map';
import { defineStyles, floatingShadow, radius, spacing } from '../../../styles';
import { useResultName } from '../hooks/useResultName';
import type { SearchSession } from '../hooks/useSearchSession';
import { useUserPuck } from '../hooks/useUserPuck';
import { getResultId, getResultsCamera } from '../searchResults';
import { FilterBar } from './FilterBar';
import { ResultList } from './ResultList';

const INITIAL_ZOOM = 14;
/** The filters and one result. */
const COLLAPSED_SHEET_HEIGHT = 160;
const HALF_SHEET_FRACTION = 0.48;

interface ResultMapProps {
  session: SearchSession;
  onSelectResult(result: SearchResult): void;
}

function useResultPins(results: SearchResult[] | undefined): MapPin[] {
  const getName = useResultName();
  return useMemo(
    () =>
      (results ?? []).map((result, index) => ({
        id: getResultId(result),
        location: { lat: result.lat, lng: result.lng },
        ...(result.category
          ? getCategoryMarker(result.category)
          : { icon: 'ionicons/location', color: 'coral' }),
        title: getName(result).primary,
        subtitle: getName(result).secondary,
        priority: -index,
      })),
    [results, getName],
  );
}

/** The results as pins, under a sheet that lists them. */
export function ResultMap({
  session,
  onSelectResult,
}: ResultMapProps): ReactElement {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const mapRef = useRef<ThemedMapHandle>(null);
  const listRef = useRef<BottomSheetScrollViewMethods>(null);
  const [height, setHeight] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [visibleArea, setVisibleArea] = useState<Bbox | null>(null);
  const [hasMoved, setHasMoved] = useState(false);
  const userMarker = useUserPuck();

  const { area, results } = session;
  const pins = useResultPins(results.data?.value);
  const currentResults = results.isPlaceholderData
    ? undefined
    : results.data?.value;
  useEffect(() => {
    const camera = currentResults && !area && getResultsCamera(currentResults);
    if (camera) {
      mapRef.current?.moveCamera(camera);
    }
  }, [currentResults, area]);

  const halfHeight = Math.max(
    COLLAPSED_SHEET_HEIGHT + 1,
    Math.round(height * HALF_SHEET_FRACTION),
  );
  const snapPoints = useMemo(
    () => [COLLAPSED_SHEET_HEIGHT, halfHeight, '100%'],
    [halfHeight],
  );

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <ThemedMap
        ref={mapRef}
        initialCamera={{ center: session.center, zoom: INITIAL_ZOOM }}
        padding={{ bottom: isCollapsed ? COLLAPSED_SHEET_HEIGHT : halfHeight }}
        pins={pins}
        selectedPinId={selectedId}
        userMarker={userMarker}
        onGesture={() => setHasMoved(true)}
        onViewportChange={viewport => setVisibleArea(viewport.paddedBbox)}
        onPress={() => setSelectedId(null)}
        onPinPress={pin => {
          setSelectedId(pin.id);
          listRef.current?.scrollTo({ y: 0 });
        }}
      />
      {hasMoved && (
        <View style={styles.areaButton}>
          <Chip
            isFloating
            icon="search-outline"
            label={t('searchThisArea')}
            onPress={() => {
              setHasMoved(false);
              session.setArea(visibleArea);
            }}
          />
        </View>
      )}
      {height > 0 && (
        <BottomSheet
          index={1}
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          animateOnMount={false}
          accessible={false}
          backgroundStyle={styles.sheet}
          handleIndicatorStyle={styles.handle}
          onChange={index => setIsCollapsed(index === 0)}
        >
          <FilterBar session={session} />
          <BottomSheetScrollView ref={listRef}>
            <ResultList
              session={session}
              selectedId={selectedId}
              onSelectResult={onSelectResult}
            />
          </BottomSheetScrollView>
        </BottomSheet>
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden' },
  areaButton: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  handle: { width: 40, backgroundColor: colors.outline },
}));
