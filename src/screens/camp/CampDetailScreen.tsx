import type { ReactElement } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { FormLayout } from '../../components/common/FormLayout';
import { CampAssignments } from '../../components/detail/CampAssignments';
import { CampDetail } from '../../components/detail/CampDetail';
import { CampDetailSkeleton } from '../../components/detail/CampDetailSkeleton';
import { useCamp } from '../../hooks/useCamp';
import type { ScreenProps } from '../../navigation/routes';

export function CampDetailScreen({ route, navigation }: ScreenProps<'CampDetail'>): ReactElement {
  const { campId, sessionId, ...planningParams } = route.params;
  const { camp, status, hasLoadFailed, reloadCamp } = useCamp(campId);

  function findAnotherCamp(): void {
    navigation.popTo('Tabs', { screen: 'Search', params: planningParams });
  }

  if (camp !== null) {
    return <CampDetail camp={camp} initialSessionId={sessionId} {...planningParams} />;
  }
  if (status === 'removed') {
    return (
      <FormLayout title="Camp">
        <EmptyState
          artwork="other"
          title="This camp is no longer listed."
          actions={[{ label: 'Find another camp', onPress: findAnotherCamp }]}
        />
        <CampAssignments campId={campId} />
      </FormLayout>
    );
  }
  if (hasLoadFailed) {
    return (
      <FormLayout title="Camp">
        <ErrorState title="We couldn't load this camp" onRetry={reloadCamp} />
      </FormLayout>
    );
  }
  return <CampDetailSkeleton />;
}
