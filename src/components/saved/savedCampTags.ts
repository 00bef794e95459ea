import { formatDateRange } from '@sunweeks/domain/dateFormatting';
import { formatCount, joinMetadata } from '@sunweeks/domain/textFormatting';
import type { CampAssignment } from '../../hooks/useCampAssignments';
import { statusColors } from '../../theme';
import type { TagProps } from '../common/Tag';

/** Returns one tag for each assigned child, then one for whatever is no longer listed. */
export function listSavedCampTags(
  campAssignments: CampAssignment[],
  isCampRemoved: boolean,
): TagProps[] {
  const tagsByChildId = new Map<string, TagProps>();
  for (const { assignment, child, colorPair } of campAssignments) {
    const sessionCount = campAssignments.filter(other => other.child === child).length;
    const sessionsText =
      sessionCount === 1 ? formatDateRange(assignment) : formatCount(sessionCount, 'session');
    tagsByChildId.set(child.id, {
      label: joinMetadata([child.first_name, sessionsText]),
      colorPair,
    });
  }
  const tags = [...tagsByChildId.values()];
  if (isCampRemoved || campAssignments.some(({ assignment }) => assignment.isWithdrawn)) {
    const label = isCampRemoved ? 'No longer listed' : 'Session no longer listed';
    tags.push({ label, icon: 'alert-outline', colorPair: statusColors.warning });
  }
  return tags;
}
