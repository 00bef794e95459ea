import type { ReactElement } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { FormLayout } from '../../components/common/FormLayout';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useSignOut } from '../../hooks/useSignOut';
import { retrySync } from '../../store/thunks/syncThunks';

export function ProfileUnavailableScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { requestSignOut } = useSignOut();
  return (
    <FormLayout>
      <EmptyState
        artwork="outdoor"
        timeOfDay="night"
        title="We couldn't load your account"
        message="Check your connection and try again."
        actions={[
          { label: 'Try again', onPress: () => dispatch(retrySync()) },
          { label: 'Sign out', onPress: requestSignOut },
        ]}
      />
    </FormLayout>
  );
}
