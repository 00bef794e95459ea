import type { ReactElement } from 'react';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function SearchScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Search" />
    </Screen>
  );
}
