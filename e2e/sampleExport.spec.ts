import {loadFolder} from '../server/src/provider/loading/night/loadFolder';
import {CARDS, PASSWORD} from '../testing/world';
import {expect, test} from './support/test';

const MORNING_AFTER = '2027-01-06T16:00:00Z';

test('the sample export is loaded, and its subscriber registers, reads the bill and pays it', async ({
  app,
  stack,
  world,
}) => {
  await stack.setTime(MORNING_AFTER);
  await app.page.clock.setSystemTime(MORNING_AFTER);
  const {settings} = stack.services;
  const report = await loadFolder(stack.services, 'samples/billing-export', {
    settings,
    settleMs: 0,
  });
  expect(report.outcome).toBe('loaded');

  await app.open();
  await app.tap('Register');
  await app.submitRegistration({
    accountNumber: '830610442107',
    zip: '53703',
    phoneLast4: '0163',
    email: 'renee@example.com',
    password: PASSWORD,
  });
  await app.sees('$120.00');
  await app.menu('Billing');
  await app.sees('This statement');
  await app.sees('Replacement remote');
  await app.sees('$9.50');

  await app.open();
  await app.tap('Pay');
  await app.tap('Use a new card');
  await app.enterCard('Enter card', CARDS.visa);
  await app.tap('Review payment');
  await app.tap('Pay $120.00');
  await app.sees('Payment received');
  await app.tap('Done');
  await app.sees('$0.00');
  expect(await world.admin.get('/accounts/830610442107')).toMatchObject({
    balanceCents: 0,
    outOfStepCents: 0,
  });
});
