import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Tone } from '../../theme/tokens';
import { getStoreName } from './storeName';
import type { UnsuccessfulResult } from './useTransaction';

const TONES: Record<UnsuccessfulResult, Tone> = {
  unreachable: 'warning',
  timed_out: 'warning',
  refused: 'danger',
  cancelled: 'neutral',
  pending: 'info',
  nothing_to_restore: 'info',
};

export function ResultNotice({ result }: { result: UnsuccessfulResult }): ReactElement {
  const { t } = useTranslation();
  const title = t(`paywall.results.${result}.title`);
  const message = t(`paywall.results.${result}.message`, { store: getStoreName(t) });
  useAnnouncement(`${title}. ${message}`);
  return (
    <Notice tone={TONES[result]} title={title}>
      {message}
    </Notice>
  );
}
