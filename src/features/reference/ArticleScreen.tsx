import { useLocalSearchParams } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { NotFoundScreen } from '../../components/NotFoundScreen';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { RowGroup } from '../../components/SurfaceCard';
import { Tag } from '../../components/Tag';
import { StackTitleBar } from '../../components/TitleBar';
import { type ArticleBlock, parseArticleBody } from '../../domain/articleBody';
import { formatLongDate } from '../../domain/dateFormat';
import { findArticle, type ReferenceArticle, SITE_PLANS_ARTICLE_ID } from '../../domain/reference';
import { GENERAL_DUTY_SECTION, getOfficialTextUrl } from '../../domain/standardSection';
import { usePalette } from '../../theme/palette';
import { spacing } from '../../theme/tokens';
import { ArticleBody } from './ArticleBody';
import { ArticleRow } from './ArticleRow';
import { getArticleTile } from './iconTiles';
import { KeyFacts } from './KeyFacts';
import { SitePlans } from './SitePlans';

const MAX_TITLE_SCALE = 1.3;

/** A standard's `body` is one paragraph, so it gets a heading and a link to the official text. */
function buildBlocks({ body, section }: ReferenceArticle, t: TFunction): ArticleBlock[] {
  const blocks = parseArticleBody(body);
  if (section === null) return blocks;
  return [
    { kind: 'heading', text: t('reference.article.coverage') },
    ...blocks,
    {
      kind: 'links',
      links: [{ label: t('reference.article.officialText'), url: getOfficialTextUrl(section) }],
    },
  ];
}

function ArticleHeading({ article }: { article: ReferenceArticle }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { title, subtitle, section } = article;
  const tile = getArticleTile(article);
  const sectionKey = section === GENERAL_DUTY_SECTION ? 'generalDutySection' : 'cfrSection';
  return (
    <View style={styles.heading}>
      <View style={styles.headingText}>
        {section !== null && (
          <Tag tone={tile.tone} label={t(`reference.article.${sectionKey}`, { section })} />
        )}
        <AppText role="heading" variant="display" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {title}
        </AppText>
        {subtitle !== null && <AppText color={palette.textSecondary}>{subtitle}</AppText>}
      </View>
      {section === null && <IconTile {...tile} size={48} />}
    </View>
  );
}

export function ArticleScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const article = findArticle(id);
  if (article === undefined) return <NotFoundScreen />;
  const relatedArticles = article.relatedIds.flatMap((relatedId) => findArticle(relatedId) ?? []);
  return (
    <ScrollScreen titleBar={<StackTitleBar title={t(`reference.categories.${article.category}.title`)} />}>
      <ArticleHeading article={article} />
      {id === SITE_PLANS_ARTICLE_ID && <SitePlans />}
      <KeyFacts facts={article.keyFacts} />
      <ArticleBody blocks={buildBlocks(article, t)} />
      <Notice tone="neutral" title={t('reference.article.disclaimerTitle')}>
        {t('reference.article.disclaimer')}
      </Notice>
      <View style={styles.source}>
        <AppText selectable variant="secondary">
          {t('reference.article.source', { source: article.source })}
        </AppText>
        <AppText variant="secondary">
          {t('reference.article.asOf', { date: formatLongDate(article.asOf) })}
        </AppText>
      </View>
      <Section title={t('reference.article.related')}>
        <RowGroup>
          {relatedArticles.map((relatedArticle) => (
            <ArticleRow key={relatedArticle.id} article={relatedArticle} />
          ))}
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
  headingText: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  source: { gap: spacing.xs, paddingHorizontal: spacing.xs },
});
