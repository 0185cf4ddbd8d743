import type {Lexicon} from './lexicon';
import {readings} from './rewording';
import {isIncidental, standsAlone, toPairs, toTerms, toWords} from './terms';

const INCIDENTAL_WEIGHT = 0.4;
const GUESS_WEIGHT = 0.5;

export interface Query {
  /** In order, with any negation. */
  terms: string[];
  sought: string[];
  pairs: string[];
  /** 1, or less for a word that sets the scene and for a guess at a typo. */
  weightOf(term: string): number;
}

export function readQuery(text: string, lexicon: Lexicon): Query {
  const words =
    readings(text)
      .map(toWords)
      .find(reading => toTerms(reading).some(standsAlone)) ?? [];
  const stillTyping = /[a-z]$/i.test(text);
  const typed = new Set(toTerms(words));
  const terms = toTerms(
    words.flatMap((word, at) => lexicon.mend(word, stillTyping && at === words.length - 1)),
  );
  const guessed = new Set(terms.filter(term => !typed.has(term)));
  return {
    terms,
    sought: [...new Set(terms.filter(standsAlone))],
    pairs: [...new Set(toPairs(terms))],
    weightOf: term =>
      isIncidental(term) ? INCIDENTAL_WEIGHT : guessed.has(term) ? GUESS_WEIGHT : 1,
  };
}
