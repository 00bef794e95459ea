import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { MAX_CHILD_COUNT } from '@sunweeks/domain/userDocuments';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SkeletonGroup } from '../../components/common/Skeleton';
import { ChildCard, ChildCardSkeleton } from '../../components/family/ChildCard';
import { ChildLimitNotice } from '../../components/family/ChildLimitNotice';
import { PrivacyNote } from '../../components/form/PrivacyNote';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectChildPlans } from '../../store/selectors/planSelectors';
import { selectDocumentsStatus } from '../../store/selectors/syncSelectors';
import { retrySync } from '../../store/thunks/syncThunks';
import { spacing } from '../../theme';

export function FamilyScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectDocumentsStatus);
  const plans = useAppSelector(selectChildPlans);
  const hasChildCards = status === 'loaded' && plans.length > 0;
  const isLimitReached = plans.length >= MAX_CHILD_COUNT;

  function openChildForm(): void {
    navigation.navigate('ChildForm');
  }

  return (
    <Screen>
      <ScreenHeader
        title="Family"
        trailing={
          hasChildCards && (
            <Button
              label="Add child"
              icon="plus"
              isCompact
              isDisabled={isLimitReached}
              onPress={openChildForm}
            />
          )
        }
      />
      <OfflineBanner />
      <ScrollView contentContainerStyle={styles.content}>
        {status === 'loading' && (
          <SkeletonGroup label="Loading your family" style={styles.skeletons}>
            <ChildCardSkeleton />
            <ChildCardSkeleton />
          </SkeletonGroup>
        )}
        {status === 'failed' && (
          <ErrorState title="We couldn't load your family" onRetry={() => dispatch(retrySync())} />
        )}
        {status === 'loaded' && plans.length === 0 && (
          <EmptyState
            artwork="other"
            title="Who's going to camp?"
            message="Add a child to find camps for their age. We keep only a first name and birth year."
            actions={[{ label: 'Add child', onPress: openChildForm }]}
          />
        )}
        {hasChildCards && (
          <>
            {isLimitReached && <ChildLimitNotice />}
            {plans.map(plan => (
              <ChildCard key={plan.child.id} plan={plan} />
            ))}
            <PrivacyNote>We keep only a first name and birth year.</PrivacyNote>
          </>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  skeletons: { gap: spacing.md },
});
