import type {SearchResult} from 'minisearch';
import type {Query} from './query';
import {isIncidental, standsAlone, toTerms} from './terms';
import {BROAD_SUBJECTS, SUBJECTS} from './vocabulary';

const ENOUGH_WORDS = 2;
const ENOUGH_SHARE = 0.6;
const ENOUGH_EXPLAINED = 2;

const broad = new Set(toTerms(BROAD_SUBJECTS));
const subjects = new Set([...broad, ...toTerms(SUBJECTS)]);

/** Whether a guide answers the query, or only shares a word with it, as with "slow cooker". */
export function fits(
  {match, explained}: Pick<SearchResult, 'match'> & {explained: number},
  {sought, pairs, weightOf}: Query,
): boolean {
  const weigh = (terms: string[]) => terms.reduce((sum, term) => sum + weightOf(term), 0);
  const isFound = (term: string) => Array.isArray(match[term]);
  const found = sought.filter(isFound);
  const inHeadline = found.filter(term => match[term]?.includes('headline'));
  const pairsFound = pairs.filter(isFound);
  if (found.length === sought.length) {
    return true;
  }
  if (sought.some(term => subjects.has(term))) {
    return (
      pairsFound.length > 0 || inHeadline.some(term => !broad.has(term) && !isIncidental(term))
    );
  }
  // With nothing to show that it is about the service, most of the query must match.
  return (
    explained >= ENOUGH_EXPLAINED &&
    (pairsFound.some(pair => pair.split('+').every(standsAlone)) ||
      weigh(inHeadline) >= Math.min(ENOUGH_WORDS, weigh(sought) * ENOUGH_SHARE))
  );
}
