import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '../../../domain/isoDate';
import { useAppState, useToday } from '../../../hooks/useAppState';
import { useFeedback } from '../../../hooks/useFeedback';
import { useRunChange } from '../../../hooks/useRunChange';

/** Returns a function that completes an abatement today and offers Undo in a toast. */
export function useMarkDone(): (abatementId: string) => Promise<void> {
  const { abatements } = useAppState();
  const { showToast } = useFeedback();
  const { t } = useTranslation();
  const runChange = useRunChange();
  const today = useToday();

  return useCallback(
    async (abatementId) => {
      const setCompletion = (completedOn: IsoDate | null): Promise<boolean> =>
        runChange(() => abatements.setAbatementCompletion(abatementId, completedOn), { kind: 'change' });
      if (!(await setCompletion(today))) return;
      showToast({
        kind: 'success',
        text: t('abatement.markedDone'),
        action: { label: t('common.undo'), onPress: () => void setCompletion(null) },
      });
    },
    [abatements, runChange, showToast, t, today],
  );
}
