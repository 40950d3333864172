import type { TFunction } from 'i18next';

import { isDeadlineEstimated } from '../../domain/countdown';
import { formatExactCurrency } from '../../domain/currency';
import { formatLongDate } from '../../domain/dateFormat';
import {
  formatItemNumbers,
  getEarliestDeadlineCitation,
  type InspectionGroup,
} from '../../domain/inspection';
import type { Citation, CitationRecord, EmployerProfile } from '../../domain/model';
import { getFinalPenaltyCents, sumPenalties } from '../../domain/penalties';
import { findStatePlan } from '../../domain/statePlans';
import type { Block, Field, TableCell } from '../content';
import { describeStandard, formatAddressBlock } from '../recordText';

const NO_VALUE = '—';

function formatCorrectionCount(items: readonly CitationRecord[], t: TFunction): string {
  const abatements = items.flatMap((item) => item.abatements);
  if (abatements.length === 0) return t('documents.evidence.noCorrections');
  const completedCount = abatements.filter(({ completedOn }) => completedOn !== null).length;
  return t('documents.evidence.correctionCount', { completedCount, totalCount: abatements.length });
}

export function buildSummary(
  { site, items }: InspectionGroup,
  profile: EmployerProfile,
  t: TFunction,
): Block {
  const citation = getEarliestDeadlineCitation(items);
  const deadline = formatLongDate(citation.contestDeadline);
  const inspectors = new Set(items.map((item) => item.citation.inspector).filter((name) => name !== ''));
  const values = {
    employer: formatAddressBlock(profile.businessName, profile.address),
    site: formatAddressBlock(site.name, site.address),
    issuer: findStatePlan(citation.issuingAuthority)?.agency ?? t('documents.evidence.federalIssuer'),
    inspectionNo: citation.inspectionNo ?? '',
    inspector: [...inspectors].join(', '),
    corrections: formatCorrectionCount(items, t),
    issuedOn: formatLongDate(citation.issuedOn),
    receivedOn: formatLongDate(citation.receivedOn),
    deadline: isDeadlineEstimated(citation)
      ? t('documents.evidence.estimatedDeadline', { date: deadline })
      : deadline,
  };
  const fields = (Object.keys(values) as (keyof typeof values)[])
    .filter((key) => values[key] !== '')
    .map((key) => ({ label: t(`documents.field.${key}`), value: values[key] }));
  return { type: 'summary', fields };
}

/** A decision that the agency has not been told of is private. */
function describeStatus(citation: Citation, includesPrivateText: boolean, t: TFunction): TableCell {
  const { outcome, contestStatus, contestScope } = citation;
  if (outcome !== 'pending') return { text: t(`outcome.${outcome}`) };
  const text = t(`contestStatus.${contestStatus}`);
  if (contestStatus !== 'filed') return { text: includesPrivateText ? text : NO_VALUE };
  return { text, detail: contestScope.map((scope) => t(`contestScope.${scope}`)).join(', ') };
}

function buildItemCells(citation: Citation, includesPrivateText: boolean, t: TFunction): TableCell[] {
  const finalCents = getFinalPenaltyCents(citation);
  const { finalClassification } = citation;
  return [
    { text: formatItemNumbers(citation, t) ?? NO_VALUE },
    describeStandard(citation, t),
    {
      text: t(`classification.${citation.classification}`),
      detail:
        finalClassification === null
          ? undefined
          : t('documents.evidence.finalClassification', {
              classification: t(`classification.${finalClassification}`),
            }),
    },
    describeStatus(citation, includesPrivateText, t),
    {
      text: formatExactCurrency(citation.proposedPenaltyCents),
      detail:
        finalCents === null
          ? undefined
          : t('documents.evidence.finalPenalty', { amount: formatExactCurrency(finalCents) }),
    },
  ];
}

function buildTotals(items: readonly CitationRecord[], t: TFunction): Field[] {
  if (items.length === 1) return [];
  const { proposedCents, finalCents, decidedCount } = sumPenalties(items);
  const proposed = {
    label: t('documents.evidence.totalProposed'),
    value: formatExactCurrency(proposedCents),
  };
  if (finalCents === null) return [proposed];
  const label =
    decidedCount === items.length
      ? t('documents.evidence.totalFinal')
      : t('documents.evidence.totalFinalPartial', { decidedCount, itemCount: items.length });
  return [proposed, { label, value: formatExactCurrency(finalCents) }];
}

export function buildItemTable(
  items: readonly CitationRecord[],
  includesPrivateText: boolean,
  t: TFunction,
): Block {
  return {
    type: 'table',
    columns: [
      { heading: t('documents.field.item'), widthRatio: 0.2 },
      { heading: t('documents.field.standard'), widthRatio: 0.27 },
      { heading: t('documents.field.classification'), widthRatio: 0.21 },
      { heading: t('documents.field.status'), widthRatio: 0.15 },
      { heading: t('documents.field.penalty'), widthRatio: 0.17, isRightAligned: true },
    ],
    rows: items.map(({ citation }) => buildItemCells(citation, includesPrivateText, t)),
    totals: buildTotals(items, t),
  };
}
