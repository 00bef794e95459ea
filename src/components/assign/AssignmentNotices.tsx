import type { ReactElement } from 'react';
import { formatAgeRange, getAgeMatch } from '@sunweeks/domain/ages';
import type { Camp } from '@sunweeks/domain/camp';
import type { ConflictKind } from '@sunweeks/domain/conflicts';
import { formatDateRange } from '@sunweeks/domain/dateFormatting';
import type { SessionConflict } from '@sunweeks/domain/sessionFit';
import type { StatusVariant } from '../../theme';
import { Notice } from '../common/Notice';

const NO_BREAK_SPACE = '\u00A0';

const CONFLICT_PRESENTATIONS: Record<ConflictKind, { variant: StatusVariant; suffix: string }> = {
  overlap: { variant: 'danger', suffix: '' },
  different_hours: { variant: 'warning', suffix: ', at different hours' },
  different_days: { variant: 'warning', suffix: ', on different days' },
  same_week: { variant: 'neutral', suffix: ', in the same week' },
};

interface AgeWarningProps {
  camp: Camp;
  childName: string;
  age: number;
  year: number;
}

export function AgeWarning({ camp, childName, age, year }: AgeWarningProps): ReactElement | null {
  const ageMatch = getAgeMatch(camp, age);
  if (ageMatch === 'exact') {
    return null;
  }
  const agesText = formatAgeRange(camp).toLowerCase();
  return ageMatch === 'approximate' ? (
    <Notice variant="neutral">{`${childName} turns ${age} in ${year}, an approx. fit for ${agesText}.`}</Notice>
  ) : (
    <Notice variant="warning">{`${childName} turns ${age} in ${year}. This camp is for ${agesText}.`}</Notice>
  );
}

interface ConflictNoticeProps {
  childName: string;
  conflicts: SessionConflict[];
}

/** Names the most serious conflict and counts the others. */
export function ConflictNotice({ childName, conflicts }: ConflictNoticeProps): ReactElement | null {
  const [conflict, ...otherConflicts] = conflicts;
  if (conflict === undefined) {
    return null;
  }
  const { variant, suffix } = CONFLICT_PRESENTATIONS[conflict.kind];
  const datesText = formatDateRange(conflict.assignment).replace(/ /g, NO_BREAK_SPACE);
  const othersText = otherConflicts.length > 0 ? `, and ${otherConflicts.length} more` : '';
  return (
    <Notice variant={variant} icon="calendar-alert">
      {`${childName} already has ${conflict.assignment.camp_name} on ${datesText}${suffix}${othersText}.`}
    </Notice>
  );
}
