import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Screen } from '../../components/common/Screen';
import { FilterChips } from '../../components/search/FilterChips';
import { FilterSheet } from '../../components/search/FilterSheet';
import { SearchContent } from '../../components/search/SearchContent';
import { SearchHeader } from '../../components/search/SearchHeader';
import { WeekSheet } from '../../components/search/WeekSheet';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { useAppSelector } from '../../hooks/useAppStore';
import { useAutomaticSearch } from '../../hooks/useAutomaticSearch';
import { useSearchRouteParams, type SearchRouteProps } from '../../hooks/useSearchRouteParams';
import { selectIsOnline } from '../../store/selectors/deviceSelectors';
import {
  selectDisplayedQuery,
  selectSearchContext,
  selectSearchResults,
} from '../../store/selectors/searchSelectors';

type SheetName = 'filters' | 'week';

export function SearchScreen(routeProps: SearchRouteProps): ReactElement {
  const query = useAppSelector(selectDisplayedQuery);
  const context = useAppSelector(selectSearchContext);
  const isOffline = !useAppSelector(selectIsOnline);
  const hasResults = useAppSelector(state => selectSearchResults(state) !== null);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  useSearchRouteParams(routeProps);
  useAutomaticSearch();

  function openSheet(name: SheetName): void {
    Keyboard.dismiss();
    setSheetName(name);
  }

  if (query === null || context === null) {
    return <Screen />;
  }
  return (
    <Screen>
      <SearchHeader
        query={query}
        isDisabled={isOffline}
        onOpenFilters={() => openSheet('filters')}
      />
      <FilterChips
        filters={query.filters}
        isDisabled={isOffline}
        onOpenWeeks={() => openSheet('week')}
      />
      {hasResults && <OfflineBanner message="You're offline. These are your last results." />}
      <SearchContent onOpenFilters={() => openSheet('filters')} />
      {sheetName === 'filters' && (
        <FilterSheet query={query} context={context} onHidden={() => setSheetName(null)} />
      )}
      {sheetName === 'week' && (
        <WeekSheet weekStart={query.filters.weekStart} onHidden={() => setSheetName(null)} />
      )}
    </Screen>
  );
}
