import type { ReactElement } from 'react';
import type { PendingWrite } from '@sunweeks/domain/pendingWrite';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useConfirmation } from '../../hooks/useConfirmation';
import { selectSyncFailure, selectSyncNotice } from '../../store/selectors/syncSelectors';
import { syncFailureDismissed, syncNoticeDismissed } from '../../store/slices/syncStatusSlice';
import { discardWrite, retrySync } from '../../store/thunks/syncThunks';
import { Snackbar } from '../common/Snackbar';
import { describeWrite, getSyncNoticeMessage } from './syncMessages';

/** Reports a write that failed, or that another device's change overrode, until the parent acts. */
export function SyncSnackbar(): ReactElement | null {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const notice = useAppSelector(selectSyncNotice);
  const failure = useAppSelector(selectSyncFailure);

  async function confirmDiscard(write: PendingWrite): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this change?',
      message: `We couldn't ${describeWrite(write)}. Discarding it lets your other changes sync.`,
      confirmLabel: 'Discard change',
    });
    if (isConfirmed) {
      dispatch(discardWrite(write.id));
    }
  }

  if (notice !== null) {
    const dismissAction = { label: 'OK', onPress: () => dispatch(syncNoticeDismissed(notice.id)) };
    return <Snackbar message={getSyncNoticeMessage(notice)} actions={[dismissAction]} />;
  }
  if (failure === null) {
    return null;
  }
  return (
    <Snackbar
      message="Couldn't sync your changes."
      actions={[
        failure.canDiscard
          ? { label: 'Discard', onPress: () => confirmDiscard(failure.write) }
          : { label: 'Later', onPress: () => dispatch(syncFailureDismissed()) },
        { label: 'Retry', onPress: () => dispatch(retrySync()) },
      ]}
    />
  );
}
