import { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { SkeletonList } from '../../../components/common';
import { useBackInterceptor } from '../../../hooks/useBackInterceptor';
import { createLayoutHandler } from '../../../utils/createLayoutHandler';
import { useSelectedLayer } from '../layers';
import { clearSelection, useMapStore, type Selection } from '../mapStore';
import { MapSheet, SHEET_HANDLE_HEIGHT } from './MapSheet';
import { PinPager } from './PinPager';
import { PointPreviewCard } from './PointPreviewCard';

function SelectionCard({ selection }: { selection: Selection }): ReactElement {
  const { PreviewCard } = useSelectedLayer();
  switch (selection.kind) {
    case 'pin':
      return (
        <>
          <PinPager pin={selection.pin} siblings={selection.siblings} />
          <PreviewCard key={selection.pin.id} pin={selection.pin} />
        </>
      );
    case 'point':
      return <PointPreviewCard point={selection} />;
    case 'place':
      return <SkeletonList rowCount={2} />;
  }
}

export function PreviewSheet({
  selection,
}: {
  selection: Selection;
}): ReactElement {
  useBackInterceptor(clearSelection);
  return (
    <MapSheet enablePanDownToClose onClose={clearSelection}>
      <BottomSheetView
        onLayout={createLayoutHandler(({ height }) =>
          useMapStore.setState({
            previewSheetHeight: SHEET_HANDLE_HEIGHT + height,
          }),
        )}
      >
        <SelectionCard selection={selection} />
      </BottomSheetView>
    </MapSheet>
  );
}
