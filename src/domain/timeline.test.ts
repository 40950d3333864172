import { buildCaseEvent, buildCitationRecord } from '../../dev/builders';
import { buildTimeline } from './timeline';

test('lists entries in date order, with a deadline last on its day', () => {
  const item = buildCitationRecord({ objection: 'Disputed', objectionRecordedOn: '2025-06-30' }, [
    { dueOn: '2025-07-14', completedOn: '2025-07-08' },
  ]);
  const contest = buildCaseEvent([item], { type: 'contest_sent', eventOn: '2025-07-22' });

  expect(buildTimeline([item], [contest]).map(({ kind }) => kind)).toEqual([
    'issued',
    'received',
    'objection',
    'abatement_completed',
    'abatement_due',
    'case_event',
    'deadline',
    'certification_due',
  ]);
});

test('lists the dates that items share once', () => {
  expect(buildTimeline([buildCitationRecord(), buildCitationRecord()], [])).toHaveLength(3);
});

test('omits the events of other items', () => {
  const otherEvent = buildCaseEvent([buildCitationRecord()]);

  expect(buildTimeline([buildCitationRecord()], [otherEvent]).map(({ kind }) => kind)).not.toContain(
    'case_event',
  );
});
