import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FEDERAL } from '../../domain/contestDeadline';
import { formatIssuer } from '../../domain/issuer';
import type { StatePlan } from '../../domain/statePlans';
import { ChoiceField } from './ChoiceField';
import type { FieldProps } from './FieldFrame';

interface IssuerChoiceFieldProps<Values extends FieldValues> extends Pick<
  FieldProps<Values, string | null | string[]>,
  'control' | 'name' | 'label'
> {
  plan: StatePlan;
  onChoiceChange?: () => void;
}

/** The choice between the federal agency and `plan` as the issuer of a citation. */
export function IssuerChoiceField<Values extends FieldValues>({
  plan,
  ...fieldProps
}: IssuerChoiceFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceField<Values, string>
      {...fieldProps}
      hint={
        plan.coverage === 'public_only'
          ? t('citations.editor.publicOnlyHint', { state: plan.name })
          : t('citations.editor.issuerHint')
      }
      choices={[FEDERAL, plan.stateCode].map((value) => ({ value, label: formatIssuer(value, t) }))}
    />
  );
}
