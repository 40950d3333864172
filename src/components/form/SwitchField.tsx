import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { SwitchRow } from '../SwitchRow';
import type { FieldProps } from './FieldFrame';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, boolean>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow isInline title={label} subtitle={hint} isOn={field.value} onChange={field.onChange} />;
}
