import { addCalendarDays, type IsoDate } from '../src/domain/isoDate';
import { type CitationRecord, CLASSIFICATIONS, type Site } from '../src/domain/model';
import type { Records } from '../src/domain/records';
import { buildCaseEvent, buildCitationRecord, buildRecords, buildSite, createTestId } from './builders';

const ITEMS_PER_INSPECTION = 4;
const SITE_KINDS = ['warehouse', 'shop', 'yard', 'plant'];
const STREETS = ['Harbor St', 'Mill Rd', 'Lakeview', 'Depot Ave', 'Canal St'];
const VIOLATIONS = [
  ['1926.501(b)(13)', 'Employees on a residential roof had no fall protection.', 'Install roof anchors'],
  ['1926.1053(b)(1)', 'A ladder did not extend three feet above the landing.', 'Replace short ladder'],
  ['1910.1200(e)(1)', 'There was no written hazard communication program.', 'Write hazard program'],
  ['1910.147(c)(4)(i)', 'No energy control procedure existed for the press.', 'Write lockout procedure'],
  ['1910.178(l)(1)(i)', 'A forklift operator had not been evaluated.', 'Evaluate forklift operators'],
  ['1910.212(a)(1)', 'The rotating parts of a lathe were unguarded.', 'Fit a chuck guard'],
  ['1910.134(e)(1)', 'Respirator users had no medical evaluation.', 'Book medical evaluations'],
] as const;

function pickItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function buildItem(index: number, sites: Site[], today: IsoDate): CitationRecord {
  const inspectionIndex = Math.floor(index / ITEMS_PER_INSPECTION);
  const receivedOn = addCalendarDays(today, -2 - inspectionIndex * 4);
  const [standardSection, description, action] = pickItem(VIOLATIONS, index);
  const abatements = [action, 'Retrain the crew', 'Inspect the other work areas'].map((text, position) => {
    const dueOn = addCalendarDays(receivedOn, 14 + position * 20);
    const isClosed = dueOn < today && (index + position) % 25 !== 0;
    return {
      action: text,
      dueOn,
      completedOn: isClosed ? dueOn : null,
      certifiedOn: isClosed ? dueOn : null,
    };
  });
  return buildCitationRecord(
    {
      siteId: pickItem(sites, inspectionIndex).id,
      inspectionNo: String(1_760_000 + inspectionIndex),
      itemNo: String((index % ITEMS_PER_INSPECTION) + 1),
      issuedOn: addCalendarDays(receivedOn, -3),
      receivedOn,
      standardSection,
      description,
      classification: pickItem(CLASSIFICATIONS, inspectionIndex + 1),
      proposedPenaltyCents: (index % 9) * 165_500,
    },
    abatements,
  );
}

/** Returns `citationCount` citations with three abatements each, in inspections that go back from `today`. */
export function buildGeneratedRecords(
  today: IsoDate,
  size: { citationCount: number; siteCount: number },
): Records {
  const sites = Array.from({ length: size.siteCount }, (_, index) =>
    buildSite({ id: createTestId(), name: `${pickItem(STREETS, index)} ${pickItem(SITE_KINDS, index)}` }),
  );
  const items = Array.from({ length: size.citationCount }, (_, index) => buildItem(index, sites, today));
  const caseEvents = items
    .filter((_, index) => index % ITEMS_PER_INSPECTION === 0)
    .map((item) => buildCaseEvent([item], { type: 'posted', eventOn: item.citation.receivedOn }));
  return buildRecords(items, { sites, caseEvents });
}
