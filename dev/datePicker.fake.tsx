import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from '../src/components/AppText';
import { RoundButton } from '../src/components/RoundButton';
import { Touchable } from '../src/components/Touchable';
import { formatLongDate } from '../src/domain/dateFormat';
import { addCalendarDays, fromDayNumber, type IsoDate, toDayNumber } from '../src/domain/isoDate';
import { getWeekdayIndex } from '../src/domain/workingDays';
import type { DatePicker, DatePickerProps } from '../src/services/datePicker';
import { createStyleHook, usePalette } from '../src/theme/palette';
import { radius, spacing, typography } from '../src/theme/tokens';

export const DATE_INPUT_LABEL = 'Date as YYYY-MM-DD';

function getMonthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, 8)}01`;
}

function isValidDate(text: string): boolean {
  return (
    /^\d{4}-\d\d-\d\d$/.test(text) &&
    !Number.isNaN(Date.parse(text)) &&
    fromDayNumber(toDayNumber(text)) === text
  );
}

/** A month grid with a text input. Typed dates ignore `maximumDate`, so that tests can reach the validation. */
function FakePicker({ date, maximumDate, onSelect }: DatePickerProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [monthStart, setMonthStart] = useState(getMonthStart(date));
  const leadingCount = (getWeekdayIndex(toDayNumber(monthStart)) + 1) % 7;
  const dates = Array.from({ length: 42 }, (_, index) => addCalendarDays(monthStart, index - leadingCount));

  function selectTypedDate(text: string): void {
    if (!isValidDate(text)) return;
    setMonthStart(getMonthStart(text));
    onSelect(text);
  }

  return (
    <View style={styles.picker}>
      <View style={styles.header}>
        <RoundButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => setMonthStart(getMonthStart(addCalendarDays(monthStart, -1)))}
        />
        <AppText variant="cardTitle">{formatLongDate(monthStart).replace(' 1,', '')}</AppText>
        <RoundButton
          icon={ChevronRight}
          label="Next month"
          onPress={() => setMonthStart(getMonthStart(addCalendarDays(monthStart, 31)))}
        />
      </View>
      <View style={styles.grid}>
        {['S', 'M', 'T', 'W', 'T', 'F', 'S'].map((initial, index) => (
          <AppText key={index} variant="label" style={styles.weekday}>
            {initial}
          </AppText>
        ))}
        {dates.map((day) => {
          if (getMonthStart(day) !== monthStart) return <View key={day} style={styles.day} />;
          const isDisabled = maximumDate !== undefined && day > maximumDate;
          return (
            <Touchable
              key={day}
              label={formatLongDate(day)}
              disabled={isDisabled}
              onPress={() => onSelect(day)}
              style={[styles.day, day === date && styles.selected, isDisabled && styles.disabled]}
            >
              <AppText color={day === date ? palette.onPrimary : palette.text}>
                {Number(day.slice(8))}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <TextInput
        aria-label={DATE_INPUT_LABEL}
        placeholder="Or type YYYY-MM-DD"
        placeholderTextColor={palette.textSecondary}
        onChangeText={selectTypedDate}
        style={styles.input}
      />
    </View>
  );
}

export const fakeDatePicker: DatePicker = { presentation: 'inline', Picker: FakePicker };

const useStyles = createStyleHook((palette) => ({
  picker: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: '14.28%', textAlign: 'center' },
  day: {
    width: '14.28%',
    minWidth: 0,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
  selected: { backgroundColor: palette.primary },
  disabled: { opacity: 0.35 },
  input: { ...typography.body, height: 44, textAlign: 'center', color: palette.text },
}));
