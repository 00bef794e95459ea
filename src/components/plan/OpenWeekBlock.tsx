import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DateRange } from '@sunweeks/domain/calendarDate';
import { formatWeeks } from '@sunweeks/domain/planFormatting';
import type { Child } from '@sunweeks/domain/userDocuments';
import { colors } from '../../theme';
import { IconText } from '../common/IconText';
import { PlanBlock, type BlockLayoutProps } from './PlanBlock';

export interface OpenWeek {
  child: Child;
  week: DateRange;
}

interface OpenWeekBlockProps extends OpenWeek, BlockLayoutProps {
  /** True when the cell also shows a withdrawn session, or one with no weekday in this week. */
  isCellOccupied: boolean;
  onPress: (openWeek: OpenWeek) => void;
}

export function OpenWeekBlock({
  child,
  week,
  isCellOccupied,
  onPress,
  style,
  onContentHeightChange,
}: OpenWeekBlockProps): ReactElement {
  const text = isCellOccupied ? 'Add camp' : 'Open';
  return (
    <PlanBlock
      label={`${child.first_name}, ${formatWeeks([week])}: ${text}`}
      onPress={() => onPress({ child, week })}
      onContentHeightChange={onContentHeightChange}
      style={[styles.block, style]}
    >
      <IconText icon="plus" text={text} />
    </PlanBlock>
  );
}

const styles = StyleSheet.create({
  block: {
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: `${colors.surface}80`,
  },
});
