import {formatMoney} from '#common/money';
import {LONG_BILL} from '../../testing/bills';
import {bookkeeping, monthly} from './support/books';
import {withStack} from './support/stack';

const {stack, world} = withStack({
  settings: {REMIT_ADDRESS: 'Cable Co|PO Box 7|Madison, WI 53701'},
});
const household = bookkeeping(stack, world);

const taxed = (month: number, taxes: Record<string, number>, changes = {}) =>
  monthly(month, 6500, {
    taxes: Object.entries(taxes).map(([label, amountCents]) => ({label, amountCents})),
    taxCents: Object.values(taxes).reduce((sum, cents) => sum + cents),
    ...changes,
  });
const flat = (text: string) => text.replace(/\s+/g, ' ');

test('the PDF of a long bill has every line, tax and fact, and ends with the stub', async () => {
  const person = await household();
  const statement = await person.statement(monthly(4, 0, LONG_BILL));
  expect(statement).toMatchObject({
    taxes: LONG_BILL.taxes,
    contractEnds: '2049-06-30',
    tvAllInCents: 5454,
  });
  const text = flat(await person.pdfOf(statement));
  for (const phrase of [
    ...[...LONG_BILL.lineItems, ...LONG_BILL.taxes].map(
      line => `${line.label} ${formatMoney(line.amountCents)}`,
    ),
    `Invoice number ${LONG_BILL.invoiceNumber}`,
    'Issued Apr 1, 2027',
    'Contract ends Jun 30, 2049',
    'Promotion ends Mar 31, 2049',
    'TV programming, all-in price $54.54',
    'Taxes and fees $19.50',
    LONG_BILL.franchiseAuthority,
  ]) {
    expect(text).toContain(phrase);
  }
  const [, stub] = text.split('To pay by mail');
  expect(stub).toContain('PO Box 7');
  expect(stub).toContain(`Amount due ${formatMoney(statement.totalCents)} Due Apr 20, 2027`);
});

test('what the provider does not send is left out, and a bill with nothing due has no stub', async () => {
  const person = await household({asOf: '2026-12-31', balanceCents: -9000});
  const lineItems = [{group: 'TV', label: 'TV Select', amountCents: 4000}];
  const statement = await person.statement(monthly(4, 0, {lineItems, issuedOn: undefined}));
  expect(statement).toMatchObject({
    taxes: [],
    contractEnds: null,
    tvAllInCents: null,
    franchiseAuthority: null,
  });
  expect(await person.pdfOf(statement)).not.toMatch(
    /Invoice|Issued|Contract|all-in|franchise|by mail/,
  );
});

test('named taxes must add up', async () => {
  const person = await household();
  expect(await person.statement(taxed(4, {Sales: 300}, {taxCents: 301}))).toMatchObject({
    http: 400,
    detail: 'taxes: These add up to $3.00, but taxCents is $3.01.',
  });
  expect(await person.balance()).toBe(0);
});

test('what changed names each tax, unless one of the bills gave only their sum', async () => {
  const person = await household();
  await person.statement(monthly(2, 6500, {taxCents: 400}));
  const march = await person.statement(taxed(3, {Sales: 300, '911 fee': 50, 'Relay fee': 10}));
  expect(march.changes).toEqual([{kind: 'changed', label: 'Taxes', deltaCents: -40}]);
  const april = await person.statement(taxed(4, {Sales: 300, '911 Fee': 75, 'PEG fee': 60}));
  expect(april.changes).toEqual([
    {kind: 'new', label: 'PEG fee', deltaCents: 60},
    {kind: 'changed', label: '911 Fee', deltaCents: 25},
    {kind: 'ended', label: 'Relay fee', deltaCents: -10},
  ]);
});

