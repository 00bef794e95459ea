import { useState } from 'react';
import { formatCount } from '@sunweeks/domain/textFormatting';
import { signOut } from '../store/thunks/authThunks';
import { flushPendingWrites } from '../store/thunks/syncThunks';
import { useAppDispatch } from './useAppStore';
import { useConfirmation } from './useConfirmation';

interface SignOutControl {
  isFlushing: boolean;
  /** Tries to send the pending writes, and asks before discarding any that remain. */
  requestSignOut: () => Promise<void>;
}

export function useSignOut(): SignOutControl {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const [isFlushing, setIsFlushing] = useState(false);

  function confirmDiscard(writeCount: number): Promise<boolean> {
    return requestConfirmation({
      title: 'Sign out without syncing?',
      message: `You'll lose ${formatCount(writeCount, 'change')} that we couldn't sync yet.`,
      confirmLabel: 'Discard and sign out',
      cancelLabel: 'Stay signed in',
    });
  }

  async function requestSignOut(): Promise<void> {
    if (isFlushing) {
      return;
    }
    setIsFlushing(true);
    const remainingWriteCount = await dispatch(flushPendingWrites());
    setIsFlushing(false);
    if (remainingWriteCount === 0 || (await confirmDiscard(remainingWriteCount))) {
      await dispatch(signOut()).catch(error => console.warn('signOut failed', error));
    }
  }

  return { isFlushing, requestSignOut };
}
