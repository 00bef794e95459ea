import type { ReactElement } from 'react';
import { ACTIVITIES, OPERATOR_TYPES } from '@sunweeks/domain/camp';
import type { SearchFilters } from '@sunweeks/domain/searchQuery';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectChildren } from '../../store/selectors/documentSelectors';
import { toggleItem } from '../../utils/toggleItem';
import { ACTIVITY_PRESENTATIONS, OPERATOR_TYPE_LABELS } from '../camp/campPresentation';
import { Chip } from '../common/Chip';
import { SegmentedControl } from '../common/SegmentedControl';
import { AgeChips } from './AgeChips';
import { ChipGroup } from './ChipGroup';
import { FilterSection } from './FilterSection';
import { WeekChips } from './WeekChips';

const FORMAT_OPTIONS = [
  { value: null, label: 'Either' },
  { value: 'day', label: 'Day' },
  { value: 'overnight', label: 'Overnight' },
] as const;

const OPERATOR_OPTIONS = [
  { value: null, label: 'Anyone' },
  ...OPERATOR_TYPES.map(value => ({ value, label: OPERATOR_TYPE_LABELS[value] })),
];

interface CampFilterFieldsProps {
  filters: SearchFilters;
  onChange: (changes: Partial<SearchFilters>) => void;
}

/** The filter sheet's sections other than the search area. */
export function CampFilterFields({ filters, onChange }: CampFilterFieldsProps): ReactElement {
  const hasChildren = useAppSelector(state => selectChildren(state).length > 0);
  return (
    <>
      {hasChildren && (
        <FilterSection title={filters.childIds.length > 1 ? "Who's going together" : "Who's going"}>
          <ChipGroup>
            <AgeChips
              role="checkbox"
              childIds={filters.childIds}
              onChange={childIds => onChange({ childIds })}
            />
          </ChipGroup>
        </FilterSection>
      )}
      <FilterSection title="Activity">
        <ChipGroup>
          {ACTIVITIES.map(activity => (
            <Chip
              key={activity}
              role="checkbox"
              isSelected={filters.activities.includes(activity)}
              onPress={() => onChange({ activities: toggleItem(filters.activities, activity) })}
              {...ACTIVITY_PRESENTATIONS[activity]}
            />
          ))}
        </ChipGroup>
      </FilterSection>
      <FilterSection title="Day or overnight">
        <SegmentedControl
          label="Day or overnight"
          options={FORMAT_OPTIONS}
          value={filters.format}
          onChange={format => onChange({ format })}
        />
      </FilterSection>
      <FilterSection title="Run by">
        <SegmentedControl
          label="Run by"
          options={OPERATOR_OPTIONS}
          value={filters.operatorType}
          onChange={operatorType => onChange({ operatorType })}
        />
      </FilterSection>
      <FilterSection title="Week">
        <WeekChips weekStart={filters.weekStart} onChange={weekStart => onChange({ weekStart })} />
      </FilterSection>
    </>
  );
}
