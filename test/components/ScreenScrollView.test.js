import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { ScreenScrollView } from '../../frontend/components/Screen';

const VIEWPORT_HEIGHT = 300;

/** Opens the keyboard for a field with the given layout, and returns the scrollTo mock. */
function showKeyboardForField({ top, height }) {
  render(<ScreenScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 350, height),
  });
  scrollView.instance.scrollTo.mockClear();
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  return scrollView.instance.scrollTo;
}

test('a field behind the keyboard is scrolled into view', () => {
  expect(showKeyboardForField({ top: 600, height: 48 })).toHaveBeenCalledWith({ y: 360 });
});

test('a visible field stays where it is', () => {
  expect(showKeyboardForField({ top: 100, height: 48 })).not.toHaveBeenCalled();
});

test('a field taller than the view is not scrolled to its end', () => {
  expect(showKeyboardForField({ top: 100, height: 2000 })).not.toHaveBeenCalled();
});
