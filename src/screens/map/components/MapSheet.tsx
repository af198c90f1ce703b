import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { defineStyles, floatingShadow, radius } from '../../../styles';

export const SHEET_HANDLE_HEIGHT = 18;

/** Without a threshold, the sheet takes the sideways drags of a chip row on Android. */
const VERTICAL_DRAG_THRESHOLD: [number, number] = [-10, 10];

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

function SheetBackground(): ReactElement {
  return <View style={useStyles().background} />;
}

/** A bottom sheet in the theme's look. */
export function MapSheet(
  props: BottomSheetProps & { ref?: Ref<BottomSheet> },
): ReactElement {
  // By default the sheet is one accessibility element, which hides its content from screen readers.
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      activeOffsetY={VERTICAL_DRAG_THRESHOLD}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      {...props}
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  background: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  handle: {
    height: SHEET_HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: {
    width: 36,
    height: 5,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
}));
