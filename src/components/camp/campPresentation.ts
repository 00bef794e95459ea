import type { Activity, CampFormat, OperatorType } from '@sunweeks/domain/camp';
import type { IconName } from '../common/Icon';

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
