import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { getAnswerDueDate } from '../../domain/caseEvents';
import { FEDERAL } from '../../domain/contestDeadline';
import { formatWeekdayDate } from '../../domain/dateFormat';
import type { CaseEventFormValues } from '../../domain/forms/caseEventForm';
import type { Citation } from '../../domain/model';
import { useToday } from '../../hooks/useAppState';

interface EventNoticeProps {
  control: Control<CaseEventFormValues, unknown, CaseEventFormValues>;
  /** The item with the earliest deadline. */
  citation: Citation;
}

/** What the chosen kind of event does to the dates. */
export function EventNotice({ control, citation }: EventNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const [type, eventOn] = useWatch({ control, name: ['type', 'eventOn'] });
  if (eventOn === null) return null;
  const isLate = eventOn > citation.contestDeadline;
  const date = formatWeekdayDate(citation.contestDeadline, today);
  const tone = isLate ? 'warning' : 'info';

  switch (type) {
    case 'informal_conference':
      return (
        <Notice tone={tone}>
          {t(isLate ? 'inspection.event.conferenceAfterDeadline' : 'inspection.event.conferenceHint', {
            date,
          })}
        </Notice>
      );
    case 'contest_sent':
      return (
        <Notice tone={tone}>
          {isLate ? t('inspection.event.contestAfterDeadline', { date }) : t('inspection.event.contestHint')}
        </Notice>
      );
    case 'complaint_served':
      return (
        <Notice>
          {citation.issuingAuthority === FEDERAL
            ? t('inspection.event.answerHint', {
                date: formatWeekdayDate(getAnswerDueDate({ eventOn }), today),
              })
            : t('inspection.event.stateAnswerHint')}
        </Notice>
      );
    case 'settlement':
      return <Notice>{t('inspection.event.settlementHint')}</Notice>;
    default:
      return null;
  }
}
