import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from './useFeedback';

interface DiscardGuard {
  /** Resolves to whether the user agrees to discard the input. */
  confirmDiscard: () => Promise<boolean>;
  /** Disables the guard, for a screen whose input was saved. */
  allowExit: () => void;
}

/**
 * While `isDirty`, asks before the screen is removed by a button, the back gesture or the hardware key, and calls
 * `onDiscard` once the user agrees.
 */
export function useDiscardGuard(isDirty: boolean, onDiscard: () => void): DiscardGuard {
  const navigation = useNavigation();
  const { askConfirmation } = useFeedback();
  const { t } = useTranslation();
  const isExitAllowed = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return askConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
  }

  async function confirmExit(exit: () => void): Promise<void> {
    if (!(await confirmDiscard())) return;
    onDiscard();
    exit();
  }

  function allowExit(): void {
    isExitAllowed.current = true;
  }

  usePreventRemove(isDirty, ({ data }) => {
    const exit = (): void => navigation.dispatch(data.action);
    if (isExitAllowed.current) exit();
    else void confirmExit(exit);
  });

  return { confirmDiscard, allowExit };
}
