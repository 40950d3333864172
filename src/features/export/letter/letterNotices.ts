import type { TFunction } from 'i18next';

import { mentionsContest } from '../../../documents/letters/conferenceBody';
import type { LetterInput } from '../../../documents/letters/letterInput';
import { hasFailedReinspection } from '../../../documents/letters/selection';
import { isProofRequired } from '../../../domain/abatement';
import { FEDERAL } from '../../../domain/contestDeadline';
import { isDeadlineEstimated } from '../../../domain/countdown';
import { formatWeekdayDate } from '../../../domain/dateFormat';
import { getEarliestDeadlineCitation } from '../../../domain/inspection';
import type { IsoDate } from '../../../domain/isoDate';
import type { Citation, CitationRecord } from '../../../domain/model';
import { findStatePlan } from '../../../domain/statePlans';
import { formatItemNames } from './omissions';

export interface LetterNotice {
  tone: 'info' | 'warning' | 'danger';
  title?: string;
  text: string;
}

type NoticeInput = Pick<LetterInput, 'type' | 'items' | 'includesObjections' | 'today'>;

function buildDeadlineNotice(citation: Citation, today: IsoDate, t: TFunction): LetterNotice {
  const date = formatWeekdayDate(citation.contestDeadline, today);
  const isEstimated = isDeadlineEstimated(citation);
  if (citation.contestDeadline < today) {
    const title = t(`exportPreview.notices.deadline.${isEstimated ? 'possibly_closed' : 'closed'}`, { date });
    return { tone: 'danger', title, text: t('exportPreview.notices.late') };
  }
  const stateKind = isEstimated ? 'estimated' : 'entered';
  const title = t(
    `exportPreview.notices.deadline.${citation.issuingAuthority === FEDERAL ? 'federal' : stateKind}`,
    { date },
  );
  return { tone: 'info', title, text: t('exportPreview.notices.checkItems') };
}

function listContestNotices({ items, today }: NoticeInput, t: TFunction): LetterNotice[] {
  const notices: LetterNotice[] = [];
  const plan = findStatePlan(getEarliestDeadlineCitation(items).issuingAuthority);
  if (plan !== undefined && plan.letterRequirements.length > 0) {
    const title = t('exportPreview.notices.stateRequirements', { state: plan.name });
    notices.push({ tone: 'warning', title, text: plan.letterRequirements.join(' ') });
  }
  const unfiledItems = items.filter(({ citation }) => citation.contestStatus !== 'filed');
  if (unfiledItems.length > 0)
    notices.push(buildDeadlineNotice(getEarliestDeadlineCitation(unfiledItems), today, t));
  return notices;
}

function listConferenceNotices(
  { items, includesObjections, today }: NoticeInput,
  t: TFunction,
): LetterNotice[] {
  const { contestDeadline } = getEarliestDeadlineCitation(items);
  const date = formatWeekdayDate(contestDeadline, today);
  const key = contestDeadline < today ? 'lateConference' : 'conference';
  const notices: LetterNotice[] = [{ tone: 'warning', text: t(`exportPreview.notices.${key}`, { date }) }];
  if (includesObjections && items.some(({ citation }) => mentionsContest(citation))) {
    notices.push({ tone: 'info', text: t('exportPreview.notices.objectionOmitted') });
  }
  return notices;
}

function isProofMissing({ citation, photos }: CitationRecord): boolean {
  const hasCorrectionPhoto = photos.some(({ ownerType }) => ownerType === 'abatement');
  return citation.issuingAuthority === FEDERAL && isProofRequired(citation) && !hasCorrectionPhoto;
}

function listCertificationNotices({ items }: NoticeInput, t: TFunction): LetterNotice[] {
  const itemsByWarning = [
    ['failedReinspection', items.filter(hasFailedReinspection)],
    ['proofMissing', items.filter(isProofMissing)],
  ] as const;
  const warnings = itemsByWarning
    .filter(([, matches]) => matches.length > 0)
    .map(([key, matches]): LetterNotice => ({
      tone: 'warning',
      text: t(`exportPreview.notices.${key}`, { items: formatItemNames(matches, t) }),
    }));
  return [...warnings, { tone: 'info', text: t('exportPreview.notices.tellEmployees') }];
}

/** Returns what the user should know before sending the letter, most important first. */
export function listLetterNotices(input: NoticeInput, t: TFunction): LetterNotice[] {
  if (input.items.length === 0) return [];
  if (input.type === 'contest') return listContestNotices(input, t);
  const notices =
    input.type === 'conference' ? listConferenceNotices(input, t) : listCertificationNotices(input, t);
  const plan = findStatePlan(getEarliestDeadlineCitation(input.items).issuingAuthority);
  if (plan === undefined) return notices;
  return [...notices, { tone: 'info', text: t('exportPreview.notices.stateForm', { state: plan.name }) }];
}
