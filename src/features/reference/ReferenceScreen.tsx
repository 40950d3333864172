import { memo, type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Deferred } from '../../components/Deferred';
import { ListRow } from '../../components/ListRow';
import { PlaceholderList } from '../../components/PlaceholderCards';
import { Screen, useContentPadding } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionTitle } from '../../components/Section';
import { GroupedCell, RowGroup } from '../../components/SurfaceCard';
import { TextLink } from '../../components/TextLink';
import { TabTitleBar } from '../../components/TitleBar';
import { REFERENCE_CATEGORIES, type ReferenceArticle } from '../../domain/reference';
import { loadSearchIndex, searchReference } from '../../domain/referenceSearch';
import { spacing } from '../../theme/tokens';
import { ArticleRow } from './ArticleRow';
import { FreeAlternatives } from './FreeAlternatives';
import { CATEGORY_TILES } from './iconTiles';
import { openCategory } from '../../hooks/navigation';
import { NoResults } from './NoResults';

/** Few enough that the free alternatives stay on screen below the results. */
const COLLAPSED_RESULT_COUNT = 4;

/** Long enough for the tab to paint first. */
const INDEX_LOAD_DELAY_MS = 300;

function CategoryRows(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {REFERENCE_CATEGORIES.filter((category) => category !== 'alternatives').map((category) => (
        <ListRow
          key={category}
          title={t(`reference.categories.${category}.title`)}
          subtitle={t(`reference.categories.${category}.subtitle`)}
          onPress={() => openCategory(category)}
          {...CATEGORY_TILES[category]}
        />
      ))}
    </RowGroup>
  );
}

export const ReferenceScreen = memo(function ReferenceScreen(): ReactElement {
  const { t } = useTranslation();
  const padding = useContentPadding(true);
  const listRef = useRef<FlatList<ReferenceArticle>>(null);
  const [query, setQuery] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const results = useMemo(() => searchReference(query), [query]);
  const visibleResults = isExpanded ? results : results.slice(0, COLLAPSED_RESULT_COUNT);
  const count = results.length;
  const hasQuery = query.trim() !== '';

  useEffect(() => {
    const timer = setTimeout(loadSearchIndex, INDEX_LOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function changeQuery(text: string): void {
    setQuery(text);
    setIsExpanded(false);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen titleBar={<TabTitleBar title={t('common.tabs.reference')} />}>
      <View style={styles.search}>
        <SearchField
          label={t('reference.search.label')}
          placeholder={t('reference.search.placeholder')}
          value={query}
          onChangeText={changeQuery}
        />
      </View>
      <Deferred fallback={<PlaceholderList />}>
        <FlatList
          ref={listRef}
          data={visibleResults}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={padding}
          renderItem={({ item, index }) => (
            <GroupedCell isFirst={index === 0} isLast={index === visibleResults.length - 1}>
              <ArticleRow article={item} />
            </GroupedCell>
          )}
          ListHeaderComponent={
            count > 0 ? <SectionTitle title={t('reference.search.resultCount', { count })} /> : null
          }
          ListEmptyComponent={hasQuery ? <NoResults query={query} /> : <CategoryRows />}
          ListFooterComponent={
            <>
              <View style={styles.showAll}>
                {visibleResults.length < count && (
                  <TextLink
                    label={t('reference.search.showAll', { count })}
                    onPress={() => setIsExpanded(true)}
                  />
                )}
              </View>
              <FreeAlternatives />
            </>
          }
        />
      </Deferred>
    </Screen>
  );
});

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  showAll: { minHeight: spacing.md, alignItems: 'center' },
});
