import { buildCitationRecord, buildRecords, createTestId } from '../../../dev/builders';
import { t } from '../../i18n';
import {
  type AbatementFormValues,
  buildBlankAbatementValues,
  createAbatementFormSchema,
  toAbatementInput,
} from './abatementForm';

const record = buildCitationRecord({ issuedOn: '2025-06-26' });
const records = buildRecords([record]);
const schema = createAbatementFormSchema(records, '2025-07-09', t);

function buildValues(overrides: Partial<AbatementFormValues>): AbatementFormValues {
  return {
    ...buildBlankAbatementValues(createTestId(), record.citation.id),
    action: 'Install anchors',
    ...overrides,
  };
}

function listInvalidFields(overrides: Partial<AbatementFormValues>) {
  return schema.safeParse(buildValues(overrides)).error?.issues.map(({ path }) => path[0]) ?? [];
}

test.each<[string, Partial<AbatementFormValues>, string]>([
  ['no citation', { citationId: null }, 'citationId'],
  ['a deleted citation', { citationId: createTestId() }, 'citationId'],
  ['a blank action', { action: ' \n' }, 'action'],
  ['an action of 1,001 characters', { action: 'a'.repeat(1001) }, 'action'],
  ['a proof of 2,001 characters', { proof: 'a'.repeat(2001) }, 'proof'],
  ['a future completion', { completedOn: '2025-07-10' }, 'completedOn'],
  ['a future certification', { certifiedOn: '2025-07-10' }, 'certifiedOn'],
  ['a future re-inspection', { reinspection: 'passed', reinspectedOn: '2025-07-10' }, 'reinspectedOn'],
])('rejects %s', (_description, overrides, expectedField) => {
  expect(listInvalidFields(overrides)).toEqual([expectedField]);
});

test('requires only a citation and an action', () => {
  expect(listInvalidFields({})).toEqual([]);
});

test('accepts a completion before the issue date', () => {
  expect(listInvalidFields({ completedOn: '2025-06-01' })).toEqual([]);
});

test('reports no error on a hidden date', () => {
  expect(listInvalidFields({ correctedDuringInspection: true, dueOn: '1999-01-01' })).toEqual([]);
});

test('a correction during the inspection has no due date and is done by the issue date', () => {
  const values = schema.parse(buildValues({ correctedDuringInspection: true, dueOn: '2025-07-14' }));

  expect(toAbatementInput(values, records)).toMatchObject({ dueOn: null, completedOn: '2025-06-26' });
});
