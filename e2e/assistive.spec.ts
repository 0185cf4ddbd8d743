// What axe cannot judge: where focus goes, what is announced, and signals other than colour.
import {addDays} from '#common/dates';
import {meteredSubscriber} from '../testing/usage';
import {CARDS} from '../testing/world';
import {expect, test} from './support/test';

for (const opener of ['Menu', 'Review payment']) {
  test(`focus goes into what "${opener}" opens, stays there, and comes back`, async ({
    app,
    world,
    page,
  }) => {
    await app.signIn(await world.debtor());
    await app.tap('Pay');
    const focusedInside = page.getByRole('dialog').locator(':focus');
    await app.button(opener).press('Enter');
    await expect(focusedInside).toHaveCount(1);
    for (const key of ['Shift+Tab', 'Shift+Tab', 'Tab', 'Tab', 'Tab', 'Tab']) {
      await page.keyboard.press(key);
      await expect(focusedInside).toHaveCount(1);
    }
    await page.keyboard.press('Escape');
    await expect(app.button(opener)).toBeFocused();

    await page.keyboard.press('Enter');
    await app.button(/^(Cancel|Close menu)$/).press('Enter');
    await expect(app.button(opener)).toBeFocused();
  });
}

test("focus moves to each screen's title, or to its code field", async ({app, world, page}) => {
  const title = (name: string) => page.getByRole('heading', {level: 1, name});
  await app.open('/forgot-password');
  await app.field('Email').fill('nobody@example.com');
  await app.tap('Email me a code');
  await expect(app.field('Code')).toBeFocused();

  await app.signIn(await world.debtor());
  await app.tap(/^Billing/);
  await expect(title('Billing')).toBeFocused();
  await app.tap('Back');
  await expect(title('Hi, Pat')).toBeFocused();
  await app.menu('Billing');
  await expect(title('Billing')).toBeFocused();
  await app.menu('Home');
  await expect(title('Hi, Pat')).toBeFocused();
});

test("a field's error, a decline, a receipt and going offline are announced", async ({
  app,
  world,
  page,
  context,
}) => {
  const person = await world.debtor(CARDS.declined);
  await person.addCard(CARDS.mastercard);
  await app.signIn(person);
  await app.tap('Pay');
  await app.field('Amount').fill('0.50');
  await app.tap('Review payment');
  await app.hears('The smallest payment is $1.00.');
  await expect(app.field('Amount')).toHaveAttribute('aria-invalid', 'true');
  await expect(app.field('Amount')).toHaveAccessibleDescription('The smallest payment is $1.00.');

  await app.field('Amount').fill('20');
  await app.tap('Review payment');
  await app.tap('Pay $20.00');
  await app.hears('Your card was declined.');
  await page.getByRole('radio', {name: 'Mastercard'}).press('Space');
  await app.tap('Review payment');
  await app.tap('Pay $20.00');
  await app.hears('Payment received. $20.00');
  await expect(page.getByRole('heading', {name: 'Receipt'})).toBeFocused();
  await context.setOffline(true);
  await app.hears('You are offline');
});

test('what a colour says is also said in words or by a mark', async ({app, world, page}) => {
  const person = await meteredSubscriber(world, Array(10).fill(78));
  const lastCycle = addDays(person.cycleStart, -30);
  await person.cycle(lastCycle);
  await person.read([950], lastCycle);
  await person.bill(12000, {dueDate: addDays(await world.today(), -1)});
  await app.signIn(person);
  await app.sees('$120.00 overdue since');
  await app.tap(/^Billing/);
  await app.sees(/^Overdue$/);
  await app.menu('Usage');
  await app.sees('Most of your allowance used');
  await app.sees('950 GB, 95%');

  await app.menu('Help');
  const marksOn = (checked: boolean) => page.getByRole('radio', {checked}).locator('[aria-hidden]');
  await expect(marksOn(true)).toHaveCount(1);
  await expect(marksOn(false)).toHaveCount(0);
});