test('a barer copy keeps the details, a late older one changes none, and stale taxes go', async () => {
  const person = await household();
  const details = {contractEnds: '2028-01-31', taxes: [{label: 'Sales', amountCents: 300}]};
  await person.statement(taxed(4, {Sales: 300}, {...details, revisedAt: '2027-04-05'}));
  for (const copy of [
    monthly(4, 6500, {taxCents: 300, revisedAt: '2027-04-05'}),
    taxed(4, {Other: 200}, {contractEnds: '2030-01-01', revisedAt: '2027-04-02'}),
  ]) {
    expect(await person.statement(copy)).toMatchObject({...details, revision: 0});
  }
  expect(
    await person.statement(
      monthly(4, 6500, {taxCents: 350, contractEnds: null, revisedAt: '2027-04-06'}),
    ),
  ).toMatchObject({taxes: [], taxCents: 350, contractEnds: null});
});

test('two invoices of one period download under two names', async () => {
  const person = await household();
  const names = [];
  for (const invoiceNumber of ['A/1', 'A/2']) {
    const {pdfUrl} = await person.statement(monthly(4, 6500, {invoiceNumber}));
    names.push((await person.send('GET', pdfUrl)).headers.get('content-disposition'));
  }
  expect(names).toEqual(
    [1, 2].map(n => expect.stringContaining(`statement-2027-04-01-A-${n}.pdf`)),
  );
});

describe("a promotion's end", () => {
  const promoted = (month: number, promotionEnds: string, changes = {}) =>
    monthly(month, 0, {
      lineItems: [
        {label: 'Internet 500', amountCents: 5000, promotionEnds, afterPromotionCents: 8000},
      ],
      ...changes,
    });
  async function toldBy(person, time: string) {
    await stack.setTime(`2027-${time}:00-07:00`);
    await stack.sweep('promotionNotices');
    return (await person.notices()).filter(each => each.key.startsWith('promotion:')).reverse();
  }

  test('is told 60 and 30 days before, once each across bills, with the new price', async () => {
    const person = await household();
    await person.statement(promoted(4, '2027-06-20'));
    expect(await toldBy(person, '04-21T08:59')).toEqual([]);
    expect(await toldBy(person, '04-21T09:00')).toMatchObject([
      {
        title: 'A promotion ends in 60 days',
        body: expect.stringContaining('from $50.00 to $80.00'),
      },
    ]);
    await stack.setTime('2027-05-01T12:00:00-07:00');
    await person.statement(promoted(5, '2027-06-20'));
    expect(await toldBy(person, '05-20T12:00')).toHaveLength(1);
    expect((await toldBy(person, '05-21T09:00'))[1].title).toBe('A promotion ends in 30 days');
    expect(await toldBy(person, '06-20T12:00')).toHaveLength(2);
  });

  test('that we learn of late is told once, and not at night', async () => {
    const person = await household();
    await person.statement(promoted(4, '2027-04-30'));
    expect(await toldBy(person, '04-10T23:00')).toEqual([]);
    expect(await toldBy(person, '04-11T09:00')).toMatchObject([
      {title: 'A promotion ends in 19 days'},
    ]);
    expect(await toldBy(person, '04-29T12:00')).toHaveLength(1);
  });

  test('is not told to an account that has closed', async () => {
    const person = await household();
    await person.statement(promoted(4, '2027-04-30'));
    await person.update({status: 'closed'});
    const subjects = (await world.mailTo(person.email)).map(mail => mail.subject);
    expect(subjects).toContain('Your April statement is ready');
    expect(subjects.join()).not.toContain('promotion');
  });

  test('follows the newest bill in force, in whatever order they come', async () => {
    const person = await household();
    await person.statement(promoted(4, '2027-12-31', {invoiceNumber: 'APR'}));
    await person.statement(promoted(3, '2027-05-31'));
    expect(await toldBy(person, '04-10T13:00')).toEqual([]);
    await person.voidInvoice('APR');
    expect(await toldBy(person, '04-10T14:00')).toMatchObject([{key: 'promotion:2027-05-31:60'}]);
  });
});
