import {randomBytes} from 'node:crypto';
import path from 'node:path';
import {pdfAround, putPdf} from '../../testing/bills';
import {scratchDatabase} from '../../testing/database';
import {sender} from '../../testing/http';
import {startStack} from '../../testing/stack';
import {createWorld} from '../../testing/world';
import {MAX_PDF_BYTES} from '../src/billing/books/statements/providerPdfs';
import {startServer} from '../src/server';
import {bookkeeping, monthly} from './support/books';
import {cli} from './support/cli';
import {nightFolders} from './support/nightFolder';
import {withStack} from './support/stack';

const {stack, world} = withStack();
const household = bookkeeping(stack, world);
const folderOf = nightFolders(stack);

const [FIRST, SECOND] = [pdfAround('first'), pdfAround('second')];
const LARGEST = pdfAround(randomBytes(MAX_PDF_BYTES - pdfAround('').length));
const HEADER = 'invoice_number,issued_on,period_start,period_end,due_date,total,label,amount,type';

const rowsOf = (dollars: number, invoice = 'A1') =>
  [`Internet 500,${dollars},`, 'Sales tax,3.00,tax', '911 fee,1.00,tax'].map(
    line => `${invoice},2027-04-01,2027-04-01,2027-04-28,2027-04-20,${dollars + 4},${line}`,
  );
const fileOf = ({accountNumber}, rows: string[]) =>
  `account_number,${HEADER}\n${rows.map(row => `${accountNumber},${row}\n`).join('')}`;

async function served(person) {
  const pdf = await person.get((await person.statements())[0].pdfUrl);
  return [FIRST, SECOND].find(each => each.equals(pdf)) ?? 'ours';
}

async function withAttached() {
  const person = await household();
  const bill = monthly(4, 6500, {invoiceNumber: 'A1'});
  const statement = await person.statement(bill);
  const attach = (pdf: Buffer, invoice = 'A1') =>
    putPdf(stack.url, person.accountNumber, invoice, pdf);
  expect(await attach(FIRST)).toEqual({status: 204});
  return {person, bill, statement, attach};
}

test.each([
  ['the total', {taxCents: 100}],
  ['the due date', {dueDate: '2027-04-25'}],
  ['a label', {lineItems: [{label: 'Internet 300', amountCents: 6500}]}],
])('it stands in through a repeat and a payment, until %s is corrected', async (_, changes) => {
  const {person, bill, attach} = await withAttached();
  await person.statement(bill);
  await person.payment('p1', {amountCents: 1000, paidOn: '2027-04-09'});
  expect(await served(person)).toBe(FIRST);
  await person.statement({...bill, ...changes});
  expect(await served(person)).toBe('ours');
  await attach(SECOND);
  expect(await served(person)).toBe(SECOND);
});

test('a void detaches it, and takes no other', async () => {
  const {person, statement, attach} = await withAttached();
  await person.voidInvoice('A1');
  expect(await person.pdfOf(statement)).toContain('Cancelled');
  expect(await attach(SECOND)).toMatchObject({status: 409, code: 'invoice_withdrawn'});
});

test('a bad file gets a clear error, and the one before stays', async () => {
  const {person, attach} = await withAttached();
  for (const bytes of [Buffer.from('<html>'), Buffer.alloc(0), SECOND.subarray(0, 12)]) {
    expect(await attach(bytes)).toMatchObject({status: 400, code: 'not_a_pdf'});
  }
  expect(await attach(Buffer.concat([LARGEST, Buffer.from('\n')]))).toMatchObject({
    code: 'too_large',
  });
  expect(await attach(SECOND, 'B9')).toMatchObject({
    status: 404,
    detail: expect.stringContaining('no invoice B9'),
  });
  expect(await served(person)).toBe(FIRST);
});

test('a file loaded before taxes had names gains them, and posts, detaches and tells nothing', async () => {
  const person = await household();
  await person.statement(monthly(4, 6500, {invoiceNumber: 'A1', taxCents: 400}));
  await putPdf(stack.url, person.accountNumber, 'A1', FIRST);
  const before = [await person.activity(), await person.notices()];
  for (const rows of [rowsOf(65), rowsOf(65).reverse()]) {
    await person.file('statements', HEADER, rows);
    expect((await person.statements())[0].taxes).toHaveLength(2);
    expect([await person.activity(), await person.notices()]).toEqual(before);
    expect(await served(person)).toBe(FIRST);
  }
});

