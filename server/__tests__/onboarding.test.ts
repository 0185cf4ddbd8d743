import {Readable} from 'node:stream';
import {importer} from '../../testing/imports';
import {pdfPages} from '../../testing/pdfText';
import {CARDS, PASSWORD} from '../../testing/world';
import {compareBalances} from '../src/provider/loading/compareBalances';
import {withStack} from './support/stack';

const {stack, world} = withStack();
const {upload, load} = importer(stack);

beforeEach(() => stack.setTime('2027-01-06T18:00:00Z'));

const file = (header: string, person, rows: string[]) =>
  [`account_number,${header}`, ...rows.map(row => `${person.accountNumber},${row}`)].join('\n');
const opening = (person, row: string) => file('as_of,balance,due_date', person, [row]);
const statements = (person, ...rows: string[]) =>
  file('issued_on,period_start,period_end,due_date,total,label,amount', person, rows);
const payments = (person, ...rows: string[]) =>
  file('reference,paid_on,amount,confirmation_id', person, rows);

const HISTORY = [
  '11/1/2026,10/1/2026,10/31/2026,11/20/2026,100,Internet,100',
  '12/1/2026,11/1/2026,11/30/2026,12/20/2026,100,Internet,100',
  '1/1/2027,12/1/2026,12/31/2026,1/20/2027,120,Internet,120',
];

test('earlier statements explain the opening balance, add nothing and tell nobody', async () => {
  const person = await world.subscriber();
  await load('opening-balances', opening(person, '1/5/2027,150.00,12/20/2026'));
  await load('statements', statements(person, ...HISTORY));
  expect(await load('payments', payments(person, 'A,12/18/2026,70,'))).toMatchObject({
    alreadyCounted: 1,
  });
  expect(await person.get('/v1/home')).toMatchObject({
    account: {balanceCents: 15000, dueDate: '2026-12-20'},
    billing: {pastDueCents: 3000},
  });
  const listed = await person.statements();
  expect(listed.map(each => [each.status, each.remainingCents])).toEqual([
    ['open', 12000],
    ['overdue', 3000],
    ['paid', 0],
  ]);
  expect(pdfPages(await person.get(listed[0].pdfUrl)).join()).not.toContain('Previous balance');
  await load('statements', statements(person, HISTORY[0].replaceAll('100', '105')));
  expect([await person.balance(), await person.notices()]).toEqual([15000, []]);

  await person.pay(15000, await person.addCard());
  expect((await person.statements()).map(each => each.status)).toEqual(['paid', 'paid', 'paid']);
});

test('the issue date, not the period, decides what the opening balance counts', async () => {
  const [inAdvance, inArrears] = [await world.subscriber(), await world.subscriber()];
  await load('opening-balances', opening(inAdvance, '12/31/2026,120,1/20/2027'));
  await load(
    'statements',
    statements(inAdvance, '12/28/2026,1/1/2027,1/31/2027,1/20/2027,120,TV,120'),
  );
  await load('opening-balances', opening(inArrears, '12/31/2026,(15.00),'));
  await expect(inArrears.bill(12000, {periodStart: '2026-12-01'})).rejects.toThrow('issuedOn');
  await load('statements', statements(inArrears, HISTORY[2]));
  expect([await inAdvance.balance(), await inArrears.balance()]).toEqual([12000, 10500]);
  const [{pdfUrl}] = await inArrears.statements();
  expect(pdfPages(await inArrears.get(pdfUrl)).join()).toMatch(/Previous balance\s+-\$15.00/);
});

test('statements need an opening balance first, which cannot then change', async () => {
  const person = await world.subscriber();
  expect((await upload('statements', statements(person, ...HISTORY))).detail).toContain(
    'no opening balance',
  );
  await load('opening-balances', opening(person, '1/5/2027,0,'));
  expect((await upload('opening-balances', opening(person, '1/5/2027,-1,'))).detail).toContain(
    'cannot change',
  );
  const billed = await world.debtor();
  expect((await upload('opening-balances', opening(billed, '1/5/2027,0,'))).detail).toContain(
    'already has entries',
  );
});

test('old payments and adjustments are posted without a notice', async () => {
  const person = await world.subscriber();
  await load('opening-balances', opening(person, '10/31/2026,0,'));
  await load('statements', statements(person, HISTORY[0]));
  await load('payments', payments(person, 'A,11/18/2026,60,', 'B,1/5/2027,30,'));
  await load(
    'adjustments',
    file('reference,posted_on,amount,description', person, ['C,11/2/2026,-10,Credit']),
  );
  expect(await person.balance()).toBe(0);
  expect((await person.notices()).map(notice => notice.body)).toEqual([
    expect.stringContaining('$30.00'),
  ]);
});

