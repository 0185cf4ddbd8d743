import {waitFor} from '@testing-library/react-native';
import {setConnected} from './support/native/netinfo';
import {dropped, network} from './support/network';
import {phone, withServer} from './support/phone';

const {world} = withServer();

const PAY = /POST \/v1\/payments/;
const paymentsOf = async person => (await person.get('/v1/payments')).items;

async function reviewPayment() {
  const person = await world.debtor();
  await phone.signIn(person);
  await phone.tap('Pay');
  await phone.tap('Review payment');
  return person;
}

async function signInAndStore(person) {
  await phone.signIn(person);
  await waitFor(async () => expect(await phone.stored()).toContain('Internet 500'));
}

test('acceptance check 10: offline after a cold start, Billing shows with "last updated" and Pay is disabled', async () => {
  await signInAndStore(await world.debtor());
  await phone.setOnline(false);
  await phone.launch();
  await phone.tap(/^Billing/);
  await phone.sees('Internet 500');
  await phone.sees('You are offline');
  await phone.sees(/^Last updated \w+ \d+, \d+:\d\d [AP]M$/);
  await phone.cannotTap('Pay');
  await phone.setOnline(true);
  await phone.lacks('You are offline');
});

test('a 5xx keeps the saved bill, even across restarts, and offers a retry', async () => {
  const person = await world.debtor();
  await signInAndStore(person);
  await person.pay(2000, person.methodId);
  network.on(/GET/, async () => new Response('', {status: 502}));
  for (let starts = 0; starts < 2; starts += 1) {
    await phone.launch();
    await phone.sees('Something went wrong on our side. Try again.');
    await phone.sees('$120.00');
    await phone.settle();
  }
  network.mend();
  await phone.tap('Retry');
  await phone.sees('$100.00');
});

test('with nothing saved, a failure shows its own view, which recovers', async () => {
  network.on(/GET \/v1\/home/, dropped);
  await phone.signIn(await world.debtor());
  await phone.sees('That did not load');
  await phone.setOnline(false);
  await phone.sees('No connection');
  network.mend();
  await phone.setOnline(true);
  await phone.sees('$120.00');
});

test('a lost reply is retried with the same key, for one charge', async () => {
  const person = await reviewPayment();
  network.on(PAY, pass => (network.count(PAY) === 1 ? pass().then(dropped) : pass()));
  await phone.tap('Pay $120.00');
  await phone.sees('Payment received');
  expect([network.count(PAY), (await paymentsOf(person)).length]).toEqual([2, 1]);
});

test('$120 times out, the app is killed and reopened: the first result shows, for one charge', async () => {
  const person = await reviewPayment();
  const release = network.hold(PAY);
  await phone.tap('Pay $120.00');
  await waitFor(async () => expect(await person.balance()).toBe(0));
  await phone.launch();
  await phone.sees('Payment received');
  expect([network.count(PAY), (await paymentsOf(person)).length]).toEqual([1, 1]);
  release();
});

test('an attempt that never arrived is not queued: after a restart the app asks first', async () => {
  const person = await reviewPayment();
  network.on(PAY, () => {
    setConnected(false);
    return dropped();
  });
  await phone.tap('Pay $120.00');
  await phone.sees('Checking on your $120.00 payment');
  network.mend();
  await phone.setOnline(true);
  await phone.launch();
  await phone.sees('Your $120.00 payment did not reach us');
  await phone.cannotTap('Pay');
  expect(await paymentsOf(person)).toEqual([]);
  await phone.tap('Review $120.00 payment');
  await phone.tap('Pay $120.00');
  await phone.sees('Payment received');
  expect(await paymentsOf(person)).toHaveLength(1);
});

test('a pending payment disables Pay on Home, and is followed until it settles', async () => {
  await reviewPayment();
  await world.chargesWill('pending');
  await phone.tap('Pay $120.00');
  await phone.sees('Payment processing');
  await phone.tap('Done');
  await phone.sees('Your $120.00 payment is processing');
  await phone.cannotTap('Pay');
  await world.settleCharges('completed');
  await phone.sees('Nothing is due');
  await phone.control('Notifications, 2 unread');
});

test('paying while another phone has a payment pending shows that payment', async () => {
  const person = await reviewPayment();
  await world.chargesWill('pending');
  await person.pay(5000, person.methodId);
  await phone.tap('Pay $120.00');
  await phone.sees(/A payment of \$50.00 is still being processed/);
  await phone.sees('Your $50.00 payment is processing');
  expect(await paymentsOf(person)).toHaveLength(1);
});
