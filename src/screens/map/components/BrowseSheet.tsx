import type BottomSheet from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SkeletonList } from '../../../components/common';
import { useBackInterceptor } from '../../../hooks/useBackInterceptor';
import { spacing } from '../../../styles';
import { createLayoutHandler } from '../../../utils/createLayoutHandler';
import type { MapLayer } from '../layers/types';
import { useMapStore } from '../mapStore';
import { MapSheet, SHEET_HANDLE_HEIGHT } from './MapSheet';

const ESTIMATED_HEADER_HEIGHT = 100;
const HALF_HEIGHT_RATIO = 0.52;

interface BrowseSheetProps {
  browser: NonNullable<MapLayer['browser']>;
  screenHeight: number;
}

function recordIndex(browseSheetIndex: number): void {
  if (browseSheetIndex >= 0 && !useMapStore.getState().selection) {
    useMapStore.setState({ browseSheetIndex });
  }
}

/** The selected layer's list: collapsed to its header, half open, or full. It steps aside for a preview card and returns. */
export function BrowseSheet({
  browser: { Header, List },
  screenHeight,
}: BrowseSheetProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);
  const index = useMapStore(state => state.browseSheetIndex);
  const [initialIndex] = useState(index);
  const hasSelection = useMapStore(state => state.selection !== null);

  const snapPoints = useMemo(
    () => [
      SHEET_HANDLE_HEIGHT + headerHeight,
      screenHeight * HALF_HEIGHT_RATIO,
      screenHeight - insets.top - spacing.sm,
    ],
    [headerHeight, screenHeight, insets.top],
  );

  // A full sheet hides the map, so the map keeps the framing of the half-open one.
  const browseSheetHeight = snapPoints[Math.min(index, 1)];
  useEffect(() => {
    useMapStore.setState({ browseSheetHeight });
    return () => useMapStore.setState({ browseSheetHeight: 0 });
  }, [browseSheetHeight]);

  useEffect(() => {
    sheetRef.current?.snapToIndex(
      hasSelection ? 0 : useMapStore.getState().browseSheetIndex,
    );
  }, [hasSelection]);

  const collapseSheet = useCallback(() => sheetRef.current?.snapToIndex(0), []);
  useBackInterceptor(index > 0 && !hasSelection ? collapseSheet : null);

  return (
    <MapSheet
      ref={sheetRef}
      index={initialIndex}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      onAnimate={(_, nextIndex) => recordIndex(nextIndex)}
      onChange={recordIndex}
    >
      <View aria-hidden={hasSelection} style={styles.content}>
        <View
          style={styles.header}
          onLayout={createLayoutHandler(({ height }) =>
            setHeaderHeight(height),
          )}
        >
          <Header />
        </View>
        {/* A collapsed list would load and render again after every pan. */}
        {index > 0 ? (
          <List />
        ) : (
          <View aria-hidden>
            <SkeletonList />
          </View>
        )}
      </View>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  header: { paddingBottom: spacing.xs },
});
