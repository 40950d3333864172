import { getEarliestDeadlineCitation, listInspectionItems } from '../inspection';
import { countCalendarDays } from '../isoDate';
import type { Citation } from '../model';
import type { Records } from '../records';
import { findSiteByName } from '../sites';
import { toMatchKey } from '../text';
import type { CitationFormValues } from './citationForm';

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

const MAX_UNQUESTIONED_DELIVERY_DAYS = 2;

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
 * Returns an item of the inspection that `values` would join, when that item's deadline rests on other dates or
 * another issuer. The citations in `ignoredIds` are not compared.
 */
export function findConflictingItem(
  records: Records,
  values: CitationFormValues,
  ignoredIds: readonly string[],
): Citation | undefined {
  const site = findSiteByName(records.sites, values.siteName);
  if (site === undefined || values.issuedOn === null) return undefined;
  const identity = { siteId: site.id, issuedOn: values.issuedOn, inspectionNo: values.inspectionNo || null };
  const items = listInspectionItems(records, identity).filter(
    ({ citation }) => !ignoredIds.includes(citation.id),
  );
  if (items.length === 0) return undefined;
  const earliest = getEarliestDeadlineCitation(items);
  return haveSameDeadlineFields(values, earliest) ? undefined : earliest;
}

/** A default received date long after the issue date may be too late, which would make the deadline too late. */
export function shouldConfirmReceivedDate({
  issuedOn,
  receivedOn,
  isReceivedOnConfirmed,
}: CitationFormValues): boolean {
  if (isReceivedOnConfirmed || issuedOn === null || receivedOn === null) return false;
  return countCalendarDays(issuedOn, receivedOn) > MAX_UNQUESTIONED_DELIVERY_DAYS;
}
