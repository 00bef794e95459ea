import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChildPlan } from '@sunweeks/domain/plan';
import { formatCount } from '@sunweeks/domain/textFormatting';
import { colors, spacing } from '../../theme';
import { ChildAvatar } from '../child/ChildAvatar';
import { AppText } from '../common/AppText';

/** A longer name wraps, so it is set in a smaller type. */
const MAX_SHORT_NAME_LENGTH = 11;

/** In a narrower column the count is always below the name, so that all headers align. */
const MIN_SINGLE_LINE_WIDTH = 150;

interface ChildColumnHeaderProps {
  plan: ChildPlan;
  width: number;
}

export function ChildColumnHeader({ plan, width }: ChildColumnHeaderProps): ReactElement {
  const { child, openWeeks } = plan;
  return (
    <View
      accessible
      role="heading"
      aria-label={`${child.first_name}, ${formatCount(openWeeks.length, 'open week')}`}
      style={[styles.header, { width }]}
    >
      <ChildAvatar child={child} />
      <View style={styles.texts}>
        <AppText
          variant={child.first_name.length > MAX_SHORT_NAME_LENGTH ? 'tag' : 'cardTitle'}
          style={[styles.name, width < MIN_SINGLE_LINE_WIDTH && styles.fullWidthName]}
        >
          {child.first_name}
        </AppText>
        <AppText variant="metadata" color={colors.secondaryText}>
          {openWeeks.length === 0 ? 'All set' : `${openWeeks.length} open`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: spacing.sm },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  name: { maxWidth: '100%' },
  fullWidthName: { width: '100%' },
});
