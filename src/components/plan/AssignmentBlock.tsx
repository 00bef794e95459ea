import { Fragment, type ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { getConflictSeverity } from '@sunweeks/domain/conflicts';
import type { PlanEntry } from '@sunweeks/domain/plan';
import { describeEntry, formatMark, formatWeeks } from '@sunweeks/domain/planFormatting';
import { joinLabelParts } from '@sunweeks/domain/textFormatting';
import type { Child } from '@sunweeks/domain/userDocuments';
import { listCoveredWeekStarts } from '@sunweeks/domain/weekCoverage';
import { getWeekStart } from '@sunweeks/domain/weeks';
import { useAppSelector } from '../../hooks/useAppStore';
import { useChildColors } from '../../hooks/useChildColors';
import { useRemoveAssignment } from '../../hooks/useRemoveAssignment';
import { selectIsAssignmentPending } from '../../store/selectors/syncSelectors';
import { colors } from '../../theme';
import { FORMAT_PRESENTATIONS } from '../camp/campPresentation';
import { AppText } from '../common/AppText';
import { TagList } from '../common/Tag';
import { PendingMarker } from '../sync/PendingMarker';
import { BlockDetail } from './BlockDetail';
import { MARK_PRESENTATIONS } from './markPresentation';
import { PlanBlock, type BlockLayoutProps } from './PlanBlock';

const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Remove assignment' }];

interface AssignmentBlockProps extends BlockLayoutProps {
  entry: PlanEntry;
  child: Child;
  /** True when the block is drawn over a longer one, from which an outline separates it. */
  isNested?: boolean;
}

export function AssignmentBlock({
  entry,
  child,
  isNested = false,
  style,
  onContentHeightChange,
}: AssignmentBlockProps): ReactElement {
  const childColors = useChildColors(child.id);
  const isPending = useAppSelector(state => selectIsAssignmentPending(state, entry.id));
  const navigation = useNavigation();
  const removeAssignment = useRemoveAssignment();

  function openCampDetail(): void {
    const [weekStart = getWeekStart(entry.start_date)] = listCoveredWeekStarts(entry);
    navigation.navigate('CampDetail', {
      campId: entry.camp_id,
      sessionId: entry.session_id,
      childId: child.id,
      weekStart,
    });
  }

  const { dateText, scheduleTexts, marks } = describeEntry(entry);
  const markColors = marks[0] && MARK_PRESENTATIONS[marks[0].kind].colorPair;
  const { foreground: color, background: backgroundColor } = markColors ?? childColors;
  const plainBorderColor = isNested ? colors.surface : backgroundColor;
  const borderColor = getConflictSeverity(entry.conflictKinds) === null ? plainBorderColor : color;

  const weeksText = entry.weeks.length === 0 ? 'outside your summer' : formatWeeks(entry.weeks);
  const labelParts = [
    entry.camp_name,
    dateText,
    ...scheduleTexts,
    ...marks.map(formatMark),
    isPending && 'Pending',
  ];

  return (
    <PlanBlock
      label={`${child.first_name}, ${weeksText}: ${joinLabelParts(labelParts)}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => removeAssignment(entry, child)}
      onPress={openCampDetail}
      onLongPress={() => removeAssignment(entry, child)}
      onContentHeightChange={onContentHeightChange}
      style={[{ backgroundColor, borderColor }, style]}
    >
      <AppText variant="label" color={color}>
        {entry.camp_name}
      </AppText>
      {dateText !== null && (
        <BlockDetail
          text={dateText}
          color={color}
          icon={entry.format === 'overnight' ? FORMAT_PRESENTATIONS.overnight.icon : undefined}
        />
      )}
      {scheduleTexts.map((text, index) => (
        <BlockDetail key={index} text={text} color={color} />
      ))}
      {marks.map(({ kind, label, explanation }) => (
        <Fragment key={kind}>
          <BlockDetail
            isEmphasized
            text={label}
            color={color}
            icon={MARK_PRESENTATIONS[kind].icon}
          />
          {explanation !== undefined && <BlockDetail text={explanation} color={color} />}
        </Fragment>
      ))}
      {isPending && (
        <TagList>
          <PendingMarker />
        </TagList>
      )}
    </PlanBlock>
  );
}
