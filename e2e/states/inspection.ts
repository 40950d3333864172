import { SAMPLE_IDS } from '../../dev/sampleIds';
import { pickDate, tap, typeText } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

const INSPECTION = `/inspection/${SAMPLE_IDS.fallCitation}`;
const NEW_EVENT = `/event/new?citationId=${SAMPLE_IDS.fallCitation}&scope=inspection&scenario=sample`;
const CONFERENCE = `/event/${SAMPLE_IDS.conferenceEvent}`;

export const states: ScreenState[] = [
  { name: 'inspection', url: `${INSPECTION}?scenario=sample` },
  { name: 'inspection-contested', url: `${INSPECTION}?scenario=contested` },
  { name: 'inspection-mismatch', url: `${INSPECTION}?scenario=state` },
  { name: 'inspection-long', url: `${INSPECTION}?scenario=long` },
  {
    name: 'inspection-deadline-conflict',
    url: '/citation/new?scenario=sample&entitlement=pro',
    async prepare(page) {
      await typeText(page, 'Site', 'Harbor St reroof');
      await pickDate(page, 'Issue date', '2025-06-26');
      await pickDate(page, 'Received date', '2025-06-27');
      await typeText(page, 'Inspection number', '1760606');
      await typeText(page, 'Standard section', '1926.503(a)(1)');
      await tap(page, 'Serious');
      await typeText(page, 'Proposed penalty', '2,482');
      await tap(page, 'Save');
    },
  },
  {
    name: 'inspection-later-override',
    url: `/citation/${SAMPLE_IDS.fallCitation}/edit?scenario=state`,
    prepare: (page) => pickDate(page, 'Deadline on your paperwork', '2025-08-21'),
  },
  { name: 'event-complaint', url: NEW_EVENT, prepare: (page) => tap(page, 'Complaint served') },
  { name: 'event-contest', url: NEW_EVENT, prepare: (page) => tap(page, 'Contest sent') },
  { name: 'event-errors', url: NEW_EVENT, prepare: (page) => tap(page, 'Save') },
  {
    name: 'event-late-conference',
    url: `${CONFERENCE}?scenario=sample`,
    prepare: (page) => pickDate(page, 'Date', '2025-07-24'),
  },
  { name: 'event-long', url: `${CONFERENCE}?scenario=long` },
  { name: 'outcome', url: `/citation/${SAMPLE_IDS.ladderCitation}/outcome?scenario=contested` },
];
