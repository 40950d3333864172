import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { DateField } from '../../../components/form/DateField';
import { FormSection } from '../../../components/form/FormSection';
import { SwitchField } from '../../../components/form/SwitchField';
import { canSuspendAbatement } from '../../../domain/abatement';
import type { AbatementFormValues } from '../../../domain/forms/abatementForm';
import type { Citation } from '../../../domain/model';
import { useToday } from '../../../hooks/useAppState';

interface DatesSectionProps {
  form: UseFormReturn<AbatementFormValues>;
  citation: Citation | undefined;
}

export function DatesSection({ form, citation }: DatesSectionProps): ReactElement {
  const { control } = form;
  const { t } = useTranslation();
  const today = useToday();
  const [completedOn, correctedDuringInspection] = useWatch({
    control,
    name: ['completedOn', 'correctedDuringInspection'],
  });
  return (
    <FormSection title={t('abatement.editor.datesSection')}>
      {!correctedDuringInspection && (
        <>
          <DateField control={control} name="dueOn" label={t('abatement.editor.dueOn')} isOptional />
          <DateField
            control={control}
            name="completedOn"
            label={t('abatement.editor.completedOn')}
            isOptional
            isPastOnly
          />
          {completedOn === null && (
            <Button
              isCompact
              variant="outline"
              icon={Check}
              label={t('abatement.editor.markDoneToday')}
              onPress={() => form.setValue('completedOn', today)}
            />
          )}
          {citation !== undefined && canSuspendAbatement(citation) && (
            <SwitchField
              control={control}
              name="isSuspended"
              label={t('abatement.status.suspended')}
              hint={t('abatement.editor.suspendedHint')}
            />
          )}
        </>
      )}
      <SwitchField
        control={control}
        name="correctedDuringInspection"
        label={t('abatement.dates.correctedDuringInspection')}
        hint={t('abatement.editor.correctedDuringInspectionHint')}
      />
    </FormSection>
  );
}
