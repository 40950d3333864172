import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { MessagePanel } from '../../../components/MessagePanel';
import { ReminderNotices } from '../../../components/ReminderNotices';
import { useContentPadding } from '../../../components/Screen';
import { findContestSentDate } from '../../../domain/caseEvents';
import { createCitationSearch, sortCitations } from '../../../domain/citationList';
import type { CitationRecord } from '../../../domain/model';
import { getSite, type Records } from '../../../domain/records';
import { listUsedSites } from '../../../domain/sites';
import { useToday } from '../../../hooks/useAppState';
import { spacing } from '../../../theme/tokens';
import { useCitationDeletion } from '../useCitationDeletion';
import { CitationCard } from './CitationCard';
import { CitationOverview } from './CitationOverview';
import { resolveSiteFilter, SiteFilter } from './SiteFilter';
import { StorageNotices } from './StorageNotices';

interface CitationListProps {
  records: Records;
  /** Null while the search field is closed. */
  query: string | null;
  siteId: string | null;
  onShowAll: () => void;
}

function getItemKey({ citation }: CitationRecord): string {
  return citation.id;
}

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

export function CitationList({ records, query, siteId, onShowAll }: CitationListProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const padding = useContentPadding(true);
  const deleteCitation = useCitationDeletion();
  const sites = useMemo(() => listUsedSites(records), [records]);
  const searchCitations = useMemo(
    () => createCitationSearch(records, sortCitations(records, today)),
    [records, today],
  );
  const shownSiteId = resolveSiteFilter(sites, siteId);
  const items = searchCitations(query ?? '').filter(
    ({ citation }) => shownSiteId === null || citation.siteId === shownSiteId,
  );

  const renderItem: ListRenderItem<CitationRecord> = useCallback(
    ({ item: { citation } }) => (
      <CitationCard
        citation={citation}
        siteName={getSite(records, citation.siteId).name}
        contestSentOn={findContestSentDate(records.caseEvents, citation.id)}
        today={today}
        onDelete={deleteCitation}
      />
    ),
    [deleteCitation, records, today],
  );

  return (
    <FlatList
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      initialNumToRender={4}
      maxToRenderPerBatch={3}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={padding}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponent={
        <View style={styles.header}>
          {query === null && (
            <>
              <StorageNotices />
              <CitationOverview records={records} today={today} />
              <ReminderNotices />
            </>
          )}
          <SiteFilter sites={sites} />
        </View>
      }
      ListEmptyComponent={
        <MessagePanel
          icon={Search}
          title={t('citations.list.noMatchesTitle')}
          message={t('citations.list.noMatchesMessage')}
        >
          <Button variant="outline" label={t('citations.list.showAll')} onPress={onShowAll} />
        </MessagePanel>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
  separator: { height: spacing.md },
});
