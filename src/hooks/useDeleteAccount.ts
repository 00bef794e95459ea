import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { deleteAccount } from '../store/thunks/authThunks';
import { useAppDispatch } from './useAppStore';
import { useConfirmation } from './useConfirmation';
import { useSnackbar } from './useSnackbar';

const FAILURE_MESSAGE = "We couldn't finish deleting your account. Please try again.";

interface AccountDeletion {
  isDeleting: boolean;
  errorMessage: string | undefined;
  /** Asks for confirmation, then deletes the account and signs out. */
  requestDeletion: () => Promise<void>;
}

export function useDeleteAccount(): AccountDeletion {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: "Your children, saved camps, plan and feedback go with it. This can't be undone.",
      confirmLabel: 'Delete forever',
    });
    if (!isConfirmed) {
      return;
    }
    setStatus('deleting');
    try {
      if ((await dispatch(deleteAccount())) === 'completed') {
        showSnackbar({ message: 'Your account has been deleted.' });
      }
      setStatus('idle');
    } catch (error) {
      console.warn('deleteAccount failed', error);
      setStatus('failed');
      // The parent may have left the screen that shows errorMessage.
      if (!navigation.isFocused()) {
        showSnackbar({ message: FAILURE_MESSAGE });
      }
    }
  }

  return {
    isDeleting: status === 'deleting',
    errorMessage: status === 'failed' ? FAILURE_MESSAGE : undefined,
    requestDeletion,
  };
}
