import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useRecordState } from '../../../hooks/useAppState';

/** Reports unreadable records and a restore, and offers each unsaved draft. */
export function StorageNotices(): ReactElement {
  const { t } = useTranslation();
  const unreadableCount = useRecordState((state) => state.unreadableKeys.size);
  const wasRestored = useRecordState((state) => state.wasRestored);
  const drafts = useRecordState((state) => state.drafts);
  const [isRestoreDismissed, setIsRestoreDismissed] = useState(false);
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
        >
          {t(`citations.notices.draft.${kind}`)}
        </Notice>
      ))}
    </>
  );
}
