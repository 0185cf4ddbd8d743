import {client, sender} from '../../testing/http';
import {SECRETS} from '../../testing/secrets';
import {cleanHtml} from '../src/support/help/clean';
import {readStarterLibrary} from '../src/support/help/starterLibrary';
import {withStack} from './support/stack';

const {stack, world} = withStack();
const editor = () => client(sender(`${stack.url}/admin/v1`, SECRETS.EDITOR_TOKEN));
const publish = (bodyHtml: string, id = 'test') =>
  editor().put(`/articles/${id}`, {service: 'tv', title: 'A title', bodyHtml});

test('scripts, handlers, frames and javascript: links are removed, and the reply says so', async () => {
  const reply = await publish(
    '<p onclick="a()">Hi <a href="javascript:b()">there</a></p><script>c()</script><iframe src="https://example.com"></iframe>',
  );
  expect(reply.removed).toEqual(
    expect.arrayContaining(['onclick attribute', 'link to javascript:b()', '<script>', '<iframe>']),
  );
  const {items} = await (await world.subscriber()).get('/v1/help/articles');
  expect(items.find(article => article.id === 'test').bodyHtml).toBe('<p>Hi there</p>');
});

test('lists, tables and images pasted from Word or Google Docs survive', async () => {
  const item = (marker, text) =>
    `<p class=MsoListParagraph style='mso-list:l0 level1 lfo1'><![if !supportLists]><span>${marker}<span>&nbsp;</span></span><![endif]>${text}<o:p></o:p></p>`;
  const word = `<h1>Title</h1>${item('1.', 'One')}\n${item('2.', 'Two')}${item('·', 'Dot')}<table class=MsoTableGrid><tr><td colspan=2>Cell</td></tr></table>`;
  expect((await publish(word)).bodyHtml).toBe(
    '<h2>Title</h2><ol><li>One</li><li>Two</li></ol><ul><li>Dot</li></ul><table><tr><td colspan="2">Cell</td></tr></table>',
  );
  const docs =
    '<b style="font-weight:normal"><p><span style="font-weight:700">Bold</span><span style="font-weight:400"> plain</span></p><img src="https://example.com/a.png" alt="A modem" width=9></b>';
  expect((await publish(docs)).bodyHtml).toBe(
    '<p><strong>Bold</strong> plain</p><img src="https://example.com/a.png" alt="A modem" />',
  );
});

test("Word's lists keep their nesting and their numbers", async () => {
  const item = (level, marker, text) =>
    `<p style='mso-list:l0 level${level} lfo1'><!--[if !supportLists]-->${marker}<!--[endif]-->${text}</p>\n`;
  const word = [
    item(1, '1.', 'One'),
    item(2, 'o', 'Dot'),
    item(1, '2.', 'Two'),
    item(2, 'a.', 'Letter'),
    '<p>Wait.</p>',
    item(1, '3.', 'Three'),
  ].join('');
  expect((await publish(word)).bodyHtml.replaceAll('\n', '')).toBe(
    '<ol><li>One<ul><li>Dot</li></ul></li><li>Two<ol><li>Letter</li></ol></li></ol><p>Wait.</p><ol start="3"><li>Three</li></ol>',
  );
});

test('an oversized article is refused clearly', async () => {
  await expect(publish(`<p>${'word '.repeat(30_000)}</p>`)).rejects.toThrow(
    /413.*over 100000 characters/,
  );
});

test("an editor's changes and removals outlive a restart, and only a change moves the version", async () => {
  const person = await world.subscriber();
  const version = async () => (await person.get('/v1/help/version')).version;
  const first = await version();
  await publish('<p>Ours</p>', 'voicemail');
  await editor().delete('/articles/moving');
  const changed = await version();
  await publish('<p>Ours</p>', 'voicemail');
  await stack.restart();
  const {items} = await person.get('/v1/help/articles');
  expect(items.filter(article => ['voicemail', 'moving'].includes(article.id))).toMatchObject([
    {bodyHtml: '<p>Ours</p>'},
  ]);
  expect([changed === first, await version()]).toEqual([false, changed]);
});

test("each account's latest vote counts once in the editor's totals, until its login goes", async () => {
  const [first, second] = [await world.subscriber(), await world.subscriber()];
  for (const [person, helpful] of [
    [first, true],
    [first, false],
    [second, true],
  ] as const) {
    await person.put('/v1/help/articles/recordings/vote', {helpful});
  }
  const totals = async () =>
    (await editor().get('/articles')).items.find(article => article.id === 'recordings');
  expect(await totals()).toMatchObject({helpful: 1, notHelpful: 1});

  await world.admin.delete(`${second.path}/login`);
  expect(await totals()).toMatchObject({helpful: 0, notHelpful: 1});
});

test('every link in the starter guides survives cleaning and leads to a guide or a screen', () => {
  const guides = readStarterLibrary();
  for (const {id, bodyHtml} of guides) {
    const missing = [...bodyHtml.matchAll(/href="guide:([^"]+)"/g)].filter(
      ([, target]) => !guides.some(guide => guide.id === target),
    );
    expect([id, cleanHtml(bodyHtml).removed, missing]).toEqual([id, [], []]);
  }
});

test('a jump to a step that is not there is removed, and the reply says so', async () => {
  const answers = '<a href="#step-1">a</a> <a href="#fixed">b</a>';
  expect(await publish(`<h2>Step 1: A</h2>${answers} <a href="#step-9">c</a>`)).toMatchObject({
    bodyHtml: `<h2>Step 1: A</h2>${answers} c`,
    removed: ['link to #step-9'],
  });
});

test('a drawing needs a known name and alt text, which stays text', async () => {
  expect(
    await publish(
      '<p><img src="picture:remote" alt="<b>A</b> remote"></p><img src="picture:toaster" alt="A"><img src="picture:splitter">',
    ),
  ).toMatchObject({
    bodyHtml: '<figure data-picture="remote">&lt;b&gt;A&lt;/b&gt; remote</figure>',
    removed: ['image from picture:toaster', 'image from picture:splitter'],
  });
});

test('an editor can send any starter guide back as it was read, and nothing changes', async () => {
  const starters = new Set(readStarterLibrary().map(({id}) => id));
  const {items} = await editor().get('/articles');
  for (const article of items.filter(({id}) => starters.has(id))) {
    expect(await editor().put(`/articles/${article.id}`, article)).toMatchObject({
      updatedAt: article.updatedAt,
      bodyHtml: article.bodyHtml,
      removed: [],
    });
  }
});
