import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ProRequiredError } from '../domain/planLimits';
import { UnreadableKeyError, ValueTooLargeError } from '../storage/errors';
import { useServices } from './useAppState';
import { useFeedback } from './useFeedback';
import { useProGate } from './useProGate';

interface ChangeOptions {
  /** Selects the failure toast: `save` for a form, `change` for a switch or a swipe. */
  kind: 'save' | 'change' | 'delete';
  /** Runs after the Paywall has granted Pro, when the change needed it. */
  retry?: () => void;
}

/** Runs `change` and resolves to whether it succeeded. Never rejects. */
export type ChangeRunner = (change: () => Promise<unknown>, options: ChangeOptions) => Promise<boolean>;

function getErrorText(error: unknown, kind: ChangeOptions['kind'], t: TFunction): string {
  if (error instanceof ValueTooLargeError) return t('common.writeError.tooLarge');
  if (error instanceof UnreadableKeyError) return t('common.writeError.unreadable');
  return t(`common.writeError.${kind}`);
}

/** Returns a runner that gives a write its feedback: a haptic, a failure toast or the Paywall. */
export function useRunChange(): ChangeRunner {
  const { haptics } = useServices();
  const { showToast } = useFeedback();
  const { openPaywall } = useProGate();
  const { t } = useTranslation();

  return useCallback(
    async (change, { kind, retry }) => {
      try {
        await change();
      } catch (error) {
        // The keyboard would cover the toast.
        Keyboard.dismiss();
        if (error instanceof ProRequiredError) openPaywall(error.feature, retry);
        else showToast({ kind: 'error', text: getErrorText(error, kind, t) });
        return false;
      }
      haptics.playLightImpact();
      return true;
    },
    [haptics, openPaywall, showToast, t],
  );
}
