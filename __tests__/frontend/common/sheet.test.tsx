import Modal from 'react-native-modal';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Sheet } from '../../../src/components/common/Sheet';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Returns the mock of `onClose`. */
function renderSheet() {
  const onClose = jest.fn();
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <Sheet isVisible title="Filters" onClose={onClose} />
    </SafeAreaProvider>,
  );
  return onClose;
}

it('closes on a press on the backdrop', () => {
  const onClose = renderSheet();

  fireEvent.press(screen.UNSAFE_getByType(Modal).findByProps({ accessible: false }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("closes on Android's back button", () => {
  const onClose = renderSheet();

  fireEvent(screen.getByText('Filters'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});
