import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Deferred } from '../../../components/Deferred';
import { RoundButton } from '../../../components/RoundButton';
import { Screen, ScrollScreen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { TabTitleBar } from '../../../components/TitleBar';
import type { Records } from '../../../domain/records';
import { useAppState, useRecords } from '../../../hooks/useAppState';
import { useProGate } from '../../../hooks/useProGate';
import { spacing } from '../../../theme/tokens';
import { CitationList } from './CitationList';
import { NoCitationsPanel } from './NoCitationsPanel';
import { StorageNotices } from './StorageNotices';

function SearchableList({ records, addButton }: { records: Records; addButton: ReactElement }): ReactElement {
  const { filterStore } = useAppState();
  const { t } = useTranslation();
  const siteId = useStore(filterStore, (state) => state.siteId);
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;

  function showAll(): void {
    setQuery(null);
    filterStore.setState({ siteId: null });
  }

  const actions = (
    <>
      <RoundButton
        icon={isSearching ? X : Search}
        label={t(isSearching ? 'citations.list.closeSearch' : 'citations.list.search')}
        onPress={() => setQuery(isSearching ? null : '')}
      />
      {addButton}
    </>
  );

  return (
    <Screen titleBar={<TabTitleBar title={t('common.tabs.citations')} actions={actions} />}>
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
      {/* No fallback: at launch the deadline must not wait behind the work that follows the load. */}
      <Deferred>
        <CitationList records={records} query={query} siteId={siteId} onShowAll={showAll} />
      </Deferred>
    </Screen>
  );
}

export const CitationListScreen = memo(function CitationListScreen(): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const { runWithPro } = useProGate();

  function addCitation(): void {
    runWithPro('citations', () => router.navigate('/citation/new'));
  }

  const addButton = (
    <RoundButton variant="primary" icon={Plus} label={t('citations.add')} onPress={addCitation} />
  );
  if (records.citationRecords.size > 0) return <SearchableList records={records} addButton={addButton} />;
  return (
    <ScrollScreen isTab titleBar={<TabTitleBar title={t('common.tabs.citations')} actions={addButton} />}>
      <StorageNotices />
      <NoCitationsPanel onAdd={addCitation} />
    </ScrollScreen>
  );
});

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
