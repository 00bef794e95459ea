import type { ReactElement } from 'react';
import { statusColors } from '../../theme';
import { Tag } from '../common/Tag';

/** Marks an item whose change has not reached the server. */
export function PendingMarker(): ReactElement {
  return <Tag label="Pending" icon="cloud-upload-outline" colorPair={statusColors.neutral} />;
}
