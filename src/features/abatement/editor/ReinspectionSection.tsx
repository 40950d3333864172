import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { FormSection } from '../../../components/form/FormSection';
import type { AbatementFormValues } from '../../../domain/forms/abatementForm';
import { type Abatement, REINSPECTION_RESULTS } from '../../../domain/model';
import { useToday } from '../../../hooks/useAppState';

export function ReinspectionSection({ form }: { form: UseFormReturn<AbatementFormValues> }): ReactElement {
  const { control } = form;
  const { t } = useTranslation();
  const today = useToday();
  const reinspection = useWatch({ control, name: 'reinspection' });

  function updateDate(result: Abatement['reinspection']): void {
    form.setValue('reinspectedOn', result === 'pending' ? null : (form.getValues('reinspectedOn') ?? today));
  }

  return (
    <FormSection title={t('abatement.editor.reinspectionSection')}>
      <ChoiceField
        control={control}
        name="reinspection"
        label={t('abatement.editor.reinspection')}
        choices={REINSPECTION_RESULTS.map((value) => ({ value, label: t(`reinspection.${value}`) }))}
        onChoiceChange={updateDate}
      />
      {reinspection !== 'pending' && (
        <DateField
          control={control}
          name="reinspectedOn"
          label={t('abatement.editor.reinspectedOn')}
          isPastOnly
        />
      )}
    </FormSection>
  );
}
