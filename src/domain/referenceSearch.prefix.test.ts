import { searchReference } from './referenceSearch';

// No bundled section extends 1910.23. These are listed first and as most cited, so that they win every tie.
jest.mock('./reference', () => {
  const reference = jest.requireActual<typeof import('./reference')>('./reference');
  const sections = ['1910.234', '1910.2345'];
  const articles = sections.map((section) => ({
    ...reference.findStandardArticle('1910.23'),
    id: `standard-${section}`,
    section,
  }));
  return {
    ...reference,
    REFERENCE_ARTICLES: [...articles, ...reference.REFERENCE_ARTICLES],
    MOST_CITED_SECTIONS: sections,
  };
});

function searchSections(query: string): (string | null)[] {
  return searchReference(query).map(({ section }) => section);
}

test.each(['1910.23', '29 CFR 1910.23(b)(9)', '§ 1910.23', '19100023 B09', '23'])(
  'ranks 1910.23 above every longer section for %j',
  (query) => {
    expect(searchSections(query).slice(0, 3)).toEqual(['1910.23', '1910.234', '1910.2345']);
  },
);

test('does not match 1910.23 for a longer section', () => {
  expect(searchSections('1910.234')).toEqual(['1910.234', '1910.2345']);
});
