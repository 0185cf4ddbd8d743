import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {MINUTE} from '#common/dates';
import {api} from '../src/api/client';
import {files} from './support/native/blobUtil';
import {entries as keychain} from './support/native/keychain';
import {dropped, network} from './support/network';
import {phone, withServer} from './support/phone';

const {stack, world} = withServer();

const storedTokens = () => JSON.parse([...keychain.values()][0].password);
const endSession = () => world.visitor.post('/v1/sessions/revoke', storedTokens());

async function register(facts) {
  await phone.launch();
  await phone.tap('Register');
  await phone.type('Account number', facts.accountNumber);
  await phone.type('Service ZIP code', facts.zip);
  await phone.type('Last 4 digits of your phone', facts.phoneLast4);
  await phone.type('Email', facts.email);
  await phone.type('Password', facts.password);
  await phone.tap('Register');
}

test('acceptance check 1: registering a closed account is refused with "Account not active"', async () => {
  await register((await world.account({status: 'closed'})).registration);
  await phone.sees('Account not active');
});

test('registering takes the emailed code, offers Call, and keeps the tokens only in the keychain', async () => {
  const {registration} = await world.account({contactEmail: 'holder@example.com'});
  await register({...registration, zip: '90012-1021', password: 'password1234'});
  await phone.sees(/too common/);
  await phone.type('Password', registration.password);
  await phone.tap('Register');
  await phone.tap(/^Call /);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:8005550142');
  await phone.type('Code', await world.codeSentTo('holder@example.com'));
  await phone.tap('Finish registering');
  await phone.sees('Hi, Pat');
  await phone.settle();
  expect(await phone.stored()).not.toContain(storedTokens().refreshToken);
});

test('a forgotten password is reset with the emailed code', async () => {
  const {email} = await world.subscriber();
  await phone.launch();
  await phone.tap('Sign in');
  await phone.type('Email', email);
  await phone.type('Password', 'not the password');
  await phone.tap('Sign in');
  await phone.sees('That email or password is wrong.');
  await phone.tap('Forgot password');
  await phone.sees(/We will email you a code/);
  await phone.tap('Email me a code');
  await phone.type('Code', await world.codeSentTo(email));
  await phone.type('New password', 'a brand new phrase');
  await phone.tap('Save and sign in');
  await phone.sees('Hi, Pat');
});

test('five requests that get a 401 together share one refresh, and stay signed in', async () => {
  await phone.signIn(await world.debtor());
  await phone.sees('$120.00');
  await stack.advance(16 * MINUTE);
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => api('GET /v1/home')));
  expect(replies.map(home => home.account.balanceCents)).toEqual(Array(5).fill(12000));
  expect(network.count(/sessions\/refresh/)).toBe(1);
});

test.each([
  ['a lost reply', pass => pass().then(dropped)],
  ['a 429', async () => Response.json({code: 'too_many_attempts', detail: 'Wait.'}, {status: 429})],
  ['a 503', async () => new Response('', {status: 503})],
  ["a proxy's 401", async () => new Response('', {status: 401})],
])('%s on refresh never ends the session', async (_, fault) => {
  await phone.signIn(await world.debtor());
  await phone.sees('$120.00');
  network.on(/sessions\/refresh/, fault);
  await stack.advance(16 * MINUTE);
  await expect(api('GET /v1/home')).rejects.toThrow();
  network.mend();
  // A faulted refresh from a background request may still be in flight.
  await waitFor(async () =>
    expect(await api('GET /v1/home')).toMatchObject({account: {balanceCents: 12000}}),
  );
});

describe('when the session expires on Billing', () => {
  async function expireOnBilling() {
    const person = await world.debtor();
    await phone.signIn(person);
    await phone.menu('Billing');
    await phone.sees('This statement');
    await endSession();
    await api('GET /v1/home').catch(() => {});
    await phone.sees('Your session has ended');
    return person;
  }

  test('signing in returns to Billing', async () => {
    await phone.submitLogin((await expireOnBilling()).email);
    await phone.sees('This statement');
  });

  test('someone else lands on Home, with none of the first user’s data', async () => {
    const first = await expireOnBilling();
    await phone.submitLogin((await world.subscriber({name: 'Sam Other'})).email);
    await phone.sees('Hi, Sam');
    await phone.lacks('This statement');
    expect(await phone.stored()).not.toContain(first.accountNumber);
  });
});

test('A signs out mid-request; B signs in and goes offline, and has nothing of A’s', async () => {
  const a = await world.debtor();
  await phone.signIn(a);
  await phone.menu('Billing');
  await phone.tap('PDF');
  await phone.control('Share');
  expect(files.size).toBe(1);

  const release = network.hold(/GET \/v1\/(notifications|statements\/.*pdf)/);
  await phone.tap('Back');
  await phone.settle();
  await phone.tap('PDF');
  await phone.menu('Notifications');
  await phone.sees('Notifications');
  await phone.menu('Sign out');
  network.mend();

  await phone.tap('Sign in');
  await phone.submitLogin((await world.subscriber({name: 'Sam Other'})).email);
  await phone.sees('Hi, Sam');
  release();
  await phone.settle(1000);
  await phone.setOnline(false);
  await phone.launch();
  await phone.sees('Hi, Sam');
  await phone.menu('Notifications');
  await phone.sees('No notifications');
  expect(await phone.stored()).not.toMatch(
    new RegExp(`${a.accountNumber}|${a.id}|statement is ready`),
  );
  expect(files.size).toBe(0);
});

test('after a reinstall, the token left in the keychain is wiped and Welcome shows', async () => {
  await phone.signIn(await world.subscriber());
  await phone.settle();
  await AsyncStorage.clear();
  await phone.launch();
  await phone.control('Register');
  expect(keychain.size).toBe(0);
});

test('a suspended account gets the notice with what it owes, until it is active again', async () => {
  const person = await world.debtor();
  await person.update({status: 'suspended'});
  await phone.signIn(person);
  await phone.sees('Your account is suspended');
  await phone.sees('$120.00');
  await phone.control(/^Call /);
  await phone.control('Sign out');
  expect(screen.queryByRole('button', {name: 'Pay'})).toBeNull();
  await person.update({status: 'active'});
  await phone.tap('Check again');
  await phone.sees('Balance due');
});

test('the dark switch is remembered', async () => {
  await phone.signIn(await world.subscriber());
  await phone.tap('Menu');
  await phone.tap('Dark theme', 'switch');
  await waitFor(async () => expect(await phone.stored()).toContain('dark'));
  await phone.launch();
  await phone.tap('Menu');
  expect(await phone.control('Dark theme', 'switch')).toBeChecked();
});
