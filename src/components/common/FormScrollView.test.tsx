import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { FormScrollView } from './FormScrollView';

const { scrollTo } = jest.mocked(ScrollView.prototype);

function showKeyboard(
  input: { top: number; height: number },
  scrollOffset = 0,
) {
  scrollTo.mockClear();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (
      _content: unknown,
      onSuccess: (...layout: number[]) => void,
    ) => onSuccess(0, input.top, 300, input.height),
  } as never);
  render(<FormScrollView testID="form" />);
  // The preset's ScrollView mock does not set `innerViewRef`.
  screen.UNSAFE_getByType(ScrollView).props.innerViewRef.current = {};
  const form = screen.getByTestId('form');
  fireEvent(form, 'layout', { nativeEvent: { layout: { height: 300 } } });
  fireEvent.scroll(form, {
    nativeEvent: { contentOffset: { y: scrollOffset } },
  });
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} });
}

it('scrolls a covered input above the keyboard', () => {
  showKeyboard({ top: 400, height: 50 });
  expect(scrollTo).toHaveBeenCalledWith({ y: 190 });
});

it('keeps the offset when the input is visible', () => {
  showKeyboard({ top: 400, height: 50 }, 250);
  expect(scrollTo).not.toHaveBeenCalled();
});

it('keeps the top of an input that is taller than the viewport visible', () => {
  showKeyboard({ top: 80, height: 500 });
  expect(scrollTo).toHaveBeenCalledWith({ y: 80 });
});
