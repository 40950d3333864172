import type { TFunction } from 'i18next';

import { parseCurrencyCents } from '../currency';
import type { CitationFormValues } from '../forms/citationForm';
import { requireValue } from '../forms/fieldRules';
import { SHARED_FIELD_GROUPS, type SharedFieldGroup } from '../forms/sharedFields';
import type { Abatement, Citation, Entitlement, Site } from '../model';
import { assertFeatureAllowed } from '../planLimits';
import { detachCitations } from '../recordRepair';
import { type ChangeContext, type RecordOperation, type Records, upsertById } from '../records';
import { findSiteByName, findUnusedSite } from '../sites';
import { buildCitationUpdate } from './finalizeCitationRecord';

export interface CitationSave {
  /** The output of the citation form schema. */
  values: CitationFormValues;
  /** The other items of the inspection, which receive the fields of `sharedGroups`. */
  siblingIds: readonly string[];
  sharedGroups: readonly SharedFieldGroup[];
  /** The items of the inspection that the citation joins, when they receive its `deadline` group. */
  joinedIds?: readonly string[];
}

/** Returns the site named in `save`: an existing one, or a new one that the entitlement allows. */
function resolveSite(
  records: Records,
  save: CitationSave,
  entitlement: Entitlement,
  context: ChangeContext,
): Site {
  const { siteName, siteStateCode, id } = save.values;
  const existingSite = findSiteByName(records.sites, siteName);
  if (existingSite !== undefined) {
    const isStateAdded = existingSite.stateCode === null && siteStateCode !== null;
    return isStateAdded ? { ...existingSite, stateCode: siteStateCode } : existingSite;
  }

  const movedCitationIds = save.sharedGroups.includes('site') ? [id, ...save.siblingIds] : [id];
  assertFeatureAllowed('sites', { entitlement, records, movedCitationIds });
  // Reusing the replaced site's id keeps every stored citation valid between the site write and the citation write.
  const replacedSite = entitlement === 'free' ? findUnusedSite(records, movedCitationIds) : undefined;
  if (replacedSite !== undefined && replacedSite.id === records.citationRecords.get(id)?.citation.siteId) {
    // The citation stays at its site, so this is a rename and the addresses still apply.
    return { ...replacedSite, name: siteName, stateCode: siteStateCode };
  }
  return {
    id: replacedSite?.id ?? context.createId(),
    name: siteName,
    stateCode: siteStateCode,
    address: '',
    areaOfficeAddress: '',
    forumAddress: '',
    createdAt: context.now,
  };
}

function buildCitation(
  values: CitationFormValues,
  siteId: string,
  previous: Citation | undefined,
  now: string,
): Citation {
  const receivedOn = requireValue(values.receivedOn, 'receivedOn');
  const isContested = values.contestStatus === 'contesting' || values.contestStatus === 'filed';
  return {
    objectionRecordedOn: null,
    contestDeadline: receivedOn,
    outcome: 'pending',
    finalPenaltyCents: null,
    finalClassification: null,
    createdAt: now,
    updatedAt: now,
    ...previous,
    id: values.id,
    siteId,
    inspectionNo: values.inspectionNo || null,
    citationNo: values.citationNo || null,
    itemNo: values.itemNo || null,
    issuingAuthority: requireValue(values.issuingAuthority, 'issuingAuthority'),
    issuedOn: requireValue(values.issuedOn, 'issuedOn'),
    receivedOn,
    contestDeadlineOverride: values.contestDeadlineOverride,
    inspector: values.inspector,
    standardSection: values.standardSection,
    classification: requireValue(values.classification, 'classification'),
    proposedPenaltyCents: requireValue(parseCurrencyCents(values.proposedPenalty), 'proposedPenalty'),
    description: values.description,
    objection: values.objection,
    contestStatus: values.contestStatus,
    contestScope: isContested ? values.contestScope : [],
  };
}

function buildInitialAbatements(
  values: CitationFormValues,
  context: ChangeContext,
  t: TFunction,
): Abatement[] {
  const { abatementDueOn, correctedDuringInspection } = values;
  if (abatementDueOn === null && !correctedDuringInspection) return [];
  return [
    {
      id: context.createId(),
      citationId: values.id,
      action: t('citations.initialAction'),
      dueOn: abatementDueOn,
      completedOn: null,
      proof: '',
      reinspection: 'pending',
      reinspectedOn: null,
      correctedDuringInspection,
      isSuspended: false,
      certifiedOn: null,
      createdAt: context.now,
      updatedAt: context.now,
    },
  ];
}

/** Copies the fields of `groups` from `source` to those of `citationIds` that still exist. */
function buildSharedFieldUpdates(
  records: Records,
  source: Citation,
  citationIds: readonly string[],
  groups: readonly SharedFieldGroup[],
  context: ChangeContext,
): RecordOperation[] {
  if (groups.length === 0) return [];
  const fields = groups.flatMap((group) => SHARED_FIELD_GROUPS[group]);
  const changes = Object.fromEntries(fields.map((field) => [field, source[field]]));
  return citationIds
    .flatMap((id) => records.citationRecords.get(id) ?? [])
    .map((record) => buildCitationUpdate(record, changes, context));
}

/** Returns the operations that create or update a citation. Throws `ProRequiredError` at a free-tier limit. */
export function buildCitationSave(
  records: Records,
  save: CitationSave,
  context: ChangeContext & { entitlement: Entitlement; t: TFunction },
): RecordOperation[] {
  const { values, siblingIds, sharedGroups, joinedIds = [] } = save;
  const previous = records.citationRecords.get(values.id);
  if (previous === undefined)
    assertFeatureAllowed('citations', { entitlement: context.entitlement, records });

  const site = resolveSite(records, save, context.entitlement, context);
  const citation = buildCitation(values, site.id, previous?.citation, context.now);
  const record = previous ?? {
    citation,
    abatements: buildInitialAbatements(values, context, context.t),
    photos: [],
  };

  const operations: RecordOperation[] = [];
  if (!records.sites.includes(site))
    operations.push({ type: 'putSites', sites: upsertById(records.sites, site) });
  operations.push(
    buildCitationUpdate(record, citation, context),
    ...buildSharedFieldUpdates(records, citation, siblingIds, sharedGroups, context),
    ...buildSharedFieldUpdates(records, citation, joinedIds, ['deadline'], context),
  );
  return operations;
}

/** Returns the operations that delete a citation, with its abatements and photos, and remove it from its events. */
export function buildCitationDeletion(records: Records, citationId: string): RecordOperation[] {
  return [
    { type: 'deleteCitation', citationId },
    ...detachCitations(records.caseEvents, (id) => id === citationId),
  ];
}
