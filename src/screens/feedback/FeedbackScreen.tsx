import type { ReactElement } from 'react';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function FeedbackScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Feedback" />
    </Screen>
  );
}
