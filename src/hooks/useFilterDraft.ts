import { useMemo, useState } from 'react';
import {
  DEFAULT_SEARCH_FILTERS,
  resolveSearchQuery,
  type SearchContext,
  type SearchFilters,
  type SearchLocation,
  type SearchQuery,
} from '@sunweeks/domain/searchQuery';
import { useZipLookup, type ZipLookup } from './useZipLookup';

export interface FilterDraft {
  filters: SearchFilters;
  /** Null while `otherZip` has no location. */
  query: SearchQuery | null;
  /** The text of the ZIP field, or null while it is hidden. Null and '' mean the profile's ZIP. */
  otherZip: string | null;
  zipLookup: ZipLookup;
  changeFilters: (changes: Partial<SearchFilters>) => void;
  changeOtherZip: (zip: string | null) => void;
  clearFilters: () => void;
  /** Waits for the lookup of `otherZip`. Resolves with null when it gives no location. */
  resolveFilters: () => Promise<SearchFilters | null>;
}

function resolveDraftQuery(
  filters: SearchFilters,
  { zip, lat, lng }: SearchLocation,
  context: SearchContext,
): SearchQuery {
  const otherLocation = { zip, lat, lng, homeZip: context.home.zip };
  return resolveSearchQuery({ ...filters, otherLocation }, context);
}

/** Holds an editable copy of the filters of `appliedQuery`, whose keyword it follows. */
export function useFilterDraft(appliedQuery: SearchQuery, context: SearchContext): FilterDraft {
  const { keyword, otherLocation } = appliedQuery.filters;
  const [editedFilters, setEditedFilters] = useState(appliedQuery.filters);
  const [otherZip, setOtherZip] = useState(otherLocation?.zip ?? null);
  const zipLookup = useZipLookup(otherZip ?? '');

  const filters = useMemo(() => ({ ...editedFilters, keyword }), [editedFilters, keyword]);
  const zip = otherZip || context.home.zip;
  const location =
    [context.home, appliedQuery.location].find(known => known.zip === zip) ?? zipLookup.location;
  const query = useMemo(
    () => location && resolveDraftQuery(filters, location, context),
    [context, filters, location],
  );

  return {
    filters,
    query,
    otherZip,
    zipLookup,
    changeFilters: changes => setEditedFilters(previous => ({ ...previous, ...changes })),
    changeOtherZip: setOtherZip,
    clearFilters() {
      setEditedFilters(DEFAULT_SEARCH_FILTERS);
      setOtherZip(null);
    },
    async resolveFilters() {
      const resolvedLocation = location ?? (await zipLookup.resolveLocation());
      return resolvedLocation && resolveDraftQuery(filters, resolvedLocation, context).filters;
    },
  };
}
