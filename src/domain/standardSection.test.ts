import { normalizeStandardSection, parseSectionNumber } from './standardSection';

const GENERAL_DUTY_SENTENCE = 'Section 5(a)(1) of the Occupational Safety and Health Act of 1970';

describe('parseSectionNumber', () => {
  test.each([
    '1926.501',
    '  1926.501\n',
    '29 CFR 1926.501(b)(13)',
    '29cfr1926.501',
    '29 C.F.R.1926.501(B)(13):',
    '§ 1926.501',
    '§1926.501 (b) (13)',
    '29\u00A0CFR\u00A01926.501',
    '1926 . 501',
    '1926 501',
    '1926,501',
    '1926-501',
    '1926.0501',
    '19260501 B13',
    '19260501B13',
  ])('reads %j as 1926.501', (text) => {
    expect(parseSectionNumber(text)).toBe('1926.501');
  });

  test.each([
    '5(a)(1)',
    'Section 5(A)(1)',
    'Sec.5 (a) (1)',
    '5a1',
    '5A0001',
    'OSH ACT of 1970 Section (5)(a)(1)',
    '29 USC 654(a)(1)',
    'general duty clause',
    GENERAL_DUTY_SENTENCE,
  ])('reads %j as the General Duty Clause', (text) => {
    expect(parseSectionNumber(text)).toBe('5(a)(1)');
  });

  test('keeps the trailing zeros of a section', () => {
    expect(parseSectionNumber('19101200 E01')).toBe('1910.1200');
  });

  test('does not read a CFR paragraph as the General Duty Clause', () => {
    expect(parseSectionNumber('1910.5(a)(1)')).toBe('1910.5');
  });

  test('returns the first of two standards', () => {
    expect(parseSectionNumber(`${GENERAL_DUTY_SENTENCE}. See also 29 CFR 1910.147.`)).toBe('5(a)(1)');
  });

  test.each([
    '',
    'ladders',
    '1926',
    '1926.',
    '1926.50113',
    'T8 CCR 3395(a)(1)',
    'WAC 296-155-24611',
    'Minn. Stat. 182.653, general duty',
  ])('returns null for %j', (text) => {
    expect(parseSectionNumber(text)).toBeNull();
  });
});

describe('normalizeStandardSection', () => {
  test.each([
    GENERAL_DUTY_SENTENCE,
    'OSH ACT of 1970 Section (5)(a)(1):\nThe employer did not furnish employment',
    'General Duty Clause of the Occupational Safety and Health Act of 1970',
    'The employer did not furnish a place of employment free from recognized hazards',
  ])('shortens %j', (text) => {
    expect(normalizeStandardSection(text)).toBe('Section 5(a)(1)');
  });

  test.each([
    '29 CFR 1926.501(b)(13) ',
    'Section 5(a)(1) heat ',
    '29 CFR 1926.25(a)(1): debris was not cleared from work areas',
  ])('leaves %j unchanged', (text) => {
    expect(normalizeStandardSection(text)).toBe(text);
  });
});
