import {expect, test} from './support/test';

test('AutoPay is turned on from Billing, and Home then says what it will charge', async ({
  app,
  world,
}) => {
  await app.signIn(await world.debtor());
  await app.menu('Billing');
  await app.tap(/^AutoPay\. Off/);
  await expect(app.button('Turn on AutoPay')).toBeDisabled();
  await app.page.getByRole('checkbox', {name: 'I agree'}).click();
  await app.tap('Turn on AutoPay');
  await expect(app.button('Turn off AutoPay')).toBeVisible();
  await app.isAccessible();
  await app.menu('Home');
  await app.sees(/AutoPay will charge \$120.00/);
  await app.isAccessible();
});
