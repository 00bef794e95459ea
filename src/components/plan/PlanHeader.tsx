import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChildPlan } from '@sunweeks/domain/plan';
import { formatPlanSummary, formatSharedPlan } from '@sunweeks/domain/planSharing';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { selectPlannedSummer } from '../../store/selectors/documentSelectors';
import { colors } from '../../theme';
import { ChildFilterChips } from '../child/ChildFilterChips';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ScreenHeader } from '../common/ScreenHeader';
import { OfflineBanner } from '../sync/OfflineBanner';
import { ConflictCountTags } from './ConflictCountTags';

interface PlanHeaderProps {
  title: string;
  /** The plans on screen, which the cost, the clash counts and the shared text cover. */
  plans: ChildPlan[];
  selectedChildId: string | null;
  onSelectChild: (childId: string | null) => void;
}

export function PlanHeader({
  title,
  plans,
  selectedChildId,
  onSelectChild,
}: PlanHeaderProps): ReactElement {
  const summer = useAppSelector(selectPlannedSummer);
  const { share } = useServices();
  const showSnackbar = useSnackbar();

  async function sharePlan(): Promise<void> {
    try {
      await share.shareText(formatSharedPlan(plans, summer));
    } catch {
      showSnackbar({
        message: "We couldn't share your plan.",
        action: { label: 'Retry', onPress: sharePlan },
      });
    }
  }

  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={
          <AppText variant="metadata" color={colors.secondaryText}>
            {formatPlanSummary(plans, summer)}
          </AppText>
        }
        trailing={
          <IconButton isElevated label="Share plan" icon="export-variant" onPress={sharePlan} />
        }
      />
      <OfflineBanner />
      <View style={styles.filterRow}>
        <View style={styles.chips}>
          <ChildFilterChips selectedChildId={selectedChildId} onSelect={onSelectChild} />
        </View>
        <ConflictCountTags plans={plans} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  filterRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  chips: { maxWidth: '100%' },
});
