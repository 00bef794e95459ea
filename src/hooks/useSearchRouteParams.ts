import { useEffect } from 'react';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { CLEARED_CAMP_FILTERS } from '@sunweeks/domain/searchQuery';
import type { TabParams } from '../navigation/routes';
import { filtersChanged, viewModeChanged } from '../store/slices/searchSlice';
import { useAppDispatch } from './useAppStore';

export type SearchRouteProps = BottomTabScreenProps<TabParams, 'Search'>;

/** Starts a fresh search, in the same area, for the child and week that another tab passes. */
export function useSearchRouteParams({ navigation, route }: SearchRouteProps): void {
  const dispatch = useAppDispatch();
  const { childId, weekStart } = route.params ?? {};

  useEffect(() => {
    if (childId === undefined && weekStart === undefined) {
      return;
    }
    dispatch(viewModeChanged('list'));
    dispatch(
      filtersChanged({
        ...CLEARED_CAMP_FILTERS,
        childIds: childId === undefined ? [] : [childId],
        weekStart: weekStart ?? null,
      }),
    );
    // Clearing the params lets the same values arrive again.
    navigation.setParams({ childId: undefined, weekStart: undefined });
  }, [childId, dispatch, navigation, weekStart]);
}
