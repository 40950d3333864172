import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoSection } from '../../../components/photos/PhotoSection';
import type { AbatementFormValues } from '../../../domain/forms/abatementForm';
import { type PhotoContent, setPhotoCaption } from '../../../domain/photos';
import type { Editor } from '../../../hooks/useEditor';

interface CorrectionPhotosProps {
  editor: Editor<AbatementFormValues>;
  draftRoute: string;
}

/** The photos of the correction. Changes stay in the form, and its draft, until Save. */
export function CorrectionPhotos({ editor, draftRoute }: CorrectionPhotosProps): ReactElement {
  const { form, runWithStoredDraft } = editor;
  const { t } = useTranslation();
  const photos = useWatch({ control: form.control, name: 'photos' });

  async function updatePhotos(update: (current: PhotoContent[]) => PhotoContent[]): Promise<boolean> {
    form.setValue('photos', update(form.getValues('photos')));
    return true;
  }

  return (
    <PhotoSection
      title={t('photos.correctionTitle')}
      photos={photos}
      owner={{ draftRoute }}
      wrapImport={runWithStoredDraft}
      onAdd={(added) => updatePhotos((current) => [...current, ...added])}
      onSetCaption={(photoId, caption) =>
        updatePhotos((current) => setPhotoCaption(current, photoId, caption))
      }
      onDelete={(photoId) => updatePhotos((current) => current.filter(({ id }) => id !== photoId))}
    />
  );
}
