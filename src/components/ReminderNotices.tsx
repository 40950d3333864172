import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { useAppState } from '../hooks/useAppState';
import { useFeedback } from '../hooks/useFeedback';
import { Notice } from './Notice';

function PermissionNotice(): ReactElement {
  const { reminders, services } = useAppState();
  const { showToast } = useFeedback();
  const { t } = useTranslation();
  const canAskAgain = useStore(reminders.store, (state) => state.canAskAgain);

  function openSystemSettings(): void {
    services.links
      .openSystemSettings()
      .catch(() => showToast({ kind: 'error', text: t('common.linkFailed') }));
  }

  // iOS has no notification switch for an app until it has asked on this phone, as after a restore from backup.
  const action =
    Platform.OS === 'ios' && canAskAgain
      ? { label: t('reminders.denied.allow'), onPress: () => void reminders.requestPermission() }
      : { label: t('reminders.denied.openSettings'), onPress: openSystemSettings };
  return (
    <Notice tone="warning" icon={BellOff} title={t('reminders.denied.title')} action={action}>
      {t('reminders.denied.message')}
    </Notice>
  );
}

/** Explains why reminders will not arrive. Renders nothing while they work. */
export function ReminderNotices(): ReactElement | null {
  const { reminders } = useAppState();
  const { t } = useTranslation();
  const isPermissionDenied = useStore(reminders.store, (state) => state.isPermissionDenied);
  const hasSchedulingFailed = useStore(reminders.store, (state) => state.hasSchedulingFailed);

  if (isPermissionDenied) return <PermissionNotice />;
  if (!hasSchedulingFailed) return null;
  return (
    <Notice
      tone="warning"
      title={t('reminders.failed.title')}
      action={{ label: t('common.tryAgain'), onPress: () => void reminders.reconcile() }}
    >
      {t('reminders.failed.message')}
    </Notice>
  );
}
