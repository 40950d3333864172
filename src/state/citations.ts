import { buildCaseEventDeletion, buildCaseEventSave } from '../domain/changes/caseEventChanges';
import {
  buildCitationDeletion,
  buildCitationSave,
  type CitationSave,
} from '../domain/changes/citationChanges';
import { buildCitationUpdate } from '../domain/changes/finalizeCitationRecord';
import type { CaseEventFormValues } from '../domain/forms/caseEventForm';
import { type OutcomeFormValues, toOutcomeFields } from '../domain/forms/outcomeForm';
import type { Entitlement } from '../domain/model';
import { getCitationRecord } from '../domain/records';
import { t } from '../i18n';
import type { CoreState } from './coreState';

/** `draftRoute` names the draft that a successful change deletes. */
export interface CitationActions {
  /** Rejects with `ProRequiredError` at a free-tier limit. */
  saveCitation(save: CitationSave, draftRoute?: string): Promise<void>;
  deleteCitation(citationId: string): Promise<void>;
  saveOutcome(citationId: string, values: OutcomeFormValues, draftRoute?: string): Promise<void>;
  saveCaseEvent(values: CaseEventFormValues, draftRoute?: string): Promise<void>;
  deleteCaseEvent(caseEventId: string, draftRoute?: string): Promise<void>;
}

export function createCitationActions(
  { persistence }: CoreState,
  { getEntitlement }: { getEntitlement: () => Entitlement },
): CitationActions {
  return {
    saveCitation: (save, draftRoute) =>
      persistence.commitChange(
        (records, context) =>
          buildCitationSave(records, save, { ...context, entitlement: getEntitlement(), t }),
        draftRoute,
      ),

    deleteCitation: (citationId) =>
      persistence.commitChange((records) => buildCitationDeletion(records, citationId)),

    saveOutcome: (citationId, values, draftRoute) =>
      persistence.commitChange(
        (records, context) => [
          buildCitationUpdate(getCitationRecord(records, citationId), toOutcomeFields(values), context),
        ],
        draftRoute,
      ),

    saveCaseEvent: (values, draftRoute) =>
      persistence.commitChange(
        (records, context) => buildCaseEventSave(records, values, context),
        draftRoute,
      ),

    deleteCaseEvent: (caseEventId, draftRoute) =>
      persistence.commitChange(
        (records, context) => buildCaseEventDeletion(records, caseEventId, context),
        draftRoute,
      ),
  };
}
