import { useEffect, useRef, type ReactElement, type RefObject } from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Room for the hint or error below an input, in points. */
const INPUT_BOTTOM_MARGIN = 40;

/** Scrolls to the focused input once the keyboard has reduced its height, which iOS does not do by itself. */
export function FormScrollView({
  onLayout,
  onScroll,
  ...props
}: ScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function scrollToInput(
      _left: number,
      top: number,
      _width: number,
      height: number,
    ): void {
      const bottom = top + height + INPUT_BOTTOM_MARGIN;
      const offset = Math.min(top, bottom - viewport.current.height);
      if (offset > viewport.current.offset) {
        scrollRef.current?.scrollTo({ y: offset });
      }
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        // The callback does not run for an input outside this view.
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          contentRef.current,
          scrollToInput,
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={event => {
        viewport.current.height = event.nativeEvent.layout.height;
        onLayout?.(event);
      }}
      onScroll={event => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      {...props}
    />
  );
}
