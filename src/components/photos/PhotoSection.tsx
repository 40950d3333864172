import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { PhotoContent } from '../../domain/photos';
import { isFeatureAllowed } from '../../domain/planLimits';
import { useEntitlement, useRecordState } from '../../hooks/useAppState';
import { useFeedback } from '../../hooks/useFeedback';
import { useProGate } from '../../hooks/useProGate';
import { Section } from '../Section';
import { CaptionSheet } from './CaptionSheet';
import { ImportProgressDialog } from './ImportProgressDialog';
import { PhotoGallery } from './PhotoGallery';
import { PhotoPreviewGrid } from './PhotoPreviewGrid';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoViewer } from './PhotoViewer';
import { type PhotoImportTarget, usePhotoImport } from './usePhotoImport';

/** Each change handler resolves to whether it succeeded, and reports its own failure. */
interface PhotoSectionProps extends PhotoImportTarget {
  title: string;
  photos: readonly PhotoContent[];
  onSetCaption: (photoId: string, caption: string) => Promise<boolean>;
  onDelete: (photoId: string) => Promise<boolean>;
}

/** The photos of one record, saved or not, with everything that adds, shows, captions and deletes them. */
export function PhotoSection({
  title,
  photos,
  onSetCaption,
  onDelete,
  ...target
}: PhotoSectionProps): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const { runWithPro } = useProGate();
  const { activeImport, importPhotos } = usePhotoImport(target);
  const entitlement = useEntitlement();
  const canAdd = useRecordState(({ records }) => isFeatureAllowed('photos', { entitlement, records }));
  const isFocused = useIsFocused();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const [isGalleryOpen, setIsGalleryOpen] = useState(false);
  const [openedIndex, setOpenedIndex] = useState<number | null>(null);
  const [captionedPhoto, setCaptionedPhoto] = useState<PhotoContent | null>(null);

  function openSourceSheet(): void {
    Keyboard.dismiss();
    setIsSourceSheetOpen(true);
  }

  function openGallery(): void {
    Keyboard.dismiss();
    setIsGalleryOpen(true);
  }

  function openPhoto(index: number): void {
    Keyboard.dismiss();
    setOpenedIndex(index);
  }

  async function confirmDelete(photo: PhotoContent): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('photos.confirmDelete.title'),
      message: t('photos.confirmDelete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    const isDeleted = isConfirmed && (await onDelete(photo.id));
    if (isDeleted && photos.length === 1) {
      setOpenedIndex(null);
      setIsGalleryOpen(false);
    }
  }

  return (
    <Section title={title} detail={photos.length > 0 ? String(photos.length) : undefined}>
      <PhotoPreviewGrid
        photos={photos}
        needsPro={!canAdd}
        onOpenPhoto={openPhoto}
        onShowAll={openGallery}
        onAdd={() => runWithPro('photos', openSourceSheet)}
      />
      {/* A portal would otherwise cover a screen that a reminder opens above this one. */}
      {isFocused && (
        <>
          {isSourceSheetOpen && (
            <PhotoSourceSheet
              onSelect={(source) => void importPhotos(source)}
              onClose={() => setIsSourceSheetOpen(false)}
            />
          )}
          {activeImport !== null && <ImportProgressDialog {...activeImport} />}
          {isGalleryOpen && (
            <PhotoGallery photos={photos} onOpenPhoto={openPhoto} onClose={() => setIsGalleryOpen(false)} />
          )}
          {openedIndex !== null && (
            <PhotoViewer
              photos={photos}
              initialIndex={openedIndex}
              onEditCaption={setCaptionedPhoto}
              onDelete={(photo) => void confirmDelete(photo)}
              onClose={() => setOpenedIndex(null)}
            />
          )}
          {captionedPhoto !== null && (
            <CaptionSheet
              initialCaption={captionedPhoto.caption}
              onSave={(caption) => onSetCaption(captionedPhoto.id, caption)}
              onClose={() => setCaptionedPhoto(null)}
            />
          )}
        </>
      )}
    </Section>
  );
}
