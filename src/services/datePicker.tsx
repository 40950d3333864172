import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ComponentType, type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { addCalendarDays, type IsoDate, toLocalInstant, toLocalIsoDate } from '../domain/isoDate';

export interface DatePickerProps {
  date: IsoDate;
  /** The last date that can be picked. There is no minimum: one above the maximum crashes the native picker. */
  maximumDate?: IsoDate;
  accentColor: string;
  onSelect: (date: IsoDate) => void;
  onDismiss: () => void;
}

export interface DatePicker {
  /** An `inline` picker draws in its parent and reports each change. A `dialog` is open while it is mounted. */
  presentation: 'inline' | 'dialog';
  Picker: ComponentType<DatePickerProps>;
}

function toNativeDates({ date, maximumDate }: DatePickerProps): { value: Date; maximumDate?: Date } {
  if (maximumDate === undefined) return { value: toLocalInstant(date) };
  const endOfDay = new Date(toLocalInstant(addCalendarDays(maximumDate, 1), 0).getTime() - 1);
  return { value: toLocalInstant(date), maximumDate: endOfDay };
}

function IosPicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      accentColor={props.accentColor}
      onValueChange={(_event, instant) => props.onSelect(toLocalIsoDate(instant))}
      style={styles.inline}
      {...toNativeDates(props)}
    />
  );
}

function AndroidPicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      onValueChange: (_event, instant) => props.onSelect(toLocalIsoDate(instant)),
      onDismiss: props.onDismiss,
      ...toNativeDates(props),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export const deviceDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };

const styles = StyleSheet.create({
  inline: { alignSelf: 'center' },
});
