import { buildCaseEvent, buildCitationRecord, buildRecords } from '../../dev/builders';
import { t } from '../i18n';
import { addCalendarDays, toLocalInstant, toLocalIsoDate } from './isoDate';
import { type Abatement, type CaseEvent, DEFAULT_SETTINGS, type Settings } from './model';
import type { Records } from './records';
import { buildReminderSchedule, MAX_REMINDER_COUNT, type ScheduledReminder } from './reminderSchedule';

function buildSchedule(
  records: Records,
  settings: Partial<Settings> = {},
  now = toLocalInstant('2025-07-01'),
) {
  return buildReminderSchedule({ records, settings: { ...DEFAULT_SETTINGS, ...settings }, now }, t);
}

function listFireDates(schedule: ScheduledReminder[]) {
  return schedule.map(({ fireAt }) => toLocalIsoDate(new Date(fireAt)));
}

function buildAbatementRecords(abatements: Partial<Abatement>[]) {
  return buildRecords([buildCitationRecord({ contestStatus: 'not_contesting' }, abatements)]);
}

function buildEventRecords(events: Partial<CaseEvent>[]) {
  const item = buildCitationRecord({ contestStatus: 'filed' });
  return buildRecords([item], { caseEvents: events.map((overrides) => buildCaseEvent([item], overrides)) });
}

/** One federal citation with the deadline Tuesday 2025-07-22. */
const CONTEST_RECORDS = buildRecords([buildCitationRecord()]);
const CERTIFIED = { certifiedOn: '2025-07-01' };

describe('contest deadline', () => {
  test('fires at 09:00 local time 5, 2 and 1 working days before', () => {
    expect(buildSchedule(CONTEST_RECORDS).map(({ fireAt }) => fireAt)).toEqual(
      [15, 18, 21].map((day) => new Date(2025, 6, day, 9).toISOString()),
    );
  });

  test('skips a federal holiday when counting a lead', () => {
    const records = buildRecords([buildCitationRecord({ issuedOn: '2025-06-10', receivedOn: '2025-06-12' })]);

    expect(listFireDates(buildSchedule(records, { contestLeadDays: [1] }))).toEqual(['2025-07-03']);
  });

  test('counts calendar days when the state plan does', () => {
    const item = buildCitationRecord({ issuingAuthority: 'MN', contestDeadlineOverride: '2025-07-21' });

    expect(listFireDates(buildSchedule(buildRecords([item])))).toEqual([
      '2025-07-16',
      '2025-07-19',
      '2025-07-20',
    ]);
  });

  test('fires on the deadline for a lead of 0', () => {
    expect(buildSchedule(CONTEST_RECORDS, { contestLeadDays: [0] })).toMatchObject([
      { fireAt: new Date(2025, 6, 22, 9).toISOString(), body: expect.stringContaining('Due today') },
    ]);
  });

  test.each([
    { contestStatus: 'filed' },
    { contestStatus: 'not_contesting' },
    { outcome: 'withdrawn' },
  ] as const)('has no reminder with %o', (overrides) => {
    expect(buildSchedule(buildRecords([buildCitationRecord(overrides)]))).toEqual([]);
  });
});

describe('other dates', () => {
  test('reminds of an abatement in calendar days', () => {
    const records = buildAbatementRecords([{ dueOn: '2025-07-14', ...CERTIFIED }]);

    expect(listFireDates(buildSchedule(records))).toEqual(['2025-07-11', '2025-07-13']);
  });

  test('reminds only of the certification once the abatement is completed', () => {
    const records = buildAbatementRecords([{ dueOn: '2025-07-14', completedOn: '2025-07-01' }]);

    expect(buildSchedule(records, { abatementLeadDays: [1] })).toMatchObject([
      { targetType: 'certification', title: 'Certification due: Thu, Jul 24' },
    ]);
  });

  test('has no reminder for an abatement on hold', () => {
    expect(buildSchedule(buildAbatementRecords([{ isSuspended: true }]))).toEqual([]);
  });

  test.each([
    ['informal_conference', '2025-07-10', 'Informal conference: Thu, Jul 10', 'In 3 days'],
    ['hearing', '2025-07-10', 'Hearing: Thu, Jul 10', 'In 3 days'],
    ['complaint_served', '2025-07-01', 'Answer due: Tue, Jul 22', '3 days left'],
  ] as const)('reminds of the date that follows from %s', (type, eventOn, title, timeRemaining) => {
    expect(buildSchedule(buildEventRecords([{ type, eventOn }]), { abatementLeadDays: [3] })).toMatchObject([
      { targetType: 'case_event', title, body: `${timeRemaining} · Harbor St reroof` },
    ]);
  });

  test('stops reminding of the answer once it is sent', () => {
    const records = buildEventRecords([
      { type: 'complaint_served', eventOn: '2025-06-30' },
      { type: 'answer_sent', eventOn: '2025-07-01' },
    ]);

    expect(buildSchedule(records)).toEqual([]);
  });
});

