import type {Guide} from '#common/guideSteps';
import type {ArticleLink} from '#common/help';

/** Leaves room in a chat message for the subscriber's own words. */
const MAX_SUMMARY = 1400;

/** A step, by its position, or one of a guide's two endings. */
export type Stop = number | 'fixed' | 'stuck';

/** One reader's way through a guide. */
export interface Walk {
  done: {step: number; answer?: string}[];
  at: Stop;
}

export const walkFrom = (at: Stop): Walk => ({done: [], at});

export const stopAfter = ({steps}: Guide, step: number): Stop =>
  step + 1 < steps.length ? step + 1 : 'stuck';

/** Where a link leads within the guide, or undefined when it leaves. */
export function stopFor({steps}: Guide, link: ArticleLink): Stop | undefined {
  if (link.kind === 'step') {
    const step = steps.findIndex(({number}) => number === link.number);
    return step < 0 ? 'stuck' : step;
  }
  if (link.kind === 'fixed') {
    return 'fixed';
  }
  return link.kind === 'app' && link.screen === 'Contact' ? 'stuck' : undefined;
}

export const goOn = ({done, at}: Walk, to: Stop, answer?: string): Walk => ({
  done: typeof at === 'number' ? [...done, {step: at, answer}] : done,
  at: to,
});

export const goBack = ({done}: Walk): Walk => ({
  done: done.slice(0, -1),
  at: done.at(-1)?.step ?? 0,
});

/** What was tried and found, for an agent. `earlier` is what a check or another guide passed on. */
export function summarize(title: string, guide: Guide, walk: Walk | null, earlier = ''): string {
  const tried = (walk?.done ?? []).map(({step, answer}) => {
    const {title: action, question} = guide.steps[step] ?? {};
    const asked = question === action ? question : `${action}. ${question}`;
    return answer ? `- ${asked} ${answer}` : `- ${action}`;
  });
  const opening = tried.length > 0 ? `I followed “${title}”:` : `I opened the guide “${title}”.`;
  const summary = [earlier, opening, ...tried].join('\n').trim();
  const half = MAX_SUMMARY / 2;
  return summary.length > MAX_SUMMARY
    ? `${summary.slice(0, half)}…\n…${summary.slice(-half)}`
    : summary;
}
