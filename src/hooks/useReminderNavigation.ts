import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { findReminderDestination, type ReminderDestination } from '../domain/reminderDestination';
import { useAppState } from './useAppState';
import { useFeedback } from './useFeedback';

const ROUTE_PREFIXES: Record<ReminderDestination['type'], string> = {
  inspection: '/inspection',
  citation: '/citation',
  abatement: '/correction',
  case_event: '/event',
};

/** Opens the record of a tapped reminder once the app is unlocked. Call it in the component that renders the stack. */
export function useReminderNavigation(): void {
  const { lock, recordStore, reminders } = useAppState();
  const { showToast } = useFeedback();
  const { t } = useTranslation();
  const tappedReminder = useStore(reminders.store, (state) => state.tappedReminder);
  // `isLocked` holds until the records have loaded. `isCovered` holds when the tap precedes the foreground event.
  const isLocked = useStore(lock.store, (state) => state.isLocked || state.isCovered);

  useEffect(() => {
    if (tappedReminder === null || isLocked) return;
    reminders.clearTappedReminder();
    const { records, unreadableKeys } = recordStore.getState();
    const destination = findReminderDestination(records, tappedReminder);
    if (destination !== null) {
      router.navigate(`${ROUTE_PREFIXES[destination.type]}/${destination.id}`);
      return;
    }
    const text = t(unreadableKeys.size > 0 ? 'reminders.targetUnreadable' : 'reminders.targetDeleted');
    showToast({ kind: 'info', text });
  }, [isLocked, recordStore, reminders, showToast, t, tappedReminder]);
}
