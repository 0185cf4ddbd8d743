import type {Lexicon} from './lexicon';
import {standsAlone, toPairs, toTerms, toWords} from './terms';

const MAX_QUERY_LENGTH = 500;
// "The picture is fine but there's no sound" is not about the picture.
const WHAT_WORKS =
  /\b(?:(?:tv|internet|wi-?fi|phone|picture|sound|cable)(?: and)? )+(?:is|are|works?) (?:fine|ok|okay|good)\b/gi;
const AMOUNT = /\$\d[\d,.]*|\b\d+\.\d\d\b/g;

export interface Query {
  sought: string[];
  pairs: string[];
  /** The terms as typed, before any guess at a typo. */
  typed: Set<string>;
}

export function readQuery(text: string, lexicon: Lexicon): Query {
  const words = toWords(
    text.slice(0, MAX_QUERY_LENGTH).replace(WHAT_WORKS, ' ').replace(AMOUNT, ' dollars '),
  );
  const stillTyping = /[a-z]$/i.test(text);
  const terms = toTerms(
    words.flatMap((word, at) => lexicon.mend(word, stillTyping && at === words.length - 1)),
  );
  return {
    sought: [...new Set(terms.filter(standsAlone))],
    pairs: [...new Set(toPairs(terms))],
    typed: new Set(toTerms(words)),
  };
}
