import { useState, type ReactElement } from 'react';
import type { FeedbackFields } from '@sunweeks/domain/pendingWrite';
import { FeedbackConfirmation } from '../../components/feedback/FeedbackConfirmation';
import { FeedbackForm } from '../../components/feedback/FeedbackForm';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/routes';
import { submitFeedback } from '../../store/thunks/feedbackThunks';

export function FeedbackScreen({ route }: ScreenProps<'Feedback'>): ReactElement {
  const { kind, camp } = route.params;
  const dispatch = useAppDispatch();
  const [feedbackId, setFeedbackId] = useState<string | null>(null);

  function sendFeedback(fields: FeedbackFields): void {
    const campFields = camp && { camp_id: camp.id, camp_name: camp.name };
    setFeedbackId(dispatch(submitFeedback({ ...fields, ...campFields })));
  }

  return feedbackId === null ? (
    <FeedbackForm initialKind={kind} reportedCampName={camp?.name} onSubmit={sendFeedback} />
  ) : (
    <FeedbackConfirmation feedbackId={feedbackId} />
  );
}
