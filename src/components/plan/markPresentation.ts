import type { EntryMark } from '@sunweeks/domain/planFormatting';
import { colors, statusColors, type ColorPair } from '../../theme';
import type { IconName } from '../common/Icon';

interface MarkPresentation {
  icon: IconName;
  /** Replaces the child's colours on a block with this mark. */
  colorPair: ColorPair | null;
}

export const MARK_PRESENTATIONS = {
  clash: { icon: 'alert-circle', colorPair: statusColors.danger },
  possible_clash: { icon: 'alert-outline', colorPair: statusColors.warning },
  withdrawn: {
    icon: 'calendar-remove-outline',
    colorPair: { ...statusColors.neutral, background: colors.border },
  },
  dates_changed: { icon: 'calendar-sync-outline', colorPair: null },
} as const satisfies Record<EntryMark['kind'], MarkPresentation>;
