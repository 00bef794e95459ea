import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/common/EmptyState';
import { FormLayout } from '../../components/common/FormLayout';
import { Notice } from '../../components/common/Notice';

/** Replaces `App` in a release build whose `.env` lacks valid values for `variableNames`. */
export function ConfigurationErrorScreen({
  variableNames,
}: {
  variableNames: string[];
}): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <FormLayout>
        <EmptyState
          artwork="outdoor"
          timeOfDay="night"
          title="Sunweeks can't start"
          message="This copy of the app was built without its settings. Please install a newer version."
        />
        <Notice variant="neutral">Missing or invalid in .env: {variableNames.join(', ')}</Notice>
      </FormLayout>
    </SafeAreaProvider>
  );
}
