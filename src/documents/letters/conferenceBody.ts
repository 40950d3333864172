import type { TFunction } from 'i18next';

import { isDeadlineEstimated } from '../../domain/countdown';
import { formatExactCurrency } from '../../domain/currency';
import { formatLongDate } from '../../domain/dateFormat';
import { formatItemLabel, getEarliestDeadlineCitation } from '../../domain/inspection';
import type { Citation } from '../../domain/model';
import { joinDetails } from '../../domain/text';
import type { Block } from '../content';
import { describeStandard } from '../recordText';
import type { LetterInput } from './letterInput';
import { buildObjection, formatItemHeading, type LetterBody } from './letterParts';

/** OSHA holds no conference on a letter that also contests, so a conference request omits such an objection. */
export function mentionsContest({ objection }: Citation): boolean {
  return /\b(contest|appeal)/i.test(objection);
}

function buildConferenceTable(citations: readonly Citation[], t: TFunction): Block {
  return {
    type: 'table',
    columns: [
      { heading: t('documents.field.item'), widthRatio: 0.3 },
      { heading: t('documents.field.standard'), widthRatio: 0.31 },
      { heading: t('documents.field.classification'), widthRatio: 0.21 },
      { heading: t('documents.field.penalty'), widthRatio: 0.18, isRightAligned: true },
    ],
    rows: citations.map((citation) => [
      { text: formatItemHeading(citation, t) },
      { text: describeStandard(citation, t).text },
      { text: t(`classification.${citation.classification}`) },
      { text: formatExactCurrency(citation.proposedPenaltyCents) },
    ]),
    totals: [],
  };
}

export function buildConferenceBody(
  { items, includesObjections, today }: LetterInput,
  t: TFunction,
): LetterBody {
  const citations = items.map(({ citation }) => citation);
  const objectionBlocks = citations
    .filter((citation) => includesObjections && !mentionsContest(citation))
    .flatMap((citation) =>
      buildObjection(citation, joinDetails([t('documents.field.objection'), formatItemLabel(citation, t)])),
    );
  const earliest = getEarliestDeadlineCitation(items);
  const timing =
    isDeadlineEstimated(earliest) || earliest.contestDeadline <= today
      ? t('documents.letter.conference.timingWithoutDate')
      : t('documents.letter.conference.timing', {
          receivedOn: formatLongDate(earliest.receivedOn),
          deadline: formatLongDate(earliest.contestDeadline),
        });
  return {
    blocks: [
      buildConferenceTable(citations, t),
      ...objectionBlocks,
      { type: 'paragraph', text: timing },
      { type: 'paragraph', text: t('documents.letter.conference.scope') },
    ],
    attachment: [],
  };
}
