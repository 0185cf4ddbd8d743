import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {appendFileSync, readFileSync, renameSync, utimesSync, writeFileSync} from 'node:fs';
import {setTimeout as sleep} from 'node:timers/promises';
import {DAY, HOUR, MINUTE} from '#common/dates';
import {findAccountByNumber, findAccountsByNumber} from '../src/account/records/lock';
import {awaitingMoney} from '../src/billing/books/ledger/missingMoney';
import {readNightlyLoad} from '../src/billing/books/ledger/nightlyLoad';
import {asOnlyLoad} from '../src/provider/loading/night/lease';
import {cli} from './support/cli';
import {everyRow} from './support/everyRow';
import {nightFolders, statesOf} from './support/nightFolder';
import {withStack} from './support/stack';

const {stack, world} = withStack();
const newFolder = nightFolders(stack);
beforeEach(() => stack.setTime('2027-01-06T08:00:00Z'));

let lastNumber = 500_000_000;
const newNumbers = (count: number) => Array.from({length: count}, () => String(++lastNumber));
const file = (header: string, row: string) => (numbers: string[]) =>
  `account_number,${header}\n${numbers.map(number => `${number},${row}\n`).join('')}`;
const accounts = file(
  'name,status,line1,city,state,zip,services,phone',
  'Pat,active,1 A St,Madison,WI,53703,tv,0142',
);
const opening = file('as_of,balance', '2026-12-15,0.00');
const statements = file(
  'issued_on,period_start,period_end,due_date,total,label,amount',
  '2027-01-05,2026-12-01,2026-12-31,2027-01-25,120.00,TV,120.00',
);
const payments = file('reference,paid_on,channel,amount', 'P1,2027-01-05,mail,20.00');
const usage = file('date,gb', '2027-01-05,3');
const firstNight = (numbers: string[]) => ({
  'accounts.csv': accounts(numbers),
  'opening-balances.csv': opening(numbers),
  'payments.csv': payments(numbers),
  'statements.csv': statements(numbers),
  'usage.csv': usage(numbers),
});

const stored = (number: string) => findAccountByNumber(stack.services.db.read, number);
const balances = (numbers: string[]) =>
  Promise.all(numbers.map(async number => (await stored(number))?.balanceCents));
const state = () => readNightlyLoad(stack.services.db.read, stack.services.clock());
const waits = async (number: string) =>
  (await awaitingMoney(stack.services.db.read, [await stored(number)], stack.services.clock()))
    .length > 0;
const alerts = async (kind: string) =>
  (await everyRow(stack)).alerts.map(JSON.parse).filter(alert => alert.kind === kind);

test('a first night is checked whole by a dry run, loads in order, and then has nothing new', async () => {
  const numbers = newNumbers(70);
  const night = newFolder(firstNight(numbers));
  const before = await everyRow(stack);
  expect(await night.load({dryRun: true})).toMatchObject({outcome: 'loaded', dryRun: true});
  expect(await everyRow(stack)).toEqual(before);

  expect(await night.load()).toMatchObject({outcome: 'loaded', rowsWritten: 350});
  expect(await balances(numbers)).toEqual(numbers.map(() => 10000));
  const {succeededAt, ...rest} = await state();
  expect(rest).toMatchObject({isRunning: false, succeededBeforeAt: null});
  expect(await stack.services.metrics.render()).toContain(
    `cable_last_good_load_timestamp_seconds ${succeededAt / 1000}`,
  );

  await stack.advance(DAY);
  expect((await night.load()).outcome).toBe('nothing_new');
  expect((await newFolder().load()).outcome).toBe('empty');
  expect(await state()).toMatchObject({succeededAt});
});

test('a second load in one night does not show that loads come nightly, and the next night does', async () => {
  const loadAfter = async (wait: number) => {
    await stack.advance(wait);
    await newFolder({'accounts.csv': accounts([])}).load();
    return state();
  };
  const second = await loadAfter(HOUR);
  expect(second.succeededBeforeAt).toBeNull();
  expect((await loadAfter(DAY)).succeededBeforeAt).toBe(second.succeededAt);
  expect((await loadAfter(HOUR)).succeededBeforeAt).toBe(second.succeededAt);
});

