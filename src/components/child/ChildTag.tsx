import type { ReactElement } from 'react';
import { useChildColors } from '../../hooks/useChildColors';
import type { IconName } from '../common/Icon';
import { Tag } from '../common/Tag';

interface ChildTagProps {
  childId: string;
  label: string;
  icon?: IconName;
}

/** A tag in the child's colours. */
export function ChildTag({ childId, ...tagProps }: ChildTagProps): ReactElement {
  return <Tag colorPair={useChildColors(childId)} {...tagProps} />;
}
