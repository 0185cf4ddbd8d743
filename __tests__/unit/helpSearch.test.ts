import fc from 'fast-check';
import {measure, ranking, readQueries} from '../../bench/helpSearch/querySets';
import {readStarterLibrary} from '../../server/src/support/help/starterLibrary';
import {buildSearch} from '../../src/screens/help/search';
import {JOBS} from '../../src/screens/help/search/jobs';

const library = readStarterLibrary();
let search;

beforeAll(async () => {
  search = await buildSearch(library);
});

const idsFor = query => search.find(query).map(({id}) => id);
const article = (id, bodyHtml) => ({id, title: 'Notes', keywords: [], bodyHtml});

test.each([
  ['tuning', 0.9, 0.97],
  ['heldOut', 0.7, 0.8],
])('the %s queries keep their ranking', (set, first, topThree) => {
  const queries = readQueries(set);
  expect(library.map(({id}) => id)).toEqual(
    expect.arrayContaining([
      ...queries.flatMap(({answers}) => answers),
      ...JOBS.map(job => job.guide),
    ]),
  );
  const measured = measure(search, queries);
  expect(measured.first / measured.answerable).toBeGreaterThanOrEqual(first);
  expect(measured.topThree / measured.answerable).toBeGreaterThanOrEqual(topThree);
  expect(measured.foundNothing / measured.unanswerable).toBeGreaterThanOrEqual(0.7);
});

test.each([
  ['tv cuts out', 'pixelated-picture'],
  ['turn off autopay', 'autopay'],
  ['lost my phone', 'lost-phone'],
  ['I pay for 50 and get 26', 'slow-internet'],
  ['something was added that I never ordered', 'wrong-charge'],
  ['it was 70 and now it is 95', 'bill-went-up'],
  ['I already restarted the box twice, and there is no sound', 'sound-problems'],
])('"%s" leads first to %s', (query, id) => {
  expect([ranking(search, query)[0], idsFor(query)[0]]).toEqual([id, id]);
});

test.each([
  ['how do I turn off auto pay?', ['Autopay']],
  ['change my password', ['ChangePassword']],
  ['change my wifi password', []],
  ["can't pay my bill", []],
])('"%s" offers the screens %j', (query, screens) => {
  expect(search.findJobs(query).map(({screen}) => screen)).toEqual(screens);
});

test('every job is found by its own title', () => {
  expect(JOBS.filter(job => !search.findJobs(job.title).includes(job))).toEqual([]);
});

test('every guide comes first for its own title', () => {
  expect(library.map(({title}) => idsFor(title)[0])).toEqual(library.map(({id}) => id));
});

test.each([
  ['a dropped letter', 'voicmail', 'voicemail'],
  ['swapped letters', 'modem lihgts', 'modem-lights'],
  ['half a word', 'capti', 'closed-captions'],
  ['words run together', 'ondemand', 'guide-and-on-demand'],
  ['a word form', 'throttling', 'data-allowance'],
  ['a drawn-out word', 'slowwww internet', 'slow-internet'],
  ['a word inside a wording', 'the internet doesn’t even work', 'no-internet'],
  ['what keeps happening', 'internet goes out', 'internet-keeps-dropping'],
  ['what has happened', 'internet went out', 'no-internet'],
  ['a synonym', 'clicker batteries', 'remote-not-working'],
  ['a curly apostrophe', 'can’t pay', 'late-payment'],
  ['a clause about what works', 'the picture is fine but no volume', 'sound-problems'],
])('understands %s', (_kind, query, id) => {
  expect(idsFor(query)[0]).toBe(id);
});

test.each(['wi-fi', 'Wi Fi', 'wireless'])('"%s" means wifi', spelling => {
  expect(idsFor(`${spelling} password`)).toEqual(idsFor('wifi password'));
});

test.each([
  '',
  '  ',
  '?!',
  'how do I',
  'asdfgh',
  'chocolate cake recipe',
  'constructor',
  'slow cooker chili',
])('nothing fits "%s"', query => {
  expect(ranking(search, query)).toEqual([]);
});

test('the snippet is the matching sentence as plain text, cut around the match', async () => {
  const padding = 'and so on '.repeat(30);
  const small = await buildSearch([
    article('short', '<p>Hello there. Tighten the <b>splitter</b> &amp; wait.</p>'),
    article('long', `<p>Start ${padding}the amplifier ${padding}end.</p>`),
  ]);
  expect(small.find('splitters')).toEqual([{id: 'short', snippet: 'Tighten the splitter & wait.'}]);
  expect(small.find('amplifier')[0].snippet).toMatch(/^….{1,60}amplifier.{1,120}…$/);
});

test('other work gets a turn before the index is built', async () => {
  const otherWork = jest.fn();
  setTimeout(otherWork, 0);
  await buildSearch(library);
  expect(otherWork).toHaveBeenCalled();
});

test('any text gives at most ten different guides', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({unit: 'binary'}), fc.lorem({maxCount: 200})), text => {
      const ids = idsFor(text);
      expect(ids).toEqual([...new Set(ids)].slice(0, 10));
    }),
    {seed: 6},
  );
});
