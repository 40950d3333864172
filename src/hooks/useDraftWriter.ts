import { useEffect, useState } from 'react';

import type { Draft } from '../domain/model';
import { useAppState } from './useAppState';

const DRAFT_DELAY_MS = 500;

export interface DraftWriter {
  /** Stores `draft` after a short delay, or deletes the stored one when it is null. */
  scheduleDraft(draft: Draft | null): void;
  /** Performs the scheduled write now. */
  flushDraft(): Promise<void>;
  cancelScheduledDraft(): void;
}

/** Returns a debounced writer for the draft of `route`. It also writes when the app leaves the foreground. */
export function useDraftWriter(route: string): DraftWriter {
  const { persistence, services } = useAppState();

  const [writer] = useState<DraftWriter>(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let scheduledDraft: Draft | null | undefined;

    function cancelScheduledDraft(): void {
      clearTimeout(timer);
      scheduledDraft = undefined;
    }

    async function flushDraft(): Promise<void> {
      const draft = scheduledDraft;
      cancelScheduledDraft();
      if (draft === undefined) return;
      // The form still holds the input, and Save reports a storage failure.
      await (draft === null ? persistence.deleteDraft(route) : persistence.saveDraft(draft)).catch(
        () => undefined,
      );
    }

    function scheduleDraft(draft: Draft | null): void {
      clearTimeout(timer);
      scheduledDraft = draft;
      timer = setTimeout(() => void flushDraft(), DRAFT_DELAY_MS);
    }

    return { scheduleDraft, flushDraft, cancelScheduledDraft };
  });

  useEffect(() => {
    const unsubscribe = services.lifecycle.subscribe(() => void writer.flushDraft());
    return () => {
      unsubscribe();
      void writer.flushDraft();
    };
  }, [services.lifecycle, writer]);

  return writer;
}
