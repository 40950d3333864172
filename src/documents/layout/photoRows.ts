import type { DocumentPhoto, EmbeddedImages } from '../content';
import {
  addMarginTop,
  COLORS,
  type Column,
  createRectangle,
  insetColumn,
  overlayRows,
  type Row,
  stackRows,
  TEXT_STYLES,
} from './shapes';
import { layOutText } from './textRows';

export interface PhotoSource {
  images: EmbeddedImages;
  /** Printed instead of a photo that `images` lacks. */
  missingPhotoText: string;
}

const PHOTO_GAP = 12;
const MAX_PHOTO_HEIGHT = 220;
const PLACEHOLDER_ASPECT_RATIO = 4 / 3;

function layOutPlaceholder(text: string, column: Column): Row {
  const height = column.width / PLACEHOLDER_ASPECT_RATIO;
  const textRow = stackRows(layOutText(text, insetColumn(column, PHOTO_GAP, PHOTO_GAP), TEXT_STYLES.compact));
  const { shapes } = overlayRows([textRow], (height - textRow.height) / 2);
  return { height, shapes: [createRectangle(column, 0, height, COLORS.shade), ...shapes] };
}

function layOutImage(fileName: string, column: Column, { images, missingPhotoText }: PhotoSource): Row {
  const image = images.get(fileName);
  if (image === undefined) return layOutPlaceholder(missingPhotoText, column);
  const scale = Math.min(column.width / image.width, MAX_PHOTO_HEIGHT / image.height);
  const height = image.height * scale;
  const { dataUri } = image;
  return {
    height,
    shapes: [{ type: 'image', dataUri, x: column.x, y: 0, width: image.width * scale, height }],
  };
}

function layOutPhoto(photo: DocumentPhoto, column: Column, source: PhotoSource): Row {
  return stackRows([
    layOutImage(photo.fileName, column, source),
    ...addMarginTop(layOutText(photo.label, column, TEXT_STYLES.compactStrong), 4),
    ...layOutText(photo.caption, column, TEXT_STYLES.compact),
    ...layOutText(photo.dateText, column, TEXT_STYLES.small),
  ]);
}

/** Returns `photos` two to a row, uncropped, each above its number, caption and date. */
export function layOutPhotos(photos: readonly DocumentPhoto[], column: Column, source: PhotoSource): Row[] {
  const width = (column.width - PHOTO_GAP) / 2;
  const cells = photos.map((photo, index) =>
    layOutPhoto(photo, { x: column.x + (index % 2) * (width + PHOTO_GAP), width }, source),
  );
  const rows: Row[] = [];
  for (let index = 0; index < cells.length; index += 2) {
    rows.push({ ...overlayRows(cells.slice(index, index + 2)), marginTop: PHOTO_GAP });
  }
  return rows;
}
