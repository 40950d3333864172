import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { AbatementInput } from '../changes/abatementChanges';
import type { IsoDate } from '../isoDate';
import { type Abatement, MAX_LENGTHS, REINSPECTION_RESULTS } from '../model';
import { listOwnedPhotos, type PhotoContent, photoContentSchema } from '../photos';
import { type AbatementWithRecord, getCitationRecord, type Records } from '../records';
import { createDateSchema, createParagraphSchema, requireValue } from './fieldRules';

export type AbatementFormValues = Omit<Abatement, 'citationId' | 'createdAt' | 'updatedAt'> & {
  citationId: string | null;
  photos: PhotoContent[];
};

/** Drops the dates whose fields the editor hides, so that no error can appear on a hidden field. */
function clearHiddenDates(values: AbatementFormValues): AbatementFormValues {
  return {
    ...values,
    dueOn: values.correctedDuringInspection ? null : values.dueOn,
    completedOn: values.correctedDuringInspection ? null : values.completedOn,
    reinspectedOn: values.reinspection === 'pending' ? null : values.reinspectedOn,
  };
}

export function createAbatementFormSchema(
  records: Records,
  today: IsoDate,
  t: TFunction,
): z.ZodType<AbatementFormValues, AbatementFormValues> {
  const pastDateSchema = createDateSchema({ latestDate: today }, t);
  const fieldsSchema = z.object({
    id: z.string(),
    // A restored draft can name a citation that has been deleted since.
    citationId: z
      .string()
      .nullable()
      .refine(
        (id): boolean => id !== null && records.citationRecords.has(id),
        t('abatement.errors.citation'),
      ),
    action: createParagraphSchema(
      { maxLength: MAX_LENGTHS.action, requiredMessage: t('abatement.errors.action') },
      t,
    ),
    dueOn: createDateSchema({}, t),
    completedOn: pastDateSchema,
    correctedDuringInspection: z.boolean(),
    isSuspended: z.boolean(),
    proof: createParagraphSchema({ maxLength: MAX_LENGTHS.proof }, t),
    certifiedOn: pastDateSchema,
    reinspection: z.enum(REINSPECTION_RESULTS),
    reinspectedOn: pastDateSchema,
    photos: z.array(photoContentSchema),
  });
  return z.custom<AbatementFormValues>().overwrite(clearHiddenDates).pipe(fieldsSchema);
}

export function buildBlankAbatementValues(id: string, citationId: string | null): AbatementFormValues {
  return {
    id,
    citationId,
    action: '',
    dueOn: null,
    completedOn: null,
    correctedDuringInspection: false,
    isSuspended: false,
    proof: '',
    certifiedOn: null,
    reinspection: 'pending',
    reinspectedOn: null,
    photos: [],
  };
}

export function toAbatementFormValues({ abatement, record }: AbatementWithRecord): AbatementFormValues {
  const { createdAt, updatedAt, ...fields } = abatement;
  return clearHiddenDates({ ...fields, photos: listOwnedPhotos(record, abatement.id) });
}

/** Converts validated `values`. A correction during the inspection is dated by its upper bound, the issue date. */
export function toAbatementInput(values: AbatementFormValues, records: Records): AbatementInput {
  const { citation } = getCitationRecord(records, requireValue(values.citationId, 'citationId'));
  const input = { ...values, citationId: citation.id };
  return values.correctedDuringInspection
    ? { ...input, completedOn: citation.issuedOn, isSuspended: false }
    : input;
}
