import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Deferred } from '../../../components/Deferred';
import { PlaceholderList } from '../../../components/PlaceholderCards';
import { RoundButton } from '../../../components/RoundButton';
import { Screen, useContentPadding } from '../../../components/Screen';
import { SectionTitle } from '../../../components/Section';
import { TabTitleBar } from '../../../components/TitleBar';
import { groupAbatements } from '../../../domain/abatementGroups';
import { getSite, type Records } from '../../../domain/records';
import { useRecords, useToday } from '../../../hooks/useAppState';
import { spacing } from '../../../theme/tokens';
import { NoAbatementsPanel } from '../NoAbatementsPanel';
import { AbatementCell } from './AbatementCell';
import { buildListItems, getListItemKey, type ListItem } from './listItems';
import { ProgressCard } from './ProgressCard';
import { useMarkDone } from './useMarkDone';

function AbatementList({ records }: { records: Records }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const padding = useContentPadding(true);
  const markDone = useMarkDone();
  const groups = useMemo(() => groupAbatements(records, today), [records, today]);
  const items = useMemo(() => buildListItems(groups), [groups]);
  const hasAbatements = items.length > 0;
  const hasPendingAbatements = groups.overdue.length + groups.due_soon.length + groups.open.length > 0;

  function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
    if (item.type === 'title') {
      return (
        <View style={styles.groupTitle}>
          <SectionTitle title={t(`abatement.groups.${item.group}`)} detail={String(item.abatementCount)} />
        </View>
      );
    }
    const { citation } = item.entry.record;
    return (
      <AbatementCell
        abatement={item.entry.abatement}
        citation={citation}
        siteName={getSite(records, citation.siteId).name}
        isFirst={item.isFirst}
        isLast={item.isLast}
        onMarkDone={markDone}
      />
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getListItemKey}
      renderItem={renderItem}
      initialNumToRender={9}
      maxToRenderPerBatch={6}
      windowSize={7}
      contentContainerStyle={padding}
      ListHeaderComponent={hasAbatements ? <ProgressCard groups={groups} /> : null}
      ListEmptyComponent={<NoAbatementsPanel hasCitations={records.citationRecords.size > 0} />}
      ListFooterComponent={
        hasPendingAbatements ? (
          <AppText variant="secondary" style={styles.hint}>
            {t('abatement.swipeHint')}
          </AppText>
        ) : null
      }
    />
  );
}

export const AbatementListScreen = memo(function AbatementListScreen(): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const hasAbatements = [...records.citationRecords.values()].some(({ abatements }) => abatements.length > 0);
  const addButton = hasAbatements && (
    <RoundButton
      variant="primary"
      icon={Plus}
      label={t('abatement.add')}
      onPress={() => router.navigate('/correction/new')}
    />
  );

  return (
    <Screen titleBar={<TabTitleBar title={t('common.tabs.abatement')} actions={addButton} />}>
      <Deferred fallback={<PlaceholderList />}>
        <AbatementList records={records} />
      </Deferred>
    </Screen>
  );
});

const styles = StyleSheet.create({
  groupTitle: { paddingTop: spacing.md },
  hint: { paddingTop: spacing.lg, textAlign: 'center' },
});
