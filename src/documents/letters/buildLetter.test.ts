import { buildSampleInspection, buildSampleLetter, SAMPLE_PROFILE } from '../../../dev/sampleDocuments';
import { buildCitationRecord, buildSite } from '../../../dev/builders';
import { readDocumentText } from '../../../tests/support/documentText';
import { type Citation, DEFAULT_SETTINGS } from '../../domain/model';
import { countFillInMarkers, listPhotos } from '../content';
import { type LetterInput, LETTER_TYPES, type LetterType } from './letterInput';

function buildItemLetter(
  type: LetterType,
  citation: Partial<Citation>,
  overrides: Partial<LetterInput> = {},
) {
  const items = [buildCitationRecord(citation, [{ completedOn: '2025-07-08' }])];
  return buildSampleLetter(
    type,
    { site: buildSite({ areaOfficeAddress: '1 Main St' }), items, caseEvents: [] },
    overrides,
  );
}

function readItemLetter(...args: Parameters<typeof buildItemLetter>) {
  return readDocumentText(buildItemLetter(...args));
}

describe.each(LETTER_TYPES)('every letter: %s', (type) => {
  test('names the employer, the area office and the inspection', () => {
    const text = readItemLetter(type, {});

    expect(text).toContain('Harbor Roofing LLC 410 Commerce Way, Houston, TX 77002');
    expect(text).toContain(
      'Area Director U.S. Department of Labor Occupational Safety and Health Administration 1 Main St',
    );
    expect(text).toContain('Inspection number 1760606');
  });

  test('leaves the signature and its date blank', () => {
    expect(readItemLetter(type, {})).toContain(
      'Sincerely, Signature of employer or authorized representative Date signed Dana Whitfield',
    );
  });

  test('prints and counts one marker for each missing value', () => {
    const letter = buildItemLetter(
      type,
      { inspectionNo: null, citationNo: null, itemNo: null },
      { profile: DEFAULT_SETTINGS.employerProfile, recipientAddress: '' },
    );

    expect(readDocumentText(letter).match(/\[fill in\]/g)).toHaveLength(9);
    expect(countFillInMarkers(letter)).toBe(9);
  });

  test('cites no federal rule for a state citation', () => {
    expect(readItemLetter(type, { issuingAuthority: 'OR' })).not.toMatch(/CFR|U\.S\.|1903|Area Director/);
  });

  test('prints a business name that looks like a template as it was entered', () => {
    const businessName = 'A $& {{employer}} $t(common.save)';

    const text = readItemLetter(type, {}, { profile: { ...SAMPLE_PROFILE, businessName } });

    expect(text).toContain(`Dear Area Director: ${businessName} `);
  });

  test('omits the objection by default', () => {
    expect(readItemLetter(type, { objection: 'We were tied off.' })).not.toContain('tied off');
  });
});

describe('notice of contest', () => {
  test('says that the employer contests', () => {
    expect(readItemLetter('contest', {})).toContain(
      'Harbor Roofing LLC contests the Citation and Notification of Penalty',
    );
  });

  test('contests every ground of an item with none recorded', () => {
    expect(readItemLetter('contest', {})).toContain(
      'contests the alleged violation and its classification, the proposed penalty, and the abatement date.',
    );
  });

  test('contests only the recorded grounds', () => {
    expect(readItemLetter('contest', { contestScope: ['penalty'] })).toContain(
      'The employer contests the proposed penalty.',
    );
  });

  test('includes the objection on request', () => {
    expect(
      readItemLetter('contest', { objection: 'We were tied off.' }, { includesObjections: true }),
    ).toContain('We were tied off.');
  });

  test('is addressed to the recipient that the state plan names', () => {
    expect(readItemLetter('contest', { issuingAuthority: 'CA' })).toContain(
      'Safety and Health Appeals Board',
    );
  });

  test('has a readable file name', () => {
    expect(buildItemLetter('contest', {}).fileName).toBe(
      'Notice of Contest - Harbor St reroof - 2025-07-09.pdf',
    );
  });
});

describe('informal conference request', () => {
  test('mentions a contest only to say that it is not one', () => {
    const text = readItemLetter('conference', { contestStatus: 'contesting', contestScope: ['violation'] });

    expect(text.replace('It is not a notice of contest', '')).not.toMatch(/contest/i);
  });

  test('includes the objection on request', () => {
    expect(
      readItemLetter('conference', { objection: 'We were tied off.' }, { includesObjections: true }),
    ).toContain('We were tied off.');
  });

  test('omits an objection that could be read as a contest', () => {
    expect(
      readItemLetter('conference', { objection: 'We contest this.' }, { includesObjections: true }),
    ).not.toContain('We contest');
  });

  test('asks for a time before the deadline', () => {
    expect(readItemLetter('conference', {})).toContain('arrange a time before July 22, 2025.');
  });

  test('states no deadline that is only an estimate', () => {
    expect(readItemLetter('conference', { issuingAuthority: 'OR' })).toContain(
      'arrange the earliest time available.',
    );
  });
});

describe('abatement certification', () => {
  test('gives the date and method of abatement under the citation and item numbers', () => {
    expect(readItemLetter('certification', {})).toContain(
      'Citation 1, Item 1 · 29 CFR 1926.501(b)(13) Date corrected July 8, 2025 Method Install roof anchors',
    );
  });

  test('gives no date for a correction made during the inspection', () => {
    const items = [buildCitationRecord({}, [{ correctedDuringInspection: true, completedOn: '2025-06-26' }])];

    const letter = buildSampleLetter('certification', { site: buildSite(), items, caseEvents: [] });

    expect(readDocumentText(letter)).toContain('Date corrected Corrected during inspection Method');
  });

  test('states that employees were informed and that the information is accurate', () => {
    expect(readItemLetter('certification', {})).toContain(
      'Affected employees and their representatives have been informed of the abatement. I attest that the information in this document is accurate.',
    );
  });

  test('admits no violation', () => {
    expect(readItemLetter('certification', {})).toContain('This letter admits no violation.');
  });

  test('attaches the photos of the correction but not of the cited condition', () => {
    const { blocks } = buildSampleLetter('certification', buildSampleInspection());

    expect(listPhotos(blocks).map(({ fileName }) => fileName)).toEqual(['guardrail.jpg', 'scaffold.jpg']);
  });
});
