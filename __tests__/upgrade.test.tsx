import AsyncStorage from '@react-native-async-storage/async-storage';
import {readReleased, releasedDatabase, UPGRADED_AT} from '../testing/released';
import {entries as keychain} from './support/native/keychain';
import {network} from './support/network';
import {phone, withServer} from './support/phone';

const kept = JSON.parse(readReleased('sqlite', 'phone.json'));
const settings = {};
let released: Awaited<ReturnType<typeof releasedDatabase>>;

beforeAll(async () => {
  released = await releasedDatabase('sqlite');
  Object.assign(settings, released.settings);
});
const {stack} = withServer({settings, startAt: UPGRADED_AT, live: false});
afterAll(() => released.drop());

beforeEach(async () => {
  await stack.setTime(UPGRADED_AT);
  Object.keys(kept.keychain).forEach(service => keychain.set(service, kept.keychain[service]));
  await AsyncStorage.setMany(kept.storage);
});

test('the session and the unsent payment survive an upgrade, and nothing is sent unasked', async () => {
  const attemptKey = Object.keys(kept.storage).find(key => key.endsWith('/paymentAttempt'));
  await phone.launch();
  await phone.sees(/\$120.00 payment did not reach us/);
  expect(await AsyncStorage.getItem(attemptKey)).toBe(kept.storage[attemptKey]);
  expect(network.count(/POST \/v1\/(payments|sessions)$/)).toBe(0);
});

test('replies that the released app saved never reach a screen, and the bill loads afresh', async () => {
  await phone.setOnline(false);
  await phone.launch();
  await phone.sees('No connection');
  await phone.setOnline(true);
  await phone.tap(/^Billing/);
  await phone.sees('Internet 500');
  await phone.settle();

  await phone.setOnline(false);
  await phone.launch();
  await phone.tap(/^Billing/);
  await phone.sees('Internet 500');
});

test('the help library opens offline after an upgrade, at the step where it was left', async () => {
  await phone.setOnline(false);
  await phone.launch();
  await phone.menu('Help');
  await phone.type('Search', 'no internet');
  await phone.tap(/^No Internet connection/);
  await phone.sees(/^Step 2 of/);
});
