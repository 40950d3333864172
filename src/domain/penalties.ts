import type { Citation, CitationRecord } from './model';

export interface PenaltyTotals {
  proposedCents: number;
  /** The sum of the final penalties of decided items; null when no item has an outcome. */
  finalCents: number | null;
  decidedCount: number;
}

/** Returns the penalty after the outcome of `citation`, or null while the outcome is pending. */
export function getFinalPenaltyCents(citation: Citation): number | null {
  if (citation.outcome === 'pending') return null;
  if (citation.outcome === 'withdrawn') return 0;
  return citation.finalPenaltyCents ?? citation.proposedPenaltyCents;
}

export function sumPenalties(items: readonly CitationRecord[]): PenaltyTotals {
  const totals: PenaltyTotals = { proposedCents: 0, finalCents: null, decidedCount: 0 };
  for (const { citation } of items) {
    totals.proposedCents += citation.proposedPenaltyCents;
    const finalCents = getFinalPenaltyCents(citation);
    if (finalCents === null) continue;
    totals.finalCents = (totals.finalCents ?? 0) + finalCents;
    totals.decidedCount += 1;
  }
  return totals;
}
