import path from 'node:path';
import Papa from 'papaparse';
import {importer} from '../../testing/imports';
import {CARDS} from '../../testing/world';
import {newId} from '../src/platform/ids';
import {cli} from './support/cli';
import {times, withStack} from './support/stack';

const {stack, world} = withStack();

const parse = (csv: string) => Papa.parse(csv, {header: true, skipEmptyLines: true}).data;

function follow(kind: string, limit = 500) {
  let after = '0';
  return async () => {
    const items = [];
    for (let more = true; more;) {
      const page = await world.admin.get(`/exports/${kind}?after=${after}&limit=${limit}`);
      items.push(...page.items);
      ({cursor: after, more} = page);
    }
    return items;
  };
}

const storeFeedback = (accountId: string, ids: string[]) =>
  stack.services.db.write(tx =>
    tx
      .insertInto('feedback')
      .values(
        ids.map(id => ({id, accountId, rating: 5, category: 'app', comment: '', createdAt: 0})),
      )
      .execute(),
  );

test('a payment is exported once it has moved money, and again when that changes', async () => {
  const news = follow('payments');
  const [person, declined] = [await world.debtor(), await world.debtor(CARDS.declined)];
  await declined.pay(5000, declined.methodId);
  await world.chargesWill('pending');
  const {confirmationId} = await person.pay(5000, person.methodId);
  expect(await news()).toEqual([]);

  await world.settleCharges('completed');
  await stack.advance(10_000);
  await stack.sweep();
  expect(await news()).toMatchObject([
    {confirmationId, accountNumber: person.accountNumber, amountCents: 5000, status: 'completed'},
  ]);
  expect(await news()).toEqual([]);

  await world.admin.put(`${person.path}/reversals/R1`, {
    payment: confirmationId,
    amountCents: 1000,
    reason: 'refund',
  });
  expect(await news()).toMatchObject([{confirmationId, reversedCents: 1000}]);

  const exported = cli(['export', 'payments'], stack.environment).stdout;
  expect(parse(exported)).toMatchObject([{amount: '50.00', reversed: '10.00'}]);
  const report = await importer(stack).load('payments', exported.replace(/^id/, 'reference'));
  expect([report.alreadyCounted, await person.balance()]).toEqual([1, 8000]);
});

test('a cursor misses nothing that commits late, or while several readers page', async () => {
  const {id: accountId} = await world.account();
  const ids = Array.from({length: 700}, newId);
  const readers = [follow('feedback', 90), follow('feedback')];
  const seen = [[], []];
  const read = () => times(2, async reader => seen[reader].push(...(await readers[reader]())));
  await storeFeedback(accountId, ids.slice(100));
  await Promise.all([read(), times(99, index => storeFeedback(accountId, [ids[99 - index]]))]);
  await storeFeedback(accountId, [ids[0]]);
  await read();
  for (const items of seen) {
    expect(items.map(item => item.id).sort()).toEqual(ids);
  }
});

test('the command resumes from its cursor file, and a formula stays text', async () => {
  const cursorFile = path.join(stack.environment.DATA_DIR, 'cursor');
  const run = (kind: string) =>
    cli(['export', kind, '--cursor-file', cursorFile], stack.environment);
  run('feedback');
  const person = await world.subscriber();
  const comments = ['=HYPERLINK("x")', '+1\n+2', '@a', '-2', 'a,"b"\nc;=1'];
  for (const comment of comments) {
    await person.post('/v1/feedback', {rating: 1, category: 'app', comment});
  }
  expect(parse(run('feedback').stdout).map((row: any) => row.comment)).toEqual([
    ...comments.slice(0, 4).map(comment => `'${comment}`),
    comments[4],
  ]);
  expect(run('payments')).toMatchObject({status: 1, stdout: ''});
});
