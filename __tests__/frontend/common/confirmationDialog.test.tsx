import { DeviceEventEmitter, Keyboard } from 'react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ConfirmationDialog } from '../../../src/components/common/ConfirmationDialog';

/** Resolves when the dialog calls `onHidden`. */
function renderDialog() {
  return new Promise(resolve => {
    render(
      <ConfirmationDialog
        title="Delete Ava?"
        message="Ava has no camps in your plan."
        confirmLabel="Delete"
        onHidden={isConfirmed =>
          resolve({ isConfirmed, isPresented: screen.queryByText('Delete Ava?') !== null })
        }
      />,
    );
  });
}

it('reports the result only after its modal has closed', async () => {
  const result = renderDialog();

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await result).toEqual({ isConfirmed: true, isPresented: false });
});

it('ignores a press during the closing animation', async () => {
  const result = renderDialog();
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await result).toMatchObject({ isConfirmed: false });
});

it("cancels on Android's back button", async () => {
  const result = renderDialog();

  fireEvent(screen.getByText('Delete Ava?'), 'requestClose');

  expect(await result).toMatchObject({ isConfirmed: false });
});

it('dismisses a keyboard that opens over it', () => {
  void renderDialog();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 508, height: 336 } });

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
