import type { SessionFit } from '@sunweeks/domain/sessionFit';
import { statusColors } from '../../theme';
import type { TagProps } from '../common/Tag';

export const SESSION_FIT_TAGS: Record<NonNullable<SessionFit['status']>, TagProps> = {
  assigned: { label: 'Assigned', icon: 'check', colorPair: statusColors.neutral },
  clash: { label: 'Clash', colorPair: statusColors.danger },
  possible_clash: { label: 'Possible clash', colorPair: statusColors.warning },
  open_week: { label: 'Open week', colorPair: statusColors.success },
  outside_summer: { label: 'Outside your summer', colorPair: statusColors.neutral },
};
