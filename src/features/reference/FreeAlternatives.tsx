import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../components/Section';
import { RowGroup } from '../../components/SurfaceCard';
import { SITE_PLANS_ARTICLE_ID } from '../../domain/reference';
import { listArticles, listSitePlans } from '../../domain/referenceGroups';
import { useRecordState } from '../../hooks/useAppState';
import { ArticleRow } from './ArticleRow';
import { openArticle } from '../../hooks/navigation';

export function FreeAlternatives(): ReactElement {
  const { t } = useTranslation();
  const sitePlans = listSitePlans(useRecordState((state) => state.records.sites));
  const onlyPlan = sitePlans.length === 1 ? sitePlans[0]?.article : undefined;
  return (
    <Section title={t('reference.categories.alternatives.title')}>
      <RowGroup>
        {listArticles('alternatives').map((article) => {
          const planArticle = article.id === SITE_PLANS_ARTICLE_ID ? onlyPlan : undefined;
          return (
            <ArticleRow
              key={article.id}
              article={article}
              subtitle={planArticle?.title}
              onPress={() => openArticle((planArticle ?? article).id)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
