import { DEFAULT_SEARCH_FILTERS } from '@sunweeks/domain/searchQuery';
import {
  formatChildLabels,
  listActiveFilters,
  listRelaxationActions,
} from '../../../src/components/search/searchLabels';

it('lists no active filter by default', () => {
  expect(listActiveFilters(DEFAULT_SEARCH_FILTERS)).toEqual([]);
});

it('gives each active filter a change that removes only that filter', () => {
  const activeFilters = listActiveFilters({
    ...DEFAULT_SEARCH_FILTERS,
    weekStart: '2026-07-06',
    activities: ['arts', 'STEM'],
    format: 'overnight',
    operatorType: 'private',
    otherLocation: { zip: '10001', lat: 40.75, lng: -74, homeZip: '55401' },
    distanceMiles: 5,
  });

  expect(activeFilters).toEqual([
    { label: 'Week of Jul 6', changes: { weekStart: null } },
    { label: 'Arts', changes: { activities: ['STEM'] } },
    { label: 'STEM', changes: { activities: ['arts'] } },
    { label: 'Overnight', changes: { format: null } },
    { label: 'Private', changes: { operatorType: null } },
    { label: 'Near 10001', changes: { otherLocation: null } },
    { label: 'Within 5 mi', changes: { distanceMiles: 25 } },
  ]);
});

it('offers the nearest wider distance first and the removal of the keyword last', () => {
  const actions = listRelaxationActions([
    { filter: 'distance_miles', distance_miles: 25, total_count: 2 },
    { filter: 'distance_miles', distance_miles: 50, total_count: 9 },
    { filter: 'keyword', total_count: 1200 },
    { filter: 'child_ages', total_count: 4 },
  ]);

  expect(actions).toEqual([
    { label: 'Search within 25 miles (2)', changes: { distanceMiles: 25 } },
    { label: 'Show any age (4)', changes: { childIds: [] } },
    { label: 'Clear the keyword (1,200)', changes: { keyword: '' } },
  ]);
});

it('counts more than two children instead of naming them', () => {
  expect(formatChildLabels([{ label: 'Ava' }, { label: 'Leo' }, { label: 'Mia' }])).toBe('3 kids');
});
