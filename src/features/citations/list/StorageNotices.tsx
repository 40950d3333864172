import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useAppState, useRecordState } from '../../../hooks/useAppState';
import { useFeedback } from '../../../hooks/useFeedback';
import { useRunChange } from '../../../hooks/useRunChange';

/** Reports unreadable records and a restore, and offers each unsaved draft. */
export function StorageNotices(): ReactElement {
  const { t } = useTranslation();
  const unreadableCount = useRecordState((state) => state.unreadableKeys.size);
  const wasRestored = useRecordState((state) => state.wasRestored);
  const drafts = useRecordState((state) => state.drafts);
  const [isRestoreDismissed, setIsRestoreDismissed] = useState(false);
  const { persistence } = useAppState();
  const { askConfirmation } = useFeedback();
  const runChange = useRunChange();

  async function discardDraft(route: string): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('common.discard.title'),
      message: t('citations.notices.discardDraftMessage'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await runChange(() => persistence.deleteDraft(route), { kind: 'delete' });
  }

  return (
    <>
      {unreadableCount > 0 && (
        <Notice tone="danger">{t('citations.notices.unreadable', { count: unreadableCount })}</Notice>
      )}
      {wasRestored && !isRestoreDismissed && (
        <Notice
          tone="warning"
          action={{ label: t('common.dismiss'), onPress: () => setIsRestoreDismissed(true) }}
        >
          {t('citations.notices.restored')}
        </Notice>
      )}
      {drafts.map(({ route, kind }) => (
        <Notice
          key={route}
          icon={History}
          action={{ label: t('citations.notices.continueDraft'), onPress: () => router.navigate(route) }}
          secondaryAction={{ label: t('common.discard.confirm'), onPress: () => void discardDraft(route) }}
        >
          {t(`citations.notices.draft.${kind}`)}
        </Notice>
      ))}
    </>
  );
}
