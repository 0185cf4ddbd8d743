import {parseGuide, readStarterLibrary} from '../../server/src/support/help/starterLibrary';

const library = readStarterLibrary();

test('there are at least 36 guides, each with its own title', () => {
  expect(library.length).toBeGreaterThanOrEqual(36);
  expect(new Set(library.map(({title}) => title)).size).toBe(library.length);
});

test.each(['reading-your-bill', 'wrong-charge', 'moving', 'cancel-service'])(
  '%s appears under every service',
  id => {
    const {service, alsoIn} = library.find(guide => guide.id === id);
    expect([service, ...alsoIn].sort()).toEqual(['internet', 'phone', 'tv']);
  },
);

test('steps are numbered from 1 without a gap', () => {
  const stepsOf = guide =>
    [...guide.bodyHtml.matchAll(/<h2>Step (\d+): /g)].map(([, n]) => Number(n));
  const stepped = library.filter(guide => stepsOf(guide).length > 0);
  expect(stepped.map(({id}) => id)).toEqual(
    expect.arrayContaining(['no-internet', 'black-or-frozen-picture']),
  );
  for (const steps of stepped.map(stepsOf)) {
    expect(steps).toEqual(steps.map((_, at) => at + 1));
  }
});

test('a file saved on Windows, with a number for a keyword, is read', () => {
  const source =
    '\uFEFF---\r\ntitle: Help\r\nservice: phone\r\nkeywords: [911]\r\n---\r\nCall **now**.';
  expect(parseGuide('help', source)).toEqual({
    id: 'help',
    title: 'Help',
    service: 'phone',
    alsoIn: [],
    keywords: ['911'],
    bodyHtml: '<p>Call <strong>now</strong>.</p>',
  });
});

test.each([
  ['Just text', /help\/bad\.md must start with front matter/],
  ['---\ntitle: Help\nservice: radio\n---\nText', /help\/bad\.md.*service/s],
  ['---\ntitle: [\n---\nText', /help\/bad\.md has faulty front matter/],
])('a faulty file is named, with the cause', (source, message) => {
  expect(() => parseGuide('bad', source)).toThrow(message);
});