test('dated files load oldest first, and an old one never undoes a newer', async () => {
  const numbers = newNumbers(1);
  const named = (name: string) => accounts(numbers).replace('Pat', name);
  const night = newFolder({
    'accounts-01-02-2027.csv': named('January'),
    'accounts-12-31-2026.csv': named('December'),
  });
  await night.load();
  expect((await stored(numbers[0])).name).toBe('January');

  night.write({
    'accounts-12-31-2026.csv': named('December'),
    'accounts-01-01-2027.csv': named('Late'),
  });
  expect(statesOf(await night.load())).toEqual({
    'accounts-12-31-2026.csv': 'unchanged',
    'accounts-01-01-2027.csv': 'loaded',
    'accounts-01-02-2027.csv': 'loaded',
  });
  expect((await stored(numbers[0])).name).toBe('January');
});

test('a file that nothing names is listed and alerted, as is an abandoned transfer', async () => {
  const night = newFolder({'accounts.csv': accounts([]), 'refunds.csv': 'x', 'usage.csv.part': ''});
  utimesSync(night.pathOf('usage.csv.part'), 0, 0);
  expect(await night.load()).toMatchObject({
    outcome: 'loaded',
    unknownFiles: ['refunds.csv', 'usage.csv.part'],
  });
  expect((await alerts('load_unknown_files'))[0].message).toContain('refunds.csv');
});

test('a file in transit is left for next time, and notices wait for it', async () => {
  const person = await world.subscriber();
  const numbers = [person.accountNumber];
  const night = newFolder({
    'opening-balances.csv': opening(numbers),
    'statements.csv': statements(numbers),
    'payments.csv.part': payments(numbers),
  });
  const [{succeededAt}, notices] = [await state(), await person.notices()];
  expect((await night.load()).outcome).toBe('incomplete');
  expect(await balances(numbers)).toEqual([12000]);
  expect(await person.notices()).toEqual(notices);
  expect(await state()).toMatchObject({succeededAt, awaitsFiles: true});

  renameSync(night.pathOf('payments.csv.part'), night.pathOf('payments.csv'));
  expect((await night.load()).outcome).toBe('loaded');
  expect(await balances(numbers)).toEqual([10000]);
  expect(await person.notices()).toHaveLength(notices.length + 2);
});

test('a file that is growing is left for next time', async () => {
  const numbers = newNumbers(1);
  const night = newFolder(firstNight(numbers));
  // It grows on every turn of the event loop, however slow the machine is.
  let writer = setImmediate(function grow() {
    appendFileSync(night.pathOf('payments.csv'), '\n');
    writer = setImmediate(grow);
  });
  const report = await night.load().finally(() => clearImmediate(writer));
  expect(statesOf(report)).toMatchObject({'payments.csv': 'unfinished', 'usage.csv': 'loaded'});
  await night.load();
  expect(await balances(numbers)).toEqual([10000]);
});

