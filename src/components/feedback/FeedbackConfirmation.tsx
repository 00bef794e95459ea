import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectIsFeedbackPending,
  selectIsServerUnreachable,
} from '../../store/selectors/syncSelectors';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { FormLayout } from '../common/FormLayout';

export function FeedbackConfirmation({ feedbackId }: { feedbackId: string }): ReactElement {
  const navigation = useNavigation();
  const isQueued = useAppSelector(
    state => selectIsFeedbackPending(state, feedbackId) && selectIsServerUnreachable(state),
  );
  return (
    <FormLayout footer={<Button label="Done" onPress={navigation.goBack} />}>
      <EmptyState
        artwork="other"
        title="Thanks — we read everything."
        message={
          isQueued ? "Your message is saved. We'll send it when you're back online." : undefined
        }
      />
    </FormLayout>
  );
}
