import { useMemo, useState, type ReactElement } from 'react';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import type { OpenWeek } from '../../components/plan/OpenWeekBlock';
import { OpenWeekSheet } from '../../components/plan/OpenWeekSheet';
import { PlanFallback } from '../../components/plan/PlanFallback';
import { PlanGrid } from '../../components/plan/PlanGrid';
import { PlanHeader } from '../../components/plan/PlanHeader';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { useAppSelector } from '../../hooks/useAppStore';
import { useChildFilter } from '../../hooks/useChildFilter';
import { selectChildPlans } from '../../store/selectors/planSelectors';
import { selectSummerYear } from '../../store/selectors/summerSelectors';
import { selectDocumentsStatus } from '../../store/selectors/syncSelectors';

export function PlanScreen(): ReactElement {
  const title = `Summer ${useAppSelector(selectSummerYear)}`;
  const status = useAppSelector(selectDocumentsStatus);
  const allPlans = useAppSelector(selectChildPlans);
  const [selectedChild, selectChild] = useChildFilter();
  const [openWeek, setOpenWeek] = useState<OpenWeek | null>(null);
  const plans = useMemo(
    () => allPlans.filter(plan => selectedChild === null || plan.child.id === selectedChild.id),
    [allPlans, selectedChild],
  );

  return (
    <Screen>
      {status === 'loaded' && plans.length > 0 ? (
        <>
          <PlanHeader
            title={title}
            plans={plans}
            selectedChildId={selectedChild?.id ?? null}
            onSelectChild={selectChild}
          />
          <PlanGrid plans={plans} onOpenWeekPress={setOpenWeek} />
        </>
      ) : (
        <>
          <ScreenHeader title={title} />
          <OfflineBanner />
          <PlanFallback status={status} />
        </>
      )}
      {openWeek !== null && <OpenWeekSheet {...openWeek} onHidden={() => setOpenWeek(null)} />}
    </Screen>
  );
}
