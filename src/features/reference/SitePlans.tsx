import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { RowGroup } from '../../components/SurfaceCard';
import { listSitePlans } from '../../domain/referenceGroups';
import { useRecordState } from '../../hooks/useAppState';
import { ArticleRow } from './ArticleRow';
import { CATEGORY_TILES } from './iconTiles';
import { openCategory } from '../../hooks/navigation';

/** The plans of the states that the user's sites are in. */
export function SitePlans(): ReactElement {
  const { t } = useTranslation();
  const sites = useRecordState((state) => state.records.sites);
  const sitePlans = listSitePlans(sites);
  return (
    <Section title={t('reference.sections.sitePlans')}>
      {sitePlans.length === 0 && (
        <Notice>{t(sites.length === 0 ? 'reference.sitePlans.noSites' : 'reference.sitePlans.none')}</Notice>
      )}
      <RowGroup>
        {sitePlans.map(({ article, siteNames }) => (
          <ArticleRow
            key={article.id}
            article={article}
            subtitle={
              siteNames.length === 1
                ? siteNames[0]
                : t('reference.sitePlans.siteCount', { count: siteNames.length })
            }
          />
        ))}
        <ListRow
          icon={CATEGORY_TILES['state-plans'].icon}
          title={t('reference.sitePlans.browse')}
          onPress={() => openCategory('state-plans')}
        />
      </RowGroup>
    </Section>
  );
}
