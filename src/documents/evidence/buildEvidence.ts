import type { TFunction } from 'i18next';

import { formatLongDate } from '../../domain/dateFormat';
import { formatItemLabel, getEarliestDeadlineCitation, type InspectionGroup } from '../../domain/inspection';
import type { IsoDate } from '../../domain/isoDate';
import type { EmployerProfile } from '../../domain/model';
import { joinDetails } from '../../domain/text';
import { buildTimeline, type TimelineEntry } from '../../domain/timeline';
import type { Block, DocumentContent } from '../content';
import { formatPdfFileName } from '../fileName';
import { createPhotoSequence, formatSubject } from '../recordText';
import { buildEntryBlock } from './entryBlocks';
import { buildItemTable, buildSummary } from './summaryBlocks';

export interface EvidenceInput {
  /** The items to cover: one, or all of an inspection. */
  group: InspectionGroup;
  profile: EmployerProfile;
  /** Whether to print objections, note events, the notes of other events and undisclosed contest decisions. */
  includesPrivateText: boolean;
  includesPhotos: boolean;
  today: IsoDate;
}

function isPrivateEntry(entry: TimelineEntry): boolean {
  return entry.kind === 'objection' || (entry.kind === 'case_event' && entry.caseEvent.type === 'note');
}

export function buildEvidence(input: EvidenceInput, t: TFunction): DocumentContent {
  const { group, profile, includesPrivateText, includesPhotos, today } = input;
  const { site, items, caseEvents } = group;
  const citation = getEarliestDeadlineCitation(items);
  const photos = items.flatMap((item) => item.photos);
  const itemCount = items.length;
  const listNextPhotos = createPhotoSequence(includesPhotos ? photos : [], t);
  const entries = buildTimeline(items, caseEvents)
    .filter((entry) => includesPrivateText || !isPrivateEntry(entry))
    .map((entry) => buildEntryBlock(entry, { itemCount, includesPrivateText, listNextPhotos, today, t }));
  const omissionNotes: Block[] =
    includesPhotos || photos.length === 0
      ? []
      : [{ type: 'reference', text: t('documents.evidence.photosOmitted', { count: photos.length }) }];

  const title = t('documents.evidence.title');
  const subtitle = joinDetails([
    site.name,
    itemCount === 1 ? formatItemLabel(citation, t) : t('documents.evidence.itemCount', { count: itemCount }),
    t('documents.evidence.prepared', { date: formatLongDate(today) }),
  ]);
  return {
    kind: 'evidence',
    title,
    subject: formatSubject(site, citation, t),
    fileName: formatPdfFileName(title, site.name, today),
    blocks: [
      { type: 'title', text: title, subtitle },
      buildSummary(group, profile, t),
      { type: 'heading', text: t('documents.evidence.items', { count: itemCount }) },
      buildItemTable(items, includesPrivateText, t),
      { type: 'heading', text: t('documents.evidence.chronology') },
      ...omissionNotes,
      ...entries,
    ],
  };
}
