// States that take the operator or the processor to bring about, so the tour cannot reach them.
import {addDays, MINUTE} from '#common/dates';
import {CARDS} from '../testing/world';
import {inspect} from './support/inspect';
import {expect, test} from './support/test';

test.use({viewport: {width: 320, height: 640}});

test('a balance above the billing system’s is being checked, and Pay leaves the difference out', async ({
  app,
  world,
}) => {
  const person = await world.subscriber();
  const today = await world.today();
  const daysAgo = (days: number) => addDays(today, -days);
  await person.addCard();
  await person.bill(12000, {periodStart: daysAgo(70), issuedOn: daysAgo(35), dueDate: daysAgo(15)});
  await person.bill(8000, {issuedOn: daysAgo(5), amountDueCents: 8000});
  await app.signIn(person);
  await app.menu('Billing');
  await app.sees('This statement');
  await app.sees('Your balance is being checked');
  await app.sees(/^\$80\.00 due /);
  await app.sees('$120.00 being checked');
  await expect(app.text('overdue since')).toBeHidden();
  await inspect(app);
  await app.tap('Pay');
  await app.sees('$120.00 of your balance is being checked');
  await inspect(app);
  await app.tap('Review payment');
  await app.tap('Pay $80.00');
  await app.tap('Done');

  await world.admin.put(`${person.path}/outside-payments/till-1`, {
    amountCents: 12000,
    paidOn: daysAgo(20),
    channel: 'mail',
  });
  await app.tap('Reload');
  await app.sees('Nothing is due');
  await expect(app.text('being checked')).toBeHidden();
});

test('two invoices share a period, and one that is voided or replaced is never called paid', async ({
  app,
  world,
}) => {
  const person = await world.subscriber();
  const first = await person.bill(12000, {invoiceNumber: 'A-1'});
  const second = await person.bill(5000, {invoiceNumber: 'A-2'});
  await app.signIn(person);
  await app.menu('Billing');
  await expect(app.button(/\$50.00, invoice A-2\. Open$/)).toBeVisible();
  await inspect(app);

  await person.bill(10800, {invoiceNumber: 'A-3', replaces: 'A-1'});
  await world.admin.delete(`${person.path}/invoices/A-2`);
  for (const [{id}, status] of [
    [first, /^Replaced$/],
    [second, /^Cancelled$/],
  ]) {
    await app.open(`/statements/${id}`);
    await app.sees(status);
    await expect(app.text(/^(Paid|Due date)$/)).toBeHidden();
    await inspect(app);
  }
});

test('while the processor is down, paying says that nothing was charged and blames no card', async ({
  app,
  world,
  stack,
}) => {
  await app.signIn(await world.debtor());
  await world.sandbox.put('/control/outage', {kind: 'down'});
  // Until the server has noticed, a 503 leaves the payment in doubt, and so pending.
  await stack.advance(6 * MINUTE);
  await app.pay('$120.00');
  await app.sees(/not charged|nothing was charged/i);
  await expect(app.text(/declined|another card/)).toBeHidden();
  await inspect(app);
});

test('a card that the processor has lost fails at once, and is asked for again', async ({
  app,
  world,
}) => {
  const person = await world.debtor();
  await app.signIn(person);
  await world.sandbox.delete(`/control/cards/${(await person.cards())[0].providerCardId}`);
  await app.pay('$120.00');
  await app.sees(/card again|it again/);
  await app.sees('no saved cards');
  await inspect(app);
  await app.tap('Use a new card');
  await app.enterCard('Enter card', CARDS.visa);
  await app.tap('Review payment');
  await app.tap('Pay $120.00');
  await app.sees('Payment received');
});

test('a payment that may have been charged invites no second one', async ({app, world, stack}) => {
  await app.signIn(await world.debtor());
  await world.chargesWill('connector_timeout');
  await app.pay('$120.00');
  await app.sees('Payment processing');
  await stack.advance(21 * MINUTE);
  await app.sees('Your card may have been charged');
  await expect(app.button(/^Try/)).toBeHidden();
  await inspect(app);
  await app.tap('Done');
  await app.sees('is not confirmed');
  await inspect(app);
  await app.tap('Pay');
  await app.tap('Review payment');
  await app.sees(/payment on .* may have gone through/);
  await inspect(app);
});
