import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { FormScrollView } from '../../../src/components/common/FormScrollView';

/** Returns the mock of the scroll view's `scrollTo`. */
function renderForm({ viewportHeight }) {
  render(
    <FormScrollView>
      <TextInput aria-label="Message" />
    </FormScrollView>,
  );
  resizeViewport(viewportHeight);
  return screen.UNSAFE_getByType(ScrollView).instance.scrollTo.mockClear();
}

function resizeViewport(height: number) {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height } } });
}

function focusInput({ top, height }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 300, height),
  });
  fireEvent(screen.getByLabelText('Message'), 'focus');
}

function showKeyboard() {
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 508, height: 336 } });
}

afterEach(() => DeviceEventEmitter.emit('keyboardDidHide'));

it('scrolls to an input that the keyboard covers', () => {
  const scrollTo = renderForm({ viewportHeight: 300 });
  focusInput({ top: 310, height: 140 });

  showKeyboard();

  expect(scrollTo.mock.calls).toEqual([[{ y: 182 }]]);
});

it('scrolls when the viewport shrinks after the keyboard event, as on Android', () => {
  const scrollTo = renderForm({ viewportHeight: 640 });
  focusInput({ top: 310, height: 140 });
  showKeyboard();

  resizeViewport(300);

  expect(scrollTo.mock.calls).toEqual([[{ y: 182 }]]);
});

it('scrolls when the focus moves while the keyboard is open', () => {
  const scrollTo = renderForm({ viewportHeight: 300 });
  focusInput({ top: 100, height: 50 });
  showKeyboard();

  focusInput({ top: 310, height: 140 });

  expect(scrollTo.mock.calls).toEqual([[{ y: 182 }]]);
});

it('shows the top of an input that is taller than the viewport', () => {
  const scrollTo = renderForm({ viewportHeight: 130 });
  focusInput({ top: 310, height: 140 });

  showKeyboard();

  expect(scrollTo.mock.calls).toEqual([[{ y: 278 }]]);
});

it('keeps the scroll offset when the input is already in view', () => {
  const scrollTo = renderForm({ viewportHeight: 300 });
  fireEvent.scroll(screen.root, { nativeEvent: { contentOffset: { y: 250 } } });
  focusInput({ top: 310, height: 140 });

  showKeyboard();

  expect(scrollTo).not.toHaveBeenCalled();
});
