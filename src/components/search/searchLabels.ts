import { formatMonthDay } from '@sunweeks/domain/dateFormatting';
import type { FilterRelaxation, RemovableFilter } from '@sunweeks/domain/search';
import { DEFAULT_SEARCH_FILTERS, type SearchFilters } from '@sunweeks/domain/searchQuery';
import { formatInteger, formatList } from '@sunweeks/domain/textFormatting';
import {
  ACTIVITY_PRESENTATIONS,
  FORMAT_PRESENTATIONS,
  OPERATOR_TYPE_LABELS,
} from '../camp/campPresentation';

const MAX_NAMED_CHILD_COUNT = 2;

/** The label of a control, and what pressing it changes. */
export interface FilterAction {
  label: string;
  changes: Partial<SearchFilters>;
}

const FILTER_REMOVALS: Record<RemovableFilter, FilterAction> = {
  keyword: { label: 'Clear the keyword', changes: { keyword: '' } },
  activities: { label: 'Show any activity', changes: { activities: [] } },
  child_ages: { label: 'Show any age', changes: { childIds: [] } },
  format: { label: 'Show day and overnight', changes: { format: null } },
  operator_type: { label: 'Show private and municipal', changes: { operatorType: null } },
  week_start: { label: 'Show any week', changes: { weekStart: null } },
};

/** The keyword is last, because the other changes keep what the parent is looking for. */
const RELAXATION_ORDER: FilterRelaxation['filter'][] = [
  'distance_miles',
  'week_start',
  'activities',
  'format',
  'operator_type',
  'child_ages',
  'keyword',
];

/** Returns "Ava", "Ava and Leo" or "3 kids". */
export function formatChildLabels(children: { label: string }[]): string {
  return children.length > MAX_NAMED_CHILD_COUNT
    ? `${children.length} kids`
    : formatList(children.map(child => child.label));
}

/** Lists the set filters that have no control in the header, each with the change that removes it. */
export function listActiveFilters(filters: SearchFilters): FilterAction[] {
  const { weekStart, activities, format, operatorType, otherLocation, distanceMiles } = filters;
  const activeFilters: FilterAction[] = [];
  if (weekStart !== null) {
    const label = `Week of ${formatMonthDay(weekStart)}`;
    activeFilters.push({ label, changes: { weekStart: null } });
  }
  for (const activity of activities) {
    activeFilters.push({
      label: ACTIVITY_PRESENTATIONS[activity].label,
      changes: { activities: activities.filter(other => other !== activity) },
    });
  }
  if (format !== null) {
    activeFilters.push({ label: FORMAT_PRESENTATIONS[format].label, changes: { format: null } });
  }
  if (operatorType !== null) {
    const label = OPERATOR_TYPE_LABELS[operatorType];
    activeFilters.push({ label, changes: { operatorType: null } });
  }
  if (otherLocation !== null) {
    activeFilters.push({ label: `Near ${otherLocation.zip}`, changes: { otherLocation: null } });
  }
  if (distanceMiles !== DEFAULT_SEARCH_FILTERS.distanceMiles) {
    activeFilters.push({
      label: `Within ${distanceMiles} mi`,
      changes: { distanceMiles: DEFAULT_SEARCH_FILTERS.distanceMiles },
    });
  }
  return activeFilters;
}

function describeRelaxation(relaxation: FilterRelaxation): FilterAction {
  if (relaxation.filter !== 'distance_miles') {
    return FILTER_REMOVALS[relaxation.filter];
  }
  const distanceMiles = relaxation.distance_miles;
  return { label: `Search within ${distanceMiles} miles`, changes: { distanceMiles } };
}

/** Returns one action a filter, with its match count. Of the wider distances it keeps the nearest. */
export function listRelaxationActions(relaxations: FilterRelaxation[]): FilterAction[] {
  return RELAXATION_ORDER.flatMap(
    filter => relaxations.find(relaxation => relaxation.filter === filter) ?? [],
  ).map(relaxation => {
    const { label, changes } = describeRelaxation(relaxation);
    return { label: `${label} (${formatInteger(relaxation.total_count)})`, changes };
  });
}
