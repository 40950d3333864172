import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { formatMediumDate } from '../../domain/dateFormat';
import type { IsoDate } from '../../domain/isoDate';
import { useIsLocked, useServices, useToday } from '../../hooks/useAppState';
import type { DatePickerProps } from '../../services/datePicker';
import { usePalette } from '../../theme/palette';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { ValueBox } from './ValueBox';

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values, IsoDate | null> {
  /** Limits the picker to today and earlier. */
  isPastOnly?: boolean;
  /** Called after the user has picked or cleared the date, even when it is unchanged. */
  onDateChange?: (date: IsoDate | null, previousDate: IsoDate | null) => void;
}

/** Wraps an inline picker in a sheet whose Done button also confirms the date that it opened on. */
function PickerSheet({ title, ...pickerProps }: DatePickerProps & { title: string }): ReactElement {
  const { Picker } = useServices().datePicker;
  const { t } = useTranslation();
  const [date, setDate] = useState(pickerProps.date);
  return (
    <BottomSheet title={title} onClose={pickerProps.onDismiss}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Picker {...pickerProps} date={date} onSelect={setDate} />
      </ScrollView>
      <Button label={t('common.done')} onPress={() => pickerProps.onSelect(date)} />
    </BottomSheet>
  );
}

export function DateField<Values extends FieldValues>(props: DateFieldProps<Values>): ReactElement {
  const { control, name, label, hint, isOptional, isPastOnly = false, onDateChange } = props;
  const { Picker, presentation } = useServices().datePicker;
  const { t } = useTranslation();
  const palette = usePalette();
  const today = useToday();
  const isLocked = useIsLocked();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const date: IsoDate | null = field.value;

  // Android's picker is a native dialog, which would stay above the lock screen.
  if (isOpen && isLocked) setIsOpen(false);

  function changeDate(nextDate: IsoDate | null): void {
    setIsOpen(false);
    field.onChange(nextDate);
    onDateChange?.(nextDate, date);
  }

  const pickerProps: DatePickerProps = {
    date: date ?? today,
    maximumDate: isPastOnly ? today : undefined,
    accentColor: palette.primary,
    onSelect: changeDate,
    onDismiss: () => setIsOpen(false),
  };

  return (
    <FieldFrame
      name={name}
      label={label}
      hint={hint}
      isOptional={isOptional}
      error={fieldState.error?.message}
    >
      <ValueBox
        label={label}
        text={date === null ? undefined : formatMediumDate(date)}
        placeholder={t('common.field.setDate')}
        icon={Calendar}
        hasError={fieldState.error !== undefined}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => changeDate(null) : undefined}
      />
      {isOpen &&
        (presentation === 'inline' ? (
          <PickerSheet title={label} {...pickerProps} />
        ) : (
          <Picker {...pickerProps} />
        ))}
    </FieldFrame>
  );
}