describe('past leads', () => {
  test('includes a lead day until 09:00', () => {
    const schedule = buildSchedule(CONTEST_RECORDS, {}, new Date(2025, 6, 18, 8, 59, 59));

    expect(listFireDates(schedule)).toEqual(['2025-07-18', '2025-07-21']);
  });

  test('excludes a lead day from 09:00', () => {
    expect(listFireDates(buildSchedule(CONTEST_RECORDS, {}, new Date(2025, 6, 18, 9)))).toEqual([
      '2025-07-21',
    ]);
  });

  test('fires on the day when every lead has passed', () => {
    expect(listFireDates(buildSchedule(CONTEST_RECORDS, {}, new Date(2025, 6, 21, 10)))).toEqual([
      '2025-07-22',
    ]);
  });

  test('keeps the reminder on the day unchanged until it fires', () => {
    expect(buildSchedule(CONTEST_RECORDS, {}, new Date(2025, 6, 22, 8))).toEqual(
      buildSchedule(CONTEST_RECORDS, {}, new Date(2025, 6, 21, 10)),
    );
  });

  test('fires on the day when no lead is chosen', () => {
    expect(listFireDates(buildSchedule(CONTEST_RECORDS, { contestLeadDays: [] }))).toEqual(['2025-07-22']);
  });

  test('is empty from 09:00 on the deadline', () => {
    expect(buildSchedule(CONTEST_RECORDS, {}, new Date(2025, 6, 22, 9))).toEqual([]);
  });
});

describe('grouping', () => {
  test('sends one notification for the items of an inspection', () => {
    const records = buildRecords([buildCitationRecord(), buildCitationRecord({ itemNo: '2' })]);

    expect(buildSchedule(records, { contestLeadDays: [2] })).toMatchObject([
      { body: '2 working days left · Harbor St reroof · 2 items' },
    ]);
  });

  test('sends one notification per inspection with the same deadline', () => {
    const records = buildRecords([buildCitationRecord(), buildCitationRecord({ inspectionNo: '42' })]);

    expect(buildSchedule(records, { contestLeadDays: [2] })).toHaveLength(2);
  });

  test('sends one notification per deadline of an inspection', () => {
    const records = buildRecords([buildCitationRecord(), buildCitationRecord({ receivedOn: '2025-07-01' })]);

    expect(buildSchedule(records, { contestLeadDays: [2] })).toHaveLength(2);
  });

  test('does not depend on the order in which the items were loaded', () => {
    const items = [buildCitationRecord(), buildCitationRecord({ itemNo: '2' })];

    expect(buildSchedule(buildRecords([...items].reverse()))).toEqual(buildSchedule(buildRecords(items)));
  });
});

describe('text', () => {
  test('names the date, the site and the standard, and no penalty', () => {
    expect(buildSchedule(CONTEST_RECORDS)[0]).toMatchObject({
      title: 'Contest deadline: Tue, Jul 22',
      body: '5 working days left · Harbor St reroof · 1926.501(b)(13)',
    });
  });

  test('omits the site and the standard when the lock is on', () => {
    expect(buildSchedule(CONTEST_RECORDS, { lockEnabled: true })[0]).toMatchObject({
      title: 'Contest deadline: Tue, Jul 22',
      body: '5 working days left · Open CiteClock for details',
    });
  });

  test("marks a state plan's estimated deadline", () => {
    const records = buildRecords([buildCitationRecord({ issuingAuthority: 'MN' })]);

    expect(buildSchedule(records)[0]?.body).toContain('Earliest possible date');
  });
});

describe('limit', () => {
  function buildDailyAbatements(count: number) {
    return buildAbatementRecords(
      Array.from({ length: count }, (_, index) => ({
        dueOn: addCalendarDays('2025-07-02', index),
        ...CERTIFIED,
      })),
    );
  }

  test('adds no overflow reminder at the limit', () => {
    const schedule = buildSchedule(buildDailyAbatements(MAX_REMINDER_COUNT), { abatementLeadDays: [0] });

    expect(schedule.map(({ title }) => title)).toEqual(
      Array(MAX_REMINDER_COUNT).fill(expect.stringContaining('Abatement due')),
    );
  });

  test('asks to open the app in place of the first omitted reminder', () => {
    const schedule = buildSchedule(buildDailyAbatements(100), { abatementLeadDays: [0] });

    expect(schedule.slice(MAX_REMINDER_COUNT)).toMatchObject([
      {
        fireAt: new Date(2025, 7, 31, 9).toISOString(),
        title: 'Open CiteClock to keep your reminders',
        body: expect.stringContaining('Abatement due: Sun, Aug 31'),
      },
    ]);
  });

  test('keeps the early lead of a date that is due after the omitted reminders', () => {
    const dueDates = Array.from({ length: 100 }, (_, index) => addCalendarDays('2025-07-02', index));
    const abatementItem = buildCitationRecord(
      { contestStatus: 'filed' },
      dueDates.map((dueOn) => ({ dueOn, ...CERTIFIED })),
    );
    const contestItem = buildCitationRecord({
      issuingAuthority: 'MN',
      contestDeadlineOverride: '2025-09-05',
    });

    const schedule = buildSchedule(buildRecords([abatementItem, contestItem]), {
      abatementLeadDays: [0],
      contestLeadDays: [10],
    });

    expect(listFireDates(schedule.filter(({ targetType }) => targetType === 'contest'))).toEqual([
      '2025-08-26',
    ]);
  });

  test('keeps a contest deadline ahead of the other reminders of its day', () => {
    const abatementItems = Array.from({ length: 70 }, (_, index) =>
      buildCitationRecord({ inspectionNo: String(index), contestStatus: 'filed' }, [{ dueOn: '2025-07-18' }]),
    );

    expect(buildSchedule(buildRecords([...abatementItems, buildCitationRecord()]))[0]?.targetType).toBe(
      'contest',
    );
  });
});
