import {plainText} from '#common/guideSteps';
import {toTerms, toWords} from './terms';

const MAX_SNIPPET = 160;
const LEAD_IN = 40;
const MAX_SENTENCES_READ = 80;
const JUMP = /: <a href="#[^<]*<\/a>/g;
const BLOCK_END = /<\/(?:p|h\d|li|tr|blockquote|pre|figure|caption|div)>|<br\s*\/?>/gi;

/** The sentences of an article's cleaned HTML, as plain text. */
export function toSentences(html: string): string[] {
  return html
    .replace(/\s+/g, ' ')
    .replace(JUMP, '')
    .replace(BLOCK_END, '\n')
    .replace(/<\/t[dh]>/gi, ' ')
    .split('\n')
    .flatMap(block =>
      plainText(block)
        .replace(/([.?!]) (?=[A-Z])/g, '$1\n')
        .split('\n'),
    )
    .filter(sentence => sentence !== '');
}

/** The sentence that holds the most of the terms sought, or else the first full one. */
export function bestSnippet(sentences: string[], sought: string[]): string {
  const matchesIn = (text: string) => {
    const terms = toTerms(toWords(text));
    return sought.filter(term => terms.includes(term)).length;
  };
  // A heading or other fragment loses a tie to a full sentence.
  const matches = sentences
    .slice(0, MAX_SENTENCES_READ)
    .map(sentence => matchesIn(sentence) + (sentence.endsWith('.') ? 0.5 : 0));
  const best = sentences[matches.indexOf(Math.max(...matches))] ?? '';
  if (best.length <= MAX_SNIPPET) {
    return best;
  }
  const firstMatch = best.split(' ').find(matchesIn) ?? '';
  const start = best.lastIndexOf(' ', best.indexOf(firstMatch) - LEAD_IN) + 1;
  const rest = (start > 0 ? '…' : '') + best.slice(start);
  return rest.length <= MAX_SNIPPET
    ? rest
    : `${rest.slice(0, MAX_SNIPPET - 1).replace(/ \S*$/, '')}…`;
}
