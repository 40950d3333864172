import { computeContestDeadline } from '../contestDeadline';
import { getEarliestDeadlineCitation, listInspectionItems } from '../inspection';
import { countCalendarDays, type IsoDate } from '../isoDate';
import type { Citation, CitationRecord } from '../model';
import type { Records } from '../records';
import { findSiteByName } from '../sites';
import { toMatchKey } from '../text';
import type { CitationFormValues } from './citationForm';
import { requireValue } from './fieldRules';

/** The fields that the items of an inspection can share. The fields of one group are copied together. */
export const SHARED_FIELD_GROUPS = {
  site: ['siteId'],
  inspectionNo: ['inspectionNo'],
  inspector: ['inspector'],
  deadline: ['issuedOn', 'receivedOn', 'issuingAuthority', 'contestDeadlineOverride'],
  status: ['contestStatus', 'contestScope'],
} as const satisfies Record<string, readonly (keyof Citation)[]>;

export type SharedFieldGroup = keyof typeof SHARED_FIELD_GROUPS;

type DeadlineFields = Pick<CitationFormValues, (typeof SHARED_FIELD_GROUPS.deadline)[number]>;

const MAX_UNCONFIRMED_DELIVERY_DAY_COUNT = 2;

function haveSameDeadlineFields(left: DeadlineFields, right: DeadlineFields): boolean {
  return SHARED_FIELD_GROUPS.deadline.every((field) => left[field] === right[field]);
}

/** Returns the groups, other than `status`, in which `values` differs from `initialValues`. */
export function listChangedInspectionGroups(
  values: CitationFormValues,
  initialValues: CitationFormValues,
): SharedFieldGroup[] {
  const groups: SharedFieldGroup[] = [];
  if (toMatchKey(values.siteName) !== toMatchKey(initialValues.siteName)) groups.push('site');
  if (values.inspectionNo !== initialValues.inspectionNo) groups.push('inspectionNo');
  if (!haveSameDeadlineFields(values, initialValues)) groups.push('deadline');
  if (values.inspector !== initialValues.inspector) groups.push('inspector');
  return groups;
}

/**
 * Returns the items of the inspection that `values` would join, when its deadline rests on other dates or another
 * issuer; otherwise none. The citations in `ignoredIds` are not compared.
 */
export function listConflictingItems(
  records: Records,
  values: CitationFormValues,
  ignoredIds: readonly string[],
): CitationRecord[] {
  const site = findSiteByName(records.sites, values.siteName);
  if (site === undefined || values.issuedOn === null) return [];
  const identity = { siteId: site.id, issuedOn: values.issuedOn, inspectionNo: values.inspectionNo || null };
  const items = listInspectionItems(records, identity).filter(
    ({ citation }) => !ignoredIds.includes(citation.id),
  );
  return items.length === 0 || haveSameDeadlineFields(values, getEarliestDeadlineCitation(items))
    ? []
    : items;
}

/** Returns the deadline that a citation saved from the validated `values` will have. */
export function computeEnteredDeadline(values: CitationFormValues): IsoDate {
  return (
    values.contestDeadlineOverride ??
    computeContestDeadline({
      issuedOn: requireValue(values.issuedOn, 'issuedOn'),
      receivedOn: requireValue(values.receivedOn, 'receivedOn'),
      issuingAuthority: requireValue(values.issuingAuthority, 'issuingAuthority'),
    })
  );
}

/** A default received date long after the issue date may be too late, which would make the deadline too late. */
export function shouldConfirmReceivedDate({
  issuedOn,
  receivedOn,
  isReceivedOnConfirmed,
}: CitationFormValues): boolean {
  if (isReceivedOnConfirmed || issuedOn === null || receivedOn === null) return false;
  return countCalendarDays(issuedOn, receivedOn) > MAX_UNCONFIRMED_DELIVERY_DAY_COUNT;
}
