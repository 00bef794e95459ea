import type { ReactElement } from 'react';
import { Notice } from '../common/Notice';

export function FuzzyMatchNotice(): ReactElement {
  return (
    <Notice variant="warning" icon="spellcheck">
      Showing close matches
    </Notice>
  );
}
