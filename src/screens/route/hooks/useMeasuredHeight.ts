import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Ignores the height of 0 that a screen has while another covers it. */
export function useMeasuredHeight(
  estimatedHeight: number,
): [height: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(estimatedHeight);
  return [
    height,
    ({ nativeEvent: { layout } }) =>
      layout.height > 0 && setHeight(Math.round(layout.height)),
  ];
}
