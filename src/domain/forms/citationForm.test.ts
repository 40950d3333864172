import { buildCitation, buildSite } from '../../../dev/builders';
import { t } from '../../i18n';
import {
  type CitationFormValues,
  createCitationFormSchema,
  getDefaultIssuer,
  toCitationFormValues,
} from './citationForm';
import { shouldConfirmReceivedDate } from './sharedFields';

function buildValues(overrides: Partial<CitationFormValues>) {
  return { ...toCitationFormValues(buildCitation(), buildSite()), ...overrides };
}

function parseValues(overrides: Partial<CitationFormValues>) {
  return createCitationFormSchema('2025-07-09', t).safeParse(buildValues(overrides));
}

test.each([
  ['siteName', '  Harbor   St ', 'Harbor St'],
  ['inspectionNo', ' #1760606 ', '1760606'],
  ['inspectionNo', 'Inspection Number: 1760606.015', '1760606.015'],
  ['citationNo', 'Citation 01', '1'],
  ['inspectionNo', 'Insp. No. 1760606', '1760606'],
  ['inspectionNo', '1 760 606', '1760606'],
  ['inspectionNo', '1,760,606', '1760606'],
  ['inspectionNo', '\u202A1760606\u202C', '1760606'],
  ['itemNo', 'Item 2 A', '2a'],
  ['itemNo', '2(a)', '2a'],
  ['itemNo', '2.', '2'],
  ['standardSection', 'Section 5(a)(1) of the Occupational Safety and Health Act of 1970', 'Section 5(a)(1)'],
  ['objection', ' One\r\nTwo\n', 'One\nTwo'],
])('normalizes %s %j to %j', (field, text, expectedText) => {
  expect(parseValues({ [field]: text }).data).toMatchObject({ [field]: expectedText });
});

test.each([
  ['siteName', '   ', 'Enter the site.'],
  ['siteName', 'x'.repeat(81), 'Too long. Use at most 80 characters.'],
  ['receivedOn', '2025-07-10', "This date can't be in the future."],
  ['receivedOn', '2025-06-25', "The received date can't be before the issue date."],
  ['issuedOn', '2009-12-31', 'Choose a date from 2010 to 2060.'],
  ['issuingAuthority', null, 'Choose who issued the citation.'],
  ['proposedPenalty', '-5', "The amount can't be negative."],
  ['abatementDueOn', '2025-06-01', "This date can't be before the issue date."],
])('rejects %s %j', (field, value, message) => {
  expect(parseValues({ [field]: value }).error?.issues).toMatchObject([{ path: [field], message }]);
});

test('ignores the hidden abatement date of an item corrected during inspection', () => {
  const { data } = parseValues({ abatementDueOn: '2025-06-01', correctedDuringInspection: true });

  expect(data).toMatchObject({ abatementDueOn: null });
});

test.each([
  ['TX', 'federal'],
  ['NY', 'federal'],
  ['MN', null],
])('the default issuer in %s is %s', (stateCode, expectedIssuer) => {
  expect(getDefaultIssuer(stateCode)).toBe(expectedIssuer);
});

test.each([
  ['2025-07-07', false],
  ['2025-07-06', true],
])('an untouched received date with issuedOn %s needs confirmation: %s', (issuedOn, expected) => {
  expect(
    shouldConfirmReceivedDate(
      buildValues({ issuedOn, receivedOn: '2025-07-09', isReceivedOnConfirmed: false }),
    ),
  ).toBe(expected);
});
