import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { DocumentsStatus } from '../../store/selectors/syncSelectors';
import { retrySync } from '../../store/thunks/syncThunks';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { PlanSkeleton } from './PlanSkeleton';

/** Replaces the grid while it loads, after a failure, and for a family with no child. */
export function PlanFallback({ status }: { status: DocumentsStatus }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {status === 'loading' && <PlanSkeleton />}
      {status === 'failed' && (
        <ErrorState title="We couldn't load your plan" onRetry={() => dispatch(retrySync())} />
      )}
      {status === 'loaded' && (
        <EmptyState
          artwork="other"
          title="Add a child to start planning."
          message="You'll see their summer week by week, with every gap and clash."
          actions={[{ label: 'Add a child', onPress: () => navigation.navigate('ChildForm') }]}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
