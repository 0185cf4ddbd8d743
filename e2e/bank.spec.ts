import {DAY} from '#common/dates';
import {tradeWithBank} from '../server/src/sandbox/bank/courier';
import {addBankAccount, BANK_ACCOUNTS} from '../testing/bank';
import {expect, test} from './support/test';

test('a disputed debit is explained, and its account pays once authorized again', async ({
  app,
  stack,
  world,
}, testInfo) => {
  const trade = () =>
    tradeWithBank(stack.services, stack.sandbox.bank, testInfo.outputPath('bank'), {
      isHurried: true,
    });
  await stack.advance(-14 * DAY);
  const person = await world.subscriber();
  await person.bill(12000);
  await person.pay(12000, await addBankAccount(person, BANK_ACCOUNTS.disputes));
  await trade();
  await stack.setTime();
  await trade();
  await trade();

  await app.signIn(person);
  await app.menu('Notifications');
  await app.tap(/Your bank returned a payment/);
  await app.sees('Payment reversed');
  await app.isAccessible();
  await app.menu('Payment Methods');
  await app.sees('Your bank refused a debit');
  await app.isAccessible();
  await app.tap('Authorize again: Checking ending in 0010');
  await app.sees('lift any stop');
  await app.tap('I agree');
  await app.sees('Default bank account');
  await app.open('/');
  await app.pay('$120.00');
  await app.sees('The money should leave your bank account');
  expect(await person.balance()).toBe(0);
});
