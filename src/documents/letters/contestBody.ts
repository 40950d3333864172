import type { TFunction } from 'i18next';

import { formatExactCurrency } from '../../domain/currency';
import type { Citation, ContestScope } from '../../domain/model';
import { joinDetails } from '../../domain/text';
import { type Block, FILL_IN_MARKER } from '../content';
import { describeStandard } from '../recordText';
import type { LetterInput } from './letterInput';
import { buildObjection, formatItemHeading, type LetterBody } from './letterParts';

function buildItemHeader(citation: Citation, t: TFunction): Block {
  const subtitle = joinDetails([
    describeStandard(citation, t).text,
    t(`classification.${citation.classification}`),
    t('documents.letter.proposedPenalty', { amount: formatExactCurrency(citation.proposedPenaltyCents) }),
  ]);
  return { type: 'itemHeader', text: formatItemHeading(citation, t), subtitle };
}

function formatGrounds(grounds: readonly ContestScope[], t: TFunction): string {
  const names = grounds.map((ground) => t(`documents.letter.contest.ground.${ground}`));
  const last = names.pop() ?? FILL_IN_MARKER;
  return names.length === 0
    ? last
    : t('documents.letter.contest.groundList', { first: names.join(', '), last });
}

export function buildContestBody({ items, includesObjections }: LetterInput, t: TFunction): LetterBody {
  const itemBlocks = items.flatMap(({ citation, grounds }): Block[] => [
    buildItemHeader(citation, t),
    { type: 'detail', text: t('documents.letter.contest.statement', { grounds: formatGrounds(grounds, t) }) },
    ...(includesObjections ? buildObjection(citation, t('documents.field.objection')) : []),
  ]);
  return {
    blocks: [...itemBlocks, { type: 'paragraph', text: t('documents.letter.contest.request') }],
    attachment: [],
  };
}
