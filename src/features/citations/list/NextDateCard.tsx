import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildContestCardContent,
  CountdownCard,
  type CountdownCardContent,
} from '../../../components/CountdownCard';
import { formatDayCount, getUrgency } from '../../../domain/countdown';
import { formatWeekdayDate } from '../../../domain/dateFormat';
import {
  type DueDate,
  findLatestEstimatedDeadline,
  findNextDueDate,
  findPastDueDate,
  getDueDateRoute,
  listDueDates,
} from '../../../domain/dueDates';
import { countCalendarDays, type IsoDate } from '../../../domain/isoDate';
import type { Records } from '../../../domain/records';

/** Dates other than the contest deadline have no fixed period, so their ring shows the last 15 days. */
const SEGMENT_COUNT = 15;

function buildContent({ kind, date, citation }: DueDate, today: IsoDate, t: TFunction): CountdownCardContent {
  if (kind === 'contest') {
    const content = buildContestCardContent(citation, today, t);
    return date < today ? content : { ...content, caption: t('citations.list.nextContestDeadline') };
  }
  const dayCount = countCalendarDays(today, date);
  return {
    caption: t(`dueDateKind.${kind}`),
    title: formatWeekdayDate(date, today),
    lines: [formatDayCount(dayCount, t)],
    segmentCount: SEGMENT_COUNT,
    litCount: Math.max(0, dayCount),
    urgency: getUrgency(dayCount),
    icon: dayCount < 0 ? TriangleAlert : undefined,
  };
}

/** Shows the first that exists: an open contest deadline, another date, a past-due duty, a passed estimate. */
export function NextDateCard({ records, today }: { records: Records; today: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const dueDate = useMemo(() => {
    const dueDates = listDueDates(records);
    return (
      findNextDueDate(dueDates, today) ??
      findPastDueDate(dueDates, today) ??
      findLatestEstimatedDeadline(dueDates)
    );
  }, [records, today]);

  if (dueDate === undefined) {
    return (
      <CountdownCard
        caption={t('citations.list.nextDate')}
        title={t('citations.list.nothingUpcomingTitle')}
        lines={[t('citations.list.nothingUpcomingMessage')]}
        segmentCount={SEGMENT_COUNT}
        litCount={0}
        urgency="normal"
        icon={Check}
      />
    );
  }
  return (
    <CountdownCard
      {...buildContent(dueDate, today, t)}
      onPress={() => router.navigate(getDueDateRoute(dueDate))}
    />
  );
}
