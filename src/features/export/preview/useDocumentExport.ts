import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { DocumentContent } from '../../../documents/content';
import { ProRequiredError } from '../../../domain/planLimits';
import { useAppState, useIsLocked } from '../../../hooks/useAppState';
import type { DocumentPreview } from '../../../state/exports';
import { ExportTimeoutError } from '../../../state/exportTimeout';

export type ExportFailure = 'error' | 'timeout' | 'pro_required';

export interface DocumentExport {
  /** The latest finished preview. It stays while the next one is prepared. */
  preview: DocumentPreview | null;
  previewFailure: ExportFailure | null;
  shareFailure: ExportFailure | null;
  updatePreview: () => void;
  reportPreviewCrash: () => void;
  /** Resolves to whether the share sheet opened. Never rejects. */
  sharePdf: () => Promise<boolean>;
}

function toExportFailure(error: unknown): ExportFailure {
  if (error instanceof ProRequiredError) return 'pro_required';
  return error instanceof ExportTimeoutError ? 'timeout' : 'error';
}

/** Keeps a preview of `content` while the screen is focused. The identity of `content` must be stable. */
export function useDocumentExport(content: DocumentContent | null): DocumentExport {
  const { exports: exportState } = useAppState();
  const isLocked = useIsLocked();
  const [preview, setPreview] = useState<DocumentPreview | null>(null);
  const [previewFailure, setPreviewFailure] = useState<ExportFailure | null>(null);
  const [shareFailure, setShareFailure] = useState<ExportFailure | null>(null);

  const failPreview = useCallback((failure: ExportFailure) => {
    setPreview(null);
    setPreviewFailure(failure);
  }, []);

  const updatePreview = useCallback(() => {
    setPreviewFailure(null);
    setShareFailure(null);
    if (content === null || isLocked) return setPreview(null);
    exportState.createPreview(content).then(
      (nextPreview) => nextPreview && setPreview(nextPreview),
      (error: unknown) => failPreview(toExportFailure(error)),
    );
  }, [content, exportState, failPreview, isLocked]);

  // Locking closes the document too, because the share sheet would open above the lock screen.
  useFocusEffect(
    useCallback(() => (isLocked ? undefined : exportState.closeDocument), [exportState, isLocked]),
  );
  useFocusEffect(updatePreview);

  async function sharePdf(): Promise<boolean> {
    setShareFailure(null);
    try {
      return content !== null && (await exportState.sharePdf(content));
    } catch (error) {
      const failure = toExportFailure(error);
      if (failure === 'pro_required') failPreview(failure);
      else setShareFailure(failure);
      return false;
    }
  }

  return {
    preview,
    previewFailure,
    shareFailure,
    updatePreview,
    reportPreviewCrash: () => failPreview('error'),
    sharePdf,
  };
}
