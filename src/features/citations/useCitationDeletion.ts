import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState } from '../../hooks/useAppState';
import { useFeedback } from '../../hooks/useFeedback';
import { useRunChange } from '../../hooks/useRunChange';

/** Returns a function that asks, deletes a citation, and resolves to whether it was deleted. */
export function useCitationDeletion(): (citationId: string) => Promise<boolean> {
  const { citations } = useAppState();
  const { askConfirmation, showToast } = useFeedback();
  const runChange = useRunChange();
  const { t } = useTranslation();

  return useCallback(
    async (citationId) => {
      const isConfirmed = await askConfirmation({
        title: t('citations.confirmDelete.title'),
        message: t('citations.confirmDelete.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      const isDeleted =
        isConfirmed && (await runChange(() => citations.deleteCitation(citationId), { kind: 'delete' }));
      if (isDeleted) showToast({ kind: 'success', text: t('citations.deleted') });
      return isDeleted;
    },
    [askConfirmation, citations, runChange, showToast, t],
  );
}
