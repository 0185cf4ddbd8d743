import {stemmer} from 'stemmer';
import {FILLER, INCIDENTAL, NEGATION, SYNONYMS} from './vocabulary';

const MAX_CACHED_STEMS = 20_000;
const stems = new Map<string, string>();

function stem(word: string): string {
  let stemmed = stems.get(word);
  if (stemmed === undefined) {
    if (stems.size >= MAX_CACHED_STEMS) {
      stems.clear();
    }
    stemmed = stemmer(word);
    stems.set(word, stemmed);
  }
  return stemmed;
}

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

export const SYNONYM_WORDS = toWords(Object.entries(SYNONYMS).flat().join(' '));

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
export function toTerms(words: string[]): string[] {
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
    } else if (!FILLER.has(words[at] ?? '')) {
      terms.push(current);
    }
  });
  return terms;
}

/** Neighbouring terms in either order, which tell "no sound" from a guide that has both words. */
export function toPairs(terms: string[]): string[] {
  return terms.slice(1).map((term, at) => [terms[at], term].sort().join('+'));
}

const incidentalTerms = new Set(toTerms(INCIDENTAL));

export const isIncidental = (term: string) => incidentalTerms.has(term);

/** A negation counts only beside the word that it negates. */
export const standsAlone = (term: string) => term !== NEGATION;
