import {setTimeout as sleep} from 'node:timers/promises';
import {DAY, MINUTE} from '#common/dates';
import {importer} from '../../testing/imports';
import {paymentTools} from './support/payments';
import {times, withStack} from './support/stack';

const {stack, world} = withStack();
const {later, refund, dispute, reconcile, setOutage} = paymentTools(stack, world);

// Reading back keeps its own pace, so each test starts it from the present.
beforeEach(() => stack.sweep());

async function paid() {
  const person = await world.debtor();
  const payment = await person.pay(12000, person.methodId);
  const reverse = (reference: string, amountCents: number, reason = 'refund') =>
    world.admin.put(`${person.path}/reversals/${reference}`, {
      payment: payment.confirmationId,
      amountCents,
      reason,
    });
  return {person, payment, reverse};
}

test('a refund and a dispute arrive by webhook', async () => {
  const {person, payment} = await paid();
  stack.sandbox.sendWebhooksTo(`${stack.url}/webhooks/payments`);
  const balances = [0];
  for (const act of [
    () => refund(payment, 2000),
    () => dispute(payment, 'opened'),
    () => dispute(payment, 'won'),
  ]) {
    await act();
    while ((await person.balance()) === balances.at(-1)) {
      await sleep(20);
    }
    balances.push(await person.balance());
  }
  stack.sandbox.sendWebhooksTo(undefined);
  expect(balances).toEqual([0, 2000, 12000, 2000]);
  expect((await person.get(`/v1/payments/${payment.id}`)).reversedCents).toBe(2000);
});

test.each([
  ['won', 0],
  ['lost', 12000],
])(
  'with no webhook, a dispute that is %s two months later is read back',
  async (status, balance) => {
    const {person, payment} = await paid();
    await dispute(payment, 'opened');
    await later(MINUTE);
    expect(await person.balance()).toBe(12000);
    await later(60 * DAY);
    await dispute(payment, status);
    await later(DAY);
    expect(await person.balance()).toBe(balance);
  },
);

test("equal refunds pair one to one with the operator's reversals, in either order", async () => {
  const {person, payment, reverse} = await paid();
  await reverse('A', 1000);
  await times(3, () => refund(payment, 1000));
  await later(MINUTE);
  await reverse('B', 1000);
  await later(MINUTE);
  expect(await person.balance()).toBe(3000);
});

test('more refunds than fill a page all come back', async () => {
  const people = await times(3, paid);
  for (const {payment} of people) {
    await times(51, () => refund(payment, 10));
  }
  await later(MINUTE);
  expect(await Promise.all(people.map(({person}) => person.balance()))).toEqual([510, 510, 510]);
});

test('reconcile posts what is new, and lists what is from before the upgrade until it is paired', async () => {
  // The earlier release put no label on its charges.
  const {processor, db} = stack.services;
  const {charge} = processor;
  jest
    .spyOn(processor, 'charge')
    .mockImplementationOnce(request => charge({...request, label: null}));
  const old = await paid();
  await refund(old.payment, 1000);
  await refund(old.payment, 2500);
  await old.reverse('A', 1000);
  await db.write(tx =>
    tx
      .updateTable('processor_state')
      .set({postsReversalsFrom: Date.now() + 1})
      .execute(),
  );
  const recent = await paid();
  await refund(recent.payment, 700);
  await refund(old.payment, 300);

  expect(await reconcile()).toMatchObject({
    code: 1,
    stdout: expect.stringMatching(/\$25.00 refund.*\n.*1 difference left/),
  });
  expect((await world.admin.get('/payments/unreconciled')).items).toMatchObject([
    {providerPaymentId: old.payment.providerPaymentId},
  ]);
  expect([await old.person.balance(), await recent.person.balance()]).toEqual([1300, 700]);
  await old.reverse('B', 2500);
  expect([(await reconcile()).code, await old.person.balance()]).toEqual([0, 3800]);
});

test('reconcile says so when it cannot read the processor', async () => {
  await setOutage('wrong_key');
  const outcome = await reconcile().finally(() => setOutage('none'));
  expect(outcome).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Cannot read from the processor.*401/),
  });
});

test('a chargeback of money that was already refunded is listed until the operator dismisses it', async () => {
  const {person, payment, reverse} = await paid();
  await reverse('A', 5000);
  await dispute(payment, 'lost');
  await later(DAY);
  expect((await world.admin.get('/payments/unreconciled')).items).toMatchObject([
    {problem: expect.stringContaining('more than is left')},
  ]);
  await world.admin.delete(`/payments/unreconciled/${payment.providerPaymentId}`);
  expect([(await reconcile()).code, await person.balance()]).toEqual([0, 5000]);
});

test('a bare negative row that may be a refund or a returned check is held until it names one', async () => {
  const {person, payment, reverse} = await paid();
  const today = await world.today();
  const load = (row: string) =>
    importer(stack).load(
      'payments',
      `account_number,paid_on,reference,amount,channel,payment\n${person.accountNumber},${today},${row}\n`,
    );
  await load('CHECK,120,mail,');
  await refund(payment, 12000);
  await later(MINUTE);
  await load('BACK,-120,,');
  await reverse('REFUND', 12000);
  await load('BACK,-120,,CHECK');
  expect(await person.balance()).toBe(12000);
});
