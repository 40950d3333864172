import { createStore, type StoreApi } from 'zustand/vanilla';

import { type DocumentContent, type EmbeddedImage, listPhotos } from '../documents/content';
import type { PaperSize } from '../documents/paperSize';
import { renderDocument } from '../documents/renderDocument';
import type { Entitlement } from '../domain/model';
import { assertFeatureAllowed } from '../domain/planLimits';
import { t } from '../i18n';
import type { Printing } from '../services/printing';
import type { Sharing } from '../services/sharing';
import type { CoreState } from './coreState';
import { createEmbeddedImageCache } from './embeddedImages';
import { applyExportTimeout } from './exportTimeout';
import { createSerialQueue } from './serialQueue';

export interface DocumentSummary {
  paperSize: PaperSize;
  pageCount: number;
  photoCount: number;
  /** The photos that appear as a notice because their file is missing or unreadable. */
  missingPhotoCount: number;
}

export interface DocumentPreview extends DocumentSummary {
  uri: string;
}

export interface ExportProgress {
  /** Set while photos are being copied for embedding. */
  photoProgress: { completedCount: number; totalCount: number } | null;
  /** True from the start of `sharePdf` until the share sheet closes. */
  isSharing: boolean;
}

/** `createPreview` and `sharePdf` reject with `ProRequiredError` on the free tier and `ExportTimeoutError` on a timeout. */
export interface ExportState {
  progressStore: StoreApi<ExportProgress>;
  /** Deletes the files that the previous launch left for the apps that they were shared with. */
  start(): () => void;
  /** Writes the pages of `content` to a new file. Resolves to null when a later call supersedes this one. */
  createPreview(content: DocumentContent): Promise<DocumentPreview | null>;
  /** Prints `content` and opens the share sheet. Resolves to false, and does nothing, while `isSharing`. */
  sharePdf(content: DocumentContent): Promise<boolean>;
  /** Stops the current preview or export before its share sheet opens, and frees the copies of the photos. */
  closeDocument(): void;
}

export interface ExportDependencies {
  printing: Printing;
  sharing: Sharing;
  getEntitlement: () => Entitlement;
}

export function createExportState(core: CoreState, dependencies: ExportDependencies): ExportState {
  const { printing, sharing, getEntitlement } = dependencies;
  const { createId, files } = core.services;
  const progressStore = createStore<ExportProgress>(() => ({ photoProgress: null, isSharing: false }));
  const imageCache = createEmbeddedImageCache(files, printing);
  const enqueue = createSerialQueue();
  let previewController = new AbortController();
  let shareController = new AbortController();
  let previewFileName: string | null = null;

  function assertExportAllowed({ kind }: DocumentContent): void {
    assertFeatureAllowed(kind, {
      entitlement: getEntitlement(),
      records: core.recordStore.getState().records,
    });
  }

  /** Resolves to null when `signal` aborts first. */
  async function renderContent(
    content: DocumentContent,
    signal: AbortSignal,
  ): Promise<(DocumentSummary & { html: string }) | null> {
    const photos = listPhotos(content.blocks);
    const images = new Map<string, EmbeddedImage>();
    try {
      for (const [index, { fileName }] of photos.entries()) {
        if (signal.aborted) break;
        progressStore.setState({ photoProgress: { completedCount: index, totalCount: photos.length } });
        const image = await imageCache.loadImage(fileName, photos.length);
        if (image !== null) images.set(fileName, image);
      }
    } finally {
      progressStore.setState({ photoProgress: null });
    }
    if (signal.aborted) return null;
    const paperSize = printing.getPaperSize();
    return {
      ...renderDocument(content, images, paperSize, t),
      paperSize,
      photoCount: photos.length,
      missingPhotoCount: photos.filter(({ fileName }) => !images.has(fileName)).length,
    };
  }

  async function deletePreviewFile(): Promise<void> {
    // The next launch deletes a file that this call fails to delete.
    if (previewFileName !== null) await files.deleteFile('exports', previewFileName).catch(() => undefined);
    previewFileName = null;
  }

  async function writePreview(
    content: DocumentContent,
    signal: AbortSignal,
  ): Promise<DocumentPreview | null> {
    const rendered = await renderContent(content, signal);
    if (rendered === null) return null;
    const { html, ...summary } = rendered;
    const fileName = `preview-${createId()}.html`;
    await files.writeText('exports', fileName, html);
    await deletePreviewFile();
    previewFileName = fileName;
    return signal.aborted ? null : { ...summary, uri: files.getUri('exports', fileName) };
  }

  async function writePdf(content: DocumentContent, signal: AbortSignal): Promise<void> {
    const rendered = await renderContent(content, signal);
    if (rendered === null) return;
    const temporaryUri = await applyExportTimeout(printing.printToPdf(rendered.html, rendered.paperSize));
    await files.moveFile(temporaryUri, 'exports', content.fileName);
  }

  return {
    progressStore,

    start() {
      enqueue(() => files.deleteArea('exports')).catch(() => undefined);
      return () => undefined;
    },

    async createPreview(content) {
      assertExportAllowed(content);
      previewController.abort();
      previewController = new AbortController();
      const { signal } = previewController;
      return enqueue(() => writePreview(content, signal));
    },

    async sharePdf(content) {
      assertExportAllowed(content);
      if (progressStore.getState().isSharing) return false;
      progressStore.setState({ isSharing: true });
      shareController = new AbortController();
      const { signal } = shareController;
      try {
        await enqueue(() => writePdf(content, signal));
        if (signal.aborted) return false;
        await sharing.sharePdf(files.getUri('exports', content.fileName), content.title);
        return true;
      } finally {
        progressStore.setState({ isSharing: false });
      }
    },

    closeDocument() {
      previewController.abort();
      shareController.abort();
      void enqueue(() => {
        imageCache.clear();
        return deletePreviewFile();
      });
    },
  };
}
