import {CARDS} from '../testing/world';
import {expect, test} from './support/test';

test.use({viewport: {width: 320, height: 568}});

test('on a small phone, AutoPay is turned on with a first card, and Home says what it will charge', async ({
  app,
  world,
}) => {
  const person = await world.subscriber();
  await person.bill(12000);
  await app.signIn(person);
  await app.menu('Billing');
  for (const action of ['Pay', 'Payment Methods', 'PDF']) {
    await expect(app.button(action)).toBeInViewport({ratio: 1});
  }
  await app.tap(/^AutoPay\. Off/);
  await app.enterCard('Add a card', CARDS.visa);
  await expect(app.button('Turn on AutoPay')).toBeDisabled();
  await app.check('I agree');
  await app.tap('Turn on AutoPay');
  await expect(app.text('AutoPay will charge $120.00')).toBeInViewport({ratio: 1});
  await app.hears('AutoPay will charge $120.00');
  await app.menu('Home');
  await expect(app.button(/^AutoPay will charge \$120.00/)).toBeVisible();
});
