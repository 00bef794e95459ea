import { DeviceEventEmitter, KeyboardAvoidingView } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderSignedOutApp } from '../../support/accountActions';
import { pressControl } from '../../support/renderApp';

it('raises the submit button by the height of the keyboard', async () => {
  await renderSignedOutApp();
  await pressControl('Continue with email');
  const container = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  const layoutEvent = { nativeEvent: { layout: { y: 47, height: 797 } }, persist() {} };
  await act(async () => fireEvent(container, 'layout', layoutEvent));

  await act(async () =>
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 508, height: 336 } }),
  );

  expect(container).toContainElement(screen.getByRole('button', { name: 'Sign in' }));
  expect(container).toHaveStyle({ paddingBottom: 336 });
});
