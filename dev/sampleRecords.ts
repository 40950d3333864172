import { addCalendarDays, type IsoDate, toLocalInstant } from '../src/domain/isoDate';
import { type Citation, MAX_LENGTHS, MAX_PENALTY_CENTS } from '../src/domain/model';
import type { Records } from '../src/domain/records';
import { buildCaseEvent, buildCitationRecord, buildRecords, buildSite } from './builders';
import { SAMPLE_IDS } from './sampleIds';

const harborSite = buildSite({ id: SAMPLE_IDS.harborSite, address: '214 Harbor St\nGalveston, TX 77550' });
const shopSite = buildSite({ id: SAMPLE_IDS.shopSite, name: 'Main shop' });

function buildPacket(siteId: string, receivedOn: IsoDate): Partial<Citation> {
  return { siteId, issuedOn: addCalendarDays(receivedOn, -4), receivedOn };
}

/** Two inspections: one inside its contest window, with photos and a conference, and one past it. */
export function buildSampleRecords(today: IsoDate): Records {
  const getDate = (offset: number): IsoDate => addCalendarDays(today, offset);
  const getInstant = (offset: number): string => toLocalInstant(getDate(offset), 10).toISOString();
  const packet = buildPacket(harborSite.id, getDate(-9));
  const fall = buildCitationRecord(
    {
      ...packet,
      id: SAMPLE_IDS.fallCitation,
      description: 'Two employees were laying shingles on a 14-foot roof without fall protection.',
      objection: 'Harnesses were issued that morning and the crew had signed the fall protection plan.',
      objectionRecordedOn: getDate(-9),
    },
    [
      { id: SAMPLE_IDS.anchorAbatement, dueOn: getDate(5) },
      { action: 'Retrain the crew', dueOn: getDate(26) },
    ],
    [
      { takenAt: getInstant(-8), caption: 'Rear slope, as cited' },
      { takenAt: getInstant(-8), takenAtSource: 'import' },
    ],
  );
  const ladder = buildCitationRecord(
    {
      ...packet,
      id: SAMPLE_IDS.ladderCitation,
      itemNo: '2',
      standardSection: '1926.1053(b)(1)',
      classification: 'repeat',
      proposedPenaltyCents: 331_000,
    },
    [
      {
        id: SAMPLE_IDS.ladderAbatement,
        action: 'Replace short ladder',
        dueOn: getDate(5),
        completedOn: getDate(-7),
        proof: 'Invoice 4417 for a 24-foot extension ladder.',
        reinspection: 'passed',
        reinspectedOn: getDate(-2),
      },
    ],
    [
      {
        ownerType: 'abatement',
        ownerId: SAMPLE_IDS.ladderAbatement,
        takenAt: getInstant(-7),
        caption: 'New ladder',
      },
    ],
  );
  const hazard = buildCitationRecord(
    {
      ...buildPacket(shopSite.id, getDate(-43)),
      id: SAMPLE_IDS.hazardCitation,
      inspectionNo: null,
      citationNo: null,
      itemNo: null,
      standardSection: '1910.1200(e)(1)',
      classification: 'other',
      proposedPenaltyCents: 0,
    },
    [
      { id: SAMPLE_IDS.programAbatement, action: 'Write hazard program', dueOn: getDate(-1) },
      {
        action: 'Label solvent drums',
        dueOn: getDate(-25),
        completedOn: getDate(-27),
        certifiedOn: getDate(-24),
        reinspection: 'failed',
        reinspectedOn: getDate(-6),
      },
    ],
  );
  const conference = buildCaseEvent([fall, ladder], {
    id: SAMPLE_IDS.conferenceEvent,
    type: 'informal_conference',
    eventOn: getDate(6),
  });
  return buildRecords([fall, ladder, hazard], { sites: [harborSite, shopSite], caseEvents: [conference] });
}