test.each([
  ['Previous Balance', 'a previous balance'],
  ['BALANCE FORWARD', 'a previous balance'],
  ["Last month's balance", 'a previous balance'],
  ['Past-due amount', 'a previous balance'],
  ['Payment received 12/18', 'a payment received'],
  ['Payment - Thank You!', 'a payment received'],
  ['AutoPay payment 12/18', 'a payment received'],
  ['Total due', 'a total'],
])('the line "%s" is %s, and is not posted', async label => {
  const person = await world.account();
  const lineItems = [
    {label, amountCents: 100},
    {label: 'Internet', amountCents: 7000},
  ];
  expect((await person.bill(0, {lineItems})).lineItems).toEqual([lineItems[1]]);
  expect((await world.admin.get(person.path)).balanceCents).toBe(7000);
});

test('charges that only sound like a balance or a payment are kept', async () => {
  const labels = [
    'Late payment fee',
    'Past due fee',
    'AutoPay discount',
    'Total TV',
    'Modem payment 3 of 24',
    'Returned payment',
    'Unpaid balance fee',
  ];
  const lineItems = labels.map(label => ({label, amountCents: 100}));
  expect((await (await world.account()).bill(0, {lineItems})).totalCents).toBe(700);
});

test("an app payment that comes back in the provider's file is counted once", async () => {
  const [person, other] = [await world.debtor(), await world.debtor(CARDS.pending)];
  const {confirmationId: id} = await person.pay(5000, person.methodId);
  const pending = await other.pay(5000, other.methodId);
  const returned = payments(
    person,
    `${id},1/6/2027,50,`,
    `X1,1/6/2027,50,${id.toLowerCase().replaceAll('-', '')}`,
    'X2,1/6/2027,49,IVR-991',
  );
  expect(await load('payments', returned)).toMatchObject({rows: 3, alreadyCounted: 2});
  await load('payments', payments(other, `X1,1/6/2027,50,${pending.confirmationId}`));
  expect([await person.balance(), await other.balance()]).toEqual([2100, 12000]);
  expect((await upload('payments', payments(person, `X3,1/6/2027,55,${id}`))).detail).toContain(
    'was $50.00',
  );
  expect((await upload('payments', payments(other, `X3,1/6/2027,50,${id}`))).detail).toContain(
    'another account',
  );
});

test("balances are compared with the provider's, in both directions", async () => {
  const [same, differing, missing] = [
    await world.debtor(),
    await world.debtor(),
    await world.debtor(),
  ];
  const theirs = `Account Number;Balance;As Of\n${same.accountNumber};$120.00;\n${same.accountNumber};0;1/1/2026\n${differing.accountNumber};(1.50);\n100000001;5;`;
  const differences = [];
  for await (const line of compareBalances(
    stack.services.db.read,
    Readable.from([Buffer.from(theirs)]),
  )) {
    differences.push(line);
  }
  expect(differences.join()).not.toContain(same.accountNumber);
  expect(differences).toEqual(
    expect.arrayContaining([
      'Account 100000001: $5.00 in the file, but there is no such account here',
      `Account ${differing.accountNumber}: $120.00 here, -$1.50 in the file, a difference of $121.50`,
      `Account ${missing.accountNumber}: $120.00 here, but it is not in the file`,
    ]),
  );
});

test("freeing an account leaves its holder nothing of the wrong person's", async () => {
  const wrong = await world.debtor();
  const chat = await wrong.post('/v1/chats');
  await wrong.post('/v1/deletion-requests');
  const [request] = (await world.admin.get('/exports/deletion-requests')).items;
  await world.admin.delete(`${wrong.path}/login`);
  expect((await world.visitor.send('POST', '/v1/sessions/refresh', wrong.tokens)).status).toBe(401);
  expect(
    (await world.visitor.send('POST', '/v1/sessions', {email: wrong.email, password: PASSWORD}))
      .status,
  ).toBe(401);

  await world.visitor.post('/v1/registrations', wrong.registration);
  await world.admin.put(`/deletion-requests/${request.id}`, {status: 'completed'});
  expect([await wrong.cards(), await wrong.notices(), await wrong.balance()]).toEqual([
    [],
    [],
    12000,
  ]);
  expect((await wrong.post('/v1/chats')).conversationId).not.toBe(chat.conversationId);
});
