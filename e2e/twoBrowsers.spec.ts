import {CARDS} from '../testing/world';
import type {App} from './support/app';
import {expect, test} from './support/test';

let person;

async function review(app: App) {
  await app.signIn(person);
  await app.tap('Pay');
  await app.tap('Review payment');
  await app.sees('Confirm payment');
}

async function amountsCharged(world) {
  const ids = (await person.get('/v1/payments')).items.map(each => each.providerPaymentId);
  const charges = await world.charges();
  return charges.filter(({id}) => ids.includes(id)).map(charge => charge.amountCents);
}

test.beforeEach(async ({app, world}) => {
  person = await world.debtor();
  await person.addCard(CARDS.mastercard);
  await review(app);
});

test('one pays and then the other: the second is told that the bill is paid', async ({
  app,
  otherApp,
  world,
}) => {
  await review(otherApp);
  await otherApp.tap('Pay $120.00');
  await otherApp.sees('Payment received');
  await app.tap('Pay $120.00');
  await app.hears('Your bill is already paid. Your balance has gone down to $0.00');
  await expect(app.field('Amount')).toHaveValue('');
  await app.isAccessible();
  expect(await amountsCharged(world)).toEqual([12000]);
});

test('both pay at the same moment, for one charge', async ({app, otherApp, world}) => {
  await review(otherApp);
  await Promise.all(
    [app, otherApp].map(async each => {
      await each.tap('Pay $120.00');
      await expect(each.page.getByRole('dialog')).toBeHidden();
    }),
  );
  expect(await amountsCharged(world)).toEqual([12000]);
  expect(await person.balance()).toBe(0);
});

test('one pays a part: the other shows the new balance and asks again', async ({
  app,
  otherApp,
  world,
}) => {
  await otherApp.signIn(person);
  await otherApp.tap('Pay');
  await otherApp.field('Amount').fill('50');
  await otherApp.tap('Review payment');
  await otherApp.tap('Pay $50.00');
  await otherApp.sees('Payment received');
  await app.tap('Pay $120.00');
  await app.sees('Your balance has gone down to $70.00');
  await app.tap('Review payment');
  await app.tap('Pay $70.00');
  await app.sees('Payment received');
  expect(await amountsCharged(world)).toEqual([5000, 7000]);
});

test('a payment that never left is not sent blindly once the other has paid', async ({
  app,
  otherApp,
  world,
}) => {
  await app.page.route('**/v1/payments', route => route.abort());
  await app.tap('Pay $120.00');
  await app.sees('did not reach us');
  await app.page.goto('about:blank');
  await app.page.unrouteAll();

  await review(otherApp);
  await otherApp.tap('Pay $120.00');
  await otherApp.sees('Payment received');

  await app.open();
  await app.sees('there is nothing to pay now');
  await app.tap('Review $120.00 payment');
  await app.sees('Your bill is already paid');
  await app.sees('$120.00 credit');
  await app.isAccessible();
  await app.tap('Cancel');
  await app.tap('Do not send');
  await expect(app.button('Pay')).toBeEnabled();
  expect(await amountsCharged(world)).toEqual([12000]);
});

test('the chosen card is deleted in the other: it says so, and the list reloads', async ({
  app,
  otherApp,
  world,
}) => {
  await otherApp.signIn(person);
  await otherApp.menu('Payment Methods');
  await otherApp.tap('Delete Visa ending in 4242');
  await otherApp.tap('Delete card');
  await otherApp.sees('1 of 3 cards saved');
  await app.tap('Pay $120.00');
  await app.sees('no longer on your account');
  const methods = app.page.getByRole('radiogroup', {name: 'Pay with'}).getByRole('radio');
  await expect(methods).toHaveText([/Mastercard/]);
  await app.tap('Review payment');
  await app.tap('Pay $120.00');
  await app.sees('Payment received');
  expect(await amountsCharged(world)).toEqual([12000]);
});
