import { useEffect, useEffectEvent } from 'react';
import { selectUser } from '../store/selectors/authSelectors';
import { observeStore } from '../store/sync/observeStore';
import { useAppStore } from './useAppStore';

/**
 * Calls `listener` within the dispatch that changes the signed-in user. An effect on the user id
 * would run at the next render, and so would also reset state that was set just after a sign-out.
 */
export function useUserChangeListener(listener: () => void): void {
  const store = useAppStore();
  const handleUserChange = useEffectEvent(listener);
  useEffect(
    () =>
      observeStore(
        store,
        state => selectUser(state)?.uid,
        () => handleUserChange(),
      ),
    [store],
  );
}