/** One inspection after its contest: an item on hold with an answer due, one amended and one withdrawn. */
export function buildContestedRecords(today: IsoDate): Records {
  const getDate = (offset: number): IsoDate => addCalendarDays(today, offset);
  const packet: Partial<Citation> = {
    ...buildPacket(harborSite.id, getDate(-50)),
    contestStatus: 'filed',
    contestScope: ['violation', 'penalty'],
  };
  const fall = buildCitationRecord(
    { ...packet, id: SAMPLE_IDS.fallCitation, classification: 'willful', proposedPenaltyCents: 4_965_000 },
    [{ id: SAMPLE_IDS.anchorAbatement, dueOn: getDate(-20), isSuspended: true }],
  );
  const ladder = buildCitationRecord(
    {
      ...packet,
      id: SAMPLE_IDS.ladderCitation,
      citationNo: '2',
      standardSection: '1926.1053(b)(1)',
      outcome: 'amended',
      finalPenaltyCents: 250_000,
      finalClassification: 'other',
    },
    [
      {
        id: SAMPLE_IDS.ladderAbatement,
        action: 'Replace short ladder',
        dueOn: getDate(4),
        completedOn: getDate(-30),
      },
    ],
  );
  const hazard = buildCitationRecord({
    ...packet,
    id: SAMPLE_IDS.hazardCitation,
    citationNo: '2',
    itemNo: '2',
    standardSection: '1910.1200(e)(1)',
    outcome: 'withdrawn',
  });
  const items = [fall, ladder, hazard];
  const caseEvents = [
    buildCaseEvent(items, { type: 'posted', eventOn: getDate(-50) }),
    buildCaseEvent(items, {
      type: 'contest_sent',
      eventOn: getDate(-35),
      note: 'Certified mail 7020 1810 0001 2345 6789',
    }),
    buildCaseEvent([fall], { type: 'complaint_served', eventOn: getDate(-12) }),
    buildCaseEvent([ladder, hazard], { type: 'settlement', eventOn: getDate(-3) }),
  ];
  return buildRecords(items, { sites: [harborSite], caseEvents });
}

/** A Minnesota-issued inspection whose two items have different received dates, and a California-issued item. */
export function buildStateRecords(today: IsoDate): Records {
  const plantSite = buildSite({ id: SAMPLE_IDS.plantSite, name: 'Duluth plant', stateCode: 'MN' });
  const yardSite = { ...shopSite, name: 'Fresno yard', stateCode: 'CA' };
  const packet = { ...buildPacket(plantSite.id, addCalendarDays(today, -16)), issuingAuthority: 'MN' };
  const items = [
    buildCitationRecord({ ...packet, id: SAMPLE_IDS.fallCitation, standardSection: '1910.147(c)(4)(i)' }),
    buildCitationRecord({
      ...packet,
      id: SAMPLE_IDS.ladderCitation,
      itemNo: '2',
      receivedOn: addCalendarDays(today, -14),
      standardSection: '1910.212(a)(1)',
    }),
    buildCitationRecord({
      ...buildPacket(yardSite.id, addCalendarDays(today, -23)),
      id: SAMPLE_IDS.hazardCitation,
      inspectionNo: '1802211',
      issuingAuthority: 'CA',
      standardSection: '8 CCR 3395(i)',
    }),
  ];
  return buildRecords(items, { sites: [plantSite, yardSite] });
}

function fillText(sentence: string, length: number): string {
  return ''.padEnd(length - 1, sentence).concat('.');
}

/** One citation with every text at its maximum length. */
export function buildLongRecords(today: IsoDate): Records {
  const site = {
    ...harborSite,
    name: fillText('Northwest Consolidated Warehousing and Distribution ', MAX_LENGTHS.siteName),
  };
  const sentence = 'The guardrail on the mezzanine above the loading dock was removed for a delivery. ';
  const item = buildCitationRecord(
    {
      ...buildPacket(site.id, addCalendarDays(today, -20)),
      id: SAMPLE_IDS.fallCitation,
      inspectionNo: '1'.repeat(MAX_LENGTHS.inspectionNo),
      citationNo: '1'.repeat(MAX_LENGTHS.itemNo),
      itemNo: '2'.repeat(MAX_LENGTHS.itemNo),
      inspector: fillText('Wolfeschlegelsteinhausenbergerdorff ', MAX_LENGTHS.inspector),
      standardSection: '1926.405(a)(2)(ii)(E)(1)(iii)(A)(2)(iv)a',
      classification: 'other',
      proposedPenaltyCents: MAX_PENALTY_CENTS - 1,
      description: fillText(sentence, MAX_LENGTHS.description),
      objection: fillText(sentence, MAX_LENGTHS.objection),
      objectionRecordedOn: today,
      contestStatus: 'informal_conference',
    },
    [
      {
        id: SAMPLE_IDS.anchorAbatement,
        action: fillText(sentence, MAX_LENGTHS.action),
        proof: fillText(sentence, MAX_LENGTHS.proof),
        dueOn: addCalendarDays(today, -3),
      },
    ],
    [{ caption: fillText(sentence, MAX_LENGTHS.caption) }],
  );
  const note = buildCaseEvent([item], {
    id: SAMPLE_IDS.conferenceEvent,
    eventOn: today,
    note: fillText(sentence, MAX_LENGTHS.eventNote),
  });
  return buildRecords([item], { sites: [site], caseEvents: [note] });
}
