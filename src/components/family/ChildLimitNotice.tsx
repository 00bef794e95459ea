import type { ReactElement } from 'react';
import { MAX_CHILD_COUNT } from '@sunweeks/domain/userDocuments';
import { Notice } from '../common/Notice';

export function ChildLimitNotice(): ReactElement {
  return (
    <Notice variant="neutral">
      A family can have up to {MAX_CHILD_COUNT} children. Delete one to add another.
    </Notice>
  );
}
