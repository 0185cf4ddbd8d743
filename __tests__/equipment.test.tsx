import {screen, waitFor} from '@testing-library/react-native';
import {MINUTE} from '#common/dates';
import {modemOwner} from '../testing/equipment';
import {phone, withServer} from './support/phone';

const {stack, world} = withServer();

async function openEquipment(person) {
  await phone.signIn(person);
  await phone.tap(/^Support/);
  await phone.tap(/^Equipment/);
}

async function finishRefresh(person) {
  await person.refresh();
  await person.report('rebooting');
  await person.report('done');
}

test('acceptance check 9: a modem refreshed 5 minutes ago is refused, and the wait counts down', async () => {
  const person = await modemOwner(world);
  await finishRefresh(person);
  await stack.advance(5 * MINUTE + 2000);
  await openEquipment(person);
  await phone.sees('You can refresh again in 10 minutes.');
  await phone.cannotTap('Refresh Modem');
  await stack.advance(9 * MINUTE + 10_000);
  await phone.launch();
  await phone.menu('Equipment');
  await phone.sees(/again in \d+ seconds/);
});

test('a refresh warns first, survives losing Wi-Fi and a restart, then asks whether it helped', async () => {
  const person = await modemOwner(world);
  const outage = {
    zip: '90012',
    service: 'internet',
    status: 'repairing',
    description: 'A cut cable.',
    startedAt: '2020-01-01T00:00:00Z',
  };
  await world.admin.put('/outages/cut', outage);
  await openEquipment(person);
  await phone.tap('Refresh Modem');
  for (const warning of [/about 5 minutes/, /911 calls drop/, /A restart will not fix it/]) {
    await phone.sees(warning);
  }
  await phone.tap('Refresh anyway');
  await phone.sees('Request sent');
  await waitFor(async () => expect(await phone.stored()).toContain('requestedAt'));
  await phone.setOnline(false);
  await phone.launch();
  await phone.menu('Equipment');
  await phone.sees(/picks up again as soon as you are back online/);
  await person.report('rebooting');
  await person.report('done');
  await phone.setOnline(true);
  await phone.tap('No, it is not fixed');
  await phone.tap('Follow the guide');
  await phone.sees('No Internet connection');
});

test('a failure gives the steps by hand, and a third refresh in a day says to stop', async () => {
  const person = await modemOwner(world);
  for (let count = 0; count < 2; count += 1) {
    await finishRefresh(person);
    await stack.advance(15 * MINUTE);
  }
  await person.refresh();
  await stack.advance(15 * MINUTE);
  await openEquipment(person);
  for (const words of [
    'Online, but not restarted',
    'To restart it by hand',
    /another is unlikely to help/,
  ]) {
    await phone.sees(words);
  }
  await phone.setOnline(false);
  await phone.cannotTap('Refresh Modem');
  await phone.setOnline(true);
  await phone.tap('Chat with an agent');
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(/CM8200[^]*Failed[^]*Done/);
});
