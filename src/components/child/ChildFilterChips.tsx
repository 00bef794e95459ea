import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectChildren } from '../../store/selectors/documentSelectors';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { ChildChip } from './ChildChip';

interface ChildFilterChipsProps {
  /** Null selects "All kids". */
  selectedChildId: string | null;
  onSelect: (childId: string | null) => void;
}

export function ChildFilterChips({
  selectedChildId,
  onSelect,
}: ChildFilterChipsProps): ReactElement {
  const children = useAppSelector(selectChildren);
  return (
    <ChipRow>
      <Chip
        role="radio"
        label="All kids"
        isSelected={selectedChildId === null}
        onPress={() => onSelect(null)}
      />
      {children.map(child => (
        <ChildChip
          key={child.id}
          role="radio"
          child={child}
          isSelected={child.id === selectedChildId}
          onPress={() => onSelect(child.id)}
        />
      ))}
    </ChipRow>
  );
}
