import fc from 'fast-check';
import Papa from 'papaparse';
import {chargeSections, taxSection} from '#common/billLayout';
import {addDays} from '#common/dates';
import {formatMoney} from '#common/money';
import {pdfPages} from '../../testing/pdfText';
import {bookkeeping, monthly} from './support/books';
import {withStack} from './support/stack';

const {stack, world} = withStack();
const household = bookkeeping(stack, world);

const sum = (items: any[], field = 'amountCents') =>
  items.reduce((cents, item) => cents + item[field], 0);

const step = fc.record({
  kind: fc.constantFrom('bill', 'bill', 'bill', 'void', 'reissue', 'pay', 'reverse', 'adjust'),
  cents: fc.integer({min: 100, max: 20000}),
  slot: fc.nat(3),
});

/** Plays a history across a new year, and keeps its own count of what each year should hold. */
async function live(person, steps) {
  const bills = new Map<number, any>();
  const payments: {reference: string; left: number}[] = [];
  const money: {date: string; billed: number; paid: number}[] = [];
  const accepted = async (sending: Promise<any>) => expect((await sending).detail).toBeUndefined();
  for (const [index, {kind, cents, slot}] of steps.entries()) {
    const [reference, date, earlier] = [
      `r${index}`,
      addDays('2026-11-02', 31 * slot),
      bills.get(slot),
    ];
    const reversible = payments.find(payment => payment.left > 0);
    if (kind === 'bill' || kind === 'reissue') {
      const bill = {
        periodStart: date,
        periodEnd: addDays(date, 27),
        issuedOn: date,
        dueDate: addDays(date, 20),
        revisedAt: addDays('2027-03-01', index),
        lineItems: [
          {label: 'TV Select', amountCents: cents, tvProgramming: true},
          {label: 'Discount', amountCents: -900},
          {label: 'Broadcast fee', amountCents: 700, tvProgramming: true},
        ],
        taxes: [
          {label: 'Sales tax', amountCents: cents % 97},
          {label: '911 fee', amountCents: 75},
        ],
        taxCents: (cents % 97) + 75,
        invoiceNumber: (kind === 'bill' && earlier?.invoiceNumber) || reference,
        replaces: kind === 'reissue' ? earlier?.invoiceNumber : undefined,
      };
      await accepted(person.statement(bill));
      bills.set(slot, bill);
    } else if (kind === 'void' && earlier) {
      await accepted(person.voidInvoice(earlier.invoiceNumber));
      bills.delete(slot);
    } else if (kind === 'adjust') {
      await accepted(
        person.adjustment(reference, {
          amountCents: -1000 - cents,
          description: 'Credit',
          postedOn: date,
        }),
      );
      money.push({date, billed: -1000 - cents, paid: 0});
    } else if (kind === 'reverse' && reversible) {
      const amountCents = Math.min(cents, reversible.left);
      await accepted(
        person.reversal(reference, {
          payment: reversible.reference,
          amountCents,
          reason: 'returned',
        }),
      );
      reversible.left -= amountCents;
      money.push({date: '2027-04-10', billed: 0, paid: -amountCents});
    } else {
      await accepted(
        person.payment(reference, {amountCents: cents, paidOn: date, channel: 'mail'}),
      );
      payments.push({reference, left: cents});
      money.push({date, billed: 0, paid: cents});
    }
  }
  for (const {issuedOn, lineItems, taxCents} of bills.values()) {
    money.push({date: issuedOn, billed: sum(lineItems) + taxCents, paid: 0});
  }
  return (period: string) => {
    const within = money.filter(({date}) => date.startsWith(period));
    return {billedCents: sum(within, 'billed'), paidCents: sum(within, 'paid')};
  };
}

test('for any history, the screen, the PDF, the year and the ledger agree to the cent', async () => {
  const agree = fc.asyncProperty(fc.array(step, {minLength: 10, maxLength: 20}), async steps => {
    const person = await household({asOf: '2026-10-01', balanceCents: 1234, dueDate: '2026-10-20'});
    const expected = await live(person, steps);
    const activity = await person.activity();
    const {billedCents, paidCents} = expected('');
    expect([sum(activity), await person.balance()]).toEqual(
      Array(2).fill(1234 + billedCents - paidCents),
    );

    const items = [];
    for (const name of ['2026', '2027']) {
      const year = await person.get(`/v1/years/${name}`);
      expect(year).toMatchObject({...expected(name), taxCents: sum(year.taxes)});
      year.months.forEach(month => expect(month).toMatchObject(expected(month.month)));
      items.push(...year.months.flatMap(month => month.items));
      expect(pdfPages(await person.get(`/v1/years/${name}/pdf`)).join()).toContain(
        `Total ${formatMoney(year.billedCents)} ${formatMoney(year.paidCents)}`,
      );
      const csv = String(await person.get(`/v1/years/${name}/csv`));
      const rows = Papa.parse(csv, {
        header: true,
        skipEmptyLines: true,
        transform: cell => Math.round(Number(cell) * 100),
      }).data;
      expect({billedCents: sum(rows, 'billed'), paidCents: sum(rows, 'paid')}).toEqual(
        expected(name),
      );
    }
    for (const statement of await person.statements()) {
      const own = each => each.statementId === statement.id;
      const onScreen = [...chargeSections(statement), taxSection(statement)].flatMap(
        section => section.rows,
      );
      expect([
        sum(onScreen),
        sum(activity.filter(own)),
        sum(items.filter(own), 'billedCents'),
      ]).toEqual(Array(3).fill(statement.totalCents));
      const text = await person.pdfOf(statement);
      for (const row of [
        ...onScreen,
        {label: 'Total new charges', amountCents: statement.totalCents},
      ]) {
        expect(text).toContain(`${row.label} ${formatMoney(row.amountCents)}`);
      }
    }
  });
  await fc.assert(agree, {seed: 18, numRuns: 6, endOnFailure: true});
}, 300_000);

