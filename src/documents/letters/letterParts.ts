import type { TFunction } from 'i18next';

import type { Citation } from '../../domain/model';
import { type Block, FILL_IN_MARKER } from '../content';

/** The parts of a letter that depend on its type. */
export interface LetterBody {
  /** Follows the opening paragraph. */
  blocks: Block[];
  /** Follows the signature. */
  attachment: Block[];
}

/** Item numbers restart in each citation, so a letter needs both numbers to identify an item. */
export function formatItemHeading({ citationNo, itemNo }: Citation, t: TFunction): string {
  return t('itemNumbers.both', {
    citationNo: citationNo ?? FILL_IN_MARKER,
    itemNo: itemNo ?? FILL_IN_MARKER,
  });
}

export function buildObjection({ objection }: Citation, label: string): Block[] {
  if (objection === '') return [];
  return [
    { type: 'label', text: label },
    { type: 'detail', text: objection },
  ];
}
