import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/SurfaceCard';
import type { ArticleLink } from '../../domain/articleBody';
import { useServices } from '../../hooks/useAppState';
import { useFeedback } from '../../hooks/useFeedback';
import { usePalette } from '../../theme/palette';

/** Returns the phone number of a `tel:` URL, or the host of a web address. */
function getDestination(url: string): string {
  return url.replace(/^tel:|^https:\/\/www\./, '').replace(/\/.*/, '');
}

/** Rows that open the browser or the dialer. */
export function ExternalLinks({ links }: { links: readonly ArticleLink[] }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const services = useServices();
  const { showToast } = useFeedback();

  function openUrl(url: string): void {
    services.links.openUrl(url).catch(() => showToast({ kind: 'error', text: t('common.linkFailed') }));
  }

  return (
    <RowGroup>
      {links.map(({ label, url }) => (
        <ListRow
          key={url}
          role="link"
          icon={url.startsWith('tel:') ? Phone : Globe}
          tone="success"
          title={label}
          subtitle={getDestination(url)}
          trailing={<ExternalLink size={18} color={palette.textSecondary} />}
          onPress={() => openUrl(url)}
        />
      ))}
    </RowGroup>
  );
}
