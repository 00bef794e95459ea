import { v4 as createUuid } from 'uuid';
import type { FeedbackFields } from '@sunweeks/domain/pendingWrite';
import type { AppThunk } from '../storeTypes';
import { enqueueWrite } from './enqueueWrite';

/** Returns the feedback's id. */
export function submitFeedback(fields: FeedbackFields): AppThunk<string> {
  return dispatch => {
    const feedbackId = createUuid();
    dispatch(enqueueWrite({ type: 'submit_feedback', feedback_id: feedbackId, fields }));
    return feedbackId;
  };
}
