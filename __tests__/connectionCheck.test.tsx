import {screen} from '@testing-library/react-native';
import {MINUTE} from '#common/dates';
import {LINES, modemOwner} from '../testing/equipment';
import {dropped, network} from './support/network';
import {phone, withServer} from './support/phone';

const {stack, world} = withServer();
const realNow = Date.now;
afterEach(() => {
  Date.now = realNow;
});

async function openEquipment(person) {
  await phone.signIn(person);
  await phone.menu('Equipment');
}

async function reopenEquipment() {
  await phone.launch();
  await phone.menu('Equipment');
}

const reportStatus = (person, online: boolean) =>
  world.admin.put(`${person.path}/devices/0200000000ab`, {type: 'modem', model: 'CM8200', online});

test('a poor line leads to the cable guide, then to an agent who is told what was found', async () => {
  const person = await modemOwner(world);
  await person.sendSignal(LINES.poor);
  await phone.signIn(person);
  await phone.tap(/^Support/);
  await phone.tap(/^Check my connection/);
  await phone.sees('The signal to your modem is poor');
  await phone.lacks(/dBmV/);
  await phone.tap('Show figures');
  await phone.sees('−17.5 dBmV');
  await phone.tap('Follow the cable guide');
  await phone.sees(/connector/);
  await phone.tap('Back');
  await phone.tap('I have checked the cables');
  await phone.tap('Chat with an agent');
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
    /CM8200[^]*−17.5 dBmV \(poor\)[^]*checked the cables[^]*No refresh tried/,
  );
});

test('a check that gets no reply offers the guide and Call, and its advice to restart is one tap away', async () => {
  const person = await modemOwner(world);
  await openEquipment(person);
  network.on(/checks$/, dropped);
  await phone.tap('Check my connection: Modem');
  await phone.sees('This phone cannot reach us');
  await phone.control(/^Call /);
  network.mend();
  await phone.tap('Try again');
  await phone.sees(/try a restart/);
  await phone.tap('Refresh Modem');
  await phone.tap('Refresh now');
  await phone.sees('Request sent');
});

test.each([
  ['good', /the restart helped/, 'Yes, it is fixed'],
  ['poor', 'The restart did not help', 'Follow the cable guide'],
])(
  'a poor line that is %s after a restart is checked again unasked',
  async (after, words, next) => {
    const person = await modemOwner(world);
    await person.sendSignal(LINES.poor, MINUTE);
    await person.refresh();
    await person.report('rebooting');
    await openEquipment(person);
    await person.sendSignal(LINES[after]);
    await person.report('done');
    await phone.sees(words);
    await phone.control(next);
  },
);

test('a phone that never gets its network back is told what to try, past the deadline', async () => {
  const person = await modemOwner(world);
  await person.refresh();
  await person.report('rebooting');
  await phone.signIn(person);
  await phone.menu('Help');
  await phone.sees('No Internet connection');
  await phone.menu('Equipment');
  await phone.sees('Rebooting');
  await phone.setOnline(false);
  Date.now = () => realNow() + 10 * MINUTE;
  await phone.sees('This phone still cannot reach us');
  await phone.lacks('Rebooting');
  await phone.control(/^Call /);
  await phone.tap('Follow the guide');
  await phone.sees('No Internet connection');
});

test('the card speaks of the device as it is now, however the refresh ended', async () => {
  const person = await modemOwner(world);
  await person.refresh();
  await person.report('rebooting');
  await stack.advance(15 * MINUTE);
  await openEquipment(person);
  await phone.sees('The refresh failed');
  await reportStatus(person, true);
  await reopenEquipment();
  await phone.sees('Back online. Did that fix it?');
  await phone.lacks(/refresh failed|by hand/);

  await person.refresh();
  await person.report('rebooting');
  await person.report('done');
  await reportStatus(person, false);
  await reopenEquipment();
  await phone.sees('It has gone offline again');
  await phone.lacks(/Back online/);
});

test('unplugging is advised only once a waiting refresh is withdrawn', async () => {
  const person = await modemOwner(world);
  await person.refresh();
  await stack.advance(2 * MINUTE);
  await openEquipment(person);
  await phone.sees(/may restart at any time in the next 8 minutes/);
  await phone.lacks('To restart it by hand');
  await phone.tap('Cancel and restart by hand');
  await phone.sees('To restart it by hand');
  expect((await person.report('rebooting')).status).toBe(409);
});

test('a restart that began just before the deadline is left to finish', async () => {
  const person = await modemOwner(world);
  await person.refresh();
  await stack.advance(9 * MINUTE);
  await person.report('rebooting');
  await stack.advance(MINUTE);
  await openEquipment(person);
  await phone.sees(/Leave it plugged in for another 4 minutes/);
  await phone.lacks('To restart it by hand');
});
