import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { toggleValue } from '../../../components/ChoiceChips';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { ReminderNotices } from '../../../components/ReminderNotices';
import { ScrollScreen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { RowGroup } from '../../../components/SurfaceCard';
import { StackTitleBar } from '../../../components/TitleBar';
import { formatWeekdayDate } from '../../../domain/dateFormat';
import { toLocalIsoDate } from '../../../domain/isoDate';
import { useAppState, useRecordState, useSettings, useToday } from '../../../hooks/useAppState';
import { useRunChange } from '../../../hooks/useRunChange';
import { createStyleHook, usePalette } from '../../../theme/palette';
import { radius } from '../../../theme/tokens';
import { Footnote } from '../Footnote';
import { formatLead, LEAD_DAY_CHOICES, LEAD_SETTING_KEYS, type LeadKind } from './leadTimes';

function Checkmark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Check size={16} strokeWidth={3} color={palette.onPrimary} />}
    </View>
  );
}

function NextReminderCard({ kind }: { kind: LeadKind }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const isPermissionDenied = useStore(useAppState().reminders.store, (state) => state.isPermissionDenied);
  // The stored reminders are in schedule order.
  const fireAt = useRecordState(
    ({ reminders }) =>
      reminders.find(({ targetType }) => (targetType === 'contest') === (kind === 'contest'))?.fireAt,
  );
  if (fireAt === undefined || isPermissionDenied) return null;
  const date = formatWeekdayDate(toLocalIsoDate(new Date(fireAt)), today);
  return (
    <RowGroup>
      <ListRow
        icon={BellRing}
        tone="success"
        title={t('settings.leadTimes.next')}
        subtitle={t('settings.leadTimes.nextTime', { date })}
      />
    </RowGroup>
  );
}

function LeadTimesScreen({ kind }: { kind: LeadKind }): ReactElement {
  const { persistence } = useAppState();
  const { t } = useTranslation();
  const runChange = useRunChange();
  const settingKey = LEAD_SETTING_KEYS[kind];
  const leadDays = useSettings()[settingKey];

  function toggleLead(dayCount: number): void {
    void runChange(
      () =>
        persistence.updateSettings((settings) => ({
          [settingKey]: toggleValue(settings[settingKey], dayCount),
        })),
      { kind: 'change' },
    );
  }

  return (
    <ScrollScreen titleBar={<StackTitleBar title={t(`settings.leadTimes.${kind}.title`)} />}>
      <ReminderNotices />
      <Footnote>{t(`settings.leadTimes.${kind}.intro`)}</Footnote>
      <Section title={t('settings.leadTimes.choices')}>
        <RowGroup>
          {LEAD_DAY_CHOICES[kind].map((dayCount) => (
            <ListRow
              key={dayCount}
              role="checkbox"
              aria-checked={leadDays.includes(dayCount)}
              title={formatLead(kind, dayCount, t)}
              trailing={<Checkmark isChecked={leadDays.includes(dayCount)} />}
              onPress={() => toggleLead(dayCount)}
            />
          ))}
        </RowGroup>
        {leadDays.length === 0 && <Notice tone="warning">{t('settings.leadTimes.emptyChoice')}</Notice>}
        <NextReminderCard kind={kind} />
        {leadDays.length > 0 && !leadDays.includes(0) && (
          <Footnote>{t('settings.leadTimes.lateNote')}</Footnote>
        )}
      </Section>
    </ScrollScreen>
  );
}

export function ContestLeadTimesScreen(): ReactElement {
  return <LeadTimesScreen kind="contest" />;
}

export function AbatementLeadTimesScreen(): ReactElement {
  return <LeadTimesScreen kind="abatement" />;
}

const useStyles = createStyleHook((palette) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 1.5,
    borderColor: palette.inputBorder,
  },
  checkedBox: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
