import {type ArticleLink, readLink} from './help';

// A pasted heading often has emphasis around its words, and line breaks between them.
const STEP_HEADING = /^<h2>(?:\s|<(?:strong|em|u)>)*Step\s+(\d+)(?:\s|<\/(?:strong|em|u)>)*[:.]/i;
const LINK = /<a href="([^"]*)">([^]*?)<\/a>/g;
// The server's cleaner and the Markdown reader write no other entities.
const ENTITIES: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  '#39': "'",
  nbsp: ' ',
};

export interface Answer {
  label: string;
  link: ArticleLink;
}

export interface Step {
  /** As written in its heading, which is how a link names it. */
  number: number;
  title: string;
  /** Without its heading and its answers. */
  html: string;
  /** What it asks, if it has answers. */
  question: string;
  answers: Answer[];
}

export interface Guide {
  introduction: string;
  steps: Step[];
  closing: string;
}

export const plainText = (html: string) =>
  html
    .replace(/<[^<>]*>/g, '')
    .replace(/&(amp|lt|gt|quot|#39|nbsp);/g, (entity, name: string) => ENTITIES[name] ?? entity)
    .replace(/\s+/g, ' ')
    .trim();

/** "It is dark: go to step 3" is the answer "It is dark". A bare link is its own answer. */
function readAnswer(item: string): Answer | null {
  const [anchor, another] = item.matchAll(LINK);
  const link = anchor && !another && readLink(plainText(anchor[1] ?? ''));
  if (!link) {
    return null;
  }
  const before = plainText(item.slice(0, anchor.index));
  return {label: before.endsWith(':') ? before.slice(0, -1) : plainText(item), link};
}

/** A step asks when it ends with a question, and then a list whose items each hold one link. */
function readQuestion(title: string, html: string): Pick<Step, 'html' | 'question' | 'answers'> {
  const listAt = Math.max(html.lastIndexOf('<ul'), html.lastIndexOf('<ol'));
  const lead = html.slice(0, listAt);
  const [list = '', ...after] = html.slice(listAt).split(/<\/[uo]l>/);
  const endsStep = after.length === 1 && plainText(after.join('')) === '';
  const question = [plainText(lead.split('<p>').at(-1) ?? ''), title].find(text =>
    text.endsWith('?'),
  );
  const answers = list.split('<li>').slice(1).map(readAnswer);
  return question && endsStep && answers.every(answer => answer !== null)
    ? {html: lead, question, answers}
    : {html, question: '', answers: []};
}

function readStep(section: string): Step {
  const [heading = '', ...rest] = section.split('</h2>');
  const title = plainText(heading).replace(/^Step \d+ ?[:.] ?/i, '');
  return {
    number: Number(STEP_HEADING.exec(section)?.[1]),
    title,
    ...readQuestion(title, rest.join('</h2>')),
  };
}

/** A step runs from its `Step N:` heading to the next one; the last stops at the next heading. */
export function splitGuide(bodyHtml: string): Guide {
  const parts = [''];
  let sinceStep = '';
  for (const section of bodyHtml.split(/(?=<h2>)/)) {
    if (STEP_HEADING.test(section)) {
      parts[parts.length - 1] += sinceStep;
      parts.push(section);
      sinceStep = '';
    } else {
      sinceStep += section;
    }
  }
  const [introduction = '', ...steps] = parts;
  return {introduction, steps: steps.map(readStep), closing: steps.length > 0 ? sinceStep : ''};
}

export const asksQuestions = ({steps}: Guide) => steps.some(step => step.answers.length > 0);
