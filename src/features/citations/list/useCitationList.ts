import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';

import { createCitationSearch, sortCitations } from '../../../domain/citationList';
import type { CitationRecord, Site } from '../../../domain/model';
import { useAppState, useRecords, useToday } from '../../../hooks/useAppState';

interface CitationList {
  /** Sorted, and narrowed by the site filter and the query. */
  items: readonly CitationRecord[];
  /** The sites that have citations. */
  sites: Site[];
  siteId: string | null;
  setSiteId: (siteId: string | null) => void;
}

export function useCitationList(query: string): CitationList {
  const { filterStore } = useAppState();
  const records = useRecords();
  const today = useToday();
  const selectedSiteId = useStore(filterStore, (state) => state.siteId);

  const sites = useMemo(() => {
    const usedIds = new Set([...records.citationRecords.values()].map(({ citation }) => citation.siteId));
    return records.sites.filter(({ id }) => usedIds.has(id));
  }, [records]);
  const siteId = sites.length > 1 && sites.some(({ id }) => id === selectedSiteId) ? selectedSiteId : null;

  const searchCitations = useMemo(
    () => createCitationSearch(records, sortCitations(records, today)),
    [records, today],
  );
  const deferredQuery = useDeferredValue(query);
  const items = useMemo(
    () =>
      searchCitations(deferredQuery).filter(({ citation }) => siteId === null || citation.siteId === siteId),
    [deferredQuery, searchCitations, siteId],
  );

  return { items, sites, siteId, setSiteId: (id) => filterStore.setState({ siteId: id }) };
}
