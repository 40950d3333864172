import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { computeContestDeadline, FEDERAL } from '../../../domain/contestDeadline';
import { formatFullDate } from '../../../domain/dateFormat';
import { isInHolidayRange } from '../../../domain/holidays';
import { useToday } from '../../../hooks/useAppState';
import { usePalette } from '../../../theme/palette';
import type { CitationFormProps } from './citationFormTypes';

/** The deadline that the form's current dates give. It waits for the issue date, which prompts a look at both. */
export function DeadlinePreview({ form }: CitationFormProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { tones } = usePalette();
  const [issuedOn, receivedOn, issuingAuthority, override] = useWatch({
    control: form.control,
    name: ['issuedOn', 'receivedOn', 'issuingAuthority', 'contestDeadlineOverride'],
  });

  if (issuingAuthority === null)
    return (
      <Notice tone="neutral" icon={CalendarCheck}>
        {t('citations.editor.deadlineNeedsIssuer')}
      </Notice>
    );
  if (issuedOn === null || receivedOn === null || receivedOn < issuedOn || !isInHolidayRange(receivedOn)) {
    return (
      <Notice tone="neutral" icon={CalendarCheck}>
        {t('citations.editor.deadlineNeedsDates')}
      </Notice>
    );
  }

  const computedDeadline = computeContestDeadline({ issuedOn, receivedOn, issuingAuthority });
  const deadline = override ?? computedDeadline;
  const isOverrideLater = deadline > computedDeadline;
  const isEstimated = issuingAuthority !== FEDERAL && override === null;
  const tone = deadline < today || isOverrideLater ? 'warning' : 'success';
  return (
    <Notice tone={tone} icon={CalendarCheck}>
      {t(isEstimated ? 'citations.editor.estimatedDeadline' : 'citations.editor.deadline')}{' '}
      <AppText variant="label" color={tones[tone].foreground}>
        {formatFullDate(deadline)}
      </AppText>
      {isOverrideLater &&
        `\n${t('citations.editor.overrideIsLater', { date: formatFullDate(computedDeadline) })}`}
      {deadline < today && `\n${t('citations.editor.deadlinePassed')}`}
    </Notice>
  );
}
