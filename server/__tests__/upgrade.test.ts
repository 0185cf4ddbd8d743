import {sql} from 'kysely';
import {client, sender} from '../../testing/http';
import {importer} from '../../testing/imports';
import {readReleased, releasedDatabase, releasedFile, UPGRADED_AT} from '../../testing/released';
import {type Stack, startStack} from '../../testing/stack';
import {createWorld, PASSWORD, type World} from '../../testing/world';
import {migrations} from '../src/migrations';
import {openDatabase} from '../src/platform/db/database';
import {openMysql, openSqlite} from '../src/platform/db/dialects';
import {cli} from './support/cli';

const KIND = globalThis.TEST_DATABASE;
const FILES = ['accounts', 'opening-balances', 'statements', 'payments', 'adjustments'];

let released: Awaited<ReturnType<typeof releasedDatabase>>;
let stack: Stack | undefined;
let world: World;

beforeEach(async () => (released = await releasedDatabase(KIND)));
afterEach(async () => {
  await stack?.stop();
  stack = undefined;
  await released.drop();
});

async function upgrade() {
  stack = await startStack({settings: released.settings, startAt: UPGRADED_AT});
  world = createWorld(stack);
}

async function signIn(account: number) {
  const login = {email: `pat${account}@example.com`, password: PASSWORD};
  return client(sender(stack.url, (await world.visitor.post('/v1/sessions', login)).accessToken));
}

function expectReleasedBalances() {
  const balances = releasedFile(KIND, 'balances.csv');
  for (const command of [['verify'], ['verify', balances]]) {
    const {status, stdout, stderr} = cli(command, released.settings);
    expect(status && stdout + stderr).toBe(0);
  }
}

/** Read without migrating. */
async function storedRows() {
  const {DATABASE_URL, DATA_DIR} = released.settings;
  const engine = DATABASE_URL ? openMysql(DATABASE_URL) : await openSqlite(DATA_DIR);
  const stored: Record<string, any[]> = {};
  await engine.migrateAlone(async db => {
    for (const {name} of await db.introspection.getTables()) {
      stored[name] = (await sql<object>`select * from ${sql.table(name)}`.execute(db)).rows;
    }
  });
  await engine.close();
  return stored;
}

test('migrating keeps every value of every row of every table', async () => {
  const before = await storedRows();
  await (await openDatabase(released.settings, migrations)).close();
  const after = await storedRows();
  // What has moved, read back in its released form.
  after.operator_alerts = after.alerts;
  after.autopay_runs.forEach(
    row => (row.statementIds = row.bills.replaceAll(` ${row.dueDate}`, '')),
  );
  after.payments.forEach(row => (row.isAutopay = Number(row.origin === 'autopay')));
  for (const [table, rows] of Object.entries(before)) {
    expect({table, isEmpty: rows.length === 0}).toEqual({table, isEmpty: false});
    rows.forEach(row => expect(after[table]).toContainEqual(expect.objectContaining(row)));
  }
});

test('neither upgrading nor loading the same files again changes any balance', async () => {
  await upgrade();
  await stack.sweep();
  expectReleasedBalances();
  for (const kind of FILES) {
    await importer(stack).load(kind, readReleased(KIND, `files/${kind}.csv`));
  }
  await stack.sweep();
  expectReleasedBalances();
}, 180_000);

test('each login works, and all that it could read still opens', async () => {
  await upgrade();
  const {paths} = await world.visitor.get('/openapi.json');
  const needsNothing = (path: string) =>
    paths[path].get && !paths[path].get.parameters?.some(each => each.required);
  const lists = Object.keys(paths).filter(
    path => needsNothing(path) && paths[path].get.security[0]?.accessToken,
  );
  expect(lists).toEqual(expect.arrayContaining(['/v1/home', '/v1/activity', '/v1/usage']));
  for (let account = 1; account <= 8; account += 1) {
    const person = await signIn(account);
    for (const path of lists) {
      await person.get(path);
    }
    for (const {id} of (await person.get('/v1/statements')).items) {
      expect(String(await person.get(`/v1/statements/${id}/pdf`))).toMatch(/^%PDF/);
    }
  }
}, 180_000);

test('work that was under way is finished: mail, a pending payment and an AutoPay charge', async () => {
  await upgrade();
  expect((await world.admin.get('/alerts')).items).toContainEqual(
    expect.objectContaining({accountNumber: '849500000007', kind: 'payment_overruled'}),
  );
  const chargesBefore = (await world.charges()).length;
  await world.settleCharges('completed');
  await stack.setTime('2027-01-09T21:00:00Z');
  expect(await world.mailTo('pat8@example.com')).toContainEqual(
    expect.objectContaining({text: expect.stringContaining('AutoPay will charge $95.00')}),
  );
  expect((await world.admin.get('/accounts/849500000007')).balanceCents).toBe(0);

  // It was announced only five days ahead, and that date stands.
  for (const [time, charged] of [
    ['2027-01-14T16:00:00Z', []],
    ['2027-01-14T17:30:00Z', [{amountCents: 9500, status: 'completed'}]],
    ['2027-01-25T17:30:00Z', [{amountCents: 9500}]],
  ] as const) {
    await stack.setTime(time);
    await stack.sweep();
    expect((await world.charges()).slice(chargesBefore)).toMatchObject(charged);
  }
  expect((await world.admin.get('/accounts/849500000008')).balanceCents).toBe(0);
});
