import { MOST_CITED_SECTIONS, REFERENCE_ARTICLES, type ReferenceArticle } from './reference';
import { parseSectionNumber } from './standardSection';

/** The score of one query term, by the best field that contains it. */
const FIELD_SCORES = { identifier: 40, title: 10, keywords: 6, subtitle: 4, body: 2 };

/** Added when the whole query equals an identifier, the title or one keyword. */
const PHRASE_SCORE = 10;

/** Less than the difference between any two fields, so it only orders equally good matches. */
const MOST_CITED_SCORE = 1;

const STOP_WORDS = new Set(
  '29 cfr a an and are can do for how i in is it my of on or section the to what when'.split(' '),
);

interface IndexEntry {
  article: ReferenceArticle;
  /** The words of all fields, each preceded by a space. */
  text: string;
  /** The fields other than the body, in the same format, highest score first. */
  fields: { text: string; score: number }[];
  phraseKeys: Set<string>;
  baseScore: number;
}

let searchIndex: IndexEntry[] | undefined;

/** Splits `text` into lower-case words. A number such as `1926.501` is one word. */
function splitWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/['\u2019,]/g, '')
      .match(/\d+\.\d+|[a-z\d]+/g) ?? []
  );
}

/** Returns the prefix that the singular and the plural of `word` share. */
function getStem(word: string): string {
  if (word.length <= 3) return word;
  return word.replace(/(...)(?:ies|y)$|(ss|x|ch|sh)es$|([^s])s$/, '$1$2$3');
}

/** Returns the stems of `text`. Stop words are dropped unless `text` has no other word. */
function getTerms(text: string): string[] {
  const words = splitWords(text);
  const significantWords = words.filter((word) => !STOP_WORDS.has(word));
  return (significantWords.length > 0 ? significantWords : words).map(getStem);
}

function toPhraseKey(terms: readonly string[]): string {
  return [...terms].sort().join(' ');
}

function toFieldText(words: readonly string[]): string {
  return ` ${[...new Set(words)].join(' ')}`;
}

/** Returns the article's state code, or its section number with and without the part: `1926.501`, `501`. */
function getIdentifiers({ section, stateCode }: ReferenceArticle): string[] {
  if (section !== null) return [section, ...section.split('.').slice(1)];
  return stateCode === null ? [] : [stateCode.toLowerCase()];
}

function createIndexEntry(article: ReferenceArticle): IndexEntry {
  const { title, keywords, subtitle, body, keyFacts, source, section } = article;
  const identifiers = getIdentifiers(article);
  const titleWords = splitWords(title);
  const keywordWords = splitWords(keywords.join(' '));
  const subtitleWords = splitWords(subtitle ?? '');
  const bodyWords = splitWords([body, source, ...keyFacts.map(({ value }) => value)].join(' '));
  const phraseKeys = [title, ...keywords].map((phrase) => toPhraseKey(getTerms(phrase)));
  return {
    article,
    text: toFieldText([...identifiers, ...titleWords, ...keywordWords, ...subtitleWords, ...bodyWords]),
    fields: [
      { text: toFieldText(identifiers), score: FIELD_SCORES.identifier },
      { text: toFieldText(titleWords), score: FIELD_SCORES.title },
      { text: toFieldText(keywordWords), score: FIELD_SCORES.keywords },
      { text: toFieldText(subtitleWords), score: FIELD_SCORES.subtitle },
    ],
    phraseKeys: new Set([...identifiers, ...phraseKeys]),
    baseScore: section !== null && MOST_CITED_SECTIONS.includes(section) ? MOST_CITED_SCORE : 0,
  };
}

function computeScore(entry: IndexEntry, prefixes: readonly string[], phraseKey: string): number {
  let score = entry.baseScore + (entry.phraseKeys.has(phraseKey) ? PHRASE_SCORE : 0);
  for (const prefix of prefixes) {
    score += entry.fields.find(({ text }) => text.includes(prefix))?.score ?? FIELD_SCORES.body;
  }
  return score;
}

/** Returns the articles in which every term of `query` starts a word, best first. */
export function searchReference(query: string): ReferenceArticle[] {
  const section = parseSectionNumber(query);
  const terms = section === null ? getTerms(query) : [section];
  if (terms.length === 0) return [];

  searchIndex ??= REFERENCE_ARTICLES.map(createIndexEntry);
  const prefixes = terms.map((term) => ` ${term}`);
  let matches = searchIndex;
  for (const prefix of prefixes) matches = matches.filter(({ text }) => text.includes(prefix));

  const phraseKey = toPhraseKey(terms);
  return matches
    .map((entry) => ({ article: entry.article, score: computeScore(entry, prefixes, phraseKey) }))
    .sort((left, right) => right.score - left.score)
    .map(({ article }) => article);
}

/** Returns the standards that match `query` by number prefix or by words, best first. */
export function suggestStandards(query: string): ReferenceArticle[] {
  return searchReference(query).filter(({ category }) => category === 'standards');
}
