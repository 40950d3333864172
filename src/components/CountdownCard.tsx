import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCountdown, getCountdown, isDeadlineEstimated, type Urgency } from '../domain/countdown';
import { formatWeekdayDate } from '../domain/dateFormat';
import type { IsoDate } from '../domain/isoDate';
import type { Citation } from '../domain/model';
import { createStyleHook } from '../theme/palette';
import { navy, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { CountdownRing } from './CountdownRing';
import { NavyPanel } from './NavyPanel';
import { Touchable } from './Touchable';

export interface CountdownCardContent {
  caption: string;
  title: string;
  lines: string[];
  segmentCount: number;
  litCount: number;
  urgency: Urgency;
  /** Replaces the number in the ring. */
  icon?: LucideIcon;
}

/** Keeps the day with its month when the date wraps. */
const NO_BREAK_SPACE = '\u00a0';

/** Extends the text's touch target over the ring and the padding. */
const HIT_SLOP = { top: spacing.xxxl, bottom: spacing.xxxl, left: spacing.xl, right: 128 };

export function buildContestCardContent(
  citation: Citation,
  today: IsoDate,
  t: TFunction,
): CountdownCardContent {
  const countdown = getCountdown(citation, today);
  return {
    caption: t('dueDateKind.contest'),
    title: formatWeekdayDate(citation.contestDeadline, today),
    lines: [
      formatCountdown(countdown, t),
      ...(isDeadlineEstimated(citation) ? [t('countdown.estimated')] : []),
    ],
    segmentCount: countdown.totalDayCount,
    litCount: countdown.remainingDayCount,
    urgency: countdown.urgency,
    icon: citation.contestDeadline < today ? CalendarX : undefined,
  };
}

export function CountdownCard({
  onPress,
  ...content
}: CountdownCardContent & { onPress?: () => void }): ReactElement {
  const { caption, title, lines, segmentCount, litCount, urgency, icon: Icon } = content;
  const styles = useStyles();
  const color = navy.ring[urgency];
  const centerColor = urgency === 'critical' && litCount === 0 ? color : navy.text;
  const text = (
    <>
      <AppText variant="sectionTitle" color={navy.textSecondary} maxFontSizeMultiplier={1.4}>
        {caption}
      </AppText>
      <AppText variant="display" color={navy.text} maxFontSizeMultiplier={1.4}>
        {title.replace(/ (?=\d)/, NO_BREAK_SPACE)}
      </AppText>
      {lines.map((line, index) => (
        <AppText
          key={line}
          variant={index === 0 ? 'body' : 'secondary'}
          color={navy.textSecondary}
          maxFontSizeMultiplier={1.6}
        >
          {line}
        </AppText>
      ))}
    </>
  );
  return (
    <NavyPanel style={styles.card}>
      {onPress ? (
        <Touchable
          label={[caption, title, ...lines].join(', ')}
          onPress={onPress}
          hitSlop={HIT_SLOP}
          style={styles.text}
        >
          {text}
        </Touchable>
      ) : (
        <View accessible style={styles.text}>
          {text}
        </View>
      )}
      <CountdownRing segmentCount={segmentCount} litCount={litCount} color={color}>
        {Icon ? (
          <Icon size={30} color={color} />
        ) : (
          <AppText
            variant={litCount > 99 ? 'heading' : 'ringNumber'}
            color={centerColor}
            maxFontSizeMultiplier={1}
          >
            {litCount}
          </AppText>
        )}
      </CountdownRing>
    </NavyPanel>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
    borderWidth: 1,
    borderColor: palette.border,
  },
  text: { flex: 1, gap: 2 },
}));
