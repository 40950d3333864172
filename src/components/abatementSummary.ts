import type { TFunction } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { getCertificationDueDate, isProofRequired } from '../domain/abatement';
import { type AbatementGroup, createGroupClassifier } from '../domain/abatementGroups';
import { formatShortDate, formatWeekdayDate } from '../domain/dateFormat';
import { countCalendarDays, type IsoDate } from '../domain/isoDate';
import type { Abatement, Citation } from '../domain/model';
import type { Tone } from '../theme/tokens';
import type { TagProps } from './Tag';

interface StatusTag extends TagProps {
  /** For screen readers, the context that `label` lacks. */
  spokenDetail?: string;
}

/** What a row says about one abatement. */
export interface AbatementSummary {
  action: string;
  group: AbatementGroup;
  subtitle: string;
  tags: StatusTag[];
  /** The state of the certification, or the withdrawal of the citation. */
  note: { text: string; tone: Tone } | null;
}

function formatDates(abatement: Abatement, today: IsoDate, t: TFunction): string {
  const { correctedDuringInspection, completedOn, dueOn } = abatement;
  if (correctedDuringInspection) return t('abatement.dates.correctedDuringInspection');
  if (completedOn !== null)
    return t('abatement.dates.completed', { date: formatShortDate(completedOn, today) });
  if (dueOn === null) return t('abatement.dates.undated');
  return t('abatement.dates.due', { date: formatWeekdayDate(dueOn, today) });
}

function formatDueSoon(dayCount: number, t: TFunction): string {
  if (dayCount === 0) return t('countdown.due_today');
  if (dayCount === 1) return t('abatement.status.dueTomorrow');
  return t('abatement.status.dueInDays', { count: dayCount });
}

function getPendingTag(abatement: Abatement, group: AbatementGroup, today: IsoDate, t: TFunction): StatusTag {
  if (abatement.isSuspended) return { label: t('abatement.status.suspended') };
  if (group === 'open' || abatement.dueOn === null) return { label: t('abatement.groups.open') };
  const dayCount = countCalendarDays(today, abatement.dueOn);
  return group === 'overdue'
    ? { label: t('countdown.daysLate', { count: -dayCount }), tone: 'danger' }
    : { label: formatDueSoon(dayCount, t), tone: 'warning' };
}

function getReinspectionTag({ reinspection }: Abatement, t: TFunction): StatusTag | null {
  if (reinspection === 'pending') return null;
  const label = t(`reinspection.${reinspection}`);
  return reinspection === 'passed'
    ? { label, spokenDetail: t('abatement.status.reinspectionPassed'), tone: 'success' }
    : { label, spokenDetail: t('abatement.status.reinspectionFailed'), tone: 'warning', icon: TriangleAlert };
}

function listTags(abatement: Abatement, group: AbatementGroup, today: IsoDate, t: TFunction): StatusTag[] {
  const reinspectionTag = getReinspectionTag(abatement, t);
  if (group === 'done') return [reinspectionTag ?? { label: t('abatement.groups.done'), tone: 'success' }];
  const pendingTag = getPendingTag(abatement, group, today, t);
  return reinspectionTag === null ? [pendingTag] : [pendingTag, reinspectionTag];
}

function getNote(
  abatement: Abatement,
  citation: Citation,
  today: IsoDate,
  t: TFunction,
): AbatementSummary['note'] {
  if (citation.outcome === 'withdrawn') return { text: t('abatement.status.withdrawn'), tone: 'neutral' };
  if (abatement.certifiedOn !== null) {
    const date = formatShortDate(abatement.certifiedOn, today);
    return { text: t('abatement.certification.sent', { date }), tone: 'success' };
  }
  const dueDate = getCertificationDueDate(abatement, citation);
  if (dueDate === null) return null;
  const isLate = dueDate < today;
  const text = t(`abatement.certification.${isLate ? 'late' : 'due'}`, {
    date: formatShortDate(dueDate, today),
  });
  const pendingTone = abatement.completedOn === null ? 'neutral' : 'warning';
  return {
    text: isProofRequired(citation) ? t('abatement.certification.withProof', { text }) : text,
    tone: isLate ? 'danger' : pendingTone,
  };
}

export function summarizeAbatement(
  abatement: Abatement,
  citation: Citation,
  today: IsoDate,
  t: TFunction,
): AbatementSummary {
  const group = createGroupClassifier(today)(abatement);
  return {
    action: abatement.action,
    group,
    subtitle: formatDates(abatement, today, t),
    tags: listTags(abatement, group, today, t),
    note: getNote(abatement, citation, today, t),
  };
}

/** Starts with the visible text in its order, which voice control matches against. */
export function formatSpokenSummary({ action, subtitle, tags, note }: AbatementSummary): string {
  const visibleTexts = [action, subtitle, ...tags.map(({ label }) => label), note?.text];
  return [...visibleTexts, ...tags.map(({ spokenDetail }) => spokenDetail)].filter(Boolean).join(', ');
}
