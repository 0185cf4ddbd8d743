import MiniSearch from 'minisearch';
import {findJobs} from './findJobs';
import {fits} from './fits';
import type {Job} from './jobs';
import {Lexicon} from './lexicon';
import {Phrases} from './phrases';
import {readQuery} from './query';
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
  find(query: string): HelpMatch[];
  /** What the app can do about it, which is shown before the guides. */
  findJobs(query: string): Job[];
}

/** The headline is the title and the keywords together. */
const BOOST = {title: 0.3, headline: 2, pairs: 0.6, body: 0.7};
const HEADLINE_WORD_WEIGHT = 5;
/** Keeps a guide that matches only in its body in the running. */
const EXPLAINED_AT_LEAST = 2;
const MAX_CANDIDATES = 20;
const MAX_RESULTS = 10;
const MIN_SHARE_OF_BEST = 0.15;
const SLICE_MS = 4;

type Entry = Record<'id' | keyof typeof BOOST, string>;

const bestFirst = (a: {score: number}, b: {score: number}) => b.score - a.score;
const nextTurn = () => new Promise<void>(resolve => setTimeout(resolve, 0));

function toEntry(
  article: SearchableArticle,
  sentences: string[],
  lexicon: Lexicon,
  phrases: Phrases,
): Entry {
  const termsOf = (text: string, weight: number) => {
    const words = toWords(text);
    lexicon.learn(words, weight);
    return toTerms(words);
  };
  const field = (terms: string[]) => terms.filter(standsAlone).join(' ');
  const title = termsOf(article.title, HEADLINE_WORD_WEIGHT);
  const keywords = article.keywords.map(keyword => termsOf(keyword, HEADLINE_WORD_WEIGHT));
  phrases.learn(article.id, [title, ...keywords]);
  return {
    id: article.id,
    title: field(title),
    headline: field([title, ...keywords].flat()),
    pairs: field([title, ...keywords].flatMap(toPairs)),
    body: field(termsOf(sentences.join(' '), 1)),
  };
}

/** Indexes in short slices, so that the screen stays live however large the library is. */
export async function buildSearch(articles: readonly SearchableArticle[]): Promise<HelpSearch> {
  const lexicon = new Lexicon();
  const phrases = new Phrases();
  const sentencesOf = new Map<string, string[]>();
  const index = new MiniSearch<Entry>({
    fields: Object.keys(BOOST),
    tokenize: terms => terms.split(' '),
    processTerm: term => term,
    searchOptions: {
      boost: BOOST,
      bm25: {k: 2, b: 0.2, d: 0.5},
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
    index.add(toEntry(article, sentences, lexicon, phrases));
  }

  return {
    findJobs: text => findJobs(readQuery(text, lexicon).terms),
    find(text) {
      const query = readQuery(text, lexicon);
      const ranked = index
        .search([...query.sought, ...query.pairs].join(' '), {boostTerm: query.weightOf})
        // Softens MiniSearch's reward for each term met, which favours a long guide's stray words.
        .map(result => ({...result, score: result.score / Math.sqrt(result.queryTerms.length)}))
        .sort(bestFirst)
        .slice(0, MAX_CANDIDATES)
        .map(({id, match, score}) => {
          const explained = phrases.explain(id, query);
          return {id, match, explained, score: score * Math.sqrt(EXPLAINED_AT_LEAST + explained)};
        })
        .sort(bestFirst)
        .slice(0, MAX_RESULTS);
      if (!ranked.slice(0, 3).some(result => fits(result, query))) {
        return [];
      }
      const floor = (ranked[0]?.score ?? 0) * MIN_SHARE_OF_BEST;
      return ranked
        .filter(({score}) => score >= floor)
        .map(({id}) => ({id, snippet: bestSnippet(sentencesOf.get(id) ?? [], query.sought)}));
    },
  };
}
