import {importer} from '../../testing/imports';
import {withAccountNumber} from '../src/account/records/lock';
import {withStack} from './support/stack';

const {stack, world} = withStack();
const {upload, load} = importer(stack);
const HEADER = 'account_number,reference,paid_on,amount\n';

beforeEach(() => stack.setTime('2027-03-06T18:00:00Z'));

/** Imports payments to a new account, whose number takes the place of each `#`. */
async function pay(rows: string, query = '') {
  const {accountNumber, path} = await world.account();
  await load('opening-balances', `account_number,as_of,balance\n${accountNumber},2027-02-15,0`);
  const report = await upload('payments', HEADER + rows.replaceAll('#', accountNumber), query);
  return {...report, accountNumber, paidCents: 0 - (await world.admin.get(path)).balanceCents};
}

const TWO_ROWS = '#,A,3/1/2027,19.99\n#,B,3/2/2027,120.00\n';

test.each([
  ['a time after a comma', TWO_ROWS.replace('3/1/2027', '"3/1/2027, 1:32 PM"')],
  ["a float's digits", '#,A,3/1/2027,19.989999999999998\n#,B,3/2/2027,120.00000000000001\n'],
  ["SQL Server's dashes and count", `-----,---,---,---\n${TWO_ROWS}\n(2 rows affected)\n`],
  ["PostgreSQL's dashes and count", `-----+---+---+---\n${TWO_ROWS}(2 rows)`],
  ['a Total row', `${TWO_ROWS}Total,,,139.99\n`],
  ['a Total row with its label in another column', `${TWO_ROWS},,Grand Total:,$139.99`],
  ['no final line end', TWO_ROWS.trim()],
  ['whole dollars on a finished line', TWO_ROWS.replace('120.00', '120')],
  ['whole dollars throughout', '#,A,3/1/2027,19.99\n#,B,3/2/2027,100\n#,C,3/3/2027,20'],
])('a file with %s is read as a clean one', async (_, rows) => {
  expect(await pay(rows)).toMatchObject({dryRun: false, paidCents: 13999});
});

test.each([
  ...['1', '12', '120', '120.', '120.0'].map(cut => [
    `that stops at ${cut} of 120.00`,
    TWO_ROWS.replace('120.00\n', cut),
    {line: 3, column: 'amount', message: /cut short/},
  ]),
  [
    'whose reference is NULL',
    TWO_ROWS.replace('B', 'NULL'),
    {line: 3, column: 'reference', message: /needs a value/},
  ],
  [
    'whose Total differs',
    `${TWO_ROWS}TOTAL,,,159.99\n`,
    {line: 4, column: 'amount', message: /says 159.99, but the rows add up to \$139.99/},
  ],
  [
    'with rows after its Total',
    `${TWO_ROWS}Total,,,139.99\n#,C,3/3/2027,1.00\n`,
    {line: 4, message: /must close the file/},
  ],
  [
    'with part of a cent',
    TWO_ROWS.replace('19.99', '19.995'),
    {line: 2, column: 'amount', message: /two digits/},
  ],
  [
    'with a line of 120,000 characters',
    `${TWO_ROWS}#,C,3/3/2027,${'1'.repeat(120_000)}\n${TWO_ROWS}`,
    {line: 4, message: /limit of 65,536 characters/},
  ],
])('a file %s is refused', async (_, rows: string, fault: any) => {
  expect(await pay(rows)).toMatchObject({
    faults: [{...fault, message: expect.stringMatching(fault.message)}],
    paidCents: 0,
  });
});

test('a file can say that a modem was handed back', async () => {
  const person = await world.subscriber();
  const devices = (removed: string) =>
    `account_number,mac,type,model,online,removed\n${person.accountNumber},00:00:5E:00:53:07,modem,M1,no,${removed}\n`;
  await load('devices', devices(''));
  expect((await person.get('/v1/devices')).items).toHaveLength(1);
  await load('devices', devices('yes'));
  await load('devices', devices('yes'));
  expect((await person.get('/v1/devices')).items).toEqual([]);
});

test('rows dated within the opening balance are listed, with their dates as read', async () => {
  const {accountNumber, ...report} = await pay('#,A,01/03/2027,19.99\n#,B,03/03/2027,120.00\n');
  expect(report).toMatchObject({
    alreadyCounted: 1,
    beforeOpeningCount: 1,
    beforeOpening: [{line: 2, accountNumber, date: '2027-01-03'}],
    paidCents: 12000,
  });
});

const manyRows = (count: number, paidOn: string) =>
  Array.from({length: count}, (_, index) => `#,P${index},${paidOn},1.00\n`).join('');

test('a report lists the first hundred such rows, and counts them all', async () => {
  const report = await pay(manyRows(250, '1/3/2027'));
  expect([report.beforeOpeningCount, report.beforeOpening.length]).toEqual([250, 100]);
});

test('a dry run of 20,000 rows for one account runs beside a write that never lets go', async () => {
  const {accountNumber} = await pay('');
  const file = HEADER + manyRows(20_000, '3/1/2027').replaceAll('#', accountNumber);
  const report = await withAccountNumber(stack.services, accountNumber, () =>
    upload('payments', file, '?dryRun=true'),
  );
  expect(report).toMatchObject({rows: 20_000, dryRun: true});
});

test('rows that are written one by one stop at 500 for an account', async () => {
  const {accountNumber} = await world.account();
  const row = `${accountNumber},00:00:5E:00:53:07,modem,M1,no\n`;
  const {faults} = await upload(
    'devices',
    `account_number,mac,type,model,online\n${row.repeat(501)}`,
  );
  expect(faults).toMatchObject([{line: 502, message: expect.stringContaining('over 500 rows')}]);
});

describe('on April 4, a file whose only date is 3/4/2027', () => {
  beforeEach(() => stack.setTime('2027-04-04T18:00:00Z'));

  test('is refused, since it may well mean yesterday', async () => {
    const message = expect.stringMatching(/Mar 4, 2027 or Apr 3, 2027/);
    expect(await pay('#,A,3/4/2027,19.99\n')).toMatchObject({
      faults: [{line: 2, column: 'paid_on', message}],
      paidCents: 0,
    });
  });

  test.each(['3/20/2027', '3/5/2027'])('loads beside one of %s, which settles it', async other => {
    expect((await pay(`#,A,3/4/2027,19.99\n#,B,${other},120.00\n`)).paidCents).toBe(13999);
  });
});
