import {randomUUID} from 'node:crypto';
import {act, screen} from '@testing-library/react-native';
import {addDays, DAY} from '#common/dates';
import {loadOwner, storageOf} from '../src/api/storage';
import {CARDS} from '../testing/world';
import {dropped, network} from './support/network';
import {phone, withServer} from './support/phone';

const {stack, world} = withServer({live: false});
const paymentsOf = async person => (await person.get('/v1/payments')).items;

async function review(person) {
  await phone.signIn(person);
  await phone.tap('Pay');
  await phone.tap('Review payment');
}

/** With no more than every version of the app stores. */
async function leaveUnsent(person) {
  await phone.signIn(person);
  await phone.sees('$120.00');
  await phone.settle();
  const attempt = {
    amountCents: 12000,
    methodId: person.methodId,
    idempotencyKey: randomUUID(),
    seenBalanceCents: 12000,
  };
  await storageOf(await loadOwner()).write('paymentAttempt', attempt);
  return attempt;
}

test('a balance that fell is shown and asked again, even when Home cannot reload', async () => {
  const person = await world.debtor();
  await review(person);
  network.on(/GET \/v1\/home/, dropped);
  await person.bill(9000);
  await phone.tap('Pay $120.00');
  await phone.sees('Your balance has gone down to $90.00');
  expect(await paymentsOf(person)).toEqual([]);
  await phone.tap('Review payment');
  await phone.tap('Pay $90.00');
  await phone.tap('Done');
  await phone.sees('Nothing is due');
});

test('an unsent payment is confirmed against today’s balance, and keeps its key', async () => {
  const person = await world.debtor();
  const {idempotencyKey} = await leaveUnsent(person);
  await person.pay(5000, person.methodId);
  await phone.launch();
  await phone.sees('$70.00');
  await phone.tap('Review $120.00 payment');
  await phone.sees('Your balance has gone down from $120.00 to $70.00');
  await phone.sees(/This is \$50.00 more than your \$70.00 balance/);
  await phone.sees('Visa •••• 4242');
  await phone.tap('Pay $120.00');
  await phone.sees('Payment received');
  expect(await paymentsOf(person)).toContainEqual(expect.objectContaining({idempotencyKey}));
});

test('an unsent payment cannot pay a paid bill from a Home that did not reload', async () => {
  const person = await world.debtor();
  await leaveUnsent(person);
  network.on(/GET \/v1\/home/, dropped);
  await person.pay(12000, person.methodId);
  await phone.launch();
  await phone.tap('Review $120.00 payment');
  await phone.tap('Pay $120.00');
  await phone.sees('Your bill is already paid');
  await phone.sees('Nothing is due');
  expect(await paymentsOf(person)).toHaveLength(1);
});

test('Pay starts on the good card when the default has expired', async () => {
  const person = await world.subscriber();
  const [expYear, expMonth] = addDays(await world.today(), 1)
    .split('-')
    .map(Number);
  await person.addCard(CARDS.visa, {expYear, expMonth});
  await person.addCard(CARDS.mastercard);
  await stack.advance(33 * DAY);
  await person.bill(12000);
  await phone.signIn(person);
  await phone.tap('Pay');
  expect(await phone.control(/^Visa.*Expired/, 'radio')).toBeDisabled();
  await phone.tap('Review payment');
  await phone.tap('Pay $120.00');
  await phone.sees('Payment received');
  await phone.sees('Mastercard •••• 4444');
});

test('a chosen card that a reload finds deleted is not swapped in silence', async () => {
  const person = await world.debtor();
  await person.addCard(CARDS.mastercard);
  await phone.signIn(person);
  await phone.tap('Pay');
  await phone.control(/^Visa/, 'radio');
  await person.delete(`/v1/payment-methods/${person.methodId}`);
  const scroller = screen.container.queryAll(node => node.props.refreshControl).at(-1);
  await act(scroller.props.refreshControl.props.onRefresh);
  await phone.sees('Visa •••• 4242 is no longer on your account');
  expect(await phone.control(/^Mastercard/, 'radio')).toBeChecked();
});

test('a failed payment stays on Home until the bill is paid, and in Activity for good', async () => {
  const person = await world.debtor(CARDS.declined);
  await person.pay(12000, person.methodId);
  await person.addCard(CARDS.mastercard);
  await phone.signIn(person);
  await phone.tap(/^Your \$120.00 payment on .* did not go through. Your card was declined/);
  await phone.tap('Try another card');
  await phone.tap(/^Mastercard/, 'radio');
  await phone.tap('Review payment');
  await phone.tap('Pay $120.00');
  await phone.tap('Done');
  await phone.sees('Nothing is due');
  await phone.lacks(/did not go through/);
  await phone.menu('Activity');
  await phone.tap(/^Payment with Visa.*\$120.00. Failed$/);
  await phone.sees('Payment failed');
});
