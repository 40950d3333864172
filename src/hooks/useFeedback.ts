import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { DialogRequest } from '../state/dialogStore';
import type { ToastMessage } from '../state/toastStore';
import { useAppState } from './useAppState';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Feedback {
  showToast: (message: ToastMessage) => void;
  /** Resolves to the chosen value, or to null when the dialog is dismissed. */
  askChoice: <Value>(request: DialogRequest<Value>) => Promise<Value | null>;
  askConfirmation: (confirmation: Confirmation) => Promise<boolean>;
}

export function useFeedback(): Feedback {
  const { toastStore, dialogStore } = useAppState();
  const { t } = useTranslation();

  return useMemo(() => {
    function askChoice<Value>(request: DialogRequest<Value>): Promise<Value | null> {
      Keyboard.dismiss();
      return dialogStore.getState().showDialog(request);
    }

    async function askConfirmation({
      confirmLabel,
      cancelLabel,
      isDestructive,
      ...text
    }: Confirmation): Promise<boolean> {
      const choices = [
        { value: true, label: confirmLabel, variant: isDestructive ? 'danger' : 'primary' },
      ] as const;
      return (await askChoice({ ...text, choices, cancelLabel: cancelLabel ?? t('common.cancel') })) === true;
    }

    return { showToast: toastStore.getState().showToast, askChoice, askConfirmation };
  }, [dialogStore, t, toastStore]);
}
