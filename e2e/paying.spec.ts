import {CARDS} from '../testing/world';
import type {App} from './support/app';
import {expect, test} from './support/test';

async function register(app: App, facts) {
  await app.open();
  await app.tap('Register');
  await app.submitRegistration(facts);
}

test('acceptance check 1: a closed account is refused with "Account not active"', async ({
  app,
  world,
}) => {
  await register(app, (await world.account({status: 'closed'})).registration);
  await app.sees('Account not active');
  await app.isAccessible();
});

test('acceptance check 2: a first card appears as the default', async ({app, world}) => {
  await app.signIn(await world.subscriber());
  await app.menu('Payment Methods');
  await app.enterCard('Add a card', CARDS.visa);
  await app.sees('Visa •••• 4242');
  await app.sees('Default, expires 08/49');
  await app.isAccessible();
});

test('acceptance check 3: with three cards, Add is disabled and the limit shows', async ({
  app,
  world,
}) => {
  const person = await world.debtor();
  await person.addCard(CARDS.mastercard);
  await person.addCard(CARDS.amex);
  await app.signIn(person);
  await app.menu('Payment Methods');
  await app.sees('You can keep up to 3 cards');
  await expect(app.button('Add a card')).toBeDisabled();
});

test('acceptance check 4: three taps pay $120.00, for a receipt and $0.00', async ({
  app,
  world,
}) => {
  const person = await world.debtor();
  await app.signIn(person);
  await app.tap('Pay');
  await app.tap('Review payment');
  await app.isAccessible();
  await app.button('Pay $120.00').dblclick();
  await app.sees('Payment received');
  const {items} = await person.get('/v1/payments');
  expect(items).toHaveLength(1);
  await app.sees(items[0].confirmationId);
  await app.isAccessible();
  const download = app.page.waitForEvent('download');
  await app.tap('Share');
  expect((await download).suggestedFilename()).toBe(`receipt-${items[0].confirmationId}.pdf`);
  await app.tap('Done');
  await app.sees('Nothing is due');
  await app.sees('$0.00');
});

test('acceptance check 5: a decline shows its reason and leaves the balance', async ({
  app,
  world,
}) => {
  await app.signIn(await world.debtor(CARDS.declined));
  await app.pay('$120.00');
  await app.sees('Your card was declined.');
  await app.isAccessible();
  await app.tap('Back');
  await app.sees('$120.00');
});

test('the main job: register, read the statement and its PDF, add a card and pay', async ({
  app,
  world,
}) => {
  const account = await world.account({contactEmail: 'holder@example.com'});
  await account.bill(12000, {dueDate: '2047-03-15'});
  await register(app, account.registration);
  await app.sees('Check your email');
  await app.field('Code').fill(await world.codeSentTo('holder@example.com'));
  await app.tap('Finish registering');
  await app.tap(/^Billing/);
  await app.sees('Mar 15, 2047');
  await app.tap('PDF');
  await expect(app.page.locator('iframe')).toHaveAttribute('src', /^blob:/);
  await app.tap('Back');
  await app.tap('Pay');
  await app.tap('Use a new card');
  await app.enterCard('Enter card', CARDS.mastercard);
  await app.tap('Review payment');
  await app.tap('Pay $120.00');
  await app.sees('Confirmation ID');
  await app.sees('$0.00');
});

test('an expired session returns to the same screen, as does a reload', async ({
  app,
  world,
  stack,
}) => {
  const person = await world.debtor();
  await app.signIn(person);
  await app.menu('Billing');
  await app.sees('This statement');
  await stack.advance(91 * 24 * 3600 * 1000);
  await app.page.reload();
  await app.sees('Your session has ended');
  await app.submitLogin(person.email);
  await app.sees('This statement');
});

test.describe('at 375 by 667', () => {
  test.use({viewport: {width: 375, height: 667}});

  test('the reason for a refusal is in view with no scrolling', async ({app, world}) => {
    const person = await world.debtor(CARDS.declined);
    await person.addCard(CARDS.amex);
    const goodCard = await person.addCard(CARDS.mastercard);
    await app.signIn(person);
    await app.pay('$120.00');
    await expect(app.text('Your card was declined.')).toBeInViewport({ratio: 1});
    await app.tap('Review payment');
    await person.pay(12000, goodCard);
    await app.tap('Pay $120.00');
    await expect(app.text('so this payment was not made')).toBeInViewport({ratio: 1});
  });
});

test.describe('offline', () => {
  test.use({serviceWorkers: 'allow'});

  test('acceptance check 10: the saved bill shows with "last updated", and Pay is disabled', async ({
    app,
    world,
    context,
  }) => {
    await app.signIn(await world.debtor());
    await app.installed();
    await app.page.waitForFunction(() => JSON.stringify(localStorage).includes('Internet 500'));
    await context.setOffline(true);
    await app.page.reload();
    await app.tap(/^Billing/);
    await app.sees('Internet 500');
    await app.sees('Last updated');
    await expect(app.button('Pay')).toBeDisabled();
    await app.isAccessible();
  });
});
