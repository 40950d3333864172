import type { TFunction } from 'i18next';
import { z } from 'zod';

import { isAppointment } from '../caseEvents';
import type { IsoDate } from '../isoDate';
import {
  CASE_EVENT_TYPES,
  type CaseEventType,
  CONTEST_SCOPES,
  type ContestScope,
  MAX_LENGTHS,
} from '../model';
import { addFieldIssues, createDateSchema, createParagraphSchema } from './fieldRules';

export type CaseEventFormValues = {
  id: string;
  type: CaseEventType | null;
  eventOn: IsoDate | null;
  citationIds: string[];
  /** What a `contest_sent` event contested. Other types ignore it. */
  contestScope: ContestScope[];
  note: string;
};

interface DateLimits {
  today: IsoDate;
  issuedOn: IsoDate;
}

function findEventDateError(
  { type, eventOn }: CaseEventFormValues,
  limits: DateLimits,
  t: TFunction,
): string | false {
  if (type === null || eventOn === null) return false;
  if (eventOn > limits.today && !isAppointment(type)) return t('inspection.event.errors.future');
  return eventOn < limits.issuedOn && type !== 'note' && t('citations.errors.beforeIssue');
}

export function createCaseEventFormSchema(
  limits: DateLimits,
  allowedCitationIds: readonly string[],
  t: TFunction,
): z.ZodType<CaseEventFormValues, CaseEventFormValues> {
  return z
    .object({
      id: z.string(),
      type: z.enum(CASE_EVENT_TYPES).nullable(),
      eventOn: createDateSchema({ requiredMessage: t('common.validation.dateRequired') }, t),
      // A restored draft can name a citation that has been deleted since.
      citationIds: z
        .array(z.string())
        .overwrite((ids) => ids.filter((id) => allowedCitationIds.includes(id)))
        .min(1, t('inspection.event.errors.items')),
      contestScope: z.array(z.enum(CONTEST_SCOPES)),
      note: createParagraphSchema({ maxLength: MAX_LENGTHS.eventNote }, t),
    })
    .superRefine((values, context) => {
      const { type, contestScope, note } = values;
      addFieldIssues(context, {
        type: type === null && t('inspection.event.errors.type'),
        eventOn: findEventDateError(values, limits, t),
        contestScope:
          type === 'contest_sent' && contestScope.length === 0 && t('inspection.event.errors.scope'),
        note: type === 'note' && note === '' && t('inspection.event.errors.note'),
      });
    });
}
