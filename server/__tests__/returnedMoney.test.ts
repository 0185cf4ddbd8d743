import {APRIL, autopayTools, MARCH_FIRST, MORNING} from './support/autopay';
import {backUp} from './support/backUp';
import {paymentTools} from './support/payments';
import {withStack} from './support/stack';

const {stack, world} = withStack();
const {enrolled, sweepAt} = autopayTools(stack, world);
const {refund} = paymentTools(stack, world);

test('a fee counts from the bill that prints it, so an earlier payment goes to refunded money, and AutoPay takes just that bill', async () => {
  await stack.setTime(MARCH_FIRST);
  const person = await enrolled();
  await sweepAt(MORNING);
  await refund((await person.get('/v1/payments')).items[0], 12000);
  await sweepAt('2027-03-16T18:00:00Z');
  await stack.setTime('2027-03-20T18:00:00Z');
  const fee = {label: 'Technician visit', amountCents: 6000, reference: 'VISIT'};
  await world.admin.put(`${person.path}/adjustments/VISIT`, {
    description: fee.label,
    amountCents: fee.amountCents,
  });
  await person.pay(1000, person.methodId);
  await stack.setTime('2027-04-01T18:00:00Z');
  await person.bill(0, {...APRIL, lineItems: [{label: 'Internet', amountCents: 8000}, fee]});
  await sweepAt('2027-04-15T16:00:00Z');
  expect([await person.taken(), await person.balance()]).toEqual([[12000, 14000], 11000]);
});

test('paying just what was returned leaves the next charge as announced', async () => {
  await stack.setTime(MARCH_FIRST);
  const person = await enrolled();
  await sweepAt(MORNING);
  await refund((await person.get('/v1/payments')).items[0], 12000);
  await sweepAt('2027-03-16T18:00:00Z');
  await stack.setTime('2027-04-01T18:00:00Z');
  await person.bill(8000, APRIL);
  await stack.setTime('2027-04-02T18:00:00Z');
  await person.pay(12000, person.methodId);
  await sweepAt('2027-04-15T16:00:00Z');
  expect([await person.taken(), await person.balance()]).toEqual([[12000, 8000], 0]);
});

test('the refund of a credit does not keep AutoPay from the next bill', async () => {
  await stack.setTime(MARCH_FIRST);
  const person = await enrolled();
  await sweepAt(MORNING);
  await world.admin.put(`${person.path}/outside-payments/TWICE`, {
    amountCents: 12000,
    paidOn: '2027-03-15',
    channel: 'mail',
  });
  await refund((await person.get('/v1/payments')).items[0], 12000);
  await sweepAt('2027-04-01T18:00:00Z');
  await person.bill(9000, APRIL);
  await sweepAt('2027-04-15T16:00:00Z');
  expect([await person.taken(), await person.balance()]).toEqual([[12000, 9000], 0]);
});

test('with the same bill each month, AutoPay never collects the refunded one again', async () => {
  await stack.setTime(MARCH_FIRST);
  const person = await enrolled();
  await sweepAt(MORNING);
  await refund((await person.get('/v1/payments')).items[0], 12000);
  await sweepAt('2027-03-16T18:00:00Z');
  const may = {periodStart: '2027-04-01', periodEnd: '2027-04-30', dueDate: '2027-05-15'};
  for (const bill of [APRIL, may]) {
    await stack.setTime(`${bill.dueDate.slice(0, 7)}-01T18:00:00Z`);
    await person.bill(12000, bill);
    await sweepAt(`${bill.dueDate}T16:00:00Z`);
  }
  expect([await person.taken(), await person.balance()]).toEqual([[12000, 12000, 12000], 12000]);
});

test('a payment that a restore brings back before its bill does not settle refunded money', async () => {
  await stack.setTime(MARCH_FIRST);
  const person = await enrolled();
  await sweepAt(MORNING);
  await refund((await person.get('/v1/payments')).items[0], 3000);
  await sweepAt('2027-04-01T18:00:00Z');
  const restore = await backUp(stack);
  await person.bill(8000, APRIL);
  await refund(await person.pay(8000, person.methodId), 1000);
  await restore({restart: true});
  await sweepAt('2027-04-02T18:00:00Z');
  await person.bill(8000, APRIL);
  await sweepAt('2027-04-15T16:00:00Z');
  expect(await person.balance()).toBe(4000);
});
