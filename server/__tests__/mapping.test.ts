import {createReadStream, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {findAccountByNumber} from '../src/account/records/lock';
import {compareBalances} from '../src/provider/loading/compareBalances';
import {everyRow} from './support/everyRow';
import {nightFolders} from './support/nightFolder';
import {withStack} from './support/stack';

const SAMPLE = 'samples/billing-export';
const TRANSACTIONS = 'ARTRANS_05012027.TXT';
const {stack, world} = withStack();
const newFolder = nightFolders(stack);
beforeEach(() => stack.setTime('2027-01-06T08:00:00Z'));

/** A copy of the sample export, with one change to one file. */
function sampleWith(changed = '', from = '', to = '') {
  const files = readdirSync(SAMPLE).map(name => {
    const text = readFileSync(`${SAMPLE}/${name}`, 'latin1');
    return [name, Buffer.from(name === changed ? text.replace(from, to) : text, 'latin1')];
  });
  return newFolder(Object.fromEntries(files));
}

test.each([
  [TRANSACTIONS, '|MEM|', '|XFR|', 'TRN_CD', /does not say what this type/],
  [TRANSACTIONS, '18/12/2026', '12/18/2026', 'TRN_DT', /month first/],
  [TRANSACTIONS, '|02|', '|07|', 'SRC_CD', /"07"/],
  [TRANSACTIONS, '|3.50', '|3.55', 'DOC_AMT', /add up to \$120.05/],
  [TRANSACTIONS, 'SRC_CD', 'SOURCE', null, /lacks these columns: SRC_CD/],
  ['HSD_METER_05012027.TXT', '7.90', '7.80', 'QTY', /says 166.00, but the rows add up to 165.90/],
])('in %s, %s written as %s is a fault in their column', async (name, from, to, column, cause) => {
  const {files} = await sampleWith(name, from, to).load({dryRun: true});
  expect(files.filter(file => file.state === 'faulty')).toMatchObject([
    {name, faults: [{column, message: expect.stringMatching(cause)}]},
  ]);
});

test.each([
  ['paid_on:', 'payed_on:', /files.1.parts.1: payed_on is not among our columns: .*paid_on/],
  ['negate: [amount]', 'negate: [paid_on]', /paid_on is not money/],
  ['dateOrder', 'date_order', /Unrecognized key: "date_order"/],
  ['windows-1252', 'ansi', /at encoding: Give an encoding/],
  ['kind: devices', 'kind: modems', /at files.3.kind/],
  ['    splitBy: TRN_CD\n', '', /need splitBy/],
  ['{state: WI}', '{state: WI', /mapping.yaml: .* at line \d+/],
])('a mapping with %j written as %j is refused', async (from, to, cause) => {
  await expect(sampleWith('mapping.yaml', from, to).load()).rejects.toThrow(cause);
});

test("the sample export gives the billing system's own balances, however often it loads", async () => {
  const report = await sampleWith().load();
  expect(report).toMatchObject({outcome: 'loaded', unknownFiles: []});
  expect(report.files.flatMap(file => [...file.held, ...file.ignoredColumns])).toEqual([]);
  const balances = createReadStream(`${SAMPLE}/balances.csv`);
  expect((await compareBalances(stack.services.db.read, balances).next()).value).toBeUndefined();
  for (const [number, name, status] of [
    ['830610442107', 'Renée Example', 'active'],
    ['830610442215', 'Sam O’Sample', 'active'],
    ['830610442323', 'Iñigo Ejemplo', 'suspended'],
  ]) {
    const account = await world.admin.get(`/accounts/${number}`);
    expect(account).toMatchObject({name, status, outOfStepCents: 0});
  }

  const books = async () => ({...(await everyRow(stack)), nightly_load: 0, loaded_files: 0});
  const before = await books();
  await sampleWith().load();
  expect(await books()).toEqual(before);
});

test.each([
  ['windows-1252', 'latin1', '', '600000001'],
  ['utf-16le', 'utf16le', '\uFEFF', '600000002'],
] as const)(
  'a rejects file in %s keeps its bytes, and loads once mended',
  async (encoding, bytes, mark, number) => {
    const top = `${mark}Nightly export\nACCT;name;status;line1;city;state;zip;services;phone;note\n`;
    const row = (account: string, status: string) =>
      `${account};Zoë;${status};1 A St;Madison;WI;53703;tv;0142;"two\nlines"\n`;
    const night = newFolder({
      'mapping.yaml': `encoding: ${encoding}\ncolumns: {account_number: ACCT}`,
      'accounts.csv': Buffer.from(top + row('600000009', 'active') + row(number, 'A'), bytes),
    });
    const [{rejectsFile}] = (await night.load({skipFaulty: true})).files;
    expect(readFileSync(rejectsFile, bytes)).toBe(top + row(number, 'A'));
    writeFileSync(rejectsFile, top + row(number, 'active'), bytes);
    await night.load({}, 'rejects');
    expect((await findAccountByNumber(stack.services.db.read, number)).name).toBe('Zoë');
  },
);
