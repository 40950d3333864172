import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '../../components/ListRow';
import type { ReferenceArticle } from '../../domain/reference';
import { getStandardGroup } from '../../domain/referenceGroups';
import { joinDetails } from '../../domain/text';
import { getArticleTile } from './iconTiles';
import { openArticle } from '../../hooks/navigation';

interface ArticleRowProps extends Partial<ListRowProps> {
  article: ReferenceArticle;
}

/** A row that opens `article`. Other props override those of the `ListRow`. */
export function ArticleRow({ article, ...rowProps }: ArticleRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, title, section, subtitle } = article;
  // Headings such as "General requirements" recur, so a standard also shows its industry and subpart.
  const groupName = section !== null && t(`reference.standardGroups.${getStandardGroup(section)}`);
  return (
    <ListRow
      title={title}
      subtitle={[joinDetails([section, groupName]), subtitle].filter(Boolean).join('\n')}
      onPress={() => openArticle(id)}
      {...getArticleTile(article)}
      {...rowProps}
    />
  );
}
