import Papa from 'papaparse';
import {client, sender} from '../../testing/http';
import {importer, sample} from '../../testing/imports';
import {PASSWORD} from '../../testing/world';
import {importKinds} from '../src/features';
import {everyRow} from './support/everyRow';
import {withStack} from './support/stack';

const {stack, world} = withStack();
const {upload, load, loadSamples} = importer(stack);
const ACCOUNT_HEADER = 'account_number,name,status,line1,city,state,zip,services,phone\n';
const USAGE_HEADER = 'account_number,date,gb\n';

beforeEach(() => stack.setTime('2027-01-06T18:00:00Z'));

test('the samples load, and a subscriber then sees them', async () => {
  await loadSamples();
  const {accessToken} = await world.visitor.post('/v1/registrations', {
    accountNumber: '849574123456',
    zip: '53703',
    phoneLast4: '0142',
    email: 'sample@example.com',
    password: PASSWORD,
  });
  const api = client(sender(stack.url, accessToken));
  expect(await api.get('/v1/home')).toMatchObject({
    account: {balanceCents: 12000, dueDate: '2027-01-20', services: ['tv', 'internet', 'phone']},
    usage: {usedGb: 52.1},
    nextAppointment: {windowStart: '2027-01-25T08:00:00-06:00'},
  });
  expect((await api.get('/v1/statements')).items).toMatchObject([
    {totalCents: 12000, taxCents: 550, status: 'open'},
    {totalCents: 11000, status: 'paid'},
    {totalCents: 11000, status: 'paid'},
  ]);
  expect((await api.get('/v1/devices')).items).toHaveLength(2);
  expect((await api.get('/v1/payment-centers?zip=02134')).items[0].name).toBe('Allston kiosk');
});

const parse = (csv: string) => Papa.parse<string[]>(csv, {skipEmptyLines: true}).data;
const table = (rows: string[][], options = {}) => Papa.unparse(rows, {newline: '\n', ...options});
const asSaved: Record<string, (rows: string[][]) => string> = {
  again: table,
  'with a byte-order mark and CRLF': rows => `\uFEFF${table(rows, {newline: '\r\n'})}`,
  'with semicolons': rows => `sep=;\n${table(rows, {delimiter: ';'})}`,
  'with a space after each comma': rows => table(rows, {delimiter: ', ', quotes: true}),
  'with tabs': rows => table(rows, {delimiter: '\t'}),
  'with a title, blank rows and a repeated header': ([header, ...rows]) =>
    table([['Export, "nightly"'], [], header, header.map(() => ''), ...rows, [], header]),
  'with other headers, reversed, and an extra column': ([header, ...rows]) =>
    table(
      [header.map(name => name.replaceAll('_', ' ').toUpperCase()), ...rows].map(row =>
        ['x', ...row].reverse(),
      ),
    ),
  'as a spreadsheet shows values': rows =>
    table(
      rows.map(row =>
        row.map(cell =>
          cell
            .replace(/^(\d{4})-0?(\d+)-0?(\d+)$/, '$2/$3/$1')
            .replace(/^-(\d+\.\d\d)$/, '($1)')
            .replace(/^1(\d{3}\.\d\d)$/, '$$1,$1')
            .replace(/^53703$/, '53703-1021')
            .replace(/^0+(\d{3,4})$/, '$1')
            .replace(/^2027-01-25 08:00$/, '1/25/2027 8:00 AM'),
        ),
      ),
    ),
};

test.each(Object.keys(asSaved))('every sample gives the same result %s', async way => {
  const before = await everyRow(stack);
  for (const kind of Object.keys(importKinds)) {
    const rows = parse(sample(kind));
    expect((await load(kind, asSaved[way](rows))).rows).toBe(rows.length - 1);
  }
  expect(await everyRow(stack)).toEqual(before);
});

