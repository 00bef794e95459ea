import type { ReactElement } from 'react';
import { getAgeInYear } from '@sunweeks/domain/ages';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectChildren } from '../../store/selectors/documentSelectors';
import { selectSummerYear } from '../../store/selectors/summerSelectors';
import { toggleItem } from '../../utils/toggleItem';
import { ChildChip } from '../child/ChildChip';
import { Chip } from '../common/Chip';

interface AgeChipsProps {
  /** A press on a `radio` switches to that child; a press on a `checkbox` adds or removes it. */
  role: 'radio' | 'checkbox';
  childIds: string[];
  isDisabled?: boolean;
  onChange: (childIds: string[]) => void;
}

/** "Any age", and each child with the age in the planned summer. */
export function AgeChips({ role, childIds, isDisabled, onChange }: AgeChipsProps): ReactElement {
  const children = useAppSelector(selectChildren);
  const summerYear = useAppSelector(selectSummerYear);
  return (
    <>
      <Chip
        role={role}
        label="Any age"
        isSelected={childIds.length === 0}
        isDisabled={isDisabled}
        onPress={() => onChange([])}
      />
      {children.map(child => (
        <ChildChip
          key={child.id}
          role={role}
          child={child}
          age={getAgeInYear(child.birth_year, summerYear)}
          isSelected={childIds.includes(child.id)}
          isDisabled={isDisabled}
          onPress={() => onChange(role === 'radio' ? [child.id] : toggleItem(childIds, child.id))}
        />
      ))}
    </>
  );
}
