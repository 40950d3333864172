import type { TFunction } from 'i18next';
import { z } from 'zod';

import { FEDERAL } from '../contestDeadline';
import { formatExactCurrency } from '../currency';
import { proposeItemNumber } from '../inspection';
import type { IsoDate } from '../isoDate';
import {
  type Citation,
  type CitationRecord,
  type Classification,
  CLASSIFICATIONS,
  CONTEST_SCOPES,
  CONTEST_STATUSES,
  type ContestScope,
  type ContestStatus,
  MAX_LENGTHS,
  type Site,
} from '../model';
import { normalizeStandardSection } from '../standardSection';
import { findStatePlan } from '../statePlans';
import { normalizeLine, normalizePrintedNumber } from '../text';
import {
  addFieldIssues,
  createDateSchema,
  createLineSchema,
  createParagraphSchema,
  findCurrencyError,
} from './fieldRules';

export type CitationFormValues = {
  id: string;
  siteName: string;
  siteStateCode: string | null;
  /** Null until the user says who issued the citation in a state that has a plan. */
  issuingAuthority: string | null;
  inspectionNo: string;
  issuedOn: IsoDate | null;
  receivedOn: IsoDate | null;
  /** False while `receivedOn` is still the default that the editor filled in. */
  isReceivedOnConfirmed: boolean;
  contestDeadlineOverride: IsoDate | null;
  inspector: string;
  citationNo: string;
  itemNo: string;
  standardSection: string;
  classification: Classification | null;
  proposedPenalty: string;
  description: string;
  /** With `correctedDuringInspection`, creates the first abatement of a new citation. */
  abatementDueOn: IsoDate | null;
  correctedDuringInspection: boolean;
  objection: string;
  contestStatus: ContestStatus;
  contestScope: ContestScope[];
};

/** Returns the issuer to preselect for a site in `stateCode`, or null when the user must choose. */
export function getDefaultIssuer(stateCode: string | null): string | null {
  return findStatePlan(stateCode)?.coverage === 'private_and_public' ? null : FEDERAL;
}

function isBefore(date: IsoDate | null, otherDate: IsoDate | null): boolean {
  return date !== null && otherDate !== null && date < otherDate;
}

/** Drops the date whose field the editor hides, so that no error can appear on a hidden field. */
function clearHiddenDate(values: CitationFormValues): CitationFormValues {
  return values.correctedDuringInspection ? { ...values, abatementDueOn: null } : values;
}

