import {screen, waitFor} from '@testing-library/react-native';
import {SCREEN_PATHS} from '#common/screenPaths';
import {PASSWORD} from '../testing/world';
import {screens} from '../src/shell/domains';
import {entries as keychain} from './support/native/keychain';
import {dropped, network} from './support/network';
import {phone, withServer} from './support/phone';

const {world} = withServer();

const storedTokens = () => JSON.parse([...keychain.values()][0].password);
const refreshStatus = async tokens =>
  (await world.visitor.send('POST', '/v1/sessions/refresh', tokens)).status;
const isWipedOf = ({accountNumber}) =>
  waitFor(async () => expect(await phone.stored()).not.toContain(accountNumber));

async function signInAndSave(person) {
  await phone.signIn(person);
  await waitFor(async () => expect(await phone.stored()).toContain(person.accountNumber));
}

async function typeFacts({accountNumber, zip, phoneLast4}) {
  await phone.type('Account number', accountNumber);
  await phone.type('Service ZIP code', zip);
  await phone.type('Last 4 digits of your phone', phoneLast4);
}

async function tapTwiceLosingAReply(label: string, request: RegExp) {
  network.on(request, pass => pass().then(dropped));
  await phone.tap(label);
  await phone.sees(/could not reach the server/);
  network.mend();
  await phone.tap(label);
}

test('mail links to the paths that the screens have', () => {
  expect(Object.keys(SCREEN_PATHS).map(name => screens[name].path)).toEqual(
    Object.values(SCREEN_PATHS),
  );
});

test('Home asks for the code beside Pay, until it is typed', async () => {
  const person = await world.subscriber({confirmed: false});
  await person.bill(12000);
  await phone.signIn(person);
  await phone.control(/^Pay/);
  await phone.tap(/^Confirm your email/);
  await phone.type('Code', await world.codeSentTo(person.email));
  await tapTwiceLosingAReply('Confirm email', /email-confirmations/);
  await phone.tap('Done');
  await phone.sees('Hi, Pat');
  await phone.lacks('Confirm your email');
});

test('Profile changes the email and signs out the other devices', async () => {
  const person = await world.subscriber();
  await phone.signIn(person);
  await phone.menu('Profile');
  await phone.tap('Change email');
  await phone.type('New email', ' Moved@Example.com');
  await phone.type('Password', PASSWORD);
  await phone.tap('Email me a code');
  await phone.type('Code', await world.codeSentTo('moved@example.com'));
  await phone.tap('Confirm email');
  await phone.sees('You sign in with moved@example.com.');
  await phone.tap('Done');
  await phone.tap('Sign out other devices');
  await phone.sees('Every other device is signed out');
  expect(await refreshStatus(person.tokens)).toBe(401);
});

test('a mover registers with two codes, and a lost reply', async () => {
  const old = await world.subscriber();
  await old.update({status: 'closed'});
  const {registration} = await world.account({contactEmail: 'mover@example.com'});
  await phone.launch();
  await phone.tap('Register');
  await typeFacts(registration);
  await phone.type('Email', old.email);
  await phone.type('Password', PASSWORD);
  await phone.tap('Register');
  await phone.type('Code', await world.codeSentTo('mover@example.com'));
  await phone.tap('Finish registering');
  await phone.sees('We sent a code to p•••@example.com.');
  await phone.type('Code', await world.codeSentTo(old.email));
  await tapTwiceLosingAReply('Finish registering', /registrations/);
  await phone.sees('Hi, Pat');
});

test('Forgot password corrects the email, and asks for the facts when it is unconfirmed', async () => {
  const {email, registration} = await world.subscriber({confirmed: false});
  await world.codeSentTo(email);
  await phone.launch();
  await phone.tap('Sign in');
  await phone.type('Email', 'slip@example.com');
  await phone.tap('Forgot password');
  await phone.tap('Email me a code');
  await phone.tap('Use a different email');
  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('slip@example.com');
  await phone.type('Email', email);
  await phone.tap('Email me a code');
  await phone.tap('Send a new code');
  await phone.sees('Check your email');
  await phone.type('Code', await world.codeSentTo(email, 1));
  await phone.type('New password', 'a brand new phrase');
  await phone.tap('Save and sign in');
  await typeFacts(registration);
  await tapTwiceLosingAReply('Save and sign in', /resets\/confirm/);
  await phone.sees('Hi, Pat');
});

test('signing out offline wipes at once, and ends the session when the network is back', async () => {
  const person = await world.subscriber();
  await signInAndSave(person);
  const tokens = storedTokens();
  await phone.setOnline(false);
  await phone.menu('Sign out');
  await isWipedOf(person);
  expect(await phone.stored()).not.toContain(tokens.refreshToken);
  await phone.launch();
  expect([keychain.size, await refreshStatus(tokens)]).toEqual([0, 200]);
  await phone.setOnline(true);
  await waitFor(async () => expect(await refreshStatus(tokens)).toBe(401));
});

test('the deletion sheet tells of AutoPay and the balance, and completion wipes the phone', async () => {
  const person = await world.debtor();
  await person.put('/v1/autopay', {methodId: person.methodId, consent: true});
  await signInAndSave(person);
  await phone.menu('Profile');
  await phone.tap('Request data deletion');
  await phone.tap('Request deletion');
  await phone.sees('AutoPay will be turned off');
  await phone.sees('You will still owe your balance of $120.00.');
  await phone.tap('Send request');
  await phone.sees(/We have your request/);
  const {id} = (await world.admin.get('/exports/deletion-requests')).items.at(-1);
  await world.admin.put(`/deletion-requests/${id}`, {status: 'completed'});
  await phone.launch();
  await phone.control('Register');
  await isWipedOf(person);
});

test('a phone whose session had already ended is wiped too, once the login is removed', async () => {
  const person = await world.subscriber();
  await signInAndSave(person);
  await person.delete('/v1/other-sessions');
  await phone.launch();
  await phone.sees('Your session has ended');
  await world.admin.delete(`${person.path}/login`);
  await phone.launch();
  await isWipedOf(person);
});

test("a toggle from a stale phone keeps the other phone's change", async () => {
  const person = await world.subscriber();
  await phone.signIn(person);
  await phone.menu('Notifications');
  await phone.tap('Settings');
  await phone.control('Due dates', 'switch');
  await person.put('/v1/notification-prefs', {billing: false});
  await phone.tap('Due dates', 'switch');
  await waitFor(async () =>
    expect(await person.get('/v1/notification-prefs')).toMatchObject({
      billing: false,
      dueDate: false,
    }),
  );
});

test('"Check again" leads to Home, whichever screen the notice took over', async () => {
  const person = await world.debtor();
  await signInAndSave(person);
  await phone.settle();
  await person.update({status: 'suspended'});
  await phone.menu('Notifications');
  await phone.tap('Check again');
  await phone.sees('It is still suspended');
  await person.update({status: 'active'});
  await phone.tap('Check again');
  await phone.sees('Hi, Pat');
});
