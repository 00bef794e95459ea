import { getCalendarYear } from '@sunweeks/domain/calendarDate';
import type { Activity, Camp, CampFormat, OperatorType } from '@sunweeks/domain/camp';
import { statusColors } from '../../theme';
import type { IconName } from '../common/Icon';
import type { TagProps } from '../common/Tag';

interface Presentation {
  label: string;
  icon: IconName;
}

export const ACTIVITY_PRESENTATIONS: Record<Activity, Presentation> = {
  sports: { label: 'Sports', icon: 'soccer' },
  arts: { label: 'Arts', icon: 'palette' },
  STEM: { label: 'STEM', icon: 'rocket-launch' },
  music: { label: 'Music', icon: 'music' },
  outdoor: { label: 'Outdoor', icon: 'tent' },
  academic: { label: 'Academic', icon: 'book-open-variant' },
  theater: { label: 'Theater', icon: 'drama-masks' },
  other: { label: 'Other', icon: 'kite' },
};

export const FORMAT_PRESENTATIONS: Record<CampFormat, Presentation> = {
  day: { label: 'Day camp', icon: 'white-balance-sunny' },
  overnight: { label: 'Overnight', icon: 'weather-night' },
};

export const OPERATOR_TYPE_LABELS: Record<OperatorType, string> = {
  private: 'Private',
  municipal: 'Municipal',
};

export function getApproximateAgeTag(childrenText: string): TagProps {
  return { label: `approx. for ${childrenText}`, colorPair: statusColors.warning };
}

/** `camp` must have no session in the planned summer, whose year is `summerYear`. */
export function describeMissingDates(camp: Camp, summerYear: number): string {
  const hasSessionInYear = camp.sessions.some(
    session => getCalendarYear(session.start_date) === summerYear,
  );
  return hasSessionInYear ? 'No dates in your summer' : `No ${summerYear} dates yet`;
}
