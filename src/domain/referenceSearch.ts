import { MOST_CITED_SECTIONS, REFERENCE_ARTICLES, type ReferenceArticle } from './reference';
import { parseSectionNumber } from './standardSection';

/** The score of one query term, by the best field that contains it. */
const FIELD_SCORES = { identifier: 40, title: 10, keywords: 6, subtitle: 4, body: 2 };

/** Added when the whole query equals an identifier, the title or one keyword. */
const PHRASE_SCORE = 10;

/** Less than the difference between any two fields, so it only orders equally good matches. */
const MOST_CITED_SCORE = 1;

const STOP_WORDS = new Set(
  '29 cfr a an and are can do does for have how i in is it my of on or section the to what when'.split(' '),
);

interface IndexEntry {
  article: ReferenceArticle;
  /** The index in `REFERENCE_ARTICLES`, which orders equal scores. */
  articleIndex: number;
  phraseKeys: Set<string | undefined>;
  baseScore: number;
}

interface Posting {
  entry: IndexEntry;
  score: number;
}

/** The postings of each word. Words are grouped by first character, so a prefix lookup scans one group. */
type SearchIndex = Map<string, Map<string, Posting[]>>;

let searchIndex: SearchIndex | undefined;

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

function getIdentifier({ section, stateCode }: ReferenceArticle): string | undefined {
  return section ?? stateCode?.toLowerCase();
}

/** Returns the article's keywords, with its section number less the part: `501` for `1926.501`. */
function getKeywords({ keywords, section }: ReferenceArticle): string[] {
  return [...keywords, ...(section?.split('.').slice(1) ?? [])];
}

function createIndexEntry(article: ReferenceArticle, articleIndex: number): IndexEntry {
  const { title, section } = article;
  const phraseKeys = [title, ...getKeywords(article)].map((phrase) => toPhraseKey(getTerms(phrase)));
  return {
    article,
    articleIndex,
    phraseKeys: new Set([getIdentifier(article), ...phraseKeys]),
    baseScore: section !== null && MOST_CITED_SECTIONS.includes(section) ? MOST_CITED_SCORE : 0,
  };
}

/** Returns each word of `article` with the score of the best field that contains it. */
function getWordScores(article: ReferenceArticle): Map<string, number> {
  const { title, subtitle, body, keyFacts, source } = article;
  const bodyText = [body, source, ...keyFacts.map(({ value }) => value)].join(' ');
  const keywordText = getKeywords(article).join(' ');
  const identifier = getIdentifier(article);
  const wordScores = new Map<string, number>();
  for (const word of splitWords(bodyText)) wordScores.set(word, FIELD_SCORES.body);
  for (const word of splitWords(subtitle ?? '')) wordScores.set(word, FIELD_SCORES.subtitle);
  for (const word of splitWords(keywordText)) wordScores.set(word, FIELD_SCORES.keywords);
  for (const word of splitWords(title)) wordScores.set(word, FIELD_SCORES.title);
  if (identifier !== undefined) wordScores.set(identifier, FIELD_SCORES.identifier);
  return wordScores;
}

function createSearchIndex(): SearchIndex {
  const index: SearchIndex = new Map();
  for (const entry of REFERENCE_ARTICLES.map(createIndexEntry)) {
    getWordScores(entry.article).forEach((score, word) => {
      const postingsByWord = index.get(word.charAt(0)) ?? new Map<string, Posting[]>();
      const postings = postingsByWord.get(word) ?? [];
      postings.push({ entry, score });
      postingsByWord.set(word, postings);
      index.set(word.charAt(0), postingsByWord);
    });
  }
  return index;
}

/** Builds the index on the first call. A screen can call it early, so that the first keystroke does not wait. */
export function loadSearchIndex(): SearchIndex {
  searchIndex ??= createSearchIndex();
  return searchIndex;
}

/** Returns the best score of each article that has a word starting with `term`. */
function getTermScores(term: string): Map<IndexEntry, number> {
  const scores = new Map<IndexEntry, number>();
  loadSearchIndex()
    .get(term.charAt(0))
    ?.forEach((postings, word) => {
      if (!word.startsWith(term)) return;
      for (const { entry, score } of postings) scores.set(entry, Math.max(score, scores.get(entry) ?? 0));
    });
  return scores;
}

/** Returns the articles in which every term of `query` starts a word, best first. */
export function searchReference(query: string): ReferenceArticle[] {
  const section = parseSectionNumber(query);
  const terms = section === null ? getTerms(query) : [section];
  const phraseKey = toPhraseKey(terms);
  const termScores = terms.map(getTermScores);

  return [...(termScores[0]?.keys() ?? [])]
    .filter((entry) => termScores.every((scores) => scores.has(entry)))
    .map((entry) => {
      const fieldScore = termScores.reduce((sum, scores) => sum + (scores.get(entry) ?? 0), 0);
      const phraseScore = entry.phraseKeys.has(phraseKey) ? PHRASE_SCORE : 0;
      return { entry, score: fieldScore + phraseScore + entry.baseScore };
    })
    .sort((left, right) => right.score - left.score || left.entry.articleIndex - right.entry.articleIndex)
    .map(({ entry }) => entry.article);
}

/** Returns the standards that match `query` by number prefix or by words, best first. */
export function suggestStandards(query: string): ReferenceArticle[] {
  return searchReference(query).filter(({ category }) => category === 'standards');
}
