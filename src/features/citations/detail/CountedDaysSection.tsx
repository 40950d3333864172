import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Section } from '../../../components/Section';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { computeContestDeadline, getContestRule, getContestStartDate } from '../../../domain/contestDeadline';
import { formatFullDate, formatShortDate, formatWeekdayDate } from '../../../domain/dateFormat';
import { buildDeadlineCalendar, type CalendarDay } from '../../../domain/deadlineCalendar';
import type { Holiday } from '../../../domain/holidays';
import type { IsoDate } from '../../../domain/isoDate';
import type { Citation } from '../../../domain/model';
import type { DayUnit } from '../../../domain/workingDays';
import { createStyleHook, usePalette } from '../../../theme/palette';
import { type Palette, radius, spacing, type ToneColors } from '../../../theme/tokens';

const WEEKDAY_KEYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
const MAX_GRID_FONT_SCALE = 1.2;

function getDayColors({ date, role }: CalendarDay, today: IsoDate, palette: Palette): ToneColors {
  if (role === 'deadline') return { background: palette.primary, foreground: palette.onPrimary };
  if (role === 'start') return palette.tones.info;
  if (role !== 'counted') return { background: 'transparent', foreground: palette.textSecondary };
  if (date === today) return { background: palette.surface, foreground: palette.text };
  return date < today ? palette.tones.neutral : palette.tones.success;
}

function formatSkippedDays(unit: DayUnit, holidays: Holiday[], t: TFunction): string {
  if (holidays.length === 0) return t(`citations.calendar.skipped.${unit}`);
  const names = holidays.map(({ name, date }) =>
    t('citations.calendar.holiday', { name, date: formatShortDate(date, date) }),
  );
  return t('citations.calendar.skippedWithHolidays', {
    holidays: names.join(t('citations.calendar.holidaySeparator')),
  });
}

function DayCell({ day, today }: { day: CalendarDay; today: IsoDate }): ReactElement {
  const styles = useStyles();
  const { background, foreground } = getDayColors(day, today, usePalette());
  if (day.role === 'outside') return <View style={styles.day} />;
  return (
    <View style={[styles.day, { backgroundColor: background }, day.date === today && styles.today]}>
      <AppText
        variant="label"
        color={foreground}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={day.role === 'holiday' && styles.skipped}
      >
        {Number(day.date.slice(8))}
      </AppText>
    </View>
  );
}

function CalendarGrid({ citation, today }: { citation: Citation; today: IsoDate }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { dayCount, unit } = getContestRule(citation.issuingAuthority);
  const { weeks, skippedHolidays } = buildDeadlineCalendar(citation);
  const summary = t('citations.calendar.summary', {
    dayCount,
    start: formatFullDate(getContestStartDate(citation)),
    deadline: formatFullDate(citation.contestDeadline),
  });
  return (
    <>
      <View accessible role="img" aria-label={summary} style={styles.grid}>
        <View style={styles.week}>
          {WEEKDAY_KEYS.slice(0, weeks[0]?.length).map((key) => (
            <AppText
              key={key}
              variant="caption"
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              style={styles.weekday}
            >
              {t(`citations.calendar.weekdays.${key}`)}
            </AppText>
          ))}
        </View>
        {weeks.map((week, index) => (
          <View key={index} style={styles.week}>
            {week.map((day) => (
              <DayCell key={day.date} day={day} today={today} />
            ))}
          </View>
        ))}
      </View>
      <AppText variant="secondary">{formatSkippedDays(unit, skippedHolidays, t)}</AppText>
    </>
  );
}

export function CountedDaysSection({
  citation,
  today,
}: {
  citation: Citation;
  today: IsoDate;
}): ReactElement {
  const { t } = useTranslation();
  const { startEvent } = getContestRule(citation.issuingAuthority);
  const start = t(`citations.calendar.${startEvent}`, {
    date: formatWeekdayDate(getContestStartDate(citation), today),
  });
  return (
    <Section title={t('citations.calendar.title')} detail={start}>
      <SurfaceCard>
        {citation.contestDeadlineOverride === null ? (
          <CalendarGrid citation={citation} today={today} />
        ) : (
          <AppText variant="secondary">
            {t('citations.calendar.override', { date: formatFullDate(computeContestDeadline(citation)) })}
          </AppText>
        )}
      </SurfaceCard>
    </Section>
  );
}

const useStyles = createStyleHook((palette) => ({
  grid: { gap: spacing.xs },
  week: { flexDirection: 'row', gap: spacing.xs },
  weekday: { flex: 1, textAlign: 'center' },
  day: {
    flex: 1,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: palette.text },
  skipped: { textDecorationLine: 'line-through' },
}));
