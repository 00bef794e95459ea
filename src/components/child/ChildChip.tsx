import type { ReactElement } from 'react';
import type { Child } from '@sunweeks/domain/userDocuments';
import { Chip, type ChipProps } from '../common/Chip';
import { ChildAvatar } from './ChildAvatar';

interface ChildChipProps extends Pick<ChipProps, 'role' | 'isSelected' | 'isDisabled' | 'onPress'> {
  child: Child;
  /** Shown after the name, as in "Ava, 11". */
  age?: number;
}

export function ChildChip({ child, age, ...chipProps }: ChildChipProps): ReactElement {
  const label = age === undefined ? child.first_name : `${child.first_name}, ${age}`;
  return <Chip label={label} avatar={<ChildAvatar child={child} />} {...chipProps} />;
}
