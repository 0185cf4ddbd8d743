import {bookkeeping, monthly} from './support/books';
import {withStack} from './support/stack';

const {stack, world} = withStack();
const household = bookkeeping(stack, world);

const PAYMENTS = 'reference,paid_on,amount,channel';
const REVERSALS = 'reference,payment,amount,reason';
const TODAY = {amountCents: 12000, paidOn: '2027-04-10'};

async function paidInApp() {
  const person = await household();
  await person.statement(monthly(4, 12000));
  return {person, paid: await person.pay(12000, await person.addCard())};
}

test('an app payment counts once under any ID that we export, however it is written', async () => {
  const {person, paid} = await paidInApp();
  for (const name of [paid.id, paid.providerPaymentId, paid.confirmationId]) {
    await person.payment(name, {...TODAY, channel: 'other'});
    await person.payment(name.toUpperCase().replaceAll('-', ''), {...TODAY, channel: 'other'});
    expect(await person.payment(`theirs-${name}`, {...TODAY, confirmationId: name})).toMatchObject({
      kind: 'payment',
    });
  }
  expect(await person.balance()).toBe(0);
  const stranger = await household();
  expect(await stranger.payment(paid.id, TODAY)).toMatchObject({
    http: 400,
    detail: expect.stringContaining('another account'),
  });
});

test('one with no channel that equals an app payment within 3 days is doubtful', async () => {
  const {person, paid} = await paidInApp();
  expect(await person.payment('P1', {...TODAY, paidOn: '2027-04-07'})).toMatchObject({
    http: 409,
    other: paid.confirmationId,
    field: 'channel',
  });
  await person.payment('P1', {...TODAY, channel: 'mail'});
  await person.payment('P2', {...TODAY, paidOn: '2027-04-06'});
  expect(await person.balance()).toBe(-24000);
});

test.each(['confirmationId', 'channel', 'dropping it'])(
  'a held payment settled by %s stays settled when its file comes again',
  async way => {
    const {person, paid} = await paidInApp();
    const load = () =>
      person.file('payments', PAYMENTS, ['P1,4/10/2027,120.00,', 'P2,4/10/2027,5.00,']);
    await load();
    const [held] = await person.held();
    expect([held.code, await person.balance()]).toEqual(['doubtful_payment', -500]);
    await (way === 'dropping it'
      ? world.admin.delete(`/held-records/${held.id}`)
      : person.payment('P1', {...TODAY, [way]: way === 'channel' ? 'mail' : paid.confirmationId}));
    expect(await load()).toMatchObject({rows: 2});
    expect([await person.held(), await person.balance()]).toEqual([
      [],
      way === 'channel' ? -12500 : -500,
    ]);
  },
);

test('a negative row reverses the one payment that it fits', async () => {
  const person = await household();
  const rows = ['R1,4/9/2027,(50.00),', 'P1,4/1/2027,120.00,mail', 'P2,4/2/2027,50.00,mail'];
  await person.file('payments', PAYMENTS, rows);
  await person.file('payments', PAYMENTS, rows);
  expect(await person.balance()).toBe(-12000);
  expect((await person.activity())[0]).toMatchObject({
    date: '2027-04-09',
    description: 'Payment reversed (paid Apr 2, 2027)',
  });
});

test('a negative row that fits several is held until it names one', async () => {
  const person = await household();
  await person.file('payments', PAYMENTS, [
    'P1,3/1/2027,50.00,mail',
    'P2,4/1/2027,50.00,mail',
    'R1,4/9/2027,-50.00,',
  ]);
  expect([await person.balance(), await person.held()]).toMatchObject([
    -10000,
    [{code: 'doubtful_reversal'}],
  ]);
  await person.file('reversals', REVERSALS, ['R1,P2,50.00,returned']);
  expect([await person.balance(), await person.held()]).toEqual([-5000, []]);
});

