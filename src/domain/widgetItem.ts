import type { TFunction } from 'i18next';

import { formatCountdown, formatDayCount, getUrgency, isDeadlineEstimated, type Urgency } from './countdown';
import { type DueDate, getDueDateRoute } from './dueDates';
import { countCalendarDays, type IsoDate } from './isoDate';
import type { WidgetFormatter } from './widgetFormatter';

/** One date or message as finished text. No field names a site, a standard or a penalty. */
export interface WidgetItem {
  label: string;
  headline: string;
  detail: string;
  /** The item in one short line, for the inline widget and the footer of the small one. */
  summary: string;
  ringText: string;
  segmentCount: number;
  remainingSegmentCount: number;
  urgency: Urgency;
  accessibilityLabel: string;
  url: string;
}

export type WidgetMessage = 'nothingDue' | 'unreadable' | 'free' | 'ended';

type Ring = Pick<WidgetItem, 'ringText' | 'segmentCount' | 'remainingSegmentCount' | 'urgency'>;
type Status = Ring & Pick<WidgetItem, 'label' | 'detail' | 'summary'>;

const URL_PREFIX = 'citeclock://';
const DEFAULT_SEGMENT_COUNT = 15;
/** More segments than this cannot be told apart at the size of a widget. */
const MAX_SEGMENT_COUNT = 30;

const MESSAGES: Record<WidgetMessage, { urgency: Urgency; route: string }> = {
  nothingDue: { urgency: 'normal', route: '/' },
  unreadable: { urgency: 'soon', route: '/' },
  free: { urgency: 'normal', route: '/settings/widgets' },
  ended: { urgency: 'inactive', route: '/' },
};

function buildCountingRing(remainingDayCount: number, totalDayCount: number, urgency: Urgency): Ring {
  const segmentCount = Math.min(Math.max(totalDayCount, 1), MAX_SEGMENT_COUNT);
  return {
    ringText: String(remainingDayCount),
    segmentCount,
    // The due date itself keeps one segment, so that the ring still has its colour.
    remainingSegmentCount: Math.min(Math.max(remainingDayCount, 1), segmentCount),
    urgency,
  };
}

function buildFullRing(ringText: string, urgency: Urgency): Ring {
  return {
    ringText,
    segmentCount: DEFAULT_SEGMENT_COUNT,
    remainingSegmentCount: DEFAULT_SEGMENT_COUNT,
    urgency,
  };
}

function formatSummary({ kind, date }: DueDate, today: IsoDate, formatter: WidgetFormatter): string {
  const { t, formatShortDate } = formatter;
  const shortKind = t(`widgets.shortKind.${kind}`);
  if (date === today) return t('widgets.summary.today', { kind: shortKind });
  return t('widgets.summary.dated', { kind: shortKind, date: formatShortDate(date, today) });
}

function getContestStatus(dueDate: DueDate, today: IsoDate, formatter: WidgetFormatter): Status {
  const { t, getOpenCountdown } = formatter;
  const label = t(isDeadlineEstimated(dueDate.citation) ? 'widgets.estimatedContest' : 'dueDateKind.contest');
  const summary = formatSummary(dueDate, today, formatter);
  // Only an estimated deadline is shown after its date.
  if (dueDate.date < today) {
    return { ...buildFullRing('?', 'inactive'), label, detail: t('widgets.possiblyClosed'), summary };
  }
  const countdown = getOpenCountdown(dueDate.citation, today);
  return {
    ...buildCountingRing(countdown.remainingDayCount, countdown.totalDayCount, countdown.urgency),
    label,
    detail: formatCountdown(countdown, t),
    summary,
  };
}

function getStatus(dueDate: DueDate, today: IsoDate, formatter: WidgetFormatter): Status {
  const { kind, date } = dueDate;
  if (kind === 'contest') return getContestStatus(dueDate, today, formatter);
  const { t } = formatter;
  const dayCount = countCalendarDays(today, date);
  const detail = formatDayCount(dayCount, t);
  if (dayCount < 0) {
    const label = t('widgets.summary.overdue', { kind: t(`widgets.shortKind.${kind}`) });
    return { ...buildFullRing('!', 'critical'), label, detail, summary: label };
  }
  return {
    ...buildCountingRing(dayCount, DEFAULT_SEGMENT_COUNT, getUrgency(dayCount)),
    label: t(`dueDateKind.${kind}`),
    detail,
    summary: formatSummary(dueDate, today, formatter),
  };
}

export function buildDueDateItem(dueDate: DueDate, today: IsoDate, formatter: WidgetFormatter): WidgetItem {
  const status = getStatus(dueDate, today, formatter);
  const headline = formatter.formatWeekdayDate(dueDate.date, today);
  return {
    ...status,
    headline,
    accessibilityLabel: [status.label, headline, status.detail].join(', '),
    url: URL_PREFIX + getDueDateRoute(dueDate),
  };
}

export function buildMessageItem(message: WidgetMessage, t: TFunction): WidgetItem {
  const { urgency, route } = MESSAGES[message];
  const label = t('common.appName');
  const headline = t(`widgets.message.${message}.headline`);
  const detail = t(`widgets.message.${message}.detail`);
  return {
    ...buildFullRing(t(`widgets.message.${message}.ringText`), urgency),
    label,
    headline,
    detail,
    summary: headline,
    accessibilityLabel: [label, headline, detail].join(', '),
    url: URL_PREFIX + route,
  };
}
