import { useState } from 'react';
import { deleteAccount } from '../store/thunks/authThunks';
import { useAppDispatch } from './useAppStore';
import { useConfirmation } from './useConfirmation';
import { useSnackbar } from './useSnackbar';

interface AccountDeletion {
  status: 'idle' | 'deleting' | 'failed';
  /** Asks for confirmation, then deletes the account and signs out. */
  requestDeletion: () => Promise<void>;
}

export function useDeleteAccount(): AccountDeletion {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const [status, setStatus] = useState<AccountDeletion['status']>('idle');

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
    }
  }

  return { status, requestDeletion };
}
