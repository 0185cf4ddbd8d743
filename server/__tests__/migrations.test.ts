import {scratchDatabase} from '../../testing/database';
import {migrations} from '../src/migrations';
import {openDatabase} from '../src/platform/db/database';
import {openMysql, openSqlite} from '../src/platform/db/dialects';
import {schemaBuilder} from '../src/platform/db/schemaBuilder';
import {voteTotals} from '../src/support/help/votes';
import {times} from './support/stack';

let scratch;
beforeEach(async () => (scratch = await scratchDatabase(globalThis.TEST_DATABASE)));
afterEach(() => scratch.drop());

/** Builds the database as it stood before this migration, with these rows in it. */
async function storeBefore(migration: string, rowsByTable: Record<string, object[]>) {
  const {DATABASE_URL, DATA_DIR} = scratch.settings;
  const engine = DATABASE_URL ? openMysql(DATABASE_URL) : await openSqlite(DATA_DIR);
  await engine.migrateAlone(async (db: any) => {
    const schema = schemaBuilder(db, engine);
    await schema.addTable('migrations', {name: 'id'}, {primary: ['name']});
    for (const name of Object.keys(migrations).filter(each => each < migration)) {
      await migrations[name](schema);
      await db.insertInto('migrations').values({name}).execute();
    }
    for (const [table, rows] of Object.entries(rowsByTable)) {
      await db.insertInto(table).values(rows).execute();
    }
  });
  await engine.close();
}

test('several processes can migrate an empty database together', async () => {
  const opened = await times(3, () => openDatabase(scratch.settings, migrations));
  expect(await opened[2].read.selectFrom('accounts').selectAll().execute()).toEqual([]);
  await Promise.all(opened.map(db => db.close()));
});

test('votes stored before articles kept totals are counted into them', async () => {
  await storeBefore('010-vote-totals', {
    articles: ['moving', 'unread'].map(id => ({id, content: '{}', updatedAt: 0})),
    article_votes: [1, 1, 0].map((helpful, at) => ({
      articleId: 'moving',
      accountId: `account-${at}`,
      helpful,
    })),
  });
  const db = await openDatabase(scratch.settings, migrations);
  expect(Object.fromEntries(await voteTotals(db.read).finally(db.close))).toEqual({
    moving: {helpful: 2, notHelpful: 1},
    unread: {helpful: 0, notHelpful: 0},
  });
});

test('a database from a newer release is refused', async () => {
  await storeBefore('999', {migrations: [{name: '999-later'}]});
  await expect(openDatabase(scratch.settings, migrations)).rejects.toThrow('from a newer release');
});
