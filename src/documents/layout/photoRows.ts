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
/** Width divided by height. The limits keep a frame wide enough for its caption and for its neighbor. */
const ASPECT_RATIOS = { min: 3 / 4, standard: 4 / 3, max: 16 / 9 };

function getFrameAspectRatio(photo: DocumentPhoto | undefined, { images }: PhotoSource): number {
  const image = photo && images.get(photo.fileName);
  if (image === undefined) return ASPECT_RATIOS.standard;
  return Math.min(Math.max(image.width / image.height, ASPECT_RATIOS.min), ASPECT_RATIOS.max);
}

function layOutFrame(fileName: string, column: Column, height: number, source: PhotoSource): Row {
  const image = source.images.get(fileName);
  if (image !== undefined) {
    return { height, shapes: [{ type: 'image', dataUri: image.dataUri, ...column, y: 0, height }] };
  }
  const textColumn = insetColumn(column, PHOTO_GAP, PHOTO_GAP);
  const textRow = stackRows(layOutText(source.missingPhotoText, textColumn, TEXT_STYLES.compact));
  const { shapes } = overlayRows([textRow], (height - textRow.height) / 2);
  return { height, shapes: [createRectangle(column, 0, height, COLORS.shade), ...shapes] };
}

/** Returns one or two `photos` side by side at one height, each above its number, caption and date. */
function layOutPhotoRow(photos: readonly DocumentPhoto[], column: Column, source: PhotoSource): Row {
  const ratioSum = getFrameAspectRatio(photos[0], source) + getFrameAspectRatio(photos[1], source);
  const height = Math.min((column.width - PHOTO_GAP) / ratioSum, MAX_PHOTO_HEIGHT);
  let { x } = column;
  const cells = photos.map((photo) => {
    const frameColumn = { x, width: height * getFrameAspectRatio(photo, source) };
    x += frameColumn.width + PHOTO_GAP;
    return stackRows([
      layOutFrame(photo.fileName, frameColumn, height, source),
      ...addMarginTop(layOutText(photo.label, frameColumn, TEXT_STYLES.compactStrong), 4),
      ...layOutText(photo.caption, frameColumn, TEXT_STYLES.compact),
      ...layOutText(photo.dateText, frameColumn, TEXT_STYLES.small),
    ]);
  });
  return { ...overlayRows(cells), marginTop: PHOTO_GAP };
}

/** Returns `photos` two to a row. A photo is scaled to fit its frame and never cropped. */
export function layOutPhotos(photos: readonly DocumentPhoto[], column: Column, source: PhotoSource): Row[] {
  const rows: Row[] = [];
  for (let index = 0; index < photos.length; index += 2) {
    rows.push(layOutPhotoRow(photos.slice(index, index + 2), column, source));
  }
  return rows;
}