describe('a night in which one account has a bad cell and another breaks a rule', () => {
  function faultyNight() {
    const numbers = newNumbers(3);
    const files = firstNight(numbers);
    const night = newFolder({
      ...files,
      'payments.csv': files['payments.csv'].replace('20.00', 'twenty'),
      'statements.csv': files['statements.csv'].replace(/TV,120.00\n$/, 'TV,12.00\n'),
    });
    return {numbers, files, night};
  }

  test('changes nothing, and reports both', async () => {
    const {numbers, night} = faultyNight();
    const report = await night.load();
    expect(report.outcome).toBe('faulty');
    expect(report.files.filter(each => each.state === 'faulty')).toMatchObject([
      {name: 'payments.csv', faults: [{line: 2, column: 'amount'}]},
      {name: 'statements.csv', faults: [{line: 4, column: 'total'}]},
    ]);
    expect(await balances(numbers)).toEqual([undefined, undefined, undefined]);
    expect(await alerts('load_faulty')).toHaveLength(1);
  });

  test('with skipFaulty leaves out all of their money, and the mended rejects load', async () => {
    const {numbers, night} = faultyNight();
    const dryRun = await night.load({skipFaulty: true, dryRun: true});
    const report = await night.load({skipFaulty: true});
    expect(report).toMatchObject({outcome: 'loaded', accountsLeftOut: 2});
    expect(report.files.map(each => each.rejectedRows)).toEqual([0, 0, 2, 2, 2]);
    expect(dryRun.files).toEqual(report.files.map(each => ({...each, rejectsFile: null})));
    expect(await balances(numbers)).toEqual([0, 10000, 0]);
    expect(await Promise.all(numbers.map(waits))).toEqual([true, false, true]);
    expect((await alerts('load_rejects'))[0].message).toContain('6 rows');

    const {succeededAt} = await state();
    expect((await night.load({}, 'rejects')).outcome).toBe('faulty');
    for (const {rejectsFile} of report.files.slice(2)) {
      const rows = readFileSync(rejectsFile, 'utf8');
      writeFileSync(rejectsFile, rows.replace('twenty', '20.00').replace(',12.00', ',120.00'));
    }
    expect((await night.load({}, 'rejects')).outcome).toBe('loaded');
    expect(await balances(numbers)).toEqual([10000, 10000, 10000]);
    expect(await Promise.all(numbers.map(waits))).toEqual([false, false, false]);
    expect(await state()).toMatchObject({succeededAt});
  });

  test('AutoPay waits for a payment that was left out until it comes, by any way', async () => {
    const {numbers, night} = faultyNight();
    await night.load({skipFaulty: true});
    await stack.advance(20 * DAY);
    const body = {amountCents: 2000, paidOn: '2027-01-05', channel: 'mail'};
    await world.admin.put(`/accounts/${numbers[0]}/outside-payments/P1`, body);
    expect(await Promise.all(numbers.map(waits))).toEqual([false, false, true]);
  });

  test('a fault mended in its own file frees that account in the others', async () => {
    const {numbers, files, night} = faultyNight();
    await night.load({skipFaulty: true});
    night.write({'payments.csv': files['payments.csv']});
    expect((await night.load({skipFaulty: true})).accountsLeftOut).toBe(1);
    expect(await balances(numbers)).toEqual([10000, 10000, 0]);
    expect(await waits(numbers[2])).toBe(true);
    await stack.advance(35 * DAY);
    expect(await waits(numbers[2])).toBe(false);
  });
});

test('a faulty account row keeps out its other rows, and a faulty usage row keeps out no bill', async () => {
  const numbers = newNumbers(2);
  const files = firstNight(numbers);
  const report = await newFolder({
    ...files,
    'accounts.csv': files['accounts.csv'].replace('WI,53703', 'GU,96999'),
    'usage.csv': files['usage.csv'].replace(/2027-01-05,3\n$/, '2028-01-05,3\n'),
  }).load({skipFaulty: true});
  expect(report.files.map(each => each.faultCount)).toEqual([1, 0, 0, 0, 1]);
  expect(report.files.map(each => each.rejectedRows)).toEqual([1, 1, 1, 1, 2]);
  expect(await balances(numbers)).toEqual([undefined, 10000]);
});

test('skipFaulty loads no row of a file that is cut short, and the load is not a good one', async () => {
  const numbers = newNumbers(2);
  const night = newFolder({...firstNight(numbers), 'payments.csv': payments(numbers).slice(0, -5)});
  const {succeededAt} = await state();
  const report = await night.load({skipFaulty: true});
  expect([report.outcome, statesOf(report)['payments.csv']]).toEqual(['incomplete', 'faulty']);
  expect(await balances(numbers)).toEqual([12000, 12000]);
  expect(await state()).toMatchObject({succeededAt});
});

test('rows that were rejected for want of a late accounts file load with it', async () => {
  const numbers = newNumbers(1);
  const night = newFolder(firstNight(numbers));
  renameSync(night.pathOf('accounts.csv'), night.pathOf('accounts.csv.tmp'));
  await night.load({skipFaulty: true});
  renameSync(night.pathOf('accounts.csv.tmp'), night.pathOf('accounts.csv'));
  expect(await night.load({skipFaulty: true})).toMatchObject({accountsLeftOut: 0});
  expect(await balances(numbers)).toEqual([10000]);
  expect(await waits(numbers[0])).toBe(false);
});

