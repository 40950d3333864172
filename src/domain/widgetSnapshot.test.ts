import { buildCaseEvent, buildCitationRecord, buildRecords } from '../../dev/builders';
import { t } from '../i18n';
import { addCalendarDays } from './isoDate';
import type { Abatement } from './model';
import { EMPTY_RECORDS, type Records } from './records';
import {
  buildWidgetSnapshot,
  getWidgetEntry,
  SNAPSHOT_DAY_COUNT,
  type WidgetSnapshotInput,
} from './widgetSnapshot';

const TODAY = '2025-07-09';

function buildSnapshot(records: Records, overrides: Partial<WidgetSnapshotInput> = {}) {
  return buildWidgetSnapshot(
    { records, today: TODAY, entitlement: 'pro', hasUnreadableRecords: false, ...overrides },
    t,
  );
}

function getEntry(records: Records, day = TODAY) {
  return getWidgetEntry(buildSnapshot(records), day);
}

function buildAbatementRecords(...abatements: Partial<Abatement>[]): Records {
  return buildRecords([buildCitationRecord({ contestStatus: 'not_contesting' }, abatements)]);
}

describe('contest deadline', () => {
  const record = buildCitationRecord();
  const records = buildRecords([record]);

  test('counts working days and links to the citation', () => {
    expect(getEntry(records)).toEqual({
      primary: {
        label: 'Contest deadline',
        headline: 'Tue, Jul 22',
        detail: '9 working days left',
        summary: 'Contest Jul 22',
        ringText: '9',
        segmentCount: 15,
        remainingSegmentCount: 9,
        urgency: 'normal',
        accessibilityLabel: 'Contest deadline, Tue, Jul 22, 9 working days left',
        url: `citeclock:///citation/${record.citation.id}`,
      },
      secondary: null,
    });
  });

  test('is due today on the deadline', () => {
    expect(getEntry(records, '2025-07-22').primary).toMatchObject({
      detail: 'Due today',
      summary: 'Contest today',
      urgency: 'critical',
    });
  });

  test('moves on to the next deadline when one passes', () => {
    const later = buildCitationRecord({ receivedOn: '2025-07-07' });

    expect(getEntry(buildRecords([later, record]), '2025-07-23').primary).toMatchObject({
      headline: 'Mon, Jul 28',
      detail: '3 working days left',
    });
  });

  test('leaves nothing due once it has closed', () => {
    expect(getEntry(records, '2025-07-23').primary.headline).toBe('Nothing due');
  });

  test("a state plan's estimate is labelled, and is not reported as closed", () => {
    const stateRecords = buildRecords([buildCitationRecord({ issuingAuthority: 'MN' })]);

    expect(getEntry(stateRecords, '2025-08-15').primary).toMatchObject({
      label: 'Earliest deadline',
      detail: 'May be closed',
    });
  });
});

describe('abatement and other dates', () => {
  test('the next abatement accompanies the contest deadline and links to its editor', () => {
    const record = buildCitationRecord({}, [{ dueOn: '2025-07-30' }, { dueOn: '2025-07-14' }]);

    expect(getEntry(buildRecords([record])).secondary).toMatchObject({
      summary: 'Abatement Jul 14',
      detail: '5 days left',
      url: `citeclock:///correction/${record.abatements[1]?.id}`,
    });
  });

  test('an overdue abatement comes before an upcoming one', () => {
    expect(getEntry(buildAbatementRecords({ dueOn: '2025-07-10' }, { dueOn: '2025-07-08' }))).toMatchObject({
      primary: {
        label: 'Abatement overdue',
        headline: 'Tue, Jul 8',
        detail: '1 day late',
        urgency: 'critical',
      },
      secondary: { summary: 'Abatement Jul 10' },
    });
  });

  test('an abatement stays overdue to the end of the snapshot', () => {
    const lastDay = addCalendarDays(TODAY, SNAPSHOT_DAY_COUNT);

    expect(getEntry(buildAbatementRecords({ dueOn: TODAY }), lastDay).primary.detail).toBe('90 days late');
  });

  test('an overdue certification is shown', () => {
    const records = buildAbatementRecords({ dueOn: '2025-06-27', completedOn: '2025-06-27' });

    expect(getEntry(records).primary.label).toBe('Certification overdue');
  });

  test('an abatement on hold is not shown', () => {
    expect(getEntry(buildAbatementRecords({ dueOn: '2025-07-01', isSuspended: true })).primary.headline).toBe(
      'Nothing due',
    );
  });

  test('a hearing is shown until its day and never as overdue', () => {
    const record = buildCitationRecord({ contestStatus: 'filed' });
    const hearing = buildCaseEvent([record], { type: 'hearing', eventOn: '2025-08-01' });
    const records = buildRecords([record], { caseEvents: [hearing] });

    expect(getEntry(records, '2025-08-01').primary).toMatchObject({
      summary: 'Hearing today',
      url: `citeclock:///event/${hearing.id}`,
    });
    expect(getEntry(records, '2025-08-02').primary.headline).toBe('Nothing due');
  });
});

describe('messages', () => {
  const records = buildRecords([buildCitationRecord({}, [{}])]);

  test('nothing due does not expire', () => {
    expect(getEntry(EMPTY_RECORDS, '2030-01-01').primary.headline).toBe('Nothing due');
  });

  test('the free tier has an invitation and no dates', () => {
    expect(buildSnapshot(records, { entitlement: 'free' })).toEqual({
      entries: {},
      fallback: {
        primary: expect.objectContaining({ detail: 'Open CiteClock to get Pro' }),
        secondary: null,
      },
    });
  });

  test('a day after the snapshot asks to open the app', () => {
    expect(getEntry(records, addCalendarDays(TODAY, SNAPSHOT_DAY_COUNT + 1)).primary.headline).toBe(
      'Open CiteClock',
    );
  });

  test('an unreadable record replaces nothing due', () => {
    expect(buildSnapshot(EMPTY_RECORDS, { hasUnreadableRecords: true }).fallback.primary.headline).toBe(
      'Check records',
    );
  });

  test('an unreadable record is noted under a lone date', () => {
    const snapshot = buildSnapshot(buildRecords([buildCitationRecord()]), { hasUnreadableRecords: true });

    expect(getWidgetEntry(snapshot, TODAY).secondary?.summary).toBe('Check records');
  });
});

test('has an entry for yesterday, which travel across time zones can make the local date', () => {
  expect(getEntry(buildRecords([buildCitationRecord()]), '2025-07-08').primary.detail).toBe(
    '10 working days left',
  );
});

test('a date years away does not enlarge the snapshot or the ring', () => {
  const record = buildCitationRecord({ issuingAuthority: 'MN', contestDeadlineOverride: '2060-12-31' });

  const snapshot = buildSnapshot(buildRecords([record]));

  expect(Object.keys(snapshot.entries)).toHaveLength(SNAPSHOT_DAY_COUNT + 2);
  expect(getWidgetEntry(snapshot, TODAY).primary).toMatchObject({
    headline: 'Fri, Dec 31, 2060',
    segmentCount: 30,
  });
});

test('names no site, standard, penalty or corrective action', () => {
  const snapshot = buildSnapshot(buildRecords([buildCitationRecord({}, [{}])]));

  expect(JSON.stringify(snapshot)).not.toMatch(/Harbor|1926|6,?620|anchors/);
});
