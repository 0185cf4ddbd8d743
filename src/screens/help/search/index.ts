import MiniSearch, {type SearchResult} from 'minisearch';
import {Lexicon} from './lexicon';
import {type Query, readQuery} from './query';
import {bestSnippet, toSentences} from './snippet';
import {isIncidental, standsAlone, toPairs, toTerms, toWords} from './terms';

export interface SearchableArticle {
  id: string;
  title: string;
  keywords: string[];
  bodyHtml: string;
}

export interface HelpMatch {
  id: string;
  snippet: string;
}

export interface HelpSearch {
  /** Best first, and empty when nothing fits. */
  find(query: string, keep?: (id: string) => boolean): HelpMatch[];
}

const BOOST = {title: 2, keywords: 2, pairs: 1, body: 0.7};
const HEADLINE_WORD_WEIGHT = 5;
const INCIDENTAL_WEIGHT = 0.4;
const MAX_RESULTS = 10;
const MIN_SHARE_OF_BEST = 0.2;
const SLICE_MS = 4;

type Entry = Record<'id' | keyof typeof BOOST, string>;

const nextTurn = () => new Promise<void>(resolve => setTimeout(resolve, 0));

function toEntry(article: SearchableArticle, sentences: string[], lexicon: Lexicon): Entry {
  const termsOf = (text: string, weight: number) => {
    const words = toWords(text);
    lexicon.learn(words, weight);
    return toTerms(words);
  };
  const field = (terms: string[]) => terms.filter(standsAlone).join(' ');
  const title = termsOf(article.title, HEADLINE_WORD_WEIGHT);
  const keywords = article.keywords.map(keyword => termsOf(keyword, HEADLINE_WORD_WEIGHT));
  return {
    id: article.id,
    title: field(title),
    keywords: field(keywords.flat()),
    pairs: field([title, ...keywords].flatMap(toPairs)),
    body: field(termsOf(sentences.join(' '), 1)),
  };
}

/** A word met in passing, or one guess at a typo among unknown words, is no answer. */
function fits({match}: SearchResult, {sought, typed}: Query): boolean {
  const found = sought.filter(term => Array.isArray(match[term]));
  const inHeadline = found.filter(term => match[term]?.some(field => field !== 'body'));
  return (
    found.length > sought.length / 2 ||
    inHeadline.some(term => typed.has(term) || found.length > 1 || sought.length <= 2)
  );
}

/** Indexes in short slices, so that the screen stays live however large the library is. */
export async function buildSearch(articles: readonly SearchableArticle[]): Promise<HelpSearch> {
  const lexicon = new Lexicon();
  const sentencesOf = new Map<string, string[]>();
  const index = new MiniSearch<Entry>({
    fields: Object.keys(BOOST),
    tokenize: terms => terms.split(' '),
    processTerm: term => term,
    searchOptions: {
      boost: BOOST,
      boostTerm: term => (isIncidental(term) ? INCIDENTAL_WEIGHT : 1),
      bm25: {k: 1.2, b: 0.4, d: 0.2},
    },
  });

  let sliceEnd = 0;
  for (const article of articles) {
    if (Date.now() >= sliceEnd) {
      await nextTurn();
      sliceEnd = Date.now() + SLICE_MS;
    }
    const sentences = toSentences(article.bodyHtml);
    sentencesOf.set(article.id, sentences);
    index.add(toEntry(article, sentences, lexicon));
  }

  return {
    find(text, keep = () => true) {
      const query = readQuery(text, lexicon);
      const ranked = index
        .search([...query.sought, ...query.pairs].join(' '), {
          filter: result => keep(result.id) && fits(result, query),
        })
        // Softens MiniSearch's reward for each term met, which favours a long guide's stray words.
        .map(({id, score, queryTerms}) => ({id, score: score / Math.sqrt(queryTerms.length)}))
        .sort((a, b) => b.score - a.score)
        .slice(0, MAX_RESULTS);
      const floor = (ranked[0]?.score ?? 0) * MIN_SHARE_OF_BEST;
      return ranked
        .filter(({score}) => score >= floor)
        .map(({id}) => ({id, snippet: bestSnippet(sentencesOf.get(id) ?? [], query.sought)}));
    },
  };
}
