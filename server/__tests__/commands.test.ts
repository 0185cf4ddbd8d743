import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {scratchDatabase} from '../../testing/database';
import {client, sender} from '../../testing/http';
import {DEMO_PASSWORD} from '../src/sandbox/demo/households';
import {cli} from './support/cli';
import {withStack} from './support/stack';

const {stack, world} = withStack();

test('serve names every setting that is missing or wrong', () => {
  const {status, stderr} = cli(['serve'], {PORT: 'eighty', ADMIN_TOKEN: 'short'});
  expect(status).toBe(1);
  expect(
    stderr
      .match(/^ {2}\w+/gm)
      .map(name => name.trim())
      .sort(),
  ).toEqual([
    'ADMIN_TOKEN',
    'PAYMENTS_API_KEY',
    'PAYMENTS_URL',
    'PAYMENTS_WEBHOOK_KEY',
    'PORT',
    'SMTP_URL',
    'TOKEN_SECRET',
  ]);
});

test('verify passes sound books and names the account of unsound ones', async () => {
  const person = await world.debtor();
  await person.pay(5000, person.methodId);
  expect(cli(['verify'], stack.environment)).toMatchObject({
    status: 0,
    stdout: 'Checked 1 account: 0 faults.\n',
  });
  const setBalance = (balanceCents: number) =>
    stack.services.db.write(tx => tx.updateTable('accounts').set({balanceCents}).execute());
  await setBalance(1);
  expect(cli(['verify'], stack.environment)).toMatchObject({
    status: 1,
    stdout: expect.stringContaining(`Account ${person.accountNumber}: the balance is 1 cents`),
  });
  await setBalance(7000);
});

test('the demo has $120.00 due on 12 statements, and keeps its data between runs', async () => {
  const scratch = await scratchDatabase('sqlite');
  async function visit(email: string, work: (api: any) => Promise<void>) {
    const demo = spawn(process.execPath, ['-r', 'tsx/cjs', 'server/src/cli/main.ts', 'demo'], {
      env: {PATH: process.env.PATH, PORT: '0', DATA_DIR: scratch.settings.DATA_DIR},
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(demo, 'exit');
    try {
      let printed = '';
      while (!printed.includes(email)) {
        printed += await once(demo.stdout, 'data');
      }
      const [url] = /http:\/\/[\w.]+:\d+/.exec(printed)!;
      const {body} = await sender(url)('POST', '/v1/sessions', {email, password: DEMO_PASSWORD});
      await work(client(sender(url, body.accessToken)));
    } finally {
      demo.kill();
      await exited;
    }
  }
  const balance = async api => (await api.get('/v1/home')).account.balanceCents;

  await visit('due@example.com', async api => {
    expect([await balance(api), (await api.get('/v1/statements')).items.length]).toEqual([
      12000, 12,
    ]);
    const [card] = (await api.get('/v1/payment-methods')).items;
    await api.post('/v1/payments', {
      amountCents: 2000,
      methodId: card.id,
      idempotencyKey: crypto.randomUUID(),
    });
  });
  await visit('due@example.com', async api => expect(await balance(api)).toBe(10000));
  await visit('credit@example.com', async api => expect(await balance(api)).toBe(-3000));
  await visit('overdue@example.com', async api =>
    expect((await api.get('/v1/home')).billing.pastDueCents).toBeGreaterThan(0),
  );
  await scratch.drop();
}, 180_000);
