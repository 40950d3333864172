import { buildBlankCitationValues, toCitationFormValues } from '../../src/domain/forms/citationForm';
import { addCalendarDays, MILLISECONDS_PER_DAY, toLocalIsoDate } from '../../src/domain/isoDate';
import { type Abatement, CASE_EVENT_TYPES, type CitationRecord, OUTCOMES } from '../../src/domain/model';
import { listOwnedPhotos } from '../../src/domain/photos';
import { getSite } from '../../src/domain/records';
import { buildAbatement, createTestId } from '../../dev/builders';
import type { AppProcess } from './appProcess';

const SITE_NAMES = ['Main shop', 'Harbor St reroof', 'Depot'];

/** `choice` is a random integer that selects the target and the values. Without a target the action does nothing. */
type UserAction = (app: AppProcess, choice: number) => Promise<unknown>;

function pickItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

function getDate(app: AppProcess, dayOffset = 0): string {
  return addCalendarDays(toLocalIsoDate(app.phone.clock.getNow()), dayOffset);
}

function listRecords(app: AppProcess): CitationRecord[] {
  return [...app.recordStore.getState().records.citationRecords.values()];
}

function withCitation(
  action: (app: AppProcess, record: CitationRecord, choice: number) => Promise<unknown>,
): UserAction {
  return async (app, choice) => {
    const record = pickItem(listRecords(app), choice);
    if (record !== undefined) await action(app, record, choice);
  };
}

function withAbatement(
  action: (app: AppProcess, abatement: Abatement, record: CitationRecord, choice: number) => Promise<unknown>,
): UserAction {
  return withCitation(async (app, record, choice) => {
    const abatement = pickItem(record.abatements, choice);
    if (abatement !== undefined) await action(app, abatement, record, choice);
  });
}

function getDraftRoute(citationId: string): string {
  return `/correction/new?citationId=${citationId}`;
}

async function takePhotos(app: AppProcess, citationId: string) {
  const result = await app.photos.importPhotos('camera', { citationId }, {});
  return result === 'denied' ? [] : result.photos;
}

export const USER_ACTIONS = {
  createCitation: (app, choice) =>
    app.citations.saveCitation({
      values: {
        ...buildBlankCitationValues(createTestId(), getDate(app), undefined),
        siteName: pickItem(SITE_NAMES, choice) ?? '',
        issuedOn: getDate(app, -2),
        standardSection: '1926.501',
        classification: 'serious',
        proposedPenalty: String(choice),
        abatementDueOn: getDate(app, choice % 20),
      },
      siblingIds: [],
      sharedGroups: [],
    }),

  /** The objection's length moves the stored value across the iOS inline limit. */
  editCitation: withCitation((app, { citation }, choice) => {
    const site = getSite(app.recordStore.getState().records, citation.siteId);
    const otherIds = listRecords(app)
      .map((record) => record.citation.id)
      .filter((id) => id !== citation.id);
    return app.citations.saveCitation({
      values: {
        ...toCitationFormValues(citation, site),
        siteName: pickItem(SITE_NAMES, choice) ?? '',
        receivedOn: getDate(app),
        objection: 'x'.repeat(choice),
      },
      siblingIds: otherIds.slice(0, choice % 2),
      sharedGroups: ['site', 'deadline'],
    });
  }),

  deleteCitation: withCitation((app, { citation }) => app.citations.deleteCitation(citation.id)),

  saveOutcome: withCitation((app, { citation }, choice) =>
    app.citations.saveOutcome(citation.id, {
      outcome: pickItem(OUTCOMES, choice) ?? 'pending',
      finalPenalty: '100',
      finalClassification: 'other',
    }),
  ),

  createAbatement: withCitation(async (app, { citation }, choice) => {
    const photos = choice % 2 === 0 ? await takePhotos(app, citation.id) : [];
    const abatement = buildAbatement({ citationId: citation.id, dueOn: getDate(app, choice % 20) });
    await app.abatements.saveAbatement({ ...abatement, photos }, getDraftRoute(citation.id));
  }),

  moveAbatement: withAbatement((app, abatement, record, choice) =>
    app.abatements.saveAbatement({
      ...abatement,
      citationId: (pickItem(listRecords(app), choice + 1) ?? record).citation.id,
      photos: listOwnedPhotos(record, abatement.id),
    }),
  ),

  toggleAbatement: withAbatement((app, { id, completedOn }) =>
    app.abatements.setAbatementCompletion(id, completedOn === null ? getDate(app) : null),
  ),

  deleteAbatement: withAbatement((app, { id }) => app.abatements.deleteAbatement(id)),

  addPhoto: withCitation(async (app, { citation }) =>
    app.photos.attachCitationPhotos(citation.id, await takePhotos(app, citation.id)),
  ),

  deletePhoto: withCitation(async (app, { citation, photos }, choice) => {
    const photo = pickItem(photos, choice);
    if (photo !== undefined) await app.photos.deletePhoto(citation.id, photo.id);
  }),

  createEvent: withCitation((app, _record, choice) =>
    app.citations.saveCaseEvent({
      id: createTestId(),
      type: pickItem(CASE_EVENT_TYPES, choice) ?? 'note',
      eventOn: getDate(app),
      citationIds: listRecords(app)
        .slice(0, 1 + (choice % 2))
        .map(({ citation }) => citation.id),
      contestScope: ['violation'],
      note: 'Note',
    }),
  ),

  async deleteEvent(app, choice) {
    const caseEvent = pickItem(app.recordStore.getState().records.caseEvents, choice);
    if (caseEvent !== undefined) await app.citations.deleteCaseEvent(caseEvent.id);
  },

  saveDraft: withCitation(async (app, { citation }) => {
    const photos = await takePhotos(app, citation.id);
    await app.persistence.saveDraft({
      route: getDraftRoute(citation.id),
      kind: 'abatement',
      citationId: citation.id,
      values: { photos },
      photoFileNames: photos.map(({ fileName }) => fileName),
    });
  }),

  changeLeadDays: (app, choice) => app.persistence.updateSettings(() => ({ contestLeadDays: [choice % 10] })),

  lapseOrRenewPro(app, choice) {
    app.phone.billing.setEntitlement(choice % 2 === 0 ? 'free' : 'pro');
    return app.billing.checkEntitlement();
  },

  advanceDays: async (app, choice) => app.phone.clock.advanceTime((choice % 4) * MILLISECONDS_PER_DAY),

  deleteAllData: (app) => app.persistence.deleteAllData(),
} satisfies Record<string, UserAction>;

export type UserActionName = keyof typeof USER_ACTIONS;