export function createCitationFormSchema(
  today: IsoDate,
  t: TFunction,
): z.ZodType<CitationFormValues, CitationFormValues> {
  const createNumberSchema = (maxLength: number): z.ZodString =>
    z
      .string()
      .overwrite(normalizePrintedNumber)
      .max(maxLength, t('common.validation.tooLong', { maxLength }));
  const { standardSection: sectionLength } = MAX_LENGTHS;

  const fieldsSchema = z
    .object({
      id: z.string(),
      siteName: createLineSchema(
        { maxLength: MAX_LENGTHS.siteName, requiredMessage: t('citations.errors.site') },
        t,
      ),
      siteStateCode: z.string().nullable(),
      issuingAuthority: z.string().nullable(),
      inspectionNo: createNumberSchema(MAX_LENGTHS.inspectionNo),
      issuedOn: createDateSchema({ requiredMessage: t('citations.errors.issuedOn'), latestDate: today }, t),
      receivedOn: createDateSchema(
        { requiredMessage: t('common.validation.dateRequired'), latestDate: today },
        t,
      ),
      isReceivedOnConfirmed: z.boolean(),
      contestDeadlineOverride: createDateSchema({}, t),
      inspector: createLineSchema({ maxLength: MAX_LENGTHS.inspector }, t),
      citationNo: createNumberSchema(MAX_LENGTHS.itemNo),
      itemNo: createNumberSchema(MAX_LENGTHS.itemNo),
      standardSection: z
        .string()
        .overwrite((text) => normalizeLine(normalizeStandardSection(text)))
        .min(1, t('citations.errors.standardSection'))
        .max(sectionLength, t('common.validation.tooLong', { maxLength: sectionLength })),
      classification: z.enum(CLASSIFICATIONS).nullable(),
      proposedPenalty: z.string(),
      description: createParagraphSchema({ maxLength: MAX_LENGTHS.description }, t),
      abatementDueOn: createDateSchema({}, t),
      correctedDuringInspection: z.boolean(),
      objection: createParagraphSchema({ maxLength: MAX_LENGTHS.objection }, t),
      contestStatus: z.enum(CONTEST_STATUSES),
      contestScope: z.array(z.enum(CONTEST_SCOPES)),
    })
    .superRefine((values, context) => {
      const beforeIssueMessage = t('citations.errors.beforeIssue');
      addFieldIssues(context, {
        issuingAuthority: values.issuingAuthority === null && t('citations.errors.issuer'),
        receivedOn: isBefore(values.receivedOn, values.issuedOn) && t('citations.errors.receivedBeforeIssue'),
        contestDeadlineOverride:
          isBefore(values.contestDeadlineOverride, values.issuedOn) && beforeIssueMessage,
        classification: values.classification === null && t('citations.errors.classification'),
        proposedPenalty: findCurrencyError(values.proposedPenalty, t),
        abatementDueOn: isBefore(values.abatementDueOn, values.issuedOn) && beforeIssueMessage,
      });
    });
  return z.custom<CitationFormValues>().overwrite(clearHiddenDate).pipe(fieldsSchema);
}

export function buildBlankCitationValues(
  id: string,
  today: IsoDate,
  site: Site | undefined,
): CitationFormValues {
  const siteStateCode = site?.stateCode ?? null;
  return {
    id,
    siteName: site?.name ?? '',
    siteStateCode,
    issuingAuthority: getDefaultIssuer(siteStateCode),
    inspectionNo: '',
    issuedOn: null,
    receivedOn: today,
    isReceivedOnConfirmed: false,
    contestDeadlineOverride: null,
    inspector: '',
    citationNo: '',
    itemNo: '',
    standardSection: '',
    classification: null,
    proposedPenalty: '',
    description: '',
    abatementDueOn: null,
    correctedDuringInspection: false,
    objection: '',
    contestStatus: 'undecided',
    contestScope: [],
  };
}

/** Returns the values that `citation` has in common with the other items of its citation number. */
function buildSharedValues(id: string, citation: Citation, site: Site): CitationFormValues {
  return {
    ...buildBlankCitationValues(id, citation.receivedOn, site),
    issuingAuthority: citation.issuingAuthority,
    inspectionNo: citation.inspectionNo ?? '',
    issuedOn: citation.issuedOn,
    isReceivedOnConfirmed: true,
    contestDeadlineOverride: citation.contestDeadlineOverride,
    inspector: citation.inspector,
    citationNo: citation.citationNo ?? '',
    classification: citation.classification,
  };
}

/** Returns the values of a new item that follows `template` in the inspection made up of `items`. */
export function buildNextItemValues(
  id: string,
  template: Citation,
  site: Site,
  items: readonly CitationRecord[],
): CitationFormValues {
  return { ...buildSharedValues(id, template, site), itemNo: proposeItemNumber(items, template.citationNo) };
}

export function toCitationFormValues(citation: Citation, site: Site): CitationFormValues {
  return {
    ...buildSharedValues(citation.id, citation, site),
    itemNo: citation.itemNo ?? '',
    standardSection: citation.standardSection,
    proposedPenalty: formatExactCurrency(citation.proposedPenaltyCents),
    description: citation.description,
    objection: citation.objection,
    contestStatus: citation.contestStatus,
    contestScope: citation.contestScope,
  };
}
