import { useState, type ReactElement } from 'react';
import type { SessionSuggestion } from '@sunweeks/domain/planSuggestions';
import { formatCount } from '@sunweeks/domain/textFormatting';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectUnloadedSavedCampCount } from '../../store/selectors/planSelectors';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';
import type { OpenWeek } from './OpenWeekBlock';
import { SuggestionRow } from './SuggestionRow';

/** A sheet scrolls its content, so it cannot hold a virtualised list. */
const PAGE_SIZE = 20;

interface SuggestionListProps extends OpenWeek {
  suggestions: SessionSuggestion[];
  onSelect: (suggestion: SessionSuggestion) => void;
}

export function SuggestionList({
  child,
  week,
  suggestions,
  onSelect,
}: SuggestionListProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const unloadedCount = useAppSelector(selectUnloadedSavedCampCount);
  return (
    <>
      {unloadedCount > 0 && (
        <Notice variant="neutral">
          {`${formatCount(unloadedCount, "saved camp hasn't", "saved camps haven't")} loaded yet.`}
        </Notice>
      )}
      {unloadedCount === 0 && suggestions.length === 0 && (
        <EmptyState
          artwork="other"
          title="No saved camp fits this week"
          message={`Search for camps that run this week and take ${child.first_name}'s age.`}
        />
      )}
      {suggestions.slice(0, visibleCount).map(suggestion => (
        <SuggestionRow
          key={`${suggestion.camp.id}/${suggestion.session.id}`}
          suggestion={suggestion}
          week={week}
          onPress={() => onSelect(suggestion)}
        />
      ))}
      {suggestions.length > visibleCount && (
        <TextButton label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </>
  );
}
