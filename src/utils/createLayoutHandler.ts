import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

/** An `onLayout` handler that ignores the empty layout of a screen that is hidden behind another. */
export function createLayoutHandler(
  listener: (layout: LayoutRectangle) => void,
): (event: LayoutChangeEvent) => void {
  return ({ nativeEvent: { layout } }) => {
    if (layout.width > 0 && layout.height > 0) {
      listener(layout);
    }
  };
}
