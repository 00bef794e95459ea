import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { Child } from '@sunweeks/domain/userDocuments';
import { AssignmentBlock } from './AssignmentBlock';
import type { GridItem } from './gridItems';
import type { PositionedItem } from './gridLayout';
import { OpenWeekBlock, type OpenWeek } from './OpenWeekBlock';

interface ColumnItemProps {
  child: Child;
  item: GridItem;
  isNested: boolean;
  onContentHeightChange: (itemKey: string, height: number) => void;
  onOpenWeekPress: (openWeek: OpenWeek) => void;
}

// Any change to the plan rebuilds every item, so items are compared by value.
function arePropsEqual(
  { item: leftItem, ...leftProps }: ColumnItemProps,
  { item: rightItem, ...rightProps }: ColumnItemProps,
): boolean {
  return (
    shallowEqual(leftProps, rightProps) &&
    (leftItem === rightItem || JSON.stringify(leftItem) === JSON.stringify(rightItem))
  );
}

const ColumnItem = memo(function ColumnItem({
  child,
  item,
  isNested,
  onContentHeightChange,
  onOpenWeekPress,
}: ColumnItemProps): ReactElement {
  const blockProps = {
    child,
    style: styles.block,
    onContentHeightChange: (height: number) => onContentHeightChange(item.key, height),
  };
  return item.type === 'assignment' ? (
    <AssignmentBlock {...blockProps} entry={item.entry} isNested={isNested} />
  ) : (
    <OpenWeekBlock
      {...blockProps}
      week={item.week}
      isCellOccupied={item.isCellOccupied}
      onPress={onOpenWeekPress}
    />
  );
}, arePropsEqual);

interface ChildColumnProps extends Omit<ColumnItemProps, 'item' | 'isNested'> {
  positionedItems: PositionedItem<GridItem>[];
  width: number;
}

export function ChildColumn({
  positionedItems,
  width,
  ...itemProps
}: ChildColumnProps): ReactElement {
  return (
    <View style={{ width }}>
      {positionedItems.map(({ item, top, bottom, indent }) => (
        // With `height` instead of `minHeight`, Yoga would truncate the text before measuring it.
        <View
          key={item.key}
          style={[styles.frame, { top, left: indent, right: indent, minHeight: bottom - top }]}
        >
          <ColumnItem item={item} isNested={indent > 0} {...itemProps} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  block: { flexGrow: 1 },
});
