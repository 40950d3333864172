import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/SurfaceCard';
import { parseSectionNumber } from '../../domain/standardSection';

/** One row high, so that the free alternatives below it stay on screen. */
export function NoResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const section = parseSectionNumber(query);
  const hint =
    section === null
      ? t('reference.search.noResultsHint')
      : t('reference.search.unlistedSectionHint', { section });
  return (
    <RowGroup>
      <ListRow icon={SearchX} title={t('common.noMatches')} subtitle={hint} />
    </RowGroup>
  );
}
