import {act, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {check, request} from 'react-native-permissions';
import {DAY} from '#common/dates';
import {screenNames, screens} from '../src/shell/domains';
import {navigationRef} from '../src/navigation/navigationRef';
import {startAgent} from '../server/src/sandbox/agent';
import {addCenter, agentOf, bookVisit, offerWifi, reportOutage} from '../testing/services';
import {tray} from './support/native/notifyKit';
import {phone, withServer} from './support/phone';

const {stack, world} = withServer();

test('acceptance check 7: with location denied, a ZIP lists centers, and the prompt is not raised again', async () => {
  await addCenter(world);
  jest.mocked(request).mockResolvedValueOnce('denied');
  await phone.launch();
  await phone.tap('Payment Center Finder');
  await phone.sees(/Enter a ZIP code/);
  await phone.type('ZIP code', '90012');
  await phone.tap('Find centers');
  await phone.tap(/Main Street Store/);
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('34.05,-118.25'));

  jest.mocked(check).mockResolvedValueOnce('granted');
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementationOnce(found => found({coords: {latitude: 34.05, longitude: -118.25}} as any));
  await phone.launch();
  await phone.tap('Payment Center Finder');
  await phone.sees(/Main Street Store, 0 mi/);
  expect(request).toHaveBeenCalledTimes(1);
});

test('acceptance check 8: an outage shows on Home, and its watcher gets one notice, which opens Outages', async () => {
  const person = await world.subscriber();
  await reportOutage(world, 'cut');
  await phone.signIn(person);
  await phone.tap(/^Internet outage in your area/);
  await phone.tap('Tell me when it is restored', 'switch');
  await waitFor(async () => expect(await phone.control(/Tell me/, 'switch')).toBeChecked());
  await waitFor(async () => expect(await phone.stored()).toContain('deliveredNotices'));
  await reportOutage(world, 'cut', 'resolved');
  await waitFor(async () => expect(await person.notices()).toHaveLength(1));
  for (let starts = 0; starts < 2; starts += 1) {
    await phone.launch();
    await phone.control('Notifications, 1 unread');
    await phone.settle();
    await waitFor(() =>
      expect(tray.shown).toMatchObject([{title: 'Internet service is restored'}]),
    );
  }
  await act(async () => tray.press(tray.shown[0]));
  await phone.sees('No outage');
});

test("acceptance check 11: the agent's reply appears, once, though the connection drops", async () => {
  await phone.signIn(await world.subscriber());
  await phone.menu('Contact');
  await phone.tap(/^Chat/);
  await phone.sees('No agent is connected right now');
  await phone.type('Message', 'First');
  await phone.tap('Send');
  await phone.sees('You');
  await phone.type('Message', 'Second');
  await Promise.all([stack.restart(), phone.tap('Send')]);
  await phone.lacks('Not sent yet');
  const stopAgent = startAgent(agentOf(stack.url));
  await phone.sees(/Your message arrived/).finally(stopAgent);
  await phone.sees('Sandbox agent has joined');
  expect(screen.getAllByText(/^(First|Second)$/)).toHaveLength(2);
  await phone.tap('End chat');
  await phone.sees('This chat has ended');
});

test('acceptance check 12: an add-on is listed only where it is offered', async () => {
  await offerWifi(world, ['10001']);
  await phone.signIn(await world.subscriber());
  await phone.tap(/^Add-ons/);
  await phone.sees('No add-ons here yet');
  await offerWifi(world, ['90012']);
  await phone.launch();
  await phone.tap(/^Add-ons/);
  await phone.tap('Add Managed Wi-Fi');
  await phone.tap('Add to my bill');
  await phone.sees('Ordered');
});

test('reminders are scheduled on the phone, and go on payment, a toggle and sign-out', async () => {
  const person = await world.debtor();
  await bookVisit(world, person, Date.now() + 5 * DAY);
  const scheduled = (count: number) => waitFor(() => expect(tray.scheduled).toHaveLength(count));
  await phone.signIn(person);
  await scheduled(3);
  await phone.tap('Pay');
  await phone.tap('Review payment');
  await phone.tap('Pay $120.00');
  await phone.sees('Confirmation ID');
  await scheduled(1);
  await phone.menu('Notifications');
  await phone.tap('Settings');
  for (const count of [0, 1]) {
    await phone.tap('Appointments', 'switch');
    await waitFor(async () =>
      expect((await phone.control('Appointments', 'switch')).props.accessibilityState.checked).toBe(
        count === 1,
      ),
    );
    await scheduled(count);
  }
  await phone.menu('Sign out');
  await scheduled(0);
});

test('a suspended account can still enrol for texts, send feedback and ask for deletion', async () => {
  const person = await world.subscriber();
  await person.update({status: 'suspended'});
  await phone.signIn(person);
  await phone.sees('Your account is suspended');
  await phone.tap('Contact');
  await phone.tap(/^Text messages/);
  await phone.type('Mobile number', '(415) 555-2671');
  await phone.tap(/^I agree/, 'checkbox');
  await phone.tap('Enroll');
  await phone.sees('Texts go to (415) 555-2671');
  await phone.tap('Back');
  await phone.tap(/^Feedback/);
  await phone.tap('4', 'radio');
  await phone.tap('Send feedback');
  await phone.tap('Done');
  await phone.tap('Request data deletion');
  await phone.tap('Request deletion');
  await phone.tap('Send request');
  await phone.sees(/We have your request/);
});

const PARAMS = {
  statementId: 'x',
  periodStart: '2026-01-01',
  paymentId: 'x',
  purpose: 'save',
  cycleStart: '2026-01-01',
  articleId: 'no-internet',
  url: 'https://example.com',
};
const memberScreens = screenNames.filter(name => screens[name].audience !== 'guest');
const visit = (name: string) =>
  act(async () => navigationRef.resetRoot({index: 0, routes: [{name, params: PARAMS}]}));

test('a suspended account meets the notice on every screen but those of Contact', async () => {
  const person = await world.debtor();
  await person.update({status: 'suspended'});
  await phone.signIn(person);
  await phone.sees('Your account is suspended');
  const open = [];
  for (const name of memberScreens) {
    await visit(name);
    if (!screen.queryByText('Your account is suspended')) {
      open.push(name);
    }
  }
  expect(open.sort()).toEqual(['Chat', 'Contact', 'DataDeletion', 'Feedback', 'Texts']);
});

test('offline, every screen says so, and none waits or fails', async () => {
  await phone.signIn(await world.debtor());
  await phone.sees('$120.00');
  await phone.settle();
  await phone.setOnline(false);
  for (const name of memberScreens) {
    await visit(name);
    await phone.sees('You are offline');
    await phone.lacks(/^Loading|That did not load/);
  }
});