test('an adjustment that the next year bills as a line counts once, and history is marked', async () => {
  const person = await household({asOf: '2026-12-15', balanceCents: 0});
  await person.adjustment('J1', {amountCents: 950, description: 'Remote', postedOn: '2026-12-22'});
  expect((await person.get('/v1/years/2026')).billedCents).toBe(950);
  await person.statement(
    monthly(1, 0, {lineItems: [{label: 'Remote', amountCents: 950, reference: 'J1'}]}),
  );
  expect(await person.get('/v1/years/2026')).toMatchObject({
    billedCents: 0,
    recordsBeginAfter: '2026-12-15',
  });
  expect(await person.get('/v1/years/2027')).toMatchObject({
    billedCents: 950,
    recordsBeginAfter: null,
  });
  expect((await person.get('/v1/years')).items).toEqual([2027, 2026]);
  expect((await person.send('GET', '/v1/years/27')).status).toBe(400);
});

test('history counts only from where its bills and payments add up to the opening balance', async () => {
  const person = await household({asOf: '2027-03-05', balanceCents: 7300, dueDate: '2027-03-20'});
  const year = () => person.get('/v1/years/2027');
  const fee = {label: 'Late fee', amountCents: 500, reference: 'J1'};
  await person.statement(monthly(1, 7100));
  await person.statement(monthly(2, 0, {lineItems: [{label: 'Internet', amountCents: 7200}, fee]}));
  await person.statement(monthly(3, 7300));
  await person.payment('P3', {amountCents: 7300, paidOn: '2027-03-18', channel: 'mail'});
  expect(await year()).toMatchObject({
    billedCents: 7300,
    paidCents: 7300,
    recordsBeginAfter: '2027-02-28',
  });

  await person.statement(monthly(1, 7000, {revisedAt: '2027-04-02'}));
  expect(await year()).toMatchObject({billedCents: 7200, paidCents: 7300});

  await person.payment('P2', {amountCents: 7400, paidOn: '2027-02-18'});
  await person.adjustment('J2', {amountCents: -300, description: 'Credit', postedOn: '2027-02-09'});
  expect(await year()).toMatchObject({paidCents: 14700, recordsBeginAfter: '2027-01-31'});

  await person.adjustment('J1', {amountCents: 500, description: 'Fee', postedOn: '2027-01-25'});
  await person.payment('P0', {amountCents: 7100, paidOn: '2027-01-18'});
  await person.reversal('R0', {
    payment: 'P0',
    amountCents: 7100,
    reason: 'returned',
    reversedOn: '2027-01-22',
  });
  await person.payment('P1', {amountCents: 7100, paidOn: '2027-01-27'});
  expect([await year(), await person.balance()]).toMatchObject([
    {billedCents: 21700, paidCents: 21800, recordsBeginAfter: null},
    -100,
  ]);
});

test('in the CSV, a formula stays text and a negative amount stays a number', async () => {
  const person = await household();
  await person.adjustment('J1', {amountCents: -500, description: '=1+1'});
  expect(String(await person.get('/v1/years/2027/csv'))).toContain(
    `2027-04-10,"'=1+1",,-5.00,0.00,0.00\n`,
  );
});

test('Activity is filtered by kind and year, page by page, with true balances', async () => {
  const person = await household({asOf: '2026-01-01', balanceCents: 9000, dueDate: '2026-01-20'});
  const days = Array.from({length: 60}, (_, n) => addDays('2026-12-27', n));
  await person.file(
    'payments',
    'reference,paid_on,amount,channel',
    days.map(day => `p${day},${day},1.00,mail`),
  );
  await person.statement(monthly(1, 6500));
  await person.adjustment('J1', {amountCents: -500, description: 'Credit'});
  const page = (query: string) => person.get(`/v1/activity?${query}`);
  const first = await page('kind=payments&year=2027');
  const second = await page(`kind=payments&year=2027&before=${first.next}`);
  expect([...first.items, ...second.items].map(entry => entry.date)).toEqual(
    days.slice(5).reverse(),
  );
  expect((await page('kind=adjustments')).items).toMatchObject([{balanceCents: 9000}]);
  expect((await page('kind=bills&year=2027')).items).toMatchObject([{amountCents: 6500}]);
});
