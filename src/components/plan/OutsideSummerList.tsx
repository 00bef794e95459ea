import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChildPlan } from '@sunweeks/domain/plan';
import { colors, spacing } from '../../theme';
import { ChildAvatar } from '../child/ChildAvatar';
import { AppText } from '../common/AppText';
import { AssignmentBlock } from './AssignmentBlock';
import { GRID_GAP } from './gridLayout';

/** The assignments that have no row in the grid, latest first for each child. */
export const OutsideSummerList = memo(function OutsideSummerList({
  plans,
}: {
  plans: ChildPlan[];
}): ReactElement | null {
  const listedPlans = plans.filter(plan => plan.outsideEntries.length > 0);
  if (listedPlans.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      <View>
        <AppText role="heading" variant="heading">
          Outside your summer
        </AppText>
        <AppText variant="metadata" color={colors.secondaryText}>
          These aren't counted in the cost estimate.
        </AppText>
      </View>
      {listedPlans.map(({ child, outsideEntries }) => (
        <Fragment key={child.id}>
          <View style={styles.child}>
            <ChildAvatar child={child} />
            <AppText variant="cardTitle" style={styles.childName}>
              {child.first_name}
            </AppText>
          </View>
          {[...outsideEntries].reverse().map(entry => (
            <AssignmentBlock key={entry.id} entry={entry} child={child} />
          ))}
        </Fragment>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: GRID_GAP, paddingHorizontal: spacing.lg },
  child: { flexDirection: 'row', alignItems: 'center', gap: GRID_GAP, marginTop: spacing.sm },
  childName: { flex: 1 },
});
