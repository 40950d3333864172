import type { TFunction } from 'i18next';
import { z } from 'zod';

import { formatExactCurrency, parseCurrencyCents } from '../currency';
import { type Citation, type Classification, CLASSIFICATIONS, type Outcome, OUTCOMES } from '../model';
import { addFieldIssues, findCurrencyError } from './fieldRules';

export type OutcomeFormValues = {
  outcome: Outcome;
  finalPenalty: string;
  finalClassification: Classification;
};

/** Returns whether `outcome` leaves the item standing, with a final penalty and classification. */
export function hasFinalTerms(outcome: Outcome): boolean {
  return outcome === 'upheld' || outcome === 'amended';
}

export function createOutcomeFormSchema(t: TFunction): z.ZodType<OutcomeFormValues, OutcomeFormValues> {
  return z
    .object({
      outcome: z.enum(OUTCOMES),
      finalPenalty: z.string(),
      finalClassification: z.enum(CLASSIFICATIONS),
    })
    .superRefine(({ outcome, finalPenalty }, context) => {
      addFieldIssues(context, { finalPenalty: hasFinalTerms(outcome) && findCurrencyError(finalPenalty, t) });
    });
}

export function toOutcomeFormValues(citation: Citation): OutcomeFormValues {
  return {
    outcome: citation.outcome,
    finalPenalty: formatExactCurrency(citation.finalPenaltyCents ?? citation.proposedPenaltyCents),
    finalClassification: citation.finalClassification ?? citation.classification,
  };
}

export function toOutcomeFields({
  outcome,
  finalPenalty,
  finalClassification,
}: OutcomeFormValues): Partial<Citation> {
  return hasFinalTerms(outcome)
    ? { outcome, finalPenaltyCents: parseCurrencyCents(finalPenalty), finalClassification }
    : { outcome, finalPenaltyCents: null, finalClassification: null };
}
