import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { type Choice, ChoiceChips, toggleValue } from '../ChoiceChips';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface ChoiceFieldProps<Values extends FieldValues, Value> extends FieldProps<
  Values,
  Value | null | Value[]
> {
  choices: readonly Choice<Value>[];
  /** Called when the user changes the selection. */
  onChoiceChange?: (value: Value) => void;
}

/** Pill chips. A field that holds an array allows several choices; any other allows one. */
export function ChoiceField<Values extends FieldValues, Value>(
  props: ChoiceFieldProps<Values, Value>,
): ReactElement {
  const { control, name, label, hint, isOptional, choices, onChoiceChange } = props;
  const { field, fieldState } = useController({ control, name });
  const isMultiple = Array.isArray(field.value);
  const selectedValues: Value[] = isMultiple ? field.value : [field.value];

  function pressChoice(value: Value): void {
    if (!isMultiple && value === field.value) return;
    field.onChange(isMultiple ? toggleValue(selectedValues, value) : value);
    onChoiceChange?.(value);
  }

  return (
    <FieldFrame
      name={name}
      label={label}
      hint={hint}
      isOptional={isOptional}
      error={fieldState.error?.message}
    >
      <ChoiceChips choices={choices} selectedValues={selectedValues} onPress={pressChoice} />
    </FieldFrame>
  );
}
