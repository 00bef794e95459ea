import { useState } from 'react';
import { formatCount } from '@sunweeks/domain/textFormatting';
import { signOut } from '../store/thunks/authThunks';
import { flushPendingWrites } from '../store/thunks/syncThunks';
import { useAppDispatch } from './useAppStore';
import { useConfirmation } from './useConfirmation';
import { useSnackbar } from './useSnackbar';

interface SignOutControl {
  isFlushing: boolean;
  /** Tries to send the pending writes, and asks before discarding any that remain. */
  requestSignOut: () => Promise<void>;
}

/** Pass `isScreenFocused` on a screen that the parent can leave while the writes are sent. */
export function useSignOut(isScreenFocused: () => boolean = () => true): SignOutControl {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const [isFlushing, setIsFlushing] = useState(false);

  async function confirmDiscard(writeCount: number): Promise<boolean> {
    // Another screen may have a sheet open, over which iOS cannot present the dialog.
    if (!isScreenFocused()) {
      showSnackbar({ message: "You're still signed in, because some changes haven't synced." });
      return false;
    }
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
