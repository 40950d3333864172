import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from './useFeedback';

/**
 * While `isDirty`, asks before the screen is removed by a button, the back gesture or the hardware key, and calls
 * `onDiscard` once the user agrees. Returns a function that lifts the guard for a screen whose input was saved.
 */
export function useDiscardGuard(isDirty: boolean, onDiscard: () => void): () => void {
  const navigation = useNavigation();
  const { askConfirmation } = useFeedback();
  const { t } = useTranslation();
  const isExitAllowed = useRef(false);

  async function confirmExit(exit: () => void): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDiscard();
    exit();
  }

  usePreventRemove(isDirty, ({ data }) => {
    const exit = (): void => navigation.dispatch(data.action);
    if (isExitAllowed.current) exit();
    else void confirmExit(exit);
  });

  return useCallback(() => {
    isExitAllowed.current = true;
  }, []);
}
