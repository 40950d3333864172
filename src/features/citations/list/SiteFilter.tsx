import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ChoiceChips } from '../../../components/ChoiceChips';
import type { Site } from '../../../domain/model';
import { useAppState } from '../../../hooks/useAppState';

/** Returns `siteId` while `sites` offer it as a filter, and otherwise null for all sites. */
export function resolveSiteFilter(sites: readonly Site[], siteId: string | null): string | null {
  return sites.length > 1 && sites.some(({ id }) => id === siteId) ? siteId : null;
}

/** Reads the filter itself, so that the chosen chip is highlighted before the list has been rebuilt. */
export function SiteFilter({ sites }: { sites: readonly Site[] }): ReactElement | null {
  const { filterStore } = useAppState();
  const { t } = useTranslation();
  const siteId = useStore(filterStore, (state) => resolveSiteFilter(sites, state.siteId));
  const choices = useMemo(
    () => [
      { value: null, label: t('citations.list.allSites') },
      ...sites.map(({ id, name }) => ({ value: id, label: name })),
    ],
    [sites, t],
  );
  if (sites.length < 2) return null;
  return (
    <ChoiceChips
      isScrollable
      choices={choices}
      selectedValues={[siteId]}
      onPress={(id) => filterStore.setState({ siteId: id })}
    />
  );
}
