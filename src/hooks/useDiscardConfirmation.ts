import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirmation, type ConfirmationOptions } from './useConfirmation';

const DISCARD_CONFIRMATION: ConfirmationOptions = {
  title: 'Discard your changes?',
  message: "What you entered here won't be kept.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/**
 * Asks before the back button or gesture closes a form with unsaved changes. Returns a function that
 * closes the form without asking, to call after saving.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data: { action } }) => {
    Keyboard.dismiss();
    if (isSaved.current || (await requestConfirmation(DISCARD_CONFIRMATION))) {
      navigation.dispatch(action);
    }
  });

  return () => {
    // After a double tap, a second goBack would also leave the previous screen.
    if (!isSaved.current) {
      isSaved.current = true;
      navigation.goBack();
    }
  };
}
