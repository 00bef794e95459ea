import type { ReactElement } from 'react';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function PlanScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Plan" />
    </Screen>
  );
}
