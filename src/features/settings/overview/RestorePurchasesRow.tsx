import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { useAppState } from '../../../hooks/useAppState';
import { useFeedback } from '../../../hooks/useFeedback';
import { usePalette } from '../../../theme/palette';

const TOAST_KINDS = {
  restored: 'success',
  nothing_to_restore: 'info',
  unreachable: 'error',
  timed_out: 'error',
} as const;

export function RestorePurchasesRow(): ReactElement {
  const { billing } = useAppState();
  const { showToast } = useFeedback();
  const { t } = useTranslation();
  const palette = usePalette();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases(): Promise<void> {
    setIsRestoring(true);
    const result = await billing.restore();
    setIsRestoring(false);
    if (result !== 'cancelled')
      showToast({ kind: TOAST_KINDS[result], text: t(`settings.restore.${result}`) });
  }

  return (
    <ListRow
      icon={RotateCcw}
      title={t('settings.restore.title')}
      disabled={isRestoring}
      aria-busy={isRestoring}
      trailing={isRestoring && <ActivityIndicator color={palette.primary} aria-hidden />}
      onPress={() => void restorePurchases()}
    />
  );
}
