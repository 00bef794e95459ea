import type { ReactElement } from 'react';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function ChildFormScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="ChildForm" />
    </Screen>
  );
}
