import type {Query} from './query';
import {standsAlone, toPairs} from './terms';

/** A negation is met only beside the word that it negates. */
const partsOf = (terms: string[]) => [
  ...new Set(
    terms.flatMap((term, at) =>
      standsAlone(term) ? term : toPairs([term, terms[at + 1] ?? terms[at - 1] ?? term]),
    ),
  ),
];

/** Each guide's title and keywords, kept whole: a word says more with the rest of its phrase. */
export class Phrases {
  private readonly ofGuide = new Map<string, string[][]>();
  private readonly guidesWith = new Map<string, number>();

  learn(id: string, phrases: string[][]) {
    const all = phrases.map(partsOf);
    this.ofGuide.set(id, all);
    for (const part of new Set(all.flat())) {
      this.guidesWith.set(part, (this.guidesWith.get(part) ?? 0) + 1);
    }
  }

  /** How much of the query a guide explains. Each word counts by the phrase that it best completes. */
  explain(id: string, {sought, pairs, weightOf}: Query): number {
    const asked = new Set([...sought, ...pairs]);
    const credits = new Map<string, number>();
    for (const phrase of this.ofGuide.get(id) ?? []) {
      const met = phrase.filter(part => asked.has(part));
      for (const part of met) {
        const credit = (this.rarity(met) / this.rarity(phrase)) ** 2 * Math.sqrt(met.length);
        credits.set(part, Math.max(credit, credits.get(part) ?? 0));
      }
    }
    return [...credits].reduce(
      (sum, [part, credit]) => sum + credit * weightOf(part) * this.rarity([part]),
      0,
    );
  }

  private rarity(parts: string[]): number {
    return parts.reduce(
      (sum, part) => sum + Math.log(1 + this.ofGuide.size / this.guidesWith.get(part)!),
      0,
    );
  }
}
