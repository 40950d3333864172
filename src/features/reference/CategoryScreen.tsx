import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { ChoiceChips } from '../../components/ChoiceChips';
import { NotFoundScreen } from '../../components/NotFoundScreen';
import { Screen, useContentPadding } from '../../components/Screen';
import { SectionTitle } from '../../components/Section';
import { GroupedCell } from '../../components/SurfaceCard';
import { StackTitleBar } from '../../components/TitleBar';
import { REFERENCE_CATEGORIES, type ReferenceArticle, type ReferenceCategory } from '../../domain/reference';
import { listArticles, STANDARD_GROUPS } from '../../domain/referenceGroups';
import { useRecordState } from '../../hooks/useAppState';
import { spacing } from '../../theme/tokens';
import { ArticleRow } from './ArticleRow';
import {
  type ArticleSection,
  buildStandardSections,
  buildStatePlanSections,
  type StandardFilter,
} from './categorySections';

const INITIAL_ROW_COUNT = 20;

interface ArticleSectionsProps {
  sections: ArticleSection[];
  renderRow: (article: ReferenceArticle) => ReactElement;
}

function ArticleSections({ sections, renderRow }: ArticleSectionsProps): ReactElement {
  return (
    <SectionList
      sections={sections}
      initialNumToRender={INITIAL_ROW_COUNT}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={useContentPadding(false)}
      renderSectionHeader={({ section: { title } }) =>
        title === null ? null : <SectionTitle title={title} />
      }
      renderSectionFooter={() => <View style={styles.sectionGap} />}
      renderItem={({ item, index, section }) => (
        <GroupedCell isFirst={index === 0} isLast={index === section.data.length - 1}>
          {renderRow(item)}
        </GroupedCell>
      )}
    />
  );
}

function StandardList(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<StandardFilter>('all');
  const choices = [
    ...(['all', 'mostCited'] as const).map((value) => ({
      value,
      label: t(`reference.standardFilters.${value}`),
    })),
    ...STANDARD_GROUPS.map((value) => ({ value, label: t(`reference.standardGroups.${value}`) })),
  ];
  return (
    <>
      <View style={styles.filters}>
        <ChoiceChips isScrollable choices={choices} selectedValues={[filter]} onPress={setFilter} />
      </View>
      {/* The key resets the scroll position when the filter changes. */}
      <ArticleSections
        key={filter}
        sections={buildStandardSections(filter, t)}
        renderRow={(article) =>
          filter === 'mostCited' ? (
            <ArticleRow article={article} icon={undefined} />
          ) : (
            <ArticleRow article={article} icon={undefined} subtitle={article.section ?? undefined} />
          )
        }
      />
    </>
  );
}

function StatePlanList(): ReactElement {
  const { t } = useTranslation();
  const sites = useRecordState((state) => state.records.sites);
  return (
    <ArticleSections
      sections={buildStatePlanSections(sites, t)}
      renderRow={(article) =>
        article.stateCode === null ? (
          <ArticleRow article={article} />
        ) : (
          <ArticleRow article={article} icon={undefined} />
        )
      }
    />
  );
}

function CategoryList({ category }: { category: ReferenceCategory }): ReactElement {
  if (category === 'standards') return <StandardList />;
  if (category === 'state-plans') return <StatePlanList />;
  return (
    <ArticleSections
      sections={[{ key: category, title: null, data: listArticles(category) }]}
      renderRow={(article) => <ArticleRow article={article} />}
    />
  );
}

export function CategoryScreen(): ReactElement {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ category: string }>();
  const category = REFERENCE_CATEGORIES.find((name) => name === parameters.category);
  if (category === undefined) return <NotFoundScreen />;
  return (
    <Screen titleBar={<StackTitleBar title={t(`reference.categories.${category}.title`)} />}>
      <CategoryList category={category} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  sectionGap: { height: spacing.md },
});