const good = '849574123456,2027-01-03,1\n';
test.each([
  ['usage', `${USAGE_HEADER}${good}8.49574E+11,2027-01-03,1`, 3, 'account_number', /scientific/],
  ['usage', `${USAGE_HEADER}${good}123456,2027-01-03,1`, 3, 'account_number', /leading zeros/],
  ['usage', `${USAGE_HEADER}${good}999999999,2027-01-03,1`, 3, 'account_number', /no account/],
  ['usage', `${USAGE_HEADER}${good}849574123456,20/12/2026,1`, 3, 'date', /day first/],
  ['usage', `${USAGE_HEADER}${good}849574123456,46390,1`, 3, 'date', /day count/],
  ['usage', `${USAGE_HEADER}${good}849574123456,2027-01-04,1.20E+03`, 3, 'gb', /scientific/],
  [
    'appointments',
    sample('appointments').replace('2027-01-25 08:00', '46412.3333'),
    2,
    'window_start',
    /day count/,
  ],
  ['usage', `${USAGE_HEADER}${good}849574123456,2/30/2026,1`, 3, 'date', /real date/],
  ['usage', `${USAGE_HEADER}${good}849574123456,2027-02-01,1`, 3, 'date', /future/],
  ['usage', `${USAGE_HEADER}${good}\n849574123456,1/3/27,2`, 4, 'gb', /Line 2 gives another/],
  ['usage', `${USAGE_HEADER}${good}849574123456,2027-01-04,1,204.5`, 3, null, /needs quotes/],
  ['usage', `${USAGE_HEADER}${good}849574123456,2027-01-04`, 3, 'gb', /needs a value/],
  ['usage', `${USAGE_HEADER}${good}849574123456,"2027-01-04,1\n${good}`, 3, null, /never closed/],
  ['usage', 'account_number;date;gb\n849574123456;2027-01-04;1,204', 2, 'gb', /thousands or/],
  ['usage', `Usage\naccount_number,date\n${good}`, 2, null, /lacks these columns: gb/],
  ['usage', 'account_number,date,gb,GB\n', 1, null, /gb twice/],
  ['usage', `${USAGE_HEADER}${good}"1,${good.repeat(9000)}`, 3, null, /never closed/],
  [
    'usage',
    `${USAGE_HEADER}${good.repeat(9000)}1,2027-01-03,1`.replaceAll('\n', '\r\n'),
    9002,
    'account_number',
    /9 to 12/,
  ],
  ['usage', '', 1, null, /lacks these columns/],
  [
    'usage',
    'account_number,date,gb,note\n849574123456,2027-01-03,1,"a\r\nb"\n1,2027-01-03,1',
    4,
    'account_number',
    /9 to 12/,
  ],
  ['usage', Buffer.from('PK\x03\x04\0\0 a workbook'), 1, null, /not UTF-8/],
  [
    'accounts',
    Buffer.from(`${ACCOUNT_HEADER}100000001,José,active,1 A St,Town,WI,53703,tv,1234`, 'latin1'),
    2,
    'name',
    /not UTF-8/,
  ],
  [
    'accounts',
    `${ACCOUNT_HEADER}100000001,A,active,1 A St,Town,WI,53703,tv,1234\n100000002,B,active,1 A St,Town,GU,96999,tv,1234`,
    3,
    'time_zone',
    /time zone/,
  ],
  [
    'cycles',
    'account_number,cycle_start,cycle_end,name,down_mbps,up_mbps,allowance_gb\n849574123456,2/1/2027,2/28/2027,A,1,1,1\n849574123456,2/28/2027,3/27/2027,A,1,1,1',
    3,
    'cycle_start',
    /overlaps/,
  ],
  [
    'payments',
    'account_number,reference,paid_on,amount\n849574123456,NEW-1,1/5/2027,5\n849574123456,LBX-10488,12/18/2026,111',
    3,
    null,
    /other details/,
  ],
  [
    'statements',
    sample('statements').replace(/.*Sports pack.*\n/, ''),
    8,
    'total',
    /add up to \$110.50, not \$120.00/,
  ],
])('a faulty file of %s changes nothing (%#)', async (kind, file, line, column, cause) => {
  const before = await everyRow(stack);
  expect(await upload(kind, file)).toMatchObject({
    status: 400,
    code: 'faulty_file',
    faults: [{line, column, message: expect.stringMatching(cause)}],
  });
  expect(await everyRow(stack)).toEqual(before);
});

test('a dry run finds faults and writes nothing, and a mistyped one is refused', async () => {
  const before = await everyRow(stack);
  const file = `${ACCOUNT_HEADER}100000001,A,active,1 A St,Town,WI,53703,tv,1234`;
  expect(await upload('accounts', file, '?dryRun=true&progress=true')).toMatchObject({
    rows: 1,
    dryRun: true,
  });
  expect(await upload('accounts', file, '?dry_run=true')).toMatchObject({status: 400});
  expect(await upload('usage', file, '?dryRun=true&progress=true')).toMatchObject({
    code: 'faulty_file',
  });
  expect(await everyRow(stack)).toEqual(before);
});

test('a large faulty file stops at 100 faults, and is still answered', async () => {
  const {faults} = await upload('usage', USAGE_HEADER + '849574123456,soon,1\n'.repeat(200_000));
  expect(faults).toHaveLength(100);
});

test('leading zeros are kept, and a number that lost one makes no second account', async () => {
  const row = ',A,active,1 A St,Allston,MA,2134,Internet & TV,42';
  await load('accounts', `${ACCOUNT_HEADER}"=""012345678901"""${row}`);
  const registration = {accountNumber: '012345678901', zip: '02134', phoneLast4: '0042'};
  await world.visitor.post('/v1/registrations', {
    ...registration,
    email: 'zero@example.com',
    password: PASSWORD,
  });
  const {detail} = await upload('accounts', `${ACCOUNT_HEADER}12345678901${row}`);
  expect(detail).toContain('account 012345678901 without its leading zeros');
});

test('a file without an optional column keeps what is stored', async () => {
  const before = await everyRow(stack);
  for (const [kind, width] of [
    ['accounts', 9],
    ['devices', 5],
    ['cycles', 7],
  ] as const) {
    await load(kind, table(parse(sample(kind)).map(row => row.slice(0, width))));
  }
  expect(await everyRow(stack)).toEqual(before);
});

test('usage in any order, over many batches, sums as it does through the route', async () => {
  const people = [await world.subscriber(), await world.subscriber(), await world.subscriber()];
  const days = Array.from({length: 1100}, (_, ago) => ({
    date: new Date(Date.UTC(2027, 0, 5 - ago)).toISOString().slice(0, 10),
    gb: 20 + (ago % 7) * 1.005,
  }));
  const plan = {cycleEnd: '2027-01-19', name: 'A', downMbps: 1, upMbps: 1, allowanceGb: 400};
  for (const {path} of people) {
    await world.admin.put(`${path}/cycles/2026-12-20`, plan);
  }
  const [byRoute, ...byFile] = people;
  await world.admin.put(`${byRoute.path}/usage`, {days});
  const lines = days.flatMap(day =>
    byFile.map(each => `${each.accountNumber},${day.date},${day.gb}`),
  );
  await load('usage', USAGE_HEADER + lines.join('\n'));
  const expected = await byRoute.get('/v1/usage');
  expect(expected.percent).toBe(96);
  for (const person of byFile) {
    expect(await person.get('/v1/usage')).toMatchObject({...expected, plan: {name: 'A'}});
    expect((await person.notices()).map(notice => notice.title)).toEqual([
      'You have reached 90% of your data allowance',
    ]);
  }
});
