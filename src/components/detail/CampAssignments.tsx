import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDateRange } from '@sunweeks/domain/dateFormatting';
import { formatHoursText } from '@sunweeks/domain/hours';
import { joinLabelParts, joinMetadata } from '@sunweeks/domain/textFormatting';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCampAssignments, type CampAssignment } from '../../hooks/useCampAssignments';
import { useRemoveAssignment } from '../../hooks/useRemoveAssignment';
import { selectIsAssignmentPending } from '../../store/selectors/syncSelectors';
import { radii, spacing, statusColors } from '../../theme';
import { ChildAvatar } from '../child/ChildAvatar';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { PendingMarker } from '../sync/PendingMarker';
import { DetailSection } from './DetailSection';

function AssignmentRow({ assignment, child, colorPair }: CampAssignment): ReactElement {
  const removeAssignment = useRemoveAssignment();
  const isPending = useAppSelector(state => selectIsAssignmentPending(state, assignment.id));
  const { foreground, background } = assignment.isWithdrawn ? statusColors.neutral : colorPair;
  const datesText = formatDateRange(assignment);
  const detailText = joinMetadata([
    assignment.isWithdrawn ? 'Session no longer listed' : formatHoursText(assignment.hours_text),
    assignment.hasChangedDates ? 'Dates changed' : null,
  ]);
  return (
    <View style={[styles.row, { backgroundColor: background }]}>
      <ChildAvatar child={child} />
      <View style={styles.details}>
        <AppText variant="control" color={foreground}>
          {joinMetadata([child.first_name, datesText])}
        </AppText>
        {detailText !== '' && (
          <AppText variant="metadata" color={foreground}>
            {detailText}
          </AppText>
        )}
      </View>
      {isPending && <PendingMarker />}
      <IconButton
        label={joinLabelParts([`Remove ${child.first_name}'s assignment`, datesText, detailText])}
        icon="close"
        color={foreground}
        onPress={() => removeAssignment(assignment, child)}
      />
    </View>
  );
}

/** Lists who is assigned to the camp. Renders nothing when nobody is. */
export function CampAssignments({ campId }: { campId: string }): ReactElement | null {
  const campAssignments = useCampAssignments(campId);
  if (campAssignments.length === 0) {
    return null;
  }
  return (
    <DetailSection title="In your plan">
      {campAssignments.map(campAssignment => (
        <AssignmentRow key={campAssignment.assignment.id} {...campAssignment} />
      ))}
    </DetailSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.input,
  },
  details: { flex: 1, paddingVertical: spacing.sm },
});