test('a negative row waits while a payment of its amount is held', async () => {
  const {person} = await paidInApp();
  await person.file('payments', PAYMENTS, ['P1,4/10/2027,120.00,', 'R1,4/10/2027,-120.00,']);
  expect([await person.balance(), (await person.held()).length]).toEqual([0, 2]);
});

test('a part refund that comes back as a negative row under another reference is held', async () => {
  const person = await household();
  await person.payment('P1', TODAY);
  await person.reversal('R1', {payment: 'P1', amountCents: 2000, reason: 'refund'});
  await person.file('payments', PAYMENTS, ['T9,4/10/2027,-20.00,']);
  expect([await person.balance(), await person.held()]).toMatchObject([
    -10000,
    [{message: expect.stringContaining('R1')}],
  ]);
});

test('a reversal that comes before its payment waits for it', async () => {
  const person = await household();
  await person.file('reversals', REVERSALS, ['R1,P1,120.00,returned']);
  await person.payment('P1', TODAY);
  expect([await person.balance(), await person.held()]).toEqual([0, []]);
});

test('a bare negative row takes the reason that a later file gives it', async () => {
  const person = await household();
  await person.file('payments', PAYMENTS, ['P1,4/1/2027,120.00,mail', 'R1,4/9/2027,-120.00,']);
  await person.file('reversals', REVERSALS, ['R1,P1,120.00,misapplied']);
  await person.file('payments', PAYMENTS, ['R1,4/9/2027,-120.00,']);
  expect(await person.balance()).toBe(0);
  expect((await person.activity())[0].description).toContain('meant for another account');
});

test('a misapplied payment is taken off with no word of its being returned', async () => {
  const person = await household();
  await person.statement(monthly(4, 12000));
  await person.payment('P1', TODAY);
  await person.reversal('R1', {payment: 'P1', amountCents: 12000, reason: 'misapplied'});
  const [[{title, body}], [{description}]] = [await person.notices(), await person.activity()];
  expect(description).toContain('meant for another account');
  expect(title + body).not.toMatch(/return|revers/i);
  expect(await person.statements()).toMatchObject([{status: 'open'}]);
});

test('an undone reversal stays undone, and its payment is exported afresh', async () => {
  const {person, paid} = await paidInApp();
  const chargeback = {payment: paid.id, amountCents: 12000, reason: 'chargeback'};
  await person.reversal('R1', chargeback);
  const {cursor} = await world.admin.get('/exports/payments');
  expect([await person.undo('R1'), await person.undo('R1'), await person.undo('R2')]).toMatchObject(
    [{http: 204}, {http: 204}, {http: 404}],
  );
  await person.reversal('R1', chargeback);
  expect((await person.activity()).map(entry => entry.amountCents)).toEqual([
    -12000, 12000, -12000, 12000, 0,
  ]);
  expect((await world.admin.get(`/exports/payments?after=${cursor}`)).items).toMatchObject([
    {id: paid.id, reversedCents: 0},
  ]);
});

test('a check from before the opening balance can bounce after it', async () => {
  const person = await household({asOf: '2027-04-05', balanceCents: 0});
  await person.payment('P1', {...TODAY, paidOn: '2027-04-04'});
  const bounce = {payment: 'P1', amountCents: 12000, reason: 'returned'};
  expect(await person.reversal('R1', bounce)).toMatchObject({http: 409, field: 'reversedOn'});
  await person.reversal('R1', {...bounce, reversedOn: '2027-04-08'});
  expect((await person.billing()).due).toEqual([{date: '2027-04-18', amountCents: 12000}]);
});

test('requests go on during a dry run of 20,000 rows for one account', async () => {
  const person = await household();
  const methodId = await person.addCard();
  const rows = Array.from({length: 20_000}, (_, at) => `P${at},3/1/2027,1.00,mail`);
  const [report, paid] = await Promise.all([
    person.file('payments', PAYMENTS, rows, '?dryRun=true'),
    person.pay(500, methodId),
  ]);
  expect([report.rows, paid.status, await person.balance()]).toEqual([20_000, 'completed', -500]);
});