describe('in the nightly folder', () => {
  test('it comes with its bill, and one left there does not return after a correction', async () => {
    const person = await household();
    const name = `${person.accountNumber}_a_1.PDF`;
    const folder = folderOf({'statements.csv': fileOf(person, rowsOf(65, 'A/1')), [name]: FIRST});
    expect((await folder.load({dryRun: true})).pdfs).toMatchObject({attached: 1, faultCount: 0});
    expect(await folder.load()).toMatchObject({
      outcome: 'loaded',
      pdfs: {attached: 1},
      unknownFiles: [],
    });
    expect(await served(person)).toBe(FIRST);
    expect(await folder.load()).toMatchObject({outcome: 'nothing_new', pdfs: {unchanged: 1}});

    const next = folderOf({'statements.csv': fileOf(person, rowsOf(60, 'A/1')), [name]: FIRST});
    expect((await next.load()).pdfs).toMatchObject({attached: 0, outdated: 1});
    expect(await served(person)).toBe('ours');
    next.write({[name]: SECOND});
    expect(await next.load()).toMatchObject({outcome: 'loaded', pdfs: {attached: 1}});
    expect(await served(person)).toBe(SECOND);
  });

  test('it waits while the correction that it shows is left out', async () => {
    const person = await household();
    await person.file('statements', HEADER, rowsOf(65));
    const folder = folderOf({
      'statements.csv': fileOf(person, rowsOf(60).slice(1)),
      [`${person.accountNumber}_A1.pdf`]: SECOND,
    });
    for (let night = 0; night < 2; night += 1) {
      expect((await folder.load({skipFaulty: true})).pdfs).toMatchObject({waiting: 1});
    }
    expect(await served(person)).toBe('ours');
    folder.write({'statements.csv': fileOf(person, rowsOf(60))});
    await folder.load({skipFaulty: true});
    expect(await served(person)).toBe(SECOND);
  });

  test('faulty ones are named, and keep out no bill', async () => {
    const person = await household();
    const named = (invoice: string) => `${person.accountNumber}_${invoice}.pdf`;
    const folder = folderOf({
      'statements.csv': fileOf(person, rowsOf(65)),
      [named('A1')]: 'Not found',
      [named('A2')]: FIRST,
      [named('A3')]: Buffer.concat([LARGEST, FIRST]),
      [`${named('A4')}.part`]: '%PDF-',
    });
    const {status, stdout, stderr} = cli(
      ['load', folder.pathOf('.'), '--settle', '0'],
      stack.environment,
    );
    expect(stderr).toContain(`${named('A1')}: This is not a PDF`);
    expect(stderr).toContain(`${named('A2')}: This account has no invoice A2`);
    expect(stderr).toContain(`${named('A3')}: This is over the limit`);
    expect(stdout).toContain('PDFs: 1 left for next time; 3 faulty.');
    expect([status, await person.balance()]).toEqual([1, 6900]);
  });
});

test('the largest survives a backup and a restore, and another server gives it', async () => {
  const source = await startStack({database: 'sqlite'});
  const person = await createWorld(source).subscriber();
  const {pdfUrl} = await person.bill(6500, {invoiceNumber: 'A1'});
  await putPdf(source.url, person.accountNumber, 'A1', LARGEST);
  const backup = path.join(source.environment.DATA_DIR, 'backup.db');
  const target = await scratchDatabase(globalThis.TEST_DATABASE);
  cli(['backup', backup], source.environment);
  const {stderr} = cli(['restore', backup], target.settings);
  await source.stop();

  const restored = await startServer(
    {...source.environment, ...target.settings, PORT: '0'},
    {timers: false},
  );
  const {body} = await sender(restored.url, person.tokens.accessToken)('GET', pdfUrl);
  await restored.stop();
  await target.drop();
  expect(stderr).toBe('');
  expect(LARGEST.equals(body)).toBe(true);
}, 180_000);
