import MiniSearch from 'minisearch';
import {toTerms, VOCABULARY_WORDS} from './terms';
import {FILLER} from './vocabulary';

const MIN_PREFIX = 2;
const MIN_MISSPELLED = 4;
const MIN_FOR_TWO_SLIPS = 8;
const MIN_RUN_TOGETHER_PART = 2;

/** The library's words as written. A typo or half a word is mended here, before it is stemmed. */
export class Lexicon {
  private readonly weights = new Map<string, number>();
  private readonly terms = new Set<string>();
  private readonly spellings = new MiniSearch<{id: string}>({fields: ['id'], tokenize: id => [id]});

  constructor() {
    this.learn(VOCABULARY_WORDS, 1);
  }

  learn(words: string[], weight: number) {
    for (const word of words) {
      const known = this.weights.get(word);
      if (known === undefined && !FILLER.has(word)) {
        this.spellings.add({id: word});
        toTerms([word]).forEach(term => this.terms.add(term));
      }
      this.weights.set(word, (known ?? 0) + weight);
    }
  }

  /** The word or words most likely meant; the word itself when it is known or nothing is near. */
  mend(word: string, stillTyping: boolean): string[] {
    if (this.weights.has(word) || FILLER.has(word) || /\d/.test(word)) {
      return [word];
    }
    const completed = stillTyping && word.length >= MIN_PREFIX && this.complete(word);
    if (completed) {
      return [completed];
    }
    if (word.length < MIN_MISSPELLED || toTerms([word]).some(term => this.terms.has(term))) {
      return [word];
    }
    const near = this.commonest([...swaps(word), ...this.within(word, 1)]);
    if (near) {
      return [near];
    }
    const far = word.length >= MIN_FOR_TWO_SLIPS && this.commonest(this.within(word, 2));
    return this.split(word) ?? [far || word];
  }

  private complete(prefix: string) {
    return this.commonest(this.spellings.search(prefix, {prefix: true}).map(({id}) => id));
  }

  // People seldom get the first letter wrong, and "cake" should not become "take".
  private within(word: string, slips: number): string[] {
    return this.spellings
      .search(word, {fuzzy: slips})
      .map(({id}): string => id)
      .filter(candidate => candidate[0] === word[0]);
  }

  private split(word: string) {
    for (let at = MIN_RUN_TOGETHER_PART; at <= word.length - MIN_RUN_TOGETHER_PART; at++) {
      const parts = [word.slice(0, at), word.slice(at)];
      if (parts.every(part => this.weights.has(part) && (part.length > 2 || FILLER.has(part)))) {
        return parts;
      }
    }
    return undefined;
  }

  private commonest(words: string[]): string | undefined {
    const weightOf = (word: string) => this.weights.get(word) ?? 0;
    return words.filter(weightOf).sort((a, b) => weightOf(b) - weightOf(a))[0];
  }
}

function swaps(word: string): string[] {
  return Array.from(
    {length: word.length - 1},
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
}
