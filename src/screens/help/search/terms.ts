import {stemmer} from 'stemmer';
import {remembering} from '#common/remembering';
import {KINDS} from './kinds';
import {FILLER, INCIDENTAL, NEGATION, PASSED_OVER, SYNONYMS} from './vocabulary';

const PAIR_REACH = 3;
/** The stemmer would make these one with words that mean something else. */
const UNSTEMMED = new Set([
  'news',
  'ads',
  'installer',
  'announcer',
  'rated',
  'rating',
  'ratings',
  'checking',
  'savings',
  'controller',
  'personal',
  'teams',
  'evening',
  'metered',
  'remotely',
]);

const stem = remembering((word: string) => (UNSTEMMED.has(word) ? word : stemmer(word)));

export function toWords(text: string): string[] {
  const plain = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/['‘’`\u0300-\u036f]/g, '');
  return plain.match(/[a-z]+|\d+(?:\.\d+)?/g) ?? [];
}

interface Wording {
  stems: string[];
  term: string;
}

export const VOCABULARY_WORDS = toWords([SYNONYMS, KINDS].flatMap(Object.entries).flat().join(' '));

const kindOf = new Map(
  Object.entries(KINDS).flatMap(([kind, words]) =>
    toWords(words).map(word => [stem(word), stem(kind)] as const),
  ),
);

const wordingsByFirstStem = new Map<string, Wording[]>();
for (const [meaning, wordings] of Object.entries(SYNONYMS)) {
  for (const text of wordings.split(',')) {
    const wording = {stems: toWords(text).map(stem), term: stem(meaning)};
    const first = wording.stems[0] ?? '';
    const longestFirst = [...(wordingsByFirstStem.get(first) ?? []), wording].sort(
      (a, b) => b.stems.length - a.stems.length,
    );
    wordingsByFirstStem.set(first, longestFirst);
  }
}

/** What is indexed and looked up: stems, with synonyms folded together and filler left out. */
export function toTerms(written: string[]): string[] {
  const words = written.filter(word => !PASSED_OVER.has(word));
  const stemmed = words.map(stem);
  const terms: string[] = [];
  let next = 0;
  stemmed.forEach((current, at) => {
    if (at < next) {
      return;
    }
    const wording = wordingsByFirstStem
      .get(current)
      ?.find(candidate => candidate.stems.every((part, offset) => part === stemmed[at + offset]));
    if (wording) {
      terms.push(wording.term);
      next = at + wording.stems.length;
    } else if (!FILLER.has(words[at] ?? '') && current.length > 1) {
      terms.push(current);
    }
  });
  return terms.flatMap(term => {
    const kind = kindOf.get(term);
    return kind ? [kind, term] : term;
  });
}

/** Nearby terms in either order, which tell "no sound" from a guide that has both words. */
export function toPairs(terms: string[]): string[] {
  return terms.flatMap((term, at) =>
    terms
      .slice(at + 1, at + 1 + PAIR_REACH)
      .filter((other, gap) => gap === 0 || [term, other].every(standsAlone))
      .filter(other => kindOf.get(other) !== term)
      .map(other => [term, other].sort().join('+')),
  );
}

const incidentalTerms = new Set(toTerms(INCIDENTAL));

/** A word that has a kind counts through that, and need not count in full again. */
export const isIncidental = (term: string) => incidentalTerms.has(term) || kindOf.has(term);

/** A negation counts only beside the word that it negates. */
export const standsAlone = (term: string) => term !== NEGATION;
