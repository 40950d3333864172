import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../../components/form/DateField';
import { FormSection } from '../../../components/form/FormSection';
import { Notice } from '../../../components/Notice';
import {
  canSuspendAbatement,
  CERTIFICATION_DAY_COUNT,
  getCertificationDueDate,
  isProofRequired,
} from '../../../domain/abatement';
import { formatWeekdayDate } from '../../../domain/dateFormat';
import type { AbatementFormValues } from '../../../domain/forms/abatementForm';
import type { IsoDate } from '../../../domain/isoDate';
import type { Citation } from '../../../domain/model';
import { useToday } from '../../../hooks/useAppState';

interface CertificationSectionProps {
  control: Control<AbatementFormValues>;
  citation: Citation | undefined;
}

function DueDateNotice({ dueDate, citation }: { dueDate: IsoDate; citation: Citation }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isLate = dueDate < today;
  const hint = t('abatement.editor.certificationHint', { dayCount: CERTIFICATION_DAY_COUNT });
  return (
    <Notice
      icon={CalendarClock}
      tone={isLate ? 'danger' : 'info'}
      title={t(`abatement.certification.${isLate ? 'late' : 'due'}`, {
        date: formatWeekdayDate(dueDate, today),
      })}
    >
      {isProofRequired(citation) ? `${hint} ${t('abatement.editor.proofRequired')}` : hint}
    </Notice>
  );
}

/** Shown while a certification is outstanding, and once one has been recorded as sent. */
export function CertificationSection({ control, citation }: CertificationSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const [dueOn, correctedDuringInspection, isSuspended, certifiedOn] = useWatch({
    control,
    name: ['dueOn', 'correctedDuringInspection', 'isSuspended', 'certifiedOn'],
  });
  if (citation === undefined) return null;
  const dueDate = getCertificationDueDate(
    // The hold can be left over from a previously selected citation.
    {
      dueOn,
      correctedDuringInspection,
      certifiedOn,
      isSuspended: isSuspended && canSuspendAbatement(citation),
    },
    citation,
  );
  if (dueDate === null && certifiedOn === null) return null;
  return (
    <FormSection title={t('abatement.editor.certificationSection')}>
      {dueDate !== null && <DueDateNotice dueDate={dueDate} citation={citation} />}
      <DateField
        control={control}
        name="certifiedOn"
        label={t('abatement.editor.certifiedOn')}
        hint={certifiedOn === null ? t('abatement.editor.certifiedOnHint') : undefined}
        isOptional
        isPastOnly
      />
    </FormSection>
  );
}