test('a held record and a row within the opening balance are listed, and are no fault', async () => {
  const numbers = newNumbers(1);
  const [accountNumber] = numbers;
  const more = `${accountNumber},P0,2026-12-01,mail,5.00\n${accountNumber},R1,2027-01-05,,-75.00\n`;
  const night = newFolder({...firstNight(numbers), 'payments.csv': payments(numbers) + more});
  const {outcome, files} = await night.load();
  expect(outcome).toBe('loaded');
  expect(files[2]).toMatchObject({
    beforeOpeningCount: 1,
    beforeOpening: [{line: 3, accountNumber, date: '2026-12-01'}],
    heldCount: 1,
    held: [{line: 4, accountNumber, message: expect.stringContaining('R1')}],
  });
  expect(await balances(numbers)).toEqual([10000]);
});

test('of two loads at once, the second waits its turn or gives up', async () => {
  const night = newFolder(firstNight(newNumbers(2)));
  await asOnlyLoad(stack.services, async () => {
    expect((await state()).isRunning).toBe(true);
    await expect(night.load({patienceMs: 0})).rejects.toThrow('Another load is running');
  });
  const both = await Promise.all([night.load({patienceMs: HOUR}), night.load({patienceMs: HOUR})]);
  expect(both.map(report => report.outcome).sort()).toEqual(['loaded', 'nothing_new']);
});

test('a killed load leaves no bill without its payment, and the next one finishes', async () => {
  // The command keeps the real time, for which these dates are long past.
  await stack.setTime();
  const numbers = newNumbers(300);
  const night = newFolder();
  for (const [name, text] of Object.entries(firstNight(numbers))) {
    night.write({[name]: text.replaceAll('2026-', '2020-').replaceAll('2027-', '2021-')});
  }
  const args = ['load', night.pathOf('.'), '--settle', '0', '--skip-faulty'];
  const child = spawn(process.execPath, ['-r', 'tsx/cjs', 'server/src/cli/main.ts', ...args], {
    env: stack.environment,
    stdio: 'ignore',
  });
  const exited = once(child, 'exit');
  const loaded = () => findAccountsByNumber(stack.services.db.read, numbers);
  while (child.exitCode === null && (await loaded()).length === 0) {
    await sleep(10);
  }
  child.kill('SIGKILL');
  await exited;
  expect(new Set((await loaded()).map(account => account.balanceCents))).toEqual(new Set([10000]));

  await stack.advance(MINUTE);
  await night.load({patienceMs: 0});
  expect(await balances(numbers)).toEqual(numbers.map(() => 10000));
});

test('the command sums up, and exits with 1 on a fault or an empty folder', async () => {
  const night = newFolder();
  const run = (...options: string[]) =>
    cli(['load', night.pathOf('.'), '--settle', '0', ...options], stack.environment);
  expect(run()).toMatchObject({status: 1, stdout: expect.stringContaining('no file to load')});
  night.write({'accounts.csv': accounts(newNumbers(2)).replace('active', 'asleep')});
  expect(run()).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('The files have 1 fault. Nothing was changed.'),
    stderr: expect.stringContaining('accounts.csv: Line 2, column status'),
  });
  expect(run('--skip-faulty')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('Loaded 1 row from 1 file. 1 account left out.'),
  });
});

test('a rejected account cannot be mended over a later night', async () => {
  await stack.setTime('2027-06-01T08:00:00Z');
  const numbers = newNumbers(1);
  const night = newFolder({'accounts.csv': accounts(numbers).replace('53703', 'none')});
  const [{rejectsFile}] = (await night.load({skipFaulty: true})).files;
  await stack.advance(DAY);
  await newFolder({'accounts.csv': accounts(numbers).replace('active', 'closed')}).load();
  writeFileSync(rejectsFile, accounts(numbers));
  const {files} = await night.load({}, 'rejects');
  expect(files[0].faults[0].message).toContain('A later night has loaded');
  expect(await stored(numbers[0])).toMatchObject({status: 'closed'});
});
