import MiniSearch, {type SearchResult} from 'minisearch';
import {Lexicon} from './lexicon';
import {bestSnippet, toSentences} from './snippet';
import {standsAlone, toPairs, toTerms, toWords} from './terms';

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
const MAX_QUERY_LENGTH = 500;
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

function readQuery(query: string, lexicon: Lexicon): string[] {
  const words = toWords(query.slice(0, MAX_QUERY_LENGTH));
  const stillTyping = /[a-z]$/i.test(query);
  return toTerms(
    words.flatMap((word, at) => lexicon.mend(word, stillTyping && at === words.length - 1)),
  );
}

/** A word met in passing is no answer: a guide is about the query, or holds most of it. */
function fits({match}: SearchResult, sought: string[]): boolean {
  const found = sought.filter(term => Array.isArray(match[term]));
  const isAbout = found.some(term => match[term]?.some(field => field !== 'body'));
  return found.length / sought.length > (isAbout ? 0.2 : 0.5);
}

/** Indexes in short slices, so that the screen stays live however large the library is. */
export async function buildSearch(articles: readonly SearchableArticle[]): Promise<HelpSearch> {
  const lexicon = new Lexicon();
  const sentencesOf = new Map<string, string[]>();
  const index = new MiniSearch<Entry>({
    fields: Object.keys(BOOST),
    tokenize: terms => terms.split(' '),
    processTerm: term => term,
    searchOptions: {boost: BOOST, bm25: {k: 1.2, b: 0.4, d: 0.2}},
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
    find(query, keep = () => true) {
      const terms = readQuery(query, lexicon);
      const sought = [...new Set(terms.filter(standsAlone))];
      const ranked = index
        .search([...sought, ...new Set(toPairs(terms))].join(' '), {
          filter: result => keep(result.id) && fits(result, sought),
        })
        // MiniSearch multiplies by the number of terms met, which favours a long guide's stray words.
        .map(({id, score, queryTerms}) => ({id, score: score / queryTerms.length}))
        .sort((a, b) => b.score - a.score)
        .slice(0, MAX_RESULTS);
      const floor = (ranked[0]?.score ?? 0) * MIN_SHARE_OF_BEST;
      return ranked
        .filter(({score}) => score >= floor)
        .map(({id}) => ({id, snippet: bestSnippet(sentencesOf.get(id) ?? [], sought)}));
    },
  };
}
