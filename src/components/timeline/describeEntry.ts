import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Gavel from 'lucide-react-native/icons/gavel';
import Handshake from 'lucide-react-native/icons/handshake';
import Pin from 'lucide-react-native/icons/pin';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';

import { getAbatementStatus, isProofRequired } from '../../domain/abatement';
import { isDeadlineEstimated } from '../../domain/countdown';
import type { IsoDate } from '../../domain/isoDate';
import type { Abatement, CaseEvent, CaseEventType } from '../../domain/model';
import type { TimelineEntry } from '../../domain/timeline';
import type { Tone } from '../../theme/tokens';

export interface EntryDescription {
  title: string;
  icon: LucideIcon;
  tone: Tone;
  /** Follows the date. */
  remark?: string;
  /** The user's own text. */
  text?: string;
  warning?: string;
  /** The editor that a tap opens. */
  route?: string;
}

const EVENT_ICONS: Record<CaseEventType, LucideIcon> = {
  posted: Pin,
  informal_conference: Users,
  contest_sent: Send,
  complaint_served: FileText,
  answer_sent: Send,
  hearing: Gavel,
  settlement: Handshake,
  payment: Banknote,
  note: StickyNote,
};

function describeCaseEvent(
  entry: TimelineEntry,
  { id, type, eventOn, note }: CaseEvent,
  t: TFunction,
): EntryDescription {
  const isTimeLimited = type === 'informal_conference' || type === 'contest_sent';
  const isLate = isTimeLimited && entry.citations.some(({ contestDeadline }) => eventOn > contestDeadline);
  return {
    title: t(`caseEventType.${type}`),
    icon: EVENT_ICONS[type],
    tone: isLate ? 'warning' : 'info',
    remark: type === 'informal_conference' ? t('inspection.timeline.doesNotPause') : undefined,
    text: note || undefined,
    warning: isLate ? t('inspection.timeline.afterDeadline') : undefined,
    route: `/event/${id}`,
  };
}

function describeAbatementEntry(
  entry: Extract<TimelineEntry, { abatement: Abatement }>,
  today: IsoDate,
  t: TFunction,
): EntryDescription {
  const { abatement, kind, date, citations } = entry;
  const shared = {
    title: t(`timelineKind.${kind}`),
    text: abatement.action,
    route: `/correction/${abatement.id}`,
  };
  switch (kind) {
    case 'abatement_completed':
      return abatement.correctedDuringInspection
        ? {
            ...shared,
            title: t('inspection.timeline.correctedDuringInspection'),
            icon: Check,
            tone: 'success',
          }
        : { ...shared, icon: Check, tone: 'success' };
    case 'reinspection': {
      const tone = abatement.reinspection === 'failed' ? 'warning' : 'success';
      return { ...shared, icon: Search, tone, remark: t(`reinspection.${abatement.reinspection}`) };
    }
    case 'certification_sent':
      return { ...shared, icon: BadgeCheck, tone: 'success' };
    case 'certification_due': {
      const remark = citations.some(isProofRequired) ? t('inspection.timeline.proofRequired') : undefined;
      return { ...shared, icon: BadgeCheck, tone: date < today ? 'danger' : 'neutral', remark };
    }
    default: {
      const isOverdue = kind === 'abatement_due' && getAbatementStatus(abatement, today) === 'overdue';
      const remark = abatement.isSuspended ? t('inspection.timeline.onHold') : undefined;
      return { ...shared, icon: Wrench, tone: isOverdue ? 'danger' : 'neutral', remark };
    }
  }
}

export function describeEntry(entry: TimelineEntry, today: IsoDate, t: TFunction): EntryDescription {
  if ('abatement' in entry) return describeAbatementEntry(entry, today, t);
  switch (entry.kind) {
    case 'case_event':
      return describeCaseEvent(entry, entry.caseEvent, t);
    case 'answer_due':
      return {
        title: t('timelineKind.answer_due'),
        icon: Flag,
        tone: entry.date < today ? 'danger' : 'warning',
        remark: t('inspection.timeline.answerRule'),
      };
    case 'deadline': {
      const remark = entry.citations.some(isDeadlineEstimated) ? t('countdown.estimated') : undefined;
      return { title: t('timelineKind.deadline'), icon: Flag, tone: 'neutral', remark };
    }
    default:
      return { title: t(`timelineKind.${entry.kind}`), icon: Check, tone: 'success' };
  }
}
