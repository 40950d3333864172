import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { MessagePanel } from '../../../components/MessagePanel';
import { ReminderNotices } from '../../../components/ReminderNotices';
import { RoundButton } from '../../../components/RoundButton';
import { Screen, ScrollScreen, useContentPadding } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { TabTitleBar } from '../../../components/TitleBar';
import { findContestSentDate } from '../../../domain/caseEvents';
import type { CitationRecord } from '../../../domain/model';
import { getSite } from '../../../domain/records';
import { useRecords, useToday } from '../../../hooks/useAppState';
import { useProGate } from '../../../hooks/useProGate';
import { spacing } from '../../../theme/tokens';
import { useCitationDeletion } from '../useCitationDeletion';
import { CitationCard } from './CitationCard';
import { CitationOverview } from './CitationOverview';
import { NoCitationsPanel } from './NoCitationsPanel';
import { StorageNotices } from './StorageNotices';
import { useCitationList } from './useCitationList';

function getItemKey({ citation }: CitationRecord): string {
  return citation.id;
}

function PopulatedList({ addButton }: { addButton: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const padding = useContentPadding(true);
  const deleteCitation = useCitationDeletion();
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const { items, sites, siteId, setSiteId } = useCitationList(query ?? '');
  const isSearching = query !== null;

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

  function showAll(): void {
    setQuery(null);
    setSiteId(null);
  }

  const searchButton = (
    <RoundButton
      icon={isSearching ? X : Search}
      label={t(isSearching ? 'citations.list.closeSearch' : 'citations.list.search')}
      onPress={() => setQuery(isSearching ? null : '')}
    />
  );
  const siteChoices = [
    { value: null, label: t('citations.list.allSites') },
    ...sites.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <Screen
      titleBar={
        <TabTitleBar
          title={t('common.tabs.citations')}
          actions={
            <>
              {searchButton}
              {addButton}
            </>
          }
        />
      }
    >
      {isSearching && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label={t('citations.list.search')}
            placeholder={t('citations.list.searchPlaceholder')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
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
            {!isSearching && (
              <>
                <StorageNotices />
                <CitationOverview records={records} today={today} />
                <ReminderNotices />
              </>
            )}
            {sites.length > 1 && (
              <ChoiceChips isScrollable choices={siteChoices} selectedValues={[siteId]} onPress={setSiteId} />
            )}
          </View>
        }
        ListEmptyComponent={
          <MessagePanel
            icon={Search}
            title={t('citations.list.noMatchesTitle')}
            message={t('citations.list.noMatchesMessage')}
          >
            <Button variant="outline" label={t('citations.list.showAll')} onPress={showAll} />
          </MessagePanel>
        }
      />
    </Screen>
  );
}

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

export function CitationListScreen(): ReactElement {
  const { t } = useTranslation();
  const { citationRecords } = useRecords();
  const { runWithPro } = useProGate();

  function addCitation(): void {
    runWithPro('citations', () => router.navigate('/citation/new'));
  }

  const addButton = (
    <RoundButton variant="primary" icon={Plus} label={t('citations.add')} onPress={addCitation} />
  );
  if (citationRecords.size > 0) return <PopulatedList addButton={addButton} />;
  return (
    <ScrollScreen isTab titleBar={<TabTitleBar title={t('common.tabs.citations')} actions={addButton} />}>
      <StorageNotices />
      <NoCitationsPanel onAdd={addCitation} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  header: { gap: spacing.md, marginBottom: spacing.md },
  separator: { height: spacing.md },
});
