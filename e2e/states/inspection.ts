import { SAMPLE_IDS } from '../../dev/sampleIds';
import { pickDate, tap } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

const INSPECTION = `/inspection/${SAMPLE_IDS.fallCitation}`;
const NEW_EVENT = `/event/new?citationId=${SAMPLE_IDS.fallCitation}&scope=inspection&scenario=sample`;
const CONFERENCE = `/event/${SAMPLE_IDS.conferenceEvent}`;

export const states: ScreenState[] = [
  { name: 'inspection', url: `${INSPECTION}?scenario=sample` },
  { name: 'inspection-contested', url: `${INSPECTION}?scenario=contested` },
  { name: 'inspection-mismatch', url: `${INSPECTION}?scenario=state` },
  { name: 'inspection-long', url: `${INSPECTION}?scenario=long` },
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
