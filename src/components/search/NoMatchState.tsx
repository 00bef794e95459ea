import type { ReactElement } from 'react';
import { CLEARED_CAMP_FILTERS, hasCampFilter } from '@sunweeks/domain/searchQuery';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useSuggestCampAction } from '../../hooks/useSuggestCampAction';
import type { SearchResults } from '../../store/search/searchResults';
import { selectIsOnline } from '../../store/selectors/deviceSelectors';
import { filtersChanged } from '../../store/slices/searchSlice';
import type { ButtonAction } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { listRelaxationActions } from './searchLabels';

interface NoMatchStateProps {
  results: SearchResults;
  onOpenFilters: () => void;
}

export function NoMatchState({ results, onOpenFilters }: NoMatchStateProps): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const suggestCampAction = useSuggestCampAction();

  function listSearchActions(): ButtonAction[] {
    if (results.relaxations.length > 0) {
      return listRelaxationActions(results.relaxations).map(({ label, changes }) => ({
        label,
        onPress: () => dispatch(filtersChanged(changes)),
      }));
    }
    return hasCampFilter(results.query.filters)
      ? [{ label: 'Clear filters', onPress: () => dispatch(filtersChanged(CLEARED_CAMP_FILTERS)) }]
      : [{ label: 'Search another area', onPress: onOpenFilters }];
  }

  return (
    <EmptyState
      artwork="other"
      title="No camps match — try widening distance or ages."
      actions={isOnline ? [...listSearchActions(), suggestCampAction] : [suggestCampAction]}
    />
  );
}
