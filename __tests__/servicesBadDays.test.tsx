import {waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {DAY, HOUR, MINUTE} from '#common/dates';
import {addCenter, bookVisit, offerWifi, reportOutage} from '../testing/services';
import {tray} from './support/native/notifyKit';
import {dropped, network} from './support/network';
import {phone, withServer} from './support/phone';

const {world} = withServer();

const realSetInterval = globalThis.setInterval;
afterEach(() => {
  globalThis.setInterval = realSetInterval;
});

/** What the app does about once a minute, it now does each second. */
function hurryMinutes() {
  globalThis.setInterval = ((work, delay) =>
    realSetInterval(work, delay > MINUTE / 2 && delay <= MINUTE ? delay / 60 : delay)) as any;
}

test('Home follows an outage as it starts, outlasts its estimate and ends', async () => {
  hurryMinutes();
  await phone.signIn(await world.subscriber());
  await phone.sees('None reported at your address');
  await reportOutage(world, 'cut', 'repairing', {etaAt: new Date(Date.now() + HOUR)});
  await phone.sees(/^Crews expect it back by/);
  await reportOutage(world, 'cut', 'repairing', {etaAt: new Date(Date.now() - HOUR)});
  await phone.sees('The repair is taking longer than expected.');
  await reportOutage(world, 'cut', 'resolved');
  await phone.lacks('Internet outage in your area');
});

test('a guest is told that a ZIP code is not served', async () => {
  await phone.launch();
  await phone.tap(/Outage/i);
  await phone.type('ZIP code', '10001');
  await phone.tap('Check this ZIP code');
  await phone.sees('We do not serve ZIP code 10001');
  await phone.lacks('No outage');
});

test('ZIP code 00901 finds centers, whose directions name them', async () => {
  await addCenter(world);
  await phone.launch();
  await phone.tap('Payment Center Finder');
  await phone.type('ZIP code', '00901');
  await phone.tap('Find centers');
  expect(await phone.control(/Directions to Main Street Store/)).toBeOnTheScreen();
});

test('a visit whose window has passed is marked late, with Call', async () => {
  const person = await world.subscriber();
  await bookVisit(world, person, Date.now() - 9 * HOUR);
  await phone.signIn(person);
  await phone.tap(/^Appointments.*Late/);
  await phone.sees('This visit is late');
  await phone.tap(/^Call/);
  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(/^tel:/));
});

test("a moved or cancelled visit raises a notice, and the phone's reminder follows", async () => {
  hurryMinutes();
  const person = await world.subscriber();
  const start = Date.now() + 5 * DAY;
  await bookVisit(world, person, start);
  await phone.signIn(person);
  await waitFor(() => expect(tray.scheduled).toHaveLength(1));
  await bookVisit(world, person, start + DAY);
  const [{body}] = (await person.get('/v1/reminders')).items;
  await waitFor(() => expect(JSON.stringify(tray.scheduled)).toContain(body));
  expect(tray.scheduled).toHaveLength(1);
  await bookVisit(world, person, start + DAY, 'cancelled');
  await waitFor(() =>
    expect(tray).toMatchObject({
      scheduled: [],
      shown: [
        {title: 'Your technician visit has moved'},
        {title: 'Your technician visit is cancelled'},
      ],
    }),
  );
});

test('an add-on shows the price agreed, and can be asked to end', async () => {
  const person = await world.subscriber();
  await offerWifi(world, ['90012']);
  await person.post('/v1/add-ons/wifi/orders', {});
  await offerWifi(world, ['90012'], 1500);
  await phone.signIn(person);
  await phone.tap(/^Add-ons/);
  await phone.sees('$10.00');
  await phone.lacks('$15.00');
  await phone.tap('End Managed Wi-Fi');
  await phone.tap('Ask to end it');
  await phone.sees(/^You asked to end it on/);
  expect((await world.admin.get('/exports/add-on-end-requests')).items).toHaveLength(1);
});

test('feedback whose reply was lost is stored once when it is sent again', async () => {
  await phone.signIn(await world.subscriber());
  await phone.menu('Contact');
  await phone.tap(/^Feedback/);
  await phone.tap('4', 'radio');
  network.on(/POST \/v1\/feedback/, pass => pass().then(network.mend).then(dropped));
  await phone.tap('Send feedback');
  await phone.sees(/connection|reach/i);
  await phone.tap('Send feedback');
  await phone.sees(/^Thank you/);
  expect(network.count(/POST \/v1\/feedback/)).toBe(2);
  expect((await world.admin.get('/exports/feedback')).items).toHaveLength(1);
});
