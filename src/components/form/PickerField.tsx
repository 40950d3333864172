import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { US_STATES } from '../../domain/statePlans';
import { type Option, OptionSheet } from '../OptionSheet';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { ValueBox } from './ValueBox';

interface PickerFieldProps<Values extends FieldValues> extends FieldProps<Values, string | null> {
  options: readonly Option[];
  placeholder?: string;
  /** Called when the user picks another option or clears the field. */
  onValueChange?: (value: string | null) => void;
}

export const STATE_OPTIONS: readonly Option[] = US_STATES.map(({ stateCode, name }) => ({
  value: stateCode,
  label: name,
  detail: stateCode,
}));

export function PickerField<Values extends FieldValues>(props: PickerFieldProps<Values>): ReactElement {
  const { control, name, label, hint, isOptional, options, placeholder, onValueChange } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });

  function changeValue(value: string | null): void {
    if (value === field.value) return;
    field.onChange(value);
    onValueChange?.(value);
  }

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
        text={options.find(({ value }) => value === field.value)?.label}
        placeholder={placeholder ?? t('common.field.choose')}
        icon={ChevronDown}
        hasError={fieldState.error !== undefined}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => changeValue(null) : undefined}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValue={field.value}
          onSelect={changeValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
