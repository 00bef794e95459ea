import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import type { SearchContext, SearchQuery } from '@sunweeks/domain/searchQuery';
import { formatCount } from '@sunweeks/domain/textFormatting';
import { zipFormSchema } from '@sunweeks/domain/zipForm';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useFilterDraft } from '../../hooks/useFilterDraft';
import { useMatchCount } from '../../hooks/useMatchCount';
import { selectIsOnline } from '../../store/selectors/deviceSelectors';
import { filtersChanged } from '../../store/slices/searchSlice';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TextButton } from '../common/TextButton';
import { AreaFields } from './AreaFields';
import { CampFilterFields } from './CampFilterFields';

interface FilterSheetProps {
  query: SearchQuery;
  context: SearchContext;
  onHidden: () => void;
}

function getApplyLabel(matchCount: number | null): string {
  if (matchCount === null) {
    return 'Show camps';
  }
  return matchCount === 0 ? 'No matches — see options' : `Show ${formatCount(matchCount, 'camp')}`;
}

/** Opens when it mounts, and edits a draft that only its button applies. */
export function FilterSheet({ query, context, onHidden }: FilterSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const scrollRef = useRef<ScrollView>(null);
  const [isOpen, setIsOpen] = useState(true);
  const [submittedZip, setSubmittedZip] = useState<string | null>(null);
  const draft = useFilterDraft(query, context);
  const matchCount = useMatchCount(draft.query);
  const isZipBlocking = draft.query === null && draft.otherZip === submittedZip;
  const zipFormatError = zipFormSchema.safeParse({ zip: draft.otherZip }).error?.issues[0];

  async function applyDraft(): Promise<void> {
    setSubmittedZip(draft.otherZip);
    const filters = await draft.resolveFilters();
    if (filters === null) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    } else {
      dispatch(filtersChanged(filters));
      setIsOpen(false);
    }
  }

  return (
    <Sheet
      isVisible={isOpen && isOnline}
      title="Filters"
      subtitle={query.filters.keyword === '' ? undefined : `For “${query.filters.keyword}”`}
      headerAction={<TextButton label="Clear all" onPress={draft.clearFilters} />}
      footer={
        <Button
          label={getApplyLabel(matchCount)}
          isBusy={isZipBlocking && draft.zipLookup.status === 'loading'}
          onPress={applyDraft}
        />
      }
      scrollRef={scrollRef}
      onClose={() => setIsOpen(false)}
      onHidden={onHidden}
    >
      <AreaFields
        draft={draft}
        homeZip={context.home.zip}
        zipErrorMessage={isZipBlocking ? zipFormatError?.message : undefined}
      />
      <CampFilterFields filters={draft.filters} onChange={draft.changeFilters} />
    </Sheet>
  );
}
