import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import {
  Animated,
  RefreshControl,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { ChildPlan } from '@sunweeks/domain/plan';
import { useAppSelector } from '../../hooks/useAppStore';
import { useSavedCampsRefresh } from '../../hooks/useSavedCampsRefresh';
import { selectSummerWeeks } from '../../store/selectors/summerSelectors';
import { spacing } from '../../theme';
import { ChildColumn } from './ChildColumn';
import { ChildColumnHeader } from './ChildColumnHeader';
import { getColumnWidth, GRID_GAP, MIN_WEEK_COLUMN_WIDTH } from './gridLayout';
import type { OpenWeek } from './OpenWeekBlock';
import { OutsideSummerList } from './OutsideSummerList';
import { useGridLayout } from './useGridLayout';
import { WeekColumn } from './WeekColumn';

/** Lets the last week scroll above the snackbar that follows each assignment. */
const BOTTOM_PADDING = 84;

interface PlanGridProps {
  plans: ChildPlan[];
  onOpenWeekPress: (openWeek: OpenWeek) => void;
}

/** Weeks by children. The columns scroll sideways beside the weeks, and their headers follow. */
export const PlanGrid = memo(function PlanGrid({
  plans,
  onOpenWeekPress,
}: PlanGridProps): ReactElement {
  const weeks = useAppSelector(selectSummerWeeks);
  const { isRefreshing, refreshCamps } = useSavedCampsRefresh();
  const { height, rowHeights, columns, setContentHeight } = useGridLayout(plans, weeks);

  const [weekColumnWidth, setWeekColumnWidth] = useState(MIN_WEEK_COLUMN_WIDTH);
  const viewportWidth = useSafeAreaFrame().width - weekColumnWidth;
  const columnWidth = getColumnWidth(viewportWidth, plans.length, useWindowDimensions().fontScale);

  const columnScrollView = useRef<ScrollView>(null);
  const [scrollX] = useState(() => new Animated.Value(0));
  const { translateX, handleScroll } = useMemo(
    () => ({
      translateX: Animated.multiply(scrollX, -1),
      handleScroll: Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
      }),
    }),
    [scrollX],
  );

  // The previous offset can lie beyond the content after columns are removed.
  useEffect(() => {
    columnScrollView.current?.scrollTo({ x: 0, animated: false });
    scrollX.setValue(0);
  }, [plans.length, scrollX]);

  return (
    <>
      <View style={[styles.headerViewport, { marginLeft: weekColumnWidth }]}>
        <Animated.View style={[styles.columns, { transform: [{ translateX }] }]}>
          {plans.map(plan => (
            <ChildColumnHeader key={plan.child.id} plan={plan} width={columnWidth} />
          ))}
        </Animated.View>
      </View>
      <ScrollView
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshCamps} />}
        contentContainerStyle={styles.content}
      >
        <View style={styles.grid}>
          <WeekColumn weeks={weeks} rowHeights={rowHeights} onWidthChange={setWeekColumnWidth} />
          <Animated.ScrollView
            ref={columnScrollView}
            horizontal
            alwaysBounceHorizontal={false}
            overScrollMode="never"
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={1}
            onScroll={handleScroll}
            contentContainerStyle={[styles.columns, { height }]}
          >
            {plans.map(({ child }, columnIndex) => (
              <ChildColumn
                key={child.id}
                child={child}
                positionedItems={columns[columnIndex] ?? []}
                width={columnWidth}
                onContentHeightChange={setContentHeight}
                onOpenWeekPress={onOpenWeekPress}
              />
            ))}
          </Animated.ScrollView>
        </View>
        <OutsideSummerList plans={plans} />
      </ScrollView>
    </>
  );
});

const styles = StyleSheet.create({
  headerViewport: { flexDirection: 'row', overflow: 'hidden' },
  content: { gap: spacing.xl, paddingBottom: BOTTOM_PADDING },
  grid: { flexDirection: 'row' },
  columns: { flexDirection: 'row', gap: GRID_GAP, paddingRight: spacing.lg },
});
