import {
  type AbatementInput,
  buildAbatementDeletion,
  buildAbatementSave,
  buildAbatementCompletion,
  hasNewPhotos,
} from '../domain/changes/abatementChanges';
import type { IsoDate } from '../domain/isoDate';
import type { Entitlement } from '../domain/model';
import { assertFeatureAllowed } from '../domain/planLimits';
import type { CoreState } from './coreState';

/** `draftRoute` names the editor draft that is deleted together with the change. */
export interface AbatementActions {
  /** Rejects with `ProRequiredError` when `input` adds a photo on the free tier. */
  saveAbatement(input: AbatementInput, draftRoute?: string): Promise<void>;
  /** Reopens the abatement when `completedOn` is null. */
  setAbatementCompletion(abatementId: string, completedOn: IsoDate | null): Promise<void>;
  deleteAbatement(abatementId: string, draftRoute?: string): Promise<void>;
}

export function createAbatementActions(
  { persistence }: CoreState,
  { getEntitlement }: { getEntitlement: () => Entitlement },
): AbatementActions {
  return {
    saveAbatement: (input, draftRoute) =>
      persistence.commitChange((records, context) => {
        if (hasNewPhotos(records, input)) {
          assertFeatureAllowed('photos', { entitlement: getEntitlement(), records });
        }
        return buildAbatementSave(records, input, context);
      }, draftRoute),

    setAbatementCompletion: (abatementId, completedOn) =>
      persistence.commitChange((records, context) =>
        buildAbatementCompletion(records, abatementId, completedOn, context),
      ),

    deleteAbatement: (abatementId, draftRoute) =>
      persistence.commitChange((records) => buildAbatementDeletion(records, abatementId), draftRoute),
  };
}
