/** Stands for a value that the user has not entered. It is never split across lines. */
export const FILL_IN_MARKER = '[fill in]';

export interface Field {
  label: string;
  value: string;
}

export interface DocumentPhoto {
  /** The name of the file in the `photos` area. */
  fileName: string;
  label: string;
  number: number;
  dateText: string;
  caption: string;
}

export interface TableColumn {
  heading: string;
  /** The fraction of the table's width. */
  widthRatio: number;
  isRightAligned?: boolean;
}

/** A cell's text must be short: a table row is never split across pages. */
export interface TableCell {
  text: string;
  detail?: string;
}

export interface TableBlock {
  type: 'table';
  columns: TableColumn[];
  rows: TableCell[][];
  totals: Field[];
}

export interface TimelineEntryBlock {
  type: 'timelineEntry';
  date: string;
  dateDetail: string;
  title: string;
  /** Heads each later page that the entry runs onto. */
  continuedTitle: string;
  blocks: Block[];
}

export type Block =
  | { type: 'title' | 'itemHeader'; text: string; subtitle: string }
  | { type: 'heading' | 'subheading' | 'label' | 'paragraph' | 'detail' | 'reference'; text: string }
  | { type: 'summary' | 'fields'; fields: Field[] }
  | { type: 'photos'; photos: DocumentPhoto[] }
  | { type: 'signature'; closing: string; signatureLabel: string; dateLabel: string; signer: string }
  | { type: 'pageBreak' }
  | TableBlock
  | TimelineEntryBlock;

/** What a document says, independent of paper size. */
export interface DocumentContent {
  kind: 'evidence' | 'letter';
  title: string;
  /** The site and inspection, repeated beside `title` from the second page on. */
  subject: string;
  /** The name of the shared PDF, with its extension. */
  fileName: string;
  blocks: Block[];
}

/** A copy of a photo that is small enough to embed. The dimensions are in pixels. */
export interface EmbeddedImage {
  dataUri: string;
  width: number;
  height: number;
}

/** Keyed by `DocumentPhoto.fileName`. A photo whose file is missing or unreadable has no entry. */
export type EmbeddedImages = ReadonlyMap<string, EmbeddedImage>;

export function listPhotos(blocks: readonly Block[]): DocumentPhoto[] {
  return blocks.flatMap((block) => {
    if (block.type === 'timelineEntry') return listPhotos(block.blocks);
    return block.type === 'photos' ? block.photos : [];
  });
}

export function countFillInMarkers({ blocks }: DocumentContent): number {
  return JSON.stringify(blocks).split(FILL_IN_MARKER).length - 1;
}
