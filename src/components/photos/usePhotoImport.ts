import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoContent, PhotoOwner, PhotoSource } from '../../domain/photos';
import { ProRequiredError } from '../../domain/planLimits';
import { useAppState } from '../../hooks/useAppState';
import { useFeedback } from '../../hooks/useFeedback';
import { useProGate } from '../../hooks/useProGate';
import type { ImportProgress, ImportResult } from '../../state/photoImport';

export interface PhotoImportTarget {
  owner: PhotoOwner;
  /** Takes over the stored files of `photos` and resolves to whether it succeeded. It reports its own failure. */
  onAdd: (photos: readonly PhotoContent[]) => Promise<boolean>;
  /** Wraps the import, during which the system may end the app. An editor stores its draft here. */
  wrapImport?: <Result>(task: () => Promise<Result>) => Promise<Result>;
}

export interface ActiveImport {
  /** Null until the picker has returned. */
  progress: ImportProgress | null;
  stop: () => void;
}

interface PhotoImport {
  activeImport: ActiveImport | null;
  /** Never rejects: a denial or a failure is shown to the user. */
  importPhotos: (source: PhotoSource) => Promise<void>;
}

function formatImportErrors({ unreadableCount, unwrittenCount }: ImportResult, t: TFunction): string {
  return [
    unreadableCount > 0 && t('photos.errors.unreadable', { count: unreadableCount }),
    unwrittenCount > 0 && t('photos.errors.unwritten', { count: unwrittenCount }),
  ]
    .filter(Boolean)
    .join(' ');
}

export function usePhotoImport({
  owner,
  onAdd,
  wrapImport = (task) => task(),
}: PhotoImportTarget): PhotoImport {
  const { photos, services } = useAppState();
  const { askChoice, showToast } = useFeedback();
  const { openPaywall } = useProGate();
  const { t } = useTranslation();
  const [activeImport, setActiveImport] = useState<ActiveImport | null>(null);

  async function runWithProgress(source: PhotoSource): Promise<ImportResult | 'denied'> {
    const controller = new AbortController();
    let isDismissed = false;
    // Once images are being stored, the dialog stays until they are returned: an earlier Save would omit them.
    const stop = (): void => controller.abort();
    function dismissImport(): void {
      isDismissed = true;
      stop();
      setActiveImport(null);
    }
    setActiveImport({ progress: null, stop: dismissImport });
    try {
      return await wrapImport(() =>
        photos.importPhotos(source, owner, {
          signal: controller.signal,
          onProgress: (progress) => setActiveImport({ progress, stop }),
        }),
      );
    } finally {
      if (!isDismissed) setActiveImport(null);
    }
  }

  async function explainDenial(source: PhotoSource): Promise<void> {
    const otherSource = source === 'camera' ? 'library' : 'camera';
    const choice = await askChoice({
      title: t(`photos.denied.${source}.title`),
      message: t(`photos.denied.${source}.message`),
      choices: [
        { value: 'otherSource', label: t(`photos.source.${otherSource}`), variant: 'primary' },
        { value: 'settings', label: t('photos.denied.openSettings'), variant: 'outline' },
      ],
      cancelLabel: t('common.cancel'),
    });
    if (choice === 'otherSource') await importPhotos(otherSource);
    if (choice === 'settings') {
      await services.links
        .openSystemSettings()
        .catch(() => showToast({ kind: 'error', text: t('common.linkFailed') }));
    }
  }

  async function importPhotos(source: PhotoSource): Promise<void> {
    try {
      const result = await runWithProgress(source);
      if (result === 'denied') return await explainDenial(source);
      if (result.photos.length > 0 && !(await onAdd(result.photos))) return;
      const errorText = formatImportErrors(result, t);
      if (errorText !== '') showToast({ kind: 'error', text: errorText });
    } catch (error) {
      if (error instanceof ProRequiredError) openPaywall(error.feature);
      else showToast({ kind: 'error', text: t('photos.errors.failed') });
    }
  }

  return { activeImport, importPhotos };
}
