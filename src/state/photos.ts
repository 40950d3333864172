import { buildAttachPhotos, buildDeletePhoto, buildSetCaption } from '../domain/changes/photoChanges';
import type { Entitlement } from '../domain/model';
import { type PhotoContent, photoContentSchema, type PhotoOwner, type PhotoSource } from '../domain/photos';
import { assertFeatureAllowed } from '../domain/planLimits';
import { t } from '../i18n';
import type { PhotoCapture } from '../services/photoCapture';
import type { CoreState } from './coreState';
import { type ImportOptions, type ImportResult, storeImages } from './photoImport';

export interface PhotoState {
  /**
   * Opens `source` and stores the chosen images as files, which the caller must attach or release. `owner` is
   * used only by `recoverPendingPhoto`. Rejects with `ProRequiredError` on the free tier.
   */
  importPhotos(
    source: PhotoSource,
    owner: PhotoOwner,
    options?: Omit<ImportOptions, 'source'>,
  ): Promise<ImportResult | 'denied'>;
  /** Deletes the files of `photos` when the write fails. */
  attachCitationPhotos(citationId: string, photos: readonly PhotoContent[]): Promise<void>;
  setCaption(citationId: string, photoId: string, caption: string): Promise<void>;
  deletePhoto(citationId: string, photoId: string): Promise<void>;
  /**
   * Adds the result of a picker that was open when Android ended the app to its owner. Call it after
   * `persistence.load()`. Never rejects: the outcome is shown in a toast.
   */
  recoverPendingPhoto(): Promise<void>;
}

interface PhotoDependencies {
  photoCapture: PhotoCapture;
  getEntitlement: () => Entitlement;
}

export function createPhotoState(
  { services, persistence, recordStore, toastStore }: CoreState,
  { photoCapture, getEntitlement }: PhotoDependencies,
): PhotoState {
  const importServices = { ...services, photoCapture };

  /** Never rejects: a leftover owner is harmless, because the next picker overwrites it. */
  function clearPendingOwner(): Promise<void> {
    return persistence.savePendingPhotoOwner(null).catch(() => undefined);
  }

  async function attachDraftPhotos(route: string, photos: readonly PhotoContent[]): Promise<void> {
    const draft = recordStore.getState().drafts.find((candidate) => candidate.route === route);
    if (draft === undefined) throw new RangeError(`route ${route} has no draft`);
    const previousPhotos = photoContentSchema.array().parse(draft.values.photos);
    await persistence.saveDraft({
      ...draft,
      values: { ...draft.values, photos: [...previousPhotos, ...photos] },
      photoFileNames: [...draft.photoFileNames, ...photos.map(({ fileName }) => fileName)],
    });
  }

  async function attachPhotos(owner: PhotoOwner, photos: readonly PhotoContent[]): Promise<void> {
    try {
      if ('draftRoute' in owner) await attachDraftPhotos(owner.draftRoute, photos);
      else await persistence.commitChange((records) => buildAttachPhotos(records, owner.citationId, photos));
    } catch (error) {
      await persistence.releasePhotoFiles(photos.map(({ fileName }) => fileName));
      throw error;
    }
  }

  /** Returns the number of recovered photos. */
  async function attachPendingImages(owner: PhotoOwner): Promise<number> {
    const images = await photoCapture.getPendingImages();
    if (images.length === 0) return 0;
    const { photos } = await storeImages(importServices, images);
    if (photos.length === 0) throw new Error(`None of ${images.length} pending images could be stored`);
    await attachPhotos(owner, photos);
    return photos.length;
  }

  return {
    async importPhotos(source, owner, options) {
      const { records } = recordStore.getState();
      assertFeatureAllowed('photos', { entitlement: getEntitlement(), records });
      await persistence.savePendingPhotoOwner(owner);
      const images = await photoCapture.pickImages(source).finally(clearPendingOwner);
      return images === 'denied' ? images : storeImages(importServices, images, { ...options, source });
    },

    attachCitationPhotos: (citationId, photos) => attachPhotos({ citationId }, photos),

    setCaption: (citationId, photoId, caption) =>
      persistence.commitChange((records) => buildSetCaption(records, citationId, photoId, caption)),

    deletePhoto: (citationId, photoId) =>
      persistence.commitChange((records) => buildDeletePhoto(records, citationId, photoId)),

    async recoverPendingPhoto() {
      const owner = recordStore.getState().pendingPhotoOwner;
      if (owner === null) return;
      const { showToast } = toastStore.getState();
      try {
        const count = await attachPendingImages(owner);
        if (count > 0) showToast({ kind: 'success', text: t('photos.recovered', { count }) });
      } catch {
        showToast({ kind: 'error', text: t('photos.recoveryFailed') });
      }
      await clearPendingOwner();
    },
  };
}
