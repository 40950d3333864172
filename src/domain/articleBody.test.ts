import { parseArticleBody } from './articleBody';

const buildPlainSpans = (text: string) => [{ text, isBold: false }];

test('parses a heading', () => {
  expect(parseArticleBody('## Where')).toEqual([{ kind: 'heading', text: 'Where' }]);
});

test('splits a paragraph at its bold text', () => {
  const spans = [
    { text: 'Post it', isBold: true },
    { text: ' today.', isBold: false },
  ];

  expect(parseArticleBody('**Post it** today.')).toEqual([{ kind: 'paragraph', spans }]);
});

test.each([
  ['- One\n- Two', false],
  ['1. One\n2. Two', true],
])('joins the items of %j into one list', (body, isNumbered) => {
  expect(parseArticleBody(body)).toEqual([
    { kind: 'list', isNumbered, items: [buildPlainSpans('One'), buildPlainSpans('Two')] },
  ]);
});

test('ends a list at a paragraph', () => {
  const kinds = parseArticleBody('- One\nText\n- Two').map(({ kind }) => kind);

  expect(kinds).toEqual(['list', 'paragraph', 'list']);
});

test('joins adjacent links into one block', () => {
  const links = [
    { label: 'Call', url: 'tel:1-800-321-6742' },
    { label: 'Read', url: 'https://www.osha.gov' },
  ];

  expect(parseArticleBody('[Call](tel:1-800-321-6742)\n[Read](https://www.osha.gov)')).toEqual([
    { kind: 'links', links },
  ]);
});

test('does not read a leading section number as a list marker', () => {
  expect(parseArticleBody('1926.501 applies.')[0]?.kind).toBe('paragraph');
});
