import fc from 'fast-check';
import {missed, readQueries} from '../../bench/helpSearch/querySets';
import {readStarterLibrary} from '../../server/src/support/help/starterLibrary';
import {buildSearch} from '../../src/screens/help/search';

const library = readStarterLibrary();
let search;

beforeAll(async () => {
  search = await buildSearch(library);
});

const idsFor = (query, keep?) => search.find(query, keep).map(({id}) => id);
const article = (id, bodyHtml) => ({id, title: 'Notes', keywords: [], bodyHtml});

test.each(['tuning', 'heldOut'])(
  '90%% of the %s queries find a right guide in the top three',
  set => {
    const queries = readQueries(set);
    expect(library.map(({id}) => id)).toEqual(
      expect.arrayContaining(queries.flatMap(({answers}) => answers)),
    );
    expect(missed(search, queries, 3).length / queries.length).toBeLessThanOrEqual(0.1);
  },
);

test('every guide comes first for its own title', () => {
  expect(library.map(({title}) => idsFor(title)[0])).toEqual(library.map(({id}) => id));
});

test.each([
  ['a dropped letter', 'voicmail', 'voicemail'],
  ['swapped letters', 'modem lihgts', 'modem-lights'],
  ['half a word', 'capti', 'closed-captions'],
  ['words run together', 'ondemand', 'guide-and-on-demand'],
  ['a word form', 'throttling', 'data-allowance'],
  ['a synonym', 'clicker batteries', 'remote-not-working'],
  ['a curly apostrophe', 'can’t pay', 'late-payment'],
  ['a clause about what works', 'the picture is fine but no volume', 'sound-problems'],
])('understands %s', (_kind, query, id) => {
  expect(idsFor(query)[0]).toBe(id);
});

test.each(['wi-fi', 'Wi Fi', 'wireless'])('"%s" means wifi', spelling => {
  expect(idsFor(`${spelling} password`)).toEqual(idsFor('wifi password'));
});

test.each(['', '  ', '?!', 'how do I', 'asdfgh', 'chocolate cake recipe', 'constructor'])(
  'nothing fits "%s"',
  query => {
    expect(search.find(query)).toEqual([]);
  },
);

test('a filter applies before weak matches are cut', () => {
  expect(idsFor('modem lights', id => id === 'no-dial-tone')).toEqual(['no-dial-tone']);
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
