import type { TFunction } from 'i18next';

import { FEDERAL, getContestRule } from '../../domain/contestDeadline';
import { formatMediumDate } from '../../domain/dateFormat';
import { formatItemLabel } from '../../domain/inspection';
import type { IsoDate } from '../../domain/isoDate';
import type { Abatement, Citation } from '../../domain/model';
import type { TimelineEntry } from '../../domain/timeline';
import type { Block, DocumentPhoto, TimelineEntryBlock } from '../content';

export interface EntryContext {
  /** The number of items in the document. */
  itemCount: number;
  includesPrivateText: boolean;
  /** Returns the photos of a citation or an abatement, numbered after those of the previous call. */
  listNextPhotos: (ownerId: string) => DocumentPhoto[];
  today: IsoDate;
  t: TFunction;
}

type AbatementEntry = Extract<TimelineEntry, { abatement: Abatement }>;

function buildDetail(text: string): Block[] {
  return text === '' ? [] : [{ type: 'detail', text }];
}

function buildPhotos(photos: DocumentPhoto[]): Block[] {
  return photos.length === 0 ? [] : [{ type: 'photos', photos }];
}

/** Names the items of an entry, unless it concerns every item of the document. */
function buildItemReference(citations: readonly Citation[], { itemCount, t }: EntryContext): Block[] {
  if (citations.length === itemCount) return [];
  return [{ type: 'reference', text: citations.map((citation) => formatItemLabel(citation, t)).join('; ') }];
}

/** The description is attributed to the citation, because in the employer's own voice it reads as an admission. */
function buildCitedCondition(citation: Citation, { listNextPhotos, t }: EntryContext): Block[] {
  const { description } = citation;
  const allegation = description === '' ? '' : t('documents.evidence.allegation', { description });
  const blocks = [...buildDetail(allegation), ...buildPhotos(listNextPhotos(citation.id))];
  return blocks.length === 0 ? [] : [{ type: 'label', text: formatItemLabel(citation, t) }, ...blocks];
}

function describeDeadline(citations: readonly Citation[], t: TFunction): string {
  if (citations.every(({ issuingAuthority }) => issuingAuthority === FEDERAL)) {
    return t('documents.evidence.federalDeadline', { dayCount: getContestRule(FEDERAL).dayCount });
  }
  const isEntered = citations.every(({ contestDeadlineOverride }) => contestDeadlineOverride !== null);
  return t(isEntered ? 'documents.evidence.enteredDeadline' : 'documents.evidence.stateDeadline');
}

function describeProgress({ kind, abatement }: AbatementEntry, t: TFunction): string {
  const { completedOn, correctedDuringInspection, isSuspended } = abatement;
  if (kind !== 'abatement_due') return '';
  if (correctedDuringInspection) return t('documents.correctedDuringInspection');
  if (completedOn !== null)
    return t('documents.evidence.completedOn', { date: formatMediumDate(completedOn) });
  return t(isSuspended ? 'documents.evidence.onHold' : 'documents.evidence.notCompleted');
}

/** The proof and photos of an abatement appear once: at its completion, or else where it is first listed. */
function getProofEntryKind({ completedOn, dueOn }: Abatement): AbatementEntry['kind'] {
  if (completedOn !== null) return 'abatement_completed';
  return dueOn === null ? 'abatement_recorded' : 'abatement_due';
}

function buildAbatementBlocks(entry: AbatementEntry, { listNextPhotos, t }: EntryContext): Block[] {
  const { abatement } = entry;
  const progress = describeProgress(entry, t);
  const isAboutAction = entry.kind.startsWith('abatement_');
  const reference = t('documents.labeledValue', {
    label: t('documents.field.correction'),
    value: abatement.action,
  });
  const blocks = buildDetail(isAboutAction ? abatement.action : reference);
  if (progress !== '') blocks.push({ type: 'reference', text: progress });
  if (entry.kind !== getProofEntryKind(abatement)) return blocks;
  if (abatement.proof !== '') {
    blocks.push({ type: 'label', text: t('documents.field.proof') }, ...buildDetail(abatement.proof));
  }
  return [...blocks, ...buildPhotos(listNextPhotos(abatement.id))];
}

function buildBody(entry: TimelineEntry, context: EntryContext): Block[] {
  switch (entry.kind) {
    case 'issued':
      return entry.citations.flatMap((citation) => buildCitedCondition(citation, context));
    case 'received':
    case 'answer_due':
      return [];
    case 'objection':
      return entry.citations.flatMap(({ objection }) => buildDetail(objection));
    case 'deadline':
      return buildDetail(describeDeadline(entry.citations, context.t));
    case 'case_event':
      return context.includesPrivateText ? buildDetail(entry.caseEvent.note) : [];
    default:
      return buildAbatementBlocks(entry, context);
  }
}

/** The date of such an entry is the issue date, which is only an upper bound. */
function isCorrectionDuringInspection(entry: TimelineEntry): boolean {
  return entry.kind === 'abatement_completed' && entry.abatement.correctedDuringInspection;
}

function formatDateDetail(entry: TimelineEntry, { today, t }: EntryContext): string {
  if (isCorrectionDuringInspection(entry)) return t('documents.evidence.orEarlier');
  return entry.date > today ? t('documents.evidence.upcoming') : '';
}

function formatEntryTitle(entry: TimelineEntry, t: TFunction): string {
  if (isCorrectionDuringInspection(entry)) return t('documents.correctedDuringInspection');
  if (entry.kind === 'case_event') return t(`caseEventType.${entry.caseEvent.type}`);
  if (entry.kind === 'reinspection')
    return t(`documents.evidence.reinspection.${entry.abatement.reinspection}`);
  return t(`timelineKind.${entry.kind}`);
}

export function buildEntryBlock(entry: TimelineEntry, context: EntryContext): TimelineEntryBlock {
  const { t } = context;
  const title = formatEntryTitle(entry, t);
  return {
    type: 'timelineEntry',
    date: formatMediumDate(entry.date),
    dateDetail: formatDateDetail(entry, context),
    title,
    continuedTitle: t('documents.continued', { title }),
    blocks: [...buildItemReference(entry.citations, context), ...buildBody(entry, context)],
  };
}
