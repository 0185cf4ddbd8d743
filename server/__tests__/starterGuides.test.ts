import {sql} from 'kysely';
import {releasedDatabase, UPGRADED_AT} from '../../testing/released';
import {startStack} from '../../testing/stack';
import {createWorld} from '../../testing/world';
import {openStorage} from '../src/storage';

let released: Awaited<ReturnType<typeof releasedDatabase>>;

// The released database has `no-internet` as it came, with one vote, and the rest withdrawn.
beforeEach(async () => (released = await releasedDatabase(globalThis.TEST_DATABASE)));
afterEach(() => released.drop());

async function articlesAfterStart() {
  const stack = await startStack({settings: released.settings, startAt: UPGRADED_AT});
  const {items} = await createWorld(stack)
    .admin.get('/articles')
    .finally(() => stack.stop());
  return Object.fromEntries(items.map(article => [article.id, article]));
}

test('an upgrade improves an untouched guide once, adds new ones and brings none back', async () => {
  const articles = await articlesAfterStart();
  expect(articles['no-internet']).toMatchObject({
    bodyHtml: expect.stringContaining('#step-2'),
    helpful: 1,
  });
  expect(articles).toHaveProperty('autopay');
  expect(articles).not.toHaveProperty('moving');
  expect(await articlesAfterStart()).toEqual(articles);
});

test('an upgrade leaves a released guide in which one word was changed', async () => {
  const {db} = await openStorage(released.settings);
  await db.write(tx =>
    sql`update articles set content = replace(content, 'coaxial', 'coax')`.execute(tx),
  );
  await db.close();
  const {bodyHtml} = (await articlesAfterStart())['no-internet'];
  expect(bodyHtml).toContain('round coax cable');
  expect(bodyHtml).not.toContain('#step-2');
});
