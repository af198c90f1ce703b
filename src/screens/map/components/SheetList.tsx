import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import type { ComponentProps, ReactElement } from 'react';
import { PagedList } from '../../../components/common';

/** A PagedList inside the browse sheet. Pulling it down lowers the sheet, so it has no pull to refresh. */
export function SheetList<Item>(
  props: ComponentProps<typeof PagedList<Item>>,
): ReactElement {
  const ScrollComponent = useBottomSheetScrollableCreator();
  return (
    <PagedList
      {...props}
      isCompact
      renderScrollComponent={ScrollComponent}
      refreshControl={undefined}
    />
  );
}
