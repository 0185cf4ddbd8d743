import {cleanup, waitFor} from '@testing-library/react-native';
import {wakeUps} from '../src/device/wakeUps';
import {checkInbox} from '../src/screens/inbox/push/checkInbox';
import {system} from './support/native/backgroundFetch';
import {entries as keychain} from './support/native/keychain';
import {tray} from './support/native/notifyKit';
import {dropped, network} from './support/network';
import {phone, withServer} from './support/phone';

const {world} = withServer();

wakeUps.handleWith(checkInbox);

async function signedInDebtor() {
  const person = await world.debtor();
  await phone.signIn(person);
  await waitFor(() => expect(tray.scheduled).toHaveLength(2));
  await phone.settle();
  system.finished = [];
  return person;
}

const titles = () => tray.shown.map(notice => notice.title);

test('a suspended app shows a new notice once, and drops the reminders of a bill paid elsewhere', async () => {
  const person = await signedInDebtor();
  await person.pay(12000, person.methodId);
  await Promise.all([system.wake('first'), system.wake('second')]);
  expect(titles()).toEqual([(await person.notices())[0].title]);
  expect(tray.scheduled).toEqual([]);
  expect(system.finished.sort()).toEqual(['first', 'second']);
});

test('what a closed app fetched is not undone by the older data that the screens saved', async () => {
  const person = await signedInDebtor();
  await cleanup();
  expect(system.schedule).toMatchObject({stopOnTerminate: false, enableHeadless: true});
  await person.pay(12000, person.methodId);
  await system.wakeClosed({taskId: 'fetch'});
  expect([titles().length, tray.scheduled]).toEqual([1, []]);

  network.on(/v1/, dropped);
  await phone.launch();
  await phone.sees('$120.00');
  await phone.settle();
  expect(tray.scheduled).toEqual([]);

  network.mend();
  await phone.launch();
  await phone.sees('Nothing is due');
  await phone.settle();
  expect([titles().length, tray.scheduled]).toEqual([1, []]);
});

test('with no answer, or no time left, the task ends and the reminders stay', async () => {
  await signedInDebtor();
  await cleanup();
  network.on(/v1/, dropped);
  await system.wakeClosed({taskId: 'offline'});
  await system.wakeClosed({taskId: 'late', timeout: true});
  expect(system.finished).toEqual(['offline', 'late']);
  expect(tray.scheduled).toHaveLength(2);
});

test('a reply that lands after sign-out shows nothing, and the waking stops', async () => {
  const person = await signedInDebtor();
  await person.pay(1000, person.methodId);
  const release = network.hold(/reminders/);
  const waking = system.wake('fetch');
  await phone.menu('Sign out');
  await phone.control('Sign in');
  release();
  await waking;
  await waitFor(() => expect(system.schedule).toBeUndefined());
  expect([tray.shown, tray.scheduled]).toEqual([[], []]);
});

test('a session ended from another phone takes the reminders off a closed app', async () => {
  await signedInDebtor();
  await cleanup();
  const [{password: tokens}] = keychain.values();
  await world.visitor.post('/v1/sessions/revoke', JSON.parse(tokens));
  await system.wakeClosed({taskId: 'fetch'});
  expect([tray.scheduled, system.schedule]).toEqual([[], undefined]);
});

test('a reminder stays true though its bill is paid while the app never runs', async () => {
  await signedInDebtor();
  const dated = {
    title: 'Check your bill',
    body: expect.stringMatching(/^As of \w+ \d+, \d+:\d\d [AP]M: \$120\.00 of your \w+ statement/),
  };
  await waitFor(() => expect(tray.scheduled).toMatchObject([dated, dated]));
});

test('an app that opens with no session takes the reminders off', async () => {
  await signedInDebtor();
  await cleanup();
  keychain.clear();
  await phone.launch();
  await waitFor(() => expect([tray.scheduled, system.schedule]).toEqual([[], undefined]));
});
