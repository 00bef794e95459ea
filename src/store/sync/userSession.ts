import { startConnectionWatchdog } from './connectionWatchdog';
import { startDocumentListeners } from './documentListeners';
import { startSavedCampLoader } from './savedCampLoader';
import type { SyncContext, SyncTask } from './syncContext';
import { startWriteReplay } from './writeReplay';

/** Starts every background task of a signed-in user. */
export function startUserSession(
  context: SyncContext,
  userId: string,
  onAccountDeleted: () => void,
): SyncTask {
  let isStopped = false;

  async function checkAccountDeletion(): Promise<boolean> {
    const isDeleted = await context.services.userData.isAccountDeleted(userId);
    if (isDeleted && !isStopped) {
      onAccountDeleted();
    }
    return isDeleted;
  }

  const listeners = startDocumentListeners(context, {
    userId,
    checkAccountDeletion,
    onSynced: () => replay.retry(),
  });
  const replay = startWriteReplay(context, {
    areListenersSynced: listeners.isSynced,
    // If the check fails, the next refusal repeats it.
    onRefused: () => checkAccountDeletion().catch(() => false),
  });
  const tasks = [
    startConnectionWatchdog(context),
    listeners,
    replay,
    startSavedCampLoader(context),
  ];

  return {
    retry: () => tasks.forEach(task => task.retry()),
    stop() {
      isStopped = true;
      tasks.forEach(task => task.stop());
    },
  };
}
