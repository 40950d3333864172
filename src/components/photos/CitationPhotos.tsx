import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CitationRecord } from '../../domain/model';
import { listOwnedPhotos } from '../../domain/photos';
import { useAppState } from '../../hooks/useAppState';
import { useRunChange } from '../../hooks/useRunChange';
import { PhotoSection } from './PhotoSection';

/** The photos of the cited condition. Each change is saved at once. */
export function CitationPhotos({ record }: { record: CitationRecord }): ReactElement {
  const { attachCitationPhotos, setCaption, deletePhoto } = useAppState().photos;
  const runChange = useRunChange();
  const { t } = useTranslation();
  const citationId = record.citation.id;
  return (
    <PhotoSection
      title={t('photos.conditionTitle')}
      photos={listOwnedPhotos(record, citationId)}
      owner={{ citationId }}
      onAdd={(photos) => runChange(() => attachCitationPhotos(citationId, photos), { kind: 'change' })}
      onSetCaption={(photoId, caption) =>
        runChange(() => setCaption(citationId, photoId, caption), { kind: 'save' })
      }
      onDelete={(photoId) => runChange(() => deletePhoto(citationId, photoId), { kind: 'delete' })}
    />
  );
}
