import {asksQuestions, splitGuide} from '#common/guideSteps';
import {PICTURE_NAMES} from '#common/help';
import {cleanHtml} from '../../server/src/support/help/clean';
import {readStarterLibrary} from '../../server/src/support/help/starterLibrary';
import {stopAfter, stopFor, summarize} from '../../src/screens/help/walk';

const bodies = new Map(
  readStarterLibrary().map(({id, bodyHtml}) => [id, cleanHtml(bodyHtml).bodyHtml]),
);
const guides = new Map([...bodies].map(([id, html]) => [id, splitGuide(html)]));
const stepped = [...guides].filter(([, guide]) => guide.steps.length > 0);

/** Every way on from a stop, into other guides too, each as the stops that it passes. */
function branches(id, stop, passed = []) {
  const guide = guides.get(id);
  const here = `${id} ${stop}`;
  if (typeof stop !== 'number' || passed.includes(here)) {
    return [[...passed, typeof stop === 'number' ? 'a loop' : stop]];
  }
  const way = [...passed, here];
  if (guide.steps.length === 0) {
    return [[...way, bodies.get(id).includes('"app:Contact"') ? 'stuck' : 'a dead end']];
  }
  const {answers} = guide.steps[stop];
  return answers.length === 0
    ? branches(id, stopAfter(guide, stop), way)
    : answers.flatMap(({link}) =>
        link.kind === 'guide'
          ? branches(link.articleId, 0, way)
          : branches(id, stopFor(guide, link) ?? 'a dead end', way),
      );
}

test.each(stepped)(
  'every branch of %s ends in a fix or a person, and no step is missed',
  (id, guide) => {
    const ways = branches(id, 0);
    expect(ways.filter(way => !['fixed', 'stuck'].includes(way.at(-1)))).toEqual([]);
    expect(ways.flat()).toEqual(expect.arrayContaining(guide.steps.map((_, at) => `${id} ${at}`)));
  },
);

test('at least ten guides ask, at every step, with answers that differ', () => {
  const asking = stepped.filter(([, guide]) => asksQuestions(guide));
  expect(asking.length).toBeGreaterThanOrEqual(10);
  const faulty = asking
    .flatMap(([, guide]) => guide.steps)
    .filter(
      ({answers}) => new Set(answers.map(({label}) => label)).size < Math.max(answers.length, 2),
    );
  expect(faulty).toEqual([]);
});

test('a jump names its step in words, for an app that cannot follow it', () => {
  const jumps = [...[...bodies.values()].join('').matchAll(/href="#step-(\d+)">([^<]*)/g)];
  expect(jumps.length).toBeGreaterThan(50);
  expect(jumps.filter(([, step, words]) => words !== `go to step ${step}`)).toEqual([]);
});

test('every drawing is used, around a sentence that describes it', () => {
  const used = [...bodies.values()]
    .join('')
    .matchAll(/<figure data-picture="(.*?)">[^<]{40,}\.<\/figure>/g);
  expect(new Set([...used].map(([, name]) => name))).toEqual(new Set(PICTURE_NAMES));
});

test('a long summary keeps its start and its end, and fits a chat message', () => {
  const walk = {done: [{step: 0, answer: 'All of them'}], at: 1};
  const summary = summarize('Down', guides.get('no-internet'), walk, `Check${' word'.repeat(900)}`);
  expect(summary).toMatch(/^Check[^]*All of them$/);
  expect(summary.length).toBeLessThan(1500);
});
