import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { AppDialog } from '../DialogOutlet';
import { ProgressBar } from '../ProgressBar';
import type { ActiveImport } from './usePhotoImport';

/** Covers the screen during an import, so that its record cannot be saved, discarded or deleted halfway. */
export function ImportProgressDialog({ progress, stop }: ActiveImport): ReactElement {
  const { t } = useTranslation();
  const message =
    progress === null
      ? t('photos.progress.waiting')
      : t('photos.position', { number: progress.completedCount + 1, count: progress.totalCount });
  return (
    // A stray tap outside the dialog must not stop the import.
    <AppDialog title={t('photos.progress.title')} message={message} onDismiss={() => undefined}>
      <ProgressBar
        label={message}
        doneCount={progress?.completedCount ?? 0}
        totalCount={progress?.totalCount ?? 0}
      />
      <Button label={t('photos.progress.stop')} variant="text" onPress={stop} />
    </AppDialog>
  );
}
