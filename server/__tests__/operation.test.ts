import {once} from 'node:events';
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {DAY, MINUTE} from '#common/dates';
import {sender} from '../../testing/http';
import {importer} from '../../testing/imports';
import {SECRETS} from '../../testing/secrets';
import {runCli, serverProcess} from '../../testing/serverProcess';
import {CARDS} from '../../testing/world';
import {cli} from './support/cli';
import {withStack} from './support/stack';

const METRICS_TOKEN = 'test-metrics-token-0123456789';
const {stack, world} = withStack({settings: {METRICS_TOKEN}});

const count = async table =>
  (await stack.services.db.read.selectFrom(table).selectAll().execute()).length;

test('metrics give the age of the oldest pending payment, and name no account', async () => {
  const person = await world.debtor(CARDS.bankCheck);
  await person.pay(5000, person.methodId);
  await stack.advance(2 * MINUTE);
  const monitor = sender(stack.url, METRICS_TOKEN);
  const metrics = String((await monitor('GET', '/metrics')).body);
  expect(metrics).toMatch(/^cable_oldest_pending_payment_age_seconds 12\d/m);
  expect(metrics).toContain('_count{route="PUT /admin/v1/accounts/:number",status="200"} 1');
  expect(metrics + stack.logs.join()).not.toContain(person.accountNumber);
  expect(stack.logs.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({route: 'POST /v1/payments'}),
  );
  expect((await monitor('GET', `/admin/v1${person.path}`)).status).toBe(401);
  expect(await world.visitor.get('/ready')).toEqual({status: 'ok'});
});

async function countThrottles() {
  if (globalThis.TEST_DATABASE === 'mysql') {
    return count('throttles');
  }
  const counters = new Sqlite(path.join(stack.environment.DATA_DIR, 'throttles.db'));
  const {length} = counters.prepare('select * from throttles').all();
  counters.close();
  return length;
}

test('old sessions, codes and counters are cleared', async () => {
  const {email} = await world.subscriber();
  await world.visitor.post('/v1/password-resets', {email});
  const counts = () => Promise.all([count('sessions'), count('codes'), countThrottles()]);
  await stack.sweep();
  expect(await counts()).not.toContain(0);
  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 400 * DAY);
  await stack.sweep().finally(() => later.mockRestore());
  expect(await counts()).toEqual([0, 0, 0]);
});

test('a shutdown lets a request in flight finish', async () => {
  const server = await serverProcess();
  await server.start(stack.environment);
  const {accountNumber} = await world.account();
  let stopped;
  const reply = await fetch(`${server.url}/admin/v1/imports/usage`, {
    method: 'POST',
    headers: {authorization: `Bearer ${SECRETS.ADMIN_TOKEN}`},
    duplex: 'half',
    body: (async function* () {
      yield Buffer.from('account_number,date,gb\n');
      await sleep(500);
      stopped = server.kill('SIGTERM');
      await sleep(500);
      yield Buffer.from(`${accountNumber},2026-12-01,1\n`);
    })(),
  } as any);
  expect([await reply.json(), await stopped]).toMatchObject([{rows: 1}, 0]);
});

test('an import that is killed midway completes when run again', async () => {
  const numbers = Array.from({length: 400}, (_, index) => 700_000_000 + index);
  const {load} = importer(stack);
  const rows = (header: string, rest: string) =>
    [`account_number,${header}`, ...numbers.map(n => `${n},${rest}`)].join('\n');
  await load(
    'accounts',
    rows('name,status,line1,city,state,zip,services,phone', 'A,active,1 A St,B,WI,53703,tv,1234'),
  );
  await load('opening-balances', rows('as_of,balance', '2026-11-01,0'));
  const file = path.join(stack.environment.DATA_DIR, 'payments.csv');
  writeFileSync(file, rows('reference,paid_on,amount', 'P1,2026-12-01,10'));
  const before = await count('ledger');
  const importing = runCli(['import', 'payments', file], stack.environment);
  const exited = once(importing, 'exit');
  while ((await count('ledger')) === before) {
    await sleep(2);
  }
  importing.kill('SIGKILL');
  await exited;
  expect(cli(['import', 'payments', file], stack.environment).stdout).toBe(
    'Imported 400 rows of payments.\n',
  );
  expect(await count('ledger')).toBe(before + 400);
});
